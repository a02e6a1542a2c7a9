import { DAY_MS } from '@/domain/dates';
import { changeConnection } from '@/functions/src/community/changeConnection';
import { flagUnansweredThreads } from '@/functions/src/staff/flagThreads';
import {
  addMembers,
  addStaff,
  createCallContext,
  sendMessageAs,
  setUpIsolatedProject,
} from '@/test/support/isolatedProject';

jest.mock('firebase-functions/logger');

const threadId = 'member_trainer';
const sendNotification = jest.fn();
const services = { push: { sendNotification } };

const listNotifiedUserIds = () => sendNotification.mock.calls.map(([userId]) => userId);
const changeConnectionAs = (userId, operation, otherId) =>
  changeConnection({ otherId, operation }, createCallContext(userId), services);

setUpIsolatedProject();

beforeEach(async () => {
  sendNotification.mockReset();
  await addStaff('grant-coach', 'coach');
  await addMembers('member');
});

describe('a message', () => {
  it('is announced to its recipient without its text or sender', async () => {
    await sendMessageAs('member', threadId, { services, body: 'I am pregnant.' });
    expect(sendNotification.mock.calls).toEqual([
      ['coach', { title: 'New message', body: 'Tap to read it.', path: `/messages/${threadId}` }],
    ]);
  });

  it('is announced once when it is retried', async () => {
    await sendMessageAs('coach', threadId, { services, id: 'retried' });
    await sendMessageAs('coach', threadId, { services, id: 'retried' });
    expect(listNotifiedUserIds()).toEqual(['member']);
  });

  it('is stored when the provider fails', async () => {
    sendNotification.mockRejectedValue(new Error('The provider timed out'));
    expect(await sendMessageAs('member', threadId, { services })).toMatchObject({ sequence: 1 });
  });

  it('is announced to a covering coach only after she has replied', async () => {
    await addStaff('grant-coach', 'cover');
    await sendMessageAs('member', threadId);
    await flagUnansweredThreads(Date.now() + DAY_MS);
    await sendMessageAs('member', threadId, { services });
    await sendMessageAs('cover', threadId);
    await sendMessageAs('member', threadId, { services });
    expect(listNotifiedUserIds()).toEqual(['coach', 'coach', 'cover']);
  });
});

describe('a connection request', () => {
  beforeEach(() => addMembers('peer'));

  it('is announced once when it is repeated', async () => {
    await changeConnectionAs('peer', 'request', 'member');
    await changeConnectionAs('peer', 'request', 'member');
    expect(sendNotification.mock.calls).toEqual([
      ['member', expect.objectContaining({ path: '/community' })],
    ]);
  });

  it.each(['decline', 'block'])('is not announced again after a %s', async (operation) => {
    await changeConnectionAs('peer', 'request', 'member');
    await changeConnectionAs('member', operation, 'peer');
    await Promise.allSettled([changeConnectionAs('peer', 'request', 'member')]);
    expect(listNotifiedUserIds()).toEqual(['member']);
  });
});
