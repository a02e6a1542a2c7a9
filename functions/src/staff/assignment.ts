import { rankByScore } from '@/domain/collections';
import { toPerson } from '@/domain/community/publicRows';
import { getCoachThreadId, NO_MESSAGES, type Thread } from '@/domain/community/threads';
import { SPECIALTIES, STAFF_ID_FIELDS, type Specialty } from '@/domain/member/account';
import { getFirestore } from 'firebase-admin/firestore';

import { getAccountRef, readAccount } from '../store/accounts';
import { readSummary } from '../store/members';
import { getThreadRef, readThread } from '../store/threads';

/** The onboarded members whose staff of `specialty` is `staffId`, or nobody if that is null. */
export function queryMembersOf(specialty: Specialty, staffId: string | null) {
  return getFirestore()
    .collection('users')
    .where(STAFF_ID_FIELDS[specialty], '==', staffId)
    .where('isOnboarded', '==', true)
    .where('staff', '==', null)
    .where('deletedAt', '==', null);
}

/** Moves a member and her thread to `staffId`. She is left unassigned if that is null or lacks `specialty`. */
export function assignStaff(memberId: string, specialty: Specialty, staffId: string | null): Promise<void> {
  const threadId = getCoachThreadId(memberId, specialty);
  return getFirestore().runTransaction(async (transaction) => {
    const [account, summary, thread, staffAccount] = await Promise.all([
      readAccount(transaction, memberId),
      readSummary(transaction, memberId),
      readThread(transaction, threadId),
      staffId ? readAccount(transaction, staffId) : undefined,
    ]);
    if (!summary || !account || account.deletedAt) return;

    const people = { [memberId]: toPerson(summary.profile) };
    const staff = staffAccount?.staff?.specialty === specialty ? staffAccount.staff : null;
    if (staffId && staff) people[staffId] = { displayName: staff.displayName, photoId: null };
    const memberIds = Object.keys(people);

    transaction.update(getAccountRef(memberId), { [STAFF_ID_FIELDS[specialty]]: staff && staffId });
    if (!thread && !staff) return;
    transaction.set(getThreadRef(threadId), {
      id: threadId,
      kind: 'coach',
      coaching: { memberId, specialty },
      ...NO_MESSAGES,
      ...thread,
      memberIds,
      readerIds: memberIds,
      people,
    } satisfies Thread);
  });
}

/** Gives each member in turn to the least-loaded staff of `specialty`. With no staff, none is listed. */
async function assignLeastLoaded(
  specialty: Specialty,
  listMemberIds: () => Promise<string[]>,
): Promise<void> {
  const staff = await getFirestore().collection('users').where('staff.specialty', '==', specialty).get();
  if (staff.empty) return;
  const memberIds = await listMemberIds();
  if (memberIds.length === 0) return;

  const loads = await Promise.all(
    staff.docs.map(async ({ id }) => ({
      id,
      memberCount: (await queryMembersOf(specialty, id).count().get()).data().count,
    })),
  );
  for (const memberId of memberIds) {
    const [leastLoaded] = rankByScore(loads, ({ memberCount }) => -memberCount);
    if (!leastLoaded) return;
    await assignStaff(memberId, specialty, leastLoaded.id);
    leastLoaded.memberCount += 1;
  }
}

export async function assignNewMember(memberId: string): Promise<void> {
  for (const specialty of SPECIALTIES) await assignLeastLoaded(specialty, async () => [memberId]);
}

export async function assignWaitingMembers(): Promise<void> {
  for (const specialty of SPECIALTIES) {
    await assignLeastLoaded(specialty, async () =>
      (await queryMembersOf(specialty, null).get()).docs.map(({ id }) => id),
    );
  }
}
