import { useEffect } from 'react';

import { useMemberStore } from '@/stores/member.store';
import { connectSession } from '@/stores/session.store';

/** Evaluating the Firebase SDK blocks the JavaScript thread, so it waits until her first screen is drawn. */
const CONNECT_DELAY_MS = 1_000;

/** Connects to the backend after start-up, and then calls `onLoaded`, which must be a stable function. */
export function useDeferredConnection(onLoaded: () => void): void {
  useEffect(() => {
    const canDrawFromMirror = useMemberStore.getState().member !== null;
    const timer = setTimeout(() => connectSession().then(onLoaded), canDrawFromMirror ? CONNECT_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [onLoaded]);
}
