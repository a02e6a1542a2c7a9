import type { Exercise, Move } from '../catalog/schema';
import { getWorkSeconds, type Dose } from '../player/timeline';
import type { DayProfile } from '../schedule/types';

/** A two-sided move works both sides in each of the two sets that it replaces, so those sets are shortened. */
const TWO_SIDED_WORK_RATIO = 0.75;
const SECONDS_STEP = 5;
/** An even count gives both sides of an alternating move the same work. */
const REPS_STEP = 2;

/** A `value` below one `step` is only made an integer, so that no set becomes empty. */
function roundDownToStep(value: number, step: number): number {
  return value < step ? Math.ceil(value) : Math.floor(value / step) * step;
}

function getReplacementDose(exercise: Exercise, move: Move): Dose {
  const workRatio = exercise.side && !move.isOneSided ? TWO_SIDED_WORK_RATIO : 1;
  const maxSeconds = getWorkSeconds(exercise) * workRatio;
  if (exercise.reps === undefined || move.isHold)
    return { seconds: roundDownToStep(maxSeconds, SECONDS_STEP) };
  const maxReps = Math.min(exercise.reps, maxSeconds / move.secondsPerRep);
  return { reps: roundDownToStep(maxReps, REPS_STEP), secondsPerRep: move.secondsPerRep };
}

/** The fields by which an exercise shows `move`. A pregnant member sees the pregnant figure, if it is drawn. */
export function getMoveDisplayFields(
  move: Move,
  profile: DayProfile,
): Pick<Exercise, 'moveId' | 'name' | 'gifId' | 'posterId'> {
  const { gifId, posterId } = (profile.pregnancyStatus === 'pregnant' && move.pregnantFigure) || move;
  return { moveId: move.id, name: move.name, gifId, posterId };
}

/** `exercise` as a set of `move`. Work and rest keep their sum, so every later set keeps its start time. */
export function replaceExerciseMove(exercise: Exercise, move: Move, profile: DayProfile): Exercise {
  const { seconds, reps, secondsPerRep, side, ...otherFields } = exercise;
  const dose = getReplacementDose(exercise, move);
  return {
    ...otherFields,
    ...getMoveDisplayFields(move, profile),
    ...dose,
    ...(move.isOneSided && { side }),
    restSeconds: exercise.restSeconds + getWorkSeconds(exercise) - getWorkSeconds(dose),
  };
}
