import { useBadgeAnnouncements } from '@/hooks/useBadgeAnnouncements';
import { useMediaPrefetch } from '@/hooks/useMediaPrefetch';
import { useScheduleRefresh } from '@/hooks/useScheduleRefresh';

/** The background work that runs for as long as a member has the app open. */
export function MemberEffects() {
  useScheduleRefresh();
  useBadgeAnnouncements();
  useMediaPrefetch();
  return null;
}
