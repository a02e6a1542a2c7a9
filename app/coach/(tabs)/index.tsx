import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';

import { ThreadRow } from '@/components/messages/ThreadRow';
import { describeCoverGrant } from '@/components/messages/threadText';
import { UndeliverableNotice } from '@/components/messages/UndeliverableNotice';
import { RemoteContent } from '@/components/shell/RemoteContent';
import { Tag } from '@/components/ui/display/Tag';
import { EmptyState } from '@/components/ui/feedback/States';
import { CardList } from '@/components/ui/layout/CardList';
import { LargeHeader } from '@/components/ui/layout/LargeHeader';
import { Screen } from '@/components/ui/layout/Screen';
import { findById } from '@/domain/collections';
import { sortInbox, type Thread } from '@/domain/community/threads';
import { useCoveredThreads, useThreads } from '@/hooks/community/useThreads';
import { useFailedMessages } from '@/hooks/community/useUnsentMessages';
import { t } from '@/locales';
import { selectUserId, useAuthStore } from '@/stores/auth.store';

function StatusTag({ thread }: { thread: Thread }) {
  const coverLabel = describeCoverGrant(thread, useAuthStore(selectUserId));
  const { waitingSince, isFlagged } = thread;
  if (waitingSince === null) return coverLabel ? <Tag accent="calm" label={coverLabel} /> : null;
  const duration = formatDistanceToNowStrict(waitingSince);
  return isFlagged ? (
    <Tag icon={Flag} accent="primary" label={t('coach.flagged', { duration })} />
  ) : (
    <Tag icon={Clock} accent="streak" label={t('coach.waiting', { duration })} />
  );
}

function InboxList({ ownThreads, coveredThreads }: { ownThreads: Thread[]; coveredThreads: Thread[] }) {
  const threads = [...ownThreads, ...coveredThreads.filter(({ id }) => !findById(ownThreads, id))];
  const failedThreadIds = useFailedMessages().map(({ threadId }) => threadId);
  return (
    <CardList
      hasTabBar
      header={<UndeliverableNotice threads={threads} />}
      items={sortInbox(
        threads.filter(({ id, messageCount }) => messageCount > 0 || failedThreadIds.includes(id)),
      )}
      getKey={({ id }) => id}
      renderRow={(thread) => <ThreadRow thread={thread} tag={<StatusTag thread={thread} />} />}
      emptyState={
        <EmptyState icon={Inbox} title={t('coach.emptyInbox')} message={t('coach.emptyInboxMessage')} />
      }
    />
  );
}

export default function InboxScreen() {
  const coveredThreads = useCoveredThreads();
  return (
    <Screen isScrollable={false} header={<LargeHeader title={t('coach.inbox')} />}>
      <RemoteContent remote={useThreads()}>
        {(threads) => <InboxList ownThreads={threads} coveredThreads={coveredThreads} />}
      </RemoteContent>
    </Screen>
  );
}
