import { catalog } from '@/test/support/catalog';
import { followStrengthProgram } from '@/test/support/strengthProgram';

import { listHarderSteps } from './ladderMoves';
import { findMoveRecords } from './records';
import { toWeightKg } from '../sets/weight';

const GYM = { places: ['gym'], minutesPerDay: 45 };
const HOME = { level: 'advanced', equipment: ['dumbbells'], minutesPerDay: 45 };

it.each([
  { description: 'a beginner at the gym', answers: GYM, changes: { units: 'metric' } },
  {
    description: 'an intermediate at the gym',
    answers: { ...GYM, level: 'intermediate' },
    changes: { units: 'imperial' },
  },
  {
    description: 'an advanced member at the gym',
    answers: { ...GYM, level: 'advanced' },
    changes: { units: 'metric' },
  },
  {
    description: 'an advanced member with her own dumbbells',
    answers: HOME,
    changes: {
      units: 'imperial',
      ownedWeightsKg: {
        dumbbells: [8, 12, 15, 20].map((value) => toWeightKg(value, 'imperial')),
        kettlebell: [],
      },
    },
  },
])('raises the weight of every main lift in 12 weeks for $description', ({ answers, changes }) => {
  const { member, mainLifts } = followStrengthProgram(answers, changes);
  const heavierLifts = mainLifts.filter(
    (move) => findMoveRecords(member.state.progress, move)?.gain?.kind === 'weight',
  );

  expect(member.summary.enrollment.weeks).toBe(12);
  expect(mainLifts.length).toBeGreaterThanOrEqual(4);
  expect(heavierLifts.map(({ id }) => id)).toEqual(mainLifts.map(({ id }) => id));
});

it('raises the reps or the ladder step of every main lift without equipment', () => {
  const { member, mainLifts } = followStrengthProgram({ ...HOME, equipment: [] });
  const findRecords = (move) => findMoveRecords(member.state.progress, move);
  const improvedLifts = mainLifts.filter(
    (move) => findRecords(move)?.gain || listHarderSteps(move, catalog).some(findRecords),
  );

  expect(mainLifts.length).toBeGreaterThanOrEqual(4);
  expect(improvedLifts.map(({ id }) => id)).toEqual(mainLifts.map(({ id }) => id));
});
