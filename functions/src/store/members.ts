import { isDeepStrictEqual } from 'node:util';

import { listRequiredDates } from '@/domain/actions/requiredDates';
import type { Action } from '@/domain/actions/schema';
import type { DateKey } from '@/domain/dates';
import {
  decodeDays,
  decodeSummary,
  encodeDay,
  encodeSummary,
  type StoredDay,
  type StoredSummary,
} from '@/domain/member/storedFormat';
import type { Member } from '@/domain/member/types';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

export interface LoadedMember {
  /** Null before onboarding. */
  member: Member | null;
  revision: number;
}

export function getSummaryRef(userId: string) {
  return getFirestore().doc(`members/${userId}`);
}

function getDayRef(userId: string, date: DateKey) {
  return getSummaryRef(userId).collection('days').doc(date);
}

/** Reads the summary and only the days that `actions` can touch. */
export async function readMember(
  transaction: Transaction,
  userId: string,
  actions: Action[],
  catalogVersion: string,
): Promise<LoadedMember> {
  const stored = (await transaction.get(getSummaryRef(userId))).data() as StoredSummary | undefined;
  if (!stored) return { member: null, revision: 0 };

  const summary = decodeSummary(stored);
  const dayRefs = listRequiredDates(summary, actions, catalogVersion).map((date) => getDayRef(userId, date));
  const snapshots = dayRefs.length > 0 ? await transaction.getAll(...dayRefs) : [];
  const storedDays = snapshots
    .filter((snapshot) => snapshot.exists)
    .map((snapshot) => snapshot.data() as StoredDay);
  return { member: { summary, days: decodeDays(storedDays) }, revision: stored.revision };
}

/** Writes what differs from `loaded`, and returns the member's revision afterwards. */
export function writeMember(
  transaction: Transaction,
  userId: string,
  loaded: LoadedMember,
  member: Member,
): number {
  const loadedDays = loaded.member?.days ?? {};
  const changedDays = Object.values(member.days).filter(
    (day) => !isDeepStrictEqual(day, loadedDays[day.date]),
  );
  if (changedDays.length === 0 && isDeepStrictEqual(member.summary, loaded.member?.summary))
    return loaded.revision;

  const revision = loaded.revision + 1;
  transaction.set(getSummaryRef(userId), encodeSummary(member.summary, revision));
  for (const day of changedDays) {
    const dayRef = getDayRef(userId, day.date);
    // `create` fails if the day exists, so a day that was not loaded is never overwritten.
    if (loadedDays[day.date]) transaction.set(dayRef, encodeDay(day, revision));
    else transaction.create(dayRef, encodeDay(day, revision));
  }
  return revision;
}
