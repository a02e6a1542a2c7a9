import { randomUUID } from 'node:crypto';

import { backend } from '@/test/support/backend';
import { getConsentCheckbox } from '@/test/support/signInForm';
import { RELEASE_WEB_PORT, TEST_PORTS, USES_DEV_STACK } from '@/test/support/testStack';

import { getButton, getField, getText, skipToSummary } from './support/app';
import { expect, test } from './support/fixtures';

test.skip(USES_DEV_STACK, 'The dev stack does not serve the release entry.');
test.use({ baseURL: `http://localhost:${RELEASE_WEB_PORT}` });

/** Sends the release build's Firebase traffic to the emulators from outside, since the build has no such setting. */
async function redirectToEmulators(context) {
  const emulatorHosts = {
    firestore: `localhost:${TEST_PORTS.firestore}`,
    functions: `localhost:${TEST_PORTS.functions}`,
  };
  await context.addInitScript(
    (hosts) => (globalThis.__FIREBASE_DEFAULTS__ = { emulatorHosts: hosts }),
    emulatorHosts,
  );
  await context.route(/^https:/, async (route) => {
    const request = route.request();
    const emulatorUrl = request.url().replace('https://', `http://127.0.0.1:${TEST_PORTS.auth}/`);
    const response = await context.request.post(emulatorUrl, {
      headers: request.headers(),
      data: request.postData(),
    });
    await route.fulfill({ response });
  });
}

/** Her account must not be created during the catalogue's download. See "Emulator faults" in docs/development.md. */
async function holdSyncUntilCatalogIsStored(page) {
  await page.route(
    '**/syncActions',
    async (route) => {
      await page.waitForFunction(() => localStorage.getItem('catalog/index'));
      await route.continue();
    },
    { times: 1 },
  );
}

test('the release build signs up and finishes a workout with no stand-in', async ({ page, context }) => {
  const email = `${randomUUID()}@example.com`;
  await redirectToEmulators(context);
  await holdSyncUntilCatalogIsStored(page);
  await page.goto('/sign-up');
  await getField(page, 'Your name').fill('Zoë');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(randomUUID());
  await getConsentCheckbox(page).click();
  await getButton(page, 'Create account').click();
  await page.getByRole('checkbox', { name: /Endurance/ }).click();
  for (const label of ['Continue', 'Continue', 'Continue', 'Build my plan', 'Settings'])
    await getButton(page, label).click();
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await expect(getText(page, /Reminders|Health Connect|Membership|photo/)).toHaveCount(0);

  await page.goto('/workouts/five-minute-wake-up');
  await getButton(page, 'Start workout').click();
  await skipToSummary(page);

  const { uid } = await backend.auth.getUserByEmail(email);
  await expect
    .poll(async () => (await backend.firestore.doc(`leaderboard/${uid}`).get()).get('allTimePoints'))
    .toBe(5);
});
