import { useEffect } from 'react';

import { START_UP_DELAY_MS } from '@/constants/timing';
import { useMemberStore } from '@/stores/member.store';
import { connectSession } from '@/stores/session.store';

/** Connects to the backend after start-up, and then calls `onLoaded`, which must be a stable function. */
export function useDeferredConnection(onLoaded: () => void): void {
  useEffect(() => {
    const canDrawFromMirror = useMemberStore.getState().member !== null;
    const timer = setTimeout(
      () => connectSession().then(onLoaded),
      canDrawFromMirror ? START_UP_DELAY_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [onLoaded]);
}
