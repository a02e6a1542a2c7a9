import { parseZonedTime } from '@/dev/backend/buildAction';
import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { getWorkoutItem } from '@/test/support/planActions';

import { applyActions } from '../actions/applyAction';
import { createTickAction } from '../actions/payloads';
import { planReminders } from '../reminders';
import { getToday, holdOpenedDate } from './today';
import { isPausedOn } from '../schedule/pauses';

// A local member joins at midnight in New York, when it is 21:00 on the previous date in Los Angeles.
function createWesternMoment(day, time) {
  const zone = 'America/Los_Angeles';
  return { at: parseZonedTime(`${getDate(day)}T${time}`, zone), zone, utcOffsetMinutes: -480 };
}

function applyAtMoment(state, payload, moment) {
  return applyActions(state, [{ ...payload, ...moment, id: 'western-action' }], { catalog, actor: 'member' });
}

describe('after a zone change that puts the device on the previous date', () => {
  const arrival = createWesternMoment(-1, '22:00');
  const applyOnArrival = ({ state, summary }, payload) =>
    applyAtMoment(state, payload, holdOpenedDate(summary, arrival)).member;

  it('today stays the opened date once the profile has the new zone', () => {
    const { summary } = applyOnArrival(createLocalMember(), { type: 'openDay' });
    expect(summary.profile.utcOffsetMinutes).toBe(-480);
    expect(getToday(summary, arrival)).toBe(getDate(0));
  });

  it('today advances at the midnight that ends the opened date in the new zone', () => {
    const { summary } = createLocalMember();
    const moments = [createWesternMoment(0, '23:59'), createWesternMoment(1, '00:00')];
    expect(moments.map((moment) => getToday(summary, moment))).toEqual([getDate(0), getDate(1)]);
  });

  it('a tick on the date that she joined is accepted', () => {
    const member = createLocalMember();
    const { summary } = applyOnArrival(member, createTickAction(getDate(0), getWorkoutItem(member, 0), true));
    expect(summary.enrollment.completedWorkouts).toHaveLength(1);
  });

  it('a finished meditation counts on today', () => {
    const payload = { type: 'finishMeditation', logId: 'log', meditationId: 'three-minute-reset' };
    expect(applyOnArrival(createLocalMember(), payload).days[getDate(0)].points).toBe(5);
  });

  it('the reminders of today are still to come', () => {
    const [firstReminder] = planReminders(createLocalMember().state, arrival, catalog);
    expect(firstReminder).toMatchObject({ date: getDate(0), time: '08:00' });
  });

  it('a program resumed on the opened date is not paused', () => {
    const member = createLocalMember();
    member.applyAction({ type: 'setPaused', isPaused: true }, { day: 1 });
    member.applyAction({ type: 'setPaused', isPaused: false }, { day: 3, time: '00:30' });
    const today = getToday(member.summary, createWesternMoment(2, '22:00'));
    expect(isPausedOn(member.summary, today)).toBe(false);
  });
});

it('today returns to the device’s date when a fast clock is corrected', () => {
  const member = createLocalMember();
  member.applyAction({ type: 'openDay' }, { day: 2, time: '20:00', zone: 'America/Los_Angeles' });
  expect(getToday(member.summary, createWesternMoment(1, '20:05'))).toBe(getDate(1));
});

it.each([
  ['is before the device’s date', 0, 'invalidAction'],
  ['has not begun in any zone', 3, 'futureDate'],
])('refuses a heldDate that %s', (_name, heldDay, reason) => {
  const moment = { ...createWesternMoment(1, '22:00'), heldDate: getDate(heldDay) };
  const { refusals } = applyAtMoment(createLocalMember().state, { type: 'openDay' }, moment);
  expect(refusals).toMatchObject([{ reason }]);
});
