import { parseZonedTime } from '@/dev/backend/buildAction';
import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { buildSavePeriod } from '@/test/support/periodActions';

import { getRosterEntry } from './entry';
import { createAccount } from '../member/account';
import { EMPTY_DIGEST } from '../member/history';
import { decodeSummary, encodeSummary } from '../member/storedFormat';

const IDLE = {};
const ACTIVE = { mealCount: 1 };
const MISSED = { ...ACTIVE, plannedWorkoutCount: 1 };
const DONE = { plannedWorkoutCount: 1, plannedWorkoutDoneCount: 1, workoutCount: 1 };
const TOO_HARD = { ...DONE, efforts: [5] };

const { summary: newSummary } = createLocalMember();

const getInstant = (day, time = '12:00') => parseZonedTime(`${getDate(day)}T${time}`, 'America/New_York');
const repeatDigest = (digest, count) => Array(count).fill(digest);

/** `digests` start on the day that she joined. */
function createSummary(digests, fields = {}) {
  return { ...newSummary, history: digests.map((digest) => ({ ...EMPTY_DIGEST, ...digest })), ...fields };
}

/** The `newMember` alert is dismissed unless `dismissals` overrides it. */
function getEntry(summary, day, { time, dismissals, ...accountFields } = {}) {
  const account = {
    ...createAccount('member@example.test', 0),
    coachId: 'coach',
    alertDismissals: { trainer: { newMember: 0, ...dismissals }, nutritionist: { newMember: 0 } },
    ...accountFields,
  };
  return getRosterEntry({ account, summary, catalog }, getInstant(day, time));
}

const listReasons = (...args) => getEntry(...args).alerts.trainer.map(({ reason }) => reason);

function createPausedSummary(fromDay, toDay) {
  const member = createLocalMember();
  member.applyAction(buildSavePeriod('pause', fromDay, toDay));
  return member.summary;
}

it.each([
  [6, ['newMember']],
  [7, []],
])('gives an active member on day %d the alerts %j', (day, reasons) => {
  const summary = createSummary(repeatDigest(ACTIVE, 7));
  expect(listReasons(summary, day, { dismissals: { newMember: undefined } })).toEqual(reasons);
});

describe('the inactive alert', () => {
  const summary = createSummary([IDLE, IDLE, ACTIVE]);

  it('is not raised four days after her last activity', () => {
    expect(listReasons(summary, 6)).toEqual([]);
  });

  it('is raised five days after her last activity', () => {
    expect(getEntry(summary, 7).alerts.trainer).toEqual([{ reason: 'inactive', sinceDate: getDate(2) }]);
  });

  it('stays dismissed while she stays inactive', () => {
    expect(listReasons(summary, 60, { dismissals: { inactive: getInstant(7) } })).toEqual([]);
  });

  it('is raised again for inactivity that follows a dismissal and a return', () => {
    const returned = createSummary([...repeatDigest(IDLE, 7), ACTIVE]);
    expect(listReasons(returned, 12, { dismissals: { inactive: getInstant(7) } })).toEqual(['inactive']);
  });

  it.each([
    [20, []],
    [24, []],
    [25, ['inactive']],
  ])('counts from the end of a pause on day 20, so that day %d has %j', (day, reasons) => {
    expect(listReasons(createPausedSummary(1, 20), day)).toEqual(reasons);
  });

  it.each([
    [41, []],
    [46, ['inactive']],
  ])('counts from the end of six weeks of early recovery, so that day %d has %j', (day, reasons) => {
    const member = createLocalMember({
      pregnancyStatus: 'postnatal',
      birthDate: getDate(0),
      hadCaesarean: true,
    });
    expect(listReasons(member.summary, day)).toEqual(reasons);
  });

  it('is not raised for a suspended member', () => {
    expect(listReasons(summary, 7, { suspendedAt: 1 })).toEqual([]);
  });

  it('sorts a dormant member after one who misses workouts', () => {
    const { alertPriorities } = getEntry(createSummary(repeatDigest(MISSED, 3)), 3);
    expect(getEntry(summary, 31).alertPriorities.trainer).toBeGreaterThan(alertPriorities.trainer);
  });
});

describe('the missedWorkouts alert', () => {
  const summary = createSummary([MISSED, DONE, MISSED, MISSED]);

  it('counts her missed and planned workouts', () => {
    expect(getEntry(summary, 4).alerts.trainer).toEqual([
      { reason: 'missedWorkouts', missedCount: 3, plannedCount: 4 },
    ]);
  });

  it('is not raised for her nutritionist', () => {
    expect(getEntry(summary, 4).alerts.nutritionist).toEqual([]);
  });

  it('does not count yesterday during the grace period', () => {
    expect(listReasons(summary, 4, { time: '02:00' })).toEqual([]);
  });

  it('is not raised for exactly half of her workouts', () => {
    expect(listReasons(createSummary([...repeatDigest(DONE, 3), ...repeatDigest(MISSED, 3)]), 6)).toEqual([]);
  });

  it('offsets a missed workout with an unplanned one', () => {
    expect(listReasons(createSummary([...repeatDigest(MISSED, 3), { workoutCount: 1 }]), 4)).toEqual([]);
  });

  it('ignores the workouts that she missed before returning from inactivity', () => {
    const returned = createSummary([...repeatDigest({ plannedWorkoutCount: 1 }, 8), ACTIVE]);
    expect(listReasons(returned, 8)).toEqual([]);
  });

  it.each([
    [6, []],
    [7, ['missedWorkouts']],
  ])('counts from a dismissal on day 3, so that day %d has %j', (day, reasons) => {
    const dismissals = { missedWorkouts: getInstant(3) };
    expect(listReasons(createSummary(repeatDigest(MISSED, 7)), day, { dismissals })).toEqual(reasons);
  });
});

describe('the highEffort alert', () => {
  it.each([
    [[3, 5, 5, 5], ['highEffort']],
    [[5, 5], []],
    [[5, 5, 5, 4], []],
  ])('follows from the stored ratings %j as %j', (efforts, reasons) => {
    const member = createLocalMember();
    efforts.forEach((effort, day) => {
      const logId = `log-${day}`;
      member.applyAction(
        { type: 'finishWorkout', logId, workoutId: 'five-minute-wake-up', minutes: 5 },
        { day },
      );
      member.applyAction({ type: 'rateEffort', date: getDate(day), logId, effort }, { day });
    });
    expect(listReasons(decodeSummary(encodeSummary(member.summary, 1, 0)), 3)).toEqual(reasons);
  });

  it('ignores the ratings from before its dismissal', () => {
    const dismissals = { highEffort: getInstant(2) };
    expect(listReasons(createSummary(repeatDigest(TOO_HARD, 4)), 3, { dismissals })).toEqual([]);
  });

  it('is unaffected by the dismissal of another reason', () => {
    const dismissals = { missedWorkouts: getInstant(2) };
    expect(listReasons(createSummary(repeatDigest(TOO_HARD, 3)), 3, { dismissals })).toEqual(['highEffort']);
  });
});

describe('the milestone alert', () => {
  const createBadgeSummary = (id) =>
    createSummary(repeatDigest(ACTIVE, 14), { badges: [{ id, earnedAt: getInstant(6) }] });

  it.each([
    ['streak-7', 'trainer', [{ reason: 'milestone', rule: 'streak', count: 7 }]],
    ['streak-3', 'trainer', []],
    ['meals-30', 'trainer', []],
    ['meals-30', 'nutritionist', [{ reason: 'milestone', rule: 'meals', count: 30 }]],
  ])('for badge %s gives the %s %j', (badgeId, specialty, alerts) => {
    expect(getEntry(createBadgeSummary(badgeId), 12).alerts[specialty]).toEqual(alerts);
  });

  it('expires after seven days', () => {
    expect(listReasons(createBadgeSummary('streak-7'), 13)).toEqual([]);
  });

  it.each([
    [5, ['milestone']],
    [7, []],
  ])('for a badge of day 6 and a dismissal on day %d is %j', (day, reasons) => {
    const dismissals = { milestone: getInstant(day) };
    expect(listReasons(createBadgeSummary('streak-7'), 8, { dismissals })).toEqual(reasons);
  });
});

describe('refreshAt', () => {
  it('keeps a stored entry equal to a recomputed one', () => {
    const summary = createPausedSummary(8, 12);
    let storedEntry = getEntry(summary, 0);
    for (let day = 1; day <= 25; day += 1) {
      for (const time of ['00:00', '03:00']) {
        const currentEntry = getEntry(summary, day, { time });
        if (storedEntry.refreshAt <= getInstant(day, time)) storedEntry = currentEntry;
        expect(storedEntry).toEqual(currentEntry);
      }
    }
  });

  it('is four weeks away for a dormant member', () => {
    expect(getEntry(newSummary, 365).refreshAt).toBe(getInstant(365 + 28, '00:00'));
  });
});

it('does not count a coach’s action as her activity', () => {
  const member = createLocalMember();
  member.applyAction(buildSavePeriod('away', 3, 4), { day: 3, actor: 'coach' });
  expect(getEntry(member.summary, 3).lastActiveDate).toBeNull();
});
