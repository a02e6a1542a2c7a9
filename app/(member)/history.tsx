import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useState } from 'react';

import { LogRow } from '@/components/activity/LogRow';
import { ListGroup } from '@/components/ui/layout/List';
import { MonthStepper } from '@/components/ui/calendar/MonthStepper';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { EmptyState, LoadingState, UnreachableState } from '@/components/ui/feedback/States';
import { listLogsBetween } from '@/domain/activity/workoutLogs';
import { useMember } from '@/hooks/member/useMember';
import { useStoredDays } from '@/hooks/data/useStoredDays';
import { t } from '@/locales';

export default function HistoryScreen() {
  const { member, summary, today } = useMember();
  const [month, setMonth] = useState(today.slice(0, 7));
  // These are bounds for string comparison, so the 31st need not exist.
  const [from, to] = [`${month}-01`, `${month}-31`];
  const { isReady, hasFailed, retry } = useStoredDays(from, to);
  const logs = listLogsBetween(member, from, to);

  return (
    <Screen header={<ScreenHeader title={t('progress.history')} />}>
      <MonthStepper month={month} minDate={summary.joinedDate} maxDate={today} onChange={setMonth} />
      <ListGroup>
        {logs.map(({ day, log }) => (
          <LogRow key={`${day.date}/${log.id}`} hasDate day={day} log={log} />
        ))}
      </ListGroup>
      {isReady && logs.length === 0 && <EmptyState icon={Dumbbell} title={t('progress.noHistory')} />}
      {!isReady && (hasFailed ? <UnreachableState onRetry={retry} /> : <LoadingState />)}
    </Screen>
  );
}
