import { isCommunityMember } from '@/domain/community/membership';
import { SPECIALTIES, type Account } from '@/domain/member/account';
import { getFirestore } from 'firebase-admin/firestore';

import { assignStaff, assignWaitingMembers, queryMembersOf } from './assignment';
import { writePublicDocuments } from '../community/publicCopies';
import { getAccountRef, readAccount } from '../store/accounts';
import { readSummary } from '../store/members';

/** Sets a role, and moves members to or from the user as it requires. Running it again completes a failed run. */
export async function setRole(
  userId: string,
  { role, staff }: Pick<Account, 'role' | 'staff'>,
): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    const suspendedAt = (await readAccount(transaction, userId))?.suspendedAt ?? null;
    const summary = await readSummary(transaction, userId);
    transaction.update(getAccountRef(userId), { role, staff });
    if (isCommunityMember({ role, suspendedAt }))
      writePublicDocuments(transaction, userId, undefined, summary);
    else writePublicDocuments(transaction, userId, summary, undefined);
  });

  for (const specialty of SPECIALTIES) {
    if (staff) await assignStaff(userId, specialty, null);
    if (staff?.specialty === specialty) continue;
    for (const member of (await queryMembersOf(specialty, userId).get()).docs)
      await assignStaff(member.id, specialty, null);
  }
  await assignWaitingMembers();
}
