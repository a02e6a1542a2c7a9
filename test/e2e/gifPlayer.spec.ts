import { createMember } from '@/test/support/members';

import {
  expectPointsToday,
  findItem,
  getButton,
  getText,
  getTick,
  openDevPanel,
  signIn,
} from './support/app';
import { expect, test } from './support/fixtures';
import { goOffline } from './support/network';

async function openWorkout(page) {
  await signIn(page, await createMember());
  await page.goto('/workouts/five-minute-wake-up');
}

async function startWorkout(page) {
  await getButton(page, 'Start workout').click();
  await expect(getText(page, /Move 1 of/)).toBeVisible();
}

/** Advances the clock in steps that are short enough to count as time in the player. */
async function trainFor(page, seconds) {
  await getButton(page, 'Pause').click();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await getButton(page, 'Play').click();
  for (let elapsed = 0; elapsed < seconds; elapsed += 3) await page.clock.fastForward(3_000);
  await page.clock.resume();
}

test('a saved GIF workout plays to its end offline, untouched', async ({ page }) => {
  await openWorkout(page);
  await getButton(page, 'Save for offline').click();
  await expect(getText(page, 'Ready offline')).toBeVisible();
  await goOffline(page);
  await page.reload();
  await startWorkout(page);
  await expect(page.getByRole('img', { name: /./ })).toHaveJSProperty('naturalWidth', 480);

  await trainFor(page, 333);
  await expect(page.getByRole('heading', { name: 'Well done' })).toBeVisible();
  await getButton(page, 'Done').click();
  await expectPointsToday(page, 5);
});

test('a workout waits for her while a reminder’s screen covers it', async ({ page }) => {
  await openWorkout(page);
  await startWorkout(page);
  await openDevPanel(page);
  await getButton(page, /, 8:00\sAM.*Fire now/)
    .first()
    .click();
  await getButton(page.getByRole('alert'), /^Today’s workout is ready/).click();
  await expect(getButton(page, 'Start workout')).toBeVisible();
  for (let elapsed = 0; elapsed < 60; elapsed += 3) await page.clock.fastForward(3_000);
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Play')).toBeVisible();
  await expect(getText(page, /Move 1 of/)).toBeVisible();
});

test('an unfinished workout that has become unsafe shows its warning before it resumes', async ({ page }) => {
  const member = await createMember();
  await signIn(page, member);
  await page.goto('/workouts/core-basics');
  await startWorkout(page);
  await member.sendAction({
    type: 'updateProfile',
    changes: { pregnancyStatus: 'pregnant', hasSeenSafetyAdvice: true },
  });
  await page.goto('/');
  await expect(getTick(page, findItem(await member.readDay(), 'workout').title)).toBeVisible();
  await getButton(page, 'Resume workout').click();

  await expect(getText(page, 'Not for pregnancy')).toBeVisible();
});

test('the GIFs of today’s workout are cached without her asking', async ({ page }) => {
  const member = await createMember();
  await signIn(page, member);
  await page.getByRole('button', { name: findItem(await member.readDay(), 'workout').title }).click();

  await expect(getText(page, /^Ready offline/)).toBeVisible();
});
