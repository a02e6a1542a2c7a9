import { workouts } from '@/content/workouts';
import { createTickAction } from '@/domain/actions/payloads';
import { createMember, TODAY } from '@/test/support/members';

import {
  expectPointsToday,
  expectStreak,
  findItem,
  getButton,
  getField,
  getSheet,
  getText,
  getTick,
  signIn,
} from './support/app';
import { expect, test } from './support/fixtures';
import { blockBackend, unblockBackend } from './support/network';

/** Signs in, then restarts the app with the backend unreachable from launch. */
async function launchWithoutBackend(page, member) {
  await signIn(page, member);
  await blockBackend(page);
  await page.reload();
}

async function readWorkout(member, date = TODAY) {
  const item = findItem(await member.readDay(date), 'workout');
  return workouts.find((workout) => workout.id === item?.refId);
}

test(
  'every workout in a pregnant member’s program is pregnancy-safe',
  { tag: '@acceptance-2' },
  async ({ page }) => {
    const member = await createMember({
      pregnancyStatus: 'pregnant',
      level: 'advanced',
      goals: ['loseWeight'],
      minutesPerDay: 60,
    });
    const { enrollment } = await member.readSummary();
    await signIn(page, member);
    await expect(getSheet(page)).toContainText('Fewer movements from your baby');
    await getButton(page, 'I understand').click();
    await getButton(page, /^Program/).click();
    for (let week = 2; week <= enrollment.weeks; week += 1)
      await getButton(page, new RegExp(`^Week ${week} `)).click();

    const rows = getButton(page, /· \d+ min/);
    await expect(rows).toHaveCount(enrollment.plannedWorkoutCount);
    const titles = (await rows.allInnerTexts()).map((text) => text.split('\n')[0]);
    expect(
      titles.filter((title) => !workouts.find((workout) => workout.title === title).pregnancySafe),
    ).toEqual([]);
  },
);

test('offline, "Short on time" swaps in a workout of 10 minutes or less in 2 taps', async ({ page }) => {
  const member = await createMember({ minutesPerDay: 45 });
  await launchWithoutBackend(page, member);
  await getButton(page, 'Short on time').click();
  await getButton(getSheet(page), /min/).first().click();

  await expect(getText(page, /^([5-9]|10) min · .* equipment/)).toHaveCount(1);
  await expect(page.getByRole('status')).toContainText('1 change is saved on this phone');
  await unblockBackend(page);
  await page.reload();
  await expect.poll(async () => (await readWorkout(member)).minutes).toBeLessThanOrEqual(10);
});

test('offline, she swaps for a gym workout in 3 taps', async ({ page }) => {
  await launchWithoutBackend(page, await createMember());
  await getButton(page, 'Swap').click();
  await page.getByRole('radio', { name: 'Gym' }).click();
  await getButton(getSheet(page), /Dumbbells/)
    .first()
    .click();

  await expect(getSheet(page)).toBeHidden();
  await expect(getText(page, /min · .*Dumbbells/)).toBeVisible();
});

test('offline, she moves a workout to tomorrow in 2 taps, and the program shows it', async ({ page }) => {
  const member = await createMember();
  const { title } = await readWorkout(member);
  await launchWithoutBackend(page, member);
  await getButton(page, 'Move').click();
  await getButton(page, /^Tomorrow/).click();

  await expect(getText(page, 'Rest day')).toBeVisible();
  await getButton(page, /^Program/).click();
  await expect(getButton(page, new RegExp(`${title} Tomorrow`))).toBeVisible();
});

test('offline, she picks up a missed workout in 1 tap', async ({ page }) => {
  const member = await createMember({ joinedAt: '2027-01-05T08:00' });
  await launchWithoutBackend(page, member);
  await getButton(page, 'Do it today').click();

  await expect(
    page.getByRole('heading', { name: (await readWorkout(member, '2027-01-05')).title }),
  ).toBeVisible();
});

test('offline, a pause keeps her streak until she resumes', async ({ page }) => {
  const member = await createMember();
  await member.sendAction(createTickAction(TODAY, findItem(await member.readDay(), 'meal'), true));
  await launchWithoutBackend(page, member);
  await getButton(page, /^Pause my plan/).click();
  await getButton(page, 'Pause').click();
  await expect(getText(page, 'Your plan is paused')).toBeVisible();

  await page.clock.fastForward(4 * 24 * 3_600_000);
  await expect(page.getByRole('radio', { name: /^Sunday 10 January/ })).toBeChecked();
  await getButton(page, 'Resume my plan').click();
  await expect(getButton(page, 'Start workout')).toBeVisible();
  await expectStreak(page, 1);
});

test('she ticks a habit 7 days back in 3 taps, and cannot go back further', async ({ page }) => {
  const member = await createMember({ joinedAt: '2026-12-21T08:00' });
  await signIn(page, member);
  await getButton(page, 'Previous week').click();
  await page.getByRole('radio', { name: /^Wednesday 30 December/ }).click();
  await getTick(page, findItem(await member.readDay('2026-12-30'), 'habit').title).click();

  await expect(page.getByRole('radio', { name: /^Tuesday 29 December/ })).toBeDisabled();
  await expect.poll(async () => (await member.readDay('2026-12-30')).points).toBe(2);
});

test('offline, she logs a walk, corrects it and removes it', async ({ page }) => {
  await launchWithoutBackend(page, await createMember());
  await getButton(page, /^Log an activity/).click();
  await getButton(page, 'Save').click();
  await expectPointsToday(page, 30);

  await getButton(page, /^Walk 30 min/).click();
  await getField(page, 'Minutes').fill(' 45 min');
  await getButton(page, 'Save').click();
  await expectPointsToday(page, 45);

  await getButton(page, /^Walk 45 min/).click();
  await getButton(page, 'Remove log').click();
  await getButton(page, 'Remove').click();
  await expectPointsToday(page, 0);
});

test('unticking a played workout asks before removing its log', async ({ page }) => {
  const member = await createMember();
  const { id, title, minutes } = await readWorkout(member);
  await member.sendAction({ type: 'finishWorkout', logId: 'log', workoutId: id, minutes });
  await signIn(page, member);
  await getTick(page, title).click();
  await expect(getSheet(page)).toContainText('Unticking removes that log');
  await getButton(page, 'Remove').click();

  await expectPointsToday(page, 0);
});

test('after two ratings of 5, she is told why and can take an easier week', async ({ page }) => {
  const member = await createMember({ minutesPerDay: 30 });
  for (const logId of ['first', 'second']) {
    await member.sendAction({ type: 'finishWorkout', logId, workoutId: 'five-minute-wake-up', minutes: 5 });
    await member.sendAction({ type: 'rateEffort', date: TODAY, logId, effort: 5 });
  }
  const { title } = await readWorkout(member);
  await signIn(page, member);
  await expect(getText(page, 'You rated your last two workouts 5 out of 5')).toBeVisible();
  await getButton(page, 'Make this week easier').click();

  await expect(getButton(page, 'Start workout')).toBeVisible();
  await expect(page.getByRole('heading', { name: title })).toBeHidden();
});

test('the calendar behind her points opens a day from before the mirror’s window', async ({ page }) => {
  const member = await createMember({ joinedAt: '2026-08-31T08:00' });
  await member.sendAction(
    {
      type: 'logActivity',
      date: '2026-08-31',
      logId: 'swim',
      title: 'Lake swim',
      minutes: 25,
      startedAt: null,
    },
    '2026-08-31T09:00',
  );
  await member.sendAction({ type: 'openDay' });
  await signIn(page, member);
  await getButton(page, '0 points today').click();
  await expect(getText(page, '0 of 200')).toBeVisible();
  for (let month = 0; month < 5; month += 1) await getButton(page, 'Previous month').click();
  await getButton(page, 'Monday 31 August, done').click();

  await expect(getText(page, 'Lake swim')).toBeVisible();
});

test('after the last week, she sees what she achieved and starts the next program', async ({ page }) => {
  await signIn(page, await createMember({ joinedAt: '2026-10-01T08:00' }));
  await expect(getText(page, /You’ve reached the end of/)).toBeVisible();
  await getButton(page, /^Start /).click();

  await expect(getButton(page, /^Program · Week 1 of/)).toBeVisible();
});

test('Today turns over at her midnight while the app is open', async ({ page }) => {
  await signIn(page, await createMember(), `${TODAY}T23:55`);
  await page.clock.fastForward('06:00');

  await expect(page.getByRole('radio', { name: /^Thursday 7 January/ })).toBeChecked();
});
