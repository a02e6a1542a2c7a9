import { createLocalMember, getDate } from '@/test/support/localMember';

import { DAY_MS, getLocalDate, MINUTE_MS } from '../dates';
import { getSyncWindow, listImportActions } from './imports';

function createRecord(id, sourceId, startMinute, minutes) {
  const startedAt = Date.parse('2027-01-04T12:00Z') + startMinute * MINUTE_MS;
  return { id, sourceId, title: 'Run', startedAt, endedAt: startedAt + minutes * MINUTE_MS };
}

function importRecords(member, records, importFrom = 0) {
  const actions = listImportActions(member.state, records, { importFrom, today: getDate(0) }, (at) =>
    getLocalDate({ at, utcOffsetMinutes: -300 }),
  );
  actions.forEach((payload) => member.applyAction(payload));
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
  expect(importRecords(member, readRecords, importFrom).logIds).toEqual(['run']);
});

it('does not import a record that is read only as a possible original', () => {
  expect(importRecords(createLocalMember(), [watchRun], watchRun.startedAt + 1).logIds).toEqual([]);
});

it('leaves the totals of a day that the phone no longer holds to the server', () => {
  const member = createLocalMember();
  member.tickItem(0, 'habit');
  const expected = member.summary.history[0];
  delete member.state.days[getDate(0)];
  importRecords(member, [watchRun]);
  expect(member.summary.history[0]).toEqual(expected);
});
