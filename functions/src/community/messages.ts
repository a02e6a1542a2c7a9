import type { MessageRequest } from '@/domain/community/requests';
import { listRecipientIds } from '@/domain/community/threadAccess';
import { addMessage, type Message } from '@/domain/community/threads';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import type { CallContext } from '../callable';
import { announceMessage } from '../notifications';
import { createRefusal } from '../refusal';
import { requireThreadAccess } from './requireThreadAccess';
import type { ServerServices } from '../services';
import { dismissThreadAlerts } from '../staff/dismissAlerts';
import { readCallerAccount } from '../store/accounts';
import { decodeSnapshot } from '../store/snapshots';
import { getMessagesRef, getThreadRef, readThread } from '../store/threads';

async function storeMessage(
  transaction: Transaction,
  request: MessageRequest,
  context: CallContext,
): Promise<{ message: Message; recipientIds: string[] }> {
  const { caller, now } = context;
  const messageRef = getMessagesRef(request.threadId).doc(request.id);
  const [account, storedThread, messageSnapshot] = await Promise.all([
    readCallerAccount(transaction, caller.id),
    readThread(transaction, request.threadId),
    transaction.get(messageRef),
  ]);
  const storedMessage = decodeSnapshot<Message>(messageSnapshot);
  if (storedMessage?.senderId === caller.id) return { message: storedMessage, recipientIds: [] };
  if (storedMessage || account?.suspendedAt) throw createRefusal('threadUnavailable');
  const thread = requireThreadAccess(storedThread, account, context);
  await dismissThreadAlerts(transaction, thread, context);

  const message: Message = {
    ...request,
    sequence: thread.messageCount + 1,
    senderId: caller.id,
    senderName: account?.staff?.displayName ?? null,
    event: null,
    sentAt: now,
  };
  transaction.create(messageRef, message);
  transaction.set(getThreadRef(thread.id), addMessage(thread, message));
  return { message, recipientIds: listRecipientIds(thread, caller.id) };
}

/** The phone chooses the message's id, so a retry of one that did arrive changes nothing and notifies nobody. */
export async function sendMessage(
  request: MessageRequest,
  context: CallContext,
  services: ServerServices,
): Promise<Message> {
  const { message, recipientIds } = await getFirestore().runTransaction((transaction) =>
    storeMessage(transaction, request, context),
  );
  await announceMessage(services, recipientIds, message.threadId);
  return message;
}
