import { catalog } from '@/test/support/catalog';
import { getDate } from '@/test/support/localMember';

import { buildShoppingList } from './shoppingList';
import { createCatalogFromChunks } from '../catalog/chunks';

const weekStart = getDate(0);

function createMeal([qty, unit, id], { day = 0, servings = 4 } = {}) {
  return {
    date: getDate(day),
    servings,
    recipe: { servings: 4, ingredients: [{ id, name: id, qty, unit }] },
  };
}

function createTick(productId, quantity, day = 0) {
  return { weekStart, productId, quantity, date: getDate(day) };
}

function buildList(cookedMeals, overrides) {
  return buildShoppingList({
    weekStart,
    cookedMeals,
    ticks: [],
    today: weekStart,
    units: 'metric',
    restrictions: { diet: 'none', avoidedAllergens: [] },
    catalog,
    ...overrides,
  });
}

function listItems(cookedMeals, overrides) {
  return buildList(cookedMeals, overrides).aisles.flatMap(({ items }) => items);
}

describe('amounts', () => {
  test.each([
    [[300, 'g', 'rice'], [0.5, 'kg', 'rice'], 800, 'g', 'basmati rice'],
    [[900, 'ml', 'milk'], [12, 'tbsp', 'milk'], 1.1, 'l', 'semi-skimmed milk'],
    [[150, 'g', 'yogurt'], [4, 'tbsp', 'yogurt'], 210, 'g', 'natural yogurt'],
    [[1, 'tbsp', 'cumin'], [3, 'tsp', 'cumin'], 2, 'tbsp', 'ground cumin'],
    [[50, 'g', 'oats'], [50, 'g', 'glutenFreeOats'], 100, 'g', 'porridge oats'],
    [[0.5, '', 'onion'], [1, '', 'onion'], 2, 'piece', 'onions'],
    [[2, '', 'egg'], [2, '', 'eggWhite'], 4, 'piece', 'eggs'],
    [[8, '', 'garlic'], [6, '', 'garlic'], 2, 'bulb', 'garlic'],
    [[240, 'g', 'chickpeas'], [360, 'g', 'chickpeas'], 3, 'tin', 'chickpeas'],
    [[3, 'tbsp', 'lemonJuice'], [2, 'tsp', 'lemonZest'], 1, 'piece', 'unwaxed lemon'],
  ])('sums %j and %j to %d %s of %s', (firstLine, secondLine, quantity, unit, name) => {
    expect(listItems([createMeal(firstLine), createMeal(secondLine)])).toMatchObject([
      { name, amount: { quantity, unit } },
    ]);
  });

  test.each([
    [[300, 'g', 'rice'], 11, 'oz'],
    [[600, 'g', 'potatoes'], 1.5, 'lb'],
    [[400, 'ml', 'milk'], 14, 'flOz'],
    [[1.4, 'l', 'milk'], 1.5, 'quart'],
  ])('rounds %j up to %d %s in US units', (line, quantity, unit) => {
    expect(listItems([createMeal(line)], { units: 'imperial' })[0].amount).toEqual({ quantity, unit });
  });

  test('buys a whole egg for each batch that rounds up to one', () => {
    const meal = createMeal([1, '', 'egg'], { servings: 1 });

    expect(listItems([meal, meal, meal])[0].amount.quantity).toBe(3);
  });
});

test('groups by aisle, with the store cupboard last', () => {
  const meals = [
    createMeal([1, 'tsp', 'cumin']),
    createMeal([300, 'g', 'rice']),
    createMeal([1, '', 'onion']),
  ];

  expect(buildList(meals).aisles.map(({ aisle }) => aisle)).toEqual(['produce', 'dryGoods', 'storeCupboard']);
});

describe('ticks', () => {
  const ticks = [createTick('rice', 300)];

  test('a larger need reopens a ticked item with the shortfall', () => {
    expect(listItems([createMeal([500, 'g', 'rice'])], { ticks })).toMatchObject([
      { isTicked: false, shortfall: { quantity: 200, unit: 'g' } },
    ]);
  });

  test('a reopened item records the ticked quantity plus the shortfall', () => {
    expect(listItems([createMeal([520, 'g', 'rice'])], { ticks })[0].quantity).toBe(300 + 220);
  });

  test('a smaller need leaves it ticked', () => {
    expect(listItems([createMeal([200, 'g', 'rice'])], { ticks })).toMatchObject([
      { isTicked: true, shortfall: null },
    ]);
  });

  test('a tick does not apply to another week', () => {
    const meals = [createMeal([300, 'g', 'rice'], { day: 7 })];

    expect(listItems(meals, { ticks, weekStart: getDate(7) })[0].isTicked).toBe(false);
  });

  test.each([
    ['metric', 'imperial'],
    ['imperial', 'metric'],
  ])('every item ticked in %s units stays ticked in %s units', (tickUnits, units) => {
    const untickedItems = catalog.recipes.list().flatMap((recipe) => {
      const meals = [{ date: weekStart, recipe, servings: 4.5 }];
      const allTicks = listItems(meals, { units: tickUnits }).map((item) =>
        createTick(item.product.id, item.quantity),
      );
      return listItems(meals, { ticks: allTicks, units }).filter(({ isTicked }) => !isTicked);
    });

    expect(untickedItems).toEqual([]);
  });
});

describe('date range', () => {
  const meals = [createMeal([300, 'g', 'rice'], { day: 1 }), createMeal([200, 'g', 'rice'], { day: 4 })];

  test('omits past days before her first tick', () => {
    expect(listItems(meals, { today: getDate(3) })[0].quantity).toBe(200);
  });

  const getThursdayItem = (tick) => listItems(meals, { today: getDate(3), ticks: [tick] })[0];

  test('keeps the days since the tick of a product', () => {
    expect(getThursdayItem(createTick('rice', 500, 1))).toMatchObject({ quantity: 500, isTicked: true });
  });

  test('omits past days for an unticked product', () => {
    expect(getThursdayItem(createTick('onion', 1, 1)).quantity).toBe(200);
  });

  test('keeps the first purchase date for a shortfall', () => {
    expect(getThursdayItem(createTick('rice', 400, 1))).toMatchObject({
      quantity: 500,
      purchaseDate: getDate(1),
    });
  });

  test('buys nothing for past meals that needed more than she ticked', () => {
    expect(getThursdayItem(createTick('rice', 100, 1))).toMatchObject({
      quantity: 200,
      purchaseDate: getDate(3),
    });
  });
});

describe('freezing', () => {
  const wednesdayMeal = createMeal([500, 'g', 'chickenBreast'], { day: 2 });
  const fridayMeal = createMeal([400, 'g', 'chickenBreast'], { day: 4 });

  test('does not mark poultry that is cooked within two days', () => {
    expect(listItems([wednesdayMeal])[0].freezing).toBeNull();
  });

  test('marks only the share that is cooked later', () => {
    expect(listItems([wednesdayMeal, fridayMeal])[0].freezing).toEqual({
      dates: [getDate(4)],
      amount: { quantity: 400, unit: 'g' },
    });
  });

  test('counts from the date of the tick', () => {
    const ticks = [createTick('chickenBreast', 500, -2)];

    expect(listItems([wednesdayMeal], { ticks })[0].freezing).toEqual({ dates: [getDate(2)], amount: null });
  });
});

test('lists the ingredients of a version 1 catalogue by name', () => {
  const ingredients = [
    { name: 'basmati rice', qty: 200, unit: 'g' },
    { name: 'onions', qty: 2, unit: '' },
  ];
  const json = JSON.stringify([
    { id: 'pilaf', category: 'dinner', diets: [], allergens: [], steps: [], servings: 2, ingredients },
  ]);
  const version1Catalog = createCatalogFromChunks({ version: '1', chunkFormatVersion: 1 }, [
    { section: 'recipes', json },
  ]);
  const meal = { date: weekStart, recipe: version1Catalog.recipes.find('pilaf'), servings: 4 };

  expect(listItems([meal], { catalog: version1Catalog })).toMatchObject([
    { name: 'basmati rice', amount: { quantity: 400, unit: 'g' } },
    { name: 'onions', amount: { quantity: 4, unit: 'piece' } },
  ]);
});
