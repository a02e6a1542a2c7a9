import { act } from '@testing-library/react-native';

import { signOut, useAuthStore } from '@/stores/auth.store';
import { useMemberStore } from '@/stores/member.store';
import { createMemoryServer } from '@/test/support/memoryServer';

import { advanceTime, launchAsMember } from './app';
import { responsesByUrl } from './fakeFileSystem';
import { backend } from './services';
import { media } from './storedData';

/** Longer than the outbox's batching delay. */
const FLUSH_TIMEOUT_MS = 1_100;

const createSilentSubscription = () => () => {};

function watchEmptyQuery(...args) {
  args.at(-1).next([]);
  return () => {};
}

// A connected app prefetches the coming days' media.
beforeEach(() => media.forEach(({ id, url }) => responsesByUrl.set(url, id)));

// Signing out closes the app's subscriptions, so that the next launch opens its own.
afterEach(async () => {
  backend.auth.signOut = async () => {};
  await act(signOut);
});

/**
 * Connects the launched app to an in-memory server that stores `member`, and returns that server. Until this is
 * called, the backend never answers.
 */
export async function connectServer(member, accountChanges = {}, backendOverrides = {}) {
  const server = createMemoryServer(member.state);
  const account = { ...useMemberStore.getState().account, ...accountChanges };
  function watchAccount(_userId, observer) {
    observer.next(account);
    return () => {};
  }
  Object.assign(backend, server.backend, {
    members: { ...server.backend.members, watchAccount },
    catalog: { watchManifest: createSilentSubscription },
    community: { watchFirstReceivedRequest: watchEmptyQuery, watchConnections: watchEmptyQuery },
    messages: { watchThreads: watchEmptyQuery, watchUnreadThreads: watchEmptyQuery },
    together: { watchOpenInvitations: watchEmptyQuery },
    inbox: { watchWaitingThreads: watchEmptyQuery, watchInboxThreads: watchEmptyQuery },
    roster: { watchEntriesWithAlerts: watchEmptyQuery, watchEntry: createSilentSubscription },
    ...backendOverrides,
  });

  const [reportUserId] = backend.auth.watchUserId.mock.lastCall;
  await act(async () => reportUserId(useAuthStore.getState().user.id));
  await advanceTime(0);
  return server;
}

export async function launchWithServer(member) {
  return connectServer(await launchAsMember(member));
}

export function flushOutbox() {
  return advanceTime(FLUSH_TIMEOUT_MS);
}
