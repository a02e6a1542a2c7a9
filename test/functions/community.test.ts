import { getPairId } from '@/domain/community/connections';
import { backend } from '@/test/support/backend';
import { changeConnection, connectMembers, readDocument, sendMessage } from '@/test/support/community';
import { runSweep } from '@/test/support/functions';
import { createMember, NOW, toInstant } from '@/test/support/members';

const createPair = () => Promise.all([createMember(), createMember()]);

async function createConnectedPair() {
  const [first, second] = await createPair();
  return { first, second, threadId: await connectMembers(first, second) };
}

async function readRows(member, programId = undefined) {
  const peersPath = `programs/${programId ?? (await member.readSummary()).enrollment.programId}/peers`;
  return Promise.all(['leaderboard', peersPath].map((path) => readDocument(`${path}/${member.userId}`)));
}

describe.each([
  ['changeConnection', { otherId: 'other', operation: 'request' }],
  ['sendMessage', { id: 'message', threadId: 'thread', body: 'Hello', imageId: null }],
  ['adjustPlan', { memberId: 'other', action: { id: 'action', type: 'startProgram', programId: 'program' } }],
])('%s', (name, request) => {
  it('rejects a signed-out caller', async () => {
    await expect(backend.callFunction(null, name, request)).rejects.toMatchObject({
      status: 'UNAUTHENTICATED',
    });
  });

  it('rejects a field that names another sender', async () => {
    await expect(
      backend.callFunction(await backend.createAccount(), name, { ...request, senderId: 'other' }),
    ).rejects.toMatchObject({ status: 'INVALID_ARGUMENT' });
  });

  it('rejects the token of a deleted account', async () => {
    const member = await createMember({ now: '2027-06-01T12:00' });
    await backend.callFunction(member, 'deleteAccount', {});
    await expect(backend.callFunction(member, name, request)).rejects.toThrow('accountDeleted');
  });
});

describe('her public rows', () => {
  it('go when she hides, and return with her points when she shows again', async () => {
    const member = await createMember();
    await member.sendAction({
      type: 'finishWorkout',
      logId: 'log',
      workoutId: 'five-minute-wake-up',
      minutes: 5,
    });
    await member.sendAction({ type: 'updateProfile', changes: { leaderboardVisible: false } });
    expect(await readRows(member)).toEqual([undefined, undefined]);

    await member.sendAction({ type: 'updateProfile', changes: { leaderboardVisible: true } }, NOW);
    expect(await readRows(member)).toMatchObject([{ allTimePoints: 5 }, { weekPoints: { '2027-01-04': 5 } }]);
  });

  it('lose her training date once the day has passed', async () => {
    const member = await createMember({ joinedAt: '2026-11-02T06:00', now: '2026-11-02T12:00' });
    await member.sendAction({
      type: 'finishWorkout',
      logId: 'log',
      workoutId: 'five-minute-wake-up',
      minutes: 5,
    });
    const dates = [];
    for (const localTime of ['2026-11-02T23:00', '2026-11-03T09:00']) {
      await runSweep('clearPastTrainingDates', toInstant(localTime));
      dates.push((await readRows(member))[1].lastTrainedDate);
    }
    expect(dates).toEqual(['2026-11-02', null]);
  });

  it('follow her to another program', async () => {
    const member = await createMember();
    const { programId } = (await member.readSummary()).enrollment;
    await member.sendAction({ type: 'updateProfile', changes: { level: 'advanced' } });
    expect([(await readRows(member, programId))[1], (await readRows(member))[1]]).toEqual([
      undefined,
      expect.any(Object),
    ]);
  });

  it('take her new name, as do her connections and threads', async () => {
    const { first, threadId } = await createConnectedPair();
    await first.sendAction({ type: 'updateProfile', changes: { displayName: 'Renamed' } });
    const shared = await Promise.all(
      ['connections', 'threads'].map((path) => readDocument(`${path}/${threadId}`)),
    );
    const copies = [...(await readRows(first)), ...shared.map(({ people }) => people[first.userId])];
    expect(copies.map(({ displayName }) => displayName)).toEqual(Array(4).fill('Renamed'));
  });
});

describe('a connection', () => {
  it('cannot be accepted by its sender', async () => {
    const [first, second] = await createPair();
    await changeConnection(first, 'request', second);
    await expect(changeConnection(first, 'accept', second)).rejects.toThrow('memberUnavailable');
  });

  it('is needed before a message', async () => {
    const [first, second] = await createPair();
    await changeConnection(first, 'request', second);
    await expect(sendMessage(first, getPairId(first.userId, second.userId))).rejects.toThrow(
      'threadUnavailable',
    );
  });

  it('cannot be requested of a hidden member', async () => {
    await expect(
      changeConnection(await createMember(), 'request', await createMember({ leaderboardVisible: false })),
    ).rejects.toThrow('memberUnavailable');
  });

  it('cannot be requested with 50 requests pending', async () => {
    const [first, second] = await createPair();
    await Promise.all(
      Array.from({ length: 50 }, () =>
        backend.firestore.collection('connections').add({ fromId: first.userId, state: 'pending' }),
      ),
    );
    await expect(changeConnection(first, 'request', second)).rejects.toThrow('tooManyPendingRequests');
  });
});

describe('a message', () => {
  it('cannot be sent to someone who blocked her', async () => {
    const { first, second, threadId } = await createConnectedPair();
    await changeConnection(second, 'block', first);
    await expect(sendMessage(first, threadId)).rejects.toThrow('threadUnavailable');
  });

  it('cannot be sent by a stranger', async () => {
    const { threadId } = await createConnectedPair();
    await expect(sendMessage(await createMember(), threadId)).rejects.toThrow('threadUnavailable');
  });

  it('is stored once when it is retried', async () => {
    const { first, threadId } = await createConnectedPair();
    await sendMessage(first, threadId, { id: 'retried' });
    await sendMessage(first, threadId, { id: 'retried' });
    expect((await readDocument(`threads/${threadId}`)).messageCount).toBe(1);
  });

  it('may have 2,000 characters, and not 2,001 or none', async () => {
    const { first, threadId } = await createConnectedPair();
    const results = await Promise.allSettled(
      ['🌸'.repeat(2_000), 'a'.repeat(2_001), ' \n'].map((body) => sendMessage(first, threadId, { body })),
    );
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'rejected']);
  });
});
