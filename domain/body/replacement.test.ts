import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { buildFirstDayProfile } from '@/test/support/movePreferences';

import { isMoveWithinLimits } from './limits';
import { getMovePurpose } from './movePurpose';
import { canAdaptWorkout, getLimitReplacements } from './replacement';
import { isGymOnly } from '../catalog/places';
import { BODY_LIMITS, HOME_EQUIPMENT } from '../catalog/vocabulary';
import { isMoveAllowedInStage } from '../pregnancy/stageRules';
import { isWorkoutSuitable } from '../schedule/suitability';

const LIMIT_SETS = [...BODY_LIMITS.map((limit) => [limit]), ['knees', 'wrists'], [...BODY_LIMITS]];
const workouts = catalog.workouts.list().filter(({ isMasterClass }) => !isMasterClass);
const squatVideo = workouts.find(({ format, moveIds }) => format === 'video' && moveIds.includes('squat'));

describe.each([
  { level: 'beginner', equipment: [] },
  { level: 'advanced', equipment: [...HOME_EQUIPMENT] },
  { level: 'intermediate', equipment: ['dumbbells'], pregnancyStatus: 'pregnant' },
  { level: 'intermediate', equipment: [], pregnancyStatus: 'postnatal', birthDate: getDate(-21) },
])('every replacement for %j', (answers) => {
  const baseProfile = buildFirstDayProfile(answers);
  const cases = LIMIT_SETS.flatMap((limits) =>
    workouts.flatMap((workout) => {
      const replacements = getLimitReplacements(workout, { ...baseProfile, limits }, catalog);
      const adaptedMoveIds = workout.moveIds.map((moveId) => replacements.get(moveId)?.id ?? moveId);
      return [...replacements].map(([moveId, replacement]) => ({
        workout,
        limits,
        adaptedMoveIds,
        move: catalog.moves.find(moveId),
        replacement,
      }));
    }),
  );

  function expectEveryCase(isValid) {
    const failures = cases.filter((testCase) => !isValid(testCase));
    expect(cases).not.toHaveLength(0);
    expect(failures.map(({ move, replacement }) => [move.id, replacement.id])).toEqual([]);
  }

  it('is within the limits', () => {
    expectEveryCase(({ replacement, limits }) => isMoveWithinLimits(replacement, limits));
  });

  it('is allowed in the life stage', () => {
    expectEveryCase(({ replacement }) => isMoveAllowedInStage(replacement, baseProfile));
  });

  it('has the purpose of the move that it replaces', () => {
    expectEveryCase(({ move, replacement }) => getMovePurpose(replacement) === getMovePurpose(move));
  });

  it('needs only equipment in the profile, except in a gym workout', () => {
    expectEveryCase(
      ({ workout, replacement }) =>
        isGymOnly(workout.places) || replacement.equipment.every((item) => answers.equipment.includes(item)),
    );
  });

  it('occurs once among the moves of its workout', () => {
    expectEveryCase(
      ({ replacement, adaptedMoveIds }) => adaptedMoveIds.filter((id) => id === replacement.id).length === 1,
    );
  });
});

describe('canAdaptWorkout', () => {
  const profile = buildFirstDayProfile({ limits: ['knees'] });

  it('accepts a GIF workout whose excluded moves have replacements', () => {
    expect(canAdaptWorkout(catalog.workouts.find('strong-legs-first-steps'), profile, catalog)).toBe(true);
  });

  it('rejects a GIF workout with more excluded moves than distinct replacements', () => {
    expect(
      canAdaptWorkout(catalog.workouts.find('push-power'), { ...profile, limits: ['wrists'] }, catalog),
    ).toBe(false);
  });

  it('rejects a GIF workout in which over half of the moves are excluded', () => {
    const workout = { ...catalog.workouts.find('strength-in-ten'), moveIds: ['march', 'squat', 'wall-sit'] };
    expect(canAdaptWorkout(workout, profile, catalog)).toBe(false);
  });

  it('rejects a video with an excluded move', () => {
    expect(canAdaptWorkout(squatVideo, profile, catalog)).toBe(false);
  });

  it('rejects a workout whose moves are unknown', () => {
    expect(canAdaptWorkout({ ...squatVideo, moveIds: [] }, profile, catalog)).toBe(false);
  });
});

it('leaves a workout of each purpose with all limits, no equipment and 10 minutes', () => {
  const profile = buildFirstDayProfile({
    limits: [...BODY_LIMITS],
    level: 'beginner',
    equipment: [],
    minutesPerDay: 10,
  });
  const purposes = workouts
    .filter((workout) => isWorkoutSuitable(workout, profile, catalog))
    .map(({ purpose }) => purpose);
  expect(new Set(purposes)).toEqual(new Set(['strength', 'cardio', 'mobility', 'recovery']));
});

it.each(['member', 'coach'])('does not plan a video against the limits that a %s swaps in', (actor) => {
  const member = createLocalMember({ limits: ['knees'] });
  const [item] = member.listItems(0, 'workout');
  member.tryAction(
    { type: 'swapWorkout', date: getDate(0), itemId: item.id, workoutId: squatVideo.id },
    { actor },
  );
  expect(member.listItems(0, 'workout')[0].refId).toBe(item.refId);
});

it('stops planning a video that a coach chose once a new limit excludes it', () => {
  const member = createLocalMember();
  const [item] = member.listItems(0, 'workout');
  member.applyAction(
    { type: 'swapWorkout', date: getDate(0), itemId: item.id, workoutId: squatVideo.id },
    { actor: 'coach' },
  );
  member.applyAction({ type: 'updateProfile', changes: { limits: ['knees'] } });
  expect(member.listItems(0, 'workout')[0].refId).not.toBe(squatVideo.id);
});
