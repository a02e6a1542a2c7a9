import CloudAlert from 'lucide-react-native/icons/cloud-alert';

import { Text } from '@/components/ui/display/Text';
import { Notice } from '@/components/ui/feedback/Notice';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { getEarliestSyncInstant, type DeferralReason } from '@/domain/actions/deferral';
import type { Action } from '@/domain/actions/schema';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatInstant } from '@/locales/format';
import { formatDateTime } from '@/locales/timeFormat';

import { formatActionSubject } from './actionText';

const MAX_LISTED_ACTIONS = 5;

function DeferredActionRow({ action }: { action: Action }) {
  const subject = useMember(({ summary, catalog }) => formatActionSubject(action, summary, catalog));
  return <ListRow title={subject} subtitle={formatDateTime(action.at)} />;
}

/** Explains `reason`, and lists the `actions` that are deferred for it. */
export function DeferredChanges({ reason, actions }: { reason: DeferralReason; actions: Action[] }) {
  if (actions.length === 0) return null;
  const syncDate = formatInstant(Math.min(...actions.map(getEarliestSyncInstant)), 'withYear');
  const unlistedCount = actions.length - MAX_LISTED_ACTIONS;

  return (
    <>
      <Notice
        icon={CloudAlert}
        accent="streak"
        title={t('sync.deferred.title', { count: actions.length })}
        message={t(`sync.deferred.${reason}`, { syncDate })}
      />
      <ListGroup>
        {actions.slice(0, MAX_LISTED_ACTIONS).map((action) => (
          <DeferredActionRow key={action.id} action={action} />
        ))}
      </ListGroup>
      {unlistedCount > 0 && (
        <Text variant="small" color="muted">
          {t('sync.deferred.more', { count: unlistedCount })}
        </Text>
      )}
    </>
  );
}
