import { exercises, workouts } from '.';

/** Walks and pelvic floor sessions are one exercise at several doses, so they are exempt. */
const isDoseSeries = ({ moveIds }) => moveIds.includes('walk') || moveIds.includes('pelvic-floor-hold');

const mainExercises = exercises.filter(({ section }) => section === 'main');

const entries = workouts
  .filter((workout) => !workout.isMasterClass && !isDoseSeries(workout))
  .map(({ id }) => ({
    id,
    moveIds: [
      ...new Set(mainExercises.filter(({ workoutId }) => workoutId === id).map(({ moveId }) => moveId)),
    ],
  }));

function getJaccardIndex(first, second) {
  const sharedCount = first.moveIds.filter((moveId) => second.moveIds.includes(moveId)).length;
  return sharedCount / (first.moveIds.length + second.moveIds.length - sharedCount);
}

function listSimilarWorkoutIds(minJaccardIndex) {
  return entries
    .filter((entry) =>
      entries.some((other) => other !== entry && getJaccardIndex(entry, other) >= minJaccardIndex),
    )
    .map(({ id }) => id);
}

it('has no two workouts with the same main moves', () => {
  expect(listSimilarWorkoutIds(1)).toEqual([]);
});

it('has at most 25% of workouts that share half their main moves with another', () => {
  expect(listSimilarWorkoutIds(0.5).length / entries.length).toBeLessThanOrEqual(0.25);
});
