import { catalog } from '@/test/support/catalog';
import { createLocalAction, createLocalMember, getDate } from '@/test/support/localMember';
import { createLocalSession } from '@/test/support/playWorkout';

import { findSessionEffort, findSetLog, listMoveSessions, listSetLogs } from './history';
import { createSaveSetsAction, listCorrectionActions, listRemovalActions } from '../actions/payloads';
import { parseAction } from '../actions/schema';
import { createFinishAction, createSessionSetsAction, isSessionCovered } from '../player/sessionLog';

const date = getDate(0);
const workout = catalog.workouts.find('three-good-lifts');
const removal = { type: 'removeLog', date, logId: 'log' };

function createMoves(weightKg, moveId = 'goblet-squat') {
  return [{ moveId, measure: 'reps', sets: [{ amount: 10, weightKg }] }];
}

function createSave(fields) {
  return {
    type: 'saveSets',
    date,
    logId: 'log',
    workoutId: workout.id,
    startedAt: 0,
    moves: createMoves(8),
    ...fields,
  };
}

function createSessionWithSet(time, { moveId = 'goblet-squat', weightKg = 8 } = {}) {
  const entry = { id: 'set', moveId, measure: 'reps', amount: 10, weightKg, isCompleted: true };
  return { ...createLocalSession(workout, { time }), setEntries: [entry] };
}

/** Saves `session` as the player does on a device that shows `seenState`, and returns its log id. */
function saveSession(member, session, minutes, seenState = member.state) {
  const payloads = [createSessionSetsAction, createFinishAction].map((createAction) =>
    createAction(seenState, session, { minutes, isRepeat: false }, catalog),
  );
  payloads.filter(Boolean).forEach((payload) => member.applyAction(payload, { time: '20:00' }));
  return session.logId;
}

let member;
beforeEach(() => {
  member = createLocalMember();
});

describe('saveSets', () => {
  it('keeps a correction when the original arrives after it', () => {
    member.applyAction(createSave({ moves: createMoves(10) }), { time: '11:00' });
    member.applyAction(createSave(), { time: '10:00' });
    expect(findSetLog(member.state, date, 'log').moves).toEqual(createMoves(10));
  });

  it.each([
    ['before', [removal, createSave()]],
    ['after', [createSave(), removal]],
  ])('leaves no sets or digest if the removal of the log arrives %s it', (_order, payloads) => {
    payloads.forEach((payload) => member.applyAction(payload));
    expect([listSetLogs(member.state.progress), member.summary.strengthDigests]).toEqual([[], {}]);
  });

  it('orders the sessions of a move by date, not by arrival', () => {
    member.applyAction(createSave({ logId: 'later', date: getDate(1) }), { day: 1 });
    member.applyAction(createSave({ logId: 'earlier' }));
    expect(listMoveSessions(member.state.progress, 'goblet-squat')).toMatchObject([
      { logId: 'earlier' },
      { logId: 'later' },
    ]);
  });

  it('is not overwritten by a progress entry of the same year', () => {
    const entry = { id: 'entry', date, weightKg: 65, waistCm: null, hipsCm: null, photoIds: [], note: '' };
    member.applyAction(createSave());
    member.applyAction({ type: 'saveProgressEntry', entry });
    expect(listSetLogs(member.state.progress)).toHaveLength(1);
  });

  it.each([
    [{ moves: createMoves(8, 'unknown-move') }, 'unknownContent'],
    [{ date: getDate(1) }, 'futureDate'],
  ])('refuses %j as %s', (fields, reason) => {
    expect(member.tryAction(createSave(fields))).toBe(reason);
  });

  it.each([
    ['a negative weight', createMoves(-1)],
    ['a weight over the limit', createMoves(501)],
    ['a repeated move', [...createMoves(8), ...createMoves(10)]],
  ])('is invalid with %s', (_name, moves) => {
    expect(() => parseAction(createLocalAction(createSave({ moves })))).toThrow('invalidAction');
  });
});

describe('a saved session with sets', () => {
  it('earns one point a minute', () => {
    saveSession(member, createSessionWithSet('10:00'), 7);
    expect(member.readDay(0).points).toBe(7);
  });

  it('has the effort of the longer log that stands for it', () => {
    saveSession(member, createSessionWithSet('10:00'), 3);
    const logId = saveSession(member, createLocalSession(workout, { time: '11:00' }), 10);
    member.applyAction({ type: 'rateEffort', date, logId, effort: 5 });
    expect(findSessionEffort(member.state, listMoveSessions(member.state.progress, 'goblet-squat')[0])).toBe(
      5,
    );
  });

  it('gives its sets to an earlier, longer log of the workout', () => {
    const logId = saveSession(member, createLocalSession(workout), 10);
    saveSession(member, createSessionWithSet('11:00'), 3);
    expect(findSetLog(member.state, date, logId).moves).toEqual(createMoves(8));
  });

  it('merges its sets with those of an earlier sitting', () => {
    saveSession(member, createSessionWithSet('10:00'), 3);
    const logId = saveSession(member, createSessionWithSet('11:00', { moveId: 'bent-over-row' }), 10);
    expect(findSetLog(member.state, date, logId).moves).toEqual([
      ...createMoves(8),
      ...createMoves(8, 'bent-over-row'),
    ]);
  });

  it('keeps its sets when the minutes of the log that stands for it are corrected', () => {
    saveSession(member, createSessionWithSet('10:00'), 3);
    const logId = saveSession(member, createLocalSession(workout, { time: '11:00' }), 10);
    const payloads = listCorrectionActions(
      member.readDay(0),
      logId,
      8,
      findSetLog(member.state, date, logId),
    );
    payloads.forEach((payload) => member.applyAction(payload));
    expect(listSetLogs(member.state.progress)).toMatchObject([{ id: logId, moves: createMoves(8) }]);
  });
});

describe.each([
  ['one device', false],
  ['two offline devices', true],
])('two sessions of one workout on %s', (_name, isConcurrent) => {
  const secondSession = createSessionWithSet('11:00', { weightKg: 10 });
  const { logId } = secondSession;
  const readSetLog = () => findSetLog(member.state, date, logId);
  const listWeights = () => readSetLog().moves[0].sets.map(({ weightKg }) => weightKg);
  const applyAll = (payloads) =>
    payloads.forEach((payload) => member.applyAction(payload, { time: '21:00' }));

  beforeEach(() => {
    const initialState = member.state;
    saveSession(member, createSessionWithSet('10:00'), 3);
    saveSession(member, secondSession, 10, isConcurrent ? initialState : member.state);
  });

  it('keep the sets of both for the same move', () => {
    expect(listWeights()).toEqual([8, 10]);
  });

  it('keep each set once when a save is retried', () => {
    saveSession(member, secondSession, 10);
    expect(listWeights()).toEqual([8, 10]);
  });

  it('keep their sets when the minutes are corrected', () => {
    applyAll(listCorrectionActions(member.readDay(0), logId, 8, readSetLog()));
    expect(listWeights()).toEqual([8, 10]);
  });

  it('have all their sets replaced by an edit', () => {
    applyAll([createSaveSetsAction({ ...readSetLog(), moves: createMoves(12) })]);
    expect(listWeights()).toEqual([12]);
  });

  it('lose all their sets with the log', () => {
    applyAll(listRemovalActions(member.readDay(0), logId));
    expect(listSetLogs(member.state.progress)).toEqual([]);
  });
});

it('keeps the sets that two offline devices add to the same longer log', () => {
  const logId = saveSession(member, createLocalSession(workout), 10);
  const sharedState = member.state;
  saveSession(member, createSessionWithSet('11:00'), 3, sharedState);
  saveSession(member, createSessionWithSet('12:00'), 3, sharedState);
  expect(findSetLog(member.state, date, logId).moves[0].sets).toHaveLength(2);
});

it('still offers an unfinished session with sets after a longer log of its workout', () => {
  const session = createSessionWithSet('10:00');
  saveSession(member, createLocalSession(workout, { time: '11:00' }), 10);
  expect(isSessionCovered(member.state, session, workout)).toBe(false);
});
