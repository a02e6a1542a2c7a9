import { catalog } from '@/test/support/catalog';
import { createLocalMember } from '@/test/support/localMember';
import { swapWorkout, updateProfile } from '@/test/support/planActions';
import {
  createPostnatalMember,
  createPregnantMember,
  listPlannedMoves,
  listPlannedWeek,
  listPlannedWeeks,
} from '@/test/support/stagePlans';

import { GENTLE_PROGRAM_ID, isOnGentlePlan, shouldHidePerinatalContent } from './gentlePlan';
import { getPublicRows } from '../community/publicRows';
import { rankPrograms } from '../schedule/programRanking';

function leavePlan(member = createPregnantMember(14)) {
  member.applyAction({ type: 'leavePerinatalPlan' });
  return member;
}

describe('leaving', () => {
  it.each([
    ['pregnancy', () => createPregnantMember(14)],
    ['postnatal', () => createPostnatalMember(5)],
  ])('a %s plan starts the gentle plan and clears her answers', (_name, createMember) => {
    expect(leavePlan(createMember()).summary).toMatchObject({
      enrollment: { programId: GENTLE_PROGRAM_ID },
      profile: { pregnancyStatus: 'none', dueDate: null, birthDate: null, hadCaesarean: null },
    });
  });

  it('is also what changing her status from pregnant to none does', () => {
    const member = createPregnantMember(14);
    updateProfile(member, { pregnancyStatus: 'none' });
    expect(isOnGentlePlan(member.summary)).toBe(true);
  });

  it.each([
    ['Leave this plan', leavePlan],
    ['a change of status', (member) => updateProfile(member, { pregnancyStatus: 'none' })],
  ])('by %s drops the pelvic floor habit and keeps the other', (_name, leave) => {
    const member = createPregnantMember(14);
    leave(member);
    expect(member.listItems(0, 'habit').map(({ refId }) => refId)).toEqual(['morning-water']);
  });

  it('awards no badge, even on the last day of her program', () => {
    const member = createPregnantMember(42, { trainingDays: { mon: null, tue: null } });
    member.tickItem(0, 'workout');
    const { badges } = member.summary;
    member.applyAction({ type: 'leavePerinatalPlan' }, { day: 6 });
    expect(member.summary.badges).toEqual(badges);
  });

  it('keeps her coach’s pregnancy workouts out of her next program', () => {
    const member = createPregnantMember(14);
    swapWorkout(member, 4, 'side-by-side', { actor: 'coach' });
    leavePlan(member).applyAction({ type: 'startProgram', programId: 'steady-start' });
    expect(listPlannedWeek(member, 1).map(({ style }) => style)).not.toContain('pregnancy');
  });
});

describe('the gentle plan', () => {
  const member = leavePlan(createPregnantMember(30, { level: 'advanced', minutesPerDay: 60 }));
  const weeks = listPlannedWeeks(member);

  it('never mentions a pregnancy or a birth', () => {
    const entries = [catalog.programs.find(GENTLE_PROGRAM_ID), ...weeks.flat()];
    expect(entries.map(({ title, description }) => `${title} ${description}`).join()).not.toMatch(
      /pregnan|natal|baby|bump|birth/i,
    );
  });

  it('has only early recovery moves for six weeks', () => {
    const stages = listPlannedMoves(member, weeks.slice(0, 6).flat()).map(
      (move) => move.earliestPostnatalStage,
    );
    expect(new Set(stages)).toEqual(new Set(['postnatalRest', 'postnatalEarly']));
  });

  it('outlasts a change of level and goals', () => {
    const changed = leavePlan();
    updateProfile(changed, { level: 'advanced', goals: ['buildMuscle'] });
    expect(isOnGentlePlan(changed.summary)).toBe(true);
  });

  it('is never ranked', () => {
    expect(rankPrograms(catalog, member.summary.profile).map(({ id }) => id)).not.toContain(
      GENTLE_PROGRAM_ID,
    );
  });

  it('cannot be assigned to another member', () => {
    expect(
      createLocalMember().tryAction(
        { type: 'startProgram', programId: GENTLE_PROGRAM_ID },
        { actor: 'coach' },
      ),
    ).toBe('unsuitableProgram');
  });

  it('leaves her public rows as an ordinary member’s, even if another phone opts in to her peers', () => {
    const visible = leavePlan();
    updateProfile(visible, { isVisibleToPregnancyPeers: true });
    expect(getPublicRows(visible.summary)).toEqual(getPublicRows(createLocalMember().summary));
  });
});

describe('shouldHidePerinatalContent', () => {
  it('stays true on the program that she chooses next', () => {
    const member = leavePlan();
    member.applyAction({ type: 'startProgram', programId: 'steady-start' });
    expect(shouldHidePerinatalContent(member.summary)).toBe(true);
  });

  it('is false once she is pregnant again', () => {
    const member = leavePlan();
    updateProfile(member, { pregnancyStatus: 'pregnant' });
    expect(shouldHidePerinatalContent(member.summary)).toBe(false);
  });
});
