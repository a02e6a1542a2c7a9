import { refuseUnless } from '../actions/refusal';
import { isNewerStamp } from '../actions/stamp';
import type { Catalog } from '../catalog/catalog';
import { compareStrings, findById, upsertById } from '../collections';
import type { DateKey } from '../dates';
import { MAX_SET_LOG_BYTES_PER_YEAR } from '../limits';
import { decodeSetLogs, encodeSetLogs } from './encoding';
import { hasSets, mergePartsByLogId } from './mergeParts';
import type { SetLogPart } from './types';
import type { Member } from '../member/types';
import { getProgressYear, getYear } from '../progress/entries';
import { createStrengthDigest } from '../progression/strengthDigest';

/** A total order, so that the stored list does not depend on the order of arrival. */
function compareParts(first: SetLogPart, second: SetLogPart): number {
  return (
    compareStrings(first.date, second.date) ||
    first.startedAt - second.startedAt ||
    compareStrings(first.id, second.id)
  );
}

function listStoredParts(member: Member, year: string): SetLogPart[] {
  return decodeSetLogs(getProgressYear(member, year).encodedSetLogs);
}

/** Stores the parts of `year`, and recomputes its digest. A year with no sets has no digest. */
function saveYearParts(member: Member, year: string, parts: SetLogPart[], catalog: Catalog): Member {
  const encodedSetLogs = encodeSetLogs(parts);
  refuseUnless(encodedSetLogs.length <= MAX_SET_LOG_BYTES_PER_YEAR, 'limitReached');

  const setLogs = mergePartsByLogId(parts.filter(hasSets));
  const strengthDigests = { ...member.summary.strengthDigests };
  if (setLogs.length > 0) strengthDigests[year] = createStrengthDigest(setLogs, catalog);
  else delete strengthDigests[year];

  return {
    ...member,
    summary: { ...member.summary, strengthDigests },
    progress: { ...member.progress, [year]: { ...getProgressYear(member, year), encodedSetLogs } },
  };
}

/** Stores each of the `parts` of `date`, unless the stored one with its id has a later stamp. */
export function saveSetLogParts(
  member: Member,
  date: DateKey,
  parts: SetLogPart[],
  catalog: Catalog,
): Member {
  const year = getYear(date);
  const storedParts = listStoredParts(member, year);
  const newerParts = parts.filter(({ id, stamp }) => isNewerStamp(stamp, findById(storedParts, id)?.stamp));
  if (newerParts.length === 0) return member;
  return saveYearParts(member, year, newerParts.reduce(upsertById, storedParts).sort(compareParts), catalog);
}

export function removeSetLog(member: Member, date: DateKey, logId: string, catalog: Catalog): Member {
  const year = getYear(date);
  const storedParts = listStoredParts(member, year);
  const keptParts = storedParts.filter((part) => part.logId !== logId);
  return keptParts.length < storedParts.length ? saveYearParts(member, year, keptParts, catalog) : member;
}
