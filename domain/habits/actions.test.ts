import { catalog } from '@/test/support/catalog';
import {
  ADOPT_NO_WINE,
  ADOPT_WALK,
  ADOPT_WATER,
  createHabitTickPayload,
  createMemberWithHabits,
  listWaterCountPayloads,
  tickHabitOnDays,
} from '@/test/support/habitActions';
import { createLocalDevice, deliverActions } from '@/test/support/localDevice';
import { getDate } from '@/test/support/localMember';
import { getVisibleState } from '@/test/support/visibleState';

import { findById } from '../collections';
import { getHabitProgress } from './dayProgress';
import { listVisibleHabitEntries } from './dueItems';
import { getHabitSettings, getHabitTitle, listHabits } from './memberHabits';
import { getAllTimePoints } from '../rewards/points';
import { getCurrentStreak } from '../rewards/streak';

const createEditPayload = (habitId, changes) => ({ type: 'editHabit', habitId, changes });
const createTargetPayload = (target) =>
  createEditPayload('water', { goal: { kind: 'count', target, unit: '' } });

function listVisibleIds(member, day) {
  return listVisibleHabitEntries(member.summary, member.readDay(day), getDate(day)).map(
    ({ habit }) => habit.id,
  );
}

function readWater({ summary, days }) {
  const day = days[getDate(0)];
  return { count: getHabitProgress(findById(summary.habits, 'water'), day).count, points: day.points };
}

describe('a count with a target of 8', () => {
  const TICK = createHabitTickPayload('water', 0);
  const UNTICK = createHabitTickPayload('water', 0, false);
  const [DECREMENT] = listWaterCountPayloads(0, 1, -1);

  it.each([
    ['is not done at 7', listWaterCountPayloads(0, 7), { count: 7, points: 0 }],
    ['is done at 8', listWaterCountPayloads(0, 8), { count: 8, points: 2 }],
    ['stops at 8', listWaterCountPayloads(0, 10), { count: 8, points: 2 }],
    ['stops at 0', [DECREMENT], { count: 0, points: 0 }],
    ['reopens on a decrement', [TICK, DECREMENT], { count: 7, points: 0 }],
    ['is restored by an untick', [...listWaterCountPayloads(0, 3), TICK, UNTICK], { count: 3, points: 0 }],
    [
      'stays done when the target rises',
      [...listWaterCountPayloads(0, 8), createTargetPayload(10)],
      { count: 8, points: 2 },
    ],
    [
      'is done when the target falls to it',
      [...listWaterCountPayloads(0, 6), createTargetPayload(6)],
      { count: 6, points: 2 },
    ],
  ])('%s', (_name, payloads, expected) => {
    const member = createMemberWithHabits(ADOPT_WATER);
    payloads.forEach((payload) => member.applyAction(payload));
    expect(readWater(member.state)).toEqual(expected);
  });
});

describe('two offline devices', () => {
  /** The member after each of the two delivery orders. The tablet acts an hour after the phone. */
  function deliverInBothOrders(phonePayloads, tabletPayloads) {
    const { state } = createMemberWithHabits(ADOPT_WATER, ADOPT_WALK);
    const phone = createLocalDevice('phone', state);
    const tablet = createLocalDevice('tablet', state);
    phonePayloads.forEach((payload) => phone.dispatchAction(payload, { time: '10:00' }));
    tabletPayloads.forEach((payload) => tablet.dispatchAction(payload, { time: '11:00' }));
    return [
      deliverActions(state, [...phone.outbox, ...tablet.outbox]),
      deliverActions(state, [...tablet.outbox, ...phone.outbox, ...tablet.outbox]),
    ];
  }

  it('add up their counts', () => {
    const states = deliverInBothOrders(listWaterCountPayloads(0, 3), listWaterCountPayloads(0, 5));
    expect(states.map(readWater)).toEqual(Array(2).fill({ count: 8, points: 2 }));
  });

  it('keep both edits of different settings', () => {
    const [, { summary }] = deliverInBothOrders(
      [createEditPayload('walk', { title: 'Walk the dog' })],
      [createEditPayload('walk', { reminderTime: '07:30' })],
    );
    const habit = findById(summary.habits, 'walk');
    expect(getHabitTitle(habit, catalog)).toBe('Walk the dog');
    expect(getHabitSettings(habit, getDate(0)).reminderTime).toBe('07:30');
  });

  it.each([
    [
      'a deletion and a full count',
      [{ type: 'deleteHabit', habitId: 'water' }],
      listWaterCountPayloads(0, 8),
    ],
    ['a deletion and an adoption', [{ type: 'deleteHabit', habitId: 'walk' }], [ADOPT_WALK]],
    ['a lower target and a count', [createTargetPayload(4)], listWaterCountPayloads(0, 5)],
    ['a count and an untick', listWaterCountPayloads(0, 8), [createHabitTickPayload('water', 0, false)]],
    [
      'two renames',
      [createEditPayload('walk', { title: 'Hike' })],
      [createEditPayload('walk', { title: 'Jog' })],
    ],
    [
      'two orderings',
      [{ type: 'reorderHabits', habitIds: ['water', 'walk'] }],
      [{ type: 'reorderHabits', habitIds: ['walk', 'water'] }],
    ],
  ])('converge after %s', (_name, phonePayloads, tabletPayloads) => {
    const [first, second] = deliverInBothOrders(phonePayloads, tabletPayloads).map(getVisibleState);
    expect(first).toEqual(second);
  });
});

describe('a deleted habit', () => {
  const member = createMemberWithHabits(ADOPT_WALK);
  tickHabitOnDays(member, 'walk', [0, 1, 2]);
  member.applyAction({ type: 'deleteHabit', habitId: 'walk' }, { day: 2 });

  it('keeps its points and streak days', () => {
    expect([getAllTimePoints(member.summary), getCurrentStreak(member.summary, getDate(2))]).toEqual([6, 3]);
  });

  it('is not listed', () => {
    expect([listHabits(member.summary), listVisibleIds(member, 2)]).toEqual([[], []]);
  });

  it('does not reserve its title', () => {
    const device = createLocalDevice('phone', member.state);
    device.dispatchAction({ ...ADOPT_WALK, habitId: 'new-walk' }, { day: 2 });
    expect(listHabits(device.state.summary)).toMatchObject([{ id: 'new-walk' }]);
  });
});

it('removes the item of a habit that is ticked, dropped and unticked', () => {
  const member = createMemberWithHabits(ADOPT_WALK);
  member.applyAction(createHabitTickPayload('walk', 0));
  member.applyAction({ type: 'dropHabit', habitId: 'walk' });
  member.applyAction(createHabitTickPayload('walk', 0, false));
  expect(member.listItems(0, 'habit')).toEqual([]);
});

it('lists habits in her order, with a newly adopted one last', () => {
  const member = createMemberWithHabits(ADOPT_WATER, ADOPT_WALK);
  member.applyAction({ type: 'reorderHabits', habitIds: ['walk', 'water'] });
  member.applyAction(ADOPT_NO_WINE);
  expect(listVisibleIds(member, 0)).toEqual(['walk', 'water', 'no-wine']);
});

it.each([
  ['a custom habit', { type: 'adoptHabit', habitId: 'other', customTitle: 'take  the STAIRS.' }],
  ['a catalogue habit', { type: 'adoptHabit', habitId: 'take-the-stairs' }],
  ['a rename', createEditPayload('walk', { title: 'Take the stairs!' })],
])('refuses a duplicate title from %s', (_name, payload) => {
  const member = createMemberWithHabits(ADOPT_WALK, {
    type: 'adoptHabit',
    habitId: 'stairs',
    customTitle: 'Take the stairs',
  });
  expect(member.tryAction(payload)).toBe('duplicateHabit');
});
