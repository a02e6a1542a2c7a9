import { parseZonedTime } from '@/dev/backend/buildAction';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { createTickAction } from '../actions/payloads';
import { MINUTE_MS } from '../dates';
import { listPendingMatches } from './watchMatches';

const date = getDate(0);
const toInstant = (time) => parseZonedTime(`${date}T${time}`, 'America/New_York');

let member;

beforeEach(() => {
  member = createLocalMember();
});

function logActivity(logId, minutes, fields) {
  member.applyAction({ type: 'logActivity', date, logId, title: 'Run', minutes, startedAt: null, ...fields });
}

function importRecord(recordId, time, minutes, fields) {
  const startedAt = toInstant(time);
  const endedAt = startedAt + minutes * MINUTE_MS;
  member.applyAction({
    type: 'importWatchRecord',
    date,
    recordId,
    title: 'Run',
    startedAt,
    endedAt,
    ...fields,
  });
}

function answerMatch(logId, recordId, isSame, moment) {
  member.applyAction({ type: 'answerWatchMatch', date, logId, recordId, isSame }, moment);
}

/** Ticks at 09:00. */
function tickWorkout(watchRecordId, moment) {
  member.applyAction(createTickAction(date, member.listItems(0, 'workout')[0], true, watchRecordId), moment);
}

const readPoints = () => member.readDay(0).points;
const listPendingRecordIds = () => listPendingMatches(member.readDay(0)).map(({ watchLog }) => watchLog.id);

describe('a 45-minute log without a start time and a 45-minute record', () => {
  beforeEach(() => {
    logActivity('app', 45);
    importRecord('watch', '07:00', 45);
  });

  it('count as one workout while the match is pending', () => {
    expect(member.summary.history[0]).toMatchObject({ workoutCount: 1, workoutMinutes: 45 });
  });

  it('merge when she confirms the match', () => {
    answerMatch('app', 'watch', true);
    expect(member.readDay(0).workoutLogs).toMatchObject([
      { id: 'app', minutes: 45, mergedRecordIds: ['watch'] },
    ]);
  });

  it('count separately when she declines the match', () => {
    answerMatch('app', 'watch', false);
    expect(readPoints()).toBe(90);
  });

  it.each([true, false])('keep the answer isSame=%s when the record changes', (isSame) => {
    answerMatch('app', 'watch', isSame);
    importRecord('watch', '06:00', 44);
    expect(listPendingRecordIds()).toEqual([]);
  });

  it('follow the later answer, whichever arrives first', () => {
    answerMatch('app', 'watch', false, { time: '11:00' });
    answerMatch('app', 'watch', true, { time: '10:00' });
    expect(readPoints()).toBe(90);
  });

  it('leave the record counted in full when she removes the log', () => {
    member.applyAction({ type: 'removeLog', date, logId: 'app' });
    expect(readPoints()).toBe(45);
  });

  it('merge with the replacement of a confirmed record without another answer', () => {
    answerMatch('app', 'watch', true);
    importRecord('watch', '07:00', 45, { isRetracted: true });
    importRecord('replacement', '07:02', 40);
    expect(member.readDay(0).workoutLogs).toMatchObject([{ id: 'app', mergedRecordIds: ['replacement'] }]);
  });
});

it.each([
  [20, 45],
  [50, 45],
  [70, 70],
])('gives a 45-minute log and a %d-minute record %d points, pending or confirmed', (minutes, expected) => {
  logActivity('app', 45);
  importRecord('watch', '07:00', minutes);
  const pendingPoints = readPoints();
  answerMatch('app', 'watch', true);
  expect([pendingPoints, readPoints()]).toEqual([expected, expected]);
});

it('adds no paused time to a merged log', () => {
  logActivity('app', 30, { startedAt: toInstant('07:00') });
  importRecord('watch', '07:00', 90, { pausedSeconds: 3600 });
  expect(readPoints()).toBe(30);
});

describe('a log with two possible records', () => {
  beforeEach(() => {
    logActivity('app', 45);
    importRecord('short', '06:48', 10);
    importRecord('long', '07:00', 44);
  });

  it('is paired with the one that is closest in length', () => {
    expect(listPendingRecordIds()).toEqual(['long']);
  });

  it('is paired with the other after she declines the first', () => {
    answerMatch('app', 'long', false);
    expect(listPendingRecordIds()).toEqual(['short']);
  });

  it('does not merge with a declined record that adjoins the confirmed one', () => {
    answerMatch('app', 'long', false);
    answerMatch('app', 'short', true);
    expect(readPoints()).toBe(89);
  });
});

it.each([
  [true, ['watch']],
  [false, []],
])('pairs a log that has isStartEstimated=%s with the earlier records %j', (isStartEstimated, expected) => {
  logActivity('app', 45, { startedAt: toInstant('08:15'), isStartEstimated });
  importRecord('watch', '06:00', 45);
  expect(listPendingRecordIds()).toEqual(expected);
});

describe('a ticked workout', () => {
  it('is paired with an earlier record that syncs after the tick', () => {
    tickWorkout();
    importRecord('watch', '07:40', 20);
    expect(listPendingRecordIds()).toEqual(['watch']);
  });

  it('is not paired with a record that starts after the tick', () => {
    tickWorkout();
    importRecord('watch', '18:00', 20);
    expect(listPendingRecordIds()).toEqual([]);
  });

  it('is not paired when it has merged with another record', () => {
    tickWorkout();
    importRecord('merged', '08:40', 20);
    importRecord('watch', '06:00', 20);
    expect(listPendingRecordIds()).toEqual([]);
  });

  it('is paired only with a record that she did not decline when she ticked', () => {
    importRecord('declined', '06:00', 20);
    tickWorkout(null);
    importRecord('watch', '07:00', 60);
    expect(listPendingRecordIds()).toEqual(['watch']);
  });

  it('is paired when it was backdated on a phone that did not hold the record', () => {
    importRecord('watch', '18:00', 20);
    tickWorkout(undefined, { day: 1 });
    expect(listPendingRecordIds()).toEqual(['watch']);
  });

  it('keeps a refusal that format version 1 stored', () => {
    importRecord('watch', '06:00', 20);
    tickWorkout(null);
    delete member.readDay(0).facts.ticks[0].declinesWatchRecords;
    member.applyAction({ type: 'rateEffort', date, logId: 'watch', effort: 3 });
    expect(listPendingRecordIds()).toEqual([]);
  });

  it('excludes the record that it uses from other matches', () => {
    importRecord('watch', '06:00', 20);
    tickWorkout('watch');
    logActivity('app', 20);
    expect(listPendingRecordIds()).toEqual([]);
  });
});
