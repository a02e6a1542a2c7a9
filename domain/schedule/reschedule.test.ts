import { catalog, createTestCatalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import {
  countWorkouts,
  getWorkout,
  getWorkoutItem,
  moveWorkout,
  swapWorkout,
  updateProfile,
} from '@/test/support/planActions';

import { findLatestMissedWorkout, listMoveDates } from './alternatives';

describe('a move', () => {
  it('survives a later replan', () => {
    const member = createLocalMember();
    moveWorkout(member, 0, 1);
    updateProfile(member, { diet: 'vegan' });
    expect(countWorkouts(member, [0, 1, 2])).toEqual([0, 1, 1]);
  });

  it('picks a missed workout up, which is then no longer missed', () => {
    const member = createLocalMember();
    const { item } = findLatestMissedWorkout(member.state, getDate(1), catalog);
    moveWorkout(member, 0, 1, { day: 1 });
    expect([
      getWorkoutItem(member, 1).refId,
      findLatestMissedWorkout(member.state, getDate(1), catalog),
    ]).toEqual([item.refId, undefined]);
  });

  it('is offered no date after the program’s last day', () => {
    const { summary } = createLocalMember();
    const lastDay = summary.enrollment.weeks * 7 - 1;
    const date = getDate(lastDay - 2);
    expect(listMoveDates(summary, date, date)).toEqual([getDate(lastDay - 1), getDate(lastDay)]);
  });

  it('into the past is refused', () => {
    expect(moveWorkout(createLocalMember(), 2, 0, { day: 1 })).toBe('dateNotPlannable');
  });
});

describe('a moved workout', () => {
  it('keeps its new weekday after a pause that covers it', () => {
    const member = createLocalMember();
    const { id } = getWorkoutItem(member, 0);
    moveWorkout(member, 0, 1);
    member.applyAction({ type: 'setPaused', isPaused: true }, { day: 1 });
    member.applyAction({ type: 'setPaused', isPaused: false }, { day: 3 });
    expect(getWorkoutItem(member, 8).id).toBe(id);
  });

  it('is shortened when she lowers her minutes', () => {
    const member = createLocalMember({ minutesPerDay: 30 });
    moveWorkout(member, 0, 1);
    updateProfile(member, { minutesPerDay: 10 });
    expect(getWorkout(member, 1).minutes).toBeLessThanOrEqual(10);
  });
});

describe('a pause', () => {
  it('leaves the remaining workouts on their weekdays', () => {
    const member = createLocalMember();
    member.applyAction({ type: 'setPaused', isPaused: true }, { day: 1 });
    member.applyAction({ type: 'setPaused', isPaused: false }, { day: 4 });
    expect(countWorkouts(member, [2, 3, 4, 5, 6, 7, 8, 9])).toEqual([0, 0, 1, 0, 0, 1, 0, 1]);
  });

  it('does not bring back the workout that she did on its first day', () => {
    const member = createLocalMember();
    member.tickItem(0, 'workout');
    member.applyAction({ type: 'setPaused', isPaused: true });
    member.applyAction({ type: 'setPaused', isPaused: false }, { day: 3 });
    expect(countWorkouts(member, [0, 4, 7])).toEqual([1, 1, 0]);
  });
});

it('does not offer a missed workout that has been retired', () => {
  const member = createLocalMember();
  const newCatalog = createTestCatalog({ workouts: [{ ...getWorkout(member, 0), isRetired: true }] }, 'next');
  expect(findLatestMissedWorkout(member.state, getDate(1), newCatalog)).toBeUndefined();
});

describe('a day that holds one workout twice', () => {
  const workoutId = 'five-minute-wake-up';

  function playWorkouts(logIds) {
    const member = createLocalMember();
    [0, 2].forEach((day) => swapWorkout(member, day, workoutId));
    moveWorkout(member, 0, 2);
    logIds.forEach((logId, index) =>
      member.applyAction(
        { type: 'finishWorkout', logId, workoutId, minutes: 5 },
        { day: 2, time: `1${index}:00` },
      ),
    );
    return member;
  }

  it.each([[['first']], [['first', 'second']]])('completes one item for each of the logs %j', (logIds) => {
    expect(playWorkouts(logIds).summary.enrollment.completedWorkouts).toHaveLength(logIds.length);
  });

  it('keeps the same item done through a replan', () => {
    const member = playWorkouts(['first']);
    const expected = member.summary.enrollment.completedWorkouts;
    updateProfile(member, { minutesPerDay: 45 }, { day: 2, time: '20:00' });
    expect(member.summary.enrollment.completedWorkouts).toEqual(expected);
  });
});
