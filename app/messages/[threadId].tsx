import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ClosedThread } from '@/components/messages/ClosedThread';
import { Composer } from '@/components/messages/Composer';
import { MessageList } from '@/components/messages/MessageList';
import { ThreadHeader } from '@/components/messages/ThreadHeader';
import { SuspensionNotice } from '@/components/moderation/SuspensionNotice';
import { ThreadReportPanel, type ThreadReportStep } from '@/components/moderation/ThreadReportPanel';
import { ThreadAlertTags } from '@/components/roster/AlertTags';
import { UnreachableState } from '@/components/ui/feedback/States';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { useThread } from '@/hooks/community/useConversation';
import { useIsSuspended } from '@/hooks/community/useModeration';
import { t } from '@/locales';

export default function ThreadScreen() {
  const { threadId, prefill = '' } = useLocalSearchParams<{ threadId: string; prefill?: string }>();
  const { data: thread, cachedThread, error, isAccessDenied, retry } = useThread(threadId);
  const isSuspended = useIsSuspended();
  const [reportStep, setReportStep] = useState<ThreadReportStep | null>(null);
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
        headerThread ? (
          <ThreadHeader thread={headerThread} onReport={() => setReportStep({ kind: 'selecting' })} />
        ) : (
          <ScreenHeader title={t('messages.title')} />
        )
      }
      footer={
        <>
          {thread && <ThreadAlertTags thread={thread} />}
          {isSuspended ? <SuspensionNotice /> : <Composer threadId={threadId} prefill={prefill} />}
        </>
      }
    >
      {headerThread && reportStep && (
        <ThreadReportPanel thread={headerThread} step={reportStep} onStepChange={setReportStep} />
      )}
      <MessageList
        key={threadId}
        threadId={threadId}
        thread={thread}
        cachedThread={cachedThread}
        onReport={
          reportStep?.kind === 'selecting'
            ? (message) => setReportStep({ kind: 'message', message })
            : undefined
        }
      />
    </Screen>
  );
}
