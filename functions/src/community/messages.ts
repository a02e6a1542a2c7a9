import type { MessageRequest } from '@/domain/community/requests';
import { addMessage, canUseThread, REPLY_DEADLINE_MS, type Message } from '@/domain/community/threads';
import { MINUTE_MS } from '@/domain/dates';
import { MAX_MESSAGES_PER_MINUTE } from '@/domain/limits';
import { getFirestore, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';

import type { CallContext } from '../callable';
import { createRefusal } from '../refusal';
import { readCallerAccount } from '../store/accounts';
import { getThreadRef, readThread } from '../store/threads';

export function getRateLimitRef(userId: string) {
  return getFirestore().doc(`rateLimits/${userId}`);
}

function consumeMessageAllowance(transaction: Transaction, rateLimit: DocumentSnapshot, now: number): void {
  const sendTimes: number[] = rateLimit.get('sendTimes') ?? [];
  const recentTimes = sendTimes.filter((sentAt) => sentAt > now - MINUTE_MS);
  if (recentTimes.length >= MAX_MESSAGES_PER_MINUTE) throw createRefusal('tooManyMessages');
  transaction.set(rateLimit.ref, { sendTimes: [...recentTimes, now] });
}

/** The phone chooses the message's id, so a retry of one that did arrive changes nothing. */
export function sendMessage(request: MessageRequest, { caller, now }: CallContext): Promise<null> {
  const messageRef = getThreadRef(request.threadId).collection('messages').doc(request.id);
  return getFirestore().runTransaction(async (transaction) => {
    const [account, thread, storedMessage, rateLimit] = await Promise.all([
      readCallerAccount(transaction, caller.id),
      readThread(transaction, request.threadId),
      transaction.get(messageRef),
      transaction.get(getRateLimitRef(caller.id)),
    ]);
    if (storedMessage.get('senderId') === caller.id) return null;
    if (
      !account ||
      !thread ||
      storedMessage.exists ||
      !canUseThread(thread, caller.id, account.role === 'coach')
    )
      throw createRefusal('threadUnavailable');
    consumeMessageAllowance(transaction, rateLimit, now);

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
