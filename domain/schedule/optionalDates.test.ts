import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { buildCancelPeriod, buildSavePeriod } from '@/test/support/periodActions';
import { getWorkout, getWorkoutItem, updateProfile } from '@/test/support/planActions';
import { playWorkout } from '@/test/support/playWorkout';
import { adjustTraining } from '@/test/support/staffActions';

import { getAdherencePercent } from './programOverview';
import { getWorkoutRole } from './workoutItemId';
import { getWeekTotals } from '../review/weeklyReview';
import { getCurrentStreak } from '../rewards/streak';

const NEW_DAYS = { trainingDays: { tue: null, thu: null, sat: null } };

let member;

const getRole = (day) => getWorkoutRole(getWorkoutItem(member, day));

function markEditsSeen(day) {
  member.applyAction({ type: 'markStaffEditsSeen', editStamp: member.summary.staffEdits[0].stamp }, { day });
}

beforeEach(() => {
  member = createLocalMember({ trainingDays: { mon: null, wed: null, fri: null } });
});

describe('a pause that ends on a Friday without activity', () => {
  beforeEach(() => {
    member.tickItem(0, 'workout');
    member.applyAction(buildSavePeriod('pause', 1, null), { day: 1 });
  });

  it.each([
    ['cancelPeriod', () => buildCancelPeriod('pause')],
    ['savePeriod', () => buildSavePeriod('away', 4, 6, 'pause')],
    ['startProgram', () => ({ type: 'startProgram', programId: member.summary.enrollment.programId })],
  ])('keeps her streak after %s at 22:30', (_type, createPayload) => {
    member.applyAction(createPayload(), { day: 4, time: '22:30' });
    expect(getCurrentStreak(member.summary, getDate(5))).toBe(1);
  });

  it.each([
    ['20:59', 'main'],
    ['21:00', 'optional'],
  ])('at %s gives that day a workout with role %s', (time, role) => {
    member.applyAction(buildCancelPeriod('pause'), { day: 4, time });
    expect(getRole(4)).toBe(role);
  });

  it('counts the optional workout once it is done', () => {
    member.applyAction(buildCancelPeriod('pause'), { day: 4, time: '21:30' });
    member.tickItem(4, 'workout', { time: '22:00' });
    expect(getWeekTotals(member.summary, getDate(0))).toMatchObject({ plannedCount: 2, plannedDoneCount: 2 });
  });
});

describe('a change of her days at 22:00', () => {
  it('makes the workout that it adds to that day optional', () => {
    updateProfile(member, NEW_DAYS, { day: 1, time: '22:00' });
    expect([1, 3].map(getRole)).toEqual(['optional', 'main']);
  });

  it('keeps the role of a workout that the day already had', () => {
    adjustTraining(member, { trainingDays: { wed: null, sat: null } }, { day: 2, time: '22:00' });
    expect(getRole(2)).toBe('main');
  });
});

describe('a staff edit that she sees a week later', () => {
  /** Her offline phone shows the Away week as it was before `settings`, and she does all of it. */
  function trainOfflineDuringEdit(settings) {
    member.applyAction(buildSavePeriod('away', 0, 6));
    const seenState = member.state;
    const sessions = [0, 2, 4].map((day) => ({ day, workout: getWorkout(member, day) }));
    adjustTraining(member, settings, { keepsProgram: false });
    sessions.forEach(({ day, workout }) => playWorkout(member, workout, { day, seenState }));
    markEditsSeen(7);
  }

  it.each([NEW_DAYS, { level: 'intermediate' }])(
    'adds no missed workout to her review after %j',
    (settings) => {
      trainOfflineDuringEdit(settings);
      expect(getWeekTotals(member.summary, getDate(0))).toMatchObject({
        plannedCount: 3,
        plannedDoneCount: 3,
      });
    },
  );

  it('does not lower her adherence', () => {
    trainOfflineDuringEdit(NEW_DAYS);
    expect(getAdherencePercent(member.summary, getDate(7), catalog)).toBe(100);
  });

  it('keeps a miss on a weekday that she already had', () => {
    adjustTraining(member, { trainingDays: { mon: null, thu: null } });
    markEditsSeen(7);
    expect([0, 3, 10].map(getRole)).toEqual(['main', 'optional', 'main']);
  });
});
