import { connectMembers } from '@/test/support/community';
import { createMember } from '@/test/support/members';

import { getButton, getSheet, getText, openTab, signIn, skipToSummary } from './support/app';
import { expect, test } from './support/fixtures';

test('two connections train together, and both summaries say so', async ({ page, secondPage }) => {
  const [sender, recipient] = await Promise.all([
    createMember({ displayName: 'Sender' }),
    createMember({ displayName: 'Recipient' }),
  ]);
  await connectMembers(sender, recipient);
  await sender.sendAction({
    type: 'setFavourite',
    kind: 'workout',
    contentId: 'five-minute-wake-up',
    isFavourite: true,
  });
  await Promise.all([signIn(page, sender), signIn(secondPage, recipient)]);

  await openTab(page, 'Community');
  await page.getByRole('radio', { name: 'Connections' }).click();
  await getButton(page, 'Recipient Connected').click();
  await getButton(getSheet(page), 'Invite to a workout').click();
  await page.getByRole('radio', { name: 'Quick wake-up' }).click();
  await getButton(page, 'Send invitation').click();
  await getButton(page, 'Start together').click();
  await expect(getText(page, 'Recipient hasn’t started yet')).toBeVisible();

  await getButton(secondPage, 'I’m in').click();
  await getButton(secondPage, /^Messages/).click();
  await getButton(secondPage, /^Sender/).click();
  await getButton(secondPage, 'Start together').click();
  await expect(getText(secondPage, 'Sender is training')).toBeVisible();
  await expect(getText(page, 'Recipient is training')).toBeVisible();

  await skipToSummary(page);
  await expect(getText(secondPage, 'Sender has finished')).toBeVisible();
  await skipToSummary(secondPage);

  await expect(getText(secondPage, 'You and Sender did it together')).toBeVisible();
  await expect(getText(page, 'Recipient has finished')).toBeVisible();
  await expect(getText(page, 'You and Recipient did it together')).toBeVisible();

  // She began in the thread, which is outside the member stack.
  await getButton(secondPage, 'Done').click();
  await expect(secondPage.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  await expect(secondPage.getByRole('tablist', { includeHidden: true })).toHaveCount(1);
});
