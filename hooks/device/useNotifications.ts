import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { getServices } from '@/lib/services';
import { showToast } from '@/stores/toast.store';
import type { NotificationContent } from '@/types/push';

const TAB_PATHS = ['/', '/community'];

/** Returns to the tabs instead of opening a second copy of them over the current screen. */
function openPath(path: string): void {
  if (TAB_PATHS.includes(path) && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** Opens a notification that she tapped, and shows one that arrives with the app open unless its thread is in view. */
export function useNotifications(): void {
  const pathname = usePathname();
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
