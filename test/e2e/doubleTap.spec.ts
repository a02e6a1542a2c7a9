import { recipes } from '@/content/recipes';
import { createMember, createSignedUpAccount } from '@/test/support/members';
import { submitSignIn } from '@/test/support/signInForm';
import { setNextTapInterval } from '@/test/support/tapClock';

import { createUniqueName, getButton, getField, getSheet, getText, openTab, signIn } from './support/app';
import { expect, test } from './support/fixtures';

const dessert = recipes.find((recipe) => recipe.category === 'dessert');

/**
 * Taps `control`, and returns a function that taps the same point with a timestamp 800 ms later. The point is
 * right of centre, since the centre can lie over a gap between two buttons.
 */
async function startDoubleTap(control) {
  const page = control.page();
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const tapPoint = () => page.touchscreen.tap(x + width * 0.75, y + height / 2);
  await tapPoint();

  return async function repeatTap() {
    await setNextTapInterval(page, 800);
    await tapPoint();
  };
}

test('a double tap on Continue at onboarding step 3 stops at step 4', async ({ page }) => {
  await page.goto('/sign-in');
  await submitSignIn(page, await createSignedUpAccount());
  await page.getByRole('checkbox', { name: /Build muscle/ }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Continue').click();
  const repeatTap = await startDoubleTap(getButton(page, 'Continue'));
  await expect(getText(page, 'Step 4 of 4')).toBeVisible();
  await repeatTap();
  await page.getByRole('radio', { name: 'Vegan' }).click();

  await expect(getText(page, 'Step 4 of 4')).toBeVisible();
});

test('a double tap on Save in "Add to plan" does not log the meal as eaten', async ({ page }) => {
  await signIn(page, await createMember());
  await page.goto(`/recipes/${dessert.id}`);
  await getButton(page, 'Add to plan').click();
  const repeatTap = await startDoubleTap(getButton(page, 'Save'));
  await expect(getSheet(page)).toBeHidden();
  await repeatTap();

  await expect(getButton(page, 'Log as eaten')).toBeVisible();
});

test('a double tap on Connect does not withdraw the request', async ({ page }) => {
  // No other test earns points in this week, so the peer is within its top 50.
  const timing = { joinedAt: '2027-09-15T06:00', now: '2027-09-15T12:00' };
  const peer = await createMember({ displayName: createUniqueName(), ...timing });
  await peer.sendAction({ type: 'finishWorkout', logId: 'log', workoutId: 'core-basics', minutes: 5 });
  await signIn(page, await createMember(timing), timing.now);
  await openTab(page, 'Community');
  await getButton(page, new RegExp(peer.name)).click();
  const repeatTap = await startDoubleTap(getButton(page, 'Connect'));
  await expect(getButton(page, 'Withdraw request')).toBeEnabled();
  await repeatTap();

  await expect(getButton(page, 'Withdraw request')).toBeEnabled();
});

test('a double tap on Save in a sheet does not open the tab beneath it', async ({ page }) => {
  const member = await createMember();
  await signIn(page, member);
  await getButton(page, /^Log an activity/).click();
  const repeatTap = await startDoubleTap(getButton(page, 'Save'));
  await expect(getSheet(page)).toBeHidden();
  await repeatTap();

  await expect(page.getByRole('tab', { selected: true })).toHaveText('Today');
});

test('a double tap on Save in the entry form does not open a blank form', async ({ page }) => {
  await signIn(page, await createMember());
  await page.goto('/entries');
  await getButton(page, 'Log entry').click();
  await getField(page, 'Weight (kg)').fill('65');
  const repeatTap = await startDoubleTap(getButton(page, 'Save'));
  await expect(getButton(page, /Weight 65 kg/)).toBeVisible();
  await repeatTap();

  await expect(getButton(page, /Weight 65 kg/)).toBeVisible();
});
