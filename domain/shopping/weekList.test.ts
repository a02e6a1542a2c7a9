import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { createSkipMealAction, createSwapMealAction, createTickAction } from '../actions/payloads';
import { sumBy } from '../collections';
import { getWeekShoppingList } from './weekList';
import { getIngredient } from '../cooking/ingredients';
import { countMealServings } from '../meals/cooking';

const WEEK_DAYS = [0, 1, 2, 3, 4, 5, 6];

function listItems(member, day = 0) {
  return getWeekShoppingList(member.state, getDate(0), getDate(day), catalog).aisles.flatMap(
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
      return recipe.ingredients.map((line) => ({
        ...line,
        id: getIngredient(catalog, line, member.summary.profile).id,
        qty: (line.qty * servings) / recipe.servings,
      }));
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

describe("Tuesday's pasta for four, with leftovers on Thursday", () => {
  const recipe = catalog.recipes
    .list()
    .find(
      ({ keepDays, ingredients }) =>
        keepDays === 2 && ingredients.some(({ id, qty }) => id === 'glutenFreePasta' && qty === 280),
    );
  const findPasta = (member, day) => listItems(member, day).find(({ name }) => name.endsWith(' pasta'));

  function createMemberWithPasta() {
    const member = createLocalMember({ plannedMealSlots: ['dinner'], dinnerHouseholdSize: 4 });
    member.applyAction(createSwapMealAction(getDate(1), getMeal(member, 1, 'dinner'), recipe.id));
    for (const day of [0, 2, 4, 5, 6])
      member.applyAction(createSkipMealAction(getDate(day), getMeal(member, day, 'dinner'), true));
    return member;
  }

  function createMemberWhoShopped() {
    const member = createMemberWithPasta();
    for (const { product, quantity } of listItems(member))
      member.applyAction({
        type: 'tickShoppingItem',
        weekStart: getDate(0),
        productId: product.id,
        quantity,
      });
    return member;
  }

  test("buys Thursday's share if she first opens the list on Wednesday", () => {
    const member = createMemberWithPasta();
    member.applyAction({ type: 'openDay' }, { day: 2 });
    expect(findPasta(member, 2)).toMatchObject({ name: 'dried pasta', quantity: 300 });
  });

  test("buys none on Wednesday if she logged Tuesday's dinner", () => {
    const member = createMemberWithPasta();
    member.tickItem(1, 'meal');
    member.applyAction({ type: 'openDay' }, { day: 2 });
    expect(listItems(member, 2)).toEqual([]);
  });

  test('stays ticked through the week', () => {
    const member = createMemberWhoShopped();
    const mondayItems = listItems(member);
    member.applyAction({ type: 'openDay' }, { day: 3 });
    expect(listItems(member, 3)).toEqual(mondayItems);
  });

  test('is cooked afresh after a gluten allergy on Wednesday', () => {
    const member = createMemberWhoShopped();
    member.applyAction({ type: 'updateProfile', changes: { avoidedAllergens: ['gluten'] } }, { day: 2 });
    expect(getMeal(member, 3, 'dinner')).toMatchObject({ refId: recipe.id, leftoverOf: null });
    expect(findPasta(member, 2)).toMatchObject({ name: 'dried gluten-free pasta', isTicked: false });
  });

  test('counts the whole batch as used if she skips its leftovers after cooking it', () => {
    const member = createMemberWhoShopped();
    const dinner = getMeal(member, 3, 'dinner');
    member.applyAction(createSkipMealAction(getDate(3), dinner, true), { day: 2 });
    member.applyAction(createSwapMealAction(getDate(5), dinner, recipe.id), { day: 2 });
    expect(findPasta(member, 2)).toMatchObject({ quantity: 300, isTicked: false });
  });
});
