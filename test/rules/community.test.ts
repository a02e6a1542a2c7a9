import { serverTimestamp } from 'firebase/firestore';

import { ACTIVE_USERS, setUpRules } from './support';

const marker = { threadId: 'coach', userId: 'owner', sequence: 1 };

const SERVER_DOCUMENTS = {
  'leaderboard/owner': { allTimePoints: 2 },
  'programs/prenatal/peers/owner': { allTimePoints: 2 },
  'connections/pending': { readerIds: ['owner', 'otherMember'], state: 'pending' },
  'connections/blocked': { readerIds: ['owner'], memberIds: ['owner', 'otherMember'], state: 'blocked' },
  // `otherCoach` is her former coach, whose message is still in the thread.
  'threads/coach': { readerIds: ['owner', 'assignedCoach'], isFlagged: false, messageCount: 2 },
  'threads/coach/messages/1': { senderId: 'otherCoach' },
  'threads/blocked': {
    readerIds: [],
    memberIds: ['owner', 'otherMember'],
    isFlagged: false,
    messageCount: 1,
  },
  'threads/blocked/messages/1': { senderId: 'owner' },
  'rateLimits/owner/windows/sendMessage': { startedAt: 0, callCount: 1 },
};

const { listAllowedCallers } = setUpRules({
  ...SERVER_DOCUMENTS,
  'members/owner': { enrollment: { programId: 'prenatal' } },
  'members/deletedMember': { enrollment: { programId: 'prenatal' } },
  'members/otherMember': { enrollment: { programId: 'strength' } },
  'readMarkers/coach_owner': marker,
  'presence/assignedCoach': { lastActiveAt: 1 },
});

it.each([
  ['leaderboard/owner', ACTIVE_USERS],
  ['programs/prenatal/peers/owner', ['owner']],
  ['programs/prenatal/peers/nobody', ['owner']],
  ['connections/pending', ['owner', 'otherMember']],
  ['connections/blocked', ['owner']],
  ['threads/coach', ['owner', 'assignedCoach']],
  ['threads/coach/messages/1', ['owner', 'assignedCoach']],
  ['threads/blocked', []],
  ['threads/blocked/messages/1', []],
  ['readMarkers/coach_owner', ['owner', 'assignedCoach']],
  ['presence/assignedCoach', ['owner']],
  ['rateLimits/owner/windows/sendMessage', []],
])('allows a get of %s only for %j', async (path, expectedCallers) => {
  expect(await listAllowedCallers((firestore) => firestore.doc(path).get())).toEqual(expectedCallers);
});

it.each([
  ['a program’s peers', (firestore) => firestore.collection('programs/prenatal/peers'), ['owner']],
  ['the peers of all programs', (firestore) => firestore.collectionGroup('peers'), []],
  ['the messages of all threads', (firestore) => firestore.collectionGroup('messages'), []],
  ['all threads', (firestore) => firestore.collection('threads'), []],
  [
    'her threads',
    (firestore) => firestore.collection('threads').where('readerIds', 'array-contains', 'owner'),
    ['owner'],
  ],
  [
    'blocks against oneself',
    (firestore, caller) => firestore.collection('connections').where('memberIds', 'array-contains', caller),
    [],
  ],
])('allows a list of %s only for the expected callers', async (_name, buildQuery, expectedCallers) => {
  expect(await listAllowedCallers((firestore, caller) => buildQuery(firestore, caller).get())).toEqual(
    expectedCallers,
  );
});

describe.each(Object.keys(SERVER_DOCUMENTS))('%s', (path) => {
  it.each([
    ['update', (document) => document.update({ state: 'accepted' })],
    ['delete', (document) => document.delete()],
    ['create a sibling of', (document) => document.parent.add(SERVER_DOCUMENTS[path])],
  ])('lets no client %s it', async (_name, write) => {
    expect(await listAllowedCallers((firestore) => write(firestore.doc(path)))).toEqual([]);
  });
});

it.each([
  ['a valid marker', 'coach_owner', { sequence: 2 }, ['owner']],
  ['a marker beyond the last message', 'coach_owner', { sequence: 3 }, []],
  ['a marker whose sequence is text', 'coach_owner', { sequence: '1' }, []],
  ['a marker with an extra field', 'coach_owner', { note: 'x' }, []],
  ['a marker under another’s id', 'coach_assignedCoach', {}, []],
  ['a marker in a thread that she cannot read', 'blocked_owner', { threadId: 'blocked' }, []],
])('allows writing %s only for the expected callers', async (_name, markerId, changes, expectedCallers) => {
  expect(
    await listAllowedCallers((firestore) =>
      firestore.doc(`readMarkers/${markerId}`).set({ ...marker, ...changes }),
    ),
  ).toEqual(expectedCallers);
});

it.each([
  [
    'a coach’s presence at the server’s time',
    'assignedCoach',
    { lastActiveAt: serverTimestamp() },
    ['assignedCoach'],
  ],
  ['a coach’s presence at another time', 'assignedCoach', { lastActiveAt: new Date(0) }, []],
  [
    'a coach’s presence with an extra field',
    'assignedCoach',
    { lastActiveAt: serverTimestamp(), note: 'x' },
    [],
  ],
  ['a member’s presence', 'owner', { lastActiveAt: serverTimestamp() }, []],
])('allows writing %s only for the expected callers', async (_name, userId, presence, expectedCallers) => {
  expect(await listAllowedCallers((firestore) => firestore.doc(`presence/${userId}`).set(presence))).toEqual(
    expectedCallers,
  );
});
