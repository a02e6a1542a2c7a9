import { isGymOnly } from '@/domain/catalog/places';
import { LEVELS } from '@/domain/catalog/vocabulary';
import { findById } from '@/domain/collections';
import { MIN_GYM_MINUTES } from '@/domain/limits';

import { exercises, workouts } from '.';

const gymWorkouts = workouts.filter(({ places }) => isGymOnly(places));
const listIds = (entries) => entries.map(({ id }) => id);

describe('a main lift', () => {
  const workingSets = exercises.filter(({ isMainLift }) => isMainLift);

  it('has a rest of 60 to 150 seconds after each set', () => {
    const restSeconds = workingSets.filter(({ side }) => side !== 'right').map((set) => set.restSeconds);
    expect([Math.min(...restSeconds), Math.max(...restSeconds)]).toEqual([60, 150]);
  });

  it('has consecutive sets', () => {
    const interruptedSets = workingSets.filter((set, index) => {
      const previous = workingSets
        .slice(0, index)
        .findLast(({ workoutId, moveId }) => workoutId === set.workoutId && moveId === set.moveId);
      return previous && previous.order !== set.order - 1;
    });
    expect(listIds(interruptedSets)).toEqual([]);
  });
});

describe('gym workouts', () => {
  it.each(LEVELS.flatMap((level) => ['fullBody', 'legs', 'back'].map((area) => [level, area])))(
    'last 30, 45 and 60 minutes at the %s level for %s',
    (level, area) => {
      const matches = gymWorkouts.filter(
        (workout) => workout.level === level && workout.bodyAreas[0] === area,
      );
      expect(matches.map(({ minutes }) => minutes)).toEqual(expect.arrayContaining([30, 45, 60]));
    },
  );

  it('start at MIN_GYM_MINUTES', () => {
    expect(Math.min(...gymWorkouts.map(({ minutes }) => minutes))).toBe(MIN_GYM_MINUTES);
  });

  it('end the warm-up with a ramp-up set of the first main lift', () => {
    const lacksRampUpSet = ({ id, mainLiftIds }) =>
      exercises.findLast(({ workoutId, section }) => workoutId === id && section === 'warmUp').moveId !==
      mainLiftIds[0];
    expect(listIds(gymWorkouts.filter(lacksRampUpSet))).toEqual([]);
  });
});

it.each([
  ['strength-in-ten', 'selfPaced'],
  ['lighter-weights', 'selfPaced'],
  ['full-body-foundations', 'handsFree'],
  ['gym-floor-conditioning', 'handsFree'],
  ['full-body-lift', 'handsFree'],
])('derives the pacing of %s as %s', (workoutId, expectedPacing) => {
  expect(findById(workouts, workoutId).pacing).toBe(expectedPacing);
});
