import { findById, upsertById } from '../../collections';
import type { DateKey } from '../../dates';
import { MAX_PROGRESS_ENTRIES_PER_YEAR } from '../../limits';
import type { Member } from '../../member/types';
import { getYear } from '../../progress/entries';
import type { ProgressEntry } from '../../progress/schema';
import type { ActionContext, ActionHandler } from '../context';
import { assertOpenedDate } from '../dateRules';
import { refuseUnless } from '../refusal';
import { isNewerStamp } from '../stamp';

function saveVersion(
  member: Member,
  { id, date }: { id: string; date: DateKey },
  entry: ProgressEntry | null,
  { stamp, today }: ActionContext,
): Member {
  assertOpenedDate(member.summary, date, today);
  const year = getYear(date);
  const storedVersions = member.progress[year]?.versions ?? [];
  if (!isNewerStamp(stamp, findById(storedVersions, id)?.stamp)) return member;

  const versions = upsertById(storedVersions, { id, stamp, entry });
  refuseUnless(versions.length <= MAX_PROGRESS_ENTRIES_PER_YEAR, 'limitReached');
  return { ...member, progress: { ...member.progress, [year]: { year, versions } } };
}

export const saveProgressEntry: ActionHandler<'saveProgressEntry'> = (
  member,
  { entry, previousDate },
  context,
) => {
  const hasChangedYear = previousDate !== undefined && getYear(previousDate) !== getYear(entry.date);
  const base = hasChangedYear
    ? saveVersion(member, { id: entry.id, date: previousDate }, null, context)
    : member;
  return saveVersion(base, entry, entry, context);
};

export const removeProgressEntry: ActionHandler<'removeProgressEntry'> = (
  member,
  { entryId, date },
  context,
) => saveVersion(member, { id: entryId, date }, null, context);
