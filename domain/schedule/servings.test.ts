import { catalog } from '@/test/support/catalog';
import { createLocalMember } from '@/test/support/localMember';

import { listPortions } from './servings';
import { DIETS } from '../catalog/vocabulary';
import { sumBy } from '../collections';

function listDailyKcal(answers) {
  const { state, summary } = createLocalMember(answers);
  return Object.values(state.days).map((day) =>
    sumBy(listPortions(day, summary.profile, catalog), ({ recipe, servings }) => recipe.kcal * servings),
  );
}

it.each([
  ['losing weight', 1500, { goals: ['loseWeight'] }],
  ['building muscle', 1800, { goals: ['buildMuscle'] }],
  ['pregnant', 2000, { goals: ['loseWeight'], pregnancyStatus: 'pregnant' }],
  ['postnatal', 2000, { goals: ['loseWeight'], pregnancyStatus: 'postnatal' }],
])('gives a member who is %s a little over %i kcal a day on every diet', (_name, minKcal, answers) => {
  const totals = DIETS.flatMap((diet) => listDailyKcal({ ...answers, diet }));
  expect(Math.min(...totals)).toBeGreaterThanOrEqual(minKcal);
  expect(Math.max(...totals)).toBeLessThan(minKcal + 310);
});
