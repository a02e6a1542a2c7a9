import type { ProgressionContext } from './context';
import { isProgressiveMove } from './load';
import { prescribeSet } from './prescribeSet';
import type { ProgressiveMove } from './types';
import { getMoveDisplayFields, replaceExerciseMove } from '../body/replaceExercise';
import type { Exercise, Move } from '../catalog/schema';
import { SIDE_SWITCH_SECONDS } from '../player/timeline';
import type { DayProfile } from '../schedule/types';

interface StepMoves {
  stepMove: ProgressiveMove;
  /** The move that she chose in place of `stepMove`. */
  chosenMove: Move | undefined;
}

/**
 * Replaces one exercise of a workout by those of a ladder step. The step can differ in its measure and its sides, so
 * a one-sided set is rebuilt from its left exercise, which has the set's rest, and its right exercise is dropped.
 */
export function listStepExercises(
  exercise: Exercise,
  { stepMove, chosenMove }: StepMoves,
  profile: DayProfile,
): Exercise[] {
  const { seconds, reps, secondsPerRep, side, ...otherFields } = exercise;
  if (side === 'right') return [];

  const { measure, min } = stepMove.progression;
  const dose =
    measure === 'seconds' ? { seconds: min } : { reps: reps ?? min, secondsPerRep: stepMove.secondsPerRep };
  const stepSet = { ...otherFields, ...getMoveDisplayFields(stepMove, profile), ...dose };
  const set = chosenMove ? replaceExerciseMove(stepSet, chosenMove, profile) : stepSet;
  if (!(chosenMove ?? stepMove).isOneSided) return [set];
  return [
    { ...set, side: 'right', restSeconds: SIDE_SWITCH_SECONDS },
    { ...set, side: 'left', id: `${set.id}-left` },
  ];
}

/** Gives a main hold or carry its prescribed length. */
export function applyHoldSeconds<Entry extends Exercise>(
  exercise: Entry,
  context: ProgressionContext,
): Entry {
  const move = context.catalog.moves.find(exercise.moveId);
  if (exercise.section !== 'main' || exercise.seconds === undefined) return exercise;
  if (!isProgressiveMove(move) || move.progression.measure !== 'seconds') return exercise;
  return { ...exercise, seconds: prescribeSet(move, exercise.seconds, context).amount };
}
