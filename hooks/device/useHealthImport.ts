import { useEffect } from 'react';

import { useDeviceStore } from '@/stores/device.store';
import { healthStore, syncHealth } from '@/stores/health.store';

/** Imports from the health store each time the app comes to the foreground. */
export function useHealthImport(): void {
  const isLoaded = healthStore.useStore((state) => state.isLoaded);
  const isForeground = useDeviceStore((device) => device.isForeground);
  useEffect(() => {
    if (isLoaded && isForeground) void syncHealth();
  }, [isLoaded, isForeground]);
}
