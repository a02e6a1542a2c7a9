import { reloadAppAsync } from 'expo';
import { AppState, Platform } from 'react-native';

import { getDeviceZone } from './deviceClock';

/**
 * Hermes caches the UTC offset for as long as its runtime lives (facebook/hermes#1751), so `Date` would keep the
 * old zone after a flight. This restarts the runtime when the app resumes in a new zone. Returns a function that stops.
 */
export function reloadOnZoneChange(): () => void {
  if (Platform.OS === 'web') return () => {};
  const launchZone = getDeviceZone();
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active' && getDeviceZone() !== launchZone) void reloadAppAsync('The time zone changed');
  });
  return () => subscription.remove();
}
