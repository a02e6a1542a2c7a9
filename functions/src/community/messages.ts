import type { MessageRequest } from '@/domain/community/requests';
import { addMessage, canUseThread, REPLY_DEADLINE_MS, type Message } from '@/domain/community/threads';
import { getFirestore } from 'firebase-admin/firestore';

import type { CallContext } from '../callable';
import { createRefusal } from '../refusal';
import { readCallerAccount } from '../store/accounts';
import { getThreadRef, readThread } from '../store/threads';

/** The phone chooses the message's id, so a retry of one that did arrive changes nothing. */
export function sendMessage(request: MessageRequest, { caller, now }: CallContext): Promise<null> {
  const messageRef = getThreadRef(request.threadId).collection('messages').doc(request.id);
  return getFirestore().runTransaction(async (transaction) => {
    const [account, thread, storedMessage] = await Promise.all([
      readCallerAccount(transaction, caller.id),
      readThread(transaction, request.threadId),
      transaction.get(messageRef),
    ]);
    if (storedMessage.get('senderId') === caller.id) return null;
    if (
      !account ||
      !thread ||
      storedMessage.exists ||
      !canUseThread(thread, caller.id, account.role === 'coach')
    )
      throw createRefusal('threadUnavailable');

    const message: Message = {
      ...request,
      sequence: thread.messageCount + 1,
      senderId: caller.id,
      senderName: account.staff?.displayName ?? null,
      sentAt: now,
    };
    transaction.create(messageRef, message);
    transaction.set(getThreadRef(thread.id), addMessage(thread, message));
    return null;
  });
}

/** Flags each thread whose oldest unanswered message is 24 hours old. */
export async function flagUnansweredThreads(now: number): Promise<void> {
  const deadline = now - REPLY_DEADLINE_MS;
  const overdue = await getFirestore()
    .collection('threads')
    .where('isFlagged', '==', false)
    .where('waitingSince', '<=', deadline)
    .get();
  for (const { id } of overdue.docs) {
    await getFirestore().runTransaction(async (transaction) => {
      // A reply can arrive between the query and this write.
      const waitingSince = (await readThread(transaction, id))?.waitingSince ?? Infinity;
      if (waitingSince <= deadline) transaction.update(getThreadRef(id), { isFlagged: true });
    });
  }
}
