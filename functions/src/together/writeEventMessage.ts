import { addMessage, type Message, type Thread, type ThreadEvent } from '@/domain/community/threads';
import { eventMessageBodies } from '@/locales/en/notifications';
import type { Transaction } from 'firebase-admin/firestore';

import type { CallContext } from '../callable';
import { getMessagesRef, getThreadRef } from '../store/threads';

/** Appends `event` to `thread` as a message of the caller's. */
export function writeEventMessage(
  transaction: Transaction,
  thread: Thread,
  event: ThreadEvent,
  { caller, now }: CallContext,
): void {
  const messageRef = getMessagesRef(thread.id).doc();
  const message: Message = {
    id: messageRef.id,
    threadId: thread.id,
    sequence: thread.messageCount + 1,
    senderId: caller.id,
    senderName: null,
    body: eventMessageBodies[event.kind],
    imageId: null,
    event,
    sentAt: now,
  };
  transaction.create(messageRef, message);
  transaction.set(getThreadRef(thread.id), addMessage(thread, message));
}
