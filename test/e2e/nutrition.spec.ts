import { recipes } from '@/content/recipes';
import { createMember } from '@/test/support/members';

import {
  expectStreak,
  findItem,
  getButton,
  getField,
  getText,
  getTick,
  openTab,
  signIn,
} from './support/app';
import { expect, test } from './support/fixtures';
import { goOffline } from './support/network';

const dessert = recipes.find((recipe) => recipe.category === 'dessert');

async function openRecipes(page) {
  await openTab(page, 'Nutrition');
  await page.getByRole('radio', { name: 'Recipes' }).click();
}

test(
  'the gluten-free filter lists only recipes tagged gluten-free',
  { tag: '@acceptance-8' },
  async ({ page }) => {
    const expectedTitles = recipes
      .filter((recipe) => recipe.diets.includes('glutenFree'))
      .map((recipe) => recipe.title);
    await signIn(page, await createMember());
    await openRecipes(page);
    await getTick(page, 'Gluten-free').click();
    await expect(page.getByRole('status')).toHaveText(`${expectedTitles.length} recipes`);

    // The list is virtualised, so it draws every row only in a window this tall.
    await page.setViewportSize({ width: 520, height: 16_000 });
    const listTitles = async () =>
      (await getButton(page, /kcal/).allInnerTexts()).map((text) => text.split('\n')[0]).sort();
    await expect.poll(listTitles).toEqual(expectedTitles.sort());
  },
);

test('a favourite recipe opens offline', async ({ page }) => {
  await signIn(page, await createMember());
  await openRecipes(page);
  await getField(page, 'Search recipes or ingredients').fill(
    `${dessert.ingredients[0].name} ${dessert.title}`,
  );
  await getButton(page, new RegExp(dessert.title)).click();
  await getButton(page, 'Add to favourites').click();
  await goOffline(page);
  await page.goto('/');
  await openRecipes(page);
  await getTick(page, 'Favourites').click();
  await getButton(page, /kcal/).click();

  await expect(getText(page, dessert.steps[0])).toBeVisible();
});

test('"Add to plan" puts a recipe on the chosen day', async ({ page }) => {
  const member = await createMember();
  await signIn(page, member);
  await page.goto(`/recipes/${dessert.id}`);
  await getButton(page, 'Add to plan').click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await member.readDay('2027-01-07')).items)
    .toContainEqual(expect.objectContaining({ slot: 'snack', refId: dessert.id }));
});

test('"Log as eaten" ticks the planned meal on Today', async ({ page }) => {
  const member = await createMember();
  const { title } = findItem(await member.readDay(), 'meal');
  await signIn(page, member);
  await getButton(page, new RegExp(title)).click();
  await getButton(page, 'Log as eaten').click();
  await getButton(page, 'Back').click();

  await expect(getTick(page, title)).toBeChecked();
  await expectStreak(page, 1);
});
