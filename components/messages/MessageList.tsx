import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { FlatList } from 'react-native';

import { NoReplyNeededButton } from '@/components/coach/NoReplyNeededButton';
import { WaitingState } from '@/components/shell/WaitingState';
import { ThreadEventMessage } from '@/components/together/ThreadEventMessage';
import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { EmptyState, ErrorNotice } from '@/components/ui/feedback/States';
import { GUTTER } from '@/constants/layout';
import { getFirstReadableSequence } from '@/domain/community/threadAccess';
import type { Message, Thread } from '@/domain/community/threads';
import { getFirstName } from '@/domain/member/firstName';
import { useMessages, useReadMarking, useRecipientReadSequence } from '@/hooks/community/useConversation';
import { useOutgoingMessages } from '@/hooks/community/useUnsentMessages';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';
import { formatDateTime } from '@/locales/timeFormat';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { useDeviceStore } from '@/stores/device.store';

import { MessageBubble } from './MessageBubble';
import { OutgoingMessageBubble } from './OutgoingMessageBubble';
import { findOwnStaff, StaffIntroduction } from './StaffIntroduction';
import { getPartner } from './threadText';

// Memoised on plain values, so that a new message or read marker re-renders only the bubbles that it changes.
const DeliveredMessage = memo(function DeliveredMessage({
  body,
  imageId,
  event,
  partnerName,
  senderName,
  sentAt,
  isOwn,
  isRead,
  onReport,
}: Message & { partnerName: string; isOwn: boolean; isRead: boolean; onReport?: () => void }) {
  const caption = joinDetails(
    !isOwn && senderName,
    formatDateTime(sentAt),
    isOwn && t(isRead ? 'messages.state.read' : 'messages.state.sent'),
  );
  return (
    <MessageBubble
      isOwn={isOwn}
      body={body}
      photo={imageId}
      caption={caption}
      content={event && <ThreadEventMessage event={event} isOwn={isOwn} partnerName={partnerName} />}
    >
      {onReport && !isOwn && (
        <Button variant="tinted" size="compact" label={t('moderation.reportMessage')} onPress={onReport} />
      )}
    </MessageBubble>
  );
});

function ListCaption({ text }: { text: string }) {
  return (
    <Text variant="caption" color="muted" className="py-2 text-center">
      {text}
    </Text>
  );
}

interface MessageListProps {
  threadId: string;
  thread: Thread | null | undefined;
  /** This device's copy of `thread`. */
  cachedThread: Thread | undefined;
  /** While set, each incoming message has a report button. */
  onReport?: (message: Message) => void;
}

export function MessageList({ threadId, thread, cachedThread, onReport }: MessageListProps) {
  const userId = useAuthStore(selectUserId);
  const isOnline = useDeviceStore((device) => device.isOnline);
  const { messages, isLive, lastLiveSequence, loadOlderMessages, olderErrorMessage } = useMessages(
    threadId,
    thread,
  );
  const outgoing = useOutgoingMessages(threadId, messages);
  const readSequence = useRecipientReadSequence(thread);
  useReadMarking(thread, lastLiveSequence);

  const isAwaitingOwnReply = thread && thread.waitingSince !== null && thread.coaching?.memberId !== userId;
  const knownThread = thread ?? cachedThread;
  const partnerName = knownThread ? getFirstName(getPartner(knownThread, userId).displayName) : '';
  const hasPrivateHistory = thread && getFirstReadableSequence(thread, userId) > 1;
  const isFullyLoaded = isLive && (messages.at(-1)?.sequence ?? 1) === 1;
  const introducedStaff = thread && isFullyLoaded ? findOwnStaff(thread, userId) : undefined;

  function renderDelivered(message: Message) {
    return (
      <DeliveredMessage
        {...message}
        partnerName={partnerName}
        isOwn={message.senderId === userId}
        isRead={message.sequence <= readSequence}
        onReport={onReport && (() => onReport(message))}
      />
    );
  }

  const items = [...outgoing, ...messages];
  if (items.length === 0 && !introducedStaff)
    return isLive ? <EmptyState icon={MessageCircle} title={t('messages.sayHello')} /> : <WaitingState />;
  // The list is inverted, so its header is below the latest message and its footer above the oldest.
  return (
    <FlatList
      inverted
      tabIndex={0}
      data={items}
      renderItem={({ item }) =>
        'state' in item ? <OutgoingMessageBubble canRetry message={item} /> : renderDelivered(item)
      }
      onEndReached={loadOlderMessages}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: GUTTER }}
      ListHeaderComponent={
        <>
          {isAwaitingOwnReply && lastLiveSequence !== undefined && (
            <NoReplyNeededButton thread={thread} sequence={lastLiveSequence} />
          )}
          {!isOnline && <ListCaption text={t('messages.offline')} />}
        </>
      }
      ListFooterComponent={
        <>
          {!isLive && isOnline && <WaitingState />}
          {introducedStaff && <StaffIntroduction staff={introducedStaff} />}
          {hasPrivateHistory && <ListCaption text={t('coach.privateHistory')} />}
          <ErrorNotice message={olderErrorMessage} />
        </>
      }
    />
  );
}
