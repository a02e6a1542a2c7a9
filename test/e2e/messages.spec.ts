import { flagOverdueThread } from '@/functions/src/staff/flagThreads';
import {
  connectMembers,
  createStaff,
  createStaffFor,
  readDocument,
  sendMessage,
} from '@/test/support/community';
import { createMember } from '@/test/support/members';

import {
  choosePhoto,
  createUniqueName,
  expectPhoto,
  findItem,
  getButton,
  getField,
  getSheet,
  getText,
  openTab,
  signIn,
} from './support/app';
import { expect, test } from './support/fixtures';
import { blockBackend, unblockBackend } from './support/network';

/**
 * The emulator can drop a message that is created while the thread's listener is being added. See "Emulator
 * faults" in docs/development.md.
 */
async function waitForMessageListener(page) {
  await expect(
    getText(page, /^Say hello|^Automatic introduction|\d:\d\d(\s[AP]M)?( · (Sent|Read))?$/)
      .filter({ hasNotText: 'Last active' })
      .first(),
  ).toBeVisible();
  // Cached messages show before the listener answers.
  await expect(page.getByLabel('Loading').filter({ visible: true })).toHaveCount(0);
}

async function writeMessage(page, text) {
  await expect(getField(page, 'Message')).toBeVisible();
  await waitForMessageListener(page);
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

/** A failed message hides the empty state, so the listener has answered once the list's waiting state is gone. */
async function retryMessage(page) {
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(
    page.getByLabel('Loading').or(page.getByText('We can’t reach Daylily')).filter({ visible: true }),
  ).toHaveCount(0);
  await getButton(page, 'Retry').click();
}

test(
  'a message to her coach shows as sent, and appears live on the coach’s device',
  { tag: '@acceptance-9' },
  async ({ page, secondPage }) => {
    const member = await createMember({ displayName: createUniqueName() });
    await signIn(secondPage, await createStaffFor(member));
    await signIn(page, member);
    await getButton(page, 'Messages').click();
    await getButton(page, /Test Coach.*Your coach/).click();
    await expect(getText(page, /Last active/)).toBeVisible();
    await writeMessage(page, 'Is <b>this</b> right?');
    await expect(getText(page, /· Sent$/)).toBeVisible();

    await getButton(secondPage, new RegExp(`${member.name} .*: Is <b>this</b> right.*1 unread`)).click();
    await expect(getText(page, /· Read$/)).toBeVisible();
    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
    await writeMessage(secondPage, 'It is.');
    await expect(getButton(page, 'Messages, 1 unread')).toBeVisible();
  },
);

test('an image that she sends shows on the other device', async ({ page, secondPage }) => {
  const [member, friend] = await Promise.all([createMember(), createMember()]);
  const threadId = await connectMembers(member, friend);
  await Promise.all([signIn(page, member), signIn(secondPage, friend)]);
  await Promise.all([page, secondPage].map((device) => device.goto(`/messages/${threadId}`)));
  await waitForMessageListener(secondPage);
  await getButton(page, 'Attach a photo').click();
  await choosePhoto(page);
  await getButton(page, 'Send').click();

  await expectPhoto(secondPage);
});

test('a failed message survives a restart, and its retry sends it once', async ({ page }) => {
  const member = await createMember();
  const { threadId } = await createStaffFor(member);
  await signIn(page, member);
  await getButton(page, /^Program/).click();
  await getButton(page, 'Ask my coach to adjust').click();
  await expect(getField(page, 'Message')).toHaveValue(/^Hi, could you adjust my plan\? I’m in week 1/);
  await waitForMessageListener(page);
  await blockBackend(page);
  await writeMessage(page, 'Shorter, please');
  await expect(getText(page, 'Not sent')).toBeVisible();

  await unblockBackend(page);
  await page.reload();
  await retryMessage(page);
  await expect(getText(page, /· Sent$/)).toBeVisible();
  expect((await readDocument(`threads/${threadId}`)).messageCount).toBe(1);
});

test('the photo of a failed message survives a restart, and its retry uploads it', async ({ page }) => {
  const member = await createMember();
  const { threadId } = await createStaffFor(member);
  await signIn(page, member);
  await page.goto(`/messages/${threadId}`);
  await getButton(page, 'Attach a photo').click();
  await choosePhoto(page);
  await blockBackend(page);
  await getButton(page, 'Send').click();
  await expect(getText(page, 'Not sent')).toBeVisible();

  await unblockBackend(page);
  await page.reload();
  await expectPhoto(page);
  await retryMessage(page);
  await expect(getText(page, /· Sent$/)).toBeVisible();
  await page.reload();
  await expectPhoto(page);
});

test('older messages load as she scrolls back', async ({ page }) => {
  const member = await createMember();
  const { threadId } = await createStaffFor(member);
  for (let number = 1; number <= 35; number += 1)
    await sendMessage(member, threadId, { body: `Note ${number}.` });
  await signIn(page, member);
  await page.goto(`/messages/${threadId}`);
  await expect(getText(page, 'Note 35.')).toBeVisible();
  await expect(getText(page, 'Note 1.')).toHaveCount(0);

  await expect(async () => {
    await getText(page, /^Note \d+\.$/)
      .last()
      .scrollIntoViewIfNeeded();
    expect(await getText(page, 'Note 1.').count()).toBe(1);
  }).toPass();
});

test('a covering coach reads from the unanswered message on, and can reply twice', async ({ page }) => {
  const member = await createMember({ displayName: createUniqueName() });
  const coach = await createStaffFor(member);
  const coveringCoach = await createStaff();
  await sendMessage(coach, coach.threadId, { body: 'How is your knee?' });
  await sendMessage(member, coach.threadId, { body: 'Can I rest today?' });
  await flagOverdueThread(coach.threadId, [coveringCoach.userId], Number.MAX_SAFE_INTEGER);
  await signIn(page, coveringCoach);
  await getButton(page, new RegExp(`${member.name}.*Flagged`)).click();
  await writeMessage(page, 'Sorry for the wait.');
  await expect(getText(page, /^Covering until/)).toBeVisible();
  await writeMessage(page, 'Yes, do rest.');

  await expect(getText(page, /· Sent$/)).toHaveCount(2);
  await expect(getText(page, 'Can I rest today?')).toBeVisible();
  await expect(getText(page, 'How is your knee?')).toHaveCount(0);
});

test('a coach sees who is postnatal in her list, and that member’s habits', async ({ page }) => {
  const member = await createMember({ displayName: createUniqueName(), pregnancyStatus: 'postnatal' });
  const { title } = findItem(await member.readDay(), 'habit');
  await signIn(page, await createStaffFor(member));
  await openTab(page, 'Members');
  await getButton(page, new RegExp(`${member.name}.*day streak.*Postnatal`)).click();

  await expect(getText(page, title)).toBeVisible();
});

test('a coach swaps a member’s workout and meal, and the member sees it at once', async ({
  page,
  secondPage,
}) => {
  const member = await createMember({ displayName: createUniqueName(), diet: 'vegan' });
  const { title } = findItem(await member.readDay(), 'meal');
  await Promise.all([signIn(page, await createStaffFor(member)), signIn(secondPage, member)]);
  await openTab(page, 'Members');
  await getButton(page, new RegExp(`${member.name}.*0 day streak`)).click();
  await getButton(page, 'Swap').click();
  await getButton(getSheet(page), /min/).first().click();
  await expect(getText(secondPage, 'Planned by your coaching team')).toBeVisible();

  await expect(getText(secondPage, title)).toBeVisible();
  await getButton(page, `Swap ${title}`).click();
  await getButton(getSheet(page), /Vegan/).first().click();
  await expect(getText(secondPage, title)).toBeHidden();
});

test('the plan request is appended to her draft, and does not return after a send and a restart', async ({
  page,
}) => {
  const member = await createMember();
  const { threadId } = await createStaffFor(member);
  await signIn(page, member);
  await page.goto(`/messages/${threadId}`);
  await getField(page, 'Message').fill('My knee hurts.');
  await getButton(page, 'Back').click();
  await getButton(page, /^Program/).click();
  await getButton(page, 'Ask my coach to adjust').click();
  await getField(page, 'Message').press('Control+End');
  await page.keyboard.type('no jumps');
  await expect(getField(page, 'Message')).toHaveValue(/^My knee hurts\.\n\nHi, could you .*: no jumps$/);

  await waitForMessageListener(page);
  await getButton(page, 'Send').click();
  await expect(getText(page, /· Sent$/)).toBeVisible();
  await page.reload();
  await expect(getText(page, /· Sent$/)).toBeVisible();
  await expect(getField(page, 'Message')).toHaveValue('');
});

test('a slow program change does not close the chat that the coach has since opened', async ({ page }) => {
  const member = await createMember({ displayName: createUniqueName() });
  await signIn(page, await createStaffFor(member));
  await page.goto(`/coach/members/${member.userId}`);
  const heldRoutes = [];
  await page.route('**/adjustPlan', (route) => void heldRoutes.push(route));
  await getButton(page, 'Assign a program').click();
  await getButton(page, /weeks/).last().click();
  await getButton(page, 'Start this program').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Message').click();
  await expect.poll(() => heldRoutes).toHaveLength(1);
  await Promise.all([page.waitForResponse('**/adjustPlan'), heldRoutes[0].continue()]);
  await writeMessage(page, 'I have changed your program.');

  await expect(getText(page, /· Sent$/)).toBeVisible();
});
