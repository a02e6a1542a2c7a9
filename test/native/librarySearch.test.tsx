import { fireEventAsync, screen } from '@testing-library/react-native';

import { catalog } from '@/test/support/catalog';
import { createLocalMember } from '@/test/support/localMember';

import { launchAsMember, pressControl } from './support/app';

async function searchWorkouts(query) {
  await pressControl('tab', 'Workouts');
  await fireEventAsync.changeText(screen.getByLabelText('Search workouts'), query);
}

async function searchRecipes(query) {
  await pressControl('tab', 'Nutrition');
  await pressControl('radio', 'Recipes');
  await fireEventAsync.changeText(screen.getByLabelText('Search recipes or ingredients'), query);
}

const getFirstTile = () => screen.getAllByRole('button', { name: / min · / })[0];

test('a workout query also lists master classes', async () => {
  await launchAsMember();
  await searchWorkouts('push-up');

  expect(getFirstTile()).toHaveTextContent(/^How to do a push-up.*Master class/);
});

test.each([
  ['pregnant', /^Reconnect your core/],
  ['postnatal', /^Rest and breathe/],
])(
  'a safe workout outranks an unsafe title match for a %s member',
  async (pregnancyStatus, expectedTitle) => {
    await launchAsMember(createLocalMember({ pregnancyStatus }));
    await searchWorkouts('core');

    expect(getFirstTile()).toHaveTextContent(expectedTitle);
  },
);

describe.each([
  ['workout', catalog.workouts, searchWorkouts],
  ['recipe', catalog.recipes, searchRecipes],
])('the empty state of %s favourites', (kind, table, searchLibrary) => {
  test('explains how to add one when there are none', async () => {
    await launchAsMember();
    await searchLibrary('xyz');
    await pressControl('checkbox', 'Favourites');

    expect(screen.getByText('No favourites yet')).toBeVisible();
  });

  test('reports no match when the query excludes them all', async () => {
    const member = createLocalMember();
    member.applyAction({ type: 'setFavourite', kind, contentId: table.list()[0].id, isFavourite: true });
    await launchAsMember(member);
    await searchLibrary('xyz');
    await pressControl('checkbox', 'Favourites');

    expect(screen.getByText('None of your favourites match')).toBeVisible();
  });
});
