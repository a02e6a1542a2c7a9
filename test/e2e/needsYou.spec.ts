import { refreshRosterEntry } from '@/functions/src/staff/roster';
import { createStaffFor } from '@/test/support/community';
import { createMember, NOW, toInstant } from '@/test/support/members';

import { getButton, getText, signIn } from './support/app';
import { expect, test } from './support/fixtures';

test('a coach finds and messages an inactive member in three taps', async ({ page, secondPage }) => {
  const member = await createMember({ joinedAt: '2026-12-28T06:00' });
  const coach = await createStaffFor(member);
  await refreshRosterEntry(member.userId, toInstant(NOW));
  await signIn(page, coach);

  await getButton(page, /Test Member.*Quiet for 9 days/).click();
  await getButton(page, 'Send').click();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'You’re all caught up')).toBeVisible();

  await signIn(secondPage, member);
  await getButton(secondPage, 'Messages, 1 unread').click();
  await expect(getText(secondPage, /^Hi Test, just checking in/)).toBeVisible();
});
