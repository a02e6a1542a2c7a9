import { ACTIVE_USERS, setUpRules } from './support';

const DOCUMENTS = {
  'catalog/manifest': { version: 'v1' },
  'catalog/current': { version: 'v1' },
  'catalogChunks/workouts-1': { json: '[]' },
  'members/owner': { formatVersion: 2, revision: 1 },
  'members/otherMember': { formatVersion: 1, revision: 1 },
  'members/owner/days/2027-01-06': { date: '2027-01-06', revision: 1, points: 2 },
  'members/owner/progress/2027': { year: '2027', revision: 1 },
  'members/deletedMember': { revision: 1 },
  'unknownCollection/document': { value: 1 },
};
const OWNER_AND_STAFF = ['owner', 'assignedCoach', 'assignedNutritionist'];

const { listAllowedCallers } = setUpRules(DOCUMENTS);

it.each([
  ['catalog/manifest', ACTIVE_USERS],
  ['catalog/current', ACTIVE_USERS],
  ['catalogChunks/workouts-1', ACTIVE_USERS],
  ['users/owner', ['owner']],
  ['members/owner', OWNER_AND_STAFF],
  ['members/owner/days/2027-01-06', OWNER_AND_STAFF],
  ['users/deletedMember', []],
  ['members/deletedMember', []],
  ['unknownCollection/document', []],
])('allows a get of %s only for %j', async (path, expectedCallers) => {
  expect(await listAllowedCallers((firestore) => firestore.doc(path).get())).toEqual(expectedCallers);
});

it.each([
  ['members/owner/days', OWNER_AND_STAFF],
  ['members/owner/progress', OWNER_AND_STAFF],
  ['members', []],
  ['users', []],
  ['catalogChunks', []],
])('allows a list of %s only for %j', async (path, expectedCallers) => {
  expect(await listAllowedCallers((firestore) => firestore.collection(path).limit(10_000).get())).toEqual(
    expectedCallers,
  );
});

describe("a version 1 app's query of days", () => {
  const queryDays = (memberId) => (firestore) =>
    firestore.collection(`members/${memberId}/days`).where('revision', '>', 0).get();

  it('is allowed for a member stored in format version 1', async () => {
    expect(await listAllowedCallers(queryDays('otherMember'))).toEqual(['otherMember']);
  });

  it('is denied for a member stored in a later format', async () => {
    expect(await listAllowedCallers(queryDays('owner'))).toEqual([]);
  });
});

it.each([
  ['a role', 'users/owner', { role: 'admin' }],
  ['an entitlement', 'users/owner', { entitlements: ['premium'] }],
  ['a coach assignment', 'users/owner', { coachId: 'otherCoach' }],
  ['points', 'members/owner/days/2027-01-06', { points: 200 }],
  ['the history that a streak is counted from', 'members/owner', { history: '[]' }],
  ['a badge', 'members/owner', { badges: [{ id: 'workouts-30' }] }],
  ['a progress entry', 'members/owner/progress/2027', { versions: [] }],
  ['the catalogue', 'catalog/current', { version: 'v2' }],
])('lets no client write %s', async (_name, path, changes) => {
  expect(await listAllowedCallers((firestore) => firestore.doc(path).update(changes))).toEqual([]);
});

it.each(['users', 'members', 'members/owner/days', 'catalogChunks', 'unknownCollection'])(
  'lets no client create a document in %s',
  async (path) => {
    expect(
      await listAllowedCallers((firestore) => firestore.collection(path).add({ role: 'admin' })),
    ).toEqual([]);
  },
);

it.each(['users/owner', ...Object.keys(DOCUMENTS)])('lets no client delete %s', async (path) => {
  expect(await listAllowedCallers((firestore) => firestore.doc(path).delete())).toEqual([]);
});
