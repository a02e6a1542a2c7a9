import { requestJson } from '@/dev/backend/requestJson';
import { DEV_PROJECT_ID } from '@/dev/ports';
import { backend } from '@/test/support/backend';
import { changeConnection, connectMembers, createStaffFor, sendMessage } from '@/test/support/community';
import { runSweep } from '@/test/support/functions';
import { createMember, TODAY, toInstant } from '@/test/support/members';
import { TEST_PORTS } from '@/test/support/testStack';

const deleteAccount = (member) => backend.callFunction(member, 'deleteAccount', {});

/** A query that names no collection returns every document, so this also covers collections added later. */
async function findPathsContaining(texts) {
  const results = await requestJson(
    `http://127.0.0.1:${TEST_PORTS.firestore}/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      body: { structuredQuery: { from: [{ allDescendants: true }] } },
      bearerToken: 'owner',
    },
  );
  return results
    .filter(({ document }) => texts.some((text) => JSON.stringify(document).includes(text)))
    .map(({ document }) => document.name);
}

async function populateCommunity(member) {
  const [friend, blocked] = await Promise.all([createMember(), createMember()]);
  const threadId = await connectMembers(member, friend);
  await sendMessage(member, threadId);
  await sendMessage(friend, threadId);
  await backend.firestore
    .doc(`readMarkers/${threadId}_${friend.userId}`)
    .set({ threadId, userId: friend.userId, sequence: 1 });
  await changeConnection(member, 'block', blocked);
  await sendMessage(member, (await createStaffFor(member)).threadId);
}

it('removes her public rows at once', async () => {
  const member = await createMember();
  await deleteAccount(member);
  expect(
    (await findPathsContaining([member.userId])).filter((path) => /leaderboard|peers/.test(path)),
  ).toEqual([]);
});

it('blocks sign-in at once', async () => {
  const member = await createMember();
  await deleteAccount(member);
  await expect(backend.signIn(member)).rejects.toThrow('USER_DISABLED');
});

it('blocks her existing token at once', async () => {
  const member = await createMember({ now: '2027-03-01T12:00' });
  await deleteAccount(member);
  await expect(backend.sendActions(member, [])).rejects.toMatchObject({ status: 'PERMISSION_DENIED' });
});

it('keeps the account document until her last token has expired', async () => {
  const member = await createMember({ now: '2027-03-01T12:00' });
  await deleteAccount(member);
  await runSweep('purgeDeletedAccounts', toInstant('2027-03-01T13:00'));
  expect((await backend.firestore.doc(`users/${member.userId}`).get()).exists).toBe(true);
});

it('leaves no trace of her anywhere in the database after the purge, even when it runs twice', async () => {
  const member = await createMember({ displayName: `Leaver ${Date.now()}` });
  const entry = {
    id: 'entry',
    date: TODAY,
    weightKg: 65,
    waistCm: null,
    hipsCm: null,
    photoIds: [],
    note: '',
  };
  await member.sendAction({ type: 'saveProgressEntry', entry });
  await member.sendAction({
    type: 'finishWorkout',
    logId: 'log',
    workoutId: 'five-minute-wake-up',
    minutes: 5,
  });
  await populateCommunity(member);
  await deleteAccount(member);
  await backend.resetServerClock(member.userId);
  expect(await findPathsContaining([member.userId])).toContainEqual(
    expect.stringContaining('/progress/2027'),
  );

  await runSweep('purgeDeletedAccounts', toInstant('2027-01-07T12:00'));
  await runSweep('purgeDeletedAccounts', toInstant('2027-01-07T18:00'));
  expect(await findPathsContaining([member.userId, member.email, member.name])).toEqual([]);
  await expect(backend.auth.getUser(member.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});
