import { buildPlan } from '@/test/support/planGrid';

import { listUnique } from '../collections';

const THREE_DAYS = { mon: null, wed: null, fri: null };
const MACHINE_LIFTS = ['lat-pulldown', 'leg-press', 'machine-chest-press', 'romanian-deadlift'];
const BARBELL_LIFTS = ['barbell-back-squat', 'barbell-bench-press', 'barbell-deadlift', 'seated-cable-row'];
const DUMBBELL_LIFTS = ['bent-over-row', 'floor-press', 'goblet-squat', 'romanian-deadlift'];

const listMainLiftIds = (days) => listUnique(days.flatMap(({ workouts }) => workouts[0].mainLiftIds)).sort();

it.each([
  [{ places: ['gym'], minutesPerDay: 20 }, MACHINE_LIFTS],
  [{ places: ['home', 'gym'], minutesPerDay: 45 }, MACHINE_LIFTS],
  [
    { places: ['gym'], level: 'intermediate', minutesPerDay: 30, goals: ['buildMuscle', 'stress'] },
    BARBELL_LIFTS,
  ],
  [{ places: ['gym'], level: 'advanced', minutesPerDay: 60 }, BARBELL_LIFTS],
  [{ equipment: ['dumbbells'], minutesPerDay: 30 }, DUMBBELL_LIFTS],
  [{ equipment: ['dumbbells', 'kettlebell'], level: 'advanced', minutesPerDay: 45 }, DUMBBELL_LIFTS],
  [
    { equipment: ['kettlebell'], minutesPerDay: 30 },
    ['kettlebell-deadlift', 'kettlebell-row', 'kettlebell-squat'],
  ],
  [{ equipment: ['resistanceBand'] }, ['band-seated-row', 'glute-bridge', 'squat', 'wall-push-up']],
  [{}, ['glute-bridge', 'squat', 'standing-w-pull', 'wall-push-up']],
  [
    { level: 'intermediate', minutesPerDay: 30 },
    ['prone-w-pull', 'push-up', 'single-leg-bridge', 'split-squat'],
  ],
])('plans the same main lifts in every week for %j', (answers, expectedIds) => {
  const { weeks } = buildPlan({ goals: ['buildMuscle'], trainingDays: THREE_DAYS, ...answers });
  expect(weeks.map(listMainLiftIds)).toEqual(weeks.map(() => expectedIds));
});
