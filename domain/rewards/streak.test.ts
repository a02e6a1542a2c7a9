import { createLocalMember, getDate } from '@/test/support/localMember';

import { getCurrentStreak } from './streak';

function tickHabitIn(member, zone, days) {
  for (const day of days) {
    member.applyAction({ type: 'openDay' }, { day, zone });
    member.tickItem(day, 'habit', { zone });
  }
}

it('counts a date that she lived before flying west into the previous one', () => {
  const member = createLocalMember();
  tickHabitIn(member, 'Europe/London', [0, 1, 2]);
  expect(getCurrentStreak(member.summary, getDate(1))).toBe(3);
});

it('is not broken by the date that she loses flying west over the date line', () => {
  const member = createLocalMember();
  tickHabitIn(member, 'America/Los_Angeles', [0, 1]);
  tickHabitIn(member, 'Australia/Sydney', [3]);
  expect(getCurrentStreak(member.summary, getDate(3))).toBe(3);
});

it('is not broken by that date when she opened the app in its first minutes', () => {
  const member = createLocalMember();
  tickHabitIn(member, 'America/Los_Angeles', [0, 1]);
  member.applyAction({ type: 'openDay' }, { day: 2, time: '00:10', zone: 'America/Los_Angeles' });
  tickHabitIn(member, 'Australia/Sydney', [3]);
  expect(getCurrentStreak(member.summary, getDate(3))).toBe(3);
});

it('is broken by a date that she misses on a flight that loses none', () => {
  const member = createLocalMember();
  tickHabitIn(member, 'America/New_York', [0, 1]);
  tickHabitIn(member, 'Europe/London', [3]);
  expect(getCurrentStreak(member.summary, getDate(3))).toBe(1);
});

it('counts a paused day on which she did something anyway', () => {
  const member = createLocalMember();
  member.tickItem(0, 'habit');
  member.applyAction({ type: 'setPaused', isPaused: true }, { day: 1 });
  member.tickItem(3, 'meal');
  expect(getCurrentStreak(member.summary, getDate(40))).toBe(2);
});
