import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Wind from 'lucide-react-native/icons/wind';
import { useState } from 'react';

import { IconButton } from '@/components/ui/controls/IconButton';
import { IconSquare } from '@/components/ui/display/Icon';
import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Section } from '@/components/ui/layout/Section';
import { isLoggableDate } from '@/domain/actions/dateRules';
import { listRemovalActions } from '@/domain/actions/payloads';
import type { MeditationLog } from '@/domain/activity/types';
import type { DateKey } from '@/domain/dates';
import type { Day } from '@/domain/member/types';
import { getDay } from '@/domain/schedule/dayPlan';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { LogActivitySheet } from './LogActivitySheet';
import { LogRow } from './LogRow';

function MeditationLogRow({ day, log }: { day: Day; log: MeditationLog }) {
  const catalog = useMember((state) => state.catalog);
  const dispatch = useMember((state) => state.dispatch);
  const [isConfirming, setIsConfirming] = useState(false);
  const title = catalog.meditations.find(log.meditationId)?.title ?? t('today.meditation');
  const question = t('activity.removeTitle', { title });
  return (
    <>
      <ListRow
        leading={<IconSquare icon={Wind} accent="calm" />}
        title={title}
        subtitle={t('today.meditation')}
        trailing={
          <IconButton icon={Trash2} color="muted" label={question} onPress={() => setIsConfirming(true)} />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={question}
          message={t('activity.removeMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={() => listRemovalActions(day, log.id).forEach((payload) => dispatch(payload))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function ActivitySection({ date }: { date: DateKey }) {
  const day = useMember(({ member, catalog }) => getDay(member, date, catalog));
  const canLog = useMember(({ summary, today }) => isLoggableDate(summary, date, today));
  const [isLogging, setIsLogging] = useState(false);
  if (!canLog && day.workoutLogs.length + day.meditationLogs.length === 0) return null;

  return (
    <Section title={t('activity.logged')}>
      <ListGroup>
        {day.workoutLogs.map((log) => (
          <LogRow key={log.id} day={day} log={log} />
        ))}
        {day.meditationLogs.map((log) => (
          <MeditationLogRow key={log.id} day={day} log={log} />
        ))}
        {canLog && (
          <ListRow
            leading={<IconSquare icon={Plus} accent="primary" />}
            title={t('activity.log')}
            subtitle={t('activity.logHelp')}
            onPress={() => setIsLogging(true)}
          />
        )}
      </ListGroup>
      {isLogging && <LogActivitySheet initialDate={date} onClose={() => setIsLogging(false)} />}
    </Section>
  );
}
