import { useEffect } from 'react';

import { findById } from '@/domain/collections';
import type { Message } from '@/domain/community/threads';
import { removeDiscardedPhotos } from '@/stores/discardedMessages.store';
import {
  relinkUnsentPhotos,
  unsentMessagesStore,
  useSendStatesStore,
  type SendState,
  type UnsentMessage,
} from '@/stores/messages.store';

export type OutgoingMessage = UnsentMessage & SendState;

/** Her unsent messages in all threads, oldest first. */
export function useUnsentMessages(): OutgoingMessage[] {
  const unsentMessages = unsentMessagesStore.useStore((state) => state.value);
  const sendStates = useSendStatesStore();
  return unsentMessages.map((message) => ({
    ...message,
    ...(sendStates[message.id] ?? { state: 'failed' }),
  }));
}

export function useFailedMessages(): OutgoingMessage[] {
  return useUnsentMessages().filter(({ state }) => state === 'failed');
}

/** Her messages for `threadId` that are not in `messages` yet, latest first. */
export function useOutgoingMessages(threadId: string, messages: Message[] = []): OutgoingMessage[] {
  useEffect(() => {
    void relinkUnsentPhotos();
    void removeDiscardedPhotos();
  }, []);

  return useUnsentMessages()
    .filter((message) => message.threadId === threadId && !findById(messages, message.id))
    .reverse();
}
