import type { StoredSummary } from '@/domain/member/storedFormat';

import { getMirrorStartDate, mergeIntoMirror, type Mirror } from './mirror';
import type { Backend } from '../firebase/backend';

/** Brings the current mirror up to `summary`, reading only the documents that changed since its revision. */
export async function fetchMirror(
  members: Backend['members'],
  userId: string,
  summary: StoredSummary | null,
  getMirror: () => Mirror | null,
): Promise<Mirror> {
  const emptyMirror: Mirror = { account: null, summary, days: [], progress: [] };
  if (!summary) return emptyMirror;

  const mirror = getMirror();
  const revision = mirror?.summary?.revision;
  if (mirror && revision === summary.revision) return mirror;

  // The mirror is ahead of the server only after the database was restored from a backup.
  const isIncremental = revision !== undefined && revision < summary.revision;
  const [days, progress] = await Promise.all([
    isIncremental
      ? members.fetchDaysChangedSince(userId, revision)
      : members.fetchDaysBetween(userId, getMirrorStartDate(summary), summary.scheduledThrough),
    summary.progressRevision > (isIncremental ? revision : 0)
      ? members.fetchProgressChangedSince(userId, isIncremental ? revision : 0)
      : [],
  ]);
  return mergeIntoMirror({ ...((isIncremental && getMirror()) || emptyMirror), summary }, days, progress);
}
