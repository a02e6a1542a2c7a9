import { addDays, getEarlierDate, getLaterDate, type DateKey } from '@/domain/dates';
import { migrateDocument } from '@/domain/format/migrate';
import type { Account } from '@/domain/member/account';
import type { StoredDay, StoredProgressYear, StoredSummary } from '@/domain/member/storedFormat';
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
  progress: StoredProgressYear[];
}

/** Each progress year is a record of its own, so that a tick does not rewrite them all. */
type MirrorRecord = Omit<Mirror, 'progress'> & { progressYears: string[] };

/** The mirror covers her current program, within fixed bounds, so its size does not grow with her history. */
export function getMirrorStartDate(summary: Pick<StoredSummary, 'enrollment' | 'scheduledThrough'>): DateKey {
  const latestDate = getLatestOpenedDate(summary);
  const startDate = getEarlierDate(summary.enrollment.startDate, addDays(latestDate, -MIN_MIRRORED_DAYS));
  return getLaterDate(startDate, addDays(latestDate, -MAX_MIRRORED_DAYS));
}

/** For each key, keeps the document with the highest revision. */
function mergeByRevision<Document extends { revision: number }>(
  documents: Document[],
  getKey: (document: Document) => string,
): Document[] {
  const byRevision = [...documents].sort((first, second) => first.revision - second.revision);
  return [...new Map(byRevision.map((document) => [getKey(document), document])).values()];
}

export function mergeIntoMirror(
  mirror: Mirror,
  days: StoredDay[],
  progress: StoredProgressYear[] = [],
): Mirror {
  return {
    ...mirror,
    days: mergeByRevision([...mirror.days, ...days], (day) => day.date),
    progress: mergeByRevision([...mirror.progress, ...progress], ({ year }) => year),
  };
}

function migrateMirror({ account, summary, days, progress }: Mirror): Mirror {
  return {
    account: account && migrateDocument('users', account),
    summary: summary && migrateDocument('members', summary),
    days: days.map((day) => migrateDocument('days', day)),
    progress: progress.map((year) => migrateDocument('progress', year)),
  };
}

export async function readMirror(userId: string): Promise<Mirror | null> {
  const record = await readRecord<MirrorRecord>(getUserKey(userId, 'mirror'));
  if (!record) return null;
  const { progressYears, ...fields } = record;
  const progress = await Promise.all(
    progressYears.map((year) => readRecord<StoredProgressYear>(getUserKey(userId, `progress/${year}`))),
  );
  return progress.every((year) => year !== null) ? migrateMirror({ ...fields, progress }) : null;
}

/** Skips the progress years that `storedMirror` holds already. */
export async function writeMirror(
  userId: string,
  { account, summary, days, progress }: Mirror,
  storedMirror: Mirror | null,
): Promise<void> {
  const changedYears = progress.filter((year) => !storedMirror?.progress.includes(year));
  await Promise.all(
    changedYears.map((changed) => writeRecord(getUserKey(userId, `progress/${changed.year}`), changed)),
  );

  const startDate = summary ? getMirrorStartDate(summary) : '';
  const record: MirrorRecord = {
    account,
    summary,
    days: days.filter((day) => day.date >= startDate),
    progressYears: progress.map(({ year }) => year),
  };
  await writeRecord(getUserKey(userId, 'mirror'), record);
}
