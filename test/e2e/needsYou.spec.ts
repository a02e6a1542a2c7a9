import { refreshRosterEntry } from '@/functions/src/staff/roster';
import { createStaffFor } from '@/test/support/community';
import { createMember, NOW, toInstant } from '@/test/support/members';

import { createUniqueName, getButton, getText, signIn } from './support/app';
import { expect, test } from './support/fixtures';

test('a coach finds and messages an inactive member in three taps', async ({ page, secondPage }) => {
  const member = await createMember({ displayName: createUniqueName(), joinedAt: '2026-12-28T06:00' });
  const coach = await createStaffFor(member);
  await refreshRosterEntry(member.userId, toInstant(NOW));
  await signIn(page, coach);

  const row = getButton(page, new RegExp(`${member.name}.*Quiet for 9 days`));
  await row.click();
  await getButton(page, 'Send').click();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Needs you' })).toBeVisible();
  await expect(row).toHaveCount(0);

  await signIn(secondPage, member);
  await getButton(secondPage, 'Messages, 1 unread').click();
  await expect(getText(secondPage, /^Hi Member, just checking in/)).toBeVisible();
});
