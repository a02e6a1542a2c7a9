import type { Workout } from '@/domain/catalog/schema';
import { usePreferencesStore } from '@/stores/preferences.store';

/** True if the player of `format` should play the workout's music. Muting overrides her music preference. */
export function useIsMusicOn(format: Workout['format']): boolean {
  return usePreferencesStore(({ isMuted, isMusicOnByFormat }) => !isMuted && isMusicOnByFormat[format]);
}
