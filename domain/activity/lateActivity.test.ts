import { createLocalAction, createLocalMember, getDate } from '@/test/support/localMember';
import { getWorkout, swapWorkout } from '@/test/support/planActions';

import { getLocalDate } from '../dates';
import { getSessionStart } from './lateActivity';
import { getFirstOpenDate } from '../member/today';

const getMoment = (day, time) => createLocalAction({}, { day, time });
const FINISH_FOR_DAY_0 = {
  type: 'finishWorkout',
  logId: 'log',
  workoutId: 'walk-10',
  minutes: 10,
  heldDate: getDate(0),
};

it.each([
  [0, '00:30', 0],
  [1, '23:59', 1],
  [2, '00:00', 1],
  [2, '02:59', 1],
  [2, '03:00', 2],
])('on day %i at %s the first open date is day %i', (day, time, expectedDay) => {
  expect(getFirstOpenDate(createLocalMember().summary, getMoment(day, time))).toBe(getDate(expectedDay));
});

describe('a session started on day 1', () => {
  const member = createLocalMember();
  const CONTENT_IDS = { 'the workout of day 0': getWorkout(member, 0).id, 'an unplanned workout': 'walk-60' };

  it.each([
    ['00:30', 'the workout of day 0', false, 0],
    ['00:30', 'an unplanned workout', false, 1],
    ['02:59', 'an unplanned workout', true, 0],
    ['03:00', 'the workout of day 0', true, 1],
  ])(
    'at %s of %s with isFinishingYesterday %s is dated day %i',
    (time, content, isFinishingYesterday, expectedDay) => {
      const start = getSessionStart(
        member.state,
        { contentId: CONTENT_IDS[content], isFinishingYesterday },
        getMoment(1, time),
      );
      expect(getLocalDate(start)).toBe(getDate(expectedDay));
    },
  );
});

it('gives yesterday the points of a workout held on it at 02:59', () => {
  const member = createLocalMember();
  member.applyAction(FINISH_FOR_DAY_0, { day: 1, time: '02:59' });
  expect([0, 1].map((day) => member.readDay(day).points)).toEqual([10, 0]);
});

it('refuses a workout held on yesterday at 03:00', () => {
  expect(createLocalMember().tryAction(FINISH_FOR_DAY_0, { day: 1, time: '03:00' })).toBe('invalidAction');
});

it.each([
  ['02:59', undefined],
  ['03:00', 'dateNotPlannable'],
])('a swap of the previous date’s workout at %s has refusal reason %s', (time, reason) => {
  expect(swapWorkout(createLocalMember(), 0, 'walk-10', { day: 1, time })).toBe(reason);
});
