import { useEffect } from 'react';

import { usePresence } from '@/hooks/coach/useCoaching';
import { useInboxCache } from '@/hooks/coach/useInbox';
import { useUnreadCountSync } from '@/hooks/community/useUnreadCounts';
import { useNotifications } from '@/hooks/device/useNotifications';
import { ensurePushRegistration } from '@/stores/reminders.store';

/** The background work that runs for as long as a coach has the app open. */
export function CoachEffects() {
  usePresence();
  useInboxCache();
  useNotifications();
  useUnreadCountSync();
  useEffect(ensurePushRegistration, []);
  return null;
}
