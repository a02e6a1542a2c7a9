import { recipes } from '@/content/recipes';
import { listWeekDates } from '@/domain/dates';
import { listMealItems } from '@/domain/meals/items';
import { getProductUsage } from '@/domain/shopping/products';
import { catalog } from '@/test/support/catalog';
import { createMember } from '@/test/support/members';

import { getButton, getText, getTick, openTab, signIn } from './support/app';
import { expect, test } from './support/fixtures';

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
    await getButton(page, 'Filters').click();
    await getTick(page, 'Gluten-free').click();
    await getButton(page, /^Show \d+ recipes$/).click();
    await expect(page.getByRole('status')).toHaveText(`${expectedTitles.length} recipes`);

    // The list is virtualised, so it draws every row only in a window this tall.
    await page.setViewportSize({ width: 520, height: 24_000 });
    const listTitles = async () =>
      (await getButton(page, /kcal/).allInnerTexts()).map((text) => text.split('\n')[0]).sort();
    await expect.poll(listTitles).toEqual(expectedTitles.sort());
  },
);

test('a vegetarian with a nut allergy who cooks for four shops once and cooks her week', async ({ page }) => {
  test.slow();
  const monday = '2027-01-04';
  const now = `${monday}T12:00`;
  const member = await createMember({ diet: 'vegetarian', joinedAt: `${monday}T06:00`, now });
  await signIn(page, member, now);
  await openTab(page, 'Nutrition');
  await page.getByRole('radio', { name: 'Week', exact: true }).click();

  await test.step('she saves her allergens and household size', async () => {
    await getButton(page, /^Food and allergies/).click();
    await getTick(page, 'Peanuts').click();
    await getTick(page, 'Tree nuts').click();
    for (let size = 1; size < 4; size += 1) await getButton(page, 'More people').click();
    await getButton(page, 'Save').click();
    await expect.poll(async () => (await member.readSummary()).profile.dinnerHouseholdSize).toBe(4);
  });

  const meals = (await Promise.all(listWeekDates(monday).map(member.readDay))).flatMap(listMealItems);
  const weekRecipes = meals.map(({ refId }) => catalog.recipes.find(refId));
  for (const { diets, allergens } of weekRecipes) {
    expect(diets).toContain('vegetarian');
    expect(allergens).not.toContain('peanut');
    expect(allergens).not.toContain('treeNut');
  }

  await test.step('ticking the shopping list covers every ingredient of the week', async () => {
    await getButton(page, 'Shopping list').click();
    await expect(getText(page, /^0 of \d+ ticked$/)).toBeVisible();
    for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
    await expect(getText(page, 'You have everything')).toBeVisible();

    const { profile } = await member.readSummary();
    const requiredIds = weekRecipes
      .flatMap(({ ingredients }) => ingredients)
      .map((line) => getProductUsage(line, 1, catalog, profile).product.id);
    const readTickedIds = async () =>
      new Set((await member.readSummary()).shoppingTicks.map(({ productId }) => productId));
    await expect.poll(readTickedIds).toEqual(new Set(requiredIds));
    await getButton(page, 'Back').click();
  });

  await test.step('each dinner opens with a portion for the three others', async () => {
    const dinnerRows = getButton(page, /Dinner · /);
    await expect(dinnerRows).toHaveCount(7);
    for (const dinnerRow of await dinnerRows.all()) {
      await dinnerRow.click();
      await expect(getText(page, /^For the others\s*3 servings$/)).toBeVisible();
      await getButton(page, 'Back').click();
    }
  });

  await test.step('Monday’s dinner opens at the size of its batch, and is logged', async () => {
    await getButton(page, /Dinner · /)
      .first()
      .click();
    const batchSize = (await getText(page, /^Make \S+ servings$/).innerText()).replace('Make ', '');
    await expect(getText(page, new RegExp(`^${batchSize}$`))).toBeVisible();
    await getButton(page, 'Log as eaten').click();

    await expect
      .poll(async () => listMealItems(await member.readDay(monday)))
      .toContainEqual(expect.objectContaining({ id: 'meal:dinner', done: true }));
  });
});
