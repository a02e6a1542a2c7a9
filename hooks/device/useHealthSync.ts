import { useEffect } from 'react';

import { getServices } from '@/lib/services';
import { useDeviceStore } from '@/stores/device.store';
import { healthStore, setHealthSync, syncHealth } from '@/stores/health.store';

export function useHealthSync() {
  return {
    ...healthStore.useStore().value,
    isAvailable: getServices().health !== undefined,
    setHealthSync,
    syncHealth,
  };
}

/** Imports from the health store each time the app comes to the foreground. */
export function useHealthImport(): void {
  const isLoaded = healthStore.useStore((state) => state.isLoaded);
  const isForeground = useDeviceStore((device) => device.isForeground);
  useEffect(() => {
    if (isLoaded && isForeground) void syncHealth();
  }, [isLoaded, isForeground]);
}
