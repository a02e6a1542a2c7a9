import { useDeviceStore } from '@/stores/device.store';

export function useIsOnline(): boolean {
  return useDeviceStore((device) => device.isOnline);
}
