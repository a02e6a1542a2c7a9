import { useEffect, useEffectEvent, useRef } from 'react';

import { useDeviceStore } from '@/stores/device.store';

import { useMediaLocations } from './useMediaUrl';
import { useHasLasted } from '../device/useHasLasted';

const ONLINE_TIMEOUT_MS = 15_000;

/** Long enough to open a cached file, or to seek within the buffer. */
const OFFLINE_TIMEOUT_MS = 1_000;

/** True once a player has waited for data for longer than the timeout. A request that hangs emits no error. */
export function useIsMediaOverdue(isWaiting: boolean): boolean {
  const isOnline = useDeviceStore((device) => device.isOnline);
  return useHasLasted(isWaiting, isOnline ? ONLINE_TIMEOUT_MS : OFFLINE_TIMEOUT_MS);
}

/** Calls `onReachable` when `mediaId` stops being unreachable: the device reconnects, or a cached file is found. */
export function useMediaReachableEffect(mediaId: string | undefined, onReachable: () => void): void {
  const { cachedUri } = useMediaLocations(mediaId);
  const isOnline = useDeviceStore((device) => device.isOnline);
  const isReachable = isOnline || cachedUri !== undefined;
  const wasReachableRef = useRef(isReachable);
  const handleReachable = useEffectEvent(onReachable);

  useEffect(() => {
    if (isReachable && !wasReachableRef.current) handleReachable();
    wasReachableRef.current = isReachable;
  }, [isReachable]);
}
