import { catalog } from '@/test/support/catalog';
import { createLocalAction, createLocalMember, getDate } from '@/test/support/localMember';
import { getWorkoutItem, swapWorkout } from '@/test/support/planActions';
import { playWorkout } from '@/test/support/playWorkout';

import { createTickAction, listCorrectionActions, listRemovalActions } from '../actions/payloads';
import { MINUTE_MS } from '../dates';
import { saveDayWithLogs } from './workoutLogs';

const workout = catalog.workouts.find('full-body-foundations');
const shortWorkout = catalog.workouts.find('five-minute-wake-up');

let member;

beforeEach(() => {
  member = createLocalMember();
  swapWorkout(member, 0, workout.id, { time: '01:00' });
});

const listMinutes = () => member.readDay(0).workoutLogs.map((log) => log.minutes);
const isDone = () => getWorkoutItem(member, 0).done;
const applyAll = (payloads) => payloads.forEach((payload) => member.applyAction(payload, { time: '20:00' }));

describe('attempts at one session', () => {
  it('yield the played log after a tick', () => {
    member.tickItem(0, 'workout');
    playWorkout(member, workout);
    expect(member.readDay(0).workoutLogs).toMatchObject([{ origin: 'player', minutes: 20 }]);
  });

  it('yield the tick’s log when another device saves a shorter one', () => {
    const seenState = member.state;
    member.tickItem(0, 'workout');
    playWorkout(member, workout, { minutes: 10, seenState });
    expect(listMinutes()).toEqual([20]);
  });

  it.each([
    ['scheduled', workout],
    ['unscheduled', shortWorkout],
  ])('yield the longer of two played logs of a %s workout', (_kind, playedWorkout) => {
    playWorkout(member, playedWorkout, { minutes: 2 });
    playWorkout(member, playedWorkout, { time: '18:00' });
    expect(listMinutes()).toEqual([playedWorkout.minutes]);
  });

  it('yield only the watch record that a tick uses', () => {
    const startedAt = createLocalAction({}, { time: '06:00' }).at;
    const record = { recordId: 'watch', title: 'Run', startedAt, endedAt: startedAt + 18 * MINUTE_MS };
    member.applyAction({ type: 'importWatchRecord', date: getDate(0), ...record });
    playWorkout(member, workout);
    member.applyAction(createTickAction(getDate(0), getWorkoutItem(member, 0), true, 'watch'));
    expect(listMinutes()).toEqual([18]);
  });

  it('yield the partial log again after an untick', () => {
    playWorkout(member, workout, { minutes: 4 });
    applyAll([true, false].map((done) => createTickAction(getDate(0), getWorkoutItem(member, 0), done)));
    expect(listMinutes()).toEqual([4]);
  });

  it('are all removed with the log that stands for them', () => {
    member.tickItem(0, 'workout');
    const logId = playWorkout(member, workout);
    applyAll(listRemovalActions(member.readDay(0), logId));
    expect([listMinutes(), isDone()]).toEqual([[], false]);
  });

  it('are all replaced by a correction', () => {
    member.tickItem(0, 'workout');
    const logId = playWorkout(member, workout);
    applyAll(listCorrectionActions(member.readDay(0), logId, 12));
    expect(listMinutes()).toEqual([12]);
  });
});

describe('a separate session', () => {
  it('is one that she says she did twice', () => {
    member.tickItem(0, 'workout');
    playWorkout(member, workout, { isRepeat: true });
    expect(listMinutes()).toEqual([20, 20]);
  });

  it('is a partial log of a workout that she then swapped', () => {
    playWorkout(member, workout, { minutes: 8, time: '07:00' });
    swapWorkout(member, 0, shortWorkout.id);
    member.tickItem(0, 'workout');
    expect(listMinutes()).toEqual([8, 5]);
  });
});

describe('a 20-minute item', () => {
  it.each([
    [1, 0],
    [9, 0],
    [10, 1],
  ])('after %i minutes adds %i to the program’s completed workouts', (minutes, count) => {
    playWorkout(member, workout, { minutes });
    expect(member.summary.enrollment.completedWorkouts).toHaveLength(count);
  });

  it('earns the points of a partial log', () => {
    playWorkout(member, workout, { minutes: 9 });
    expect(member.readDay(0).points).toBe(9);
  });

  it('reopens when its log is corrected to under half', () => {
    const logId = playWorkout(member, workout);
    applyAll(listCorrectionActions(member.readDay(0), logId, 9));
    expect(isDone()).toBe(false);
  });

  it('is not completed by a master class that names it', () => {
    const { id: workoutId, minutes } = catalog.workouts.list().find(({ isMasterClass }) => isMasterClass);
    member.applyAction({
      type: 'finishWorkout',
      logId: 'log',
      workoutId,
      minutes,
      itemId: getWorkoutItem(member, 0).id,
    });
    expect(getWorkoutItem(member, 0)).toMatchObject({ refId: workout.id, done: false });
  });
});

function tickAndPlayMeditation() {
  member.tickItem(0, 'meditation');
  member.applyAction({
    type: 'finishMeditation',
    logId: 'played',
    meditationId: member.listItems(0, 'meditation')[0].refId,
  });
}

describe('a meditation that is ticked and played', () => {
  beforeEach(tickAndPlayMeditation);

  it('has one log', () => {
    expect(member.readDay(0).meditationLogs).toMatchObject([{ id: 'played' }]);
  });

  it('has no log after that one is removed', () => {
    applyAll(listRemovalActions(member.readDay(0), 'played'));
    expect(member.readDay(0).meditationLogs).toEqual([]);
  });
});

describe('a recomputed day of format version 1', () => {
  const LATER_FIELDS = ['itemId', 'listedMinutes', 'isRepeat', 'isReplaceable'];

  function recomputeAsVersion1() {
    const stored = JSON.stringify(member.readDay(0), (key, value) =>
      LATER_FIELDS.includes(key) ? undefined : value,
    );
    return saveDayWithLogs(member.state, JSON.parse(stored)).days[getDate(0)];
  }

  it('keeps the points of both a tick and a played log', () => {
    member.tickItem(0, 'workout');
    playWorkout(member, workout);
    tickAndPlayMeditation();
    expect(recomputeAsVersion1().points).toBe(50);
  });

  it('keeps an item that a 1-minute log completed', () => {
    playWorkout(member, workout, { minutes: 1 });
    expect(recomputeAsVersion1().items[0]).toMatchObject({ refId: workout.id, done: true });
  });
});
