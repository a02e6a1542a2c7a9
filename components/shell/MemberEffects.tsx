import { START_UP_DELAY_MS } from '@/constants/timing';
import { useBadgeAnnouncements } from '@/hooks/useBadgeAnnouncements';
import { useHasLasted } from '@/hooks/useHasLasted';
import { useHealthImport } from '@/hooks/useHealthSync';
import { useMasterClassSaveRetry } from '@/hooks/useMasterClassSaveRetry';
import { useMediaPrefetch } from '@/hooks/useMediaPrefetch';
import { useReminders } from '@/hooks/useReminders';
import { useScheduleRefresh } from '@/hooks/useScheduleRefresh';
import { useWatchedMasterClassBackfill } from '@/hooks/useWatchedMasterClassBackfill';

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
