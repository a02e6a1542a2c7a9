import { createLocalMember, getDate } from '@/test/support/localMember';

import { getPublicDocuments } from './publicRows';
import { createSharedWeek, resolveSharedWeek } from './sharedWeek';

/** She lives in New York, and day 0 is a Monday. */
function createMemberWhoTrainedOn(...days) {
  const member = createLocalMember();
  for (const day of days) {
    const log = { logId: `log-${day}`, workoutId: 'five-minute-wake-up', minutes: 5 };
    member.applyAction({ type: 'finishWorkout', ...log }, { day });
  }
  return member;
}

function resolveWeekAt(member, day, time) {
  return resolveSharedWeek(createSharedWeek(member.summary), Date.parse(`${getDate(day)}T${time}-05:00`));
}

const listTrainedDates = ({ days }) => days.filter((day) => day.hasTrained).map((day) => day.date);

it('is not published by default', () => {
  expect(getPublicDocuments(createLocalMember().summary)).not.toHaveProperty('sharedWeeks');
});

it('is published for a hidden member who shares it', () => {
  const member = createLocalMember({ leaderboardVisible: false });
  member.applyAction({ type: 'updateProfile', changes: { isWeekShared: true } });
  expect(Object.keys(getPublicDocuments(member.summary))).toEqual(['sharedWeeks']);
});

it('keeps her week until Sunday ends in her own zone', () => {
  const week = resolveWeekAt(createMemberWhoTrainedOn(0, 2), 6, '23:59');
  expect(listTrainedDates(week)).toEqual([getDate(0), getDate(2)]);
});

it('starts an empty week on her Monday, without an action of hers', () => {
  expect(listTrainedDates(resolveWeekAt(createMemberWhoTrainedOn(0, 2), 7, '00:00'))).toEqual([]);
});

it.each([
  [2, '23:00', 2],
  [3, '02:59', 2],
  [3, '03:00', 0],
])('on day %i at %s, gives days 0 and 1 a streak of %i', (day, time, streak) => {
  expect(resolveWeekAt(createMemberWhoTrainedOn(0, 1), day, time).streak).toBe(streak);
});

it('does not change when she pauses', () => {
  const member = createMemberWhoTrainedOn(0, 1);
  const unpausedWeek = createSharedWeek(member.summary);
  member.applyAction({ type: 'setPaused', isPaused: true }, { day: 1 });
  expect(createSharedWeek(member.summary)).toEqual(unpausedWeek);
});
