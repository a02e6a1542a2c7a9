import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { getWorkoutItem, swapWorkout } from '@/test/support/planActions';
import { createLocalSession, playWorkout } from '@/test/support/playWorkout';

import { MINUTE_MS } from '../dates';
import { findOpenItemId, findPossibleDuplicate, isSessionCovered, recordPriorAttempts } from './sessionLog';

// The planner never chooses this 20-minute workout for a member with 10 minutes a day.
const workout = catalog.workouts.find('full-body-foundations');

function createMemberWithWorkoutOn(...days) {
  const member = createLocalMember({ minutesPerDay: 10 });
  days.forEach((day) => swapWorkout(member, day, workout.id));
  return member;
}

describe('findOpenItemId', () => {
  const findItemIdOn = (member, day) => findOpenItemId(member.state, workout.id, getDate(day), catalog);

  it.each([
    ['7 days back', 0, 7],
    ['later in the program week', 4, 0],
  ])('finds an item %s', (_name, plannedDay, playedDay) => {
    const member = createMemberWithWorkoutOn(plannedDay);
    expect(findItemIdOn(member, playedDay)).toBe(getWorkoutItem(member, plannedDay).id);
  });

  it.each([
    ['8 days back', 0, 8],
    ['in the next program week', 7, 6],
  ])('ignores an item %s', (_name, plannedDay, playedDay) => {
    expect(findItemIdOn(createMemberWithWorkoutOn(plannedDay), playedDay)).toBeUndefined();
  });

  it('prefers the date’s own item to a missed one', () => {
    const member = createMemberWithWorkoutOn(0, 2);
    expect(findItemIdOn(member, 2)).toBe(getWorkoutItem(member, 2).id);
  });

  it('finds an item of the program week during an open pause', () => {
    const member = createMemberWithWorkoutOn(2);
    const { id } = getWorkoutItem(member, 2);
    member.applyAction({ type: 'setPaused', isPaused: true }, { day: 1 });
    expect(findItemIdOn(member, 1)).toBe(id);
  });
});

describe('findPossibleDuplicate', () => {
  const findDuplicateOn = (member, day) =>
    findPossibleDuplicate(member.state, createLocalSession(workout, { day }), catalog);

  it('finds a backdated tick that she has just made', () => {
    const member = createMemberWithWorkoutOn(0);
    member.tickItem(0, 'workout', { day: 3 });
    expect(findDuplicateOn(member, 3)).toMatchObject({ date: getDate(0) });
  });

  it('ignores a tick that she made days ago', () => {
    const member = createMemberWithWorkoutOn(0);
    member.tickItem(0, 'workout');
    expect(findDuplicateOn(member, 3)).toBeUndefined();
  });

  it('ignores a log played on an earlier date', () => {
    const member = createMemberWithWorkoutOn(0);
    playWorkout(member, workout, { time: '20:00' });
    expect(findDuplicateOn(member, 1)).toBeUndefined();
  });
});

describe('a session of 10 minutes', () => {
  const startSession = (member) => ({
    ...recordPriorAttempts(createLocalSession(workout), member.state),
    trainedMs: 10 * MINUTE_MS,
  });

  it.each([
    [20, true],
    [9, false],
  ])('after another device logs %i minutes has isSessionCovered %s', (minutes, expected) => {
    const member = createMemberWithWorkoutOn(0);
    const session = startSession(member);
    playWorkout(member, workout, { minutes, time: '18:00' });
    expect(isSessionCovered(member.state, session, workout)).toBe(expected);
  });

  it('is not covered by a tick from before it began', () => {
    const member = createMemberWithWorkoutOn(0);
    member.tickItem(0, 'workout');
    expect(isSessionCovered(member.state, startSession(member), workout)).toBe(false);
  });
});
