import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { getWorkoutItem, swapWorkout } from '@/test/support/planActions';

import { listExercises } from './catalog';
import { listWorkoutVariants } from './extraRounds';
import { findOpenItemId } from '../player/sessionLog';
import { buildTimeline, getTimelineSeconds } from '../player/timeline';

const countSets = (workoutId, moveId) =>
  listExercises(catalog, workoutId).filter((exercise) => exercise.moveId === moveId).length;

it.each([
  ['goblet-squat', 1],
  ['reverse-lunge', 2],
  ['march', 0],
])('adds to the sets of %s %i for one extra round', (moveId, expectedCount) => {
  expect(countSets('leg-day_plus1', moveId) - countSets('leg-day', moveId)).toBe(expectedCount);
});

it('lists the minutes of every variant to within one minute of its timeline', () => {
  const inexact = catalog.workouts
    .list()
    .flatMap(listWorkoutVariants)
    .filter(
      ({ id, minutes }) =>
        Math.abs(getTimelineSeconds(buildTimeline(listExercises(catalog, id))) / 60 - minutes) >= 1,
    );
  expect(inexact.map(({ id }) => id)).toEqual([]);
});

it.each(['leg-day_plus0', 'leg-day_plus9', 'dance-break_plus1', 'unknown_plus1'])(
  'does not resolve the id %s',
  (workoutId) => {
    expect(catalog.workouts.find(workoutId)).toBeUndefined();
  },
);

it('matches a played base workout to the open item of its variant', () => {
  const member = createLocalMember();
  swapWorkout(member, 0, 'leg-day_plus1');
  expect(findOpenItemId(member.state, 'leg-day', getDate(0), catalog)).toBe(getWorkoutItem(member, 0).id);
});
