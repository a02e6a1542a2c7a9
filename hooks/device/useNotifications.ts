import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { isTabPath, useReturnToTab } from '@/hooks/navigation/useReturnToTab';
import { getServices } from '@/lib/services';
import { showToast } from '@/stores/toast.store';
import type { NotificationContent } from '@/types/push';

/** Opens a notification that she tapped, and shows one that arrives with the app open unless its thread is in view. */
export function useNotifications(): void {
  const pathname = usePathname();
  const returnToTab = useReturnToTab();
  const openPath = (path: string) => (isTabPath(path) ? returnToTab(path) : router.navigate(path));
  const handleNotification = useEffectEvent(
    ({ title, body, path }: NotificationContent, wasOpened: boolean) => {
      const isThreadInView = path === pathname && path.startsWith('/messages/');
      if (isThreadInView) return;
      if (wasOpened) openPath(path);
      else showToast({ kind: 'reminder', title, body, onPress: () => openPath(path) });
    },
  );

  useEffect(
    () => getServices().push?.onReceive((content, wasOpened) => handleNotification(content, wasOpened)),
    [],
  );
}
