import type { MoveProgression } from '@/domain/catalog/schema';

import type { MoveId } from './moveIds';

// The ranges, start weights and ladders in this file are model-chosen.

type AmountRange = Pick<MoveProgression, 'measure' | 'min' | 'max' | 'step'>;

function createRepRange(min: number, max: number, step = 1): AmountRange {
  return { measure: 'reps', min, max, step };
}

function createHoldRange(min: number, max: number): AmountRange {
  return { measure: 'seconds', min, max, step: 5 };
}

const LOW_REPS = createRepRange(6, 10);
const MEDIUM_REPS = createRepRange(8, 12);
const HIGH_REPS = createRepRange(10, 15);
/** A hard bodyweight move has no lighter weight to start from, so its range is wide. */
const WIDE_REPS = createRepRange(5, 12);
/** An even count gives both sides of an alternating move the same work. */
const EVEN_REPS = createRepRange(10, 16, 2);
const CARRY_SECONDS = createHoldRange(30, 45);

const RANGES_AND_LOADS: Partial<Record<MoveId, MoveProgression>> = {
  'barbell-back-squat': { loadKind: 'barbell', startWeightKg: 20, ...LOW_REPS },
  'barbell-front-squat': { loadKind: 'barbell', startWeightKg: 20, ...LOW_REPS },
  'barbell-deadlift': { loadKind: 'barbell', startWeightKg: 30, ...createRepRange(5, 8) },
  'barbell-romanian-deadlift': { loadKind: 'barbell', startWeightKg: 20, ...MEDIUM_REPS },
  'barbell-hip-thrust': { loadKind: 'barbell', startWeightKg: 20, ...MEDIUM_REPS },
  'barbell-bench-press': { loadKind: 'barbell', startWeightKg: 20, ...LOW_REPS },
  'barbell-overhead-press': { loadKind: 'barbell', startWeightKg: 15, ...LOW_REPS },
  'barbell-row': { loadKind: 'barbell', startWeightKg: 20, ...MEDIUM_REPS },

  'lat-pulldown': { loadKind: 'stack', startWeightKg: 15, ...MEDIUM_REPS },
  'seated-cable-row': { loadKind: 'stack', startWeightKg: 15, ...MEDIUM_REPS },
  'face-pull': { loadKind: 'stack', startWeightKg: 5, ...HIGH_REPS },
  'triceps-pushdown': { loadKind: 'stack', startWeightKg: 5, ...HIGH_REPS },
  'pallof-press': { loadKind: 'stack', startWeightKg: 5, ...MEDIUM_REPS },
  'leg-press': { loadKind: 'stack', startWeightKg: 30, ...MEDIUM_REPS },
  'leg-curl': { loadKind: 'stack', startWeightKg: 15, ...HIGH_REPS },
  'leg-extension': { loadKind: 'stack', startWeightKg: 15, ...HIGH_REPS },
  'machine-chest-press': { loadKind: 'stack', startWeightKg: 10, ...MEDIUM_REPS },
  'assisted-pull-up': { loadKind: 'assistedStack', startWeightKg: 40, ...LOW_REPS },

  'goblet-squat': { loadKind: 'dumbbell', startWeightKg: 6, ...MEDIUM_REPS },
  'dumbbell-glute-bridge': { loadKind: 'dumbbell', startWeightKg: 6, ...HIGH_REPS },
  'one-arm-dumbbell-row': { loadKind: 'dumbbell', startWeightKg: 5, ...MEDIUM_REPS },
  'suitcase-carry': { loadKind: 'dumbbell', startWeightKg: 6, ...CARRY_SECONDS },
  'farmers-carry': { loadKind: 'dumbbellPair', startWeightKg: 6, ...CARRY_SECONDS },
  'romanian-deadlift': { loadKind: 'dumbbellPair', startWeightKg: 5, ...MEDIUM_REPS },
  'bent-over-row': { loadKind: 'dumbbellPair', startWeightKg: 4, ...MEDIUM_REPS },
  'floor-press': { loadKind: 'dumbbellPair', startWeightKg: 4, ...MEDIUM_REPS },
  'dumbbell-bench-press': { loadKind: 'dumbbellPair', startWeightKg: 4, ...MEDIUM_REPS },
  'incline-dumbbell-press': { loadKind: 'dumbbellPair', startWeightKg: 4, ...MEDIUM_REPS },
  'shoulder-press': { loadKind: 'dumbbellPair', startWeightKg: 3, ...MEDIUM_REPS },
  thruster: { loadKind: 'dumbbellPair', startWeightKg: 3, ...MEDIUM_REPS },
  'step-up': { loadKind: 'dumbbellPair', startWeightKg: 3, ...MEDIUM_REPS },
  'dumbbell-reverse-lunge': { loadKind: 'dumbbellPair', startWeightKg: 3, ...MEDIUM_REPS },
  'biceps-curl': { loadKind: 'dumbbellPair', startWeightKg: 3, ...MEDIUM_REPS },
  'lateral-raise': { loadKind: 'dumbbellPair', startWeightKg: 2, ...HIGH_REPS },
  'reverse-fly': { loadKind: 'dumbbellPair', startWeightKg: 2, ...HIGH_REPS },
  'triceps-kickback': { loadKind: 'dumbbellPair', startWeightKg: 2, ...HIGH_REPS },

  'kettlebell-deadlift': { loadKind: 'kettlebell', startWeightKg: 8, ...MEDIUM_REPS },
  'kettlebell-squat': { loadKind: 'kettlebell', startWeightKg: 6, ...MEDIUM_REPS },
  'kettlebell-row': { loadKind: 'kettlebell', startWeightKg: 6, ...MEDIUM_REPS },
  'kettlebell-swing': { loadKind: 'kettlebell', startWeightKg: 8, ...HIGH_REPS },

  'band-pull-apart': { loadKind: 'band', ...EVEN_REPS },
  'band-side-step': { loadKind: 'band', ...EVEN_REPS },
  'band-seated-row': { loadKind: 'band', ...EVEN_REPS },
  'band-bent-over-row': { loadKind: 'band', ...EVEN_REPS },
  'band-pulldown': { loadKind: 'band', ...EVEN_REPS },

  'incline-push-up': { loadKind: 'bodyweight', ...MEDIUM_REPS },
  'knee-push-up': { loadKind: 'bodyweight', ...MEDIUM_REPS },
  'chair-dip': { loadKind: 'bodyweight', ...MEDIUM_REPS },
  'reverse-lunge': { loadKind: 'bodyweight', ...MEDIUM_REPS },
  'split-squat': { loadKind: 'bodyweight', ...MEDIUM_REPS },
  'single-leg-deadlift': { loadKind: 'bodyweight', ...MEDIUM_REPS },
  'single-leg-bridge': { loadKind: 'bodyweight', ...MEDIUM_REPS },
  'wall-push-up': { loadKind: 'bodyweight', ...createRepRange(8, 14, 2) },
  'side-lunge': { loadKind: 'bodyweight', ...createRepRange(8, 14, 2) },
  'curtsy-lunge': { loadKind: 'bodyweight', ...createRepRange(8, 14, 2) },
  'leg-lower': { loadKind: 'bodyweight', ...createRepRange(8, 14, 2) },
  'push-up': { loadKind: 'bodyweight', ...WIDE_REPS },
  'decline-push-up': { loadKind: 'bodyweight', ...WIDE_REPS },
  'pike-push-up': { loadKind: 'bodyweight', ...WIDE_REPS },
  'inverted-row': { loadKind: 'bodyweight', ...WIDE_REPS },
  'bulgarian-split-squat': { loadKind: 'bodyweight', ...WIDE_REPS },
  'single-leg-sit-to-stand': { loadKind: 'bodyweight', ...WIDE_REPS },
  'hanging-knee-raise': { loadKind: 'bodyweight', ...WIDE_REPS },
  'pull-up': { loadKind: 'bodyweight', ...createRepRange(3, 8) },
  'glute-bridge': { loadKind: 'bodyweight', ...createRepRange(10, 20, 2) },
  'good-morning': { loadKind: 'bodyweight', ...createRepRange(10, 20, 2) },
  'calf-raise': { loadKind: 'bodyweight', ...createRepRange(10, 20, 2) },
  squat: { loadKind: 'bodyweight', ...createRepRange(10, 20) },
  'sit-to-stand': { loadKind: 'bodyweight', ...EVEN_REPS },
  'sumo-squat': { loadKind: 'bodyweight', ...EVEN_REPS },
  'single-leg-calf-raise': { loadKind: 'bodyweight', ...EVEN_REPS },
  'seated-leg-extension': { loadKind: 'bodyweight', ...EVEN_REPS },
  'donkey-kick': { loadKind: 'bodyweight', ...EVEN_REPS },
  'fire-hydrant': { loadKind: 'bodyweight', ...EVEN_REPS },
  clamshell: { loadKind: 'bodyweight', ...EVEN_REPS },
  'side-lying-leg-lift': { loadKind: 'bodyweight', ...EVEN_REPS },
  'standing-side-leg-lift': { loadKind: 'bodyweight', ...EVEN_REPS },
  'chest-squeeze': { loadKind: 'bodyweight', ...EVEN_REPS },
  'shoulder-blade-squeeze': { loadKind: 'bodyweight', ...EVEN_REPS },
  'standing-w-pull': { loadKind: 'bodyweight', ...EVEN_REPS },
  'bent-over-t-raise': { loadKind: 'bodyweight', ...EVEN_REPS },
  'prone-w-pull': { loadKind: 'bodyweight', ...EVEN_REPS },
  superman: { loadKind: 'bodyweight', ...EVEN_REPS },
  'bird-dog': { loadKind: 'bodyweight', ...EVEN_REPS },
  'heel-slide': { loadKind: 'bodyweight', ...EVEN_REPS },
  'dead-bug': { loadKind: 'bodyweight', ...EVEN_REPS },
  crunch: { loadKind: 'bodyweight', ...EVEN_REPS },
  'bicycle-crunch': { loadKind: 'bodyweight', ...EVEN_REPS },
  'plank-shoulder-tap': { loadKind: 'bodyweight', ...EVEN_REPS },
  'wall-plank': { loadKind: 'bodyweight', ...createHoldRange(20, 45) },
  'knee-plank': { loadKind: 'bodyweight', ...createHoldRange(20, 45) },
  'forearm-plank': { loadKind: 'bodyweight', ...createHoldRange(20, 60) },
  'knee-side-plank': { loadKind: 'bodyweight', ...createHoldRange(15, 40) },
  'side-plank': { loadKind: 'bodyweight', ...createHoldRange(15, 60) },
  'wall-sit': { loadKind: 'bodyweight', ...createHoldRange(20, 90) },
};

/** Easiest first. */
const LADDERS: MoveId[][] = [
  ['wall-push-up', 'incline-push-up', 'knee-push-up', 'push-up', 'decline-push-up'],
  ['wall-plank', 'knee-plank', 'forearm-plank', 'plank-shoulder-tap'],
  ['knee-side-plank', 'side-plank'],
  ['heel-slide', 'dead-bug', 'leg-lower'],
  ['sit-to-stand', 'squat', 'single-leg-sit-to-stand'],
  ['reverse-lunge', 'split-squat', 'bulgarian-split-squat'],
  ['glute-bridge', 'single-leg-bridge'],
  ['good-morning', 'single-leg-deadlift'],
  ['calf-raise', 'single-leg-calf-raise'],
  ['shoulder-blade-squeeze', 'standing-w-pull', 'bent-over-t-raise', 'prone-w-pull'],
  ['assisted-pull-up', 'pull-up'],
];

/** The ladder step that replaces a weighted move once she owns no weight that is heavy enough for it. */
const HARDER_MOVES_AT_HOME: Partial<Record<MoveId, MoveId>> = {
  'goblet-squat': 'split-squat',
  'kettlebell-squat': 'split-squat',
  'dumbbell-reverse-lunge': 'bulgarian-split-squat',
  'romanian-deadlift': 'single-leg-deadlift',
  'kettlebell-deadlift': 'single-leg-deadlift',
  'dumbbell-glute-bridge': 'single-leg-bridge',
  'floor-press': 'knee-push-up',
};

export function findMoveProgression(moveId: MoveId): MoveProgression | undefined {
  const progression = RANGES_AND_LOADS[moveId];
  const ladder = LADDERS.find((moveIds) => moveIds.includes(moveId)) ?? [];
  const easierMoveId = ladder[ladder.indexOf(moveId) - 1];
  const harderMoveId = ladder[ladder.indexOf(moveId) + 1] ?? HARDER_MOVES_AT_HOME[moveId];
  return (
    progression && {
      ...progression,
      ...(easierMoveId && { easierMoveId }),
      ...(harderMoveId && { harderMoveId }),
    }
  );
}
