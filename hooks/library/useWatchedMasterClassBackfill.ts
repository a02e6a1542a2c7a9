import { useEffect } from 'react';

import { listUnmarkedMasterClassIds } from '@/domain/library/masterClasses';
import { ownMemberStateStore } from '@/stores/memberState.store';

/** Once per launch, marks the master classes that only her logs show, before those logs leave the mirror. */
export function useWatchedMasterClassBackfill(): void {
  useEffect(() => {
    const state = ownMemberStateStore.getState();
    if (!state) return;
    for (const workoutId of listUnmarkedMasterClassIds(state.member, state.catalog)) {
      void state.dispatch({ type: 'markMasterClassWatched', workoutId });
    }
  }, []);
}
