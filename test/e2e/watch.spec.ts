import { createMember, TODAY } from '@/test/support/members';

import { expectPointsToday, getButton, getSwitch, getText, openDevPanel, signIn } from './support/app';
import { expect, test } from './support/fixtures';

test('a run logged with sync off counts once with its watch record, and the server stores her answer', async ({
  page,
}) => {
  const member = await createMember();
  await member.sendAction({
    type: 'logActivity',
    date: TODAY,
    logId: 'run',
    title: 'Run',
    minutes: 45,
    startedAt: null,
  });
  await signIn(page, member);
  await openDevPanel(page);
  await page.getByRole('radio', { name: '45 min long' }).click();
  await getButton(page, 'Record a watch workout').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Settings').click();
  await getSwitch(page, 'Health Connect sync').click();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Was this one workout?')).toBeVisible();
  await expectPointsToday(page, 45);
  await getButton(page, 'Yes, the same one').click();

  await expect(getText(page, 'Was this one workout?')).toBeHidden();
  await expect
    .poll(() => member.readDay())
    .toMatchObject({ points: 45, workoutLogs: [{ id: 'run', mergedRecordIds: [expect.any(String)] }] });
});
