import type { Account } from '@/domain/member/account';
import type { StaffAuthor } from '@/domain/staff/author';
import type { Transaction } from 'firebase-admin/firestore';

import { createRefusal } from '../refusal';
import { readAccount, readCallerAccount } from '../store/accounts';

/** Throws `notYourMember` unless `callerId` is the current coach or nutritionist of the undeleted `memberId`. */
export async function requireAssignedStaff(
  transaction: Transaction,
  callerId: string,
  memberId: string,
): Promise<{ author: StaffAuthor; memberAccount: Account }> {
  const [callerAccount, memberAccount] = await Promise.all([
    readCallerAccount(transaction, callerId),
    readAccount(transaction, memberId),
  ]);
  const staff = callerAccount?.role === 'coach' ? callerAccount.staff : null;
  const isAssigned = [memberAccount?.coachId, memberAccount?.nutritionistId].includes(callerId);
  if (!staff || !isAssigned || !memberAccount || memberAccount.deletedAt)
    throw createRefusal('notYourMember');
  return {
    author: { id: callerId, displayName: staff.displayName, specialty: staff.specialty },
    memberAccount,
  };
}
