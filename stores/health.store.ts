import { parseISO } from 'date-fns/parseISO';

import { getLocalDate, type DateKey } from '@/domain/dates';
import { getSyncWindow, listImportActions } from '@/domain/health/imports';
import { getDeviceDate } from '@/lib/deviceClock';
import { getServices } from '@/lib/services';
import type { HealthPermission, HealthSource } from '@/types/health';

import { useAuthStore } from './auth.store';
import { createUserStore } from './createUserStore';
import { dispatchAction, getMemberMoment, useMemberStore } from './member.store';

type SyncStatus = 'off' | 'on' | 'denied' | 'unavailable';

export interface HealthSyncState {
  status: SyncStatus;
  lastSyncAt: number | null;
  hasFailed: boolean;
  /** False after an empty read, which is all that iOS reveals of a denied permission. */
  hasReceivedWorkouts: boolean;
  /** The ids in the latest read that was not empty. Only these records can be detected as deleted. */
  recordIds?: string[];
}

/** Kept per device and across a sign-out, as the health store and its permission are. */
export const healthStore = createUserStore<HealthSyncState>('health', {
  status: 'off',
  lastSyncAt: null,
  hasFailed: false,
  hasReceivedWorkouts: false,
});

function updateState(changes: Partial<HealthSyncState>): Promise<void> {
  return healthStore.setValue({ ...healthStore.getValue(), ...changes });
}

/** Sync stops when the permission is withdrawn, and only she turns it on again. */
function applyPermission(status: SyncStatus, permission: HealthPermission): SyncStatus {
  if (permission !== 'granted') return permission;
  return status === 'on' ? 'on' : 'off';
}

/** Resolves to the changes to the sync state. Imports nothing if `isCancelled` is true after the read. */
async function importWorkouts(
  health: HealthSource,
  joinedDate: DateKey,
  isCancelled: () => boolean,
): Promise<Partial<HealthSyncState>> {
  const { lastSyncAt, recordIds: previousIds = [] } = healthStore.getValue();
  const { readFrom, importFrom } = getSyncWindow(parseISO(joinedDate).getTime(), lastSyncAt);
  const readAt = Date.now();
  const workouts = await health.readWorkouts(new Date(readFrom));
  const { member } = useMemberStore.getState();
  if (!member || isCancelled()) return {};

  const read = { workouts, previousIds, importFrom, readAt };
  const payloads = listImportActions(member, read, getLocalDate(getMemberMoment()), getDeviceDate);
  const results = await Promise.all(payloads.map((payload) => dispatchAction(payload)));
  if (results.includes(false)) return { hasFailed: true };

  const hasReceivedWorkouts = workouts.length > 0;
  const recordIds = hasReceivedWorkouts ? workouts.map(({ id }) => id) : previousIds;
  return { hasFailed: false, lastSyncAt: readAt, hasReceivedWorkouts, recordIds };
}

/** Checks the permission, which she can change in the system's settings, and imports if sync is still on. */
export async function syncHealth(): Promise<void> {
  const { health } = getServices();
  const { status } = healthStore.getValue();
  const { user } = useAuthStore.getState();
  const joinedDate = useMemberStore.getState().member?.summary.joinedDate;
  if (!health || status === 'off' || !joinedDate) return;

  const isCancelled = () => useAuthStore.getState().user !== user || healthStore.getValue().status !== status;
  let changes: Partial<HealthSyncState>;
  try {
    const newStatus = applyPermission(status, await health.getPermission());
    changes =
      newStatus === 'on' ? await importWorkouts(health, joinedDate, isCancelled) : { status: newStatus };
  } catch {
    changes = { hasFailed: true };
  }
  if (!isCancelled()) await updateState(changes);
}

export async function setHealthSync(isOn: boolean): Promise<void> {
  const permission = isOn ? await getServices().health?.requestPermission() : undefined;
  await updateState({ status: permission === 'granted' ? 'on' : (permission ?? 'off') });
  await syncHealth();
}
