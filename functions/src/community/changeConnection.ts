import { changeRelation, getPairId, type Connection } from '@/domain/community/connections';
import { toPerson } from '@/domain/community/publicRows';
import type { ConnectionRequest } from '@/domain/community/requests';
import { NO_MESSAGES, type Thread } from '@/domain/community/threads';
import { MAX_PENDING_REQUESTS } from '@/domain/limits';
import type { Profile } from '@/domain/member/profile';
import { FieldValue, getFirestore, type Transaction } from 'firebase-admin/firestore';

import type { CallContext } from '../callable';
import { createRefusal } from '../refusal';
import { getAccountRef, readAccount, readCallerAccount } from '../store/accounts';
import { readSummary } from '../store/members';
import { decodeSnapshot } from '../store/snapshots';
import { getThreadRef, readThread } from '../store/threads';

async function readMemberProfile(transaction: Transaction, userId: string): Promise<Profile> {
  const [account, summary] = await Promise.all([
    readAccount(transaction, userId),
    readSummary(transaction, userId),
  ]);
  if (!summary || !account || account.deletedAt || account.role === 'coach')
    throw createRefusal('memberUnavailable');
  return summary.profile;
}

async function assertBelowRequestLimit(transaction: Transaction, callerId: string): Promise<void> {
  const pending = getFirestore()
    .collection('connections')
    .where('fromId', '==', callerId)
    .where('state', '==', 'pending');
  if ((await transaction.get(pending.count())).data().count >= MAX_PENDING_REQUESTS)
    throw createRefusal('tooManyPendingRequests');
}

/** A hidden, deleted, unknown or blocking member gives the same refusal, so it does not reveal a block. */
export function changeConnection(
  { otherId, operation }: ConnectionRequest,
  { caller }: CallContext,
): Promise<null> {
  return getFirestore().runTransaction(async (transaction) => {
    await readCallerAccount(transaction, caller.id);
    const callerProfile = await readMemberProfile(transaction, caller.id);
    const otherProfile = await readMemberProfile(transaction, otherId);
    const pairId = getPairId(caller.id, otherId);
    const connectionRef = getFirestore().doc(`connections/${pairId}`);
    const stored = decodeSnapshot<Connection>(await transaction.get(connectionRef)) ?? null;
    const thread = await readThread(transaction, pairId);

    const relation = changeRelation(stored, operation, caller.id, otherId);
    const isReachable = otherId !== caller.id && (stored !== null || otherProfile.leaderboardVisible);
    if (relation === 'refused' || !isReachable) throw createRefusal('memberUnavailable');
    if (!stored && operation === 'request') await assertBelowRequestLimit(transaction, caller.id);

    const memberIds = [caller.id, otherId];
    const people = { [caller.id]: toPerson(callerProfile), [otherId]: toPerson(otherProfile) };
    if (relation) transaction.set(connectionRef, { ...relation, memberIds, people } satisfies Connection);
    else transaction.delete(connectionRef);

    const isConnected = relation?.state === 'accepted';
    if (thread || isConnected) {
      const readerIds = isConnected ? memberIds : [];
      transaction.set(getThreadRef(pairId), {
        id: pairId,
        kind: 'peer',
        coaching: null,
        ...NO_MESSAGES,
        ...thread,
        memberIds,
        readerIds,
        people,
      } satisfies Thread);
    }

    const changeHiddenIds = relation?.state === 'blocked' ? FieldValue.arrayUnion : FieldValue.arrayRemove;
    transaction.update(getAccountRef(caller.id), { hiddenUserIds: changeHiddenIds(otherId) });
    transaction.update(getAccountRef(otherId), { hiddenUserIds: changeHiddenIds(caller.id) });
    return null;
  });
}
