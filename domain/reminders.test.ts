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

describe('with workouts from Friday to Sunday', () => {
  const trainingDays = { fri: null, sat: null, sun: null };

  it('uses weekendReminderTime for workouts on Saturday and Sunday', () => {
    const member = createLocalMember({ trainingDays, weekendReminderTime: '10:30' });
    expect([4, 5, 6].map((day) => listTimes(member, day))).toEqual([
      ['workout 08:00', 'habit 19:00'],
      ['workout 10:30', 'habit 19:00'],
      ['workout 10:30', 'habit 19:00'],
    ]);
  });

  it('uses reminderTime on Saturday if weekendReminderTime is null', () => {
    expect(listTimes(createLocalMember({ trainingDays }), 5)).toContain('workout 08:00');
  });

  it('has no reminder for the optional workout of day 1', () => {
    const member = createLocalMember({ trainingDays });
    expect(member.listItems(0, 'workout')).toHaveLength(1);
    expect(listTimes(member, 0)).toEqual(['habit 19:00']);
  });
});

it('names only the main workout of a day that has additional ones', () => {
  const member = createLocalMember({ level: 'advanced', minutesPerDay: 90 });
  const [mainItem, ...additionalItems] = member.listItems(0, 'workout');
  expect(additionalItems).not.toEqual([]);
  expect(planReminders(member.state, MORNING, catalog)[0].items).toEqual([mainItem]);
});
