import type { HealthWorkout } from '@/domain/health/imports';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const DEFAULT_CONTROLS = {
  isPushDenied: false,
  isHealthDenied: false,
  areUploadsFailing: false,
  hasPurchased: false,
  watchWorkouts: [] as HealthWorkout[],
};

/** What the stand-ins answer, as set in the dev panel. It survives a restart, as a phone's own settings do. */
export const useControlsStore = create(
  persist(() => DEFAULT_CONTROLS, {
    name: 'dev/controls',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

const hydration = useControlsStore.persist.rehydrate();

export async function readControls() {
  await hydration;
  return useControlsStore.getState();
}
