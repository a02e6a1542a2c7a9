import { getDate } from '@/test/support/localMember';
import { createLiftingMember, singleMoveCatalog } from '@/test/support/singleMoveWorkouts';

import { isMoveAllowed } from '../body/moveSuitability';
import { BODY_LIMITS } from '../catalog/vocabulary';
import { listUnique } from '../collections';
import { getDayProfile } from '../schedule/dayProfile';

const listSets = (member, moveId, options) =>
  member.listExercises(moveId, options).map((exercise) => [exercise.moveId, exercise.side]);

describe('a ladder', () => {
  it('takes a beginner who follows every suggestion from the wall to the floor', () => {
    const member = createLiftingMember();
    const moveIds = Array.from({ length: 16 }, (_, index) => {
      const day = index * 2;
      const { moveId, amount } = member.getSuggestion('wall-push-up', { day });
      member.logSets(moveId, [amount, amount, amount], { day });
      return moveId;
    });

    expect(listUnique(moveIds)).toEqual(['wall-push-up', 'incline-push-up', 'knee-push-up', 'push-up']);
  });

  it('starts a harder step at the bottom of its range', () => {
    const member = createLiftingMember();
    member.logSets('knee-push-up', [12, 12, 12]);

    expect(member.getSuggestion('knee-push-up', { day: 3 })).toEqual({
      moveId: 'push-up',
      amount: 5,
      weight: null,
      reason: 'harderStep',
      previousMoveId: 'knee-push-up',
    });
  });

  it('steps down after two sessions below the range', () => {
    const member = createLiftingMember();
    member.logSets('push-up', [4, 3, 2]);
    member.logSets('push-up', [4, 4, 3], { day: 3 });

    expect(member.getSuggestion('knee-push-up', { day: 6 })).toMatchObject({
      moveId: 'knee-push-up',
      reason: 'easierStep',
    });
  });

  it('keeps its step after an effort of 5', () => {
    const member = createLiftingMember();
    member.logSets('knee-push-up', [12, 12, 12], { effort: 5 });

    expect(member.getSuggestion('wall-push-up', { day: 3 }).moveId).toBe('knee-push-up');
  });

  it('keeps its step and loses 10% of its reps after a break of 15 days', () => {
    const member = createLiftingMember();
    member.logSets('push-up', [10, 10, 10]);

    expect(member.getSuggestion('wall-push-up', { day: 15 })).toMatchObject({ moveId: 'push-up', amount: 9 });
  });

  it('restarts at the planned move after eight weeks', () => {
    const member = createLiftingMember();
    member.logSets('push-up', [10, 10, 10]);

    expect(member.getSuggestion('wall-push-up', { day: 56 }).moveId).toBe('wall-push-up');
  });

  it('skips a step that her limits exclude', () => {
    const member = createLiftingMember({ limits: ['knees'] });
    member.logSets('incline-push-up', [12, 12, 12]);

    expect(member.getSuggestion('wall-push-up', { day: 3 }).moveId).toBe('push-up');
  });

  it('falls back to the nearest allowed step in pregnancy', () => {
    const member = createLiftingMember();
    member.logSets('prone-w-pull', [12, 12, 12]);
    member.updateProfile({ pregnancyStatus: 'pregnant' }, 1);

    expect(member.getSuggestion('standing-w-pull', { day: 3 }).moveId).toBe('bent-over-t-raise');
  });

  it('does not step up in pregnancy', () => {
    const member = createLiftingMember({ pregnancyStatus: 'pregnant' });
    member.logSets('sit-to-stand', [16, 16, 16]);

    expect(member.getSuggestion('sit-to-stand', { day: 3 }).moveId).toBe('sit-to-stand');
  });

  it('leaves a circuit as it is', () => {
    const member = createLiftingMember();
    member.logSets('push-up', [8, 8, 8]);

    expect(member.getSuggestion('wall-push-up', { day: 3, variant: 'circuit' }).moveId).toBe('wall-push-up');
  });

  it('keeps its step after an easier move in a circuit', () => {
    const member = createLiftingMember();
    member.logSets('push-up', [8, 8, 8]);
    member.logSets('wall-push-up', [8, 8, 8], { day: 1, variant: 'circuit' });

    expect(member.getSuggestion('wall-push-up', { day: 3 }).moveId).toBe('push-up');
  });

  it.each([
    { moveId: 'glute-bridge', stepId: 'single-leg-bridge' },
    { moveId: 'reverse-lunge', stepId: 'split-squat' },
  ])('gives $stepId a right and a left exercise for each set of $moveId', ({ moveId, stepId }) => {
    const member = createLiftingMember();
    member.logSets(moveId, [20, 20, 20]);
    const pair = [
      [stepId, 'right'],
      [stepId, 'left'],
    ];

    expect(listSets(member, moveId, { day: 3 })).toEqual([...pair, ...pair, ...pair]);
  });
});

describe('overruling a ladder', () => {
  it('restores the two-sided sets of the previous step', () => {
    const member = createLiftingMember();
    member.logSets('glute-bridge', [20, 20, 20]);
    const sessionReplacements = { 'single-leg-bridge': 'glute-bridge' };

    expect(listSets(member, 'glute-bridge', { day: 3, sessionReplacements })).toEqual(
      Array(3).fill(['glute-bridge', undefined]),
    );
  });

  it('lets a beginner stay with a step above her level', () => {
    const member = createLiftingMember();
    member.logSets('push-up', [12, 12, 12]);
    const sessionReplacements = { 'decline-push-up': 'push-up' };

    expect(member.getSuggestion('wall-push-up', { day: 3, sessionReplacements })).toMatchObject({
      moveId: 'push-up',
      amount: 12,
    });
  });

  it('keeps the move that she always does in place of the planned one', () => {
    const member = createLiftingMember();
    member.logSets('knee-push-up', [12, 12, 12]);
    member.applyAction({ type: 'setMoveReplacement', moveId: 'knee-push-up', replacementId: 'floor-press' });

    expect(member.getSuggestion('knee-push-up', { day: 3 }).moveId).toBe('floor-press');
  });
});

describe('a weighted move at home', () => {
  let member;

  beforeEach(() => {
    member = createLiftingMember();
    member.setOwnedDumbbells([6]);
  });

  it('becomes a harder move after 20 reps of her heaviest weight', () => {
    member.logSets('goblet-squat', [20, 20, 20], { weight: 6 });

    expect(member.getSuggestion('goblet-squat', { day: 3 })).toMatchObject({
      moveId: 'split-squat',
      reason: 'harderStep',
    });
  });

  it('returns once she owns a heavier weight', () => {
    member.logSets('goblet-squat', [20, 20, 20], { weight: 6 });
    member.logSets('split-squat', [8, 8, 8], { day: 3 });
    member.setOwnedDumbbells([6, 8]);

    expect(member.getSuggestion('goblet-squat', { day: 6 })).toMatchObject({
      moveId: 'goblet-squat',
      weight: 8,
    });
  });

  it('stays although another workout has its harder move', () => {
    member.logSets('goblet-squat', [10, 10, 10], { weight: 6 });
    member.logSets('split-squat', [8, 8, 8], { day: 3 });

    expect(member.getSuggestion('goblet-squat', { day: 6 }).moveId).toBe('goblet-squat');
  });
});

describe('a hold', () => {
  it('lengthens by 5 seconds in every set', () => {
    const member = createLiftingMember();
    member.logSets('forearm-plank', [30, 30, 30]);

    expect(member.listExercises('forearm-plank', { day: 3 }).map(({ seconds }) => seconds)).toEqual([
      35, 35, 35,
    ]);
  });

  it('shortens by 10% after a break of 15 days', () => {
    const member = createLiftingMember();
    member.logSets('wall-sit', [50, 50, 50]);

    expect(member.getSuggestion('wall-sit', { day: 15 }).amount).toBe(45);
  });

  it('becomes a counted step at the top of its range', () => {
    const member = createLiftingMember();
    member.logSets('forearm-plank', [60, 60, 60]);

    expect(member.listExercises('forearm-plank', { day: 3 })[0]).toMatchObject({
      moveId: 'plank-shoulder-tap',
      reps: 10,
    });
  });

  it('keeps its length when she stays with it', () => {
    const member = createLiftingMember();
    member.logSets('knee-plank', [45, 45, 45]);
    const sessionReplacements = { 'forearm-plank': 'knee-plank' };

    expect(member.getSuggestion('knee-plank', { day: 3, sessionReplacements }).amount).toBe(45);
  });

  it('keeps the length that a circuit gives it', () => {
    const member = createLiftingMember();
    member.logSets('forearm-plank', [45, 45, 45]);

    expect(member.getSuggestion('forearm-plank', { day: 3, variant: 'circuit' })).toMatchObject({
      amount: 20,
      reason: undefined,
    });
  });

  it('is not shortened by a circuit', () => {
    const member = createLiftingMember();
    member.logSets('forearm-plank', [45, 45, 45]);
    member.logSets('forearm-plank', [20, 20, 20], { day: 1, variant: 'circuit' });

    expect(member.getSuggestion('forearm-plank', { day: 3 }).amount).toBe(50);
  });

  it('with a weight gets the next weight at the top of its range', () => {
    const member = createLiftingMember();
    member.logSets('farmers-carry', [45, 45, 45], { weight: 10 });

    expect(member.getSuggestion('farmers-carry', { day: 3 })).toMatchObject({ amount: 30, weight: 12 });
  });
});

it.each([
  ...BODY_LIMITS.map((limit) => ({ limits: [limit] })),
  { pregnancyStatus: 'pregnant', dueDate: getDate(200) },
  { pregnancyStatus: 'pregnant', dueDate: getDate(30) },
  { pregnancyStatus: 'postnatal', birthDate: getDate(-30), hadCaesarean: false },
  { pregnancyStatus: 'postnatal', birthDate: getDate(-60), hadCaesarean: false, hasHadPostnatalCheck: true },
])('replaces an allowed move only by an allowed step for %j', (answers) => {
  const { moves } = singleMoveCatalog;
  const ladderMoves = moves
    .list()
    .filter(({ progression }) => progression?.loadKind === 'bodyweight' && progression.harderMoveId);
  const member = createLiftingMember(answers);
  const profile = getDayProfile(member.state.summary, getDate(1));
  const plannedMoves = ladderMoves.filter((move) => isMoveAllowed(move, profile));

  const stepIds = ladderMoves.flatMap(({ id, progression: { max } }) => {
    const logId = member.logSets(id, [max, max, max]);
    const moveIds = plannedMoves.map((move) => member.listExercises(move.id, { day: 1 })[0].moveId);
    member.applyAction({ type: 'removeLog', date: getDate(0), logId }, { time: '11:00' });
    return moveIds;
  });

  expect(stepIds).not.toHaveLength(0);
  expect(listUnique(stepIds).filter((id) => !isMoveAllowed(moves.find(id), profile))).toEqual([]);
});
