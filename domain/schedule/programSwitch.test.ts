import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { countWorkouts, moveWorkout, swapWorkout, updateProfile } from '@/test/support/planActions';

import { findLatestMissedWorkout } from './alternatives';
import { listSwitchLosses } from './programSwitch';

function createMemberWithDoneWorkout() {
  const member = createLocalMember();
  member.tickItem(0, 'workout');
  return member;
}

describe('a program switch after today’s workout', () => {
  it.each([
    [{ type: 'updateProfile', changes: { goals: ['stress'] } }, 'member'],
    [{ type: 'updateProfile', changes: { level: 'intermediate' } }, 'member'],
    [{ type: 'updateProfile', changes: { pregnancyStatus: 'pregnant' } }, 'member'],
    [{ type: 'startProgram', programId: 'steady-start' }, 'member'],
    [{ type: 'startProgram', programId: 'steady-start' }, 'coach'],
  ])('by %j from a %s puts day 1 on tomorrow', (payload, actor) => {
    const member = createMemberWithDoneWorkout();
    member.applyAction(payload, { actor });
    expect(countWorkouts(member, [0, 1])).toEqual([1, 1]);
  });

  it('leaves no missed workout', () => {
    const member = createMemberWithDoneWorkout();
    updateProfile(member, { goals: ['stress'] });
    expect(findLatestMissedWorkout(member.state, getDate(1), catalog)).toBeUndefined();
  });

  it('keeps the date of a coach’s swap', () => {
    const member = createMemberWithDoneWorkout();
    swapWorkout(member, 2, 'five-minute-wake-up', { actor: 'coach' });
    updateProfile(member, { goals: ['stress'] });
    expect(member.listItems(2, 'workout')).toMatchObject([{ refId: 'five-minute-wake-up' }]);
  });

  it('puts a workout moved to before the start date on the resume date after a pause', () => {
    const member = createMemberWithDoneWorkout();
    updateProfile(member, { goals: ['stress'] });
    moveWorkout(member, 1, 0);
    member.applyAction({ type: 'setPaused', isPaused: true });
    member.applyAction({ type: 'setPaused', isPaused: false }, { day: 4 });
    expect(countWorkouts(member, [3, 4])).toEqual([0, 1]);
  });
});

it('starts a new program today while today’s workout is open', () => {
  const member = createLocalMember();
  updateProfile(member, { goals: ['stress'] }, { day: 2 });
  expect(member.summary.enrollment.startDate).toBe(getDate(2));
});

describe('updateProfile with keepsProgram', () => {
  const updateKeepingProgram = (member, changes) =>
    member.applyAction({ type: 'updateProfile', changes, keepsProgram: true }, { day: 14 });

  it('keeps the enrollment through a level change and back', () => {
    const member = createMemberWithDoneWorkout();
    const { enrollment } = member.summary;
    updateKeepingProgram(member, { level: 'intermediate' });
    updateKeepingProgram(member, { level: 'beginner' });
    expect(member.summary.enrollment).toEqual(enrollment);
  });

  it('plans the kept program at her new level', () => {
    const member = createLocalMember({ level: 'advanced', minutesPerDay: 45 });
    updateKeepingProgram(member, { level: 'beginner' });
    expect(member.summary.enrollment.programId).toBe('full-strength');
    expect(catalog.workouts.find(member.listItems(14, 'workout')[0].refId).level).toBe('beginner');
  });

  it('replaces a program that has become unsafe', () => {
    const member = createLocalMember();
    updateKeepingProgram(member, { pregnancyStatus: 'pregnant' });
    expect(member.summary.enrollment.programId).toBe('moving-with-your-bump');
  });
});

describe('listSwitchLosses', () => {
  it('is empty in week 1 with no workout done', () => {
    expect(listSwitchLosses(createLocalMember().summary, getDate(3), 'member')).toEqual([]);
  });

  it('has her week and her completed workouts', () => {
    expect(listSwitchLosses(createMemberWithDoneWorkout().summary, getDate(14), 'member')).toMatchObject([
      { kind: 'progress', week: 3, doneCount: 1 },
    ]);
  });

  it.each([
    ['member', 1],
    ['coach', 2],
  ])('counts the swaps that a switch by a %s discards', (actor, count) => {
    const member = createLocalMember();
    swapWorkout(member, 2, 'five-minute-wake-up');
    swapWorkout(member, 4, 'five-minute-wake-up', { actor: 'coach' });
    expect(listSwitchLosses(member.summary, getDate(0), actor)).toEqual([{ kind: 'overrides', count }]);
  });

  it('is empty after the program’s end', () => {
    expect(listSwitchLosses(createMemberWithDoneWorkout().summary, getDate(100), 'member')).toEqual([]);
  });

  it('has a missed workout that she picked up after the program’s end', () => {
    const member = createLocalMember();
    const dayAfterEnd = member.summary.enrollment.weeks * 7;
    const lastWorkoutDay = [...Array(dayAfterEnd).keys()].findLast(
      (day) => member.listItems(day, 'workout')[0],
    );
    moveWorkout(member, lastWorkoutDay, dayAfterEnd, { day: dayAfterEnd });
    expect(listSwitchLosses(member.summary, getDate(dayAfterEnd), 'member')).toEqual([
      { kind: 'overrides', count: 1 },
    ]);
  });
});

describe('the workout count of a replaced enrollment', () => {
  const switchProgram = (member) =>
    member.applyAction({ type: 'startProgram', programId: 'clear-head' }, { time: '12:00' });
  const trainOnMondays = (member, time) =>
    member.applyAction({ type: 'updateProfile', changes: { trainingDays: { mon: null } } }, { time });

  function getWeeklyWorkoutCount(member) {
    const [{ plannedWorkoutCount, weeks }] = member.summary.otherEnrollments;
    return plannedWorkoutCount / weeks;
  }

  it('follows an earlier change of days that arrives after the switch', () => {
    const member = createLocalMember({ trainingDays: { mon: null, thu: null } });
    switchProgram(member);
    trainOnMondays(member, '11:00');
    expect(getWeeklyWorkoutCount(member)).toBe(1);
  });

  it('ignores a later change of days that arrives before the switch', () => {
    const member = createLocalMember({ trainingDays: { mon: null, thu: null } });
    trainOnMondays(member, '13:00');
    switchProgram(member);
    expect(getWeeklyWorkoutCount(member)).toBe(2);
  });
});
