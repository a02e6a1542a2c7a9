import { describePeriodOn } from '@/components/periods/periodText';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import type { DateKey } from '@/domain/dates';
import { getDigest } from '@/domain/member/history';
import { listMoveDates } from '@/domain/schedule/alternatives';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatDate, formatRelativeDate } from '@/locales/format';
import { showToast } from '@/stores/toast.store';

export function RescheduleSheet({
  date,
  itemId,
  onClose,
}: {
  date: DateKey;
  itemId: string;
  onClose: () => void;
}) {
  const summary = useMember((state) => state.summary);
  const today = useMember((state) => state.today);
  const dispatch = useMember((state) => state.dispatch);

  async function moveTo(toDate: DateKey): Promise<void> {
    onClose();
    if (await dispatch({ type: 'moveWorkout', date, itemId, toDate })) {
      showToast({ kind: 'success', title: t('program.moved', { date: formatDate(toDate, 'long') }) });
    }
  }

  return (
    <Sheet title={t('program.moveTitle')} onClose={onClose}>
      <ListGroup>
        {listMoveDates(summary, date, today).map((option) => (
          <ListRow
            key={option}
            title={formatRelativeDate(option, today)}
            subtitle={describePeriodOn(summary, option)}
            value={t(
              getDigest(summary, option).plannedWorkoutCount > 0 ? 'program.hasWorkout' : 'program.freeDay',
            )}
            onPress={() => moveTo(option)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
