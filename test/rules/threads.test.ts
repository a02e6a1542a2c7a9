import { setUpRules } from './support';

const readerIds = ['owner', 'assignedCoach'];
const READERS_AND_COVER = [...readerIds, 'assignedNutritionist'];

const { listAllowedCallers } = setUpRules({
  // `otherCoach` is her former coach, and `otherMember` has lost the coach role since the grant was made.
  'threads/flagged': {
    readerIds,
    isFlagged: true,
    hasUnread: { owner: true },
    coverGrant: { staffIds: ['assignedNutritionist', 'otherMember'], firstSequence: 3, expiresAt: null },
  },
  'threads/flagged/messages/answered': { sequence: 2 },
  'threads/flagged/messages/unanswered': { sequence: 3 },
  'readMarkers/flagged_owner': { threadId: 'flagged', userId: 'owner', sequence: 2 },
  'threads/flaggedByVersion1': { readerIds, isFlagged: true },
  'threads/flaggedByVersion1/messages/answered': { sequence: 1 },
});

it.each([
  ['threads/flagged', READERS_AND_COVER],
  ['threads/flagged/messages/answered', readerIds],
  ['threads/flagged/messages/unanswered', READERS_AND_COVER],
  ['threads/flagged/messages/absent', READERS_AND_COVER],
  ['readMarkers/flagged_owner', readerIds],
  ['threads/flaggedByVersion1', readerIds],
  ['threads/flaggedByVersion1/messages/answered', readerIds],
])('allows a get of %s only for %j', async (path, expectedCallers) => {
  expect(await listAllowedCallers((firestore) => firestore.doc(path).get())).toEqual(expectedCallers);
});

it.each([
  ['with no filter', (messages) => messages, readerIds],
  ['after sequence 1', (messages) => messages.where('sequence', '>', 1), readerIds],
  ['after sequence 2', (messages) => messages.where('sequence', '>', 2), READERS_AND_COVER],
  [
    'in a later page',
    (messages) => messages.where('sequence', '>', 5).where('sequence', '<=', 35),
    READERS_AND_COVER,
  ],
])(
  'allows a list of a flagged thread’s messages %s only for the expected callers',
  async (_name, addFilter, expectedCallers) => {
    expect(
      await listAllowedCallers((firestore) =>
        addFilter(firestore.collection('threads/flagged/messages')).get(),
      ),
    ).toEqual(expectedCallers);
  },
);

it.each([
  ['isFlagged', (threads) => threads.where('isFlagged', '==', true), []],
  [
    'a coach’s cover grant',
    (threads) => threads.where('coverGrant.staffIds', 'array-contains', 'assignedNutritionist'),
    ['assignedNutritionist'],
  ],
  ['hasUnread alone', (threads) => threads.where('hasUnread.owner', '==', true), []],
  [
    'readerIds and hasUnread',
    (threads) => threads.where('readerIds', 'array-contains', 'owner').where('hasUnread.owner', '==', true),
    ['owner'],
  ],
])(
  'allows a list of threads by %s only for the expected callers',
  async (_name, addFilter, expectedCallers) => {
    expect(await listAllowedCallers((firestore) => addFilter(firestore.collection('threads')).get())).toEqual(
      expectedCallers,
    );
  },
);

it('allows a list of received connection requests only for their recipient', async () => {
  const listRequests = (firestore) =>
    firestore
      .collection('connections')
      .where('readerIds', 'array-contains', 'owner')
      .where('toId', '==', 'owner')
      .where('state', '==', 'pending')
      .get();
  expect(await listAllowedCallers(listRequests)).toEqual(['owner']);
});

it('lets no client widen a cover grant', async () => {
  expect(
    await listAllowedCallers((firestore) =>
      firestore.doc('threads/flagged').update({ 'coverGrant.firstSequence': 1 }),
    ),
  ).toEqual([]);
});
