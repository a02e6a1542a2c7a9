import { formatAmount } from '@/components/nutrition/amountText';
import { catalog } from '@/test/support/catalog';

import { scaleStep } from './scaleStep';

const steps = catalog.recipes.list().flatMap((recipe) => recipe.steps);

test.each([
  ['Add 200 ml water.', 2, 'Add 400 ml water.'],
  ['Add 1.2 litres of water.', 0.5, 'Add 600 ml of water.'],
  ['Add 2 tbsp water.', 0.25, 'Add 1½ tsp water.'],
  ['Line a 20 cm square tin.', 2, 'Line a 28 cm square tin.'],
  [
    'Slice 1 cm thick and bake at 200°C for 20 minutes.',
    2,
    'Slice 1 cm thick and bake at 200°C for 20 minutes.',
  ],
])('scales "%s" by %d to "%s"', (step, factor, expected) => {
  expect(scaleStep(step, { factor, units: 'metric', formatAmount })).toBe(expected);
});

test.each([
  ['Heat the oven to 200°C (180°C fan).', 'Heat the oven to 400°F (375°F convection).'],
  ['Cook to 75°C.', 'Cook to 167°F.'],
  ['Add 120 ml water.', 'Add ½ cup water.'],
  ['Roll 5 mm thick.', 'Roll ¼ inch thick.'],
  ['Line a 23 cm round tin.', 'Line a 9 inch round tin.'],
  ['Line a 20 cm square tin.', 'Line an 8 inch square tin.'],
])('converts "%s" to "%s" in US units', (step, expected) => {
  expect(scaleStep(step, { factor: 1, units: 'imperial', formatAmount })).toBe(expected);
});

test('no catalogue step keeps a metric unit in US units', () => {
  const convertedSteps = steps.map((step) => scaleStep(step, { factor: 1, units: 'imperial', formatAmount }));

  expect(convertedSteps.filter((step) => /°C|\b(k?g|ml|litres?|[cm]m)\b/.test(step))).toEqual([]);
});

test('no catalogue step states an amount in a form that does not scale', () => {
  const unscaledPattern =
    /[¼½¾] (tsp|tbsp)|\d–\d+ (g|ml|tsp|tbsp)\b|\d+ (balls|bars|holes|pancakes|patties|squares)\b/;

  expect(steps.filter((step) => unscaledPattern.test(step))).toEqual([]);
});
