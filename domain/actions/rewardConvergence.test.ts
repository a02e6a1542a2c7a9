import * as fc from 'fast-check';

import { parseZonedTime } from '@/dev/backend/buildAction';
import { catalog } from '@/test/support/catalog';
import { createLocalAction, createLocalMember, getDate } from '@/test/support/localMember';

import { getLocalDate, MINUTE_MS } from '../dates';
import { applyActions } from './applyAction';
import { listRequiredDates } from './documentLoading';
import { createTickAction } from './payloads';
import { decodeMember, decodeSummary, encodeDocument, encodeSummary } from '../member/storedFormat';
import { getDayPoints } from '../rewards/points';
import { getCurrentStreak, getLongestStreak } from '../rewards/streak';

// Rewards converge in every order, also one that delivers an action before another that its author had seen.

const PROPERTY_OPTIONS = { seed: 20270104, numRuns: 30 };
const ENVIRONMENT = { catalog, actor: 'member' };
const LAST_DAY = 4;
const SWAPPED_WORKOUT_ID = 'five-minute-wake-up';

const joinedMember = createLocalMember();
const dayArbitrary = fc.integer({ min: 0, max: LAST_DAY });
const itemArbitrary = dayArbitrary.chain((day) =>
  fc.constantFrom(...joinedMember.readDay(day).items).map((item) => ({ date: getDate(day), item })),
);
const workoutItemArbitrary = itemArbitrary.filter(({ item }) => item.type === 'workout');

/** Logs and records have few ids and cluster around midnight, so that they collide and merge often. */
const logArbitrary = fc
  .record({ day: fc.integer({ min: 1, max: 2 }), index: fc.nat(5) })
  .map(({ day, index }) => {
    const startedAt = parseZonedTime(`${getDate(day)}T23:10`, 'America/New_York') + index * 19 * MINUTE_MS;
    const date = getLocalDate({ at: startedAt, utcOffsetMinutes: -300 });
    return {
      date,
      startedAt,
      logId: `log-${day}-${index}`,
      recordId: `record-${day}-${index}`,
      minutes: 8 + index * 7,
    };
  });

const workoutTickArbitrary = fc
  .tuple(workoutItemArbitrary, fc.boolean())
  .map(([{ date, item }, done]) => createTickAction(date, item, done));

const planChangeArbitrary = fc.oneof(
  fc.boolean().map((isPaused) => ({ type: 'setPaused', isPaused })),
  workoutItemArbitrary.map(({ date, item }) => ({
    type: 'swapWorkout',
    date,
    itemId: item.id,
    workoutId: SWAPPED_WORKOUT_ID,
  })),
  fc
    .tuple(workoutItemArbitrary, dayArbitrary)
    .map(([{ date, item }, day]) => ({ type: 'moveWorkout', date, itemId: item.id, toDate: getDate(day) })),
  fc
    .constantFrom({ diet: 'vegan' }, { level: 'advanced' }, { pregnancyStatus: 'pregnant' })
    .map((changes) => ({ type: 'updateProfile', changes })),
);

const payloadArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc
      .tuple(itemArbitrary, fc.boolean())
      .map(([{ date, item }, done]) => createTickAction(date, item, done)),
  },
  {
    weight: 2,
    arbitrary: workoutTickArbitrary,
  },
  {
    weight: 2,
    arbitrary: logArbitrary.map(({ date, logId, minutes, startedAt }) => ({
      type: 'logActivity',
      date,
      logId,
      title: 'Run',
      minutes,
      startedAt,
    })),
  },
  {
    weight: 2,
    arbitrary: fc
      .tuple(logArbitrary, fc.integer({ min: 5, max: 120 }), fc.boolean())
      .map(([{ date, recordId, startedAt }, minutes, isRetracted]) => ({
        type: 'importWatchRecord',
        date,
        recordId,
        title: 'Run',
        startedAt,
        endedAt: startedAt + minutes * MINUTE_MS,
        isRetracted,
      })),
  },
  logArbitrary.map(({ date, logId, minutes }) => ({
    type: 'logActivity',
    date,
    logId: `untimed-${logId}`,
    title: 'Run',
    minutes,
    startedAt: null,
  })),
  fc.tuple(logArbitrary, fc.boolean()).map(([{ date, logId, recordId }, isSame]) => ({
    type: 'answerWatchMatch',
    date,
    logId: `untimed-${logId}`,
    recordId,
    isSame,
  })),
  fc
    .tuple(logArbitrary, fc.constantFrom('logId', 'recordId'))
    .map(([log, idField]) => ({ type: 'removeLog', date: log.date, logId: log[idField] })),
  fc
    .tuple(logArbitrary, fc.integer({ min: 1, max: 250 }))
    .map(([{ date, logId }, minutes]) => ({ type: 'correctLogMinutes', date, logId, minutes })),
  fc
    .uuid()
    .map((logId) => ({ type: 'finishWorkout', logId, workoutId: 'full-body-foundations', minutes: 20 })),
  fc.uuid().map((logId) => ({ type: 'finishMeditation', logId, meditationId: 'three-minute-reset' })),
  { weight: 4, arbitrary: planChangeArbitrary },
  fc
    .constantFrom('adoptHabit', 'dropHabit')
    .map((type) => ({ type, habitId: joinedMember.summary.habits[0].id })),
);

const mixedActionsArbitrary = fc
  .array(
    fc.tuple(
      payloadArbitrary,
      dayArbitrary,
      fc.constantFrom('00:20', '09:00', '23:40'),
      fc.constantFrom('America/New_York', 'America/Los_Angeles'),
    ),
    { minLength: 10, maxLength: 30 },
  )
  .map((rows) =>
    rows.map(([payload, day, time, zone], index) => ({
      ...createLocalAction(payload, { day, time, zone }),
      id: `generated-${index}`,
    })),
  );

/** A tick or a played log of one item on any date, as two devices that disagree on its date and workout make. */
function createAttemptArbitrary(item) {
  return fc
    .record({
      day: fc.integer({ min: 1, max: 3 }),
      workoutId: fc.constantFrom(item.refId, item.refId, SWAPPED_WORKOUT_ID),
      kind: fc.constantFrom('tick', 'tick', 'untick', 'named', 'named', 'unnamed', 'repeat'),
      minutes: fc.constantFrom(2, 10, 20),
      change: fc.constantFrom(
        null,
        null,
        { type: 'removeLog' },
        { type: 'correctLogMinutes', minutes: 3 },
        { type: 'correctLogMinutes', minutes: 15 },
      ),
      logId: fc.noBias(fc.uuid()),
    })
    .map(({ day, workoutId, kind, minutes, change, logId }) => {
      const date = getDate(day);
      const itemId = kind === 'unnamed' ? undefined : item.id;
      const payload = kind.endsWith('tick')
        ? { type: 'tickWorkout', date, done: kind === 'tick', itemId, workoutId }
        : { type: 'finishWorkout', logId, workoutId, minutes, itemId, isRepeat: kind === 'repeat' };
      // A tick's log takes the id of its action.
      const attempt = { ...createLocalAction(payload, { day }), id: logId };
      if (!change) return [attempt];
      return [
        attempt,
        { ...createLocalAction({ ...change, date, logId }, { day: 3 }), id: `change-${logId}` },
      ];
    });
}

const attemptActionsArbitrary = workoutItemArbitrary
  .chain(({ item }) =>
    fc.tuple(
      fc.array(createAttemptArbitrary(item), { minLength: 2, maxLength: 6 }),
      fc.array(fc.tuple(planChangeArbitrary, dayArbitrary), { maxLength: 3 }),
    ),
  )
  .map(([attempts, planChanges]) => [
    ...attempts.flat(),
    ...planChanges.map(([payload, day], index) => ({
      ...createLocalAction(payload, { day }),
      id: `plan-${index}`,
    })),
  ]);

function shuffle(items) {
  return fc.shuffledSubarray(items, { minLength: items.length });
}

function applyAll(actions, member = joinedMember.state) {
  return applyActions(member, actions, ENVIRONMENT).member;
}

function readRewards({ summary }) {
  return {
    dayPoints: summary.history.slice(0, LAST_DAY + 1).map(getDayPoints),
    workoutCounts: summary.history.slice(0, LAST_DAY + 1).map((digest) => digest.workoutCount),
    streak: getCurrentStreak(summary, getDate(LAST_DAY)),
    longestStreak: getLongestStreak(summary),
  };
}

/** Applies a batch as the server does: through the stored format, with only the required days loaded. */
function applyOnServer(member, actions) {
  const summary = decodeSummary(encodeSummary(member.summary, 1));
  const storedDays = listRequiredDates(summary, actions, catalog.version).flatMap((date) =>
    member.days[date] ? [encodeDocument(member.days[date], 1)] : [],
  );
  const updated = applyAll(actions, decodeMember(summary, storedDays, []));
  return { ...member, summary: updated.summary, days: { ...member.days, ...updated.days } };
}

describe.each([
  ['ticks, logs and plan changes', mixedActionsArbitrary],
  ['attempts at one workout item', attemptActionsArbitrary],
])('a history of %s', (_name, actionsArbitrary) => {
  it('gives the same points and streak in any order, with any duplication', () => {
    const deliveries = actionsArbitrary.chain((actions) =>
      fc
        .subarray(actions)
        .chain((duplicates) => fc.tuple(fc.constant(actions), shuffle([...actions, ...duplicates]))),
    );
    fc.assert(
      fc.property(deliveries, ([actions, delivered]) => {
        expect(readRewards(applyAll(delivered))).toEqual(readRewards(applyAll(actions)));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives the same points and streak for any split across two devices', () => {
    const splits = actionsArbitrary.chain((actions) => fc.tuple(fc.constant(actions), fc.subarray(actions)));
    fc.assert(
      fc.property(splits, ([actions, firstOutbox]) => {
        const secondOutbox = actions.filter((action) => !firstOutbox.includes(action));
        const onServer = [secondOutbox, firstOutbox].reduce(applyOnServer, joinedMember.state);
        expect(readRewards(onServer)).toEqual(readRewards(applyAll(actions)));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives the phone exactly the state that the server reaches action by action', () => {
    fc.assert(
      fc.property(actionsArbitrary, (actions) => {
        const onServer = actions.map((action) => [action]).reduce(applyOnServer, joinedMember.state);
        expect(applyAll(actions)).toEqual(onServer);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it('completes an item on at most one date, in any order of its attempts', () => {
  fc.assert(
    fc.property(attemptActionsArbitrary.chain(shuffle), (actions) => {
      const doneIds = Object.values(applyAll(actions).days).flatMap((day) =>
        day.items.filter((item) => item.done).map((item) => item.id),
      );
      expect(doneIds).toEqual([...new Set(doneIds)]);
    }),
    PROPERTY_OPTIONS,
  );
});
