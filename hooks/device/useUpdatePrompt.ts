import { useState } from 'react';
import { useStore } from 'zustand';

import { newerDataStore } from '@/lib/newerData';
import { openAppUpdate } from '@/lib/openAppUpdate';

export function useIsUpdatePromptShown(): boolean {
  return useStore(
    newerDataStore,
    ({ isOnDevice, isOnServer, isUpdatePostponed }) => isOnDevice || (isOnServer && !isUpdatePostponed),
  );
}

export function useUpdateControls() {
  // While the device's own records are readable, the app works from them as it does offline.
  const canPostpone = useStore(newerDataStore, ({ isOnDevice }) => !isOnDevice);
  const [hasFailed, setHasFailed] = useState(false);
  return {
    canPostpone,
    hasFailed,
    openUpdate: () => openAppUpdate().catch(() => setHasFailed(true)),
    postponeUpdate: () => newerDataStore.setState({ isUpdatePostponed: true }),
  };
}
