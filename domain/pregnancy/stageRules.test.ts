import { catalog } from '@/test/support/catalog';
import { getDate } from '@/test/support/localMember';
import { getWorkout, moveWorkout, swapWorkout, updateProfile } from '@/test/support/planActions';
import {
  createPostnatalMember,
  createPregnantMember,
  listPlannedMoves,
  listPlannedWeek,
} from '@/test/support/stagePlans';

import { isMoveAllowedInStage } from './stageRules';
import { getDayProfile } from '../schedule/dayProfile';
import { isWorkoutSafe } from '../schedule/suitability';

const trainingDays = { mon: null, wed: null, fri: null };
const LIFTER = { level: 'intermediate', equipment: ['dumbbells'], trainingDays };

const isSafeOn = ({ summary }, day, workout) =>
  isWorkoutSafe(workout, getDayProfile(summary, getDate(day)), catalog);

/** Her strength stage starts on day 3. */
const createMemberNearSixWeeks = () =>
  createPostnatalMember(39, { hadCaesarean: true, hasHadPostnatalCheck: true, trainingDays });

describe.each(['member', 'coach'])('a change by the %s', (actor) => {
  it('cannot swap strength in before her strength stage', () => {
    expect(swapWorkout(createMemberNearSixWeeks(), 2, 'gentle-hips', { actor })).toBe('unsafeWorkout');
  });

  it('can swap strength into a later date of that stage', () => {
    const member = createMemberNearSixWeeks();
    swapWorkout(member, 4, 'core-the-next-step', { actor });
    expect(getWorkout(member, 4).id).toBe('core-the-next-step');
  });

  it('cannot move strength to a date before that stage', () => {
    expect(moveWorkout(createMemberNearSixWeeks(), 4, 1, { actor })).toBe('unsafeWorkout');
  });

  it('cannot swap a heavy lift into the third trimester', () => {
    expect(swapWorkout(createPregnantMember(27, LIFTER), 7, 'squat-and-row', { actor })).toBe(
      'unsafeWorkout',
    );
  });

  it('is dropped when a corrected due date makes it unsafe', () => {
    const member = createPregnantMember(20, LIFTER);
    swapWorkout(member, 2, 'keep-your-strength', { actor });
    updateProfile(member, { dueDate: getDate(70) });
    expect(getWorkout(member, 2).id).not.toBe('keep-your-strength');
  });
});

it('allows only breathing in the library on the day of a birth', () => {
  const member = createPostnatalMember(0);
  expect(catalog.workouts.list().filter((workout) => isSafeOn(member, 0, workout))).toMatchObject([
    { id: 'rest-and-breathe' },
  ]);
});

it('allows no workout with unknown moves in early recovery', () => {
  const filmedVideo = { ...catalog.workouts.find('first-breaths'), moveIds: [] };
  expect(isSafeOn(createPostnatalMember(10), 0, filmedVideo)).toBe(false);
});

it('moves her to a postnatal program and clears her due date when she records the birth', () => {
  const member = createPregnantMember(39, LIFTER);
  updateProfile(
    member,
    { pregnancyStatus: 'postnatal', birthDate: getDate(2), hadCaesarean: true },
    { day: 2 },
  );
  expect(member.summary).toMatchObject({
    profile: { dueDate: null },
    enrollment: { programId: 'strength-after-birth' },
  });
  expect(member.listItems(2, 'workout')).toMatchObject([{ refId: 'rest-and-breathe', isOptional: true }]);
});

it('follows the calendar, not her program week, across a pause', () => {
  const member = createPregnantMember(20, LIFTER);
  member.applyAction({ type: 'setPaused', isPaused: true }, { day: 7 });
  member.applyAction({ type: 'setPaused', isPaused: false }, { day: 70 });
  const moves = listPlannedMoves(member, listPlannedWeek(member, 2));
  expect(moves.filter(({ loadTags }) => loadTags.includes('bracedLift'))).toEqual([]);
});

it.each([
  [5, false],
  [6, true],
])('in week %i of the gentle plan, a mobility stage move is allowed: %s', (week, expected) => {
  const move = catalog.moves
    .list()
    .find(({ earliestPostnatalStage }) => earliestPostnatalStage === 'postnatalMobility');
  expect(isMoveAllowedInStage(move, { stage: { kind: 'gentlePlan', week } })).toBe(expected);
});
