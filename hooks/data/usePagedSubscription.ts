import { hashKey, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';

import type { Backend } from '@/lib/firebase/backend';
import type { Observer } from '@/types/observer';

import { useRemoteSubscription, type RemoteData } from './useRemoteData';

export interface PagedData<Item> extends RemoteData<Item[]> {
  /** True while the result fills its limit. */
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
}

/** The first items of a live query. A higher limit reads them all again, so `loadMore` doubles it to keep the total linear. */
export function usePagedSubscription<Item>(
  key: QueryKey,
  firstPageSize: number,
  subscribe: (backend: Backend, maxCount: number, observer: Observer<Item[]>) => () => void,
): PagedData<Item> {
  const keyHash = hashKey(key);
  const [request, setRequest] = useState({ keyHash, maxCount: firstPageSize });
  if (request.keyHash !== keyHash) setRequest({ keyHash, maxCount: firstPageSize });
  const { maxCount } = request;

  const { data: page, ...remote } = useRemoteSubscription<{ items: Item[]; maxCount: number }>(
    key,
    (backend, observer) =>
      subscribe(backend, maxCount, {
        ...observer,
        next: (items) => observer.next({ items, maxCount }),
      }),
    { reloadKey: [maxCount] },
  );

  // While a higher limit loads, `page` is the result of the previous one.
  const isLoadingMore = page !== undefined && page.maxCount < maxCount;
  const hasMore = page !== undefined && page.items.length === page.maxCount;

  function loadMore(): void {
    if (hasMore && !isLoadingMore) setRequest({ keyHash, maxCount: 2 * maxCount });
  }

  return { ...remote, data: page?.items, hasMore, isLoadingMore, loadMore };
}
