import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import {
  getWorkout,
  getWorkoutItem,
  moveWorkout,
  swapWorkout,
  updateProfile,
} from '@/test/support/planActions';

import { listSwapOptions } from './alternatives';
import { getWorkoutRole } from './workoutItemId';

function listOptions(member, item, criteria = { isShort: false, place: null }) {
  const target = { date: getDate(0), itemId: item.id, workout: catalog.workouts.find(item.refId) };
  return listSwapOptions(member.state, target, criteria, catalog);
}

describe('a swap', () => {
  it('survives a later replan', () => {
    const member = createLocalMember();
    swapWorkout(member, 0, 'five-minute-wake-up');
    updateProfile(member, { diet: 'vegan' });
    expect(getWorkout(member, 0).id).toBe('five-minute-wake-up');
  });

  it.each(['member', 'coach'])('by the %s is refused if it is unsafe in pregnancy', (actor) => {
    expect(
      swapWorkout(createLocalMember({ pregnancyStatus: 'pregnant' }), 0, 'full-body-foundations', { actor }),
    ).toBe('unsafeWorkout');
  });

  it('is refused for a done workout', () => {
    const member = createLocalMember();
    member.tickItem(0, 'workout');
    expect(swapWorkout(member, 0, 'five-minute-wake-up')).toBe('itemAlreadyDone');
  });

  it.each([
    ['short on time', { isShort: true, place: null }, (workout) => workout.minutes <= 10],
    [
      'travelling',
      { isShort: false, place: 'travel' },
      (workout) => workout.places.includes('travel') && workout.equipment.length === 0,
    ],
  ])('offers only fitting, safe workouts when she is pregnant and %s', (_name, criteria, isFitting) => {
    const member = createLocalMember({
      pregnancyStatus: 'pregnant',
      equipment: ['dumbbells'],
      minutesPerDay: 45,
    });
    const options = listOptions(member, getWorkoutItem(member, 0), criteria);
    expect(options.filter(({ workout }) => workout.pregnancySafe && isFitting(workout))).toHaveLength(8);
  });
});

it('offers the program’s own workout first after a swap', () => {
  const member = createLocalMember({ minutesPerDay: 45 });
  const workout = getWorkout(member, 0);
  swapWorkout(member, 0, 'five-minute-wake-up');
  expect(listOptions(member, getWorkoutItem(member, 0))[0]).toEqual({ workout, isProgramWorkout: true });
});

it('offers each item its own program workout when a day holds one workout twice', () => {
  const member = createLocalMember({ minutesPerDay: 45 });
  const expectedIds = [0, 2].map((day) => getWorkout(member, day).id);
  [0, 2].forEach((day) => swapWorkout(member, day, 'five-minute-wake-up'));
  moveWorkout(member, 2, 0);
  const offeredIds = member
    .listItems(0, 'workout')
    .filter((item) => getWorkoutRole(item) === 'main')
    .map((item) => listOptions(member, item)[0].workout.id);
  expect(offeredIds).toEqual(expectedIds);
});

it('counts a workout finished offline even if her coach’s later swap arrives first', () => {
  const member = createLocalMember();
  const { id: itemId, refId: workoutId } = getWorkoutItem(member, 0);
  swapWorkout(member, 0, 'five-minute-wake-up', { actor: 'coach', time: '12:00' });
  member.applyAction(
    { type: 'finishWorkout', logId: 'log', workoutId, itemId, minutes: 10 },
    { time: '08:00' },
  );
  expect(getWorkoutItem(member, 0)).toMatchObject({ refId: workoutId, done: true });
});
