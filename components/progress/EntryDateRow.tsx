import { DateRow } from '@/components/ui/fields/DateRow';
import { Card } from '@/components/ui/layout/Card';
import type { DateKey } from '@/domain/dates';
import { MIN_PROGRESS_ENTRY_DATE } from '@/domain/limits';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

export function EntryDateRow({ date, onChange }: { date: DateKey; onChange: (date: DateKey) => void }) {
  const today = useMember((state) => state.today);
  return (
    <Card>
      <DateRow
        label={t('progress.date')}
        date={date}
        today={today}
        minDate={MIN_PROGRESS_ENTRY_DATE}
        maxDate={today}
        onChange={onChange}
      />
    </Card>
  );
}
