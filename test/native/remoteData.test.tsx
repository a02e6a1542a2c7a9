import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useRemotePages, useRemoteSubscription } from '@/hooks/data/useRemoteData';
import { setServices } from '@/lib/services';
import { useAuthStore } from '@/stores/auth.store';
import { queryClient } from '@/stores/queryClient';

const openObservers = new Set();

function subscribe(_backend, observer) {
  openObservers.add(observer);
  return () => openObservers.delete(observer);
}

function runAndSettle(callback) {
  return act(async () => {
    callback?.();
    await jest.advanceTimersByTimeAsync(10);
  });
}

async function mountHook(useHook) {
  const view = renderHook(useHook, {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });
  await runAndSettle();
  return view;
}

const useCount = () => useRemoteSubscription(['count'], subscribe);
const emitValue = (value) => runAndSettle(() => openObservers.forEach((observer) => observer.next(value)));

async function failListeners() {
  await runAndSettle(() =>
    openObservers.forEach((observer) => observer.error(new Error('permission-denied'))),
  );
  openObservers.clear();
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient.clear();
  setServices({ loadBackend: async () => ({}) });
  useAuthStore.setState({ user: { id: 'first' }, isBackendReady: true });
});

test('two components with one key share a listener', async () => {
  await mountHook(useCount);
  await mountHook(useCount);

  expect(openObservers.size).toBe(1);
});

test('the last unmount closes the listener', async () => {
  (await mountHook(useCount)).unmount();

  expect(openObservers.size).toBe(0);
});

test('a remount returns the cached value and listens again', async () => {
  const { unmount } = await mountHook(useCount);
  await emitValue(1);
  unmount();
  const { result } = await mountHook(useCount);

  expect([result.current.data, openObservers.size]).toEqual([1, 1]);
});

test('another user gets no cached value', async () => {
  const { unmount } = await mountHook(useCount);
  await emitValue(1);
  unmount();
  useAuthStore.setState({ user: { id: 'second' } });

  expect((await mountHook(useCount)).result.current.data).toBeUndefined();
});

test('a listener error hides the last value', async () => {
  const { result } = await mountHook(useCount);
  await emitValue(1);
  await failListeners();

  expect(result.current).toMatchObject({ data: undefined, error: expect.any(Error) });
});

test('retry opens a failed listener again', async () => {
  const { result } = await mountHook(useCount);
  await failListeners();
  await runAndSettle(result.current.retry);
  await emitValue(2);

  expect(result.current).toMatchObject({ data: 2, error: null });
});

test('loadMore appends pages until the cursor is null', async () => {
  const fetchPage = async (_backend, cursor) => ({
    items: [cursor],
    nextCursor: cursor < 2 ? cursor + 1 : null,
  });
  const useNumbers = () => useRemotePages(['numbers'], 1, fetchPage);
  const { result } = await mountHook(useNumbers);
  await runAndSettle(result.current.loadMore);
  await runAndSettle(result.current.loadMore);

  expect(result.current.data).toEqual([1, 2]);
});
