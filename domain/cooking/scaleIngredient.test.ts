import { formatAmount } from '@/components/nutrition/amountText';
import { catalog } from '@/test/support/catalog';

import { GRAMS_PER_UNIT, ML_PER_UNIT } from './amounts';
import { convertMeasureToGrams, getGramsPerMl } from './ingredients';
import { scaleIngredients } from './scaleIngredient';

const RESTRICTIONS = { diet: 'none', avoidedAllergens: [] };

const SERVING_COUNTS = [1, 1.5, 2, 3, 4.5, 7, 8.5, 17, 24];

function formatScaledLine([qty, unit, id], factor, units) {
  const recipe = { servings: 1, ingredients: [{ id, name: id, qty, unit }] };
  const [{ amount, name }] = scaleIngredients(recipe, factor, units, catalog, RESTRICTIONS);
  return `${formatAmount(amount)} ${name}`;
}

function listScaledLines(units) {
  return catalog.recipes.list().flatMap((recipe) =>
    SERVING_COUNTS.flatMap((servings) =>
      scaleIngredients(recipe, servings, units, catalog, RESTRICTIONS).map(({ amount }, index) => ({
        line: recipe.ingredients[index],
        factor: servings / recipe.servings,
        amount,
      })),
    ),
  );
}

function convertAmountToGrams({ quantity, unit, remainder }, gramsPerMl) {
  const grams = quantity * (GRAMS_PER_UNIT[unit] ?? ML_PER_UNIT[unit] * gramsPerMl);
  return grams + (remainder ? convertAmountToGrams(remainder, gramsPerMl) : 0);
}

test.each([
  [[3, '', 'egg'], 1 / 8, '1 egg'],
  [[3, '', 'egg'], 1.5, '5 eggs'],
  [[1, '', 'onion'], 1 / 4, '¼ onion'],
  [[1, '', 'onion'], 1.5, '1½ onions'],
  [[4, '', 'salmon'], 4.5 / 4, '5 skinless salmon fillets'],
  [[1, 'tsp', 'cumin'], 13.3, '4½ tbsp ground cumin'],
  [[1, 'tbsp', 'oliveOil'], 1 / 4, '¾ tsp olive oil'],
  [[3, 'tbsp', 'oliveOil'], 4, '180 ml olive oil'],
  [[3, 'tbsp', 'peanutButter'], 4, '190 g peanut butter'],
  [[0.25, 'tsp', 'nutmeg'], 1 / 6, '⅛ tsp grated nutmeg'],
  [[220, 'g', 'rice'], 1 / 3, '75 g basmati rice'],
  [[700, 'g', 'potatoes'], 2.125, '1.5 kg potatoes'],
  [[600, 'ml', 'milk'], 2, '1.2 litres semi-skimmed milk'],
])('scales %j by %d to "%s"', (line, factor, expected) => {
  expect(formatScaledLine(line, factor, 'metric')).toBe(expected);
});

test.each([
  [[180, 'g', 'rice'], '1 cup basmati rice'],
  [[80, 'ml', 'milk'], '⅓ cup semi-skimmed milk'],
  [[210, 'ml', 'milk'], '¾ cup + 2 tbsp semi-skimmed milk'],
  [[600, 'ml', 'milk'], '2½ cups semi-skimmed milk'],
  [[30, 'g', 'butter'], '2 tbsp unsalted butter'],
  [[60, 'g', 'cheddar'], '2 oz vegetarian Cheddar'],
  [[450, 'g', 'potatoes'], '1 lb potatoes'],
  [[600, 'g', 'potatoes'], '1 lb 5 oz potatoes'],
])('converts %j to "%s" in US units', (line, expected) => {
  expect(formatScaledLine(line, 1, 'imperial')).toBe(expected);
});

describe.each([
  ['metric', /^(\d+ (g|ml)|\d+(\.\d\d?)? (kg|litres?)|\d*[⅛¼½¾]?( tsp| tbsp)?)$/],
  ['imperial', /^(\d*[⅛¼½¾]?( tsp| tbsp| oz)?|\d+ lb( \d+ oz)?|\d*[¼⅓½⅔¾]? cups?( \+ [123] tbsp)?)$/],
])('every recipe in %s units', (units, measurablePattern) => {
  test('scales to measurable amounts', () => {
    const amounts = new Set(listScaledLines(units).map(({ amount }) => formatAmount(amount)));

    expect([...amounts].filter((amount) => !measurablePattern.test(amount))).toEqual([]);
  });

  test('rounds each measured amount by at most 12% or 4 g', () => {
    const inaccurateLines = listScaledLines(units).filter(({ line, factor, amount }) => {
      if (line.unit === '') return false;
      const ingredient = catalog.ingredients.find(line.id);
      const exactGrams = convertMeasureToGrams(line.qty * factor, line.unit, ingredient);
      const gramsPerMl =
        line.unit === 'g' ? ingredient.gramsPerCup / ML_PER_UNIT.cup : getGramsPerMl(ingredient);
      const errorGrams = Math.abs(convertAmountToGrams(amount, gramsPerMl) - exactGrams);
      return Number.isNaN(errorGrams) || errorGrams > Math.max(4, exactGrams * 0.12);
    });

    expect(inaccurateLines).toEqual([]);
  });
});
