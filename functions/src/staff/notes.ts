import type { StaffNote, StaffNoteKey, StaffNoteRequest } from '@/domain/staff/notes';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { requireAssignedStaff } from './requireAssignedStaff';
import type { CallContext } from '../callable';
import { createRefusal } from '../refusal';
import { decodeSnapshot } from '../store/snapshots';
import { getStaffNotesRef } from '../store/staff';

/** Throws unless `callerId` is assigned to `memberId`, and is the author of note `id` if that exists. */
async function readOwnNote(transaction: Transaction, { memberId, id }: StaffNoteKey, callerId: string) {
  const { author } = await requireAssignedStaff(transaction, callerId, memberId);
  const noteRef = getStaffNotesRef(memberId).doc(id);
  const storedNote = decodeSnapshot<StaffNote>(await transaction.get(noteRef));
  if (storedNote && storedNote.author.id !== callerId) throw createRefusal('notYourNote');
  return { author, noteRef, storedNote };
}

/** Creates or edits a note. The phone chooses its `id`, so a retry changes nothing. */
export function saveStaffNote(request: StaffNoteRequest, { caller, now }: CallContext): Promise<null> {
  const { id, body } = request;
  return getFirestore().runTransaction(async (transaction) => {
    const { author, noteRef, storedNote } = await readOwnNote(transaction, request, caller.id);
    if (!storedNote) {
      transaction.create(noteRef, { id, author, body, createdAt: now, editedAt: null } satisfies StaffNote);
    } else if (storedNote.body !== body) {
      transaction.update(noteRef, { body, editedAt: now });
    }
    return null;
  });
}

export function deleteStaffNote(key: StaffNoteKey, { caller }: CallContext): Promise<null> {
  return getFirestore().runTransaction(async (transaction) => {
    const { noteRef } = await readOwnNote(transaction, key, caller.id);
    transaction.delete(noteRef);
    return null;
  });
}
