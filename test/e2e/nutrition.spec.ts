import { recipes } from '@/content/recipes';
import { createMember } from '@/test/support/members';

import { getButton, getTick, openTab, signIn } from './support/app';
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
    await getTick(page, 'Gluten-free').click();
    await expect(page.getByRole('status')).toHaveText(`${expectedTitles.length} recipes`);

    // The list is virtualised, so it draws every row only in a window this tall.
    await page.setViewportSize({ width: 520, height: 24_000 });
    const listTitles = async () =>
      (await getButton(page, /kcal/).allInnerTexts()).map((text) => text.split('\n')[0]).sort();
    await expect.poll(listTitles).toEqual(expectedTitles.sort());
  },
);
