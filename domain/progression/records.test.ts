import { getDate } from '@/test/support/localMember';
import { createLiftingMember, singleMoveCatalog as catalog } from '@/test/support/singleMoveWorkouts';

import { listImprovements } from './improvements';
import { findMoveRecords, listLoggedMoves, listMoveTrend, listRecordSessions } from './records';
import { countImprovements } from './strengthDigest';
import { findSetLog } from '../sets/history';

const SQUAT = 'barbell-back-squat';
const squat = catalog.moves.find(SQUAT);

let member;

beforeEach(() => {
  member = createLiftingMember();
});

describe('the improvements of a log', () => {
  function logAndListImprovements(moveId, amounts, weight) {
    const logId = member.logSets(moveId, amounts, { weight, day: 6 });
    return listImprovements(member.state.progress, findSetLog(member.state, getDate(6), logId), catalog);
  }

  it('are empty in a first session', () => {
    expect(logAndListImprovements(SQUAT, [8, 8, 8], 40)).toEqual([]);
  });

  it.each([
    { amounts: [6, 6, 6], weight: 42.5, gain: { kind: 'weight', differenceKg: 2.5 }, isRecord: true },
    { amounts: [10, 8, 7], weight: 40, gain: { kind: 'amount', difference: 1 }, isRecord: true },
    { amounts: [9, 9, 9], weight: 40, gain: { kind: 'totalAmount', difference: 3 }, isRecord: false },
  ])('include a gain in $gain.kind', ({ amounts, weight, gain, isRecord }) => {
    member.logSets(SQUAT, [9, 8, 7], { weight: 40 });

    expect(logAndListImprovements(SQUAT, amounts, weight)).toMatchObject([{ gain, isRecord }]);
  });

  it.each([
    { description: 'an equal session', amounts: [8, 8, 8], weight: 40 },
    { description: 'more reps of a lighter weight', amounts: [10, 10, 10], weight: 35 },
    { description: 'a further set', amounts: [8, 8, 8, 8], weight: 40 },
  ])('exclude $description', ({ amounts, weight }) => {
    member.logSets(SQUAT, [8, 8, 8], { weight: 40 });

    expect(logAndListImprovements(SQUAT, amounts, weight)).toEqual([]);
  });

  it('have no record below her best set', () => {
    member.logSets(SQUAT, [8, 8, 8], { weight: 50 });
    member.logSets(SQUAT, [8, 8, 8], { weight: 40, day: 3 });

    expect(logAndListImprovements(SQUAT, [8, 8, 8], 45)).toMatchObject([{ isRecord: false }]);
  });

  it('include less assistance', () => {
    member.logSets('assisted-pull-up', [8, 8, 8], { weight: 30 });

    expect(logAndListImprovements('assisted-pull-up', [6, 6, 6], 25)).toMatchObject([
      { gain: { kind: 'assistance', differenceKg: 5 }, isRecord: true },
    ]);
  });

  it('include a harder ladder step', () => {
    member.logSets('knee-push-up', [12, 12, 12]);

    expect(logAndListImprovements('push-up', [5, 5, 5])).toMatchObject([{ gain: { kind: 'ladderStep' } }]);
  });
});

describe('with three sessions of a squat', () => {
  beforeEach(() => {
    member.logSets(SQUAT, [10, 10, 9], { weight: 40 });
    member.logSets(SQUAT, [7, 6, 6], { weight: 45, day: 3 });
    member.logSets(SQUAT, [7, 7, 7], { weight: 45, day: 6 });
  });

  it('dates the best set by its first occurrence', () => {
    expect(findMoveRecords(member.state.progress, squat).bestSet).toEqual({
      amount: 7,
      weightKg: 45,
      date: getDate(3),
    });
  });

  it('records the most reps at any weight', () => {
    expect(findMoveRecords(member.state.progress, squat).highestAmountSet).toMatchObject({
      amount: 10,
      weightKg: 40,
    });
  });

  it('measures the gain from the first session', () => {
    expect(findMoveRecords(member.state.progress, squat).gain).toEqual({ kind: 'weight', differenceKg: 5 });
  });

  it.each([
    { metric: 'weight', units: 'metric', values: [40, 45, 45] },
    { metric: 'weight', units: 'imperial', values: [88.2, 99.2, 99.2] },
    { metric: 'totalAmount', units: 'metric', values: [29, 19, 21] },
  ])('charts $metric in $units units', ({ metric, units, values }) => {
    const sessions = listRecordSessions(member.state.progress, SQUAT);

    expect(listMoveTrend(sessions, metric, squat, units).map(({ value }) => value)).toEqual(values);
  });

  it('lists a later move first', () => {
    member.logSets('push-up', [5, 5, 5], { day: 7 });

    expect(listLoggedMoves(member.state.progress, catalog).map(({ id }) => id)).toEqual(['push-up', SQUAT]);
  });
});

describe('the strength digests', () => {
  const listBadgeIds = () => member.state.summary.badges.map(({ id }) => id);

  beforeEach(() => {
    member.logSets(SQUAT, [8, 8, 8], { weight: 40 });
  });

  it('give no record badge for a first session', () => {
    expect(listBadgeIds()).not.toContain('first-record');
  });

  it('give a badge for her first record', () => {
    member.logSets(SQUAT, [9, 8, 8], { weight: 40, day: 3 });

    expect(listBadgeIds()).toContain('first-record');
  });

  it.each([365, 730])('give a record badge for beating a session %i days earlier', (day) => {
    member.logSets(SQUAT, [9], { weight: 40, day });

    expect(listBadgeIds()).toContain('first-record');
  });

  it('compare the first session of a year with the last one before it', () => {
    member.logSets(SQUAT, [8], { weight: 50, day: 3 });
    member.logSets(SQUAT, [8], { weight: 45, day: 365 });
    member.logSets(SQUAT, [8], { weight: 55, day: 368 });

    expect(countImprovements(member.state.summary.strengthDigests)).toBe(2);
  });
});
