import { getBaseWorkoutId } from '@/domain/catalog/extraRounds';
import { getPairId } from '@/domain/community/connections';
import {
  isDuplicateInvitation,
  isInvitableWorkout,
  isValidStartTime,
  MAX_PENDING_INVITATIONS,
  type Invitation,
} from '@/domain/together/invitations';
import type { InvitationRequest } from '@/domain/together/requests';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { requireConnection } from './requireConnection';
import { writeEventMessage } from './writeEventMessage';
import type { CallContext } from '../callable';
import { announceThreadEvent } from '../notifications';
import { createRefusal } from '../refusal';
import type { ServerServices } from '../services';
import { loadCatalog } from '../store/catalog';
import {
  getInvitationRef,
  getWorkoutPresenceRef,
  readInvitation,
  readOpenInvitationsBetween,
} from '../store/invitations';

/** Ignores an invitation that the sender of `invitation` has finished, since she can neither start nor cancel it. */
async function assertNoDuplicateInvitation(
  transaction: Transaction,
  invitation: Invitation,
  openInvitations: Invitation[],
): Promise<void> {
  for (const { id } of openInvitations.filter((other) => isDuplicateInvitation(invitation, other))) {
    const presence = await transaction.get(getWorkoutPresenceRef(id, invitation.fromId));
    if (presence.get('status') !== 'finished') throw createRefusal('duplicateInvitation');
  }
}

function assertBelowPendingLimit(invitation: Invitation, openInvitations: Invitation[]): void {
  const unanswered = openInvitations.filter(
    ({ state, fromId }) => state === 'pending' && fromId === invitation.fromId,
  );
  if (unanswered.length >= MAX_PENDING_INVITATIONS) throw createRefusal('tooManyInvitations');
}

async function storeInvitation(
  transaction: Transaction,
  { id, otherId, workoutId, startsAt }: InvitationRequest,
  context: CallContext,
): Promise<{ isNew: boolean }> {
  const { caller, now } = context;
  const { connection, thread } = await requireConnection(transaction, caller.id, otherId);
  const storedInvitation = await readInvitation(transaction, id);
  if (storedInvitation?.fromId === caller.id) return { isNew: false };
  if (storedInvitation) throw createRefusal('invitationUnavailable');

  const invitation: Invitation = {
    id,
    fromId: caller.id,
    toId: otherId,
    memberIds: [caller.id, otherId],
    people: connection.people,
    workoutId: getBaseWorkoutId(workoutId),
    startsAt: startsAt ?? now,
    state: 'pending',
  };
  if (!isValidStartTime(invitation.startsAt, now)) throw createRefusal('startTimeOutOfRange');
  const openInvitations = await readOpenInvitationsBetween(transaction, [caller.id, otherId], now);
  await assertNoDuplicateInvitation(transaction, invitation, openInvitations);
  assertBelowPendingLimit(invitation, openInvitations);

  transaction.create(getInvitationRef(id), invitation);
  writeEventMessage(transaction, thread, { kind: 'invited', invitationId: id }, context);
  return { isNew: true };
}

/** The phone chooses the invitation's id, so a retry of one that did arrive changes nothing and notifies nobody. */
export async function sendInvitation(
  request: InvitationRequest,
  context: CallContext,
  services: ServerServices,
): Promise<null> {
  const { otherId, workoutId } = request;
  if (!isInvitableWorkout(workoutId, await loadCatalog())) throw createRefusal('workoutUnavailable');
  const { isNew } = await getFirestore().runTransaction((transaction) =>
    storeInvitation(transaction, request, context),
  );
  if (isNew) await announceThreadEvent(services, otherId, getPairId(context.caller.id, otherId), 'invited');
  return null;
}
