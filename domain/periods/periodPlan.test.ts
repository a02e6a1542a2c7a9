import { catalog } from '@/test/support/catalog';
import { createLocalAction, createLocalMember, getDate } from '@/test/support/localMember';
import { buildCancelPeriod, buildSavePeriod } from '@/test/support/periodActions';
import { getWorkout, moveWorkout, swapWorkout } from '@/test/support/planActions';

import { sumBy } from '../collections';
import { getHabitStrength } from '../habits/strength';
import { planReminders } from '../reminders';
import { getSuggestion } from '../review/suggestion';
import { getWeeklyReview } from '../review/weeklyReview';
import { getCurrentStreak } from '../rewards/streak';
import { findEffortOffer } from '../schedule/effortOffer';

const TRAINING_DAYS = { mon: null, wed: null, fri: null };
const LIFTER = {
  goals: ['buildMuscle'],
  level: 'advanced',
  places: ['gym'],
  equipment: ['dumbbells'],
  minutesPerDay: 60,
  trainingDays: TRAINING_DAYS,
};
const MEMBERS = [
  ['an advanced lifter', LIFTER],
  ['an endurance member', { ...LIFTER, goals: ['endurance'], level: 'intermediate' }],
  [
    'a beginner with limits',
    { minutesPerDay: 10, limits: ['knees', 'wrists', 'lowerBack'], trainingDays: TRAINING_DAYS },
  ],
  ['a pregnant member', { ...LIFTER, pregnancyStatus: 'pregnant', dueDate: getDate(150) }],
  [
    'a member after a caesarean',
    { ...LIFTER, pregnancyStatus: 'postnatal', birthDate: getDate(-14), hadCaesarean: true },
  ],
];
const SECOND_WEEK = [7, 8, 9, 10, 11, 12, 13];
const dumbbellWorkout = catalog.workouts.list().find(({ style }) => style === 'dumbbell');

const listWorkouts = (member, day) =>
  member.listItems(day, 'workout').map(({ refId }) => catalog.workouts.find(refId));
const listWorkoutDays = (member, days) => days.filter((day) => listWorkouts(member, day).length > 0);
const getLongestDayMinutes = (member) =>
  Math.max(...SECOND_WEEK.map((day) => sumBy(listWorkouts(member, day), ({ minutes }) => minutes)));

function createMemberWithPeriod(kind, fromDay, toDay, answers = LIFTER) {
  const member = createLocalMember(answers);
  member.applyAction(buildSavePeriod(kind, fromDay, toDay));
  return member;
}

describe.each(MEMBERS)('%s', (_, answers) => {
  describe.each([
    ['away', 20],
    ['lowEnergy', 15],
  ])('in a week of kind %s', (kind, maxMinutes) => {
    const member = createMemberWithPeriod(kind, 7, 13, answers);

    it('trains on her own days', () => {
      expect(listWorkoutDays(member, SECOND_WEEK)).toEqual([7, 9, 11]);
    });

    it(`has at most ${maxMinutes} minutes a day`, () => {
      expect(getLongestDayMinutes(member)).toBeLessThanOrEqual(maxMinutes);
    });

    it('needs no equipment', () => {
      expect(
        SECOND_WEEK.flatMap((day) => listWorkouts(member, day)).flatMap(({ equipment }) => equipment),
      ).toEqual([]);
    });
  });

  it('has only walks, mobility and recovery on low-energy days', () => {
    const member = createMemberWithPeriod('lowEnergy', 7, 13, answers);
    const isGentle = ({ style, purpose }) =>
      style === 'walking' || ['mobility', 'recovery'].includes(purpose);
    expect(
      SECOND_WEEK.flatMap((day) => listWorkouts(member, day)).filter((workout) => !isGentle(workout)),
    ).toEqual([]);
  });
});

it.each(['away', 'lowEnergy', 'pause'])('restores her plan when a coming %s period is cancelled', (kind) => {
  const member = createMemberWithPeriod(kind, 2, 9);
  member.applyAction(buildCancelPeriod(kind));
  expect(member.state.days).toEqual(createLocalMember(LIFTER).state.days);
});

it('applies a period that lay beyond the schedule when she saved it', () => {
  const member = createMemberWithPeriod('away', 21, 21);
  member.applyAction({ type: 'openDay' }, { day: 21 });
  expect(listWorkouts(member, 21)).toMatchObject([{ equipment: [] }]);
});

describe('a dumbbell workout on an away date', () => {
  it('stays if she swapped it in after saving the period', () => {
    const member = createMemberWithPeriod('away', 2, 4);
    swapWorkout(member, 2, dumbbellWorkout.id);
    expect(getWorkout(member, 2).id).toBe(dumbbellWorkout.id);
  });

  it('is replaced if she swapped it in before', () => {
    const member = createLocalMember(LIFTER);
    swapWorkout(member, 2, dumbbellWorkout.id);
    member.applyAction(buildSavePeriod('away', 2, 4));
    expect(getWorkout(member, 2).equipment).toEqual([]);
  });

  it('is replaced if she moved it there before', () => {
    const member = createLocalMember(LIFTER);
    moveWorkout(member, 0, 1);
    member.applyAction(buildSavePeriod('away', 1, 1));
    expect(getWorkout(member, 1).equipment).toEqual([]);
  });
});

describe('a dated pause', () => {
  const createPausedMember = (toDay) => {
    const member = createMemberWithPeriod('pause', 1, toDay);
    member.tickItem(0, 'habit');
    return member;
  };

  it.each([2, 3, 4, 5, 6])('through day %i leaves her workouts on her weekdays', (toDay) => {
    expect(listWorkoutDays(createPausedMember(toDay), SECOND_WEEK)).toEqual([7, 9, 11]);
  });

  it('has no workouts', () => {
    expect(listWorkoutDays(createPausedMember(4), [1, 2, 3, 4])).toEqual([]);
  });

  it('keeps her streak only through its last date', () => {
    const { summary } = createPausedMember(4);
    expect([5, 6].map((day) => getCurrentStreak(summary, getDate(day)))).toEqual([1, 0]);
  });

  it('keeps her habit strength', () => {
    const { summary } = createPausedMember(4);
    const getStrength = (day) => getHabitStrength(summary, summary.history[0].habitIds[0], getDate(day));
    expect(getStrength(5)).toBe(getStrength(1));
  });

  it('of three weeks has her next reminders on the day after it', () => {
    const [firstReminder] = planReminders(
      createPausedMember(20).state,
      createLocalAction({}, { day: 1 }),
      catalog,
    );
    expect(firstReminder).toMatchObject({ kind: 'workout', date: getDate(21) });
  });
});

it('suggests no change after a week that was mostly away', () => {
  const { state, summary } = createMemberWithPeriod('away', 1, 4);
  expect(getSuggestion(state, getWeeklyReview(summary, getDate(0)), getDate(7), catalog).kind).toBe(
    'lighterWeek',
  );
});

it('offers no harder week for the ratings of low-energy workouts', () => {
  const member = createMemberWithPeriod('lowEnergy', 0, 2);
  for (const day of [0, 2]) {
    member.tickItem(day, 'workout');
    const logId = member.readDay(day).workoutLogs[0].id;
    member.applyAction({ type: 'rateEffort', date: getDate(day), logId, effort: 1 }, { day });
  }
  expect(findEffortOffer(member.state, getDate(3), catalog)).toBeNull();
});
