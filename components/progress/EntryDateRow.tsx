import { useState } from 'react';

import { Card } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/List';
import { MonthCalendar } from '@/components/ui/calendar/MonthCalendar';
import { Sheet } from '@/components/ui/feedback/Sheet';
import type { DateKey } from '@/domain/dates';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';

export function EntryDateRow({ date, onChange }: { date: DateKey; onChange: (date: DateKey) => void }) {
  const joinedDate = useMember(({ summary }) => summary.joinedDate);
  const today = useMember((state) => state.today);
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(newDate: DateKey): void {
    setIsOpen(false);
    onChange(newDate);
  }

  return (
    <Card>
      <ListRow
        title={t('progress.date')}
        value={formatDate(date, 'withYear')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('progress.date')} onClose={() => setIsOpen(false)}>
          <MonthCalendar
            today={today}
            initialDate={date}
            minDate={joinedDate}
            maxDate={today}
            getStatus={(option) => (option === date ? 'selected' : 'plain')}
            onSelect={selectDate}
          />
        </Sheet>
      )}
    </Card>
  );
}
