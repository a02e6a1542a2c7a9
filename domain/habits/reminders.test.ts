import { catalog } from '@/test/support/catalog';
import {
  ADOPT_NO_WINE,
  ADOPT_WALK,
  createMemberWithHabits,
  tickHabitOnDays,
} from '@/test/support/habitActions';
import { createLocalAction, getDate } from '@/test/support/localMember';

import { planReminders } from '../reminders';

const SET_OWN_REMINDER = { type: 'editHabit', habitId: 'no-wine', changes: { reminderTime: '17:30' } };

function listHabitReminders(member, day = 0) {
  return planReminders(member.state, createLocalAction({}, { day }), catalog).filter(
    ({ kind }) => kind === 'habit',
  );
}

it('reminds her of a weekdays habit only on its weekdays', () => {
  const dates = listHabitReminders(createMemberWithHabits(ADOPT_NO_WINE)).map(({ date }) => date);
  expect(dates).toEqual([0, 1, 2, 3, 7].map(getDate));
});

it('has no reminder for a weekly habit from its third tick until Monday', () => {
  const member = createMemberWithHabits(ADOPT_WALK);
  tickHabitOnDays(member, 'walk', [0, 1, 2]);
  expect(listHabitReminders(member, 2)[0].date).toBe(getDate(7));
});

it('has no reminder for a weekly habit once the target of a short first week is met', () => {
  const member = createMemberWithHabits();
  member.applyAction(ADOPT_WALK, { day: 3 });
  tickHabitOnDays(member, 'walk', [3]);
  expect(listHabitReminders(member, 3)[0].date).toBe(getDate(7));
});

it('leaves a habit with its own reminderTime out of the shared reminder', () => {
  const member = createMemberWithHabits(ADOPT_WALK, ADOPT_NO_WINE);
  member.applyAction(SET_OWN_REMINDER);
  expect(listHabitReminders(member).slice(0, 2)).toMatchObject([
    { time: '17:30', goalKind: 'avoid', items: [{ refId: 'no-wine' }] },
    { time: '19:00', goalKind: 'check', items: [{ refId: 'walk' }] },
  ]);
});

it('keeps a habit’s own reminder when habitRemindersOn is false', () => {
  const member = createMemberWithHabits(ADOPT_WALK, ADOPT_NO_WINE);
  member.applyAction(SET_OWN_REMINDER);
  member.applyAction({ type: 'updateProfile', changes: { habitRemindersOn: false } });
  expect(new Set(listHabitReminders(member).map(({ time }) => time))).toEqual(new Set(['17:30']));
});

it('has no reminder for a dropped habit', () => {
  const member = createMemberWithHabits(ADOPT_NO_WINE);
  member.applyAction(SET_OWN_REMINDER);
  member.applyAction({ type: 'dropHabit', habitId: 'no-wine' });
  expect(listHabitReminders(member)).toEqual([]);
});
