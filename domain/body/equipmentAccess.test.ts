import { catalog } from '@/test/support/catalog';
import { buildMovePreferences } from '@/test/support/movePreferences';

import { listAdaptedExercises } from './memberExercises';
import { listReplacementOptions } from './replacementOptions';
import { needsGym } from '../catalog/places';

it.each([
  [['home'], 'gym-first-session', true],
  [['gym'], 'three-good-lifts', true],
  [['home', 'gym'], 'three-good-lifts', false],
])('with places %j in %s, applies a chosen machine move: %s', (places, workoutId, isApplied) => {
  const preferences = buildMovePreferences({ places }, { 'romanian-deadlift': 'leg-curl' });
  const exercises = listAdaptedExercises(catalog.workouts.find(workoutId), preferences, catalog);
  expect(exercises.some(({ moveId }) => moveId === 'leg-curl')).toBe(isApplied);
});

it('offers a gym move as a replacement in a gym workout, whatever her places', () => {
  const preferences = buildMovePreferences({ places: ['home'] });
  const exercises = listAdaptedExercises(catalog.workouts.find('gym-first-session'), preferences, catalog);
  const pulldown = exercises.find(({ moveId }) => moveId === 'lat-pulldown');
  const options = listReplacementOptions(pulldown, exercises, preferences.profile, catalog);
  expect(options.some(({ equipment }) => needsGym(equipment))).toBe(true);
});
