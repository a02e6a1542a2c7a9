import { useEffect, useEffectEvent } from 'react';

import { listUnmarkedMasterClassIds } from '@/domain/library/masterClasses';

import { useMember } from '../member/useMember';

/** Once per launch, marks the master classes that only her logs show, before those logs leave the mirror. */
export function useWatchedMasterClassBackfill(): void {
  const member = useMember((state) => state.member);
  const catalog = useMember((state) => state.catalog);
  const dispatch = useMember((state) => state.dispatch);

  const markLoggedMasterClasses = useEffectEvent(() => {
    for (const workoutId of listUnmarkedMasterClassIds(member, catalog)) {
      void dispatch({ type: 'markMasterClassWatched', workoutId });
    }
  });
  useEffect(() => markLoggedMasterClasses(), []);
}
