import {
  ADOPT_NO_WINE,
  ADOPT_WALK,
  createHabitTickPayload,
  createMemberWithHabits,
  createMemberWithThreeKeptWeeks,
  tickHabitOnDays,
} from '@/test/support/habitActions';
import { getDate } from '@/test/support/localMember';

import { findById } from '../collections';
import { isReturningFromAbsence } from './absences';
import { listDueHabitItems } from './dueItems';
import { getHabitDayStatus, listOftenMissedWeekdays, listUsualWeekdays } from './insights';
import { findTwoMinuteHintHabit } from './recovery';
import { getHabitRuns } from './runs';
import { getHabitStrength, listHabitStrengths } from './strength';
import { getWeeklyReview } from '../review/weeklyReview';

const listDays = (dayCount) => Array.from({ length: dayCount }, (_, day) => day);
const getStrength = (member, habitId, day) => getHabitStrength(member.summary, habitId, getDate(day));

/** The strength after `steps`, each 1 for done or 0 for missed. */
function computeExpectedStrength(dueDaysPerWeek, steps) {
  const retention = 0.5 ** (7 / dueDaysPerWeek / 13);
  return steps.reduce((strength, done) => strength * retention + done * (1 - retention), 0);
}

describe('after three weeks kept as planned', () => {
  const member = createMemberWithThreeKeptWeeks();
  const { summary } = member;
  const today = getDate(21);

  describe.each([
    ['water', 7, { current: 21, best: 21, unit: 'day' }],
    ['walk', 3, { current: 3, best: 3, unit: 'week' }],
    ['no-wine', 4, { current: 12, best: 12, unit: 'day' }],
  ])('the %s habit', (habitId, dueDaysPerWeek, runs) => {
    const habit = findById(summary.habits, habitId);

    it('has the strength of 21 daily ticks', () => {
      expect(getStrength(member, habitId, 21)).toBeCloseTo(1 - 0.5 ** (21 / 13), 10);
    });

    it('has an unbroken run', () => {
      expect(getHabitRuns(summary, habit, today)).toEqual(runs);
    });

    it('has no missed day in its calendar', () => {
      expect(listDays(21).map((day) => getHabitDayStatus(summary, habit, getDate(day)))).not.toContain(
        'plain',
      );
    });

    it('has no often-missed weekday', () => {
      expect(listOftenMissedWeekdays(summary, habit, today)).toEqual([]);
    });

    it('is complete in the review', () => {
      expect(getWeeklyReview(summary, getDate(14)).habits).toContainEqual(
        expect.objectContaining({
          habit,
          tickCount: dueDaysPerWeek,
          dayCount: dueDaysPerWeek,
          percent: 67,
          change: 14,
        }),
      );
    });
  });

  it('no day has a due habit that is not done', () => {
    const dueItems = listDays(21).flatMap((day) => listDueHabitItems(summary, member.readDay(day)));
    expect(dueItems.map(({ done }) => done)).toEqual(Array(42).fill(true));
  });

  it('the usual weekdays of the weekly habit are those that she ticked', () => {
    expect(listUsualWeekdays(summary, findById(summary.habits, 'walk'), today)).toEqual([
      'mon',
      'wed',
      'sat',
    ]);
  });
});

describe('a weekly schedule', () => {
  it('prorates the target of the week of adoption', () => {
    const member = createMemberWithHabits();
    member.applyAction(ADOPT_WALK, { day: 2 });
    tickHabitOnDays(member, 'walk', [3]);
    expect(getStrength(member, 'walk', 7)).toBeCloseTo(computeExpectedStrength(3, [1, 0]), 10);
  });

  it('counts a backdated tick in the week of its date', () => {
    const member = createMemberWithHabits(ADOPT_WALK);
    tickHabitOnDays(member, 'walk', [0, 2]);
    member.applyAction(createHabitTickPayload('walk', 6), { day: 9 });
    expect(getStrength(member, 'walk', 9)).toBeCloseTo(computeExpectedStrength(3, [1, 1, 1]), 10);
  });

  it('counts a tick on a paused day, and no miss in a paused week', () => {
    const member = createMemberWithHabits(ADOPT_WALK);
    member.applyAction({ type: 'setPaused', isPaused: true });
    tickHabitOnDays(member, 'walk', [3]);
    expect(getStrength(member, 'walk', 21)).toBeCloseTo(computeExpectedStrength(3, [1]), 10);
  });

  it('is due only when the week has no spare day', () => {
    const member = createMemberWithHabits(ADOPT_WALK);
    tickHabitOnDays(member, 'walk', [0]);
    const isDue = (day) => listDueHabitItems(member.summary, member.readDay(day)).length > 0;
    expect([1, 2, 3, 4, 5, 6].filter(isDue)).toEqual([5, 6]);
  });

  it.each([
    [[0, 2, 4], undefined],
    [[0, 5], 'walk'],
  ])('after ticks on days %j has the two-minute hint on %s', (days, habitId) => {
    const member = createMemberWithHabits(ADOPT_WALK);
    tickHabitOnDays(member, 'walk', days);
    expect(findTwoMinuteHintHabit(member.summary, member.readDay(7), getDate(7))?.id).toBe(habitId);
  });

  it('reports a fourth tick as extra in the review', () => {
    const member = createMemberWithHabits(ADOPT_WALK);
    tickHabitOnDays(member, 'walk', [0, 2, 4, 6]);
    expect(getWeeklyReview(member.summary, getDate(0)).habits).toMatchObject([
      { tickCount: 3, dayCount: 3, extraCount: 1 },
    ]);
  });
});

describe('a weekdays schedule', () => {
  it('gives points and no strength for a tick on another weekday', () => {
    const member = createMemberWithHabits(ADOPT_NO_WINE);
    tickHabitOnDays(member, 'no-wine', [5]);
    expect([member.readDay(5).points, getStrength(member, 'no-wine', 6)]).toEqual([2, 0]);
  });

  it('does not count its three unscheduled days as an absence', () => {
    const member = createMemberWithHabits(ADOPT_NO_WINE);
    tickHabitOnDays(member, 'no-wine', [0, 1, 2, 3]);
    expect(isReturningFromAbsence(member.summary, getDate(7))).toBe(false);
  });
});

it('gives no two-minute hint after a miss of a habit to avoid', () => {
  const member = createMemberWithHabits(ADOPT_NO_WINE);
  expect(findTwoMinuteHintHabit(member.summary, member.readDay(1), getDate(1))).toBeUndefined();
});

it('leaves the strengths of earlier days unchanged when the schedule changes', () => {
  const member = createMemberWithHabits(ADOPT_WALK);
  tickHabitOnDays(member, 'walk', [0, 2, 8]);
  const listPastStrengths = () => listHabitStrengths(member.summary, 'walk', getDate(20)).slice(0, 10);
  const strengths = listPastStrengths();
  member.applyAction(
    { type: 'editHabit', habitId: 'walk', changes: { schedule: { kind: 'daily' } } },
    { day: 10 },
  );
  expect(listPastStrengths()).toEqual(strengths);
});
