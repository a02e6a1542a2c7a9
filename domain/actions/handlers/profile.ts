import { listUnique } from '../../collections';
import { addDays, getLocalDate, type DateKey } from '../../dates';
import type { Profile } from '../../member/profile';
import type { Summary } from '../../member/types';
import { replanExceptWorkouts, replanWith } from '../../schedule/dayPlan';
import { releaseUnsuitableOverrides } from '../../schedule/overrides';
import { getProgramSwitchChanges } from '../../schedule/programSwitch';
import { canKeepProgram, findReplacementProgram, listChangedPlanFields } from '../../schedule/reassignment';
import type { ActionHandler } from '../context';
import { getStampInstant, isNewerStamp, type Stamp } from '../stamp';

/** A forward jump of the UTC offset by more than this means that she crossed the date line westwards. */
const DATE_LINE_OFFSET_JUMP_MINUTES = 12 * 60;

/** For each field, the later action wins. */
function mergeProfile(summary: Summary, changes: Partial<Profile>, stamp: Stamp): Summary {
  const fields = (Object.keys(changes) as (keyof Profile)[]).filter(
    (field) => changes[field] !== undefined && isNewerStamp(stamp, summary.profileStamps[field]),
  );
  return {
    ...summary,
    profile: { ...summary.profile, ...Object.fromEntries(fields.map((field) => [field, changes[field]])) },
    profileStamps: { ...summary.profileStamps, ...Object.fromEntries(fields.map((field) => [field, stamp])) },
  };
}

export const updateProfile: ActionHandler<'updateProfile'> = (member, action, context) => {
  const before = member.summary.profile;
  const isNewStatus = (action.changes.pregnancyStatus ?? before.pregnancyStatus) !== before.pregnancyStatus;
  // Answers given for one pregnancy status do not carry over to another.
  const resets = isNewStatus
    ? { hasHadPostnatalCheck: false, hasSeenSafetyAdvice: false, isVisibleToPregnancyPeers: false }
    : {};
  const summary = mergeProfile(member.summary, { ...resets, ...action.changes }, context.stamp);
  const changedFields = listChangedPlanFields(before, summary.profile);
  if (changedFields.length === 0) return { ...member, summary };

  if (changedFields.every((field) => field === 'diet'))
    return replanExceptWorkouts(member, summary, context.today, context.catalog);

  const isProgramKept = action.keepsProgram && canKeepProgram(summary, context.catalog);
  const program = isProgramKept ? undefined : findReplacementProgram(before, summary, context.catalog);
  const enrollment = releaseUnsuitableOverrides(summary, context.catalog);
  const changes = program ? getProgramSwitchChanges(summary, action.id, program, context) : { enrollment };
  return replanWith({ ...member, summary }, changes, context.today, context.catalog);
};

/** True if she has crossed the date line westwards, which cost her all or most of yesterday. */
function hasSkippedYesterday(
  { profile, profileStamps }: Summary,
  newOffsetMinutes: number,
  today: DateKey,
): boolean {
  const { utcOffsetMinutes } = profile;
  if (!profileStamps.utcOffsetMinutes || newOffsetMinutes - utcOffsetMinutes <= DATE_LINE_OFFSET_JUMP_MINUTES)
    return false;
  const lastOpenedAt = getStampInstant(profileStamps.utcOffsetMinutes);
  return getLocalDate({ at: lastOpenedAt, utcOffsetMinutes }) < today;
}

export const openDay: ActionHandler<'openDay'> = (
  member,
  { zone, utcOffsetMinutes },
  { catalog, stamp, today },
) => {
  const merged = mergeProfile(member.summary, { timezone: zone, utcOffsetMinutes }, stamp);
  const skippedDates = hasSkippedYesterday(member.summary, merged.profile.utcOffsetMinutes, today)
    ? listUnique([...merged.skippedDates, addDays(today, -1)])
    : merged.skippedDates;
  const updated = { ...member, summary: { ...merged, skippedDates } };
  return merged.catalogVersion === catalog.version ? updated : replanWith(updated, {}, today, catalog);
};
