import { randomUUID } from 'node:crypto';

import { deleteApp, getApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { buildAction } from '@/dev/backend/buildAction';
import { buildOnboardingAnswers } from '@/dev/backend/onboardingAnswers';
import { publishDevCatalog } from '@/dev/stack/publishDevCatalog';
import { syncActions } from '@/functions/src/syncActions';
import { COMMANDS } from '@/scripts/operator/commands';
import { initializeAdminApp } from '@/scripts/support/firebaseTarget';
import { TEST_PORTS } from '@/test/support/testStack';

// Assignment depends on every account in the project, so these tests have a project to themselves.
beforeAll(() => {
  initializeAdminApp({
    projectId: `demo-staff-${randomUUID().slice(0, 8)}`,
    emulatorHost: `127.0.0.1:${TEST_PORTS.firestore}`,
  });
  return publishDevCatalog(getFirestore(), 'http://localhost');
});
beforeEach(() =>
  Promise.all(
    ['users', 'members', 'threads', 'leaderboard'].map((path) =>
      getFirestore().recursiveDelete(getFirestore().collection(path)),
    ),
  ),
);
afterAll(() => deleteApp(getApp()));

const getEmail = (userId) => `${userId}@example.com`;
const syncAs = (id, actions) =>
  syncActions({ actions }, { caller: { id, email: getEmail(id) }, now: Date.now() });
const readField = async (path, field) => (await getFirestore().doc(path).get()).get(field);
const readCoachIds = (memberIds) => Promise.all(memberIds.map((id) => readField(`users/${id}`, 'coachId')));

async function addMembers(...memberIds) {
  for (const id of memberIds)
    await syncAs(id, [buildAction({ type: 'completeOnboarding', answers: buildOnboardingAnswers() })]);
}

async function addStaff(command, ...staffIds) {
  for (const id of staffIds) {
    await syncAs(id, []);
    await COMMANDS[command].run(` ${getEmail(id).toUpperCase()}`, 'Test Coach');
  }
}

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
