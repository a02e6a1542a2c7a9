import { LATE_START_MS, OPEN_INVITATION_STATES, type Invitation } from '@/domain/together/invitations';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { decodeSnapshot } from './snapshots';

export function getInvitationRef(invitationId: string) {
  return getFirestore().doc(`invitations/${invitationId}`);
}

export function getWorkoutPresenceRef(invitationId: string, userId: string) {
  return getInvitationRef(invitationId).collection('workoutPresence').doc(userId);
}

export async function readInvitation(
  transaction: Transaction,
  invitationId: string,
): Promise<Invitation | undefined> {
  return decodeSnapshot<Invitation>(await transaction.get(getInvitationRef(invitationId)));
}

export async function readOpenInvitations(
  transaction: Transaction,
  userId: string,
  now: number,
): Promise<Invitation[]> {
  const invitations = getFirestore()
    .collection('invitations')
    .where('memberIds', 'array-contains', userId)
    .where('state', 'in', OPEN_INVITATION_STATES)
    .where('startsAt', '>', now - LATE_START_MS);
  return (await transaction.get(invitations)).docs.map((snapshot) => decodeSnapshot<Invitation>(snapshot));
}

export async function readOpenInvitationsBetween(
  transaction: Transaction,
  [firstId, secondId]: [string, string],
  now: number,
): Promise<Invitation[]> {
  const invitations = await readOpenInvitations(transaction, firstId, now);
  return invitations.filter(({ memberIds }) => memberIds.includes(secondId));
}

/** Also deletes their presence documents. */
export function deleteInvitations(transaction: Transaction, invitations: Invitation[]): void {
  for (const { id, memberIds } of invitations) {
    transaction.delete(getInvitationRef(id));
    for (const userId of memberIds) transaction.delete(getWorkoutPresenceRef(id, userId));
  }
}
