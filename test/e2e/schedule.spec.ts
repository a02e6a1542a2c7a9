import { workouts } from '@/content/workouts';
import { createMember } from '@/test/support/members';

import { getButton, getSheet, getText, signIn } from './support/app';
import { expect, test } from './support/fixtures';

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
    const mainWorkoutRows = rows.filter({ hasNotText: /Add-on|Optional/ });
    await expect(mainWorkoutRows).toHaveCount(enrollment.plannedWorkoutCount);
    const titles = (await rows.allInnerTexts()).map((text) => text.split('\n')[0]);
    expect(
      titles.filter((title) => !workouts.find((workout) => workout.title === title).pregnancySafe),
    ).toEqual([]);
  },
);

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
  await expect(getText(page, 'None yet today')).toBeVisible();
  for (let month = 0; month < 5; month += 1) await getButton(page, 'Previous month').click();
  await getButton(page, 'Monday 31 August, done').click();

  await expect(getText(page, 'Lake swim')).toBeVisible();
});
