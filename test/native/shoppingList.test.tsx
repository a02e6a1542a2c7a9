import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createSwapMealAction } from '@/domain/actions/payloads';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { launchAsMember, openRoute, pressControl, restartApp } from './support/app';

const RECIPE_ID = 'teriyaki-salmon-with-greens';
const SALMON_ROW = /^Skinless salmon fillet/;

function getMondayDinner(member) {
  return member.listItems(0, 'meal').find(({ slot }) => slot === 'dinner');
}

function createMemberWithSalmon(answers) {
  const member = createLocalMember({ plannedMealSlots: ['dinner'], ...answers });
  member.applyAction(createSwapMealAction(getDate(0), getMondayDinner(member), RECIPE_ID));
  return member;
}

async function openShoppingList(member = createMemberWithSalmon()) {
  await launchAsMember(member);
  await openRoute('/shopping-list');
}

afterEach(() => jest.restoreAllMocks());

test('a tick made offline survives a restart', async () => {
  await openShoppingList();
  await pressControl('checkbox', SALMON_ROW);
  await restartApp();
  await openRoute('/shopping-list');

  expect(screen.getByRole('checkbox', { name: SALMON_ROW })).toBeChecked();
});

test('the household size row opens the food settings', async () => {
  await openShoppingList();
  await pressControl('button', 'Just me');

  expect(await screen.findByText('How many do you cook dinner for?')).toBeOnTheScreen();
});

test('ticking a reopened item clears its shortfall', async () => {
  const member = createMemberWithSalmon({ dinnerHouseholdSize: 4 });
  member.applyAction({ type: 'tickShoppingItem', weekStart: getDate(0), productId: 'salmon', quantity: 1 });
  await openShoppingList(member);
  await pressControl('checkbox', /^Skinless salmon fillets, \d+ more/);

  expect(screen.getByRole('checkbox', { name: SALMON_ROW })).toBeChecked();
  expect(screen.queryByText(/\d more$/)).toBeNull();
});

test('passes the unticked items to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openShoppingList();
  await pressControl('checkbox', SALMON_ROW);
  await pressControl('button', 'Share list');

  const [[{ message }]] = share.mock.calls;
  expect(message).toMatch(/^Shopping list, Mon 4 Jan to Sun 10 Jan\n\nFruit and vegetables\n/);
  expect(message).toMatch(/^- Broccoli: \d heads?$/m);
  expect(message).not.toMatch(/salmon fillet/);
});

test('shows a toast if the share sheet fails', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('E_UNABLE_TO_OPEN_DIALOG'));
  await openShoppingList();
  await pressControl('button', 'Share list');

  expect(screen.getByText('We couldn’t share your list')).toBeOnTheScreen();
});

test('shows the empty state if no meal is planned', async () => {
  await openShoppingList(createLocalMember({ plannedMealSlots: [] }));

  expect(screen.getByText('Nothing to buy')).toBeVisible();
});

test('the servings stepper scales the ingredients of a recipe', async () => {
  await launchAsMember(createLocalMember({ plannedMealSlots: [] }));
  await openRoute(`/recipes/${RECIPE_ID}`);
  await pressControl('button', 'More servings');

  expect(screen.getByText('5 servings')).toBeVisible();
  expect(screen.getByText('275 g')).toBeVisible();
});

test('a recipe uses US measures and Fahrenheit with US units', async () => {
  const member = createLocalMember({ plannedMealSlots: [] });
  member.applyAction({ type: 'updateProfile', changes: { units: 'imperial' } });
  await launchAsMember(member);
  await openRoute('/recipes/family-fish-pie');

  expect(screen.getByText('1 lb 5 oz')).toBeVisible();
  expect(screen.getByText(/^Heat the oven to 400°F/)).toBeVisible();
});
