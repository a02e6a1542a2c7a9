import { readdirSync, readFileSync } from 'node:fs';

import { getPairId } from '@/domain/community/connections';
import { resolveFromRoot } from '@/scripts/support/paths';
import { createMemberWithAllData, findPathsContaining } from '@/test/support/accountData';
import { backend } from '@/test/support/backend';
import { changeConnection, connectMembers, sendMessage } from '@/test/support/community';
import { createMember } from '@/test/support/members';
import { uploadProgressPhoto } from '@/test/support/uploads';

/** Published content, counters of the last minute's calls, and the collections of staff’s own data. */
const COLLECTIONS_WITHOUT_MEMBER_DATA = [
  'catalog',
  'catalogChunks',
  'rateLimits',
  'windows',
  'presence',
  'staffProfiles',
];

/** A collection id in a rule's `match`, or in a call of `collection`, `collectionGroup` or `doc`. */
const COLLECTION_ID_PATTERN =
  /(?:match \/(?!databases)|\.collection(?:Group)?\(['`]|\.doc\(['`](?=\w+\/))(\w+)/g;

const exportData = (member) => backend.callFunction(member, 'exportData', {});

function listCollectionIdsInSource() {
  const sourcePaths = readdirSync(resolveFromRoot('functions/src'), { recursive: true })
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => `functions/src/${fileName}`);
  const source = ['firestore.rules', ...sourcePaths]
    .map((path) => readFileSync(resolveFromRoot(path), 'utf8'))
    .join('');
  return [...source.matchAll(COLLECTION_ID_PATTERN)].map(([, collectionId]) => collectionId);
}

describe('for a member with data in every collection', () => {
  let member, friend, blocked, documents;

  beforeAll(async () => {
    ({ member, friend, blocked } = await createMemberWithAllData());
    ({ documents } = await exportData(member));
  });

  it('has a document of every collection that the rules or the functions name', () => {
    const coveredIds = [
      ...Object.keys(documents).flatMap((path) => path.split('/')),
      ...COLLECTIONS_WITHOUT_MEMBER_DATA,
    ];
    expect(listCollectionIdsInSource().filter((id) => !coveredIds.includes(id))).toEqual([]);
  });

  it('has every document in the database that names her, except those of other members', async () => {
    const paths = await findPathsContaining([member.userId, member.email, member.name]);
    const reportsOfHer = await backend.firestore
      .collection('reports')
      .where('reportedId', '==', member.userId)
      .get();

    expect(paths.filter((path) => !(path in documents) && !path.startsWith('rateLimits/')).sort()).toEqual([
      `readMarkers/${getPairId(member.userId, friend.userId)}_${friend.userId}`,
      reportsOfHer.docs[0].ref.path,
      `users/${blocked.userId}`,
    ]);
  });

  it('has her history in its decoded form', () => {
    expect(documents[`members/${member.userId}`].history[0]).toMatchObject({ workoutMinutes: 5 });
  });
});

it('does not reveal who has blocked her', async () => {
  const [member, blocker] = await Promise.all([createMember(), createMember()]);
  await changeConnection(blocker, 'block', member);
  expect(JSON.stringify(await exportData(member))).not.toContain(blocker.userId);
});

it('has her own messages from a thread that she cannot read', async () => {
  const [member, friend] = await Promise.all([createMember(), createMember()]);
  const threadId = await connectMembers(member, friend);
  await sendMessage(member, threadId, { id: 'own' });
  await changeConnection(friend, 'block', member);
  expect(Object.keys((await exportData(member)).documents)).toContain(`threads/${threadId}/messages/own`);
});

it('links each of her photos', async () => {
  const member = await createMember();
  const id = await uploadProgressPhoto(member);
  const { photos } = await exportData(member);
  expect(photos).toEqual([{ id, url: `data:image/jpeg;base64,${btoa('photo')}` }]);
});

it('refuses a deleted account', async () => {
  const member = await createMember({ now: '2027-03-01T12:00' });
  await backend.callFunction(member, 'deleteAccount', {});
  await expect(exportData(member)).rejects.toThrow('accountDeleted');
});
