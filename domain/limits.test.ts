import { createLocalAction, createLocalMember, getDate } from '@/test/support/localMember';

import { parseAction } from './actions/schema';
import { createStamp } from './actions/stamp';
import {
  MAX_ATTEMPTED_ITEMS_PER_DAY,
  MAX_ENTRY_VERSIONS_PER_YEAR,
  MAX_PROGRESS_ENTRIES_PER_YEAR,
  MAX_TOGGLE_EVENTS,
} from './limits';
import { listProgressEntries } from './progress/entries';
import { getPercentComplete } from './schedule/enrollment';

const listIndexes = (count) => [...Array(count).keys()];

describe('an invented workout item id', () => {
  function createWorkoutTick(itemId) {
    return { type: 'tickWorkout', date: getDate(0), done: true, itemId, workoutId: 'full-body-foundations' };
  }

  it.each(['workout:invented', 'workout:enrollment:x', 'workout:enrollment:308', 'workout:enrollment:007'])(
    'is invalid if no program can have it: %s',
    (itemId) => {
      expect(() => parseAction(createLocalAction(createWorkoutTick(itemId)))).toThrow('invalidAction');
    },
  );

  it('adds nothing to the percentage if it names a rest day of her program', () => {
    const member = createLocalMember();
    member.applyAction(createWorkoutTick(`workout:${member.summary.enrollment.id}:1`));
    expect(getPercentComplete(member.summary.enrollment)).toBe(0);
  });

  it('is refused beyond the limit of items in a day', () => {
    const member = createLocalMember();
    for (const index of listIndexes(MAX_ATTEMPTED_ITEMS_PER_DAY))
      member.applyAction(createWorkoutTick(`workout:other-${index}:0`));
    expect(member.tryAction(createWorkoutTick('workout:extra:0'))).toBe('limitReached');
  });
});

describe('a paused member at the limit of toggle events', () => {
  let member;

  beforeEach(() => {
    member = createLocalMember();
    member.summary.pauseEvents = listIndexes(MAX_TOGGLE_EVENTS - member.summary.habits.length).map((at) => ({
      stamp: createStamp({ at, id: 'pause' }),
      date: getDate(0),
      isOn: true,
    }));
  });

  it('can resume', () => {
    member.applyAction({ type: 'setPaused', isPaused: false });
    expect(member.summary.enrollment.state).toBe('active');
  });

  it('can drop a habit', () => {
    member.applyAction({ type: 'dropHabit', habitId: member.summary.habits[0].id });
    expect(member.listItems(0, 'habit')).toHaveLength(1);
  });

  it('can tick after resuming', () => {
    member.applyAction({ type: 'setPaused', isPaused: false });
    member.tickItem(0, 'habit');
    expect(member.readDay(0).points).toBe(2);
  });

  it('cannot pause again after resuming', () => {
    member.applyAction({ type: 'setPaused', isPaused: false });
    expect(member.tryAction({ type: 'setPaused', isPaused: true })).toBe('limitReached');
  });
});

describe('the progress entries of a year', () => {
  function createSave(id) {
    const entry = { id, date: getDate(0), weightKg: 65, waistCm: null, hipsCm: null, photoIds: [], note: '' };
    return { type: 'saveProgressEntry', entry };
  }

  /** Stores a version for each id, oldest first. `getEntry` returns null for a removed entry. */
  function createMemberWithVersions(count, getEntry) {
    const member = createLocalMember();
    const versions = listIndexes(count).map((at) => {
      const id = `entry-${at}`;
      return { id, stamp: createStamp({ at, id }), entry: getEntry(id) };
    });
    member.state.progress[2027] = { year: '2027', versions };
    return member;
  }

  const createFullMember = () =>
    createMemberWithVersions(MAX_PROGRESS_ENTRIES_PER_YEAR, (id) => createSave(id).entry);

  it('refuse another entry at the limit', () => {
    expect(createFullMember().tryAction(createSave('new'))).toBe('limitReached');
  });

  it('have room for another entry once one is removed', () => {
    const member = createFullMember();
    member.applyAction({ type: 'removeProgressEntry', date: getDate(0), entryId: 'entry-0' });
    member.applyAction(createSave('new'));
    expect(listProgressEntries(member.state.progress)).toHaveLength(MAX_PROGRESS_ENTRIES_PER_YEAR);
  });

  it('drop only the oldest tombstone when the document is full', () => {
    const member = createMemberWithVersions(MAX_ENTRY_VERSIONS_PER_YEAR, () => null);
    member.applyAction(createSave('new'));
    expect(member.state.progress[2027].versions[0].id).toBe('entry-1');
  });
});

describe('marking a review in her second week', () => {
  const markReview = (member, weekStartDay) =>
    member.tryAction({ type: 'markReview', weekStart: getDate(weekStartDay), state: 'seen' }, { day: 8 });

  it('is accepted for her first week', () => {
    const member = createLocalMember();
    markReview(member, 0);
    expect(member.summary.reviewedWeeks.seen).toBe(getDate(0));
  });

  it.each([
    ['a week before she joined', -7],
    ['a date that is not a Monday', 1],
    ['the current week', 7],
    ['a future week', 7_000],
  ])('is refused for %s', (_name, weekStartDay) => {
    expect(markReview(createLocalMember(), weekStartDay)).toBe('itemNotFound');
  });
});

describe('a habit adopted on her fourth day', () => {
  const habitId = 'custom-walk';
  let member;

  const tickHabit = (day) =>
    member.tryAction({ type: 'tickHabit', date: getDate(day), habitId, done: true }, { day: 6 });

  beforeEach(() => {
    member = createLocalMember();
    member.applyAction({ type: 'adoptHabit', habitId, customTitle: 'Walk' }, { day: 3 });
  });

  it('cannot be ticked for the day before', () => {
    expect(tickHabit(2)).toBe('itemNotFound');
  });

  it('can be ticked for that day', () => {
    tickHabit(3);
    expect(member.readDay(3).points).toBe(2);
  });
});
