import { useEffect } from 'react';

import { showBadgeToast } from '@/stores/toast.store';

import { useMember } from './useMember';

/** Shows each new badge once. The mark syncs with the action that earned it, so no other device repeats it. */
export function useBadgeAnnouncements(): void {
  const earnedBadges = useMember(({ summary }) => summary.badges);
  const catalog = useMember((state) => state.catalog);
  const dispatch = useMember((state) => state.dispatch);

  useEffect(() => {
    const newBadges = earnedBadges
      .filter((badge) => !badge.isAnnounced)
      .flatMap(({ id }) => catalog.badges.find(id) ?? []);
    if (newBadges.length === 0) return;
    void dispatch({ type: 'markBadgesAnnounced', badgeIds: newBadges.map((badge) => badge.id) });
    for (const badge of newBadges) showBadgeToast(badge);
  }, [earnedBadges, catalog, dispatch]);
}
