import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';

import { RemoteContent } from '@/components/shell/RemoteContent';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/States';
import { useThreadClosureReason } from '@/hooks/coach/useCoachThread';
import { useDraft } from '@/hooks/community/useConversation';
import { useOutgoingMessages } from '@/hooks/community/useUnsentMessages';
import { t } from '@/locales';
import { useMemberStore } from '@/stores/member.store';

import { MessageBubble } from './MessageBubble';
import { OutgoingMessageBubble } from './OutgoingMessageBubble';

function ClosureReason({ threadId }: { threadId: string }) {
  return (
    <RemoteContent remote={useThreadClosureReason(threadId)}>
      {(reason) => (
        <EmptyState
          icon={MessageCircleOff}
          title={t(`coach.closureReasons.${reason}.title`)}
          message={t(`coach.closureReasons.${reason}.message`)}
        />
      )}
    </RemoteContent>
  );
}

/** A thread that the rules deny, with her unsent messages and draft, which she can still copy or delete. */
export function ClosedThread({ threadId, onRetry }: { threadId: string; onRetry: () => void }) {
  const isCoach = useMemberStore(({ account }) => account?.role === 'coach');
  const outgoing = useOutgoingMessages(threadId);
  const draft = useDraft(threadId, '');

  return (
    <>
      {isCoach ? (
        <ClosureReason threadId={threadId} />
      ) : (
        <EmptyState
          icon={MessageCircleOff}
          title={t('messages.closedTitle')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
      {[...outgoing].reverse().map((message) => (
        <OutgoingMessageBubble key={message.id} message={message} canRetry={false} />
      ))}
      {draft.text.trim() !== '' && (
        <MessageBubble isOwn body={draft.text} photo={null} caption={t('messages.unsentDraft')}>
          <Button
            variant="plain"
            size="compact"
            label={t('messages.discard')}
            onPress={() => draft.setText('')}
          />
        </MessageBubble>
      )}
    </>
  );
}
