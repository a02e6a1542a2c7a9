import { updatePreferences, usePreferencesStore } from '@/stores/preferences.store';

export function usePreferences() {
  return { ...usePreferencesStore(), updatePreferences };
}
