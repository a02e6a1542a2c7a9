import { DEFINITIONS_BY_CATEGORY } from '.';
import { INGREDIENTS } from '../ingredients';
import { getUsdaFood } from '../usda/foods';

const MAX_JACCARD_SIMILARITY = 0.6;

const definitions = Object.values(DEFINITIONS_BY_CATEGORY).flat();

function getIngredientIds(definition) {
  return definition.ingredients.map(([, , ingredientId]) => ingredientId);
}

function hasStepMatching(definition, pattern) {
  return definition.steps.some((step) => pattern.test(step));
}

function computeJaccardSimilarity(firstIds, secondIds) {
  const sharedCount = firstIds.filter((id) => secondIds.includes(id)).length;
  return sharedCount / (firstIds.length + secondIds.length - sharedCount);
}

/** Meat and fish that are measured raw carry no pregnancy risk only if the steps cook them through. */
function requiresThoroughCooking(ingredientId) {
  const { origin, pregnancyRisk, usdaId } = INGREDIENTS[ingredientId];
  const isRaw = /\b(raw|unprepared)\b/.test(getUsdaFood(usdaId).description);
  return origin === 'slaughteredAnimal' && isRaw && !pregnancyRisk;
}

test('the steps use every listed ingredient', () => {
  const unusedIngredients = definitions.flatMap((definition) =>
    getIngredientIds(definition)
      .filter((id) => !hasStepMatching(definition, new RegExp(`\\b${INGREDIENTS[id].stepKeyword}`, 'i')))
      .map((id) => `${definition.id}: ${id}`),
  );

  expect(unusedIngredients).toEqual([]);
});

test('no recipe lists an ingredient twice', () => {
  const violations = definitions.filter(
    (definition) => new Set(getIngredientIds(definition)).size < definition.ingredients.length,
  );

  expect(violations).toEqual([]);
});

test('no two recipes have near-duplicate ingredient sets', () => {
  const similarPairs = definitions.flatMap((first, index) =>
    definitions
      .slice(index + 1)
      .filter(
        (second) =>
          computeJaccardSimilarity(getIngredientIds(first), getIngredientIds(second)) >
          MAX_JACCARD_SIMILARITY,
      )
      .map((second) => [first.id, second.id]),
  );

  expect(similarPairs).toEqual([]);
});

test.each([
  ['meat and fish', requiresThoroughCooking, /cooked through/],
  ['beansprouts', (id) => id === 'beansprouts', /cooked through/],
  ['eggs', (id) => id === 'egg' || id === 'eggWhite', /until [^.]*\b(set|hard|firm|clean|cooked through)\b/],
])('the steps fully cook the pregnancy-safe forms of %s', (_label, matchesIngredient, donenessPattern) => {
  const matchingDefinitions = definitions.filter((definition) =>
    getIngredientIds(definition).some(matchesIngredient),
  );

  expect(matchingDefinitions).not.toHaveLength(0);
  expect(matchingDefinitions.filter((definition) => !hasStepMatching(definition, donenessPattern))).toEqual(
    [],
  );
});

test('every recipe that bakes or roasts states an oven temperature', () => {
  const ovenDefinitions = definitions.filter((definition) =>
    hasStepMatching(definition, /\b(bake|roast)\b/i),
  );

  expect(ovenDefinitions.filter((definition) => !hasStepMatching(definition, /\d{3}°C/))).toEqual([]);
});
