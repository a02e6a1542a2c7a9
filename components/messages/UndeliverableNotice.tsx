import { findById } from '@/domain/collections';
import type { Thread } from '@/domain/community/threads';
import { useFailedMessages } from '@/hooks/community/useUnsentMessages';
import { t } from '@/locales';

import { FailedMessagesNotice } from './FailedMessagesNotice';

/** Links to her failed messages whose thread is not in `threads`, and so has no row to mark. */
export function UndeliverableNotice({ threads }: { threads: Thread[] }) {
  const messages = useFailedMessages().filter(({ threadId }) => !findById(threads, threadId));
  return (
    <FailedMessagesNotice
      messages={messages}
      text={t('messages.undeliverable', { count: messages.length })}
    />
  );
}
