import { useBadgeAnnouncements } from '@/hooks/useBadgeAnnouncements';
import { useScheduleRefresh } from '@/hooks/useScheduleRefresh';

/** The background work that runs for as long as a member has the app open. */
export function MemberEffects() {
  useScheduleRefresh();
  useBadgeAnnouncements();
  return null;
}
