import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import {
  getWorkout,
  getWorkoutItem,
  moveWorkout,
  swapWorkout,
  updateProfile,
} from '@/test/support/planActions';
import { buildPlan } from '@/test/support/planGrid';

import { createTickAction } from '../actions/payloads';
import { listUnique, sumBy } from '../collections';
import { findLatestMissedWorkout } from './alternatives';
import { countCompletedWorkouts } from './enrollment';
import { getAdherencePercent } from './programOverview';
import { getWorkoutRole } from './workoutItemId';
import { getDigest } from '../member/history';
import { getWeekday } from '../member/trainingDays';

// A local member joins on a Monday, which is day 0.

const THREE_DAYS = { mon: null, wed: null, fri: null };

const listRoles = (member, day) => member.listItems(day, 'workout').map(getWorkoutRole);

/** The weekday of each day with a workout in the two weeks from `fromDay`. */
function listWorkoutWeekdays(member, fromDay) {
  return Array.from({ length: 14 }, (_, offset) => fromDay + offset)
    .filter((day) => getWorkoutItem(member, day))
    .map((day) => getWeekday(getDate(day)));
}

function pauseProgram(member, fromDay, resumeDay) {
  member.applyAction({ type: 'setPaused', isPaused: true }, { day: fromDay });
  member.applyAction({ type: 'setPaused', isPaused: false }, { day: resumeDay });
}

describe('her training days', () => {
  it('set the number of planned workouts', () => {
    const { enrollment } = createLocalMember({ trainingDays: { tue: 20, sat: 45 } }).summary;
    expect(enrollment.plannedWorkoutCount).toBe(enrollment.weeks * 2);
  });

  it.each([1, 2, 3, 4, 5, 6, 10])('each have a workout after a pause of %i days', (dayCount) => {
    const member = createLocalMember({ trainingDays: { tue: 20, sat: 45 } });
    pauseProgram(member, 3, 3 + dayCount);
    expect(listWorkoutWeekdays(member, 3 + dayCount).sort()).toEqual(['sat', 'sat', 'tue', 'tue']);
  });

  it('keep a swap on its weekday after a pause that covers it', () => {
    const member = createLocalMember({ trainingDays: THREE_DAYS });
    swapWorkout(member, 2, 'five-minute-wake-up');
    pauseProgram(member, 0, 4);
    expect(getWorkout(member, 9).id).toBe('five-minute-wake-up');
  });
});

describe('a change of training days', () => {
  const changes = { trainingDays: { tue: null, thu: null } };

  it('applies from its date', () => {
    const member = createLocalMember({ trainingDays: THREE_DAYS });
    updateProfile(member, changes, { day: 3 });
    expect(listWorkoutWeekdays(member, 0)).toEqual(['mon', 'wed', 'thu', 'tue', 'thu']);
  });

  it('keeps a workout done on a dropped day in her progress', () => {
    const member = createLocalMember({ trainingDays: THREE_DAYS });
    member.tickItem(2, 'workout');
    updateProfile(member, changes, { day: 2 });
    expect(countCompletedWorkouts(member.summary.enrollment)).toBe(1);
  });

  it('adds no missed workout to earlier dates', () => {
    const member = createLocalMember({ trainingDays: THREE_DAYS });
    [0, 2].forEach((day) => member.tickItem(day, 'workout'));
    updateProfile(member, changes, { day: 3 });
    expect(getAdherencePercent(member.summary, getDate(3), catalog)).toBe(100);
  });

  it('rests the regions that she loaded on the day before', () => {
    const member = createLocalMember({ trainingDays: THREE_DAYS });
    member.tickItem(0, 'workout');
    updateProfile(member, changes);
    expect(getWorkout(member, 1).loadedRegions).toEqual([]);
  });
});

describe('day 1, when it is not one of her days', () => {
  const createMember = () => createLocalMember({ trainingDays: { tue: 45 } });

  it('has one optional workout', () => {
    expect(listRoles(createMember(), 0)).toEqual(['optional']);
  });

  it('takes at most 10 minutes', () => {
    expect(getWorkout(createMember(), 0).minutes).toBeLessThanOrEqual(10);
  });

  it('is not offered as missed', () => {
    expect(findLatestMissedWorkout(createMember().state, getDate(1), catalog)).toBeUndefined();
  });

  it('does not count as planned', () => {
    expect(getDigest(createMember().summary, getDate(0)).plannedWorkoutCount).toBe(0);
  });

  it('counts towards her program once it is done', () => {
    const member = createMember();
    member.tickItem(0, 'workout');
    expect(countCompletedWorkouts(member.summary.enrollment)).toBe(1);
  });
});

it.each([
  ['20:59', 'main'],
  ['21:00', 'optional'],
])('gives a program started on one of her days at %s a first workout that is %s', (time, expectedRole) => {
  const member = createLocalMember({ trainingDays: THREE_DAYS });
  member.applyAction({ type: 'startProgram', programId: 'steady-start' }, { time });
  expect(listRoles(member, 0)).toEqual([expectedRole]);
});

describe('an additional workout on a long day', () => {
  const createMember = () =>
    createLocalMember({
      goals: ['flexibility'],
      level: 'intermediate',
      minutesPerDay: 90,
      trainingDays: THREE_DAYS,
    });

  function tickAdditionalWorkout(member) {
    const item = member.listItems(0, 'workout')[1];
    member.applyAction(createTickAction(getDate(0), item, true));
    return catalog.workouts.find(item.refId);
  }

  it('earns its minutes as points', () => {
    const member = createMember();
    const { minutes } = tickAdditionalWorkout(member);
    expect(member.readDay(0).points).toBe(minutes);
  });

  it('does not count towards her program', () => {
    const member = createMember();
    tickAdditionalWorkout(member);
    expect(countCompletedWorkouts(member.summary.enrollment)).toBe(0);
  });

  it('moves with the main workout', () => {
    const member = createMember();
    const expectedRoles = listRoles(member, 0);
    moveWorkout(member, 0, 1);
    expect([listRoles(member, 0), listRoles(member, 1)]).toEqual([[], expectedRoles]);
  });

  it('is dropped when a swap leaves no time for it', () => {
    const member = createLocalMember({ goals: ['buildMuscle', 'stress'], trainingDays: { mon: 20 } });
    swapWorkout(member, 0, 'full-body-foundations');
    expect(listRoles(member, 0)).toEqual(['main']);
  });
});

describe.each([
  ['three days of 10 minutes', THREE_DAYS, 10],
  ['three days of 20 minutes', THREE_DAYS, 20],
  ['five days of 20 minutes', { ...THREE_DAYS, tue: null, sat: null }, 20],
])('a second goal, on %s', (_name, trainingDays, minutesPerDay) => {
  function sumPurposeMinutes(goals, purpose) {
    const workouts = buildPlan({ goals, trainingDays, minutesPerDay })
      .weeks.slice(0, 2)
      .flat()
      .flatMap((day) => day.workouts);
    return sumBy(
      workouts.filter((workout) => workout.purpose === purpose),
      ({ minutes }) => minutes,
    );
  }

  it.each([
    ['endurance', 'cardio', 'buildMuscle'],
    ['flexibility', 'mobility', 'loseWeight'],
    ['stress', 'recovery', 'endurance'],
  ])('of %s adds %s to a plan for %s', (secondGoal, purpose, goal) => {
    expect(sumPurposeMinutes([goal, secondGoal], purpose)).toBeGreaterThan(
      sumPurposeMinutes([goal], purpose),
    );
  });
});

it('gives every day of a three-day muscle plan a strength workout', () => {
  const { days } = buildPlan({
    goals: ['buildMuscle'],
    level: 'advanced',
    minutesPerDay: 60,
    trainingDays: THREE_DAYS,
  });
  expect(listUnique(days.map(({ workouts }) => workouts[0].purpose))).toEqual(['strength']);
});
