import { START_UP_DELAY_MS } from '@/constants/timing';
import { useBadgeAnnouncements } from '@/hooks/member/useBadgeAnnouncements';
import { useHasLasted } from '@/hooks/device/useHasLasted';
import { useHealthImport } from '@/hooks/device/useHealthSync';
import { useMasterClassSaveRetry } from '@/hooks/useMasterClassSaveRetry';
import { useMediaPrefetch } from '@/hooks/media/useMediaPrefetch';
import { useReminders } from '@/hooks/device/useReminders';
import { useScheduleRefresh } from '@/hooks/member/useScheduleRefresh';
import { useWatchedMasterClassBackfill } from '@/hooks/library/useWatchedMasterClassBackfill';

function DeferredEffects() {
  useScheduleRefresh();

  useMediaPrefetch();
  useReminders();
  useHealthImport();
  useMasterClassSaveRetry();
  useWatchedMasterClassBackfill();
  return null;
}

/** The background work that runs for as long as a member has the app open. */
export function MemberEffects() {
  useBadgeAnnouncements();
  return useHasLasted(true, START_UP_DELAY_MS) && <DeferredEffects />;
}
