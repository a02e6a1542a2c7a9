import { collection, getFirestore, limit, orderBy, query } from 'firebase/firestore';

import type { StaffNote } from '@/domain/staff/notes';
import type { StaffProfile } from '@/domain/staff/profile';
import type { Observer } from '@/types/observer';

import { watchDocument, watchQuery } from './listeners';

/** Latest first. */
export function watchStaffNotes(
  memberId: string,
  maxCount: number,
  observer: Observer<StaffNote[]>,
): () => void {
  const notes = query(
    collection(getFirestore(), `members/${memberId}/staffNotes`),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
  return watchQuery<StaffNote>(notes, observer);
}

export function watchStaffProfile(staffId: string, observer: Observer<StaffProfile | null>): () => void {
  return watchDocument(`staffProfiles/${staffId}`, observer);
}
