import { INGREDIENTS } from '.';
import { DEFINITIONS_BY_CATEGORY } from '../definitions';
import { MEAT_AND_FISH } from './meatAndFish';
import { usdaFoods } from '../usda/foods';

const ingredients = Object.values(INGREDIENTS);

function filterByAllergen(allergen) {
  return ingredients.filter(({ allergens }) => allergens?.includes(allergen));
}

test('every ingredient is used by a recipe', () => {
  const lines = Object.values(DEFINITIONS_BY_CATEGORY)
    .flat()
    .flatMap((definition) => definition.ingredients);
  const usedIds = new Set(lines.map(([, , ingredientId]) => ingredientId));

  expect(Object.keys(INGREDIENTS).filter((ingredientId) => !usedIds.has(ingredientId))).toEqual([]);
});

test('the USDA file has exactly one row per referenced usdaId', () => {
  const referencedIds = new Set(ingredients.map(({ usdaId }) => usdaId));

  expect(usdaFoods.map(({ id }) => id).sort()).toEqual([...referencedIds].sort());
});

test('every counted ingredient has a plural name', () => {
  expect(ingredients.filter(({ gramsPerUnit, pluralName }) => gramsPerUnit?.each && !pluralName)).toEqual([]);
});

test('no meat or fish is vegetarian', () => {
  expect(Object.values(MEAT_AND_FISH).filter(({ origin }) => origin !== 'slaughteredAnimal')).toEqual([]);
});

test.each(['fish', 'shellfish'])('no ingredient containing %s is vegetarian', (allergen) => {
  expect(filterByAllergen(allergen).filter(({ origin }) => origin !== 'slaughteredAnimal')).toEqual([]);
});

test.each(['milk', 'egg'])('no ingredient containing %s is vegan', (allergen) => {
  expect(filterByAllergen(allergen).filter(({ origin }) => origin === 'nonAnimal')).toEqual([]);
});

test('only cured foods in the meat and fish aisle lack fridgeDays', () => {
  const idsWithoutFridgeDays = Object.entries(INGREDIENTS)
    .filter(([, { aisle, fridgeDays }]) => aisle === 'meatAndFish' && !fridgeDays)
    .map(([id]) => id);

  expect(idsWithoutFridgeDays).toEqual(['bacon', 'ham', 'parmaHam', 'smokedSalmon']);
});

test('every tinned or drained ingredient has a pack size', () => {
  expect(ingredients.filter(({ name, product }) => /tinned|drained/.test(name) && !product?.pack)).toEqual(
    [],
  );
});

test('every ingredient that shares a product id is bought by the piece', () => {
  expect(ingredients.filter(({ product }) => product?.id && product.pack?.kind !== 'piece')).toEqual([]);
});
