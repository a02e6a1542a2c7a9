import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { isReturningFromAbsence } from './absences';
import { findHabitOffer, listOftenMissedWeekdays } from './insights';
import { habitPlanSchema } from './plan';
import { getHabitRuns } from './runs';
import { habitSettingsSchema } from './settings';
import { getHabitPercent } from './strength';

function createMemberWithTicks(days) {
  const member = createLocalMember();
  for (const day of days) {
    member.summary.habits.forEach(({ id }) =>
      member.applyAction({ type: 'tickHabit', date: getDate(day), habitId: id, done: true }, { day }),
    );
  }
  return member;
}

const listDays = (dayCount) => Array.from({ length: dayCount }, (_, day) => day);

it.each([
  [9, false],
  [10, true],
])('after %d days in a row, offers the program’s next habit: %s', (dayCount, isOffered) => {
  const { summary } = createMemberWithTicks(listDays(dayCount));
  const expectedId = isOffered ? catalog.programs.find(summary.enrollment.programId).habitIds[2] : undefined;
  expect(findHabitOffer(summary, getDate(dayCount), catalog)?.id).toBe(expectedId);
});

it('refuses a ninth habit', () => {
  const member = createLocalMember();
  const reasons = listDays(7).map((index) =>
    member.tryAction({ type: 'adoptHabit', habitId: `own-${index}`, customTitle: `Habit ${index}` }),
  );
  expect(reasons).toEqual([...Array(6).fill(undefined), 'tooManyHabits']);
});

it('keeps the history of a dropped habit', () => {
  const member = createMemberWithTicks(listDays(13));
  const habitId = member.summary.habits[0].id;
  member.applyAction({ type: 'dropHabit', habitId }, { day: 13 });
  expect([
    member.listItems(13, 'habit').length,
    getHabitPercent(member.summary, habitId, getDate(13)),
  ]).toEqual([1, 50]);
});

it('refuses a tick of a habit that she never had', () => {
  expect(
    createLocalMember().tryAction({
      type: 'tickHabit',
      date: getDate(0),
      habitId: 'constructor',
      done: true,
    }),
  ).toBe('itemNotFound');
});

it('counts the current and the best run', () => {
  const { summary } = createMemberWithTicks([0, 1, 2, 4, 5]);
  expect(getHabitRuns(summary, summary.habits[0], getDate(6))).toEqual({ current: 2, best: 3, unit: 'day' });
});

it('names the weekdays that she keeps missing, and not a single miss', () => {
  const { summary } = createMemberWithTicks(listDays(21).filter((day) => day % 7 !== 5 && day !== 1));
  expect(listOftenMissedWeekdays(summary, summary.habits[0], getDate(21))).toEqual(['sat']);
});

it('welcomes her back after three missed days, and not after two', () => {
  const { summary } = createMemberWithTicks([0]);
  expect([3, 4].map((day) => isReturningFromAbsence(summary, getDate(day)))).toEqual([false, true]);
});

it('drops the lead-in that she typed into her plan', () => {
  const plan = habitPlanSchema.parse({
    cue: ' After I  brush my teeth, ',
    routine: 'I’ll stretch.',
    fallback: 'i will do one',
  });
  expect(plan).toEqual({ cue: 'brush my teeth', routine: 'stretch', fallback: 'do one' });
});

it('allows a habit name of 60 characters, and not 61', () => {
  expect(
    [60, 61].map((length) => habitSettingsSchema.shape.title.safeParse('a'.repeat(length)).success),
  ).toEqual([true, false]);
});
