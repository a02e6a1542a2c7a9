import { screen } from '@testing-library/react-native';

import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';

import {
  expectStreak,
  fillField,
  launchAsMember,
  openRoute,
  pressControl,
  pressElement,
  restartApp,
} from './support/app';
import { flushOutbox, launchWithServer } from './support/server';

const pressButton = (name) => pressControl('button', name);

describe('workouts', () => {
  async function searchWorkouts(query) {
    await pressControl('tab', 'Workouts');
    await fillField('Search workouts', query);
  }

  test('filters show a live count and can be cleared', async () => {
    const workouts = catalog.workouts.list().filter((workout) => !workout.isMasterClass);
    const matches = workouts.filter(({ style, level }) => style === 'yoga' && level === 'beginner');
    await launchAsMember();
    await pressControl('tab', 'Workouts');
    await pressButton('Filters');
    await pressControl('checkbox', 'Yoga');
    await pressControl('checkbox', 'Beginner');
    await pressButton(`Show ${matches.length} workouts`);
    expect(screen.getByText(`${matches.length} workouts`)).toBeVisible();

    await pressButton('Clear all');
    expect(screen.getByRole('heading', { name: 'For you' })).toBeVisible();
  });

  test('"See all" on a shelf opens its workouts', async () => {
    await launchAsMember();
    await pressControl('tab', 'Workouts');
    await pressButton('See all: Ten minutes or less');

    expect(screen.getByText(/Short enough for the fullest day/)).toBeVisible();
  });

  test('a shelf below the viewport is not mounted', async () => {
    await launchAsMember();
    await pressControl('tab', 'Workouts');

    expect(screen.getByText('For you')).toBeVisible();
    expect(screen.queryByText('Strong at 50 and beyond')).toBeNull();
  });

  test('a search hides the shelves', async () => {
    await launchAsMember();
    await searchWorkouts('yoga');

    expect(screen.queryByText('For you')).toBeNull();
  });

  test('Today links her first gym workout to the guide', async () => {
    await launchAsMember(createLocalMember({ places: ['gym'] }));
    await pressButton(/^New to the gym/);

    expect(screen.getByText('Set up a barbell')).toBeVisible();
  });

  test('a workout found by search can be kept as a favourite', async () => {
    await launchAsMember();
    await searchWorkouts(' FOUNDATIONS  full-body toning');
    await pressButton(/^Full-body foundations/);
    await pressButton('Add to favourites');
    await pressButton('Back');
    await pressButton('Clear all');
    await pressControl('checkbox', 'Favourites');

    expect(screen.getByRole('button', { name: / min · / })).toHaveTextContent(/Full-body foundations/);
  });

  test('a pregnant member sees the warning on an unsafe workout’s card and detail', async () => {
    await launchAsMember(createLocalMember({ pregnancyStatus: 'pregnant' }));
    await searchWorkouts('tabata');
    const [card] = screen.getAllByRole('button', { name: /Tabata/ });
    expect(card).toHaveTextContent(/Not for pregnancy/);
    await pressElement(card);

    expect(screen.getByText(/aren’t advised in pregnancy/)).toBeVisible();
  });

  test('a move’s "How to" leads to its master class', async () => {
    await launchAsMember();
    await openRoute('/workouts/full-body-foundations');
    await pressButton('Squat');
    await pressButton('Watch the master class');
    expect(screen.getByText(catalog.workouts.find('master-class-squat').title)).toBeVisible();
    await pressButton('Chapters');

    expect(screen.getByRole('button', { name: /^Common mistakes/ })).toBeVisible();
  });
});

describe('recipes', () => {
  const dessert = catalog.recipes.list().find((recipe) => recipe.category === 'dessert');

  async function openRecipes() {
    await pressControl('tab', 'Nutrition');
    await pressControl('radio', 'Recipes');
  }

  test('a favourite recipe opens after a restart with the server unreachable', async () => {
    await launchAsMember();
    await openRecipes();
    await fillField('Search recipes or ingredients', `${dessert.ingredients[0].name} ${dessert.title}`);
    await pressButton(dessert.title);
    await pressButton('Add to favourites');
    await restartApp();
    await openRecipes();
    await pressControl('checkbox', 'Favourites');
    await pressButton(/kcal/);

    expect(screen.getByText(dessert.steps[0])).toBeVisible();
  });

  test.each([
    ['none', /Gluten-free option/],
    ['glutenFree', /Gluten-free(?! option)/],
  ])('on diet %s, the row of a gluten-free pasta dish matches %s', async (diet, tagPattern) => {
    const { title } = catalog.recipes
      .list()
      .find(
        ({ diets, ingredients }) =>
          diets.includes('glutenFree') && ingredients.some(({ id }) => id === 'glutenFreePasta'),
      );
    await launchAsMember(createLocalMember({ diet }));
    await openRecipes();
    await fillField('Search recipes or ingredients', title);

    expect(screen.getByRole('button', { name: title })).toHaveTextContent(tagPattern);
  });

  test('"Add to plan" puts a recipe on the chosen day', async () => {
    const server = await launchWithServer();
    await openRoute(`/recipes/${dessert.id}`);
    await pressButton('Add to plan');
    await pressControl('radio', 'Tomorrow');
    await pressButton('Save');
    await flushOutbox();

    expect(server.member.days[getDate(1)].items).toContainEqual(
      expect.objectContaining({ slot: 'snack', refId: dessert.id }),
    );
  });

  test('"Log as eaten" ticks the planned meal on Today', async () => {
    const [{ title }] = (await launchAsMember()).listItems(0, 'meal');
    await pressButton(title);
    await pressButton('Log as eaten');
    await pressButton('Back');

    expect(screen.getByRole('checkbox', { name: title })).toBeChecked();
    expectStreak(1);
  });
});
