import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';

import { ThreadRow } from '@/components/messages/ThreadRow';
import { describeCoverGrant } from '@/components/messages/threadText';
import { Tag } from '@/components/ui/display/Tag';
import type { Thread } from '@/domain/community/threads';
import { MINUTE_MS } from '@/domain/dates';
import { t } from '@/locales';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { useDeviceStore } from '@/stores/device.store';

import { describeCoaching, describeInboxPreview } from './inboxText';

function StatusTag({ thread }: { thread: Thread }) {
  const now = useDeviceStore((device) => device.at);
  const coverLabel = describeCoverGrant(thread, useAuthStore(selectUserId));
  const { waitingSince, isFlagged } = thread;
  if (waitingSince === null) return coverLabel ? <Tag accent="calm" label={coverLabel} /> : null;
  // `now` advances once a minute, so a shorter wait is rounded up.
  const duration = formatDistanceStrict(waitingSince, Math.max(now, waitingSince + MINUTE_MS));
  return isFlagged ? (
    <Tag icon={Flag} accent="primary" label={t('coach.flagged', { duration })} />
  ) : (
    <Tag icon={Clock} accent="streak" label={t('coach.waiting', { duration })} />
  );
}

export function InboxRow({ thread }: { thread: Thread }) {
  const staffId = useAuthStore(selectUserId);
  return (
    <ThreadRow
      thread={thread}
      subtitle={describeCoaching(thread, staffId)}
      preview={describeInboxPreview(thread, staffId)}
      tag={<StatusTag thread={thread} />}
    />
  );
}
