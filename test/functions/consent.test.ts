import { FORMAT_VERSION } from '@/domain/limits';
import { backend } from '@/test/support/backend';
import { readDocument } from '@/test/support/community';

const CONSENT = { version: 1, givenAt: Date.UTC(2020, 0) };

let account;

/** Sends an empty batch with `fields`, and returns the consent that her account holds afterwards. */
async function sendBatch(fields) {
  await backend.callFunction(account, 'syncActions', { actions: [], ...fields });
  return (await readDocument(`users/${account.userId}`)).consent;
}

beforeEach(async () => {
  account = await backend.createAccount();
});

it('stores no consent for a version 1 app', async () => {
  expect(await sendBatch({})).toBeNull();
});

it('adds a consent to an existing account', async () => {
  await sendBatch({});
  expect(await sendBatch({ formatVersion: FORMAT_VERSION, consent: CONSENT })).toEqual(CONSENT);
});

it('keeps the consent through a batch that has none', async () => {
  await sendBatch({ formatVersion: FORMAT_VERSION, consent: CONSENT });
  expect(await sendBatch({})).toEqual(CONSENT);
});

it('leaves the format version of a version 1 account unchanged', async () => {
  const path = `users/${account.userId}`;
  await sendBatch({});
  await backend.firestore.doc(path).update({ formatVersion: 1 });
  await sendBatch({ formatVersion: FORMAT_VERSION, consent: CONSENT });
  expect((await readDocument(path)).formatVersion).toBe(1);
});
