import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import sample from '@/test/storedData/version1.json';
import { findPathsContaining } from '@/test/support/accountData';
import { backend } from '@/test/support/backend';
import { readDocument } from '@/test/support/community';
import { runSweep } from '@/test/support/functions';
import { createMember } from '@/test/support/members';
import { HISTORY_START, pairedHistoryArbitrary, simulatePairedHistory } from '@/test/support/pairedHistory';

/** What only she, her staff or the server can read. Every other path counts as public, one added later included. */
const PRIVATE_PATH_PATTERN =
  /^((users|members|roster|rateLimits|devClocks)\/|threads\/\w+_(trainer|nutritionist))/;

/** The public documents that mention `userId`, with that id masked. */
async function listPublicDocuments(userId) {
  const paths = (await findPathsContaining([userId])).filter((path) => !PRIVATE_PATH_PATTERN.test(path));
  const documents = await Promise.all(paths.map(async (path) => ({ path, data: await readDocument(path) })));
  return JSON.parse(JSON.stringify(documents).replaceAll(userId, 'USER'));
}

/** Sends `actions` from a new account, and returns its id. */
async function sendHistory(actions) {
  const account = await backend.createAccount();
  await backend.setServerClock(account.userId, HISTORY_START);
  await backend.sendActions(account, actions.slice(0, 1));
  await backend.setServerClock(account.userId, actions.at(-1).at);
  expect((await backend.sendActions(account, actions.slice(1))).refusals).toEqual([]);
  return account.userId;
}

it.each([
  ['pregnant', 1],
  ['postnatal', 2],
])(
  'stores the same public documents for a %s member as for one with no status',
  async (pregnancyStatus, seed) => {
    const [{ answers, steps }] = fc.sample(pairedHistoryArbitrary, { seed, numRuns: 1 });
    const lastStep = {
      type: 'updateProfile',
      changes: { pregnancyStatus, leaderboardVisible: true, isWeekShared: true },
      choices: [0],
      elapsedHours: 0,
    };
    const results = simulatePairedHistory({
      answers: { ...answers, pregnancyStatus },
      steps: [...steps, lastStep].map((step) => ({ ...step, prefersCoach: false })),
    });
    const userIds = await Promise.all(
      ['subject', 'control'].map((role) =>
        sendHistory(results.flatMap((result) => result[role].action ?? [])),
      ),
    );
    const [subjectDocuments, controlDocuments] = await Promise.all(userIds.map(listPublicDocuments));
    expect(controlDocuments).not.toEqual([]);
    expect(subjectDocuments).toEqual(controlDocuments);
  },
);

it('does not write her peer row when her status changes', async () => {
  const member = await createMember();
  const { programId } = (await member.readSummary()).enrollment;
  const rowRef = backend.firestore.doc(`programs/${programId}/peers/${member.userId}`);
  const { updateTime } = await rowRef.get();
  await member.sendAction({ type: 'updateProfile', changes: { pregnancyStatus: 'pregnant' } });
  expect((await rowRef.get()).updateTime.isEqual(updateTime)).toBe(true);
});

describe('migrateVersion1Accounts', () => {
  const PEERS_PATH = 'programs/first-strength/peers';
  const userIds = { ordinary: randomUUID(), pregnant: randomUUID(), hidden: randomUUID() };
  const getSampleDocument = (collectionPath) =>
    sample.firestore[`${collectionPath}/${sample.userIds.member}`];
  const getPeerRowRef = (userId) => backend.firestore.doc(`${PEERS_PATH}/${userId}`);
  let version1CreateTime;

  async function storeVersion1Member(userId, boardPaths, summaryChanges) {
    const batch = backend.firestore.batch();
    for (const path of ['users', 'members', ...boardPaths])
      batch.set(backend.firestore.doc(`${path}/${userId}`), getSampleDocument(path));
    batch.update(backend.firestore.doc(`users/${userId}`), { email: `${userId}@example.test` });
    if (summaryChanges) batch.update(backend.firestore.doc(`members/${userId}`), summaryChanges);
    await batch.commit();
  }

  beforeAll(async () => {
    const pregnancy = {
      'profile.pregnancyStatus': 'pregnant',
      'enrollment.programId': 'moving-with-your-bump',
    };
    await storeVersion1Member(userIds.ordinary, ['leaderboard', PEERS_PATH]);
    await storeVersion1Member(userIds.pregnant, ['leaderboard'], pregnancy);
    await storeVersion1Member(userIds.hidden, [], { ...pregnancy, 'profile.leaderboardVisible': false });
    version1CreateTime = (await getPeerRowRef(userIds.ordinary).get()).createTime;
    await runSweep('migrateVersion1Accounts', Date.now());
  });

  it('gives a pregnant member who sends no action the row of an ordinary member', async () => {
    const expectedRow = { ...getSampleDocument(PEERS_PATH), trainedUntil: null };
    expect(await readDocument(`${PEERS_PATH}/${userIds.ordinary}`)).toEqual(expectedRow);
    expect(await readDocument(`${PEERS_PATH}/${userIds.pregnant}`)).toEqual(expectedRow);
  });

  it('creates the row of an ordinary member anew', async () => {
    const { createTime } = await getPeerRowRef(userIds.ordinary).get();
    expect(createTime.toMillis()).toBeGreaterThan(version1CreateTime.toMillis());
  });

  it('gives a hidden member no row', async () => {
    expect(await readDocument(`${PEERS_PATH}/${userIds.hidden}`)).toBeUndefined();
  });
});
