import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { FlatList, View } from 'react-native';

import { WaitingState } from '@/components/shell/WaitingState';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState, ErrorNotice } from '@/components/ui/feedback/States';
import { FieldError } from '@/components/ui/fields/TextField';
import { GUTTER } from '@/constants/layout';
import type { Message, Thread } from '@/domain/community/threads';
import {
  useMessages,
  useOutgoingMessages,
  useReadState,
  type OutgoingMessage,
} from '@/hooks/community/useConversation';
import { t } from '@/locales';
import { formatInstant, joinDetails } from '@/locales/format';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { discardMessage } from '@/stores/discardedMessages.store';
import { retryMessage } from '@/stores/messages.store';

import { MessageBubble } from './MessageBubble';

// Memoised on plain values, so that a new message or read marker re-renders only the bubbles that it changes.
const DeliveredMessage = memo(function DeliveredMessage({
  body,
  imageId,
  senderName,
  sentAt,
  isOwn,
  isRead,
}: Message & { isOwn: boolean; isRead: boolean }) {
  const caption = joinDetails(
    !isOwn && senderName,
    formatInstant(sentAt, 'dateTime'),
    isOwn && t(isRead ? 'messages.state.read' : 'messages.state.sent'),
  );
  return <MessageBubble isOwn={isOwn} body={body} photo={imageId} caption={caption} />;
});

export function MessageList({ threadId, thread }: { threadId: string; thread: Thread | null | undefined }) {
  const userId = useAuthStore(selectUserId);
  const { messages, loadOlderMessages, olderErrorMessage } = useMessages(threadId, thread);
  const outgoing = useOutgoingMessages(threadId, messages);
  const readSequence = useReadState(thread, messages?.[0]?.sequence ?? 0);

  function renderOutgoing(message: OutgoingMessage) {
    return (
      <MessageBubble
        isOwn
        body={message.body}
        photo={message.file}
        caption={t(`messages.state.${message.state}`)}
      >
        {message.state === 'failed' && (
          <>
            <FieldError message={message.errorMessage} />
            <View className="flex-row gap-2">
              <Button
                variant="plain"
                size="compact"
                label={t('messages.discard')}
                onPress={() => discardMessage(message.id)}
              />
              <Button
                variant="tinted"
                size="compact"
                label={t('messages.retry')}
                onPress={() => retryMessage(message.id)}
              />
            </View>
          </>
        )}
      </MessageBubble>
    );
  }

  function renderDelivered(message: Message) {
    return (
      <DeliveredMessage
        {...message}
        isOwn={message.senderId === userId}
        isRead={message.sequence <= readSequence}
      />
    );
  }

  const items = [...outgoing, ...(messages ?? [])];
  if (items.length === 0)
    return messages ? <EmptyState icon={MessageCircle} title={t('messages.sayHello')} /> : <WaitingState />;
  return (
    <FlatList
      inverted
      tabIndex={0}
      data={items}
      renderItem={({ item }) => ('state' in item ? renderOutgoing(item) : renderDelivered(item))}
      onEndReached={loadOlderMessages}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: GUTTER }}
      ListFooterComponent={messages ? <ErrorNotice message={olderErrorMessage} /> : <WaitingState />}
    />
  );
}
