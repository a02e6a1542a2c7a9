import { refuseUnless } from '../actions/refusal';
import { isNewerStamp } from '../actions/stamp';
import type { Catalog } from '../catalog/catalog';
import { compareStrings, findById, removeById, upsertById } from '../collections';
import type { DateKey } from '../dates';
import { MAX_SET_LOG_BYTES_PER_YEAR } from '../limits';
import { decodeSetLogs, encodeSetLogs } from './encoding';
import type { SetLog } from './types';
import type { Member } from '../member/types';
import { getProgressYear, getYear } from '../progress/entries';
import { createStrengthDigest } from '../progression/strengthDigest';

/** A total order, so that the stored list does not depend on the order of arrival. */
function compareSetLogs(first: SetLog, second: SetLog): number {
  return (
    compareStrings(first.date, second.date) ||
    first.startedAt - second.startedAt ||
    compareStrings(first.id, second.id)
  );
}

function listStoredSetLogs(member: Member, year: string): SetLog[] {
  return decodeSetLogs(getProgressYear(member, year).encodedSetLogs);
}

/** Stores the set logs of `year`, and recomputes its digest. A year with no sets has no digest. */
function saveYearSetLogs(member: Member, year: string, setLogs: SetLog[], catalog: Catalog): Member {
  const encodedSetLogs = encodeSetLogs(setLogs);
  refuseUnless(encodedSetLogs.length <= MAX_SET_LOG_BYTES_PER_YEAR, 'limitReached');

  const nonEmptyLogs = setLogs.filter(({ moves }) => moves.length > 0);
  const strengthDigests = { ...member.summary.strengthDigests };
  if (nonEmptyLogs.length > 0) strengthDigests[year] = createStrengthDigest(nonEmptyLogs, catalog);
  else delete strengthDigests[year];

  return {
    ...member,
    summary: { ...member.summary, strengthDigests },
    progress: { ...member.progress, [year]: { ...getProgressYear(member, year), encodedSetLogs } },
  };
}

/** Stores `setLog`, unless the stored one with its id has a later stamp. */
export function saveSetLog(member: Member, setLog: SetLog, catalog: Catalog): Member {
  const year = getYear(setLog.date);
  const storedLogs = listStoredSetLogs(member, year);
  if (!isNewerStamp(setLog.stamp, findById(storedLogs, setLog.id)?.stamp)) return member;
  return saveYearSetLogs(member, year, upsertById(storedLogs, setLog).sort(compareSetLogs), catalog);
}

export function removeSetLog(member: Member, date: DateKey, logId: string, catalog: Catalog): Member {
  const year = getYear(date);
  const storedLogs = listStoredSetLogs(member, year);
  if (!findById(storedLogs, logId)) return member;
  return saveYearSetLogs(member, year, removeById(storedLogs, logId), catalog);
}
