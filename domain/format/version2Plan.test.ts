import { buildAction, parseZonedTime } from '@/dev/backend/buildAction';
import sample from '@/test/storedData/version1.json';
import { catalog } from '@/test/support/catalog';
import { decodeSampleMember } from '@/test/support/storedSamples';

import { migrateDocument } from './migrate';
import { applyAction } from '../actions/applyAction';
import { addDays } from '../dates';
import { decodeSummary } from '../member/storedFormat';
import { getWeekday } from '../member/trainingDays';
import { replanWith } from '../schedule/dayPlan';
import { getPercentComplete, getProgramDay } from '../schedule/enrollment';
import { getLatestOpenedDate } from '../schedule/horizon';
import { listWeekWorkouts } from '../schedule/programOverview';
import { getWorkoutRole } from '../schedule/workoutItemId';

const SUMMARY_PATH = `members/${sample.userIds.member}`;

const member = decodeSampleMember(sample);

function replanMember() {
  const { summary } = member;
  return replanWith(
    member,
    {},
    { catalog, stamp: summary.planEvents.at(-1).stamp, today: getLatestOpenedDate(summary) },
  );
}

function listChosenItems({ days }) {
  return Object.values(days).flatMap(({ date, items }) =>
    items.filter(({ plannedBy }) => plannedBy !== 'program').map((item) => ({ date, ...item })),
  );
}

it('keeps the workouts and meals chosen in version 1 through a replan', () => {
  expect(listChosenItems(member)).not.toEqual([]);
  expect(listChosenItems(replanMember())).toEqual(listChosenItems(member));
});

it('derives the overrides that version 1 stored', () => {
  expect(member.summary.enrollment.overrides).not.toEqual([]);
  expect(new Set(replanMember().summary.enrollment.overrides)).toEqual(
    new Set(member.summary.enrollment.overrides),
  );
});

describe('a version 1 member', () => {
  const openedDate = getLatestOpenedDate(member.summary);

  function applyOnDay(state, payload, dayOffset) {
    const zone = member.summary.profile.timezone;
    const at = parseZonedTime(`${addDays(openedDate, dayOffset)}T12:00`, zone);
    return applyAction(state, buildAction(payload, { at, zone }), { catalog, actor: 'member' });
  }

  it('keeps a stored adjustedByCoach', () => {
    const stored = sample.firestore[SUMMARY_PATH];
    const adjusted = { ...stored, enrollment: { ...stored.enrollment, adjustedByCoach: true } };
    const summary = decodeSummary(migrateDocument('members', adjusted));
    const opened = applyOnDay({ ...member, summary }, { type: 'openDay' }, 0);
    expect(opened.summary.enrollment.adjustedByCoach).toBe(true);
  });

  function listMainWorkouts({ days }) {
    return Object.values(days).flatMap(({ date, items }) =>
      items
        .filter((item) => item.type === 'workout' && getWorkoutRole(item) === 'main')
        .map(({ id }) => ({ date, id })),
    );
  }

  it('keeps the date of every workout through a replan', () => {
    expect(listMainWorkouts(replanMember())).toEqual(listMainWorkouts(member));
  });

  it('keeps her percentage when she receives the new catalogue', () => {
    const { enrollment } = applyOnDay(member, { type: 'openDay' }, 1).summary;
    expect(getPercentComplete(enrollment)).toBe(getPercentComplete(member.summary.enrollment));
  });

  it('keeps her weekdays after a pause', () => {
    const week = getProgramDay(member.summary, openedDate).week + 2;
    const listWeekdays = (state) =>
      new Set(listWeekWorkouts(state, week, catalog).map(({ date }) => getWeekday(date)));
    const paused = applyOnDay(member, { type: 'setPaused', isPaused: true }, 1);
    const resumed = applyOnDay(paused, { type: 'setPaused', isPaused: false }, 4);
    expect(listWeekdays(member).size).toBeGreaterThan(0);
    expect(listWeekdays(resumed)).toEqual(listWeekdays(member));
  });
});
