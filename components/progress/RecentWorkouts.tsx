import { LogRow } from '@/components/activity/LogRow';
import { ListGroup } from '@/components/ui/layout/List';
import { Section } from '@/components/ui/layout/Section';
import { listLogsBetween } from '@/domain/activity/workoutLogs';
import { addDays } from '@/domain/dates';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

const RECENT_DAY_COUNT = 28;

export function RecentWorkouts({ maxCount, isReadOnly }: { maxCount: number; isReadOnly?: boolean }) {
  const logs = useMember(({ member, summary, today }) =>
    listLogsBetween(member, addDays(today, -RECENT_DAY_COUNT), summary.scheduledThrough).slice(0, maxCount),
  );
  if (logs.length === 0) return null;
  return (
    <Section title={t('progress.recentWorkouts')}>
      <ListGroup>
        {logs.map(({ day, log }) => (
          <LogRow key={`${day.date}/${log.id}`} hasDate isReadOnly={isReadOnly} day={day} log={log} />
        ))}
      </ListGroup>
    </Section>
  );
}
