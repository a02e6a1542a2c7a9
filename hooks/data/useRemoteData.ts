import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type QueryFunctionContext,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';

import type { Backend } from '@/lib/firebase/backend';
import { getBackend } from '@/lib/services';
import { useAuthStore } from '@/stores/auth.store';
import type { Observer } from '@/types/observer';

export interface RemoteData<Value> {
  /** Undefined until the server has answered. A recent answer for the same key is returned while it reloads. */
  data: Value | undefined;
  error: Error | null;
  retry(): void;
}

/** A name and every parameter of the request. Hooks with equal keys share one request, and null makes none. */
type RemoteKey = QueryKey | null;

interface ReloadOptions {
  /** Further inputs of the request. A change reloads it, and unlike a change of key keeps its data meanwhile. */
  reloadKey?: QueryKey;
}

interface RemotePage<Item, Cursor> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

function useCanRequest(key: RemoteKey): boolean {
  return useAuthStore((auth) => key !== null && auth.isBackendReady);
}

function createKeyOptions(kind: string, key: RemoteKey, reloadKey: QueryKey = []) {
  const queryKey: QueryKey = [kind, key, ...reloadKey];
  return {
    queryKey,
    placeholderData: <Data>(previousData: Data | undefined, previousQuery?: { queryKey: QueryKey }) =>
      isEqual(previousQuery?.queryKey[1], key) ? previousData : undefined,
  };
}

function toRemoteData<Value>(
  query: Pick<UseQueryResult, 'error' | 'isFetching' | 'refetch'>,
  data: Value | undefined,
): RemoteData<Value> {
  return {
    data,
    error: query.error && !query.isFetching ? query.error : null,
    retry: () => void query.refetch(),
  };
}

/** Fetches a value on mount, when the device comes back online, and every `refetchIntervalMs` if that is given. */
export function useRemoteValue<Value>(
  key: RemoteKey,
  fetchValue: (backend: Backend) => Promise<Value>,
  { reloadKey, refetchIntervalMs }: ReloadOptions & { refetchIntervalMs?: number } = {},
): RemoteData<Value> {
  const query = useQuery({
    ...createKeyOptions('value', key, reloadKey),
    refetchInterval: refetchIntervalMs,
    queryFn: useCanRequest(key) ? async () => fetchValue(await getBackend()) : skipToken,
  });
  return toRemoteData(query, query.data);
}

/** Keeps a listener open for as long as a component with this `key` is mounted. An error hides its last value. */
export function useRemoteSubscription<Value>(
  key: RemoteKey,
  subscribe: (backend: Backend, observer: Observer<Value>) => () => void,
  { reloadKey }: ReloadOptions = {},
): RemoteData<Value> {
  // The promise stays pending while the listener is open. The library aborts `signal` at the last unmount.
  async function streamValues({ client, queryKey, signal }: QueryFunctionContext): Promise<Value> {
    const backend = await getBackend();
    return new Promise((_resolve, reject) => {
      if (signal.aborted) return;
      const unsubscribe = subscribe(backend, {
        // Marked as stale whatever the clock does, so that the next mount opens a listener again.
        next: (value) => client.setQueryData(queryKey, value, { updatedAt: 0 }),
        error: reject,
      });
      signal.addEventListener('abort', () => unsubscribe());
    });
  }

  const query = useQuery({
    ...createKeyOptions('subscription', key, reloadKey),
    queryFn: useCanRequest(key) ? streamValues : skipToken,
  });
  return toRemoteData(query, query.isError ? undefined : query.data);
}

/** Fetches the page at `firstCursor` on mount, and each further one on `loadMore`. */
export function useRemotePages<Item, Cursor>(
  key: RemoteKey,
  firstCursor: Cursor,
  fetchPage: (backend: Backend, cursor: Cursor) => Promise<RemotePage<Item, Cursor>>,
): RemoteData<Item[]> & { loadMore(): void } {
  const query = useInfiniteQuery({
    queryKey: ['pages', key],
    queryFn: useCanRequest(key)
      ? async ({ pageParam }) => fetchPage(await getBackend(), pageParam as Cursor)
      : skipToken,
    initialPageParam: firstCursor,
    getNextPageParam: (page: RemotePage<Item, Cursor>) => page.nextCursor,
    // A refetch would read every loaded page again, so the pages stay as they are until the last unmount.
    staleTime: Infinity,
    gcTime: 0,
  });
  const items = query.data?.pages.flatMap((page) => page.items);
  return {
    ...toRemoteData(query, items),
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
  };
}
