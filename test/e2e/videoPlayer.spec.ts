import { workouts } from '@/content/workouts';
import { createMember } from '@/test/support/members';

import { expectPointsToday, getButton, getSheet, getText, signIn } from './support/app';
import { expect, test } from './support/fixtures';
import { goOffline } from './support/network';

const workout = workouts.find(
  ({ format, minutes, isMasterClass }) => format === 'video' && minutes <= 8 && !isMasterClass,
);

async function openWorkout(page) {
  await signIn(page, await createMember());
  await page.goto(`/workouts/${workout.id}`);
}

function readVideoSeconds(page) {
  return page.locator('video').evaluate((video) => video.currentTime);
}

async function expectVideoToAdvance(page) {
  const startSeconds = await readVideoSeconds(page);
  await expect.poll(() => readVideoSeconds(page)).toBeGreaterThan(startSeconds + 0.5);
}

test('a video plays, seeks and finishes on its own clock', async ({ page }) => {
  await openWorkout(page);
  await getButton(page, 'Start workout').click();
  await expectVideoToAdvance(page);

  await page.getByRole('slider').click();
  await expect.poll(() => readVideoSeconds(page)).toBeGreaterThan(workout.minutes * 60 * 0.4);
  await page.locator('video').evaluate((video) => (video.currentTime = video.duration - 2));
  await getButton(page, 'I did it all').click();
  await getButton(page, 'Done').click();
  await expectPointsToday(page, workout.minutes);
});

test('Pause pauses the video element, and Play resumes it', async ({ page }) => {
  await openWorkout(page);
  await getButton(page, 'Start workout').click();
  await expectVideoToAdvance(page);

  await getButton(page, 'Pause').click();
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
  await getButton(page, 'Play').click();
  await expectVideoToAdvance(page);
});

test('a video resumes at its chapter after a restart', async ({ page }) => {
  await openWorkout(page);
  await getButton(page, 'Start workout').click();
  await expectVideoToAdvance(page);
  await getButton(page, 'Chapters').click();
  await getButton(getSheet(page), /\d:\d\d/)
    .nth(3)
    .click();
  await expect(getText(page, /Move 4 of/)).toBeVisible();

  await page.goto('/');
  await getButton(page, 'Resume workout').click();
  await expect.poll(() => readVideoSeconds(page)).toBeGreaterThan(60);
  await expect(getText(page, /Move 4 of/)).toBeVisible();
});

test('a video goes full screen', async ({ page }) => {
  await openWorkout(page);
  await getButton(page, 'Start workout').click();
  await getButton(page, 'Full screen').click();

  await expect.poll(() => page.evaluate(() => document.fullscreenElement?.tagName)).toBe('VIDEO');
});

test('offline, a video shows the notice and offers its cached GIFs', async ({ page }) => {
  await openWorkout(page);
  await getButton(page, 'Save as GIFs for offline').click();
  await expect(getText(page, 'Ready offline as GIFs')).toBeVisible();
  await goOffline(page);
  await getButton(page, 'Start workout').click();
  await expect(page.getByRole('alert')).toContainText('Video needs a connection');
  await getButton(page, 'Do it with GIFs').click();

  await expect(page.getByRole('img', { name: /./ })).toHaveJSProperty('naturalWidth', 480);
});

test('a video that fails to load offers a retry', async ({ page }) => {
  await openWorkout(page);
  await page.route('**/videos/**', (route) => route.abort());
  await getButton(page, 'Start workout').click();
  await expect(page.getByRole('alert')).toContainText('couldn’t be loaded');
  await page.unroute('**/videos/**');
  await getButton(page, 'Try again').click();

  await expectVideoToAdvance(page);
});
