import { clsx } from 'clsx';
import { View } from 'react-native';

import { t } from '@/locales';
import { formatDate } from '@/locales/format';

import { Text } from '../display/Text';

const STYLES = {
  active: { background: 'bg-done', color: 'card' },
  selected: { background: 'bg-primary', color: 'onPrimary' },
  paused: { background: 'bg-calmTint', color: 'calm' },
  notDue: { background: 'bg-surface', color: 'muted' },
  plain: { background: 'bg-transparent', color: 'text' },
} as const;

export type DayStatus = keyof typeof STYLES;

export function describeDay(date: string, status: DayStatus): string {
  const dateText = formatDate(date, 'long');
  return status === 'plain' ? dateText : `${dateText}, ${t(`today.dayStatus.${status}`)}`;
}

export function DayCircle({ date, status }: { date: string; status: DayStatus }) {
  return (
    <View className={clsx('h-8 w-8 items-center justify-center rounded-2xl', STYLES[status].background)}>
      <Text variant="label" color={STYLES[status].color} maxFontSizeMultiplier={1.3}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}
