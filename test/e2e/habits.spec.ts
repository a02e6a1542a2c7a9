import { TAB_BAR_MARGIN } from '@/constants/layout';
import { createMember, TODAY } from '@/test/support/members';

import { findItem, getButton, getText, getTick, signIn } from './support/app';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';

test('a badge earned offline is announced at once, and not again after a restart or on a second device', async ({
  page,
  secondPage,
}) => {
  const member = await createMember();
  const { title } = findItem(await member.readDay(), 'workout');
  await Promise.all([signIn(page, member), signIn(secondPage, member)]);
  await goOffline(page);
  await getTick(page, title).click();
  await expect(getText(page, 'New badge: First workout')).toBeVisible();

  await page.reload();
  await goOnline(page);
  await expect(getTick(secondPage, title)).toBeChecked();
  expect(await Promise.all([page, secondPage].map((device) => getText(device, /New badge/).count()))).toEqual(
    [0, 0],
  );
  await secondPage.goto('/badges');
  await getButton(secondPage, /^First workout/).click();
  await expect(getText(secondPage, 'Earned 6 Jan 2027')).toBeVisible();
});

test('a badge’s toast is fully in view, overlaps nothing and leaves the tab bar in place', async ({
  page,
}) => {
  const member = await createMember();
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await signIn(page, member);
  const tabBarBox = await page.getByRole('tablist').boundingBox();
  await getTick(page, findItem(await member.readDay(), 'workout').title).click();

  const toast = getButton(page, /^New badge: First workout/);
  await expect(toast).toBeInViewport({ ratio: 1 });
  const { y: toastTop, height: toastHeight } = await toast.boundingBox();
  expect(await page.getByRole('tablist').boundingBox()).toEqual(tabBarBox);
  expect(toastTop + toastHeight).toBeLessThan(tabBarBox.y);
  await expect
    .poll(() => page.getByRole('main').boundingBox())
    .toMatchObject({ y: 0, height: toastTop - TAB_BAR_MARGIN });
});

/** Advances by the minute, so that reminders are planned after start-up and before they are due. */
async function advanceHalfAnHour(page) {
  for (let minute = 0; minute < 30; minute += 1) await page.clock.fastForward('01:00');
}

test('a class reminder names the day’s workout and opens it', async ({ page }) => {
  const member = await createMember({ reminderTime: '12:30' });
  const { title, refId } = findItem(await member.readDay(), 'workout');
  await signIn(page, member);
  await advanceHalfAnHour(page);
  await getButton(page, `Today’s workout is ready ${title}`).click();

  await expect(page).toHaveURL(`/workouts/${refId}`);
});

test('a class reminder stays silent once the workout is done', async ({ page }) => {
  const member = await createMember({ reminderTime: '19:00' });
  await signIn(page, member, `${TODAY}T18:30`);
  await getTick(page, findItem(await member.readDay(), 'workout').title).click();
  await getButton(page, /^New badge/).click();
  await getButton(page, 'Continue').click();
  await advanceHalfAnHour(page);

  // Toasts queue, so the class reminder would be on screen ahead of the habit reminder of the same minute.
  expect(await page.getByRole('alert').textContent()).toContain('Two minutes still counts');
});
