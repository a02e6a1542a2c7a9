import { createLocalMember, getDate } from '@/test/support/localMember';

import { createTickAction } from '../actions/payloads';
import { DAY_MS, getLocalDate, MINUTE_MS } from '../dates';
import { getSyncWindow, listImportActions } from './imports';

function createRecord(id, sourceId, startMinute, minutes) {
  const startedAt = Date.parse('2027-01-04T12:00Z') + startMinute * MINUTE_MS;
  return {
    id,
    sourceId,
    title: 'Run',
    startedAt,
    endedAt: startedAt + minutes * MINUTE_MS,
    pausedSeconds: 0,
  };
}

function importRecords(member, workouts, { day = 0, ...overrides } = {}) {
  const read = { workouts, previousIds: [], importFrom: 0, readAt: Infinity, ...overrides };
  const actions = listImportActions(member.state, read, getDate(day), (at) =>
    getLocalDate({ at, utcOffsetMinutes: -300 }),
  );
  actions.forEach((payload) => member.applyAction(payload, { day }));
  return { actionCount: actions.length, logIds: member.readDay(0).workoutLogs.map((log) => log.id) };
}

const watchRun = createRecord('run', 'watch', 0, 60);

it.each([
  [
    'drops a record over half inside a longer one from another app',
    createRecord('second', 'other', 49, 20),
    ['run'],
  ],
  ['keeps one exactly half inside', createRecord('second', 'other', 50, 20), ['run', 'second']],
  ['keeps one from the same app', createRecord('second', 'watch', 10, 20), ['run', 'second']],
  ['keeps one of two identical records', createRecord('second', 'other', 0, 60), ['run']],
  ['drops one from before she joined', createRecord('second', 'watch', -1440, 20), ['run']],
])('%s', (_name, record, expectedIds) => {
  expect(importRecords(createLocalMember(), [record, watchRun]).logIds).toEqual(expectedIds);
});

it('removes an imported copy when the longer record syncs later', () => {
  const member = createLocalMember();
  const copy = createRecord('copy', 'other', 5, 50);
  importRecords(member, [copy]);
  expect(importRecords(member, [copy, watchRun]).logIds).toEqual(['run']);
});

it('sends nothing for a record that has not changed', () => {
  const member = createLocalMember();
  importRecords(member, [watchRun]);
  expect(importRecords(member, [watchRun]).actionCount).toBe(0);
});

it('imports from a week before the last sync, and never from before she joined', () => {
  expect(
    [null, 3 * DAY_MS, 30 * DAY_MS].map(
      (lastSyncAt) => getSyncWindow(DAY_MS, lastSyncAt).importFrom / DAY_MS,
    ),
  ).toEqual([1, 1, 23]);
});

it('does not import a copy when a later sync window starts between it and its original', () => {
  const member = createLocalMember();
  const records = [watchRun, createRecord('copy', 'other', 10, 45)];
  importRecords(member, records);
  const { readFrom, importFrom } = getSyncWindow(0, watchRun.startedAt + 7 * DAY_MS + 5 * MINUTE_MS);
  const readRecords = records.filter((record) => record.startedAt >= readFrom);
  expect(importRecords(member, readRecords, { importFrom }).logIds).toEqual(['run']);
});

it('does not import a record that is read only as a possible original', () => {
  expect(
    importRecords(createLocalMember(), [watchRun], { importFrom: watchRun.startedAt + 1 }).logIds,
  ).toEqual([]);
});

it('leaves the totals of a day that the phone no longer holds to the server', () => {
  const member = createLocalMember();
  member.tickItem(0, 'habit');
  const expected = member.summary.history[0];
  delete member.state.days[getDate(0)];
  importRecords(member, [watchRun]);
  expect(member.summary.history[0]).toEqual(expected);
});

describe('a paused record', () => {
  const pausedRun = { ...createRecord('run', 'watch', 0, 90), pausedSeconds: 3600 };

  it('earns only its active minutes', () => {
    const member = createLocalMember();
    importRecords(member, [pausedRun]);
    expect(member.readDay(0).points).toBe(30);
  });

  it('updates a version that was imported without its pauses', () => {
    const member = createLocalMember();
    importRecords(member, [{ ...pausedRun, pausedSeconds: 0 }]);
    importRecords(member, [pausedRun]);
    expect(member.readDay(0).points).toBe(30);
  });

  it('is not imported with under one active minute', () => {
    expect(importRecords(createLocalMember(), [{ ...pausedRun, pausedSeconds: 5341 }]).logIds).toEqual([]);
  });
});

describe('a 60-minute record that is absent from a later read', () => {
  const watchWalk = createRecord('walk', 'watch', -120, 20);
  const replacement = createRecord('replacement', 'watch', 0, 30);
  const previousIds = ['run', 'walk'];
  let member;

  const readWorkoutItem = () => member.listItems(0, 'workout')[0];
  const tickWithRecord = () =>
    member.applyAction(createTickAction(getDate(0), readWorkoutItem(), true, 'run'));

  beforeEach(() => {
    member = createLocalMember();
    importRecords(member, [watchRun, watchWalk]);
  });

  it('loses its points', () => {
    importRecords(member, [watchWalk], { previousIds });
    expect(member.readDay(0).points).toBe(20);
  });

  it('is superseded by a replacement with a new id', () => {
    importRecords(member, [replacement], { previousIds });
    expect(member.readDay(0).points).toBe(30);
  });

  it.each([
    ['the read is empty', [], { previousIds }],
    ['another phone imported it', [watchWalk], { previousIds: ['walk'] }],
    ['it starts before importFrom', [watchWalk], { previousIds, importFrom: watchRun.startedAt + 1 }],
    ['it starts after readAt', [watchWalk], { previousIds, readAt: watchRun.startedAt - 1 }],
  ])('stays if %s', (_name, workouts, read) => {
    expect(importRecords(member, workouts, read).logIds).toEqual(['walk', 'run']);
  });

  it('is retracted only once', () => {
    importRecords(member, [watchWalk], { previousIds });
    expect(importRecords(member, [watchWalk], { previousIds }).actionCount).toBe(0);
  });

  it('is restored when a read contains it again', () => {
    importRecords(member, [watchWalk], { previousIds });
    expect(importRecords(member, [watchRun, watchWalk]).logIds).toEqual(['walk', 'run']);
  });

  it('is superseded by its copy from another app', () => {
    const copy = createRecord('copy', 'other', 5, 50);
    expect(importRecords(member, [copy, watchWalk], { previousIds }).logIds).toEqual(['walk', 'copy']);
  });

  it('leaves the app log that it was merged with', () => {
    const { title, startedAt } = watchRun;
    member.applyAction({
      type: 'logActivity',
      date: getDate(0),
      logId: 'app',
      title,
      minutes: 45,
      startedAt,
    });
    importRecords(member, [watchWalk], { previousIds });
    expect(member.readDay(0).workoutLogs).toMatchObject([
      { id: 'walk' },
      { id: 'app', minutes: 45, mergedRecordIds: [] },
    ]);
  });

  it('leaves a tick that used it with a log of its own', () => {
    tickWithRecord();
    importRecords(member, [watchWalk], { previousIds });
    expect(member.readDay(0).workoutLogs).toMatchObject([{ origin: 'tick' }, { id: 'walk' }]);
  });

  it('passes a tick that used it to its replacement', () => {
    tickWithRecord();
    importRecords(member, [replacement], { previousIds });
    expect([readWorkoutItem().done, member.readDay(0).points]).toEqual([true, 30]);
  });

  it('stays if a tick past the backdate limit uses it and it has no replacement', () => {
    tickWithRecord();
    expect(importRecords(member, [watchWalk], { previousIds, day: 8 }).logIds).toEqual(['walk', 'run']);
  });

  it('leaves a tick past the backdate limit done when it is replaced', () => {
    tickWithRecord();
    importRecords(member, [replacement], { previousIds, day: 8 });
    expect([readWorkoutItem().done, member.readDay(0).points]).toEqual([true, 30]);
  });
});
