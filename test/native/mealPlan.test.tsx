import { screen } from '@testing-library/react-native';

import { listWeekDates } from '@/domain/dates';
import { listMealsCookedOn } from '@/domain/meals/cooking';
import { listSwapRecipes } from '@/domain/meals/swaps';
import { catalog, createTestCatalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';

import {
  fillField,
  launchAsMember,
  launchBeforeOnboarding,
  launchOnDay,
  openRoute,
  pressControl,
  toggleSwitch,
} from './support/app';
import { flushOutbox, launchWithServer } from './support/server';

const pressButton = (name) => pressControl('button', name);
const findRecipe = (predicate) => catalog.recipes.list().find(predicate);

function openPlannedMeal({ date, item }) {
  return openRoute(`/recipes/${item.refId}?date=${date}&itemId=${item.id}`);
}

test('allergens chosen in onboarding reach her profile', async () => {
  await launchBeforeOnboarding();
  await pressControl('checkbox', /Build muscle/);
  for (let step = 1; step < 4; step += 1) await pressButton('Continue');
  await pressButton(/^Allergies and intolerances/);
  await pressControl('checkbox', 'Sesame');
  await pressButton('Done');
  await pressButton('Build my plan');
  await pressButton('Settings');

  expect(screen.getByText('Anything · Avoiding sesame')).toBeVisible();
});

test('the food page saves her allergens, household size and planned meals', async () => {
  const server = await launchWithServer();
  await openRoute('/settings/food');
  await pressControl('checkbox', 'Tree nuts');
  await pressButton('More people');
  await pressControl('checkbox', 'Snack');
  await pressButton('Save');
  await flushOutbox();

  expect(server.member.summary.profile).toMatchObject({
    avoidedAllergens: ['treeNut'],
    dinnerHouseholdSize: 2,
    plannedMealSlots: ['breakfast', 'lunch', 'dinner'],
  });
});

describe('the day view', () => {
  async function openDayView(member = createLocalMember()) {
    await launchAsMember(member);
    await pressControl('tab', 'Nutrition');
    return member.listItems(0, 'meal');
  }

  test('Swap replaces a meal with the chosen recipe', async () => {
    const member = createLocalMember();
    const [breakfast] = await openDayView(member);
    const [choice] = listSwapRecipes(member.state, getDate(0), breakfast, catalog);
    await pressButton(`Swap ${breakfast.title}`);
    await pressButton(choice.title);

    expect(screen.getByRole('checkbox', { name: choice.title })).toBeVisible();
    expect(screen.queryByText(breakfast.title)).toBeNull();
  });

  test('Undo restores a skipped meal', async () => {
    const [breakfast] = await openDayView();
    await pressButton(`Skip ${breakfast.title}`);
    expect(screen.queryByText(breakfast.title)).toBeNull();

    await pressButton('Undo skipping breakfast');
    expect(screen.getByText(breakfast.title)).toBeVisible();
  });

  test('an eaten meal is totalled apart from the planned ones', async () => {
    const [{ title, refId, servings }] = await openDayView();
    await pressControl('checkbox', title);

    expect(screen.getByText('Eaten so far')).toBeVisible();
    expect(screen.getByText(String(Math.round(catalog.recipes.find(refId).kcal * servings)))).toBeVisible();
    expect(screen.getByText('Still planned')).toBeVisible();
  });

  test('a slot that no recipe suits gives its reason', async () => {
    const recipes = catalog.recipes.list().filter(({ category }) => category !== 'snack');
    const member = createLocalMember();
    member.applyAction(
      { type: 'updateProfile', changes: { avoidedAllergens: ['milk'] } },
      { time: '00:00', catalog: createTestCatalog({ recipes }) },
    );
    await openDayView(member);

    expect(screen.getAllByText(/no recipe safely fits/)[0]).toBeVisible();
  });

  test('with no planned meals, it links to the food page', async () => {
    await openDayView(createLocalMember({ plannedMealSlots: [] }));
    await pressButton('Choose meals');

    expect(screen.getByText('Which meals shall we plan?')).toBeVisible();
  });
});

describe('a planned meal’s recipe', () => {
  async function launchWithBatchDinner() {
    const member = await launchAsMember(createLocalMember({ dinnerHouseholdSize: 4 }));
    return listWeekDates(getDate(0))
      .flatMap((date) => listMealsCookedOn(member.state, date, catalog))
      .find(({ item, leftovers }) => item.slot === 'dinner' && leftovers.length > 0);
  }

  test('divides the batch between her, the others and the leftovers', async () => {
    await openPlannedMeal(await launchWithBatchDinner());

    expect(screen.getByText('Your portion')).toBeVisible();
    expect(screen.getByText('3 servings')).toBeVisible();
    expect(screen.getAllByText(/^Keep for /)[0]).toBeVisible();
  });

  test('gives reheating advice for a leftover', async () => {
    await openPlannedMeal((await launchWithBatchDinner()).leftovers[0]);

    expect(screen.getByText(/reheat it only once/)).toBeVisible();
  });

  test('logs yesterday’s meal on yesterday', async () => {
    const member = createLocalMember();
    const [{ title }] = member.listItems(0, 'meal');
    await launchOnDay(member, 1);
    await openRoute(`/days/${getDate(0)}`);
    await pressButton(title);
    await pressButton('Log as eaten');
    await pressButton('Back');

    expect(screen.getByRole('checkbox', { name: title })).toBeChecked();
  });
});

test('Today prompts her to start tomorrow’s overnight recipe', async () => {
  const recipe = findRecipe(({ isOvernight }) => isOvernight);
  await launchAsMember();
  await openRoute(`/recipes/${recipe.id}`);
  await pressButton('Add to plan');
  await pressControl('radio', 'Tomorrow');
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByText(`${recipe.title}: start it tonight`, { exact: false })).toBeVisible();
});

describe('a recipe with an avoided allergen', () => {
  const recipe = findRecipe(({ allergens }) => allergens.includes('peanut'));

  beforeEach(() => launchAsMember(createLocalMember({ avoidedAllergens: ['peanut'] })));

  test('is listed, with a warning, only once she turns the allergen filter off', async () => {
    await pressControl('tab', 'Nutrition');
    await pressControl('radio', 'Recipes');
    await fillField('Search recipes or ingredients', recipe.title);
    expect(screen.queryByRole('button', { name: recipe.title })).toBeNull();

    await pressButton('Filters');
    await toggleSwitch('Hide recipes with my allergens');
    await pressButton(/^Show \d+ recipe/);
    expect(screen.getByRole('button', { name: recipe.title })).toHaveTextContent(/Contains peanuts/);
  });

  test('cannot be added to her plan', async () => {
    await openRoute(`/recipes/${recipe.id}`);
    await pressButton('Add to plan');

    expect(screen.getByText(/this recipe doesn’t match them/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});
