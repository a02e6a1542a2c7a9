import { listUnique } from '../../collections';
import { addDays } from '../../dates';
import type { Profile } from '../../member/profile';
import type { Summary } from '../../member/types';
import { replanWith } from '../../schedule/dayPlan';
import type { ActionHandler } from '../context';
import { isNewerStamp, type Stamp } from '../stamp';
import { getProgramSwitchChanges } from './program';
import { findReplacementProgram, hasPlanChanged } from '../../schedule/reassignment';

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
  if (!hasPlanChanged(before, summary.profile)) return { ...member, summary };

  const program = findReplacementProgram(before, summary, context.catalog);
  const changes = program ? getProgramSwitchChanges(summary, action.id, program, context) : {};
  return replanWith({ ...member, summary }, changes, context.today, context.catalog);
};

export const openDay: ActionHandler<'openDay'> = (
  member,
  { zone, utcOffsetMinutes },
  { catalog, stamp, today },
) => {
  const merged = mergeProfile(member.summary, { timezone: zone, utcOffsetMinutes }, stamp);
  const offsetJump = merged.profile.utcOffsetMinutes - member.summary.profile.utcOffsetMinutes;
  const skippedDates =
    offsetJump > DATE_LINE_OFFSET_JUMP_MINUTES
      ? listUnique([...merged.skippedDates, addDays(today, -1)])
      : merged.skippedDates;
  const updated = { ...member, summary: { ...merged, skippedDates } };
  return merged.catalogVersion === catalog.version ? updated : replanWith(updated, {}, today, catalog);
};
