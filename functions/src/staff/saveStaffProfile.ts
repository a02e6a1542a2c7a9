import type { StaffProfile } from '@/domain/staff/profile';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { CallContext } from '../callable';
import { readCallerAccount } from '../store/accounts';
import { getStaffProfileRef } from '../store/staff';

export function saveStaffProfile(profile: StaffProfile, { caller }: CallContext): Promise<null> {
  return getFirestore().runTransaction(async (transaction) => {
    const account = await readCallerAccount(transaction, caller.id);
    if (account?.role !== 'coach')
      throw new HttpsError('permission-denied', 'The caller’s role must be coach.');
    transaction.set(getStaffProfileRef(caller.id), profile);
    return null;
  });
}
