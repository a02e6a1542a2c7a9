import { listExercises, type Catalog } from '../catalog/catalog';
import type { Exercise, Move, Workout } from '../catalog/schema';
import { EQUIPMENT } from '../catalog/vocabulary';
import { findById } from '../collections';
import type { DateKey } from '../dates';
import type { Member } from '../member/types';
import { applyWorkoutPlace } from './equipmentAccess';
import { getMovePreferences, type ChosenReplacements, type MovePreferences } from './movePreferences';
import { isMoveSuitable } from './moveSuitability';
import { getMoveDisplayFields, replaceExerciseMove } from './replaceExercise';
import { getLimitReplacements, listWorkoutMoves } from './replacement';
import { listSimilarMoves } from './similarMoves';

export interface MemberExercise extends Exercise {
  /** The set's move after her limits and before her own choice. It is the key of that choice. */
  defaultMoveId: string;
  /** The name of the workout's own move, if another replaces it. */
  replacedName?: string;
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
  return chosenMove && isMoveSuitable(chosenMove, profile) ? chosenMove : undefined;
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

interface MemberExercisesQuery {
  workoutId: string;
  date: DateKey;
  sessionReplacements?: ChosenReplacements;
  /** Defaults to the workout's own. A video can be played as GIFs. */
  format?: Workout['format'];
}

/** The sets that she does in a workout on `date`: after extra rounds, her limits and her own replacements. */
export function listMemberExercises(
  member: Member,
  { workoutId, date, sessionReplacements, format }: MemberExercisesQuery,
  catalog: Catalog,
): MemberExercise[] {
  const workout = catalog.workouts.find(workoutId);
  if (!workout) return [];
  const preferences = getMovePreferences(member.summary, date, sessionReplacements);
  return listAdaptedExercises({ ...workout, format: format ?? workout.format }, preferences, catalog);
}
