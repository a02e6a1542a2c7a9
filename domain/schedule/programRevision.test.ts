import { catalog, createTestCatalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { getPercentComplete } from './enrollment';
import { getAdherencePercent } from './programOverview';
import { createTickAction } from '../actions/payloads';

const program = catalog.programs.find(createLocalMember().summary.enrollment.programId);
const PROGRAM_DAYS = program.weeks * 7;

function republishProgram(changes) {
  return createTestCatalog({ programs: [{ ...program, ...changes }] }, 'republished');
}

const lastWeekDays = program.days.filter(({ week }) => week === program.weeks);
const shorterCatalog = republishProgram({
  weeks: program.weeks - 1,
  days: program.days.filter(({ week }) => week < program.weeks),
});
const longerCatalog = republishProgram({
  weeks: program.weeks + 1,
  days: [...program.days, ...lastWeekDays.map((day) => ({ ...day, week: day.week + 1 }))],
});
const shiftedCatalog = republishProgram({
  days: program.days.map((programDay) => ({ ...programDay, day: (programDay.day % 7) + 1 })),
});

/** Opens each day from `fromDay` up to, but not including, `toDay`, and ticks its workout. */
function tickEveryWorkout(member, fromDay, toDay, publishedCatalog) {
  for (let day = fromDay; day < toDay; day += 1) {
    member.applyAction({ type: 'openDay' }, { day, catalog: publishedCatalog });
    if (member.listItems(day, 'workout').length > 0)
      member.tickItem(day, 'workout', { catalog: publishedCatalog });
  }
}

describe.each([
  ['a week shorter', shorterCatalog],
  ['a week longer', longerCatalog],
  ['with its workouts on other days', shiftedCatalog],
])('a program republished %s in her second week', (_name, republishedCatalog) => {
  const endDay = PROGRAM_DAYS + 8;
  let member;

  beforeAll(() => {
    member = createLocalMember();
    tickEveryWorkout(member, 0, 10, catalog);
    tickEveryWorkout(member, 10, endDay, republishedCatalog);
  });

  it('ends at 100% when she does every workout', () => {
    expect(getPercentComplete(member.summary.enrollment)).toBe(100);
  });

  it('shows her coach an adherence of 100%', () => {
    expect(getAdherencePercent(member.summary, getDate(endDay), republishedCatalog)).toBe(100);
  });
});

it('takes the length of a program that is republished while she is on it', () => {
  const member = createLocalMember();
  member.applyAction({ type: 'openDay' }, { day: 1, catalog: longerCatalog });
  expect(member.summary.enrollment.weeks).toBe(program.weeks + 1);
});

it('adds no workout to a completed program that is republished longer', () => {
  const member = createLocalMember();
  member.applyAction({ type: 'openDay' }, { day: PROGRAM_DAYS, catalog: longerCatalog });
  expect(member.listItems(PROGRAM_DAYS, 'workout')).toEqual([]);
});

describe('a withdrawn workout that a phone with the earlier catalogue ticks', () => {
  const day = PROGRAM_DAYS - 7;
  let member;

  beforeAll(() => {
    member = createLocalMember();
    const [item] = member.listItems(day, 'workout');
    member.applyAction({ type: 'openDay' }, { day, catalog: shorterCatalog });
    member.applyAction(createTickAction(getDate(day), item, true), { day, catalog: shorterCatalog });
  });

  it('is logged', () => {
    expect(member.readDay(day).workoutLogs).toHaveLength(1);
  });

  it('does not count towards the percentage', () => {
    expect(getPercentComplete(member.summary.enrollment)).toBe(0);
  });
});
