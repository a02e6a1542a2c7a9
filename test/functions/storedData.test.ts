import AsyncStorage from '@react-native-async-storage/async-storage';

import { FORMAT_VERSION } from '@/domain/limits';
import { decodeSummary } from '@/domain/member/storedFormat';
import { listProgressEntries } from '@/domain/progress/entries';
import { getAllTimePoints } from '@/domain/rewards/points';
import { getCurrentStreak } from '@/domain/rewards/streak';
import { getUserKey, readRecord } from '@/lib/storage';
import { readOutbox } from '@/lib/sync/outbox';
import { openReplica } from '@/lib/sync/replica';
import sample from '@/test/storedData/version1.json';
import { backend } from '@/test/support/backend';
import { catalog } from '@/test/support/catalog';
import { readDocument, sendMessage } from '@/test/support/community';
import { TODAY, toInstant } from '@/test/support/members';

// The server holds 113 points and a streak of 8. Her outbox adds 62 points and one more active day.
const EXPECTED_TOTALS = { points: 175, streak: 9 };

const userId = sample.userIds.member;

function getTotals(summary) {
  return { points: getAllTimePoints(summary), streak: getCurrentStreak(summary, TODAY) };
}

beforeAll(() => AsyncStorage.multiSet(Object.entries(sample.device)));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

describe('version 1 on the phone', () => {
  let view;

  beforeAll(async () => {
    const replica = await openReplica(userId, (newView) => (view = newView));
    replica.setCatalog(catalog);
  });

  it('reads every record', async () => {
    expect(await Promise.all(Object.keys(sample.device).map((key) => readRecord(key)))).not.toContain(null);
  });

  it('shows the mirror with the outbox applied', () => {
    expect(getTotals(view.member.summary)).toEqual(EXPECTED_TOTALS);
  });

  it('keeps the progress entries of both years', () => {
    expect(listProgressEntries(view.member.progress)).toMatchObject([
      { date: '2026-12-29', weightKg: 70, note: 'Après les fêtes 🌼' },
      { date: TODAY, weightKg: 69.2 },
    ]);
  });
});

describe('version 1 on the server', () => {
  let account;

  beforeAll(async () => {
    const { email } = sample.firestore[`users/${userId}`];
    const password = 'stored-data-test';
    await backend.auth.deleteUsers([userId]);
    await backend.auth.createUser({ uid: userId, email, password });
    account = await backend.signIn({ email, password });
    await backend.setServerClock(userId, toInstant(`${TODAY}T13:00`));

    const entries = Object.entries(sample.firestore).map(([path, data]) => [
      backend.firestore.doc(path),
      data,
    ]);
    await Promise.all(entries.map(([ref]) => backend.firestore.recursiveDelete(ref)));
    await Promise.all(entries.map(([ref, data]) => ref.set(data)));
  });

  /** The request of a version 1 app: its outbox as stored, with no `formatVersion`. */
  function sendAsVersion1(extraActions = []) {
    const actions = Object.entries(sample.device)
      .filter(([key]) => key.includes('/outbox/'))
      .map(([, text]) => JSON.parse(text.slice(text.indexOf('{'))))
      .sort((first, second) => first.sequence - second.sequence)
      .map(({ action }) => action);
    return backend.callFunction(account, 'syncActions', { actions: [...actions, ...extraActions] });
  }

  it('applies the whole outbox of a version 1 app', async () => {
    await sendAsVersion1();
    const summary = await readDocument(`members/${userId}`);
    expect(summary.formatVersion).toBe(FORMAT_VERSION);
    expect(getTotals(decodeSummary(summary))).toEqual(EXPECTED_TOTALS);
  });

  it('gives a version 1 app no reason to delete an action', async () => {
    const at = toInstant('2027-02-01T12:00');
    const futureAction = { type: 'openDay', id: 'future', at, zone: 'UTC', utcOffsetMinutes: 0 };
    expect(await sendAsVersion1([futureAction])).toEqual({ revision: Number.MAX_SAFE_INTEGER, refusals: [] });
  });

  it('accepts that outbox from the updated app, and counts it once', async () => {
    const actions = (await readOutbox(userId)).map(({ action }) => action);
    expect((await backend.sendActions(account, actions)).refusals).toEqual([]);
    expect(getTotals(decodeSummary(await readDocument(`members/${userId}`)))).toEqual(EXPECTED_TOTALS);
  });

  it('adds her unsent message to the stored thread', async () => {
    const [{ id, threadId, body }] = await readRecord(getUserKey(userId, 'unsent/messages'));
    await sendMessage(account, threadId, { id, body });
    expect(await readDocument(`threads/${threadId}/messages/${id}`)).toMatchObject({
      sequence: 3,
      body: 'Thanks, I will.',
    });
  });

  it('fails the call for a member stored in a newer format', async () => {
    await backend.firestore.doc(`members/${userId}`).update({ formatVersion: FORMAT_VERSION + 1 });
    const error = await sendAsVersion1().catch((rejection) => rejection);
    await backend.firestore.doc(`members/${userId}`).update({ formatVersion: FORMAT_VERSION });
    expect(error).toBeInstanceOf(Error);
  });
});
