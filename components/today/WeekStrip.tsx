import { clsx } from 'clsx';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { listWeekDates, type DateKey } from '@/domain/dates';
import { getDigest, isActiveDay } from '@/domain/member/history';
import { isPausedOn } from '@/domain/schedule/enrollment';
import { useMember } from '@/hooks/useMember';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';

const CIRCLE_LOOKS = {
  active: { background: 'bg-done', color: 'card' },
  paused: { background: 'bg-calmTint', color: 'calm' },
  plain: { background: 'bg-transparent', color: 'text' },
} as const;

interface DayCellProps {
  date: DateKey;
  status: keyof typeof CIRCLE_LOOKS;
  hasOpenWorkout: boolean;
  isToday: boolean;
  isSelected: boolean;
  isEnabled: boolean;
  onSelect: (date: DateKey) => void;
}

const DayCell = memo(function DayCell({
  date,
  status,
  hasOpenWorkout,
  isToday,
  isSelected,
  isEnabled,
  onSelect,
}: DayCellProps) {
  const labelParts = [
    formatDate(date, 'long'),
    status !== 'plain' && t(`today.dayStatus.${status}`),
    hasOpenWorkout && t('today.dayStatus.workout'),
  ];
  return (
    <Pressable
      role="radio"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={!isEnabled}
      onPress={() => onSelect(date)}
      className={clsx(
        'flex-1 items-center gap-0.5 rounded-2xl border py-1 active:opacity-60',
        isSelected ? 'border-primary bg-card' : 'border-transparent',
        !isEnabled && 'opacity-40',
      )}
    >
      <Text variant="tag" color={isToday ? 'primary' : 'muted'} maxFontSizeMultiplier={1.3}>
        {formatDate(date, 'weekdayShort')}
      </Text>
      <View
        className={clsx('h-8 w-8 items-center justify-center rounded-2xl', CIRCLE_LOOKS[status].background)}
      >
        <Text variant="label" color={CIRCLE_LOOKS[status].color} maxFontSizeMultiplier={1.3}>
          {formatDate(date, 'dayOfMonth')}
        </Text>
      </View>
      <View className={clsx('h-1.5 w-1.5 rounded-full', hasOpenWorkout ? 'bg-primary' : 'bg-transparent')} />
    </Pressable>
  );
});

interface WeekStripProps {
  selectedDate: DateKey;
  /** The first and last dates that can be selected. */
  minDate: DateKey;
  maxDate: DateKey;
  onSelect: (date: DateKey) => void;
}

export function WeekStrip({ selectedDate, minDate, maxDate, onSelect }: WeekStripProps) {
  const { summary, today } = useMember();
  return (
    <View role="radiogroup" aria-label={t('today.chooseDay')} className="-mx-2.5 flex-row">
      {listWeekDates(selectedDate).map((date) => {
        const digest = getDigest(summary, date);
        const inactiveStatus = isPausedOn(summary, date) ? 'paused' : 'plain';
        return (
          <DayCell
            key={date}
            date={date}
            status={isActiveDay(digest) ? 'active' : inactiveStatus}
            hasOpenWorkout={digest.plannedWorkoutCount > digest.plannedWorkoutDoneCount}
            isToday={date === today}
            isSelected={date === selectedDate}
            isEnabled={date >= minDate && date <= maxDate}
            onSelect={onSelect}
          />
        );
      })}
    </View>
  );
}
