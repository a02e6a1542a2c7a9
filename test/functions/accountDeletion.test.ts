import { createMemberWithAllData, findPathsContaining } from '@/test/support/accountData';
import { backend } from '@/test/support/backend';
import { createStaffFor, readDocument } from '@/test/support/community';
import { mediaStorage, runSweep } from '@/test/support/functions';
import { createMember, NOW, toInstant } from '@/test/support/members';
import { uploadProgressPhoto } from '@/test/support/uploads';

const deleteAccount = (member) => backend.callFunction(member, 'deleteAccount', {});

it('removes her public rows at once', async () => {
  const member = await createMember();
  await deleteAccount(member);
  expect(
    (await findPathsContaining([member.userId])).filter((path) => /leaderboard|peers/.test(path)),
  ).toEqual([]);
});

it('removes her roster entry at once', async () => {
  const member = await createMember();
  await createStaffFor(member);
  await deleteAccount(member);
  expect(await readDocument(`roster/${member.userId}`)).toBeUndefined();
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
  const { member } = await createMemberWithAllData();
  await member.setServerTime(NOW);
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

describe('with a photo in media storage', () => {
  const runPurge = () => runSweep('purgeDeletedAccounts', toInstant('2027-01-07T12:00'));
  let member;

  async function runPurgeDuringOutage() {
    const removePhotos = jest.spyOn(mediaStorage, 'removePhotos');
    removePhotos.mockRejectedValue(new Error('removePhotos timed out'));
    await runPurge();
    removePhotos.mockRestore();
  }

  beforeEach(async () => {
    member = await createMember();
    await uploadProgressPhoto(member);
    await deleteAccount(member);
  });

  it('removes the photo in the purge', async () => {
    expect(await mediaStorage.listPhotos(member.userId)).toHaveLength(1);
    await runPurge();
    expect(await mediaStorage.listPhotos(member.userId)).toEqual([]);
  });

  it('frees her email address while media storage is down', async () => {
    await runPurgeDuringOutage();
    await expect(backend.createAccount({ email: member.email })).resolves.toHaveProperty('userId');
  });

  it('removes the photo in the first purge after an outage', async () => {
    await runPurgeDuringOutage();
    await runPurge();
    expect(await mediaStorage.listPhotos(member.userId)).toEqual([]);
  });
});
