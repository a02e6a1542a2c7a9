import { z } from 'zod/v3';

import { getDigest } from './history';
import { PLAN_FIELDS, type EditableProfile, type PlanProfile, type Profile } from './profile';
import type { Member, Summary } from './types';
import type { ActionContext } from '../actions/context';
import { isNewerStamp, type Stamp } from '../actions/stamp';
import { addGoalSuspension } from '../goal/suspension';
import { MAX_STORED_HABITS } from '../limits';
import { GENTLE_PROGRAM_ID } from '../pregnancy/gentlePlan';
import { dropHabits, listPerinatalHabitIds } from '../pregnancy/perinatalHabits';
import { replanWith } from '../schedule/dayPlan';
import { addOptionalWorkoutDates, isLateEvening } from '../schedule/optionalDates';
import {
  ORDINARY_STATUS,
  recordOrdinaryEnrollment,
  toOrdinarySummary,
  type ProgramStart,
} from '../schedule/ordinaryEnrollment';
import { addPlanEvent } from '../schedule/planEvents';
import { addEnrollment, isTodaysWorkoutDone } from '../schedule/programSwitch';
import { canKeepProgram, findReplacementProgram, hasWorkoutFieldChanged } from '../schedule/reassignment';
import { idSchema } from '../validation';

/** Answers given for one pregnancy status do not carry over to another. */
export const STATUS_RESETS = {
  dueDate: null,
  birthDate: null,
  hadCaesarean: null,
  hasHadPostnatalCheck: false,
  hasSeenSafetyAdvice: false,
  isVisibleToPregnancyPeers: false,
};

const programStartSchema = z.object({ programId: idSchema, startsTomorrow: z.boolean() }).strict();

export const profileDecisionsSchema = z
  .object({
    isNewStatus: z.boolean(),
    replacement: programStartSchema.nullable(),
    /** The replacement that the same changes would cause with no pregnancy status. */
    ordinaryReplacement: programStartSchema.nullable(),
    droppedHabitIds: idSchema.array().max(MAX_STORED_HABITS),
    /** True if her training days change late in the evening of a day without a workout. */
    makesTodayOptional: z.boolean(),
  })
  .strict();

type ProfileDecisions = z.infer<typeof profileDecisionsSchema>;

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

export function pickPlanFields(changes: Partial<Profile>): Partial<PlanProfile> {
  const fields = PLAN_FIELDS.filter((field) => changes[field] !== undefined);
  return Object.fromEntries(fields.map((field) => [field, changes[field]]));
}

export function hasPlanField(changes: Partial<Profile>): boolean {
  return Object.keys(pickPlanFields(changes)).length > 0;
}

function findReplacement(
  before: Summary,
  { changes, keepsProgram }: ProfileAction,
  { catalog, stamp, today }: ActionContext,
): ProgramStart | null {
  const summary = mergeProfile(before, changes, stamp);
  const affectsWorkouts = hasWorkoutFieldChanged(before.profile, summary.profile);
  const isProgramKept = !affectsWorkouts || (keepsProgram && canKeepProgram(summary, catalog));
  const program = isProgramKept ? undefined : findReplacementProgram(before.profile, summary, catalog);
  return program ? { programId: program.id, startsTomorrow: isTodaysWorkoutDone(summary, today) } : null;
}

/** Whether the changes give her a new pregnancy status, and which programs replace her own and her ordinary one. */
export function resolveProfileDecisions(
  before: Summary,
  action: ProfileAction,
  context: ActionContext,
): ProfileDecisions {
  const { profile } = mergeProfile(before, action.changes, context.stamp);
  const ordinaryAction = { ...action, changes: { ...action.changes, ...ORDINARY_STATUS } };
  const replacement = findReplacement(before, action, context);
  return {
    isNewStatus: profile.pregnancyStatus !== before.profile.pregnancyStatus,
    makesTodayOptional:
      isLateEvening(context) &&
      action.changes.trainingDays !== undefined &&
      getDigest(before, context.today).plannedWorkoutCount === 0,
    replacement,
    ordinaryReplacement: findReplacement(toOrdinarySummary(before, context.catalog), ordinaryAction, context),
    droppedHabitIds:
      replacement?.programId === GENTLE_PROGRAM_ID ? listPerinatalHabitIds(before, context) : [],
  };
}

/** Merges the changes into her profile, and replans or replaces her program if they affect it. */
export function applyProfileChanges(
  member: Member,
  action: ProfileAction & { resolved: ProfileDecisions },
  context: ActionContext,
): Member {
  const { isNewStatus, replacement, ordinaryReplacement, droppedHabitIds, makesTodayOptional } =
    action.resolved;
  const changes =
    isNewStatus && action.changes.pregnancyStatus ? { ...STATUS_RESETS, ...action.changes } : action.changes;
  const merged = mergeProfile(member.summary, changes, context.stamp);
  if (!hasPlanField(changes)) return { ...member, summary: merged };

  const suspendsGoal =
    isNewStatus && (changes.pregnancyStatus !== 'none' || replacement?.programId === GENTLE_PROGRAM_ID);
  const suspended = suspendsGoal ? addGoalSuspension(merged, context) : merged;
  const recorded = addPlanEvent(
    makesTodayOptional ? addOptionalWorkoutDates(suspended, [context.today]) : suspended,
    pickPlanFields(changes),
    context,
  );
  const enrolled = replacement
    ? addEnrollment(recorded, { id: action.id, ...replacement }, context)
    : recorded;
  const summary = ordinaryReplacement
    ? recordOrdinaryEnrollment(enrolled, ordinaryReplacement, context)
    : enrolled;
  return replanWith(member, dropHabits(summary, droppedHabitIds, context), context);
}
