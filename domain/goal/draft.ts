import type { ActionPayload } from '../actions/schema';
import { isMoveAllowed, isMoveSuitable } from '../body/moveSuitability';
import type { Catalog } from '../catalog/catalog';
import type { Move } from '../catalog/schema';
import { listUnique } from '../collections';
import { addDays, type DateKey } from '../dates';
import { getGoalProgress } from './progress';
import { findCurrentReading, listSubjectReadings } from './readings';
import { isMeasureKind, isSameSubject, type GoalSettings, type GoalStart, type GoalSubject } from './schema';
import type { Member } from '../member/types';
import { isWeightedLoadKind } from '../progression/load';
import { RESTART_AFTER_DAYS } from '../progression/moveHistory';
import { listLoggedMoves } from '../progression/records';
import { getDayProfile, getPlanProfileOn } from '../schedule/dayProfile';

const DEFAULT_GOAL_DAYS = 12 * 7;

/** The initial values of the goal form, in stored units. Null leaves a field empty. */
export interface GoalDraft {
  /** True if the form changes her goal, and false if it makes a new one. */
  isChange: boolean;
  /** True if saving discards a different goal that she has not reached. */
  isReplacement: boolean;
  currentValue: number | null;
  targetValue: number | null;
  targetDate: DateKey;
  heightCm: number | null;
}

/** The start of her goal, if it has `subject`, began before `today` and still counts her readings. */
function findRunningStart(member: Member, subject: GoalSubject, today: DateKey): GoalStart | undefined {
  const progress = getGoalProgress(member, today);
  if (progress?.status !== 'active' && progress?.status !== 'overdue') return undefined;
  const { goal } = progress;
  return isSameSubject(goal, subject) && goal.start.date < today ? goal.start : undefined;
}

function findCurrentValue(member: Member, subject: GoalSubject, today: DateKey): number | undefined {
  const findLatestValue = (fromDate: DateKey) =>
    listSubjectReadings(member, subject, fromDate, today).at(-1)?.value;
  switch (subject.kind) {
    case 'workouts':
      return findLatestValue(findRunningStart(member, subject, today)?.date ?? today) ?? 0;
    case 'lift':
      return findLatestValue(addDays(today, -RESTART_AFTER_DAYS));
    default:
      return findCurrentReading(member, subject.kind, today);
  }
}

/** The target is prefilled only with one that she chose herself. */
export function getGoalDraft(member: Member, subject: GoalSubject, today: DateKey): GoalDraft {
  const { goal, status } = getGoalProgress(member, today) ?? {};
  const hasUnreachedGoal = goal !== undefined && status !== 'reached';
  const isChange = hasUnreachedGoal && isSameSubject(goal, subject);
  const isActive = isChange && status === 'active';
  const savedLiftKg = isActive && goal.kind === 'lift' ? goal.currentValue : null;
  return {
    isChange,
    isReplacement: hasUnreachedGoal && !isChange,
    currentValue: findCurrentValue(member, subject, today) ?? savedLiftKg,
    targetValue: isChange ? goal.targetValue : null,
    targetDate: isActive ? goal.targetDate : addDays(today, DEFAULT_GOAL_DAYS),
    heightCm: goal?.kind === 'weightKg' ? goal.heightCm : null,
  };
}

/** Keeps the start of her running goal, unless the new target is not beyond it. */
export function createSaveGoalAction(
  member: Member,
  goalSettings: GoalSettings,
  today: DateKey,
): ActionPayload {
  const { kind, currentValue, targetValue } = goalSettings;
  const start = findRunningStart(member, goalSettings, today);
  const isContinued = start && Math.sign(targetValue - start.value) === Math.sign(targetValue - currentValue);
  return {
    type: 'saveGoal',
    goalSettings,
    ...(isContinued && { start }),
    isCurrentValueLogged: isMeasureKind(kind) && findCurrentReading(member, kind, today) === currentValue,
  };
}

/** True if `move` has a weight, and a heavier one is harder. */
export function isGoalLift(move: Move | undefined): boolean {
  const loadKind = move?.progression?.loadKind;
  return isWeightedLoadKind(loadKind) && loadKind !== 'assistedStack';
}

/** The moves that a lift goal can have: those that she has logged, then the others that suit her. */
export function listGoalLifts(member: Member, today: DateKey, catalog: Catalog): Move[] {
  // A goal outlasts an Away or Low energy period, so her usual level, places and equipment apply.
  const profile = { ...getDayProfile(member.summary, today), ...getPlanProfileOn(member.summary, today) };
  const loggedMoves = listLoggedMoves(member.progress, catalog).filter((move) =>
    isMoveAllowed(move, profile),
  );
  const availableMoves = catalog.moves.list().filter((move) => isMoveSuitable(move, profile));
  return listUnique([...loggedMoves, ...availableMoves]).filter(isGoalLift);
}
