import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import { MonthCalendar } from '@/components/ui/calendar/MonthCalendar';
import { Pressable } from '@/components/ui/controls/Pressable';
import { Text } from '@/components/ui/display/Text';
import { addDays, getLaterDate, type DateKey } from '@/domain/dates';
import { PERIOD_HORIZON_DAYS } from '@/domain/limits';
import { isDateInPeriod } from '@/domain/periods/periods';
import type { PeriodSettings } from '@/domain/periods/types';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatRelativeDate } from '@/locales/format';

interface BoundButtonProps {
  label: string;
  value: string;
  isSelected: boolean;
  onPress: () => void;
}

function BoundButton({ label, value, isSelected, onPress }: BoundButtonProps) {
  return (
    <Pressable
      role="radio"
      aria-label={`${label}: ${value}`}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'flex-1 rounded-2xl bg-card active:opacity-70',
        isSelected ? 'border-2 border-primary px-[11px] py-[7px]' : 'border border-border px-3 py-2',
      )}
    >
      <Text variant="caption" color={isSelected ? 'primary' : 'muted'}>
        {label}
      </Text>
      <Text variant="strong">{value}</Text>
    </Pressable>
  );
}

interface PeriodDatesFieldProps {
  settings: PeriodSettings;
  initialBound: 'from' | 'to';
  onChange: (settings: PeriodSettings) => void;
}

/** A tap on the calendar sets the selected bound. Setting the first date selects the last. */
export function PeriodDatesField({ settings, initialBound, onChange }: PeriodDatesFieldProps) {
  const { fromDate, toDate } = settings;
  const today = useMember((state) => state.today);
  const [bound, setBound] = useState(initialBound);

  function selectDate(date: DateKey): void {
    if (bound === 'to' && date >= fromDate) onChange({ ...settings, toDate: date });
    else onChange({ ...settings, fromDate: date, toDate: toDate && getLaterDate(toDate, date) });
    setBound('to');
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('periods.boundLabel')} className="flex-row gap-2">
        <BoundButton
          label={t('periods.from')}
          value={formatRelativeDate(fromDate, today)}
          isSelected={bound === 'from'}
          onPress={() => setBound('from')}
        />
        <BoundButton
          label={t('periods.to')}
          value={toDate ? formatRelativeDate(toDate, today) : t('periods.noEndDate')}
          isSelected={bound === 'to'}
          onPress={() => setBound('to')}
        />
      </View>
      <MonthCalendar
        today={today}
        initialDate={fromDate}
        minDate={today}
        maxDate={addDays(today, PERIOD_HORIZON_DAYS)}
        getStatus={(date) => (isDateInPeriod(settings, date) ? 'selected' : 'plain')}
        onSelect={selectDate}
      />
    </>
  );
}
