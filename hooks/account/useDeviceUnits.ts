import { useLocales } from 'expo-localization';

import type { Units } from '@/domain/progress/measures';

/** The `uk` measurement system maps to metric, since `imperial` also means US cups and °F in recipes. */
export function useDeviceUnits(): Units {
  const [{ measurementSystem, regionCode }] = useLocales();
  // `measurementSystem` is always null on the web.
  const usesUsUnits = measurementSystem === null ? regionCode === 'US' : measurementSystem === 'us';
  return usesUsUnits ? 'imperial' : 'metric';
}
