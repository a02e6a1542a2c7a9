import { createLocalMember, getDate } from '@/test/support/localMember';
import { moveWorkout } from '@/test/support/planActions';

import { getWeeklyReview, hasReview, listReviewWeekStarts } from './weeklyReview';

it('appears on the Monday after her first week', () => {
  const { summary } = createLocalMember();
  expect([6, 7, 14].map((day) => listReviewWeekStarts(summary, getDate(day)))).toEqual([
    [],
    [getDate(0)],
    [getDate(7), getDate(0)],
  ]);
});

it.each([
  ['Thursday', 3, [getDate(0)]],
  ['Friday', 4, []],
  ['Sunday', 6, []],
])('covers the week of a %s joining only if she had 4 days of it', (_weekday, joinedDay, weekStarts) => {
  const summary = { ...createLocalMember().summary, joinedDate: getDate(joinedDay) };
  expect(listReviewWeekStarts(summary, getDate(7))).toEqual(weekStarts);
  expect(hasReview(summary, getDate(0), getDate(7))).toBe(weekStarts.length > 0);
});

it('counts the planned workouts of a week in a long absence', () => {
  const member = createLocalMember();
  member.applyAction({ type: 'startProgram', programId: 'steady-start' }, { day: 70 });
  expect(getWeeklyReview(member.summary, getDate(21)).plannedCount).toBe(4);
});

it('totals the week, and leaves the next Monday out', () => {
  const member = createLocalMember();
  member.applyAction(
    { type: 'logActivity', date: getDate(1), logId: 'walk', title: 'Walk', minutes: 40, startedAt: null },
    { day: 1 },
  );
  [5, 6, 7].forEach((day) => member.tickItem(day, 'habit'));
  expect(getWeeklyReview(member.summary, getDate(0))).toMatchObject({
    plannedCount: 3,
    plannedDoneCount: 0,
    minutes: 40,
    points: 44,
    habits: [
      { tickCount: 2, percent: 10, change: 10 },
      { tickCount: 0, change: 0 },
    ],
  });
});

it('counts a habit only on unpaused days', () => {
  const member = createLocalMember();
  member.applyAction({ type: 'setPaused', isPaused: true }, { day: 3 });
  expect(getWeeklyReview(member.summary, getDate(0)).habits).toMatchObject([
    { dayCount: 3 },
    { dayCount: 3 },
  ]);
});

it.each([
  ['the same week', 5],
  ['the next week', 7],
])('counts a missed workout once when she picks it up in %s', (_name, day) => {
  const member = createLocalMember();
  moveWorkout(member, 4, day, { day });
  expect(getWeeklyReview(member.summary, getDate(0)).plannedCount).toBe(3);
});
