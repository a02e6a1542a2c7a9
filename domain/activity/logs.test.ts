import { parseZonedTime } from '@/dev/backend/buildAction';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { createTickAction, listRemovalActions } from '../actions/payloads';
import { MINUTE_MS } from '../dates';

const toInstant = (day, time) => parseZonedTime(`${getDate(day)}T${time}`, 'America/New_York');
const createAppLog = (logId, time, minutes, day = 0) => ({
  type: 'logActivity',
  date: getDate(day),
  logId,
  title: 'Run',
  minutes,
  startedAt: toInstant(day, time),
});
const createWatchRecord = (recordId, time, minutes, day = 0) => ({
  type: 'importWatchRecord',
  date: getDate(day),
  recordId,
  title: 'Run',
  startedAt: toInstant(day, time),
  endedAt: toInstant(day, time) + minutes * MINUTE_MS,
});

function createMemberWith(payloads) {
  const member = createLocalMember();
  payloads.forEach((payload) => member.applyAction(payload, { day: 5 }));
  return member;
}

const readMinutes = (member, day = 0) =>
  Object.fromEntries(member.readDay(day).workoutLogs.map((log) => [log.id, log.minutes]));

describe('the watch merge', () => {
  it.each([
    [
      'matches a record 5 minutes away',
      [createAppLog('app', '07:00', 20), createWatchRecord('watch', '07:25', 10)],
      { app: 30 },
    ],
    [
      'keeps a record 6 minutes away apart',
      [createAppLog('app', '07:00', 20), createWatchRecord('watch', '07:26', 10)],
      { app: 20, watch: 10 },
    ],
    [
      'drops 5 uncovered minutes as slack',
      [createAppLog('app', '07:00', 20), createWatchRecord('watch', '07:00', 25)],
      { app: 20 },
    ],
    [
      'adds all of 6 uncovered minutes',
      [createAppLog('app', '07:00', 20), createWatchRecord('watch', '07:00', 26)],
      { app: 26 },
    ],
    [
      'adds a group’s minutes to its earliest app log',
      [
        createAppLog('second', '07:40', 20),
        createAppLog('first', '07:00', 20),
        createWatchRecord('watch', '07:00', 60),
      ],
      { first: 40, second: 20 },
    ],
    [
      'never matches two records',
      [createWatchRecord('first', '07:00', 20), createWatchRecord('second', '07:21', 20)],
      { first: 20, second: 20 },
    ],
    [
      'updates a changed record',
      [createWatchRecord('watch', '07:00', 20), createWatchRecord('watch', '06:50', 45)],
      { watch: 45 },
    ],
  ])('%s', (_name, payloads, expected) => {
    expect(readMinutes(createMemberWith(payloads))).toEqual(expected);
  });

  it('matches a log by its corrected minutes', () => {
    const correction = { type: 'correctLogMinutes', date: getDate(0), logId: 'app', minutes: 8 };
    const member = createMemberWith([
      createAppLog('app', '09:00', 30),
      correction,
      createWatchRecord('watch', '09:25', 60),
    ]);
    expect(readMinutes(member)).toEqual({ app: 8, watch: 60 });
  });

  it('crosses midnight', () => {
    const member = createMemberWith([
      createWatchRecord('watch', '00:01', 19, 1),
      createAppLog('app', '23:58', 20),
    ]);
    expect([readMinutes(member, 0), readMinutes(member, 1)]).toEqual([{ app: 20 }, {}]);
  });

  it('keeps the date of a record that is read again in another zone', () => {
    const record = createWatchRecord('watch', '22:00', 30);
    const member = createMemberWith([record, { ...record, date: getDate(1) }]);
    expect([readMinutes(member, 0), readMinutes(member, 1)]).toEqual([{ watch: 30 }, {}]);
  });

  it('moves a record whose start changed to another date', () => {
    const member = createMemberWith([
      createWatchRecord('watch', '07:00', 30),
      { ...createWatchRecord('watch', '07:00', 30, 4), previousDate: getDate(0) },
    ]);
    expect([readMinutes(member, 0), readMinutes(member, 4)]).toEqual([{}, { watch: 30 }]);
  });

  it('leaves nothing after a merged log is removed, even when its record is imported again', () => {
    const record = createWatchRecord('watch', '07:00', 20);
    const member = createMemberWith([createAppLog('app', '07:00', 20), record]);
    [...listRemovalActions(member.readDay(0), 'app'), record].forEach((payload) =>
      member.applyAction(payload, { day: 6 }),
    );
    expect(readMinutes(member)).toEqual({});
  });
});

describe('a scheduled workout', () => {
  const setDone = (member, done, recordId) =>
    member.applyAction(createTickAction(getDate(0), member.listItems(0, 'workout')[0], done, recordId), {
      day: 5,
    });

  it('loses the log that its tick made when it is unticked', () => {
    const member = createLocalMember();
    const logCounts = [true, true, false].map((done) => {
      setDone(member, done);
      return member.readDay(0).workoutLogs.length;
    });
    expect(logCounts).toEqual([1, 1, 0]);
  });

  it('can be ticked with a watch record instead of a new log', () => {
    const member = createMemberWith([createWatchRecord('watch', '07:00', 33)]);
    setDone(member, true, 'watch');
    expect([member.listItems(0, 'workout')[0].done, readMinutes(member)]).toEqual([true, { watch: 33 }]);
  });

  it('does not merge with a record that she says was something else', () => {
    const member = createMemberWith([createWatchRecord('watch', '08:18', 40)]);
    member.applyAction(createTickAction(getDate(0), member.listItems(0, 'workout')[0], true, null));
    expect(member.readDay(0).workoutLogs).toHaveLength(2);
  });

  it('is ticked by finishing it in the player', () => {
    const member = createLocalMember();
    member.applyAction({
      type: 'finishWorkout',
      logId: 'log',
      workoutId: member.listItems(0, 'workout')[0].refId,
      minutes: 20,
    });
    expect(member.listItems(0, 'workout')[0].done).toBe(true);
  });

  it('is unticked by removing its log', () => {
    const member = createLocalMember();
    member.tickItem(0, 'workout');
    member.applyAction({ type: 'removeLog', date: getDate(0), logId: member.readDay(0).workoutLogs[0].id });
    expect(member.listItems(0, 'workout')[0].done).toBe(false);
  });
});
