import { expect } from '@playwright/test';

import { NOW, toInstant } from '@/test/support/members';

import { seedSignedInUser } from './seedStorage';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' });
}

/** Screens further down the stack stay in the page, hidden. */
export function getText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getTick(scope, name) {
  return scope.getByRole('checkbox', { name, exact: true });
}

export function getSheet(page) {
  return page.getByRole('dialog');
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

/** Sets the device's clock to the local time `now`, from where it keeps running, and launches signed in. */
export async function signIn(page, account, now = NOW) {
  await account.markBadgesAnnounced?.();
  await seedSignedInUser(page, account);
  await page.clock.install({ time: toInstant(now) });
  await page.goto('/');
  await expect(page.getByRole('tablist')).toBeAttached();
}

export async function expectPointsToday(page, points) {
  await expect(page.getByLabel(`${points} points today`, { exact: true })).toBeVisible();
}

export async function expectStreak(page, dayCount) {
  await expect(
    page.getByLabel(`${dayCount} day streak`, { exact: true }).filter({ visible: true }),
  ).toBeVisible();
}

async function skipAllMoves(page) {
  const progressText = await getText(page, /Move \d+ of \d+/).textContent();
  const moveCount = Number(/of (\d+)/.exec(progressText)[1]);
  await getButton(page, 'Pause').click();
  const lastMove = getText(page, `Move ${moveCount} of ${moveCount}`);
  while (!(await lastMove.isVisible())) await getButton(page, 'Next move').click();
  await getButton(page, 'Next move').click();
}

/** Skips every move, and says that she did the whole workout. */
export async function skipToSummary(page) {
  await skipAllMoves(page);
  await getButton(page, 'I did it all').click();
  await expect(page.getByRole('heading', { name: 'Well done' })).toBeVisible();
}

export function findItem(day, type) {
  return day.items.find((item) => item.type === type);
}

export function getSwitch(page, name) {
  return page.getByRole('switch', { name });
}

/** Waits for her reminders too, since the panel grows when they are listed. */
export async function openDevPanel(page) {
  await getButton(page, 'Open the dev panel').click();
  await expect(getSheet(page)).toContainText(/Scheduled reminders: [1-9]/);
}

export async function toggleStandIn(page, name) {
  await openDevPanel(page);
  await getSwitch(page, name).click();
  await getButton(page, 'Close').click();
}

export async function choosePhoto(page, file = 'assets/logo.png') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose a photo').click(),
  ]);
  await chooser.setFiles(file);
}

export async function expectPhoto(page) {
  await expect(getButton(page, 'Photo').locator('img')).toHaveJSProperty('naturalWidth', 480);
}

/** Tests share one leaderboard and one coach team, so they find their own members by name. */
export function createUniqueName() {
  return `Member ${crypto.randomUUID().slice(0, 8)}`;
}
