import { listUnique, splitIntoChunks } from '@/domain/collections';
import { getFirestore } from 'firebase-admin/firestore';

import { readMember, writeMember } from '../store/members';
import { getStaffNotesRef, getStaffProfileRef } from '../store/staff';

const CONCURRENT_TRANSACTION_COUNT = 50;

async function listFormerMemberIds(staffId: string): Promise<string[]> {
  const threads = await getFirestore()
    .collection('threads')
    .where('formerStaffIds', 'array-contains', staffId)
    .select('coaching.memberId')
    .get();
  return listUnique(threads.docs.map((thread) => thread.get('coaching.memberId')));
}

/** Deletes the notes and the `staffEdits` of `memberId` whose author is `staffId`. Her plan is unchanged. */
function deleteAuthoredRecords(memberId: string, staffId: string): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const [loaded, notes] = await Promise.all([
      readMember(transaction, memberId, [], ''),
      transaction.get(getStaffNotesRef(memberId).where('author.id', '==', staffId)),
    ]);
    notes.forEach(({ ref }) => transaction.delete(ref));
    if (!loaded.member) return;
    const { summary } = loaded.member;
    const staffEdits = summary.staffEdits.filter(({ author }) => author.id !== staffId);
    writeMember(transaction, memberId, loaded, { ...loaded.member, summary: { ...summary, staffEdits } });
  });
}

/** Erases what `userId` wrote as staff. It must precede `purgeFromCommunity`, which clears `formerStaffIds`. */
export async function purgeStaffData(userId: string): Promise<void> {
  for (const memberIds of splitIntoChunks(await listFormerMemberIds(userId), CONCURRENT_TRANSACTION_COUNT)) {
    await Promise.all(memberIds.map((memberId) => deleteAuthoredRecords(memberId, userId)));
  }
  await getStaffProfileRef(userId).delete();
}
