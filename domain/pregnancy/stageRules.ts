import { isPerinatalStyle } from './gentlePlan';
import { POSTNATAL_CHECK_WEEK } from './stage';
import type { LifeStage } from './types';
import type { Catalog } from '../catalog/catalog';
import type { Move, Workout } from '../catalog/schema';
import { POSTNATAL_STAGE_KINDS, type PostnatalStageKind } from '../catalog/vocabulary';
import type { DayProfile } from '../schedule/types';

const MAX_REST_STAGE_MINUTES = 5;
const MAX_WALK_MINUTES_BEFORE_CHECK = 30;

/** Before her strength stage, a walk starts at 5 minutes and grows by 5 every two weeks after the birth. */
export function getMaxRecoveryWalkMinutes(week: number): number {
  return Math.min(MAX_WALK_MINUTES_BEFORE_CHECK, 5 * (1 + Math.floor(week / 2)));
}

function isListedForStage({ earliestPostnatalStage }: Move, kind: PostnatalStageKind): boolean {
  if (!earliestPostnatalStage) return false;
  return POSTNATAL_STAGE_KINDS.indexOf(earliestPostnatalStage) <= POSTNATAL_STAGE_KINDS.indexOf(kind);
}

function hasOnlySafetyTags(move: Move, allowedTags: Move['safetyTags']): boolean {
  return move.safetyTags.every((tag) => allowedTags.includes(tag));
}

export function isMoveAllowedInStage(move: Move, { stage, level }: DayProfile): boolean {
  if (!stage) return true;
  const isBracedLift = move.loadTags.includes('bracedLift');
  const isPregnancySafe = move.safetyTags.length === 0;
  switch (stage.kind) {
    case 'firstTrimester':
    case 'secondTrimester':
      return isPregnancySafe && (!isBracedLift || level !== 'beginner');
    case 'thirdTrimester':
      return isPregnancySafe && !isBracedLift;
    case 'postnatalRest':
    case 'postnatalEarly':
    case 'postnatalMobility':
      return isListedForStage(move, stage.kind);
    case 'postnatalStrength':
      return hasOnlySafetyTags(move, ['supine']) && !isBracedLift && !move.loadTags.includes('impact');
    case 'postnatalTransition':
      return hasOnlySafetyTags(move, ['supine', 'prone', 'fullPlank', 'jump']);
    case 'gentlePlan':
      // She gives no reason for leaving a pregnancy plan, so the caesarean timings apply.
      return isListedForStage(
        move,
        stage.week < POSTNATAL_CHECK_WEEK ? 'postnatalEarly' : 'postnatalMobility',
      );
  }
}

/** The rules that apply to a workout as a whole. They are all that a video without a list of moves can be checked by. */
function meetsWorkoutRules(workout: Workout, { kind, week }: LifeStage): boolean {
  const isWalk = workout.style === 'walking';
  const isLowLoad = workout.isGentle && workout.purpose !== 'strength';
  const suitsRecovery = isWalk ? workout.minutes <= getMaxRecoveryWalkMinutes(week) : isLowLoad;
  const hasKnownMoves = workout.moveIds.length > 0;
  switch (kind) {
    case 'firstTrimester':
    case 'secondTrimester':
    case 'thirdTrimester':
      return workout.pregnancySafe;
    case 'postnatalRest':
      return hasKnownMoves && workout.minutes <= MAX_REST_STAGE_MINUTES;
    case 'postnatalEarly':
      return hasKnownMoves && suitsRecovery;
    case 'postnatalMobility':
      return suitsRecovery;
    case 'postnatalStrength':
    case 'postnatalTransition':
      return workout.pregnancySafe || isPerinatalStyle(workout.style);
    case 'gentlePlan':
      return (isWalk || isLowLoad) && !isPerinatalStyle(workout.style);
  }
}

export function isWorkoutAllowedInStage(workout: Workout, profile: DayProfile, catalog: Catalog): boolean {
  if (!profile.stage) return true;
  return (
    meetsWorkoutRules(workout, profile.stage) &&
    workout.moveIds.every((moveId) => {
      const move = catalog.moves.find(moveId);
      return move !== undefined && isMoveAllowedInStage(move, profile);
    })
  );
}
