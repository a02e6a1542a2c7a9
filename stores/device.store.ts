import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { MINUTE_MS } from '@/domain/dates';
import { getUtcOffsetMinutes } from '@/lib/deviceClock';

function readLocalTime() {
  return { at: Date.now(), utcOffsetMinutes: getUtcOffsetMinutes() };
}

export const useDeviceStore = create(() => ({ ...readLocalTime(), isOnline: true, isForeground: true }));

/** Follows the device's time (to the minute), zone, connectivity and foreground state. Returns a function that stops. */
export function watchDevice(): () => void {
  let minuteTimer: ReturnType<typeof setTimeout>;
  function refreshLocalTime(): void {
    clearTimeout(minuteTimer);
    useDeviceStore.setState(readLocalTime());
    minuteTimer = setTimeout(refreshLocalTime, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  refreshLocalTime();

  const appStateSubscription = AppState.addEventListener('change', (status) => {
    refreshLocalTime();
    // iOS is 'inactive' under Control Centre or a permission prompt, with the app still in view.
    useDeviceStore.setState({ isForeground: status !== 'background' });
  });

  // The reachability check would poll a third-party address. Failed requests are retried anyway.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) =>
    useDeviceStore.setState({ isOnline: isConnected !== false }),
  );

  return () => {
    clearTimeout(minuteTimer);
    appStateSubscription.remove();
    stopWatchingNetwork();
  };
}
