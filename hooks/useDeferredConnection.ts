import { useEffect } from 'react';

import { preloadRoutes } from '@/lib/routeContext';
import { useMemberStore } from '@/stores/member.store';
import { connectSession, useSessionStore } from '@/stores/session.store';

/** Evaluating the Firebase SDK blocks the JavaScript thread, so it waits until her first screen is drawn. */
const CONNECT_DELAY_MS = 1_000;

export function useDeferredConnection(): void {
  const isConnected = useSessionStore((session) => session.isConnected);

  useEffect(() => {
    const canDrawFromMirror = useMemberStore.getState().member !== null;
    const timer = setTimeout(connectSession, canDrawFromMirror ? CONNECT_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (isConnected) preloadRoutes();
  }, [isConnected]);
}
