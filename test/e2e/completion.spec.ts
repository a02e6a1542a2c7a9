import { workouts } from '@/content/workouts';
import { createMember, TODAY } from '@/test/support/members';

import { expectPointsToday, expectStreak, getButton, getText, signIn, skipToSummary } from './support/app';
import { expect, test } from './support/fixtures';

test(
  'finishing a 20-minute workout with effort 3 stores a log, adds 20 points and shows the first badge',
  { tag: '@acceptance-3' },
  async ({ page }) => {
    const member = await createMember();
    await signIn(page, member);
    await page.goto('/workouts/full-body-foundations');
    await getButton(page, 'Start workout').click();
    await skipToSummary(page);

    await expect(getText(page, 'New badge: First workout')).toBeVisible();
    await page.getByRole('radio', { name: /Just right/ }).click();
    await getButton(page, 'Done').click();

    await expectPointsToday(page, 20);
    await expectStreak(page, 1);
    await expect
      .poll(() => member.readDay())
      .toMatchObject({
        points: 20,
        workoutLogs: [{ workoutId: 'full-body-foundations', minutes: 20, effort: 3, source: 'app' }],
      });
    expect((await member.readSummary()).badges).toMatchObject([{ id: 'first-workout' }]);
  },
);

test(
  'a 30-minute workout on top of 195 points makes the day worth 200',
  { tag: '@acceptance-4' },
  async ({ page }) => {
    const member = await createMember();
    await member.sendAction({
      type: 'logActivity',
      date: TODAY,
      logId: 'hike',
      title: 'Hike',
      minutes: 195,
      startedAt: null,
    });
    await signIn(page, member);
    await expectPointsToday(page, 195);

    const workout = workouts.find(({ minutes, format }) => minutes === 30 && format === 'gif');
    await page.goto(`/workouts/${workout.id}`);
    await getButton(page, 'Start workout').click();
    await skipToSummary(page);
    await expect(page.getByLabel('+5 points')).toBeVisible();
    await getButton(page, 'Done').click();

    await expectPointsToday(page, 200);
    await expect.poll(async () => (await member.readDay()).points).toBe(200);
  },
);

test('a returning member starts today’s workout with one tap', async ({ page }) => {
  await signIn(page, await createMember());
  await page.reload();
  await expect(getButton(page, 'Start workout')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Start workout').click();

  await expect(getText(page, /Move 1 of/)).toBeVisible();
});
