import { getBadgeGallery, type BadgeGallery } from '@/domain/rewards/badgeGallery';

import { useMember } from './useMember';

export function useBadgeGallery(): BadgeGallery {
  return useMember(({ summary, firstOpenDate, catalog }) => getBadgeGallery(summary, firstOpenDate, catalog));
}
