import { findById, listUnique, rankByScore, upsertById } from '@/domain/collections';
import { toPerson } from '@/domain/community/publicRows';
import { setFormerStaffIds } from '@/domain/community/threadAccess';
import {
  getCoachThreadId,
  NO_MESSAGES,
  setUnreadCounts,
  getUnreadCount,
  type Thread,
} from '@/domain/community/threads';
import { SPECIALTIES, STAFF_ID_FIELDS, type Specialty } from '@/domain/member/account';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { getAccountRef, readAccount } from '../store/accounts';
import { readSummary } from '../store/members';
import { writeRosterEntry } from '../store/roster';
import {
  countUnreadMessages,
  getThreadRef,
  readCoachThreads,
  readFormerStaffIds,
  readMarkerSequence,
} from '../store/threads';

/** The onboarded members whose staff of `specialty` is `staffId`, or nobody if that is null. */
export function queryMembersOf(specialty: Specialty, staffId: string | null) {
  return getFirestore()
    .collection('users')
    .where(STAFF_ID_FIELDS[specialty], '==', staffId)
    .where('isOnboarded', '==', true)
    .where('staff', '==', null)
    .where('deletedAt', '==', null);
}

async function readUnreadCount(transaction: Transaction, threadId: string, userId: string): Promise<number> {
  const sequence = await readMarkerSequence(transaction, threadId, userId);
  return countUnreadMessages(transaction, { threadId, userId, sequence });
}

/** Moves a member and her thread to `staffId`. She is left unassigned if that is null or lacks `specialty`. */
export function assignStaff(memberId: string, specialty: Specialty, staffId: string | null): Promise<void> {
  const threadId = getCoachThreadId(memberId, specialty);
  return getFirestore().runTransaction(async (transaction) => {
    const [account, summary, coachThreads, staffAccount] = await Promise.all([
      readAccount(transaction, memberId),
      readSummary(transaction, memberId),
      readCoachThreads(transaction, memberId),
      staffId ? readAccount(transaction, staffId) : undefined,
    ]);
    if (!summary || !account || account.deletedAt) return;

    const people = { [memberId]: toPerson(summary.profile) };
    const staff = staffAccount?.staff?.specialty === specialty ? staffAccount.staff : null;
    if (staffId && staff) people[staffId] = { displayName: staff.displayName, photoId: null };
    const memberIds = Object.keys(people);

    const newStaffId = staff && staffId;
    const storedThread = findById(coachThreads, threadId);
    const formerStaffIds = listUnique([
      ...(await readFormerStaffIds(transaction, coachThreads)),
      ...(storedThread?.memberIds ?? []),
    ]).filter((id) => !memberIds.includes(id));
    const staffUnreadCount =
      storedThread && newStaffId ? await readUnreadCount(transaction, threadId, newStaffId) : 0;

    const accountChanges = { [STAFF_ID_FIELDS[specialty]]: newStaffId };
    transaction.update(getAccountRef(memberId), accountChanges);
    await writeRosterEntry(
      transaction,
      memberId,
      { account: { ...account, ...accountChanges }, summary },
      Date.now(),
    );
    if (!storedThread && !staff) return;
    const thread: Thread = {
      id: threadId,
      kind: 'coach',
      coaching: { memberId, specialty },
      ...NO_MESSAGES,
      ...storedThread,
      memberIds,
      readerIds: memberIds,
      people,
    };
    const reassignedThread = setUnreadCounts(thread, (id) =>
      id === newStaffId ? staffUnreadCount : getUnreadCount(thread, id),
    );
    for (const coachThread of upsertById(coachThreads, reassignedThread)) {
      transaction.set(getThreadRef(coachThread.id), setFormerStaffIds(coachThread, formerStaffIds));
    }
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
