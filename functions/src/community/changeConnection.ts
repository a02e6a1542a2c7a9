import { getPairId, type Connection } from '@/domain/community/connections';
import { isCommunityMember } from '@/domain/community/membership';
import { toPerson } from '@/domain/community/publicRows';
import { changeRelation, requiresAvailableMember, type Participant } from '@/domain/community/relation';
import type { ConnectionRequest } from '@/domain/community/requests';
import { CLOSED_THREAD_FIELDS, NO_MESSAGES, type Thread } from '@/domain/community/threads';
import { splitVersion1Block } from '@/domain/format/version2Blocks';
import { MAX_PENDING_REQUESTS } from '@/domain/limits';
import type { Account } from '@/domain/member/account';
import { FieldValue, getFirestore, type Transaction } from 'firebase-admin/firestore';

import type { CallContext } from '../callable';
import { announceConnectionRequest } from '../notifications';
import { createRefusal } from '../refusal';
import type { ServerServices } from '../services';
import { getAccountRef, readAccount, readCallerAccount } from '../store/accounts';
import { deleteInvitations, readOpenInvitationsBetween } from '../store/invitations';
import { readSummary } from '../store/members';
import { querySentRequests, readRelation, writeRelation } from '../store/relations';
import { getThreadRef, readThread } from '../store/threads';

/** Undefined for a user who is unknown, deleted or not onboarded. */
async function readParticipant(
  transaction: Transaction,
  id: string,
  account: Account | undefined,
): Promise<Participant | undefined> {
  const summary = await readSummary(transaction, id);
  if (!summary || !account || account.deletedAt) return undefined;
  return {
    id,
    person: toPerson(summary.profile),
    canConnect: isCommunityMember(account),
    isVisible: isCommunityMember(account) && summary.profile.leaderboardVisible,
  };
}

async function assertBelowRequestLimit(transaction: Transaction, callerId: string): Promise<void> {
  const pending = querySentRequests(callerId);
  if ((await transaction.get(pending.count())).data().count >= MAX_PENDING_REQUESTS)
    throw createRefusal('tooManyPendingRequests');
}

/** The thread has the readers of its accepted `connection`, so a block closes it and an unblock reopens it. */
function writePeerThread(
  transaction: Transaction,
  connection: Connection,
  storedThread: Thread | undefined,
): void {
  const { fromId, toId, memberIds, readerIds, people } = connection;
  const id = getPairId(fromId, toId);
  transaction.set(getThreadRef(id), {
    id,
    kind: 'peer',
    coaching: null,
    ...NO_MESSAGES,
    ...storedThread,
    memberIds,
    readerIds,
    people,
  } satisfies Thread);
}

function writeHiddenUserIds(
  transaction: Transaction,
  firstId: string,
  secondId: string,
  isBlocked: boolean,
): void {
  const changeHiddenIds = isBlocked ? FieldValue.arrayUnion : FieldValue.arrayRemove;
  transaction.update(getAccountRef(firstId), { hiddenUserIds: changeHiddenIds(secondId) });
  transaction.update(getAccountRef(secondId), { hiddenUserIds: changeHiddenIds(firstId) });
}

async function applyConnectionChange(
  transaction: Transaction,
  { otherId, operation }: ConnectionRequest,
  { caller, now }: CallContext,
): Promise<{ isNewRequest: boolean }> {
  const actor = await readParticipant(
    transaction,
    caller.id,
    await readCallerAccount(transaction, caller.id),
  );
  if (!actor || otherId === caller.id) throw createRefusal('memberUnavailable');
  const other = await readParticipant(transaction, otherId, await readAccount(transaction, otherId));
  if (!other) {
    if (requiresAvailableMember(operation)) throw createRefusal('memberUnavailable');
    return { isNewRequest: false };
  }

  const stored = await readRelation(transaction, caller.id, otherId);
  const thread = await readThread(transaction, getPairId(caller.id, otherId));
  const before =
    stored.connection?.state === 'blocked'
      ? splitVersion1Block(stored.connection, thread !== undefined)
      : stored;
  const after = changeRelation(before, operation, actor, other);
  if (after === 'refused') throw createRefusal('memberUnavailable');
  const isNewRequest = after.connection?.state === 'pending' && before.connection?.state !== 'pending';
  if (isNewRequest) await assertBelowRequestLimit(transaction, caller.id);
  const isDisconnection = before.connection?.state === 'accepted' && after.connection === null;
  if (isDisconnection || operation === 'block')
    deleteInvitations(transaction, await readOpenInvitationsBetween(transaction, [caller.id, otherId], now));

  writeRelation(transaction, stored, after);
  if (isDisconnection && thread) transaction.update(getThreadRef(thread.id), CLOSED_THREAD_FIELDS);
  if (after.connection?.state === 'accepted') writePeerThread(transaction, after.connection, thread);
  if (after.blocks.length !== before.blocks.length)
    writeHiddenUserIds(transaction, caller.id, otherId, after.blocks.length > 0);
  return { isNewRequest };
}

/** A hidden, deleted, unknown or blocking member gives the same answer to every operation, so none reveals a block. */
export async function changeConnection(
  request: ConnectionRequest,
  context: CallContext,
  services: ServerServices,
): Promise<null> {
  const { isNewRequest } = await getFirestore().runTransaction((transaction) =>
    applyConnectionChange(transaction, request, context),
  );
  if (isNewRequest) await announceConnectionRequest(services, request.otherId);
  return null;
}
