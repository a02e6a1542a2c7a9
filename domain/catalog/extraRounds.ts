import type { Exercise, Workout } from './schema';
import { memoizeByIdentity } from '../memoize';

// A workout with extra rounds is a variant with an id of its own, so that an item or a log needs only that id.

/** A published id is in kebab case, so it cannot contain this. */
const VARIANT_SEPARATOR = '_plus';

/** The id of the published workout that `workoutId` is, or is a variant of. */
export function getBaseWorkoutId(workoutId: string): string {
  return workoutId.split(VARIANT_SEPARATOR)[0] ?? workoutId;
}

/** True if the two ids name one published workout, whatever their extra rounds. */
export function isSameBaseWorkout(firstId: string | null, secondId: string): boolean {
  return firstId !== null && getBaseWorkoutId(firstId) === getBaseWorkoutId(secondId);
}

function createVariants(workout: Workout): Workout[] {
  const { extraRound } = workout;
  if (!extraRound) return [];
  return Array.from({ length: extraRound.maxCount }, (_, index) => {
    const extraRoundCount = index + 1;
    return {
      ...workout,
      id: `${workout.id}${VARIANT_SEPARATOR}${extraRoundCount}`,
      minutes: workout.minutes + Math.round((extraRoundCount * extraRound.seconds) / 60),
      extraRoundCount,
    };
  });
}

/** The variants of a published workout, shortest first. Each keeps its identity, so a screen can use it as a memo key. */
export const listWorkoutVariants = memoizeByIdentity(createVariants);

/** Repeats each round group of the ordered `exercises` straight after itself, and renumbers them for `variant`. */
export function addExtraRounds(exercises: Exercise[], variant: Workout): Exercise[] {
  return exercises
    .flatMap((exercise, index) => {
      const { roundGroup } = exercise;
      const isLastOfGroup = roundGroup !== undefined && roundGroup !== exercises[index + 1]?.roundGroup;
      if (!isLastOfGroup) return [exercise];
      const round = exercises.filter((other) => other.roundGroup === roundGroup);
      return [exercise, ...Array.from({ length: variant.extraRoundCount ?? 0 }, () => round).flat()];
    })
    .map((exercise, index) => ({
      ...exercise,
      id: `${variant.id}-${index + 1}`,
      workoutId: variant.id,
      order: index + 1,
    }));
}
