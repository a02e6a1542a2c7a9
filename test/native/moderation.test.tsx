import { screen } from '@testing-library/react-native';

import { NO_MESSAGES } from '@/domain/community/threads';
import { useAuthStore } from '@/stores/auth.store';
import { createLocalMember } from '@/test/support/localMember';

import { fillField, launchApp, launchAsMember, openRoute, pressControl } from './support/app';
import { connectServer } from './support/server';
import { backend } from './support/services';

const message = {
  id: 'message',
  threadId: 'thread',
  sequence: 1,
  senderId: 'peer',
  senderName: null,
  body: 'Buy my tea',
  imageId: null,
  sentAt: 0,
};

function createSubscription(value) {
  return (...args) => {
    args.at(-1).next(value);
    return () => {};
  };
}

async function openPeerThread(accountChanges) {
  await connectServer(await launchAsMember(), accountChanges);
  const memberIds = [useAuthStore.getState().user.id, 'peer'];
  const people = { peer: { displayName: 'Test Peer', photoId: null } };
  const thread = {
    ...NO_MESSAGES,
    id: 'thread',
    kind: 'peer',
    coaching: null,
    memberIds,
    readerIds: memberIds,
    people,
    messageCount: 1,
  };
  Object.assign(backend.messages, {
    watchThread: createSubscription(thread),
    watchMessagesAfter: createSubscription([message]),
    watchThreadMarkers: createSubscription([]),
  });
  backend.callables.markThreadRead = async () => null;
  backend.callables.submitReport = jest.fn(async () => null);
  await openRoute('/messages/thread');
}

async function openMessageReport() {
  await openPeerThread();
  await pressControl('button', 'Report');
  await pressControl('button', 'Report this message');
}

test('a message is reported from its thread', async () => {
  await openMessageReport();
  await pressControl('radio', 'Spam or a scam');
  await pressControl('button', 'Send report');

  expect(backend.callables.submitReport).toHaveBeenCalledWith({
    target: { kind: 'message', threadId: 'thread', messageId: 'message' },
    reason: 'spam',
    note: '',
  });
  expect(screen.getByText('Report sent')).toBeVisible();
});

test('the other party is reported from a thread', async () => {
  await openPeerThread();
  await pressControl('button', 'Report');
  await pressControl('button', 'Report Test Peer');
  await pressControl('radio', 'Something else');
  await pressControl('button', 'Send report');

  expect(backend.callables.submitReport.mock.lastCall[0].target).toEqual({
    kind: 'member',
    memberId: 'peer',
  });
});

test('a report requires a reason', async () => {
  await openMessageReport();
  await pressControl('button', 'Send report');

  expect(screen.getByText('Choose what’s wrong.')).toBeVisible();
  expect(backend.callables.submitReport).not.toHaveBeenCalled();
});

test('a failed report keeps its note', async () => {
  await openMessageReport();
  backend.callables.submitReport.mockRejectedValueOnce(new Error());
  await pressControl('radio', 'Something else');
  await fillField(/^Anything to add/, 'Every day');
  await pressControl('button', 'Send report');

  expect(screen.getByText(/That didn’t work/)).toBeVisible();
  expect(screen.getByDisplayValue('Every day')).toBeVisible();
});

test('a suspension notice replaces the composer', async () => {
  await openPeerThread({ suspendedAt: 1 });

  expect(screen.getByText('Community and messages are suspended')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

test('Community asks a member with the placeholder name to choose another', async () => {
  await launchAsMember(createLocalMember({ displayName: 'Member' }));
  await pressControl('tab', 'Community');
  await pressControl('button', 'Choose a name');

  expect(screen.getByLabelText('Your name')).toBeVisible();
});

test.each([
  ['/sign-up', launchApp, 'Create account'],
  ['/settings/profile', launchAsMember, 'Save'],
])('%s rejects an offensive name', async (path, launch, submitLabel) => {
  await launch();
  await openRoute(path);
  await fillField('Your name', 'sh1thead');
  await pressControl('button', submitLabel);

  expect(screen.getByText(/Please choose a different one/)).toBeVisible();
});
