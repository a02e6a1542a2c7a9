import { getFirestore } from 'firebase-admin/firestore';

import { buildAction } from '@/dev/backend/buildAction';
import { DAY_MS, HOUR_MS } from '@/domain/dates';
import { changeConnection } from '@/functions/src/community/changeConnection';
import { hideFromCommunity, purgeFromCommunity } from '@/functions/src/community/removal';
import { suspendMember } from '@/functions/src/moderation/suspension';
import { syncActions } from '@/functions/src/syncActions';
import { answerInvitation } from '@/functions/src/together/answerInvitation';
import { sendCheer } from '@/functions/src/together/sendCheer';
import { sendInvitation } from '@/functions/src/together/sendInvitation';
import {
  addMembers,
  createCallContext,
  readField,
  setUpIsolatedProject,
} from '@/test/support/isolatedProject';

/** Noon UTC tomorrow, since `addMembers` and `updateProfile` use the real clock. */
const NOW = Math.ceil(Date.now() / DAY_MS) * DAY_MS + 12 * HOUR_MS;
const THREAD_PATH = 'threads/friend_member';
const INVITATION_PATH = 'invitations/invitation';
const sendNotification = jest.fn();
const services = { push: { sendNotification } };

const changeConnectionAs = (userId, operation, otherId) =>
  changeConnection({ otherId, operation }, createCallContext(userId, NOW), {});
const cheerFriend = (now = NOW, utcOffsetMinutes = 0) =>
  sendCheer({ otherId: 'friend', utcOffsetMinutes }, createCallContext('member', now), services);
const answerAs = (userId, answer, now = NOW) =>
  answerInvitation({ invitationId: 'invitation', answer }, createCallContext(userId, now), services);
const updateProfile = (changes) =>
  syncActions({ actions: [buildAction({ type: 'updateProfile', changes })] }, createCallContext('member'));
const hideDeletedMember = (userId) =>
  getFirestore().runTransaction((transaction) => hideFromCommunity(transaction, userId, NOW));

function inviteFriend(fields) {
  const request = { id: 'invitation', otherId: 'friend', workoutId: 'five-minute-wake-up', startsAt: null };
  return sendInvitation({ ...request, ...fields }, createCallContext('member', NOW), services);
}

setUpIsolatedProject();

beforeEach(async () => {
  sendNotification.mockReset();
  await addMembers('member', 'friend');
  await changeConnectionAs('member', 'request', 'friend');
  await changeConnectionAs('friend', 'accept', 'member');
});

it.each([
  ['stops sharing', () => updateProfile({ isWeekShared: false })],
  ['is suspended', () => suspendMember('member', NOW)],
  ['deletes her account', () => hideDeletedMember('member')],
])('deletes her shared week when she %s', async (_event, endSharing) => {
  await updateProfile({ isWeekShared: true });
  expect(await readField('sharedWeeks/member', 'streak')).toBe(0);
  await endSharing();
  expect(await readField('sharedWeeks/member', 'streak')).toBeUndefined();
});

describe('a cheer', () => {
  it('is stored and announced once on one date', async () => {
    await cheerFriend();
    await cheerFriend(NOW + 11 * HOUR_MS);
    expect(await readField(THREAD_PATH, 'unreadCounts.friend')).toBe(1);
    expect(sendNotification).toHaveBeenCalledTimes(1);
  });

  it('can be sent again after her own midnight', async () => {
    await cheerFriend(NOW, 9 * 60);
    await cheerFriend(NOW + 3 * HOUR_MS, 9 * 60);
    expect(await readField(THREAD_PATH, 'messageCount')).toBe(2);
  });
});

describe('an invitation', () => {
  it('is announced once when retried, without its workout or sender', async () => {
    await inviteFriend();
    await inviteFriend();
    expect(sendNotification.mock.calls).toEqual([
      [
        'friend',
        {
          title: 'You’re invited to a workout',
          body: 'Tap to see who it’s from.',
          path: '/messages/friend_member',
        },
      ],
    ]);
  });

  it('omits the extra rounds of her plan', async () => {
    await inviteFriend({ workoutId: 'full-body-foundations_plus1' });
    expect(await readField(INVITATION_PATH, 'workoutId')).toBe('full-body-foundations');
  });

  it.each([
    [{ workoutId: 'master-class-squat' }, 'workoutUnavailable'],
    [{ startsAt: NOW - HOUR_MS }, 'startTimeOutOfRange'],
    [{ startsAt: NOW + 9 * DAY_MS }, 'startTimeOutOfRange'],
    [{ otherId: 'stranger' }, 'memberUnavailable'],
  ])('with %j is refused with %s', async (fields, reason) => {
    await expect(inviteFriend(fields)).rejects.toThrow(reason);
  });

  it('is refused if they have one for that workout and time', async () => {
    await inviteFriend();
    await expect(inviteFriend({ id: 'second' })).rejects.toThrow('duplicateInvitation');
  });

  it('is stored if its sender has finished the earlier one for that workout and time', async () => {
    await inviteFriend();
    await getFirestore().doc(`${INVITATION_PATH}/workoutPresence/member`).set({ status: 'finished' });
    await inviteFriend({ id: 'second' });
    expect(await readField('invitations/second', 'state')).toBe('pending');
  });

  it('is refused while three are unanswered', async () => {
    for (const day of [1, 2, 3]) await inviteFriend({ id: `day-${day}`, startsAt: NOW + day * DAY_MS });
    await expect(inviteFriend()).rejects.toThrow('tooManyInvitations');
  });
});

describe('an open invitation', () => {
  beforeEach(() => inviteFriend());

  it('announces a repeated acceptance once', async () => {
    await answerAs('friend', 'accepted');
    await answerAs('friend', 'accepted');
    expect(sendNotification.mock.calls.map(([userId]) => userId)).toEqual(['friend', 'member']);
  });

  it('can be cancelled by its recipient after she has accepted', async () => {
    await answerAs('friend', 'accepted');
    await answerAs('friend', 'cancelled');
    expect(await readField(INVITATION_PATH, 'state')).toBe('cancelled');
  });

  it.each([
    ['by its sender', 'member', NOW],
    ['by a third party', 'stranger', NOW],
    ['two hours after its start', 'friend', NOW + 2 * HOUR_MS],
  ])('cannot be accepted %s', async (_condition, userId, now) => {
    await expect(answerAs(userId, 'accepted', now)).rejects.toThrow('invitationUnavailable');
  });

  it('receives her new name', async () => {
    await updateProfile({ displayName: 'New Name' });
    expect(await readField(INVITATION_PATH, 'people.member.displayName')).toBe('New Name');
  });

  it.each([
    ['block', () => changeConnectionAs('friend', 'block', 'member')],
    ['disconnection', () => changeConnectionAs('friend', 'disconnect', 'member')],
    ['suspension', () => suspendMember('friend', NOW)],
    ['deletion', () => hideDeletedMember('friend')],
  ])('is deleted by a %s, and cannot be sent again', async (_event, endConnection) => {
    await endConnection();
    expect(await readField(INVITATION_PATH, 'state')).toBeUndefined();
    await expect(inviteFriend()).rejects.toThrow('memberUnavailable');
  });
});

it('purges her past invitations with the presence of both members', async () => {
  await inviteFriend();
  await answerAs('member', 'cancelled');
  await getFirestore().doc(`${INVITATION_PATH}/workoutPresence/friend`).set({ status: 'left' });
  await purgeFromCommunity('member');
  // `listDocuments` also returns a deleted document that still has a subcollection.
  expect(await getFirestore().collection('invitations').listDocuments()).toEqual([]);
});

describe('a disconnection', () => {
  beforeEach(async () => {
    await cheerFriend();
    await changeConnectionAs('member', 'disconnect', 'friend');
  });

  it('closes their thread', async () => {
    expect(await readField(THREAD_PATH, 'readerIds')).toEqual([]);
  });

  it('keeps their messages for a later connection', async () => {
    await changeConnectionAs('friend', 'request', 'member');
    await changeConnectionAs('member', 'accept', 'friend');
    const thread = (await getFirestore().doc(THREAD_PATH).get()).data();
    expect(thread).toMatchObject({ readerIds: ['friend', 'member'], messageCount: 1 });
  });
});
