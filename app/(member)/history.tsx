import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useState } from 'react';

import { LogRow } from '@/components/activity/LogRow';
import { RemoteContent } from '@/components/shell/RemoteContent';
import { MonthStepper } from '@/components/ui/calendar/MonthStepper';
import { EmptyState } from '@/components/ui/feedback/States';
import { ListGroup } from '@/components/ui/layout/List';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { listLogsBetween } from '@/domain/activity/workoutLogs';
import { useStoredDays } from '@/hooks/data/useStoredDays';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

export default function HistoryScreen() {
  const joinedDate = useMember(({ summary }) => summary.joinedDate);
  const today = useMember((state) => state.today);
  const [month, setMonth] = useState(today.slice(0, 7));
  // These are bounds for string comparison, so the 31st need not exist.
  const [from, to] = [`${month}-01`, `${month}-31`];
  const storedDays = useStoredDays(from, to);
  const logs = useMember(({ member }) => listLogsBetween(member, from, to));

  return (
    <Screen header={<ScreenHeader title={t('progress.history')} />}>
      <MonthStepper month={month} minDate={joinedDate} maxDate={today} onChange={setMonth} />
      <ListGroup>
        {logs.map(({ day, log }) => (
          <LogRow key={`${day.date}/${log.id}`} hasDate day={day} log={log} />
        ))}
      </ListGroup>
      <RemoteContent remote={storedDays}>
        {() => logs.length === 0 && <EmptyState icon={Dumbbell} title={t('progress.noHistory')} />}
      </RemoteContent>
    </Screen>
  );
}
