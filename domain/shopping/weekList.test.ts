import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { createSkipMealAction, createSwapMealAction, createTickAction } from '../actions/payloads';
import { sumBy } from '../collections';
import { countMealServings } from '../meals/cooking';
import { getWeekShoppingList } from './weekList';

const WEEK_DAYS = [0, 1, 2, 3, 4, 5, 6];

function listItems(member) {
  return getWeekShoppingList(member.state, getDate(0), getDate(0), catalog).aisles.flatMap(
    ({ items }) => items,
  );
}

function listProductIds(member) {
  return listItems(member).map(({ product }) => product.id);
}

function getMeal(member, day, mealSlot) {
  return member.listItems(day, 'meal').find(({ slot }) => slot === mealSlot);
}

test.each([1, 4])(
  'buys what a household of %d eats, leftovers included, and no more',
  (dinnerHouseholdSize) => {
    const member = createLocalMember({
      diet: 'vegetarian',
      avoidedAllergens: ['treeNut'],
      dinnerHouseholdSize,
    });
    const eatenLines = WEEK_DAYS.flatMap((day) => member.listItems(day, 'meal')).flatMap((meal) => {
      const recipe = catalog.recipes.find(meal.refId);
      const servings = countMealServings(meal, member.summary.profile);
      return recipe.ingredients.map((line) => ({ ...line, qty: (line.qty * servings) / recipe.servings }));
    });
    const surplusGrams = listItems(member).flatMap(({ product, quantity }) => {
      const lines = eatenLines.filter(({ id }) => id === product.id);
      const isWeighed = !product.pack && lines.every(({ unit }) => unit === 'g');
      return isWeighed ? [quantity - sumBy(lines, ({ qty }) => qty)] : [];
    });

    expect(surplusGrams.length).toBeGreaterThan(5);
    expect(surplusGrams.filter((grams) => grams < -0.01 || grams >= 100)).toEqual([]);
  },
);

test('eating meals does not change the list', () => {
  const member = createLocalMember();
  const itemsBefore = listItems(member);
  for (const meal of member.listItems(0, 'meal'))
    member.applyAction(createTickAction(getDate(0), meal, true));

  expect(listItems(member)).toEqual(itemsBefore);
});

test('a swap adds the ingredients of the new recipe', () => {
  const member = createLocalMember();
  const productIds = listProductIds(member);
  const recipe = catalog.recipes
    .list()
    .find(
      ({ category, ingredients: [{ id }] }) =>
        category === 'dinner' && !productIds.includes(id) && !catalog.ingredients.find(id).product,
    );
  member.applyAction(createSwapMealAction(getDate(0), getMeal(member, 0, 'dinner'), recipe.id));

  expect(listProductIds(member)).toContain(recipe.ingredients[0].id);
});

test('skipping every meal empties the list', () => {
  const member = createLocalMember({ plannedMealSlots: ['dinner'] });
  for (const day of WEEK_DAYS)
    member.applyAction(createSkipMealAction(getDate(day), getMeal(member, day, 'dinner'), true));

  expect(listItems(member)).toEqual([]);
});
