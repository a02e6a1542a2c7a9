import { create } from 'zustand';

import { readRecord, writeRecord } from '@/lib/storage';

const STORAGE_KEY = 'preferences';

/** Settings of this device, which outlast a sign-out. */
interface Preferences {
  theme: 'system' | 'light' | 'dark';
  isMuted: boolean;
}

export const usePreferencesStore = create<Preferences>(() => ({ theme: 'system', isMuted: false }));

export async function restorePreferences(): Promise<void> {
  usePreferencesStore.setState((await readRecord<Preferences>(STORAGE_KEY)) ?? {});
}

export function updatePreferences(changes: Partial<Preferences>): Promise<void> {
  usePreferencesStore.setState(changes);
  return writeRecord(STORAGE_KEY, usePreferencesStore.getState());
}
