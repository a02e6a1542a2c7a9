import { create } from 'zustand';

import type { Workout } from '@/domain/catalog/schema';
import { readRecord, writeRecord } from '@/lib/storage';

const STORAGE_KEY = 'preferences';

/** Settings of this device, which outlast a sign-out. */
interface Preferences {
  theme: 'system' | 'light' | 'dark';
  isMuted: boolean;
  /** Her latest choice of pacing in a self-paced workout. */
  prefersHandsFree: boolean;
  isMusicOnByFormat: Record<Workout['format'], boolean>;
}

export const usePreferencesStore = create<Preferences>(() => ({
  theme: 'system',
  isMuted: false,
  prefersHandsFree: false,
  isMusicOnByFormat: { video: true, gif: false },
}));

export async function restorePreferences(): Promise<void> {
  usePreferencesStore.setState((await readRecord<Preferences>(STORAGE_KEY)) ?? {});
}

export function updatePreferences(changes: Partial<Preferences>): Promise<void> {
  usePreferencesStore.setState(changes);
  return writeRecord(STORAGE_KEY, usePreferencesStore.getState());
}

/** Turning the music on also unmutes, since it would otherwise stay silent. */
export function setMusicPreference(format: Workout['format'], isOn: boolean): Promise<void> {
  const { isMuted, isMusicOnByFormat } = usePreferencesStore.getState();
  return updatePreferences({
    isMuted: isMuted && !isOn,
    isMusicOnByFormat: { ...isMusicOnByFormat, [format]: isOn },
  });
}
