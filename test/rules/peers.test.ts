import { setUpRules } from './support';

const memberIds = ['owner', 'otherMember'];
const pregnantMember = {
  enrollment: { programId: 'prenatal' },
  ordinaryEnrollment: { programId: 'strength' },
};

const { listAllowedCallers } = setUpRules({
  'members/owner': pregnantMember,
  'members/deletedMember': pregnantMember,
  // A version 1 summary has no `ordinaryEnrollment`.
  'members/otherMember': { enrollment: { programId: 'strength' } },
  'connections/pair': { state: 'accepted', memberIds, readerIds: [] },
  'connections/pair_owner': { state: 'blocked', memberIds, readerIds: ['owner'] },
  'connections/pair_otherMember': { state: 'blocked', memberIds, readerIds: ['otherMember'] },
  'connections/withdrawn': { state: 'declined', isWithdrawn: true, memberIds, readerIds: ['owner'] },
});

it.each([
  ['strength', ['owner', 'otherMember']],
  ['prenatal', ['owner']],
  ['yoga', []],
])('allows a list of the peers of %s only for %j', async (programId, expectedCallers) => {
  expect(
    await listAllowedCallers((firestore) => firestore.collection(`programs/${programId}/peers`).get()),
  ).toEqual(expectedCallers);
});

it.each([
  ['a blocked connection', 'pair', []],
  ['her block', 'pair_owner', ['owner']],
  ['the block against her', 'pair_otherMember', ['otherMember']],
  ['a block that does not exist', 'pair_nobody', []],
  ['a withdrawn request', 'withdrawn', ['owner']],
])('allows a get of %s only for the expected callers', async (_name, id, expectedCallers) => {
  expect(await listAllowedCallers((firestore) => firestore.doc(`connections/${id}`).get())).toEqual(
    expectedCallers,
  );
});

it.each([
  ['delete a block', (firestore) => firestore.doc('connections/pair_owner').delete()],
  [
    'reopen a blocked connection',
    (firestore) => firestore.doc('connections/pair').update({ readerIds: memberIds }),
  ],
  [
    'change an ordinary enrollment',
    (firestore) => firestore.doc('members/owner').update({ ordinaryEnrollment: null }),
  ],
])('lets no client %s', async (_name, write) => {
  expect(await listAllowedCallers(write)).toEqual([]);
});
