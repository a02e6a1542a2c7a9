import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import {
  countWorkouts,
  getWorkout,
  getWorkoutItem,
  swapWorkout,
  updateProfile,
} from '@/test/support/planActions';
import { playWorkout } from '@/test/support/playWorkout';

import { findLatestMissedWorkout } from './alternatives';
import { getPartialMinutes } from './itemProgress';
import { createTickAction } from '../actions/payloads';
import { getWeeklyReview } from '../review/weeklyReview';

const FRIDAY = 4;
const SATURDAY = 5;
const NEXT_TUESDAY = 8;

// The planner never chooses this 20-minute workout for a member with 10 minutes a day.
const workout = catalog.workouts.find('full-body-foundations');

let member;
let item;

beforeEach(() => {
  member = createLocalMember({ minutesPerDay: 10 });
  swapWorkout(member, FRIDAY, workout.id);
  item = getWorkoutItem(member, FRIDAY);
});

const listPoints = (days) => days.map((day) => member.readDay(day).points);
const removeLog = (day, logId) =>
  member.applyAction({ type: 'removeLog', date: getDate(day), logId }, { day });

describe('Friday’s workout played on Saturday', () => {
  it('is completed on Saturday', () => {
    playWorkout(member, workout, { day: SATURDAY });
    expect(member.summary.enrollment.completedWorkouts).toMatchObject([
      { id: item.id, date: getDate(SATURDAY) },
    ]);
  });

  it('is not offered as a catch-up', () => {
    playWorkout(member, workout, { day: SATURDAY });
    expect(findLatestMissedWorkout(member.state, getDate(SATURDAY), catalog).item.id).not.toBe(item.id);
  });

  it.each(['before', 'after'])(
    'earns points only on Saturday if another device’s tick arrives %s it',
    (order) => {
      const seenState = member.state;
      const steps = [
        () => member.applyAction(createTickAction(getDate(FRIDAY), item, true), { day: SATURDAY }),
        () => playWorkout(member, workout, { day: SATURDAY, seenState }),
      ];
      (order === 'before' ? steps : steps.reverse()).forEach((runStep) => runStep());
      expect(listPoints([FRIDAY, SATURDAY])).toEqual([0, 20]);
    },
  );

  it('leaves Friday the minutes that she played on Friday', () => {
    playWorkout(member, workout, { day: FRIDAY, minutes: 5 });
    playWorkout(member, workout, { day: SATURDAY });
    expect(listPoints([FRIDAY, SATURDAY])).toEqual([5, 20]);
  });

  it('stays open on Friday, with its minutes, after under half', () => {
    playWorkout(member, workout, { day: SATURDAY, minutes: 5 });
    expect([getWorkoutItem(member, FRIDAY), getPartialMinutes(member.state, item.id, workout)]).toEqual([
      item,
      5,
    ]);
  });

  it('returns to Friday when its log is removed', () => {
    removeLog(SATURDAY, playWorkout(member, workout, { day: SATURDAY }));
    expect([FRIDAY, SATURDAY].map((day) => member.listItems(day, 'workout'))).toEqual([[item], []]);
  });
});

describe('Friday’s workout played on Thursday', () => {
  it('leaves Friday, also after a replan', () => {
    playWorkout(member, workout, { day: 3 });
    updateProfile(member, { minutesPerDay: 15 }, { day: 3 });
    expect(countWorkouts(member, [3, FRIDAY])).toEqual([1, 0]);
  });

  it('does not return if it has become unsafe when its log is removed', () => {
    const logId = playWorkout(member, workout, { day: 3 });
    updateProfile(member, { pregnancyStatus: 'pregnant' }, { day: 3 });
    removeLog(3, logId);
    const items = [3, FRIDAY].flatMap((day) => member.listItems(day, 'workout'));
    expect(items.map(({ refId }) => refId)).not.toContain(workout.id);
  });

  it('returns to Friday when its log is removed', () => {
    removeLog(3, playWorkout(member, workout, { day: 3 }));
    expect(getWorkout(member, FRIDAY)).toEqual(workout);
  });
});

describe('last week’s review', () => {
  const readReview = () => getWeeklyReview(member.summary, getDate(0));

  it('is unchanged when she plays its missed workout', () => {
    const expected = readReview();
    playWorkout(member, workout, { day: NEXT_TUESDAY });
    expect(readReview()).toEqual(expected);
  });

  it('is unchanged when she then removes that log', () => {
    const expected = readReview();
    removeLog(NEXT_TUESDAY, playWorkout(member, workout, { day: NEXT_TUESDAY }));
    expect(readReview()).toEqual(expected);
  });
});

it('moves a workout that is unticked after a pause to its next weekday', () => {
  const firstItem = getWorkoutItem(member, 0);
  member.tickItem(0, 'workout');
  member.applyAction({ type: 'setPaused', isPaused: true });
  member.applyAction({ type: 'setPaused', isPaused: false }, { day: 3 });
  member.applyAction(createTickAction(getDate(0), firstItem, false), { day: 3 });
  expect([0, 7].map((day) => member.listItems(day, 'workout'))).toEqual([[], [firstItem]]);
});

it('drops index entries that are over 28 days old', () => {
  member.tickItem(0, 'workout');
  member.applyAction({ type: 'startProgram', programId: 'steady-start' }, { day: 40 });
  member.tickItem(40, 'workout');
  expect(member.summary.attemptDates).toMatchObject([{ date: getDate(40) }]);
});
