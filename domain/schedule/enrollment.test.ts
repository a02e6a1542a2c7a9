import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { getWorkoutItem } from '@/test/support/planActions';

import { getPercentComplete, listFinishedProgramIds } from './enrollment';
import { findNextProgram } from './programOverview';

describe('a program', () => {
  it('counts planned workouts done as its percentage', () => {
    const member = createLocalMember();
    [0, 2].forEach((day) => member.tickItem(day, 'workout'));
    member.applyAction(
      { type: 'logActivity', date: getDate(1), logId: 'walk', title: 'Walk', minutes: 30, startedAt: null },
      { day: 1 },
    );
    expect(getPercentComplete({ ...member.summary.enrollment, plannedWorkoutCount: 20 })).toBe(10);
  });

  it('completes on the day after its last week', () => {
    const member = createLocalMember();
    const lastDay = member.summary.enrollment.weeks * 7 - 1;
    const states = [lastDay, lastDay + 1].map((day) => {
      member.applyAction({ type: 'openDay' }, { day });
      return member.summary.enrollment.state;
    });
    expect(states).toEqual(['active', 'completed']);
  });

  it('leaves meals, a meditation and habits on the schedule after its end', () => {
    const member = createLocalMember();
    member.applyAction({ type: 'openDay' }, { day: 100 });
    const types = member.readDay(100).items.map((item) => item.type);
    expect(new Set(types)).toEqual(new Set(['meal', 'meditation', 'habit']));
  });

  it('is followed by a different one', () => {
    const { summary } = createLocalMember();
    expect(findNextProgram(summary, catalog).id).not.toBe(summary.enrollment.programId);
  });

  it('for weight loss is refused in pregnancy', () => {
    const { id } = catalog.programs.list().find((program) => program.goals.includes('loseWeight'));
    expect(
      createLocalMember({ pregnancyStatus: 'pregnant' }).tryAction({ type: 'startProgram', programId: id }),
    ).toBe('unsuitableProgram');
  });
});

it('records a finished program when her coach assigns the next before she opens the app', () => {
  const member = createLocalMember();
  const { weeks, programId } = member.summary.enrollment;
  const days = Array.from({ length: (weeks - 1) * 7 }, (_, day) => day);
  days.filter((day) => getWorkoutItem(member, day)).forEach((day) => member.tickItem(day, 'workout'));
  member.applyAction({ type: 'startProgram', programId }, { actor: 'coach', day: weeks * 7 });
  expect(listFinishedProgramIds(member.summary)).toEqual([programId]);
});
