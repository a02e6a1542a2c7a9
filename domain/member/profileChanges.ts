import type { EditableProfile, Profile } from './profile';
import type { Member, Summary } from './types';
import type { ActionContext } from '../actions/context';
import { isNewerStamp, type Stamp } from '../actions/stamp';
import { replanExceptWorkouts, replanWith } from '../schedule/dayPlan';
import { releaseUnsuitableOverrides } from '../schedule/overrides';
import { getProgramSwitchChanges } from '../schedule/programSwitch';
import { canKeepProgram, findReplacementProgram, listChangedPlanFields } from '../schedule/reassignment';

interface ProfileAction {
  id: string;
  changes: Partial<EditableProfile>;
  keepsProgram?: boolean;
}

/** For each field, the later action wins. */
export function mergeProfile(summary: Summary, changes: Partial<Profile>, stamp: Stamp): Summary {
  const fields = (Object.keys(changes) as (keyof Profile)[]).filter(
    (field) => changes[field] !== undefined && isNewerStamp(stamp, summary.profileStamps[field]),
  );
  return {
    ...summary,
    profile: { ...summary.profile, ...Object.fromEntries(fields.map((field) => [field, changes[field]])) },
    profileStamps: { ...summary.profileStamps, ...Object.fromEntries(fields.map((field) => [field, stamp])) },
  };
}

/** Merges the changes into her profile, and replans or replaces her program if they affect it. */
export function applyProfileChanges(member: Member, action: ProfileAction, context: ActionContext): Member {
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
}
