import { createLocalMember, getDate } from '@/test/support/localMember';
import { buildCancelPeriod, buildSavePeriod } from '@/test/support/periodActions';
import { getVisibleState } from '@/test/support/visibleState';

import { findPeriodOn, listEditablePeriods } from './periods';

const DAYS = [...Array(12).keys()];
const RESUME = { type: 'setPaused', isPaused: false };

/** Applies each `[payload, day]` in the order given. */
function createMemberAfter(...steps) {
  const member = createLocalMember();
  steps.forEach(([payload, day = 0]) => member.applyAction(payload, { day }));
  return member;
}

function listDaysOfKind({ summary }, kind) {
  return DAYS.filter((day) => findPeriodOn(summary, getDate(day))?.kind === kind);
}

describe.each(['away', 'lowEnergy', 'pause'])('a period of kind %s', (kind) => {
  const save = [buildSavePeriod(kind, 2, 5)];

  it('covers its first through its last date', () => {
    expect(listDaysOfKind(createMemberAfter(save), kind)).toEqual([2, 3, 4, 5]);
  });

  it('covers no date if it is cancelled before it begins', () => {
    expect(listDaysOfKind(createMemberAfter(save, [buildCancelPeriod(kind), 1]), kind)).toEqual([]);
  });

  it('keeps its past dates if it is cancelled while it runs', () => {
    expect(listDaysOfKind(createMemberAfter(save, [buildCancelPeriod(kind), 4]), kind)).toEqual([2, 3]);
  });

  it('keeps its past dates if it is moved while it runs', () => {
    expect(listDaysOfKind(createMemberAfter(save, [buildSavePeriod(kind, 7, 8), 4]), kind)).toEqual([
      2, 3, 7, 8,
    ]);
  });

  it('is listed once after an edit', () => {
    const { summary } = createMemberAfter(save, [buildSavePeriod(kind, 4, 8), 4]);
    expect(listEditablePeriods(summary, getDate(4))).toMatchObject([{ id: kind, toDate: getDate(8) }]);
  });

  it('is not editable after its last date', () => {
    expect(listEditablePeriods(createMemberAfter(save).summary, getDate(6))).toEqual([]);
  });

  it('gives the same days whichever of an edit and a later cancellation arrives first', () => {
    const edit = [buildSavePeriod(kind, 1, 9), 1];
    const cancel = [buildCancelPeriod(kind), 3];
    const reordered = createMemberAfter(save, cancel, edit);
    expect(listDaysOfKind(reordered, kind)).toEqual([1, 2]);
    expect(getVisibleState(reordered.state).days).toEqual(
      getVisibleState(createMemberAfter(save, edit, cancel).state).days,
    );
  });
});

it('gives an overlapping date to the pause, then to low energy', () => {
  const member = createMemberAfter(
    [buildSavePeriod('pause', 3, 3)],
    [buildSavePeriod('lowEnergy', 2, 3)],
    [buildSavePeriod('away', 1, 4)],
  );
  expect([1, 2, 3, 4].map((day) => findPeriodOn(member.summary, getDate(day)).kind)).toEqual([
    'away',
    'lowEnergy',
    'pause',
    'away',
  ]);
});

describe.each([RESUME, { type: 'startProgram', programId: 'full-strength' }])('$type', (resumption) => {
  it('ends a running pause', () => {
    expect(
      listDaysOfKind(createMemberAfter([buildSavePeriod('pause', 1, 6)], [resumption, 3]), 'pause'),
    ).toEqual([1, 2]);
  });

  it('leaves a coming pause', () => {
    expect(
      listDaysOfKind(createMemberAfter([buildSavePeriod('pause', 5, 6)], [resumption, 3]), 'pause'),
    ).toEqual([5, 6]);
  });
});

it('lets her give an end date to a pause made by setPaused', () => {
  const member = createMemberAfter([{ type: 'setPaused', isPaused: true }, 1]);
  const [{ id }] = listEditablePeriods(member.summary, getDate(2));
  member.applyAction(buildSavePeriod('pause', 2, 3, id), { day: 2 });
  expect(listDaysOfKind(member, 'pause')).toEqual([1, 2, 3]);
});

it.each([
  ['a past first date', buildSavePeriod('pause', 1, 4)],
  ['a last date before the first', buildSavePeriod('away', 5, 4)],
  ['a date over a year ahead', buildSavePeriod('away', 5, 368)],
  ['no last date for a kind other than pause', buildSavePeriod('lowEnergy', 5, null)],
])('refuses %s', (_, payload) => {
  expect(createLocalMember().tryAction(payload, { day: 2 })).toBe('invalidPeriodDates');
});
