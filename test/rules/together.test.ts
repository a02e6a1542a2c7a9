import { serverTimestamp } from 'firebase/firestore';

import { getPairId } from '@/domain/community/connections';

import { setUpRules } from './support';

const memberIds = ['owner', 'otherMember'];
const CONNECTION_PATH = `connections/${getPairId(...memberIds)}`;
const createInvitation = (state) => ({ fromId: 'owner', toId: 'otherMember', memberIds, state, startsAt: 1 });
const createPresence = (fields) => ({ status: 'training', updatedAt: serverTimestamp(), ...fields });

const { listAllowedCallers, writeAsServer } = setUpRules({
  'sharedWeeks/owner': { streak: 1 },
  'invitations/pending': createInvitation('pending'),
  'invitations/accepted': createInvitation('accepted'),
  'invitations/declined': createInvitation('declined'),
  'invitations/cancelled': createInvitation('cancelled'),
  'invitations/finished': createInvitation('accepted'),
  'invitations/finished/workoutPresence/owner': { status: 'finished' },
});

const listReaders = (path) => listAllowedCallers((firestore) => firestore.doc(path).get());

function listPresenceWriters(invitationId, fields) {
  return listAllowedCallers((firestore, caller) =>
    firestore.doc(`invitations/${invitationId}/workoutPresence/${caller}`).set(createPresence(fields)),
  );
}

beforeEach(() =>
  writeAsServer({
    [CONNECTION_PATH]: { state: 'accepted', readerIds: memberIds },
    'users/otherMember': { suspendedAt: null },
  }),
);

it.each([
  ['sharedWeeks/owner', ['otherMember']],
  ['sharedWeeks/otherMember', ['owner']],
  ['sharedWeeks/stranger', []],
  ['invitations/pending', memberIds],
  ['invitations/finished/workoutPresence/owner', memberIds],
])('allows a get of %s only for %j', async (path, expectedCallers) => {
  expect(await listReaders(path)).toEqual(expectedCallers);
});

it.each([
  ['the request is pending', { [CONNECTION_PATH]: { state: 'pending' } }],
  ['one blocks the other', { [CONNECTION_PATH]: { readerIds: [] } }],
  ['its reader is suspended', { 'users/otherMember': { suspendedAt: 1 } }],
])('denies a shared week while %s', async (_condition, documents) => {
  await writeAsServer(documents);
  expect(await listReaders('sharedWeeks/owner')).toEqual([]);
});

it.each([
  ['all shared weeks', (firestore) => firestore.collection('sharedWeeks'), []],
  ['all invitations', (firestore) => firestore.collection('invitations'), []],
  ['all workout presence', (firestore) => firestore.collectionGroup('workoutPresence'), []],
  [
    'her invitations',
    (firestore) => firestore.collection('invitations').where('memberIds', 'array-contains', 'owner'),
    ['owner'],
  ],
  [
    'an invitation’s presence',
    (firestore) => firestore.collection('invitations/accepted/workoutPresence'),
    memberIds,
  ],
])('limits a query of %s', async (_name, createQuery, expectedCallers) => {
  expect(await listAllowedCallers((firestore) => createQuery(firestore).get())).toEqual(expectedCallers);
});

it.each(['sharedWeeks/owner', 'invitations/pending', 'invitations/new'])(
  'denies every write of %s',
  async (path) => {
    expect(
      await listAllowedCallers((firestore) => firestore.doc(path).set(createInvitation('accepted'))),
    ).toEqual([]);
  },
);

it.each(['sharedWeeks/owner', 'invitations/pending', 'invitations/finished/workoutPresence/owner'])(
  'denies every deletion of %s',
  async (path) => {
    expect(await listAllowedCallers((firestore) => firestore.doc(path).delete())).toEqual([]);
  },
);

describe('workout presence', () => {
  it.each([
    ['accepted', memberIds],
    ['pending', ['owner']],
    ['declined', []],
    ['cancelled', []],
    ['deleted', []],
  ])('in a %s invitation is written only by %j', async (invitationId, expectedCallers) => {
    expect(await listPresenceWriters(invitationId)).toEqual(expectedCallers);
  });

  it('is written only by its owner', async () => {
    const path = 'invitations/accepted/workoutPresence/owner';
    expect(await listAllowedCallers((firestore) => firestore.doc(path).set(createPresence()))).toEqual([
      'owner',
    ]);
  });

  it('accepts a boolean hasOverlapped', async () => {
    expect(await listPresenceWriters('accepted', { hasOverlapped: true })).toEqual(memberIds);
  });

  it('cannot change once finished', async () => {
    expect(await listPresenceWriters('finished')).toEqual(['otherMember']);
  });

  it.each([{ moveId: 'squat' }, { status: 'Any text' }, { hasOverlapped: 'Any text' }, { updatedAt: 1 }])(
    'rejects %j',
    async (fields) => {
      expect(await listPresenceWriters('accepted', fields)).toEqual([]);
    },
  );
});
