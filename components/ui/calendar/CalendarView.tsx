import { clsx } from 'clsx';
import { createContext, memo, use, useState } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { formatDate } from '@/locales/format';

import { DayCircle, describeDay, type DayStatus } from './DayCircle';
import { MonthStepper } from './MonthStepper';
import { Pressable } from '../controls/Pressable';
import { Text } from '../display/Text';
import { Card } from '../layout/Card';

export interface CalendarProps {
  today: string;
  /** The calendar opens on this date's month. Defaults to `today`. */
  initialDate?: string;
  minDate: string;
  maxDate: string;
  getStatus: (date: string) => DayStatus;
  isSelectable?: (date: string) => boolean;
  onSelect: (date: string) => void;
}

// The library memoises its day cells, so they read the props from a context to stay current.
const CalendarContext = createContext<CalendarProps | null>(null);

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const SAMPLE_WEEK = ['01', '02', '03', '04', '05', '06', '07'].map((day) => `2024-01-${day}`);

const DayButton = memo(function DayButton({ date }: { date: string }) {
  const props = use(CalendarContext);
  if (!props) return null;
  const isInRange = date >= props.minDate && date <= props.maxDate;
  const status = isInRange ? props.getStatus(date) : 'plain';
  return (
    <Pressable
      role="button"
      aria-label={describeDay(date, status)}
      disabled={!isInRange || props.isSelectable?.(date) === false}
      onPress={() => props.onSelect(date)}
      className={clsx(
        'h-11 w-full items-center justify-center rounded-xl border active:opacity-60',
        date === props.today ? 'border-primary' : 'border-transparent',
        !isInRange && 'opacity-40',
      )}
    >
      <DayCircle date={date} status={status} />
    </Pressable>
  );
});

/** The library renders every day again after mounting, with a new `date` object. */
function CalendarDay({ date }: { date?: DateData }) {
  return date ? <DayButton date={date.dateString} /> : null;
}

function WeekdayHeader() {
  return (
    <View aria-hidden className="flex-row pb-1">
      {SAMPLE_WEEK.map((date) => (
        <Text
          key={date}
          variant="tag"
          color="muted"
          maxFontSizeMultiplier={1.2}
          className="flex-1 text-center"
        >
          {formatDate(date, 'weekdayShort')}
        </Text>
      ))}
    </View>
  );
}

export default function CalendarView(props: CalendarProps) {
  const [month, setMonth] = useState((props.initialDate ?? props.today).slice(0, 7));
  return (
    <Card className="pb-2">
      <MonthStepper month={month} minDate={props.minDate} maxDate={props.maxDate} onChange={setMonth} />
      <CalendarContext value={props}>
        <Calendar
          key={month}
          initialDate={`${month}-01`}
          firstDay={1}
          hideExtraDays
          theme={CALENDAR_THEME}
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
        />
      </CalendarContext>
    </Card>
  );
}
