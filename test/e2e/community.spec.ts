import { createMember } from '@/test/support/members';

import { createUniqueName, getButton, getSheet, getSwitch, getText, openTab, signIn } from './support/app';
import { expect, test } from './support/fixtures';

/** No other test earns points in this week, so these members are always within its top 50. */
const QUIET_DAY = '2027-05-05T12:00';

async function createRankedMember() {
  const member = await createMember({
    displayName: createUniqueName(),
    joinedAt: '2027-05-05T06:00',
    now: QUIET_DAY,
  });
  await member.sendAction({
    type: 'finishWorkout',
    logId: 'log',
    workoutId: 'five-minute-wake-up',
    minutes: 5,
  });

  return member;
}

async function openCommunity(page) {
  const member = await createRankedMember();
  await signIn(page, member, QUIET_DAY);
  await openTab(page, 'Community');
  return member;
}

test(
  'with visibility off, she is absent from other members’ weekly rank',
  { tag: '@acceptance-10' },
  async ({ page, secondPage }) => {
    const [member, viewer] = await Promise.all([openCommunity(page), openCommunity(secondPage)]);
    await expect(getButton(secondPage, new RegExp(`${member.name} 5 pts`))).toBeVisible();
    await getButton(page, 'Settings').click();
    await getSwitch(page, 'Show me on the leaderboard').click();

    await expect(getText(secondPage, member.name)).toBeHidden();
    await expect(getText(secondPage, `${viewer.name} (you)`)).toBeVisible();
  },
);

test('she connects with a peer who has trained today, and can then message her', async ({
  page,
  secondPage,
}) => {
  const [member, peer] = await Promise.all([openCommunity(page), openCommunity(secondPage)]);
  await page.getByRole('radio', { name: 'Peers' }).click();
  await getButton(page, `${peer.name} Trained today`).click();
  await getButton(page, 'Connect').click();
  await expect(getSheet(page)).toContainText('Request sent');

  await getButton(secondPage, 'See requests').click();
  await getButton(secondPage, `${member.name} Would like to connect`).click();
  await getButton(secondPage, 'Accept').click();
  await getButton(page, 'Message').click();
  await expect(getText(page, 'Say hello')).toBeVisible();
});

test('a block hides each from the other’s leaderboard until it is lifted', async ({ page, secondPage }) => {
  const [member, other] = await Promise.all([openCommunity(page), openCommunity(secondPage)]);
  await expect(getText(secondPage, member.name)).toBeVisible();
  await getButton(page, new RegExp(other.name)).click();
  await getButton(page, 'Block').click();
  await expect(getSheet(page)).toContainText(`Block ${other.name}?`);
  await getButton(page, 'Block').click();
  await expect(getText(secondPage, member.name)).toBeHidden();
  await expect(getText(page, other.name)).toHaveCount(0);

  await page.getByRole('radio', { name: 'Connections' }).click();
  await getButton(page, `${other.name} Blocked`).click();
  await getButton(page, 'Unblock').click();
  await expect(getText(secondPage, member.name)).toBeVisible();
});
