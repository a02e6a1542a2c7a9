import { listDates } from '@/domain/dates';
import { backend } from '@/test/support/backend';
import { createAction, createMember, TODAY } from '@/test/support/members';

import {
  expectPointsToday,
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
import { goOffline, goOnline } from './support/network';

/** A member who ticked her first habit every day from joining to `lastDate`. */
async function createMemberWithRun(joinedDate, lastDate) {
  const member = await createMember({ joinedAt: `${joinedDate}T06:00` });
  const [habit] = (await member.readSummary()).habits;
  await backend.sendActions(
    member,
    listDates(joinedDate, lastDate).map((date) =>
      createAction({ type: 'tickHabit', date, habitId: habit.id, done: true }, `${date}T09:00`),
    ),
  );

  return { member, habit };
}

test('offline, she writes a habit and its plan, and Today shows its cue', async ({ page }) => {
  await signIn(page, await createMember());
  await goOffline(page);
  await getButton(page, 'See all habits').click();
  await getButton(page, 'Add a habit').click();
  await getButton(page, 'Write your own').click();
  await getField(page, 'Habit name').fill('Read <b>one</b> page');
  await getButton(page, 'Save').click();
  await getButton(page, 'Make a plan').click();
  await getField(page, 'After I…').fill('After I get into {{bed}}.');
  await getButton(page, 'Save').click();
  await page.goto('/');

  await expect(getButton(page, 'Read <b>one</b> page After I get into {{bed}}')).toBeVisible();
});

test('a curated habit that she adopts earns points from today', async ({ page }) => {
  await signIn(page, await createMember());
  await page.goto('/habits/add');
  await page.getByRole('radio', { name: 'Sleep' }).click();
  await getButton(page, /^Add /).first().click();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Back').click();

  await expectPointsToday(page, 2);
});

test('a miss dents a habit’s strength, a pause leaves it alone, and the calendar corrects the miss', async ({
  page,
}) => {
  const { member, habit } = await createMemberWithRun('2026-12-20', '2027-01-01');
  await member.sendAction({ type: 'setPaused', isPaused: true }, '2027-01-02T09:00');
  await member.sendAction({ type: 'setPaused', isPaused: false }, '2027-01-05T09:00');
  await signIn(page, member);
  await getButton(page, new RegExp(`^${habit.title}.*Two minutes counts today`)).click();
  await expect(getText(page, 'Rooted · 47% strong')).toBeVisible();

  await getButton(page, 'Tuesday 5 January').click();
  await expect(getText(page, 'Rooted · 53% strong')).toBeVisible();
});

test('after days away, she is welcomed back with the strength that she kept and one small step', async ({
  page,
}) => {
  const { member } = await createMemberWithRun('2026-12-21', '2027-01-02');
  await signIn(page, member);
  await expect(getButton(page, '43% habit strength kept')).toBeVisible();
  await getButton(page, 'I’ve done it').click();

  await expectStreak(page, 1);
});

test('the weekly review shows her week, takes its suggestion in a tap, and can be found again', async ({
  page,
}) => {
  const { member } = await createMemberWithRun('2026-12-28', '2027-01-05');
  await signIn(page, member);
  await getButton(page, 'Open my review').click();
  await expect(page.getByLabel('0 of 3 planned workouts')).toBeVisible();
  await expect(getText(page, '7 of 7 days · Sprouting · 31% strong')).toBeVisible();
  await getButton(page, 'Plan for 10 minutes a day').click();
  await expect.poll(async () => (await member.readSummary()).profile.minutesPerDay).toBe(10);

  await getButton(page, 'Back').click();
  await openTab(page, 'Progress');
  await getButton(page, 'Weekly reviews').click();
  await expect(getButton(page, /^28 Dec to 3 Jan 2027 0 min · 14 points/)).toBeVisible();
});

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
  await expect(getText(secondPage, 'Earned 6 Jan 2027')).toBeVisible();
});

test('badges earned together are announced one after another', async ({ page }) => {
  await signIn(page, await createMember());
  await getButton(page, /^Log an activity/).click();
  await getField(page, 'Minutes').fill('150');
  await getButton(page, 'Save').click();
  await getButton(page, /^New badge: First workout/).click();

  await expect(getButton(page, /^New badge: .*150 minutes/)).toBeVisible();
});

test('a badge’s toast slides fully into view when motion is not reduced', async ({ page }) => {
  const member = await createMember();
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await signIn(page, member);
  await getTick(page, findItem(await member.readDay(), 'workout').title).click();

  await expect(getButton(page, /^New badge: First workout/)).toBeInViewport({ ratio: 1 });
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
  await advanceHalfAnHour(page);

  // Toasts queue, so the class reminder would be on screen ahead of the habit reminder of the same minute.
  expect(await page.getByRole('alert').textContent()).toContain('Two minutes still counts');
});
