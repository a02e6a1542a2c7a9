import { connectMembers, createStaffFor } from '@/test/support/community';
import { createMember } from '@/test/support/members';
import { requestUploads } from '@/test/support/uploads';

const viewers = { signedOut: null };
let threadId;

beforeAll(async () => {
  for (const name of ['owner', 'friend', 'stranger']) viewers[name] = await createMember();
  viewers.formerCoach = await createStaffFor(viewers.owner);
  viewers.coach = await createStaffFor(viewers.owner);
  viewers.nutritionist = await createStaffFor(viewers.owner, 'nutritionist');
  threadId = await connectMembers(viewers.owner, viewers.friend);
});

async function uploadPhoto(query) {
  return (await requestUploads(viewers.owner, 'POST', `?mimeType=image/png&${query}`, 'photo')).text();
}

async function listAllowedViewers(uploadId) {
  const names = await Promise.all(
    Object.entries(viewers).map(async ([name, credentials]) =>
      (await requestUploads(credentials, 'POST', `/${uploadId}/tickets`)).ok ? [name] : [],
    ),
  );
  return names.flat();
}

it('shows a progress photo to her and her current coach alone', async () => {
  expect(await listAllowedViewers(await uploadPhoto('kind=coach'))).toEqual(['owner', 'coach']);
});

it('shows a chat image to the thread’s readers alone', async () => {
  expect(await listAllowedViewers(await uploadPhoto(`kind=thread&threadId=${threadId}`))).toEqual([
    'owner',
    'friend',
  ]);
});

it('lets nobody but the owner remove a photo', async () => {
  const uploadId = await uploadPhoto('kind=coach');
  await requestUploads(viewers.coach, 'DELETE', `/${uploadId}`);
  expect(await listAllowedViewers(uploadId)).toContain('owner');
});
