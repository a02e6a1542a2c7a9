import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { moveWorkout } from '@/test/support/planActions';

import { getSuggestion } from './suggestion';
import { findWeeklyWin, getWeeklyReview, listReviewWeekStarts } from './weeklyReview';

function reviewFirstWeek(answers, workoutDays) {
  const member = createLocalMember(answers);
  workoutDays.forEach((day) => member.tickItem(day, 'workout'));
  const review = getWeeklyReview(member.summary, getDate(0));
  return { review, suggestion: getSuggestion(member.summary, review, getDate(7), catalog) };
}

it('appears on the Monday after her first week', () => {
  const { summary } = createLocalMember();
  expect([6, 7, 14].map((day) => listReviewWeekStarts(summary, getDate(day)))).toEqual([
    [],
    [getDate(0)],
    [getDate(7), getDate(0)],
  ]);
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

function reviewWeekPausedFrom(day) {
  const member = createLocalMember();
  member.applyAction({ type: 'setPaused', isPaused: true }, { day });
  return { summary: member.summary, review: getWeeklyReview(member.summary, getDate(0)) };
}

it('counts a habit only on unpaused days', () => {
  expect(reviewWeekPausedFrom(3).review.habits).toMatchObject([{ dayCount: 3 }, { dayCount: 3 }]);
});

it('suggests resuming after a paused week', () => {
  const { summary, review } = reviewWeekPausedFrom(0);
  expect(getSuggestion(summary, review, getDate(7), catalog).actions).toEqual([
    { type: 'setPaused', isPaused: false },
  ]);
});

it('suggests no change after a paused week once she has resumed', () => {
  const member = createLocalMember();
  member.applyAction({ type: 'setPaused', isPaused: true });
  member.applyAction({ type: 'setPaused', isPaused: false }, { day: 7 });
  const review = getWeeklyReview(member.summary, getDate(0));
  expect(getSuggestion(member.summary, review, getDate(7), catalog)).toMatchObject({
    kind: 'easeBack',
    actions: [],
  });
});

it.each([
  ['the same week', 5],
  ['the next week', 7],
])('counts a missed workout once when she picks it up in %s', (_name, day) => {
  const member = createLocalMember();
  moveWorkout(member, 4, day, { day });
  expect(getWeeklyReview(member.summary, getDate(0)).plannedCount).toBe(3);
});

it('names doing every workout as the win', () => {
  expect(findWeeklyWin(reviewFirstWeek({}, [0, 2, 4]).review)).toEqual({ kind: 'allWorkouts', count: 3 });
});

it.each([
  [
    'shorter workouts when she missed most',
    { minutesPerDay: 30 },
    [0],
    { kind: 'shorterWorkouts', subject: 20 },
  ],
  ['no shorter workouts when hers took 10 minutes', { minutesPerDay: 15 }, [], { kind: 'movementHabit' }],
  ['longer workouts when she did all', {}, [0, 2, 4], { kind: 'longerWorkouts', subject: 30 }],
  ['a movement habit when workouts cannot be shorter', { minutesPerDay: 10 }, [], { kind: 'movementHabit' }],
  ['no longer workouts in pregnancy', { pregnancyStatus: 'pregnant' }, [0, 2, 4], { kind: 'movementHabit' }],
])('suggests %s', (_name, answers, workoutDays, expected) => {
  expect(reviewFirstWeek(answers, workoutDays).suggestion).toMatchObject(expected);
});
