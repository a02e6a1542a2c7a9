import { randomUUID } from 'node:crypto';

import { buildOnboardingAnswers } from '@/dev/backend/onboardingAnswers';
import { getPairId } from '@/domain/community/connections';
import { COMMANDS } from '@/scripts/operator/commands';
import { backend } from '@/test/support/backend';
import { changeConnection, connectMembers, readDocument, sendMessage } from '@/test/support/community';
import { runSweep } from '@/test/support/functions';
import { createAction, createMember, NOW, toInstant } from '@/test/support/members';

const OFFENSIVE_NAME = 'Fuck You';

const createPair = (options) => Promise.all([createMember(options), createMember(options)]);
const readRow = (member) => readDocument(`leaderboard/${member.userId}`);
const readName = async (member) => (await readDocument(`members/${member.userId}`)).profile.displayName;
const createRename = (displayName) => createAction({ type: 'updateProfile', changes: { displayName } });
const runCommand = (name, ...values) => COMMANDS[name].run(...values);

/** A version 1 app sends no `formatVersion`. */
const syncAsVersion1 = (member, actions) => backend.callFunction(member, 'syncActions', { actions });

function submitReport(reporter, target, note = '') {
  return backend.callFunction(reporter, 'submitReport', { target, reason: 'spam', note });
}

function reportMember(reporter, reported, note) {
  return submitReport(reporter, { kind: 'member', memberId: reported.userId }, note);
}

async function createMessageTarget(sender, recipient) {
  const threadId = await connectMembers(sender, recipient);
  const messageId = randomUUID();
  await sendMessage(sender, threadId, { id: messageId, body: 'Buy my tea' });
  return { kind: 'message', threadId, messageId };
}

async function listReportsBy(reporter) {
  const { docs } = await backend.firestore
    .collection('reports')
    .where('reporterId', '==', reporter.userId)
    .get();
  return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
}

describe('reports', () => {
  it('stores one report for a repeated request', async () => {
    const [reporter, reported] = await createPair();
    await reportMember(reporter, reported);
    await reportMember(reporter, reported);
    expect(await listReportsBy(reporter)).toMatchObject([
      { reportedId: reported.userId, reason: 'spam', message: null },
    ]);
  });

  it('copies a reported message', async () => {
    const [reporter, sender] = await createPair();
    await submitReport(reporter, await createMessageTarget(sender, reporter));
    expect(await listReportsBy(reporter)).toMatchObject([
      { reportedId: sender.userId, message: { body: 'Buy my tea' } },
    ]);
  });

  it('refuses a message that the caller cannot read', async () => {
    const target = await createMessageTarget(...(await createPair()));
    await expect(submitReport(await createMember(), target)).rejects.toThrow('messageUnavailable');
  });

  it('refuses a report of the caller', async () => {
    const member = await createMember();
    await expect(reportMember(member, member)).rejects.toThrow('memberUnavailable');
  });

  it('accepts a report of an unknown id and stores nothing', async () => {
    const reporter = await createMember();
    await reportMember(reporter, { userId: 'unknown' });
    expect(await listReportsBy(reporter)).toEqual([]);
  });

  it('lists a report with the reported email and its control characters escaped', async () => {
    const [reporter, reported] = await createPair();
    await reportMember(reporter, reported, 'Note \u001B[2J');
    const output = await runCommand('list-reports');
    expect(output).toContain(reported.email);
    expect(output).toContain('Note \\x1B[2J');
  });

  it('deletes a closed report', async () => {
    const [reporter, reported] = await createPair();
    await reportMember(reporter, reported);
    const [{ id }] = await listReportsBy(reporter);
    await runCommand('close-report', id);
    expect(await listReportsBy(reporter)).toEqual([]);
  });

  it('fails to close an unknown report', async () => {
    await expect(runCommand('close-report', 'a/b')).rejects.toThrow('No open report');
  });

  it('purges the reports by and about a deleted member', async () => {
    const [deleted, other] = await createPair({ joinedAt: '2026-06-01T06:00', now: '2026-06-01T12:00' });
    await reportMember(deleted, other);
    await reportMember(other, deleted);
    await backend.callFunction(deleted, 'deleteAccount', {});
    await runSweep('purgeDeletedAccounts', toInstant('2026-06-02T12:00'));
    expect([...(await listReportsBy(deleted)), ...(await listReportsBy(other))]).toEqual([]);
  });
});

describe('a filtered name from a version 1 app', () => {
  it('is the only onboarding answer that is replaced', async () => {
    const account = await backend.createAccount();
    await backend.setServerClock(account.userId, toInstant(NOW));
    const answers = buildOnboardingAnswers({ displayName: OFFENSIVE_NAME, diet: 'vegan' });
    await syncAsVersion1(account, [createAction({ type: 'completeOnboarding', answers })]);

    const { profile } = await readDocument(`members/${account.userId}`);
    expect(profile).toMatchObject({ ...answers, displayName: 'Member' });
    expect((await readRow(account)).displayName).toBe('Member');
  });

  it('keeps her previous name and applies the other changes, however often it is delivered', async () => {
    const member = await createMember({ displayName: 'Shital' });
    const action = createAction({
      type: 'updateProfile',
      changes: { displayName: OFFENSIVE_NAME, photoId: 'photo' },
    });
    await syncAsVersion1(member, [action]);
    await syncAsVersion1(member, [action]);
    expect(await readRow(member)).toMatchObject({ displayName: 'Shital', photoId: 'photo' });
  });

  it('is not copied from a stored summary to a new connection', async () => {
    const [member, other] = await createPair();
    await backend.firestore.doc(`members/${member.userId}`).update({ 'profile.displayName': OFFENSIVE_NAME });
    const { people } = await readDocument(`connections/${await connectMembers(member, other)}`);
    expect(people[member.userId].displayName).toBe('Member');
  });
});

describe('reset-name and reset-photo', () => {
  it('resets her row and the copy in a withdrawn request', async () => {
    const [member, other] = await createPair();
    await changeConnection(member, 'request', other);
    await changeConnection(member, 'withdraw', other);
    await runCommand('reset-name', member.email);

    const { people } = await readDocument(`connections/${getPairId(member.userId, other.userId)}`);
    expect(people[member.userId].displayName).toBe('Member');
    expect((await readRow(member)).displayName).toBe('Member');
  });

  it('is not undone by a repeated delivery of the old name', async () => {
    const member = await createMember();
    const rename = createRename('Buy My Tea');
    await syncAsVersion1(member, [rename]);
    await runCommand('reset-name', member.email);
    await syncAsVersion1(member, [rename]);
    expect(await readName(member)).toBe('Member');
  });

  it('removes her photo and keeps her name', async () => {
    const member = await createMember({ displayName: 'Fanny' });
    await member.sendAction({ type: 'updateProfile', changes: { photoId: 'photo' } });
    await runCommand('reset-photo', member.email);
    expect(await readRow(member)).toMatchObject({ displayName: 'Fanny', photoId: null });
  });
});

describe('a suspended member', () => {
  let member, friend, recipient, threadId;

  beforeAll(async () => {
    [member, friend, recipient] = await Promise.all([createMember(), createMember(), createMember()]);
    threadId = await connectMembers(member, friend);
    await changeConnection(member, 'request', recipient);
    await runCommand('suspend', member.email);
  });

  it('syncs her actions without a public row', async () => {
    await backend.sendActions(member, [createRename('Titi')]);
    expect(await readName(member)).toBe('Titi');
    expect(await readRow(member)).toBeUndefined();
  });

  it('loses her pending requests', async () => {
    expect(await readDocument(`connections/${getPairId(member.userId, recipient.userId)}`)).toBeUndefined();
  });

  it('cannot request a connection', async () => {
    await expect(changeConnection(member, 'request', recipient)).rejects.toThrow('memberUnavailable');
  });

  it('cannot send a message', async () => {
    await expect(sendMessage(member, threadId)).rejects.toThrow('threadUnavailable');
  });

  it('can submit a report', async () => {
    await reportMember(member, friend);
    expect(await listReportsBy(member)).toHaveLength(1);
  });
});

it('restores the public row of a reinstated member', async () => {
  const member = await createMember();
  const row = await readRow(member);
  await runCommand('suspend', member.email);
  await runCommand('reinstate', member.email);
  expect(await readRow(member)).toEqual(row);
});
