import type { Thread } from '@/domain/community/threads';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { decodeSnapshot } from './snapshots';

export function getThreadRef(threadId: string) {
  return getFirestore().doc(`threads/${threadId}`);
}

export async function readThread(transaction: Transaction, threadId: string): Promise<Thread | undefined> {
  return decodeSnapshot<Thread>(await transaction.get(getThreadRef(threadId)));
}
