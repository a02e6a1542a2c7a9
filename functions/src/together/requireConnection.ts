import { getPairId, type Connection } from '@/domain/community/connections';
import { isCommunityMember } from '@/domain/community/membership';
import type { Thread } from '@/domain/community/threads';
import type { Transaction } from 'firebase-admin/firestore';

import { createRefusal } from '../refusal';
import { readAccount, readCallerAccount } from '../store/accounts';
import { readConnection } from '../store/relations';
import { readThread } from '../store/threads';

/** Returns their accepted connection and its thread. A stranger and a blocking, suspended or deleted member are refused alike. */
export async function requireConnection(
  transaction: Transaction,
  callerId: string,
  otherId: string,
): Promise<{ connection: Connection; thread: Thread }> {
  const pairId = getPairId(callerId, otherId);
  const [connection, thread, ...accounts] = await Promise.all([
    readConnection(transaction, pairId),
    readThread(transaction, pairId),
    readCallerAccount(transaction, callerId),
    readAccount(transaction, otherId),
  ]);
  const isConnected = connection?.state === 'accepted' && connection.readerIds.includes(callerId);
  if (!isConnected || !thread || !accounts.every((account) => account && isCommunityMember(account)))
    throw createRefusal('memberUnavailable');
  return { connection, thread };
}
