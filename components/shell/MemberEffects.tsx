import { useUnreadCountSync } from '@/hooks/community/useUnreadCounts';
import { useHealthImport } from '@/hooks/device/useHealthImport';
import { useNotifications } from '@/hooks/device/useNotifications';
import { useReminders } from '@/hooks/device/useReminders';
import { useWatchedMasterClassBackfill } from '@/hooks/library/useWatchedMasterClassBackfill';
import { useMediaPrefetch } from '@/hooks/media/useMediaPrefetch';
import { useBadgeAnnouncements } from '@/hooks/member/useBadgeAnnouncements';
import { useScheduleRefresh } from '@/hooks/member/useScheduleRefresh';
import { useMasterClassSaveRetry } from '@/hooks/player/useMasterClassSaveRetry';
import { useInvitationSync } from '@/hooks/together/useInvitations';

/** The background work that runs for as long as a member has the app open. */
export function MemberEffects() {
  useScheduleRefresh();
  useBadgeAnnouncements();
  useMediaPrefetch();
  useReminders();
  useNotifications();
  useUnreadCountSync();
  useInvitationSync();
  useHealthImport();
  useMasterClassSaveRetry();
  useWatchedMasterClassBackfill();
  return null;
}
