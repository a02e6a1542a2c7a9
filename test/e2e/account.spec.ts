import { randomUUID } from 'node:crypto';

import { recipes } from '@/content/recipes';
import { DEV_PROJECT_ID } from '@/dev/ports';
import { backend } from '@/test/support/backend';
import { createMember, createSignedUpAccount, NOW, toInstant } from '@/test/support/members';
import { getConsentCheckbox, submitSignIn } from '@/test/support/signInForm';
import { TEST_PORTS } from '@/test/support/testStack';

import { getButton, getField, getText, signIn } from './support/app';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';

test(
  'a new vegan beginner gets a workout and vegan meals, and is watching her first exercise within 12 taps',
  { tag: '@acceptance-1' },
  async ({ page }) => {
    let tapCount = 0;
    const tap = (locator) => {
      tapCount += 1;
      return locator.click();
    };
    await page.goto('/');

    await tap(getButton(page, 'Get started'));
    await expect(getField(page, 'Your name')).toBeFocused();
    await page.keyboard.type('Zoë');
    await tap(getField(page, 'Email'));
    await page.keyboard.insertText(`${randomUUID()}@example.com`);
    await tap(getField(page, 'Password'));
    await page.keyboard.insertText(randomUUID());
    await tap(getConsentCheckbox(page));
    await tap(getButton(page, 'Create account'));
    await tap(page.getByRole('checkbox', { name: /Build muscle/ }));
    await tap(getButton(page, 'Continue'));
    await expect(page.getByRole('radio', { name: /Beginner/ })).toBeChecked();
    await tap(getButton(page, 'Continue'));
    await tap(getButton(page, 'Continue'));
    await tap(page.getByRole('radio', { name: 'Vegan' }));
    await tap(getButton(page, 'Build my plan'));

    await expect(getButton(page, 'Start workout')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Meals' })).toBeVisible();
    const titles = await page
      .getByRole('checkbox')
      .evaluateAll((ticks) => ticks.map((tick) => tick.ariaLabel));
    const meals = recipes.filter((recipe) => titles.includes(recipe.title));
    expect(meals.length).toBeGreaterThanOrEqual(4);
    for (const { diets } of meals) expect(diets).toContain('vegan');

    await tap(getButton(page, 'Start workout'));
    await expect(getText(page, /Move 1 of/)).toBeVisible();
    expect(tapCount).toBeLessThanOrEqual(12);
  },
);

test('sign-up says when the email already has an account', async ({ page }) => {
  const { email } = await backend.createAccount();
  await page.goto('/sign-up');
  await getField(page, 'Your name').fill('Zoë');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(randomUUID());
  await getConsentCheckbox(page).click();
  await getButton(page, 'Create account').click();

  await expect(page.getByRole('alert')).toContainText('already an account');
});

test('a wrong password shows an inline error', async ({ page }) => {
  const { email } = await backend.createAccount();
  await page.goto('/sign-in');
  await submitSignIn(page, { email, password: randomUUID() });

  await expect(page.getByRole('alert')).toContainText('password is wrong');
});

test('an email with capitals and outer spaces signs in', async ({ page }) => {
  const member = await createMember();
  await page.clock.install({ time: toInstant(NOW) });
  await page.goto('/sign-in');
  await submitSignIn(page, { ...member, email: `  ${member.email.toUpperCase()} ` });

  await expect(getButton(page, 'Start workout')).toBeVisible();
});

test('offline, sign-in shows a retry notice and works once she is back online', async ({ page }) => {
  const account = await createSignedUpAccount();
  await page.goto('/sign-in');
  await goOffline(page);
  await submitSignIn(page, account);
  await expect(page.getByRole('alert')).toContainText('Check your connection and try again');

  await goOnline(page);
  await getButton(page, 'Sign in').click();
  await expect(getText(page, 'Step 1 of 4')).toBeVisible();
});

test('a password reset sends a link to her address', async ({ page, request }) => {
  const { email } = await backend.createAccount();
  await page.goto('/sign-in');
  await getButton(page, 'Forgot your password?').click();
  await expect(getButton(page, 'Send reset link')).toBeVisible();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send reset link').click();
  await expect(page.getByRole('alert')).toContainText('a link is on its way');

  const response = await request.get(
    `http://127.0.0.1:${TEST_PORTS.auth}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test('sign-in persists across a restart', async ({ page }) => {
  await page.clock.install({ time: toInstant(NOW) });
  await page.goto('/sign-in');
  await submitSignIn(page, await createMember());
  await expect(getButton(page, 'Start workout')).toBeVisible();
  await page.reload();

  await expect(getButton(page, 'Start workout')).toBeVisible();
});

test('sign-out persists across a restart', async ({ page }) => {
  await signIn(page, await createMember());
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Get started')).toBeVisible();
  await page.goto('/');

  await expect(getButton(page, 'Get started')).toBeVisible();
});
