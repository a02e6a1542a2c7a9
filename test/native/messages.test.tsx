import { act, screen } from '@testing-library/react-native';

import { NO_MESSAGES } from '@/domain/community/threads';
import { getUserKey, listKeys } from '@/lib/storage';
import { useAuthStore } from '@/stores/auth.store';

import { advanceTime, fillField, launchAsMember, openRoute, pressControl, restartApp } from './support/app';
import { connectServer } from './support/server';
import { backend, services } from './support/services';

const THREAD_PATH = '/messages/thread';
const INCOMING_MESSAGE = {
  id: 'first',
  threadId: 'thread',
  sequence: 1,
  senderId: 'friend',
  body: 'Walk on Friday?',
  sentAt: 0,
};

const observersByQuery = new Map();

const getUserId = () => useAuthStore.getState().user.id;

function createSubscription(queryName) {
  return (...args) => {
    observersByQuery.set(queryName, args.at(-1));
    return () => {};
  };
}

async function emitResult(queryName, value) {
  await act(async () => observersByQuery.get(queryName).next(value));
  await advanceTime(0);
}

async function denyThread() {
  const error = Object.assign(new Error('Missing or insufficient permissions.'), {
    code: 'permission-denied',
  });
  await act(async () => observersByQuery.get('thread').error(error));
  await advanceTime(10);
}

function createThread({ id = 'thread', unreadCount = 0, ...fields } = {}) {
  const memberIds = [getUserId(), 'friend'];
  return {
    ...NO_MESSAGES,
    id,
    kind: 'peer',
    coaching: null,
    memberIds,
    readerIds: memberIds,
    people: { friend: { displayName: 'Test Friend', photoId: null } },
    messageCount: 1,
    unreadCounts: { [getUserId()]: unreadCount },
    ...fields,
  };
}

async function launchWithMessaging(accountChanges = {}) {
  await connectServer(await launchAsMember(), accountChanges, {
    community: { watchFirstReceivedRequest: createSubscription('requests') },
    messages: {
      watchThreads: createSubscription('threads'),
      watchUnreadThreads: createSubscription('unreadThreads'),
      watchThread: createSubscription('thread'),
      watchMessagesAfter: createSubscription('messages'),
      watchThreadMarkers: createSubscription('markers'),
      writePresence: async () => {},
    },
  });
}

async function openThread(thread = createThread()) {
  await openRoute(THREAD_PATH);
  await emitResult('thread', thread);
  await emitResult('messages', [INCOMING_MESSAGE]);
}

async function sendReply(sendMessage) {
  backend.callables.sendMessage = sendMessage;
  await fillField('Message', 'Yes please');
  await pressControl('button', 'Send');
}

const sendFailingReply = () => sendReply(() => Promise.reject(new Error('The network request failed')));

async function receiveNotification(path, wasOpened) {
  const [handleNotification] = services.push.onReceive.mock.lastCall;
  await act(async () =>
    handleNotification({ title: 'New message', body: 'Tap to read it.', path }, wasOpened),
  );
  await advanceTime(0);
}

describe('a member', () => {
  beforeEach(() => launchWithMessaging());

  test.each([
    [8, 'Messages, 8 unread'],
    [10, 'Messages, more than 9 unread'],
  ])('with %d unread threads sees "%s" in the header', async (length, name) => {
    const threads = Array.from({ length }, (_, index) =>
      createThread({ id: `thread-${index}`, unreadCount: 1 }),
    );
    await emitResult('unreadThreads', threads);

    expect(screen.getByRole('button', { name })).toBeVisible();
  });

  test('sees a thread as read before the server confirms it', async () => {
    let confirmRead;
    backend.callables.markThreadRead = () => new Promise((resolve) => (confirmRead = resolve));
    await emitResult('unreadThreads', [createThread({ unreadCount: 1 })]);
    await openThread(createThread({ unreadCount: 1 }));
    await pressControl('button', 'Back');

    expect(screen.getByRole('button', { name: 'Messages' })).toBeVisible();
    await act(async () => confirmRead());
  });

  test('sees a connection request on the Community tab', async () => {
    await emitResult('requests', [{ state: 'pending' }]);

    expect(screen.getByRole('tab', { name: 'Community, request waiting' })).toBeVisible();
  });

  test('sees a failed message in the header and on its thread’s row', async () => {
    await openThread();
    await sendFailingReply();
    await pressControl('button', 'Back');
    await pressControl('button', 'Messages, 1 not sent');
    await emitResult('threads', [createThread()]);

    expect(screen.getByText('1 not sent')).toBeVisible();
  });

  test('can reach a failed message whose thread has closed', async () => {
    await openThread();
    await sendFailingReply();
    await pressControl('button', 'Back');
    await openRoute('/threads');
    await emitResult('threads', []);
    await pressControl('button', 'See what you wrote');
    await denyThread();

    expect(screen.getByText('Yes please')).toBeVisible();
  });

  test('is told of a failed message at sign-out', async () => {
    await openThread();
    await sendFailingReply();
    await pressControl('button', 'Back');
    await openRoute('/settings');
    await pressControl('button', 'Sign out');

    expect(screen.getByText('A message hasn’t been sent')).toBeVisible();
  });

  test('sees a thread’s name and history after an offline restart', async () => {
    await openThread();
    await restartApp();
    await openRoute(THREAD_PATH);

    expect(screen.getByRole('heading', { name: 'Test Friend' })).toBeVisible();
    expect(screen.getByText('Walk on Friday?')).toBeVisible();
  });

  test('sees a confirmed message as sent after a restart, though no listener reported it', async () => {
    await openThread();
    await sendReply(async (request) => ({ ...request, sequence: 2, senderId: getUserId(), sentAt: 0 }));
    await restartApp();
    await openRoute(THREAD_PATH);

    expect(screen.getByText(/· Sent$/)).toBeVisible();
  });

  test('keeps no copy of a thread that the rules deny', async () => {
    await openThread();
    await denyThread();

    expect(await listKeys(getUserKey(getUserId(), 'conversations/'))).toEqual([]);
  });

  test('gets no toast for the thread that is in view', async () => {
    await openThread();
    await receiveNotification(THREAD_PATH, false);

    expect(screen.queryByText('New message')).toBeNull();
  });

  test('opens the thread of a tapped notification', async () => {
    await receiveNotification(THREAD_PATH, true);

    expect(screen.getByLabelText('Message')).toBeVisible();
  });

  test('has her device unregistered from push at sign-out', async () => {
    services.push.unregisterDevice.mockClear();
    backend.auth.signOut = async () => {};
    await openRoute('/settings');
    await pressControl('button', 'Sign out');

    expect(services.push.unregisterDevice).toHaveBeenCalledTimes(1);
  });
});

describe('a covering coach', () => {
  beforeEach(async () => {
    await launchWithMessaging({ role: 'coach' });
    await openThread(
      createThread({
        kind: 'coach',
        coaching: { memberId: 'friend', specialty: 'trainer' },
        readerIds: ['friend'],
        waitingSince: 0,
        isFlagged: true,
        coverGrant: { staffIds: [getUserId()], firstSequence: 1, expiresAt: null },
      }),
    );
  });

  test('stores no copy of the thread', async () => {
    expect(await listKeys(getUserKey(getUserId(), 'conversations/'))).toEqual([]);
  });

  test('marks the last message on screen as needing no reply', async () => {
    backend.callables.markNoReplyNeeded = jest.fn();
    await pressControl('button', 'No reply needed');
    await pressControl('button', 'Yes, no reply needed');

    expect(backend.callables.markNoReplyNeeded.mock.calls).toEqual([[{ threadId: 'thread', sequence: 1 }]]);
  });

  test('is told why the thread closed', async () => {
    backend.callables.getThreadClosureReason = async () => 'accountDeleted';
    await denyThread();

    expect(screen.getByText('This member has deleted her account')).toBeVisible();
  });

  test('still sees her draft when the thread closes', async () => {
    backend.callables.getThreadClosureReason = async () => 'coverEnded';
    await fillField('Message', 'Sorry for the wait');
    await denyThread();

    expect(screen.getByText('Sorry for the wait')).toBeVisible();
  });
});
