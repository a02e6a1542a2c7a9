import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { backfillUnreadCounts, markThreadRead } from '@/functions/src/community/unreadCounts';
import { assignStaff } from '@/functions/src/staff/assignment';
import {
  addMembers,
  addStaff,
  createCallContext,
  downgradeThreadsToVersion1,
  readField,
  sendMessageAs,
  setUpIsolatedProject,
} from '@/test/support/isolatedProject';

const threadId = 'member_trainer';

const markReadAs = (userId, sequence) => markThreadRead({ threadId, sequence }, createCallContext(userId));
const readThreadField = (field) => readField(`threads/${threadId}`, field);

setUpIsolatedProject();

beforeEach(async () => {
  await addStaff('grant-coach', 'coach');
  await addMembers('member');
  for (const senderId of ['coach', 'member', 'coach']) await sendMessageAs(senderId, threadId);
});

it('counts only the other party’s messages', async () => {
  expect(await readThreadField('unreadCounts')).toEqual({ member: 2, coach: 1 });
});

it('keeps counting a message after the marked sequence', async () => {
  await markReadAs('member', 1);
  expect(await readThreadField('unreadCounts.member')).toBe(1);
});

it('clears hasUnread only for the caller', async () => {
  await markReadAs('member', 3);
  expect(await readThreadField('hasUnread')).toEqual({ member: false, coach: true });
});

it.each([
  ['back', [3, 1]],
  ['past the last message', [99]],
])('never moves a marker %s', async (_name, sequences) => {
  for (const sequence of sequences) await markReadAs('member', sequence);
  expect(await readField(`readMarkers/${threadId}_member`, 'sequence')).toBe(3);
});

it('refuses a marker from a user who is not a reader', async () => {
  await expect(markReadAs('stranger', 3)).rejects.toThrow('threadUnavailable');
});

it('replaces a former coach’s count with the new coach’s', async () => {
  await addStaff('grant-coach', 'successor');
  await assignStaff('member', 'trainer', 'successor');
  expect(await readThreadField('unreadCounts')).toEqual({ member: 2, successor: 3 });
});

it('backfills the count of a version 1 account from its marker', async () => {
  await markReadAs('member', 1);
  await downgradeThreadsToVersion1();
  await getFirestore().doc('users/member').update({ formatVersion: 1, hasUnreadCounts: FieldValue.delete() });
  await backfillUnreadCounts({}, createCallContext('member'));
  expect(await readThreadField('unreadCounts.member')).toBe(1);
});
