import { workouts } from '@/content/workouts';
import { createMember } from '@/test/support/members';

import { getButton, getField, getText, getTick, openTab, signIn } from './support/app';
import { expect, test } from './support/fixtures';

async function searchWorkouts(page, query) {
  await openTab(page, 'Workouts');
  await getField(page, 'Search workouts').fill(query);
}

test('filters show a live count and can be cleared', async ({ page }) => {
  const listed = workouts.filter((workout) => !workout.isMasterClass);
  const expectedCount = listed.filter(({ style, level }) => style === 'yoga' && level === 'beginner').length;
  await signIn(page, await createMember());
  await openTab(page, 'Workouts');
  await getButton(page, 'Filters').click();
  await getTick(page, 'Yoga').click();
  await getTick(page, 'Beginner').click();
  await getButton(page, `Show ${expectedCount} workouts`).click();
  await expect(page.getByRole('status')).toHaveText(`${expectedCount} workouts`);

  await getButton(page, 'Clear all').click();
  await expect(page.getByRole('status')).toHaveText(`${listed.length} workouts`);
});

test('a workout found by search can be kept as a favourite', async ({ page }) => {
  await signIn(page, await createMember());
  await searchWorkouts(page, ' FOUNDATIONS  full-body toning');
  await getButton(page, /^Full-body foundations/).click();
  await getButton(page, 'Add to favourites').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Clear all').click();
  await getTick(page, 'Favourites').click();

  await expect(getButton(page, / min · /)).toHaveText([/Full-body foundations/]);
});

test('a pregnant member sees the warning on an unsafe workout’s card and detail', async ({ page }) => {
  await signIn(page, await createMember({ pregnancyStatus: 'pregnant' }));
  await getButton(page, 'I understand').click();
  await searchWorkouts(page, 'tabata');
  await getButton(page, /Tabata.*Not for pregnancy/)
    .first()
    .click();

  await expect(getText(page, /aren’t advised in pregnancy/)).toBeVisible();
});

test('a move’s "How to" leads to its master class', async ({ page }) => {
  await signIn(page, await createMember());
  await page.goto('/workouts/full-body-foundations');
  await getButton(page, /^Squat /).click();
  await getButton(page, 'Watch the master class').click();
  await expect(page).toHaveURL(/master-class-squat/);
  await getButton(page, 'Chapters').click();

  await expect(getButton(page, /^Common mistakes/)).toBeVisible();
});
