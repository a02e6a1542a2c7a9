import { applyWorkoutPlace } from './equipmentAccess';
import { getMovePreferences, type ChosenReplacements, type MovePreferences } from './movePreferences';
import { isLadderStepSuitable, isMoveSuitable } from './moveSuitability';
import { listExercises, type Catalog } from '../catalog/catalog';
import type { Exercise, Move, Workout } from '../catalog/schema';
import { EQUIPMENT } from '../catalog/vocabulary';
import { findById, listUnique } from '../collections';
import type { DateKey } from '../dates';
import { getMoveDisplayFields, replaceExerciseMove } from './replaceExercise';
import { getLimitReplacements, listWorkoutMoves } from './replacement';
import { listSimilarMoves } from './similarMoves';
import type { Member } from '../member/types';
import type { ProgressionContext } from '../progression/context';
import { applyHoldSeconds, listStepExercises } from '../progression/ladderExercises';
import { isOnSameLadder } from '../progression/ladderMoves';
import { getLadderSteps } from '../progression/ladderSteps';
import type { LadderChange } from '../progression/types';
import { isLoggedExercise } from '../sets/loggedExercises';

export interface MemberExercise extends Exercise {
  /** The set's move after her limits and its ladder, and before her own choice. It is the key of that choice. */
  defaultMoveId: string;
  /** The name of the workout's own move, if another replaces it. */
  replacedName?: string;
  /** Set in the session in which she moves to another step of the move's ladder. */
  ladderChange?: LadderChange;
}

/** Her choice is ignored, and stays stored, for as long as it is unsuitable, such as during a pregnancy. */
function findChosenMove(
  moveId: string,
  { profile, chosenReplacements }: MovePreferences,
  catalog: Catalog,
): Move | undefined {
  const chosenId = chosenReplacements[moveId];
  if (!chosenId) return undefined;
  const move = catalog.moves.find(moveId);
  const chosenMove = move && findById(listSimilarMoves(move, catalog), chosenId);
  if (!move || !chosenMove) return undefined;
  const isSuitable = isOnSameLadder(move, chosenMove, catalog) ? isLadderStepSuitable : isMoveSuitable;
  return isSuitable(chosenMove, profile) ? chosenMove : undefined;
}

/** Her choices apply on top of her limits' replacements, so that replacing one move never changes another. */
function createMoveResolver(workout: Workout, preferences: MovePreferences, catalog: Catalog) {
  const workoutPreferences = { ...preferences, profile: applyWorkoutPlace(preferences.profile, workout) };
  const limitReplacements = getLimitReplacements(workout, preferences.profile, catalog);
  return (moveId: string): { defaultMoveId: string; replacement?: Move } => {
    if (workout.format === 'video' || workout.isMasterClass) return { defaultMoveId: moveId };
    const limitReplacement = limitReplacements.get(moveId);
    const defaultMoveId = limitReplacement?.id ?? moveId;
    return {
      defaultMoveId,
      replacement: findChosenMove(defaultMoveId, workoutPreferences, catalog) ?? limitReplacement,
    };
  };
}

/** The sets of `workout` after replacements. For a video that is played as GIFs, pass it with `format: 'gif'`. */
export function listAdaptedExercises(
  workout: Workout,
  preferences: MovePreferences,
  catalog: Catalog,
): MemberExercise[] {
  const resolveMove = createMoveResolver(workout, preferences, catalog);
  return listExercises(catalog, workout.id).map((exercise) => {
    const { defaultMoveId, replacement } = resolveMove(exercise.moveId);
    if (!replacement) return { ...exercise, defaultMoveId };
    const replaced = replaceExerciseMove(exercise, replacement, preferences.profile);
    return { ...replaced, defaultMoveId, replacedName: exercise.name };
  });
}

/** `workout` with the poster and the equipment of its moves after replacements. It is for display only. */
export function getAdaptedWorkout(workout: Workout, preferences: MovePreferences, catalog: Catalog): Workout {
  const resolveMove = createMoveResolver(workout, preferences, catalog);
  if (!workout.moveIds.some((moveId) => resolveMove(moveId).replacement)) return workout;

  const originalMoves = listWorkoutMoves(workout, catalog);
  const moves = originalMoves.map((move) => resolveMove(move.id).replacement ?? move);
  const posterMove = originalMoves.find((move) =>
    [move.posterId, move.pregnantFigure?.posterId].includes(workout.posterId),
  );
  const posterReplacement = posterMove && resolveMove(posterMove.id).replacement;
  return {
    ...workout,
    posterId: posterReplacement
      ? getMoveDisplayFields(posterReplacement, preferences.profile).posterId
      : workout.posterId,
    equipment: EQUIPMENT.filter((item) => moves.some((move) => move.equipment.includes(item))),
    needsChair: moves.some((move) => move.needsChair),
  };
}

/** Replaces each counted main move and each hold by her step of its ladder, unless she always replaces that move. */
function applyLadderSteps(
  exercises: MemberExercise[],
  preferences: MovePreferences,
  context: ProgressionContext,
): MemberExercise[] {
  const { member, date, catalog } = context;
  const permanentPreferences = getMovePreferences(member.summary, date);
  const moveIds = exercises
    .filter((exercise) => isLoggedExercise(exercise, catalog))
    .map(({ defaultMoveId }) => defaultMoveId)
    .filter((moveId) => !findChosenMove(moveId, permanentPreferences, catalog));
  const steps = getLadderSteps(listUnique(moveIds), preferences.profile, context);

  return exercises.flatMap((exercise) => {
    const step = isLoggedExercise(exercise, catalog) ? steps.get(exercise.defaultMoveId) : undefined;
    if (!step) return [exercise];
    const plannedName = exercise.replacedName ?? exercise.name;
    const moves = { stepMove: step.move, chosenMove: findChosenMove(step.move.id, preferences, catalog) };
    return listStepExercises(exercise, moves, preferences.profile).map((stepExercise) => ({
      ...stepExercise,
      defaultMoveId: step.move.id,
      replacedName: stepExercise.name === plannedName ? undefined : plannedName,
      ladderChange: step.change,
    }));
  });
}

interface MemberExercisesQuery {
  workoutId: string;
  date: DateKey;
  sessionReplacements?: ChosenReplacements;
  /** Defaults to the workout's own. A video can be played as GIFs. */
  format?: Workout['format'];
}

/** The sets that she does in a workout on `date`: after extra rounds, her limits, ladders, holds and replacements. */
export function listMemberExercises(
  member: Member,
  { workoutId, date, sessionReplacements, format }: MemberExercisesQuery,
  catalog: Catalog,
): MemberExercise[] {
  const workout = catalog.workouts.find(workoutId);
  if (!workout) return [];
  const preferences = getMovePreferences(member.summary, date, sessionReplacements);
  const exercises = listAdaptedExercises(
    { ...workout, format: format ?? workout.format },
    preferences,
    catalog,
  );
  if (workout.pacing !== 'selfPaced') return exercises;
  const context = { member, catalog, workoutId, date };
  const workoutPreferences = { ...preferences, profile: applyWorkoutPlace(preferences.profile, workout) };
  return applyLadderSteps(exercises, workoutPreferences, context).map((exercise) =>
    applyHoldSeconds(exercise, context),
  );
}
