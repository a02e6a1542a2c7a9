import { addDays, getEarlierDate, getLaterDate, type DateKey } from '@/domain/dates';
import type { Account } from '@/domain/member/account';
import type { StoredDay, StoredSummary } from '@/domain/member/storedFormat';
import { getLatestOpenedDate } from '@/domain/schedule/horizon';

import { getUserKey, readRecord, writeRecord } from '../storage';

const MIN_MIRRORED_DAYS = 28;
const MAX_MIRRORED_DAYS = 112;

/** The phone's copy of what the server confirmed. */
export interface Mirror {
  account: Account | null;
  /** Null when the server confirmed that she has not onboarded. */
  summary: StoredSummary | null;
  days: StoredDay[];
}

/** The mirror covers her current program, within fixed bounds, so its size does not grow with her history. */
export function getMirrorStartDate(summary: Pick<StoredSummary, 'enrollment' | 'scheduledThrough'>): DateKey {
  const latestDate = getLatestOpenedDate(summary);
  const startDate = getEarlierDate(summary.enrollment.startDate, addDays(latestDate, -MIN_MIRRORED_DAYS));
  return getLaterDate(startDate, addDays(latestDate, -MAX_MIRRORED_DAYS));
}

/** For each date, keeps the day with the highest revision. */
export function mergeDays(days: StoredDay[], fetchedDays: StoredDay[]): StoredDay[] {
  const byRevision = [...days, ...fetchedDays].sort((first, second) => first.revision - second.revision);
  return [...new Map(byRevision.map((day) => [day.date, day])).values()];
}

export function readMirror(userId: string): Promise<Mirror | null> {
  return readRecord(getUserKey(userId, 'mirror'));
}

export function writeMirror(userId: string, mirror: Mirror): Promise<void> {
  const startDate = mirror.summary ? getMirrorStartDate(mirror.summary) : '';
  return writeRecord(getUserKey(userId, 'mirror'), {
    ...mirror,
    days: mirror.days.filter((day) => day.date >= startDate),
  });
}
