import { getFirestore } from 'firebase-admin/firestore';

import { canSeeUpload } from '@/dev/media/uploadAccess';
import { HOUR_MS } from '@/domain/dates';
import { hideFromCommunity, purgeFromCommunity } from '@/functions/src/community/removal';
import { markThreadRead } from '@/functions/src/community/unreadCounts';
import { assignStaff } from '@/functions/src/staff/assignment';
import { flagUnansweredThreads } from '@/functions/src/staff/flagThreads';
import { getThreadClosureReason } from '@/functions/src/staff/getThreadClosureReason';
import { markNoReplyNeeded } from '@/functions/src/staff/markNoReplyNeeded';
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

const sendAtHour = (hour, senderId, fields = {}) =>
  sendMessageAs(senderId, threadId, { now: hour * HOUR_MS, ...fields });
const sweepAtHour = (hour) => flagUnansweredThreads(hour * HOUR_MS);
const readThreadField = (field) => readField(`threads/${threadId}`, field);
const markNoReplyAs = (userId, sequence) =>
  markNoReplyNeeded({ threadId, sequence }, createCallContext(userId, 40 * HOUR_MS));
const readClosureReason = (userId) => getThreadClosureReason({ threadId }, createCallContext(userId));

setUpIsolatedProject();

// Messages 3 and 4 are unanswered, so the thread is overdue from hour 34.
beforeEach(async () => {
  await addStaff('grant-coach', 'coach');
  await addStaff('grant-nutritionist', 'nutritionist');
  await addMembers('member');
  await addStaff('grant-coach', 'cover');
  await sendAtHour(1, 'member', { imageId: 'answered-photo' });
  await sendAtHour(2, 'coach');
  await sendAtHour(10, 'member', { imageId: 'unanswered-photo' });
  await sendAtHour(20, 'member');
});

describe('flagUnansweredThreads', () => {
  it('does not flag a thread that has waited under 24 hours', async () => {
    await sweepAtHour(33.9);
    expect(await readThreadField('isFlagged')).toBe(false);
  });

  it('grants other staff the thread from its first unanswered message', async () => {
    await sweepAtHour(34);
    expect(await readThreadField('coverGrant')).toEqual({
      staffIds: ['cover', 'nutritionist'],
      firstSequence: 3,
      expiresAt: null,
    });
  });

  it('excludes her former staff of either specialty', async () => {
    await assignStaff('member', 'trainer', null);
    await assignStaff('member', 'nutritionist', null);
    await sweepAtHour(34);
    expect(await readThreadField('coverGrant.staffIds')).toEqual(['cover']);
  });

  it('adds staff who joined after the thread was flagged', async () => {
    await sweepAtHour(34);
    await addStaff('grant-coach', 'newcomer');
    await sweepAtHour(35);
    expect(await readThreadField('coverGrant.staffIds')).toContain('newcomer');
  });

  it('derives the grant of a thread that version 1 flagged from its messages and markers', async () => {
    await markThreadRead({ threadId: 'member_nutritionist', sequence: 0 }, createCallContext('nutritionist'));
    await assignStaff('member', 'trainer', null);
    await assignStaff('member', 'nutritionist', null);
    await sweepAtHour(34);
    await downgradeThreadsToVersion1();
    await sweepAtHour(35);
    expect(await readThreadField('coverGrant')).toEqual({
      staffIds: ['cover'],
      firstSequence: 3,
      expiresAt: null,
    });
  });
});

describe('a flagged thread', () => {
  const canSeePhoto = (userId, uploadId) =>
    canSeeUpload({ firestore: getFirestore() }, userId, uploadId, {
      ownerId: 'member',
      audience: { kind: 'thread', threadId },
    });

  beforeEach(() => sweepAtHour(34));

  it('shows covering staff only the photos of unanswered messages', async () => {
    expect([
      await canSeePhoto('cover', 'answered-photo'),
      await canSeePhoto('cover', 'unanswered-photo'),
    ]).toEqual([false, true]);
  });

  it('does not show an earlier photo to a covering coach who resends its id', async () => {
    await sendAtHour(40, 'cover', { imageId: 'answered-photo' });
    expect(await canSeePhoto('cover', 'answered-photo')).toBe(false);
  });

  it('refuses her nutritionist as soon as she is replaced', async () => {
    await assignStaff('member', 'nutritionist', null);
    await expect(sendAtHour(40, 'nutritionist')).rejects.toThrow('threadUnavailable');
  });

  it('loses its grant when her own coach replies', async () => {
    await sendAtHour(40, 'coach');
    expect(await readThreadField('coverGrant')).toBeNull();
  });

  it('loses its grant when she deletes her account', async () => {
    await getFirestore().runTransaction((transaction) =>
      hideFromCommunity(transaction, 'member', 40 * HOUR_MS),
    );
    expect(await readThreadField('coverGrant')).toBeNull();
  });
});

describe('after a covering coach replies at hour 40', () => {
  beforeEach(async () => {
    await sweepAtHour(34);
    await sendAtHour(40, 'cover');
  });

  it('only she holds the grant, for 24 hours', async () => {
    await sweepAtHour(63.9);
    expect(await readThreadField('coverGrant')).toEqual({
      staffIds: ['cover'],
      firstSequence: 3,
      expiresAt: 64 * HOUR_MS,
    });
  });

  it('she can send again, even after the assigned coach has', async () => {
    await sendAtHour(41, 'coach');
    expect(await sendAtHour(63.9, 'cover')).toMatchObject({ sequence: 7 });
  });

  it('an unprompted message does not renew the grant', async () => {
    await sendAtHour(63, 'cover');
    await expect(sendAtHour(64, 'cover')).rejects.toThrow('threadUnavailable');
  });

  it('a reply to a new message renews the grant', async () => {
    await sendAtHour(50, 'member');
    await sendAtHour(51, 'cover');
    expect(await readThreadField('coverGrant.expiresAt')).toBe(75 * HOUR_MS);
  });

  it.each([
    ['sweep', () => sweepAtHour(64)],
    ['next message', () => sendAtHour(64, 'member')],
  ])('the %s removes the expired grant', async (_name, runOperation) => {
    await runOperation();
    expect(await readThreadField('coverGrant')).toBeNull();
  });
});

describe('markNoReplyNeeded', () => {
  it('prevents the flag', async () => {
    await markNoReplyAs('coach', 4);
    await sweepAtHour(100);
    expect(await readThreadField('isFlagged')).toBe(false);
  });

  it('removes the grant of a flagged thread', async () => {
    await sweepAtHour(34);
    await markNoReplyAs('cover', 4);
    expect(await readThreadField('coverGrant')).toBeNull();
  });

  it('excludes the marked messages from a later grant', async () => {
    await markNoReplyAs('coach', 4);
    await sendAtHour(50, 'member');
    await sweepAtHour(74);
    expect(await readThreadField('coverGrant.firstSequence')).toBe(5);
  });

  it.each([
    ['coach', 3, 'newerMessage'],
    ['member', 4, 'notYourMember'],
    ['cover', 4, 'threadUnavailable'],
  ])('refuses %s at sequence %d with %s', async (userId, sequence, reason) => {
    await expect(markNoReplyAs(userId, sequence)).rejects.toThrow(reason);
  });
});

describe('getThreadClosureReason', () => {
  it.each([
    ['coverEnded', 'cover', () => sendAtHour(40, 'coach')],
    ['reassigned', 'coach', () => assignStaff('member', 'trainer', 'cover')],
    ['accountDeleted', 'coach', () => getFirestore().doc('users/member').update({ deletedAt: 1 })],
    ['accountDeleted', 'cover', () => purgeFromCommunity('member')],
  ])('returns %s to %s', async (reason, staffId, closeThread) => {
    await closeThread();
    expect(await readClosureReason(staffId)).toBe(reason);
  });

  it('refuses a member', async () => {
    await expect(readClosureReason('member')).rejects.toThrow('threadUnavailable');
  });
});

it('removes a purged coach’s id from the member’s former staff', async () => {
  await assignStaff('member', 'trainer', 'cover');
  await purgeFromCommunity('coach');
  expect(await readThreadField('formerStaffIds')).toEqual([]);
});
