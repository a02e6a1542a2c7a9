import { isCommunityMember } from '@/domain/community/membership';
import type { Person } from '@/domain/community/publicRows';
import { PLACEHOLDER_NAME } from '@/domain/moderation/publicName';
import { FieldPath, getFirestore } from 'firebase-admin/firestore';

import { querySharedDocuments, writePublicDocuments } from '../community/publicCopies';
import { readAccount } from '../store/accounts';
import { readMember, writeMember } from '../store/members';
import { writeRosterEntry } from '../store/roster';

const RESET_VALUES: Person = { displayName: PLACEHOLDER_NAME, photoId: null };

/**
 * Resets `field` in her profile and in every copy, including those in closed connections. Its stamp is kept, so a
 * repeated delivery of the action that set it does not restore it.
 */
export function resetPersonField(userId: string, field: keyof Person): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const [account, loaded, connections, threads, invitations] = await Promise.all([
      readAccount(transaction, userId),
      readMember(transaction, userId, [], ''),
      transaction.get(querySharedDocuments('connections', userId)),
      transaction.get(querySharedDocuments('threads', userId)),
      transaction.get(querySharedDocuments('invitations', userId)),
    ]);
    if (!loaded.member || !account || account.deletedAt) return;

    const before = loaded.member.summary;
    const summary = { ...before, profile: { ...before.profile, [field]: RESET_VALUES[field] } };
    writeMember(transaction, userId, loaded, { ...loaded.member, summary });
    if (isCommunityMember(account)) writePublicDocuments(transaction, userId, before, summary);
    await writeRosterEntry(transaction, userId, { account, summary }, Date.now());

    const copyPath = new FieldPath('people', userId, field);
    for (const document of [...connections.docs, ...threads.docs, ...invitations.docs]) {
      if (document.get(copyPath) !== undefined)
        transaction.update(document.ref, copyPath, RESET_VALUES[field]);
    }
  });
}
