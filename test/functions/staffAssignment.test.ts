import { getFirestore } from 'firebase-admin/firestore';

import { COMMANDS } from '@/scripts/operator/commands';
import {
  addMembers,
  addStaff,
  getEmail,
  readField,
  setUpIsolatedProject,
} from '@/test/support/isolatedProject';

setUpIsolatedProject();

const readCoachIds = (memberIds) => Promise.all(memberIds.map((id) => readField(`users/${id}`, 'coachId')));

it('gives a new member the least-loaded coach', async () => {
  await addStaff('grant-coach', 'busy');
  await addMembers('first');
  await addStaff('grant-coach', 'idle');
  await addMembers('second');
  expect(await readCoachIds(['first', 'second'])).toEqual(['busy', 'idle']);
});

it('assigns a member who joined before any nutritionist once there is one', async () => {
  await addMembers('first');
  await addStaff('grant-nutritionist', 'nutritionist');
  expect(await readField('users/first', 'nutritionistId')).toBe('nutritionist');
});

it('hands a former coach’s members and their threads to another coach', async () => {
  await addStaff('grant-coach', 'leaving');
  await addMembers('first');
  await addStaff('grant-coach', 'staying');
  await COMMANDS['remove-role'].run(getEmail('leaving'));
  expect(await readField('threads/first_trainer', 'readerIds')).toEqual(['first', 'staying']);
});

it('takes a member who becomes a coach off the leaderboard', async () => {
  await addMembers('first');
  await addStaff('grant-coach', 'first');
  expect((await getFirestore().collection('leaderboard').get()).size).toBe(0);
});

it('stores and removes an entitlement', async () => {
  await addMembers('first');
  for (const entitlement of ['membership', 'trial'])
    await COMMANDS['grant-entitlement'].run(getEmail('first'), entitlement);
  await COMMANDS['remove-entitlement'].run(getEmail('first'), 'trial');
  expect(await readField('users/first', 'entitlements')).toEqual(['membership']);
});

it('refuses to reassign a member to someone who is not staff', async () => {
  await addMembers('first', 'second');
  await expect(COMMANDS.reassign.run(getEmail('first'), getEmail('second'))).rejects.toThrow(
    'neither a coach nor a nutritionist',
  );
});
