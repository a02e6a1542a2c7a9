import { workouts } from '@/content/workouts';
import { createMember, TODAY } from '@/test/support/members';

import {
  expectPointsToday,
  expectStreak,
  findItem,
  getButton,
  getText,
  getTick,
  signIn,
  skipAllMoves,
  skipToSummary,
} from './support/app';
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

test('a missed workout played from Program counts today, also after a restart before she answers', async ({
  page,
}) => {
  const member = await createMember({ joinedAt: '2027-01-05T08:00' });
  const { id: itemId } = findItem(await member.readDay('2027-01-05'), 'workout');
  await member.sendAction(
    { type: 'swapWorkout', date: '2027-01-05', itemId, workoutId: 'five-minute-wake-up' },
    '2027-01-05T09:00',
  );
  await signIn(page, member);
  await getButton(page, /^Program/).click();
  await getButton(page, /Yesterday/).click();
  await getButton(page, 'Start workout').click();
  await skipAllMoves(page);
  await expect(getButton(page, 'I did it all')).toBeVisible();
  await page.goto('/');
  await expectPointsToday(page, 0);
  await getButton(page, 'Log it').click();
  await getButton(page, 'I did it all').click();

  await expectPointsToday(page, 5);
  await expect(getButton(page, 'Do it today')).toBeHidden();
  await expect
    .poll(async () => (await member.readSummary()).enrollment.completedWorkouts)
    .toEqual([{ id: itemId, date: TODAY }]);
});

test('a returning member starts today’s workout with one tap', async ({ page }) => {
  await signIn(page, await createMember());
  await page.reload();
  await expect(getButton(page, 'Start workout')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Start workout').click();

  await expect(getText(page, /Move 1 of/)).toBeVisible();
});

for (const [type, expectedPoints] of [
  ['meal', 0],
  ['meditation', 5],
  ['habit', 2],
]) {
  test(`ticking a ${type} earns ${expectedPoints} points and starts the streak`, async ({ page }) => {
    const member = await createMember();
    await signIn(page, member);
    await getTick(page, findItem(await member.readDay(), type).title).click();

    await expectStreak(page, 1);
    await expectPointsToday(page, expectedPoints);
  });
}
