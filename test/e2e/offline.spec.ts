import { createMember } from '@/test/support/members';
import { submitSignIn } from '@/test/support/signInForm';

import { expectPointsToday, findItem, getButton, getSheet, getText, getTick, signIn } from './support/app';
import { expect, test } from './support/fixtures';
import { blockBackend, goOffline, goOnline, unblockBackend } from './support/network';

async function signInWithHabit(page) {
  const member = await createMember();
  await signIn(page, member);
  return { member, habitTitle: findItem(await member.readDay(), 'habit').title };
}

test(
  'a habit ticked in airplane mode survives a restart, syncs, and appears on a second device',
  { tag: '@acceptance-5' },
  async ({ page, secondPage }) => {
    const { member, habitTitle } = await signInWithHabit(page);
    await signIn(secondPage, member);

    await goOffline(page);
    await getTick(page, habitTitle).click();
    await page.reload();
    await expect(getTick(page, habitTitle)).toBeChecked();
    await expect(getTick(secondPage, habitTitle)).not.toBeChecked();

    await goOnline(page);
    await expect(getTick(secondPage, habitTitle)).toBeChecked();
    await expectPointsToday(secondPage, 2);
    await expectPointsToday(page, 2);
  },
);

const SYNC_URL = '**/syncActions';

function countOutboxEntries(page) {
  return page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('/outbox/')).length);
}

test('a reply lost after the commit counts the workout once', async ({ page }) => {
  const member = await createMember();
  await signIn(page, member);
  await page.route(SYNC_URL, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getTick(page, findItem(await member.readDay(), 'workout').title).click();

  await page.waitForResponse(SYNC_URL);
  await expect.poll(() => countOutboxEntries(page)).toBe(0);
  expect((await member.readDay()).workoutLogs).toHaveLength(1);
});

test('killing the app in the middle of a flush loses and doubles nothing', async ({ page }) => {
  const { member, habitTitle } = await signInWithHabit(page);
  await page.route(SYNC_URL, (route) => route.fetch(), { times: 1 });
  await getTick(page, findItem(await member.readDay(), 'meditation').title).click();
  await expect.poll(async () => (await member.readDay()).points).toBe(5);
  await getTick(page, habitTitle).click();
  await page.reload();

  await expectPointsToday(page, 7);
  await expect.poll(() => countOutboxEntries(page)).toBe(0);
  expect((await member.readDay()).points).toBe(7);
});

test('a damaged mirror is rebuilt, and the outbox is still sent', async ({ page }) => {
  const { member, habitTitle } = await signInWithHabit(page);
  await blockBackend(page);
  await page.reload();
  await getTick(page, habitTitle).click();
  await page.evaluate(
    (key) => localStorage.setItem(key, localStorage.getItem(key).slice(0, 500)),
    `user/${member.userId}/mirror`,
  );
  await page.reload();
  await unblockBackend(page);

  await expect(getTick(page, habitTitle)).toBeChecked();
  await expect.poll(async () => (await member.readDay()).points).toBe(2);
});

test('signing out with unsent actions warns her, and the next account sees none of them', async ({
  page,
}) => {
  const { habitTitle } = await signInWithHabit(page);
  const nextMember = await createMember();
  await blockBackend(page);
  await getTick(page, habitTitle).click();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await expect(getText(page, '1 change is only on this phone')).toBeVisible();
  await getButton(page, 'Sign out anyway').click();

  await getButton(page, 'I already have an account').click();
  await unblockBackend(page);
  await submitSignIn(page, nextMember);
  await getTick(page, findItem(await nextMember.readDay(), 'meditation').title).click();
  await expectPointsToday(page, 5);
  await expect.poll(async () => (await nextMember.readDay()).points).toBe(5);
});

test('a tick made with the date two days fast is kept, explained, and synced later', async ({ page }) => {
  const { member, habitTitle } = await signInWithHabit(page);
  await member.setServerTime('2027-01-04T12:00');
  await getTick(page, habitTitle).click();

  await getButton(page, /1 change can’t sync yet/).click();
  await expect(getSheet(page)).toContainText('Your phone’s date was set ahead');

  await member.setServerTime('2027-01-06T12:00');
  await page.reload();
  await expect.poll(async () => (await member.readDay()).points).toBe(2);
});

test('with storage full, a form stays open and says why it was not saved', async ({
  page,
  consoleErrors,
}) => {
  await signIn(page, await createMember());
  await getButton(page, /^Log an activity/).click();
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = (key, value) => {
      if (value.includes('logActivity')) throw new Error('Quota exceeded');
      setItem.call(localStorage, key, value);
    };
  });
  await getButton(page, 'Save').click();

  await expect(getSheet(page).getByRole('alert')).toContainText('Free up some space');
  expect(consoleErrors.splice(0)).toEqual([expect.stringContaining('Quota exceeded')]);
});
