import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';

import { ThreadRow } from '@/components/messages/ThreadRow';
import { RemoteContent } from '@/components/shell/RemoteContent';
import { CardList } from '@/components/ui/layout/CardList';
import { LargeHeader } from '@/components/ui/layout/LargeHeader';
import { Screen } from '@/components/ui/layout/Screen';
import { EmptyState } from '@/components/ui/feedback/States';
import { Tag } from '@/components/ui/display/Tag';
import { findById } from '@/domain/collections';
import { sortInbox, type Thread } from '@/domain/community/threads';
import { useFlaggedThreads, useThreads, type ListedThread } from '@/hooks/community/useThreads';
import { t } from '@/locales';

function WaitTag({ thread: { waitingSince, isFlagged } }: { thread: Thread }) {
  if (waitingSince === null) return null;
  const duration = formatDistanceToNowStrict(waitingSince);
  return isFlagged ? (
    <Tag icon={Flag} accent="primary" label={t('coach.flagged', { duration })} />
  ) : (
    <Tag icon={Clock} accent="streak" label={t('coach.waiting', { duration })} />
  );
}

export default function InboxScreen() {
  const flaggedThreads = useFlaggedThreads();

  function listInbox(ownThreads: ListedThread[]): ListedThread[] {
    const teamThreads = flaggedThreads
      .filter(({ id }) => !findById(ownThreads, id))
      .map((thread) => ({ ...thread, unreadCount: 0 }));
    return sortInbox([...ownThreads, ...teamThreads].filter(({ messageCount }) => messageCount > 0));
  }

  return (
    <Screen isScrollable={false} header={<LargeHeader title={t('coach.inbox')} />}>
      <RemoteContent remote={useThreads()}>
        {(threads) => (
          <CardList
            hasTabBar
            items={listInbox(threads)}
            getKey={({ id }) => id}
            renderRow={(thread) => <ThreadRow thread={thread} tag={<WaitTag thread={thread} />} />}
            emptyState={
              <EmptyState icon={Inbox} title={t('coach.emptyInbox')} message={t('coach.emptyInboxMessage')} />
            }
          />
        )}
      </RemoteContent>
    </Screen>
  );
}
