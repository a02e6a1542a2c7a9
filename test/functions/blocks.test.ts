import { CONNECTION_OPERATIONS } from '@/domain/community/connections';
import { backend } from '@/test/support/backend';
import { changeConnection, connectMembers, readDocument, sendMessage } from '@/test/support/community';
import { createMember } from '@/test/support/members';

const updateProfile = (member, changes) => member.sendAction({ type: 'updateProfile', changes });

async function createConnectedPair() {
  const [first, second] = await Promise.all([createMember(), createMember()]);
  return { first, second, threadId: await connectMembers(first, second) };
}

async function listReadable(member, collectionId) {
  const query = backend.firestore
    .collection(collectionId)
    .where('readerIds', 'array-contains', member.userId);
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

async function listPeerThreads(member) {
  return (await listReadable(member, 'threads')).filter(({ kind }) => kind === 'peer');
}

it('restores the conversation with a hidden friend on unblocking', async () => {
  const { first, second, threadId } = await createConnectedPair();
  await sendMessage(second, threadId);
  await updateProfile(second, { leaderboardVisible: false });
  await changeConnection(first, 'block', second);
  await changeConnection(first, 'unblock', second);
  await sendMessage(first, threadId);
  expect(await listPeerThreads(second)).toMatchObject([{ messageCount: 2 }]);
});

it('keeps the later name and photo of a blocker from a member who blocks back', async () => {
  const { first: blocker, second: blocked } = await createConnectedPair();
  await changeConnection(blocker, 'block', blocked);
  await updateProfile(blocker, { displayName: 'Later Name', leaderboardVisible: false });
  await changeConnection(blocked, 'block', blocker);
  await updateProfile(blocker, { photoId: 'later-photo' });
  const readable = [await listReadable(blocked, 'connections'), await listPeerThreads(blocked)];
  expect(JSON.stringify(readable)).not.toMatch(/Later Name|later-photo/);
});

it('gives the same answers for a blocker, a hidden member and an unknown id', async () => {
  const [caller, blocker, hidden] = await Promise.all([
    createMember(),
    createMember(),
    createMember({ leaderboardVisible: false }),
  ]);
  await changeConnection(blocker, 'block', caller);
  async function listAnswers(other) {
    const answers = [];
    for (const operation of CONNECTION_OPERATIONS)
      answers.push(await changeConnection(caller, operation, other).catch((error) => error.message));
    return answers;
  }
  const blockerAnswers = await listAnswers(blocker);
  expect([await listAnswers(hidden), await listAnswers({ userId: 'unknown' })]).toEqual([
    blockerAnswers,
    blockerAnswers,
  ]);
});

it('stops the requests of a hidden member who withdrew and was then blocked', async () => {
  const [member, hidden] = await Promise.all([createMember(), createMember({ leaderboardVisible: false })]);
  await changeConnection(hidden, 'request', member);
  await changeConnection(hidden, 'withdraw', member);
  await changeConnection(member, 'block', hidden);
  await expect(changeConnection(hidden, 'request', member)).rejects.toThrow('memberUnavailable');
});

it('stops the messages of a connection who became staff and was then blocked', async () => {
  const { first, second, threadId } = await createConnectedPair();
  await backend.firestore.doc(`users/${second.userId}`).update({ role: 'coach' });
  await changeConnection(first, 'block', second);
  await expect(sendMessage(second, threadId)).rejects.toThrow('threadUnavailable');
});

it('keeps two members hidden from each other until both have unblocked', async () => {
  const { first, second } = await createConnectedPair();
  await changeConnection(first, 'block', second);
  await changeConnection(second, 'block', first);
  await changeConnection(first, 'unblock', second);
  expect((await readDocument(`users/${first.userId}`)).hiddenUserIds).toEqual([second.userId]);
  await changeConnection(second, 'unblock', first);
  expect((await readDocument(`users/${first.userId}`)).hiddenUserIds).toEqual([]);
});

it('restores the connection beneath a version 1 block', async () => {
  const { first, second, threadId } = await createConnectedPair();
  await backend.firestore
    .doc(`connections/${threadId}`)
    .update({ state: 'blocked', readerIds: [first.userId], wasDeclined: false });
  await backend.firestore.doc(`threads/${threadId}`).update({ readerIds: [] });
  await changeConnection(first, 'unblock', second);
  expect(await listPeerThreads(second)).toHaveLength(1);
});
