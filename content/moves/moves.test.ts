import { moveSchema } from '@/domain/catalog/schema';
import { LEVELS } from '@/domain/catalog/vocabulary';

import { moves } from '.';
import { MOVE_IDS, ONE_SIDED_MOVE_IDS, PREGNANT_FIGURE_MOVE_IDS } from './moveIds';
import { deriveSuitability } from '../workouts/suitability';

const getMove = (moveId) => moves.find((move) => move.id === moveId);
const getEasierMove = (move) => getMove(move.easierOption.moveId);
const getFailingIds = (entries, isValid) => entries.filter((entry) => !isValid(entry)).map(({ id }) => id);

describe('moves', () => {
  it('has one entry per move id', () => {
    expect(moves.map((move) => move.id)).toEqual(MOVE_IDS);
  });

  it('matches the catalogue schema', () => {
    expect(moveSchema.array().parse(moves)).toEqual(moves);
  });

  it.each(['setupSteps', 'cues'])('has two or three %s per move', (field) => {
    expect(getFailingIds(moves, (move) => [2, 3].includes(move[field].length))).toEqual([]);
  });

  it('names no side in a cue', () => {
    const cues = moves.flatMap((move) => move.cues);
    expect(cues.filter((cue) => /\b(left|right)\b/i.test(cue))).toEqual([]);
  });

  it('has no safety tag on a move drawn with the pregnant figure', () => {
    const pregnancyMoves = PREGNANT_FIGURE_MOVE_IDS.map(getMove);
    expect(getFailingIds(pregnancyMoves, (move) => move.safetyTags.length === 0)).toEqual([]);
  });

  it.each([
    ['supine', /lie on your back/i],
    ['prone', /lie on your front/i],
    ['jump', /\b(jump|leap|jog|run)\b/i],
    ['fullPlank', /plank|head to heels/i],
  ])('has the %s tag wherever the instructions match %s', (tag, pattern) => {
    const matchingMoves = moves.filter((move) => pattern.test([...move.setupSteps, ...move.cues].join(' ')));
    expect(matchingMoves).not.toHaveLength(0);
    expect(getFailingIds(matchingMoves, (move) => move.safetyTags.includes(tag))).toEqual([]);
  });
});

describe('the heavyLift safety tag', () => {
  it('is on every barbell move except the inverted row, whose bar stays in the rack', () => {
    const barbellMoves = moves.filter((move) => move.equipment.includes('barbell'));
    expect(getFailingIds(barbellMoves, (move) => move.safetyTags.includes('heavyLift'))).toEqual([
      'inverted-row',
    ]);
  });

  it.each(['barbell-back-squat', 'barbell-deadlift', 'leg-press'])(
    'rules out pregnancySafe for a workout with %s',
    (moveId) => {
      const workout = { style: 'strength', level: 'beginner', minutes: 30 };
      expect(deriveSuitability(workout, ['march', moveId]).pregnancySafe).toBe(false);
    },
  );
});

describe('load tags', () => {
  it.each([
    ['impact', /\b(jump|leap|jog|run)\b/i],
    ['kneeling', /\bkneel|hands and knees/i],
    ['wristLoad', /hands and (knees|feet)|hands under your shoulders/i],
    ['overhead', /overhead|behind your head/i],
    ['hipAbduction', /cross-legged/i],
  ])('include %s wherever the instructions match %s', (tag, pattern) => {
    const matchingMoves = moves.filter((move) => pattern.test([...move.setupSteps, ...move.cues].join(' ')));
    expect(matchingMoves).not.toHaveLength(0);
    expect(getFailingIds(matchingMoves, (move) => move.loadTags.includes(tag))).toEqual([]);
  });

  it.each([
    ['impact', 'jump'],
    ['abdominalPressure', 'crunch'],
    ['abdominalPressure', 'fullPlank'],
    ['spinalRotation', 'deepTwist'],
    ['bracedLift', 'heavyLift'],
  ])('include %s on every move with the safety tag %s', (loadTag, safetyTag) => {
    const taggedMoves = moves.filter((move) => move.safetyTags.includes(safetyTag));
    expect(getFailingIds(taggedMoves, (move) => move.loadTags.includes(loadTag))).toEqual([]);
  });
});

describe('an illustrated easier option', () => {
  const linkedMoves = moves.filter((move) => move.easierOption.moveId);

  it('is a different move', () => {
    expect(getFailingIds(linkedMoves, (move) => getEasierMove(move).id !== move.id)).toEqual([]);
  });

  it('is one-sided exactly when the original is', () => {
    const isOneSided = (move) => ONE_SIDED_MOVE_IDS.includes(move.id);
    expect(
      getFailingIds(linkedMoves, (move) => isOneSided(move) === isOneSided(getEasierMove(move))),
    ).toEqual([]);
  });

  it('needs no additional equipment', () => {
    const isValid = (move) => getEasierMove(move).equipment.every((item) => move.equipment.includes(item));
    expect(getFailingIds(linkedMoves, isValid)).toEqual([]);
  });

  it('is not of a higher level', () => {
    const isValid = (move) => LEVELS.indexOf(getEasierMove(move).level) <= LEVELS.indexOf(move.level);
    expect(getFailingIds(linkedMoves, isValid)).toEqual([]);
  });

  it('has no safety tag when the original has none', () => {
    const untaggedMoves = linkedMoves.filter((move) => move.safetyTags.length === 0);
    expect(getFailingIds(untaggedMoves, (move) => getEasierMove(move).safetyTags.length === 0)).toEqual([]);
  });
});
