import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { planReminders } from './reminders';

/** 07:00 in New York on the day she joined. */
const MORNING = { at: Date.parse('2027-01-04T12:00Z'), zone: 'America/New_York', utcOffsetMinutes: -300 };

function listTimes(member, day, now = MORNING) {
  return planReminders(member.state, now, catalog)
    .filter(({ date }) => date === getDate(day))
    .map(({ kind, time }) => `${kind} ${time}`);
}

it('names the day’s workout at her time', () => {
  const member = createLocalMember({ reminderTime: '08:15' });
  expect(planReminders(member.state, MORNING, catalog)[0]).toEqual({
    kind: 'workout',
    date: getDate(0),
    time: '08:15',
    items: member.listItems(0, 'workout'),
  });
});

it('has no class reminder on a rest day', () => {
  expect(listTimes(createLocalMember(), 1)).toEqual(['habit 19:00']);
});

it('is silent about a workout that is done', () => {
  const member = createLocalMember();
  member.tickItem(0, 'workout', { time: '06:00' });
  expect(listTimes(member, 0)).toEqual(['habit 19:00']);
});

it('is silent while she is paused', () => {
  const member = createLocalMember();
  member.applyAction({ type: 'setPaused', isPaused: true });
  expect(planReminders(member.state, MORNING, catalog)).toEqual([]);
});

it('follows her toggles and times', () => {
  const member = createLocalMember();
  member.applyAction({ type: 'updateProfile', changes: { habitRemindersOn: false, reminderTime: '18:30' } });
  expect(listTimes(member, 0)).toEqual(['workout 18:30']);
});

it('leaves out a time that has passed in her new zone', () => {
  expect(
    listTimes(createLocalMember(), 0, { ...MORNING, zone: 'Europe/London', utcOffsetMinutes: 0 }),
  ).toEqual(['habit 19:00']);
});
