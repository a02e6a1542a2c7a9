import { useLocalSearchParams } from 'expo-router';

import { ClosedThread } from '@/components/messages/ClosedThread';
import { Composer } from '@/components/messages/Composer';
import { MessageList } from '@/components/messages/MessageList';
import { ThreadHeader } from '@/components/messages/ThreadHeader';
import { UnreachableState } from '@/components/ui/feedback/States';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { useThread } from '@/hooks/community/useConversation';
import { t } from '@/locales';

export default function ThreadScreen() {
  const { threadId, prefill = '' } = useLocalSearchParams<{ threadId: string; prefill?: string }>();
  const { data: thread, cachedThread, error, isAccessDenied, retry } = useThread(threadId);
  const headerThread = thread ?? cachedThread;

  if (error) {
    return (
      <Screen header={<ScreenHeader />}>
        {isAccessDenied ? (
          <ClosedThread threadId={threadId} onRetry={retry} />
        ) : (
          <UnreachableState onRetry={retry} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={
        headerThread ? <ThreadHeader thread={headerThread} /> : <ScreenHeader title={t('messages.title')} />
      }
      footer={<Composer threadId={threadId} prefill={prefill} />}
    >
      <MessageList key={threadId} threadId={threadId} thread={thread} />
    </Screen>
  );
}
