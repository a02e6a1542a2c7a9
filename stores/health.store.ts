import { parseISO } from 'date-fns/parseISO';

import { getSyncWindow, listImportActions } from '@/domain/health/imports';
import { getDeviceDate } from '@/lib/deviceClock';
import { getServices } from '@/lib/services';

import { createUserStore } from './createUserStore';
import { dispatchAction, useMemberStore } from './member.store';
import { useSessionStore } from './session.store';

interface HealthSyncState {
  status: 'off' | 'on' | 'denied' | 'unavailable';
  lastSyncAt: number | null;
  hasFailed: boolean;
  /** iOS never reveals a denied read, so the help text also shows until something arrives. */
  hasReceivedWorkouts: boolean;
}

/** Kept per device, as the health store and its permission are. */
export const healthStore = createUserStore<HealthSyncState>('health', {
  status: 'off',
  lastSyncAt: null,
  hasFailed: false,
  hasReceivedWorkouts: false,
});

function updateState(changes: Partial<HealthSyncState>): Promise<void> {
  return healthStore.setValue({ ...healthStore.getValue(), ...changes });
}

export async function syncHealth(): Promise<void> {
  const { health } = getServices();
  const { status, lastSyncAt, hasReceivedWorkouts } = healthStore.getValue();
  const { user } = useSessionStore.getState();
  const joinedDate = useMemberStore.getState().member?.summary.joinedDate;
  if (!health || status !== 'on' || !joinedDate) return;

  const { readFrom, importFrom } = getSyncWindow(parseISO(joinedDate).getTime(), lastSyncAt);
  const workouts = await health.readWorkouts(new Date(readFrom)).catch(() => null);
  const { member } = useMemberStore.getState();
  if (!member || useSessionStore.getState().user !== user) return;
  if (!workouts) return updateState({ hasFailed: true });

  const results = await Promise.all(
    listImportActions(member, workouts, { importFrom, today: getDeviceDate() }, getDeviceDate).map(
      (payload) => dispatchAction(payload),
    ),
  );
  const hasFailed = results.includes(false);
  await updateState({
    hasFailed,
    lastSyncAt: hasFailed ? lastSyncAt : Date.now(),
    hasReceivedWorkouts: hasReceivedWorkouts || workouts.length > 0,
  });
}

export async function setHealthSync(isOn: boolean): Promise<void> {
  const permission = isOn ? await getServices().health?.requestPermission() : undefined;
  await updateState({ status: permission === 'granted' ? 'on' : (permission ?? 'off') });
  await syncHealth();
}
