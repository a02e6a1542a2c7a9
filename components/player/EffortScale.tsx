import { clsx } from 'clsx';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/controls/Pressable';
import { Text } from '@/components/ui/display/Text';
import { t } from '@/locales';

const EFFORTS = [1, 2, 3, 4, 5] as const;

export function EffortScale({
  value,
  onChange,
}: {
  value: number | null;
  onChange: (effort: number) => void;
}) {
  return (
    <View role="radiogroup" aria-label={t('player.summary.effortTitle')} className="flex-row gap-1.5">
      {EFFORTS.map((effort) => (
        <Pressable
          key={effort}
          role="radio"
          aria-checked={effort === value}
          onPress={() => onChange(effort)}
          className={clsx(
            'flex-1 items-center gap-0.5 rounded-2xl border px-0.5 py-3 active:opacity-60',
            effort === value ? 'border-primary bg-primary' : 'border-border bg-card',
          )}
        >
          <Text variant="heading" color={effort === value ? 'onPrimary' : 'text'}>
            {effort}
          </Text>
          <Text
            variant="caption"
            color={effort === value ? 'onPrimary' : 'muted'}
            maxFontSizeMultiplier={1.4}
            className="text-center"
          >
            {t(`player.summary.effort.level${effort}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
