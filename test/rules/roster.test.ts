import { setUpRules } from './support';

const entry = { coachId: 'assignedCoach', nutritionistId: 'assignedNutritionist' };

const { listAllowedCallers } = setUpRules({
  'roster/owner': entry,
  'roster/memberOfDemotedCoach': { coachId: 'otherMember', nutritionistId: null },
});

it.each([
  ['roster/owner', ['assignedCoach', 'assignedNutritionist']],
  ['roster/memberOfDemotedCoach', []],
])('allows a get of %s only for %j', async (path, expectedCallers) => {
  expect(await listAllowedCallers((firestore) => firestore.doc(path).get())).toEqual(expectedCallers);
});

it.each(Object.entries(entry))('allows a list by %s only for %s', async (field, staffId) => {
  const listEntries = (firestore) => firestore.collection('roster').where(field, '==', staffId).get();
  expect(await listAllowedCallers(listEntries)).toEqual([staffId]);
});

it.each([
  ['an unfiltered list', (firestore) => firestore.collection('roster').get()],
  ['a create', (firestore, caller) => firestore.doc('roster/otherMember').set({ coachId: caller })],
  ['an update', (firestore) => firestore.doc('roster/owner').update({ alerts: {} })],
  ['a delete', (firestore) => firestore.doc('roster/owner').delete()],
])('denies %s to every caller', async (_name, runOperation) => {
  expect(await listAllowedCallers(runOperation)).toEqual([]);
});
