import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { getMasterClassResult, listUnmarkedMasterClassIds, listWatchedMasterClassIds } from './masterClasses';
import { getCurrentStreak } from '../rewards/streak';

const masterClass = catalog.workouts.find('master-class-squat');

function createMemberWithLog(workoutId, minutes) {
  const member = createLocalMember();
  member.applyAction({ type: 'finishWorkout', logId: 'log', workoutId, minutes });
  return member;
}

it.each([
  ['paused', 20, { minutes: 0, isWatched: false }],
  ['paused', 120, { minutes: 2, isWatched: false }],
  ['paused', 180, { minutes: 3, isWatched: true }],
  ['finished', 5, { minutes: 0, isWatched: true }],
  ['finished', 600, { minutes: 4, isWatched: true }],
])('gives a %s session of %i seconds the result %j', (status, seconds, expected) => {
  expect(getMasterClassResult({ status, setEntries: [], trainedMs: seconds * 1000 }, { minutes: 4 })).toEqual(
    expected,
  );
});

it('lists a marked master class once, with no day loaded', () => {
  const member = createLocalMember();
  member.applyAction({ type: 'markMasterClassWatched', workoutId: masterClass.id });
  member.applyAction({ type: 'markMasterClassWatched', workoutId: masterClass.id });

  expect(listWatchedMasterClassIds({ ...member.state, days: {} }, catalog)).toEqual([masterClass.id]);
});

it('refuses to mark a workout that is not a master class', () => {
  const action = { type: 'markMasterClassWatched', workoutId: 'five-minute-wake-up' };
  expect(createLocalMember().tryAction(action)).toBe('unknownContent');
});

it.each([
  ['a whole master class', masterClass.id, masterClass.minutes, [masterClass.id]],
  ['a minute of a master class', masterClass.id, 1, []],
  ['a workout', 'five-minute-wake-up', 5, []],
])('derives the unmarked ids from a log of %s', (_name, workoutId, minutes, expected) => {
  expect(listUnmarkedMasterClassIds(createMemberWithLog(workoutId, minutes).state, catalog)).toEqual(
    expected,
  );
});

it('omits a marked master class from the unmarked ids', () => {
  const member = createMemberWithLog(masterClass.id, masterClass.minutes);
  member.applyAction({ type: 'markMasterClassWatched', workoutId: masterClass.id });

  expect(listUnmarkedMasterClassIds(member.state, catalog)).toEqual([]);
});

describe('a logged master class', () => {
  const member = createMemberWithLog(masterClass.id, masterClass.minutes);

  it('adds minutes to the digest, but no workout or style', () => {
    expect(member.summary.history[0]).toMatchObject({
      workoutCount: 0,
      workoutMinutes: masterClass.minutes,
      styles: [],
    });
  });

  it('earns a point a minute', () => {
    expect(member.readDay(0).points).toBe(masterClass.minutes);
  });

  it('earns no badge', () => {
    expect(member.summary.badges).toEqual([]);
  });

  it('adds its day to the streak', () => {
    expect(getCurrentStreak(member.summary, getDate(0))).toBe(1);
  });
});
