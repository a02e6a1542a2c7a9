import { clsx } from 'clsx';
import { View } from 'react-native';

import { PERIOD_ICONS } from '@/components/periods/periodIcons';
import { DayCircle, describeDay } from '@/components/ui/calendar/DayCircle';
import { Pressable } from '@/components/ui/controls/Pressable';
import { Icon } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { listWeekDates, type DateKey } from '@/domain/dates';
import { getDigest } from '@/domain/member/history';
import { findPeriodKind } from '@/domain/periods/periodPlan';
import { getDayStatus } from '@/domain/rewards/streak';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';

interface DayCellProps {
  date: DateKey;
  isSelected: boolean;
  isEnabled: boolean;
  onSelect: (date: DateKey) => void;
}

function DayCell({ date, isSelected, isEnabled, onSelect }: DayCellProps) {
  const isToday = useMember(({ today }) => date === today);
  const status = useMember(({ summary }) => getDayStatus(summary, date));
  const hasOpenWorkout = useMember(({ summary }) => {
    const digest = getDigest(summary, date);
    return digest.plannedWorkoutCount > digest.plannedWorkoutDoneCount;
  });
  const periodKind = useMember(({ summary }) => findPeriodKind(summary, date));
  const labelParts = [
    describeDay(date, status),
    periodKind && t(`periods.states.${periodKind}`),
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
      <DayCircle date={date} status={status} />
      <View className="h-1.5 flex-row items-center gap-0.5">
        {periodKind && <Icon icon={PERIOD_ICONS[periodKind]} color="calm" size={12} />}
        {hasOpenWorkout && <View className="h-1.5 w-1.5 rounded-full bg-primary" />}
      </View>
    </Pressable>
  );
}

export interface DateSelection {
  selectedDate: DateKey;
  minDate: DateKey;
  maxDate: DateKey;
  onSelect: (date: DateKey) => void;
}

export function WeekStrip({ selectedDate, minDate, maxDate, onSelect }: DateSelection) {
  return (
    <View role="radiogroup" aria-label={t('today.chooseDay')} className="flex-row">
      {listWeekDates(selectedDate).map((date) => (
        <DayCell
          key={date}
          date={date}
          isSelected={date === selectedDate}
          isEnabled={date >= minDate && date <= maxDate}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}
