import { createLocalMember } from '@/test/support/localMember';
import { getWorkout, getWorkoutItem, updateProfile } from '@/test/support/planActions';

import { MAX_PLAN_EVENTS, MAX_REPLAN_DAYS } from '../limits';

it.each([
  [MAX_REPLAN_DAYS, 1],
  [MAX_REPLAN_DAYS + 1, 0],
])('%d days after a program switch stores %d replaced enrollments', (day, expectedCount) => {
  const member = createLocalMember();
  member.applyAction({ type: 'startProgram', programId: 'steady-start' });
  member.applyAction({ type: 'openDay' }, { day });
  expect(member.summary.otherEnrollments).toHaveLength(expectedCount);
});

it('keeps the id of a finished program when it drops the enrollment', () => {
  const member = createLocalMember();
  const { weeks, programId } = member.summary.enrollment;
  const days = [...Array(weeks * 7).keys()];
  days.filter((day) => getWorkoutItem(member, day)).forEach((day) => member.tickItem(day, 'workout'));
  member.applyAction({ type: 'startProgram', programId: 'steady-start' }, { day: days.length });
  member.applyAction({ type: 'openDay' }, { day: days.length + MAX_REPLAN_DAYS + 1 });
  expect(member.summary.finishedProgramIds).toEqual([programId]);
});

it('stores no more plan events after 60 profile changes than after 55', () => {
  const member = createLocalMember();
  const eventCounts = Array.from({ length: MAX_PLAN_EVENTS + 10 }, (_, index) => {
    updateProfile(member, { minutesPerDay: 10 + index });
    return member.summary.planEvents.length;
  });
  expect(eventCounts.at(-1)).toBe(eventCounts.at(-6));
});

it.each([15, 20, 30, 45])(
  'repeats no done workout in a week after a change to %d minutes',
  (minutesPerDay) => {
    const member = createLocalMember({ minutesPerDay: 10 });
    member.tickItem(0, 'workout');
    updateProfile(member, { minutesPerDay });
    expect(new Set([0, 2, 4].map((day) => getWorkout(member, day))).size).toBe(3);
  },
);
