import { getFirestore } from 'firebase-admin/firestore';

import { getSummaryRef } from './members';

/** A subcollection of her summary, so that her export and her purge include it. */
export function getStaffNotesRef(memberId: string) {
  return getSummaryRef(memberId).collection('staffNotes');
}

export function getStaffProfileRef(staffId: string) {
  return getFirestore().doc(`staffProfiles/${staffId}`);
}
