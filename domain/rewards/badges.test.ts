import { catalog } from '@/test/support/catalog';
import { createLocalMember } from '@/test/support/localMember';

import { awardBadges } from './badges';
import { WORKOUT_STYLES } from '../catalog/vocabulary';
import { EMPTY_DIGEST } from '../member/history';

const { summary: newSummary } = createLocalMember();
const createDays = (dayCount, figures) =>
  Array.from({ length: dayCount }, () => ({ ...EMPTY_DIGEST, ...figures }));

/** The fewest ticks in a row whose strength shows as each published percentage. */
const TICKS_BY_PERCENT = { 25: 6, 50: 13, 80: 30, 95: 55 };

/** For each rule, the summary fields that reach `threshold`, or fall short of it by `shortfall`. */
const FIELD_BUILDERS = {
  workouts: (threshold, shortfall) => ({ history: createDays(threshold - shortfall, { workoutCount: 1 }) }),
  streak: (threshold, shortfall) => ({
    history: [
      ...createDays(threshold - shortfall, { mealCount: 1 }),
      EMPTY_DIGEST,
      ...createDays(1, { mealCount: 1 }),
    ],
  }),
  minutes: (threshold, shortfall) => ({ history: createDays(1, { workoutMinutes: threshold - shortfall }) }),
  variety: (threshold, shortfall) => ({
    history: createDays(2, { styles: WORKOUT_STYLES.slice(0, threshold - shortfall) }),
  }),
  habitStrength: (threshold, shortfall) => ({
    history: createDays(TICKS_BY_PERCENT[threshold] - shortfall, { habitIds: [newSummary.habits[0].id] }),
  }),
  meditations: (threshold, shortfall) => ({
    history: createDays(threshold - shortfall, { meditationCount: 1 }),
  }),
  meals: (threshold, shortfall) => ({ history: createDays(threshold - shortfall, { mealCount: 1 }) }),
  programs: (threshold, shortfall) => ({ finishedProgramIds: Array(threshold - shortfall).fill('program') }),
  comebacks: (threshold, shortfall) => ({
    history: Array(threshold - shortfall + 1)
      .fill([...createDays(1, { mealCount: 1 }), ...createDays(3, {})])
      .flat(),
  }),
  records: (threshold, shortfall) => ({
    strengthDigests: { 2027: { setCount: 0, improvementCount: threshold - shortfall, boundaryScores: {} } },
  }),
  sets: (threshold, shortfall) => ({
    strengthDigests: {
      2027: { setCount: 1, improvementCount: 0, boundaryScores: {} },
      2028: { setCount: threshold - shortfall - 1, improvementCount: 0, boundaryScores: {} },
    },
  }),
};

describe.each(catalog.badges.list())('$id', ({ id, rule, threshold }) => {
  const isAwarded = (shortfall) =>
    awardBadges({ ...newSummary, ...FIELD_BUILDERS[rule](threshold, shortfall) }, catalog, 0).badges.some(
      (badge) => badge.id === id,
    );

  it('stays locked just below its threshold', () => expect(isAwarded(1)).toBe(false));
  it('is awarded at its threshold', () => expect(isAwarded(0)).toBe(true));
});

it('awards a badge once, with the time of the action that earned it', () => {
  const member = createLocalMember();
  [0, 2].forEach((day) => member.tickItem(day, 'workout'));
  expect(member.summary.badges).toEqual([
    { id: 'first-workout', earnedAt: Date.parse('2027-01-04T14:00Z'), isAnnounced: false },
  ]);
});

it.each([
  [1, false],
  [0, true],
])('counts a program that ends %d workouts short of half as finished: %s', (shortfall, expected) => {
  const member = createLocalMember();
  const { weeks, plannedWorkoutCount } = member.summary.enrollment;
  const workoutDays = Array.from({ length: weeks * 7 }, (_, day) => day).filter(
    (day) => member.listItems(day, 'workout').length > 0,
  );
  workoutDays
    .slice(0, Math.ceil(plannedWorkoutCount / 2) - shortfall)
    .forEach((day) => member.tickItem(day, 'workout'));
  member.applyAction({ type: 'openDay' }, { day: weeks * 7 });
  expect(member.summary.badges.some(({ id }) => catalog.badges.find(id).rule === 'programs')).toBe(expected);
});

it.each([
  [['mon', 'fri'], false],
  [['mon', 'tue', 'wed', 'thu', 'fri'], true],
])('counts Friday as a comeback from Monday if her habits are due on %j: %s', (weekdays, expected) => {
  const member = createLocalMember({ trainingDays: { mon: null, fri: null } });
  for (const { id } of member.summary.habits) {
    member.applyAction({
      type: 'editHabit',
      habitId: id,
      changes: { schedule: { kind: 'weekdays', weekdays } },
    });
  }
  [0, 4].forEach((day) => member.tickItem(day, 'workout'));
  expect(member.summary.badges.some(({ id }) => catalog.badges.find(id).rule === 'comebacks')).toBe(expected);
});
