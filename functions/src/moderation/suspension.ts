import { isCommunityMember } from '@/domain/community/membership';
import { getFirestore } from 'firebase-admin/firestore';

import { writePublicDocuments } from '../community/publicCopies';
import { getAccountRef, readAccount } from '../store/accounts';
import { deleteInvitations, readOpenInvitations } from '../store/invitations';
import { readSummary } from '../store/members';
import { querySentRequests } from '../store/relations';
import { writeRosterEntry } from '../store/roster';

/** Removes her public rows, her open invitations and the pending requests that she sent. Her connections and messages are kept. */
export function suspendMember(userId: string, now: number): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const account = await readAccount(transaction, userId);
    const summary = await readSummary(transaction, userId);
    const sentRequests = await transaction.get(querySentRequests(userId));
    deleteInvitations(transaction, await readOpenInvitations(transaction, userId, now));
    transaction.update(getAccountRef(userId), { suspendedAt: now });
    writePublicDocuments(transaction, userId, summary, undefined);
    sentRequests.forEach(({ ref }) => transaction.delete(ref));
    if (account && summary)
      await writeRosterEntry(
        transaction,
        userId,
        { account: { ...account, suspendedAt: now }, summary },
        now,
      );
  });
}

export function reinstateMember(userId: string): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const account = await readAccount(transaction, userId);
    const summary = await readSummary(transaction, userId);
    if (!account || account.deletedAt) return;
    transaction.update(getAccountRef(userId), { suspendedAt: null });
    const reinstatedAccount = { ...account, suspendedAt: null };
    if (isCommunityMember(reinstatedAccount)) writePublicDocuments(transaction, userId, undefined, summary);
    if (summary)
      await writeRosterEntry(transaction, userId, { account: reinstatedAccount, summary }, Date.now());
  });
}
