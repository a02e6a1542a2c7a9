import { randomUUID } from 'node:crypto';

import { deleteApp, getApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { buildAction } from '@/dev/backend/buildAction';
import { buildOnboardingAnswers } from '@/dev/backend/onboardingAnswers';
import { publishDevCatalog } from '@/dev/stack/publishDevCatalog';
import { sendMessage } from '@/functions/src/community/messages';
import { syncActions } from '@/functions/src/syncActions';
import { COMMANDS } from '@/scripts/operator/commands';
import { initializeAdminApp } from '@/scripts/support/firebaseTarget';

import { TEST_PORTS } from './testStack';

const USER_COLLECTIONS = [
  'users',
  'members',
  'threads',
  'readMarkers',
  'connections',
  'invitations',
  'sharedWeeks',
  'leaderboard',
  'roster',
];

/** Gives a test file a Firestore project of its own, for functions that depend on every account. They run in this process. */
export function setUpIsolatedProject() {
  beforeAll(() => {
    initializeAdminApp({
      projectId: `demo-isolated-${randomUUID().slice(0, 8)}`,
      emulatorHost: `127.0.0.1:${TEST_PORTS.firestore}`,
    });
    return publishDevCatalog(getFirestore(), 'http://localhost');
  });
  beforeEach(() =>
    Promise.all(
      USER_COLLECTIONS.map((path) => getFirestore().recursiveDelete(getFirestore().collection(path))),
    ),
  );
  afterAll(() => deleteApp(getApp()));
}

export function getEmail(userId) {
  return `${userId}@example.com`;
}

export function createCallContext(userId, now = Date.now()) {
  return { caller: { id: userId, email: getEmail(userId) }, now };
}

export async function readField(path, field) {
  return (await getFirestore().doc(path).get()).get(field);
}

export async function addMembers(...memberIds) {
  for (const id of memberIds) {
    const action = buildAction({ type: 'completeOnboarding', answers: buildOnboardingAnswers() });
    await syncActions({ actions: [action] }, createCallContext(id));
  }
}

export async function addStaff(command, ...staffIds) {
  for (const id of staffIds) {
    await syncActions({ actions: [] }, createCallContext(id));
    await COMMANDS[command].run(` ${getEmail(id).toUpperCase()}`, 'Test Coach');
  }
}

export function sendMessageAs(senderId, threadId, { now, services = {}, ...fields } = {}) {
  const request = { id: randomUUID(), threadId, body: 'Hello', imageId: null, ...fields };
  return sendMessage(request, createCallContext(senderId, now), services);
}

/** Removes the fields that format version 2 added from every thread. */
export async function downgradeThreadsToVersion1() {
  for (const snapshot of (await getFirestore().collection('threads').get()).docs) {
    const { unreadCounts, hasUnread, coverGrant, formerStaffIds, ...thread } = snapshot.data();
    await snapshot.ref.set(thread);
  }
}
