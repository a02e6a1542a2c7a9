import { createMember } from '@/test/support/members';

import {
  expectPointsToday,
  findItem,
  getButton,
  getText,
  getTick,
  signIn,
  submitSignIn,
} from './support/app';
import { expect, test } from './support/fixtures';
import { blockBackend, goOffline, goOnline, unblockBackend } from './support/network';

async function signInWithHabit(page) {
  const member = await createMember();
  await signIn(page, member);
  return { member, habitTitle: findItem(await member.readDay(), 'habit').title };
}

test(
  'a habit ticked in airplane mode survives a restart, syncs, and appears on a second device',
  { tag: '@acceptance-5' },
  async ({ page, secondPage }) => {
    const { member, habitTitle } = await signInWithHabit(page);
    await signIn(secondPage, member);

    await goOffline(page);
    await getTick(page, habitTitle).click();
    await page.reload();
    await expect(getTick(page, habitTitle)).toBeChecked();
    await expect(getTick(secondPage, habitTitle)).not.toBeChecked();

    await goOnline(page);
    await expect(getTick(secondPage, habitTitle)).toBeChecked();
    await expectPointsToday(secondPage, 2);
    await expectPointsToday(page, 2);
  },
);
