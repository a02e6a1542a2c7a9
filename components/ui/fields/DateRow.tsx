import { useState } from 'react';

import { formatDate } from '@/locales/format';

import { MonthCalendar } from '../calendar/MonthCalendar';
import { Button } from '../controls/Button';
import { Sheet } from '../feedback/Sheet';
import { ListRow } from '../layout/List';

interface DateRowProps {
  label: string;
  date: string | null;
  /** Shown while `date` is null. */
  placeholder?: string;
  today: string;
  minDate: string;
  maxDate: string;
  onChange: (date: string) => void;
  /** A button under the calendar, shown while `date` is set. */
  clearAction?: { label: string; onPress: () => void };
}

/** A list row that opens a calendar. Dates are `YYYY-MM-DD`. */
export function DateRow({
  label,
  date,
  placeholder,
  today,
  minDate,
  maxDate,
  onChange,
  clearAction,
}: DateRowProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(newDate: string): void {
    setIsOpen(false);
    onChange(newDate);
  }

  function clearDate(): void {
    setIsOpen(false);
    clearAction?.onPress();
  }

  return (
    <>
      <ListRow
        title={label}
        value={date ? formatDate(date, 'withYear') : placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <MonthCalendar
            today={today}
            initialDate={date ?? today}
            minDate={minDate}
            maxDate={maxDate}
            getStatus={(option) => (option === date ? 'selected' : 'plain')}
            onSelect={selectDate}
          />
          {date && clearAction ? (
            <Button variant="plain" label={clearAction.label} onPress={clearDate} />
          ) : null}
        </Sheet>
      )}
    </>
  );
}
