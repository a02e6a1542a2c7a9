import { backend } from '@/test/support/backend';
import { createStaff } from '@/test/support/community';
import { createMember } from '@/test/support/members';
import { submitSignIn } from '@/test/support/signInForm';

import {
  findItem,
  getButton,
  getField,
  getSheet,
  getSwitch,
  getText,
  getTick,
  openDevPanel,
  signIn,
  toggleStandIn,
} from './support/app';
import { expect, test } from './support/fixtures';

async function openSettings(page) {
  const member = await createMember();
  await signIn(page, member);
  await getButton(page, 'Settings').click();
  return member;
}

async function submitDeletion(page, password) {
  await getButton(page, 'Delete account').click();
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Delete my account').click();
}

test(
  'with health permission refused, the sync toggle is off and help is shown',
  { tag: '@acceptance-7' },
  async ({ page }) => {
    await openSettings(page);
    await toggleStandIn(page, 'Refuse health permission');
    await getSwitch(page, 'Health Connect sync').click();

    await expect(getText(page, /isn’t allowed to read your workouts. To allow it, open/)).toBeVisible();
    await expect(getSwitch(page, 'Health Connect sync')).not.toBeChecked();
  },
);

test(
  'after she deletes her account, nothing of hers is on the phone and sign-in says "Account not found"',
  { tag: '@acceptance-12' },
  async ({ page }) => {
    const member = await openSettings(page);
    await Promise.all([page.waitForResponse('**/deleteAccount'), submitDeletion(page, member.password)]);
    await getButton(page, 'I already have an account').click();
    await submitSignIn(page, member);

    await expect(page.getByRole('alert')).toContainText('Account not found');
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.userId);
  },
);

test('deleting her account elsewhere signs this phone out and removes what it had not sent', async ({
  page,
}) => {
  const member = await createMember();
  const { title } = findItem(await member.readDay(), 'habit');
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await signIn(page, member);
  await page.route('**/syncActions', (route) => route.abort());
  await getTick(page, title).click();
  await expect.poll(readStorage).toContain('unsent/outbox');
  await backend.callFunction(member, 'deleteAccount', {});
  await page.unroute('**/syncActions');

  await expect(getButton(page, 'I already have an account')).toBeVisible();
  await expect.poll(readStorage).not.toContain(member.userId);
});

test('deleting her account elsewhere signs out a phone that has nothing to send', async ({ page }) => {
  const member = await openSettings(page);
  // Her reminders are listed only after the launch's background work has started.
  await openDevPanel(page);
  await getButton(page, 'Close').click();
  await backend.callFunction(member, 'deleteAccount', {});

  await expect(getButton(page, 'I already have an account')).toBeVisible();
});

test('a wrong password deletes nothing', async ({ page }) => {
  const { userId } = await openSettings(page);
  await submitDeletion(page, 'not her password');

  await expect(page.getByRole('alert')).toHaveText('That password is wrong.');
  expect((await backend.auth.getUser(userId)).disabled).toBe(false);
});

test('a link to account deletion takes a coach to her inbox', async ({ page }) => {
  await signIn(page, await createStaff());
  await page.goto('/delete-account');

  await expect(page.getByRole('heading', { name: 'Needs you' })).toBeVisible();
});

test('with notifications refused, both reminder toggles are off and help is shown', async ({ page }) => {
  await openSettings(page);
  await toggleStandIn(page, 'Refuse notifications');
  await page.reload();
  await getButton(page, 'Reminders Off').click();

  await expect(page.getByRole('alert')).toContainText('Notifications are off for Daylily');
  await expect(page.getByRole('switch', { name: /reminders/, checked: false })).toHaveCount(2);
});

test('signing out clears her reminders', async ({ page }) => {
  await openSettings(page);
  await openDevPanel(page);
  await getButton(page, 'Close').click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Open the dev panel').click();

  await expect(getSheet(page)).toContainText('Scheduled reminders: 0');
});
