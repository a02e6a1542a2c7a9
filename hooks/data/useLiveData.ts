import { useEffect, useRef, useState } from 'react';

import type { Backend } from '@/lib/firebase/backend';
import { getBackend } from '@/lib/services';
import { useSessionStore } from '@/stores/session.store';
import type { Observer } from '@/types/observer';

export interface LiveData<Value> {
  /** Undefined until the server has answered. */
  data: Value | undefined;
  hasFailed: boolean;
  retry(): void;
}

/** Subscribes while mounted, and again whenever `key` changes. A null `key` subscribes to nothing. */
export function useLiveData<Value>(
  key: string | null,
  subscribe: (backend: Backend, observer: Observer<Value>) => () => void,
): LiveData<Value> {
  const isConnected = useSessionStore((session) => session.isConnected);
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ key: string; data?: Value; hasFailed?: boolean }>();

  // React 19.2 does not refresh a `useEffectEvent` callback inside a memoised component.
  const subscribeRef = useRef(subscribe);
  useEffect(() => {
    subscribeRef.current = subscribe;
  });

  useEffect(() => {
    if (key === null || !isConnected) return;
    const openSubscription = subscribeRef.current;
    const subscription = getBackend().then((backend) =>
      openSubscription(backend, {
        next: (data) => setResult({ key, data }),
        error: () => setResult({ key, hasFailed: true }),
      }),
    );
    return () => void subscription.then((unsubscribe) => unsubscribe());
  }, [key, isConnected, attempt]);

  function retry(): void {
    setResult(undefined);
    setAttempt(attempt + 1);
  }

  const current = result?.key === key ? result : undefined;
  return { data: current?.data, hasFailed: current?.hasFailed ?? false, retry };
}
