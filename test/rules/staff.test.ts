import { setUpRules } from './support';

const NOTES_PATH = 'members/owner/staffNotes';
/** `otherCoach` stands for her former coach. */
const note = { id: 'note', author: { id: 'otherCoach' }, body: 'Note', createdAt: 1, editedAt: null };
const profile = { bio: 'Bio', replyTime: 'day' };

const { listAllowedCallers } = setUpRules({
  [`${NOTES_PATH}/note`]: note,
  'members/deletedMember/staffNotes/note': note,
  'staffProfiles/assignedCoach': profile,
  'staffProfiles/assignedNutritionist': profile,
});

describe('staffNotes', () => {
  it.each([
    ['get', (notes) => notes.doc('note').get()],
    ['list', (notes) => notes.orderBy('createdAt', 'desc').limit(20).get()],
    ['list by author', (notes, caller) => notes.where('author.id', '==', caller).get()],
  ])('allows %s only to her current staff', async (_name, runOperation) => {
    expect(
      await listAllowedCallers((firestore, caller) => runOperation(firestore.collection(NOTES_PATH), caller)),
    ).toEqual(['assignedCoach', 'assignedNutritionist']);
  });

  it.each([
    ['read a deleted member’s', (firestore) => firestore.doc('members/deletedMember/staffNotes/note').get()],
    ['query the collection group', (firestore) => firestore.collectionGroup('staffNotes').get()],
    ['create one', (firestore, id) => firestore.collection(NOTES_PATH).add({ ...note, author: { id } })],
    ['update one', (firestore) => firestore.doc(`${NOTES_PATH}/note`).update({ body: 'Changed' })],
    ['delete one', (firestore) => firestore.doc(`${NOTES_PATH}/note`).delete()],
  ])('lets no client %s', async (_name, runOperation) => {
    expect(await listAllowedCallers(runOperation)).toEqual([]);
  });
});

describe('staffProfiles', () => {
  it.each(['assignedCoach', 'assignedNutritionist'])(
    'lets only %s and her member get hers',
    async (staffId) => {
      expect(
        await listAllowedCallers((firestore) => firestore.doc(`staffProfiles/${staffId}`).get()),
      ).toEqual(['owner', staffId]);
    },
  );

  it.each([
    ['list them', (profiles) => profiles.get()],
    ['write her own', (profiles, caller) => profiles.doc(caller).set(profile)],
    ['delete one', (profiles) => profiles.doc('assignedCoach').delete()],
  ])('lets no client %s', async (_name, runOperation) => {
    expect(
      await listAllowedCallers((firestore, caller) =>
        runOperation(firestore.collection('staffProfiles'), caller),
      ),
    ).toEqual([]);
  });
});
