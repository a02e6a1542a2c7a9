import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { ActionRefusedError, type RefusalReason } from '@/domain/actions/refusal';
import type { Action, ActionPayload } from '@/domain/actions/schema';
import type { DateKey, Moment } from '@/domain/dates';
import { createConsent } from '@/domain/member/consent';
import { holdOpenedDate } from '@/domain/member/today';
import { resolveActionPhotoIds } from '@/domain/photos/localIds';
import { getDeviceMoment } from '@/lib/deviceClock';
import type { Backend } from '@/lib/firebase/backend';
import { getBackend } from '@/lib/services';
import { isUserAction } from '@/lib/sync/deferral';
import { mergeIntoMirror } from '@/lib/sync/mirror';
import { EMPTY_VIEW, openReplica, type Replica, type ReplicaView } from '@/lib/sync/replica';
import { startReplicaSync, type ReplicaSync } from '@/lib/sync/replicaSync';
import { t } from '@/locales';
import type { MediaAudience, MediaFile } from '@/types/mediaStorage';

import { useCatalogStore } from './catalog.store';
import { useDeviceStore } from './device.store';
import {
  closePhotoQueues,
  flushPhotoQueues,
  openPhotoQueues,
  removeUnreferencedPhotos,
  storeLocalPhotos,
  useUploadQueueStore,
} from './photos.store';
import { showToast } from './toast.store';

/** Lets actions that belong together, such as a run of ticks or a workout and its badge, share a batch. */
const FLUSH_DELAY_MS = 1_000;

export const useMemberStore = create<ReplicaView>(() => EMPTY_VIEW);

let replica: Replica | undefined;
let replicaSync: ReplicaSync | undefined;
let flushTimer: ReturnType<typeof setTimeout> | undefined;

useMemberStore.subscribe(removeUnreferencedPhotos);
useCatalogStore.subscribe(({ catalog }) => replica?.setCatalog(catalog));
useDeviceStore.subscribe((device, previous) => {
  const isNetworkRestored = device.isOnline && !previous.isOnline;
  const isResumed = device.isForeground && !previous.isForeground;
  if (isNetworkRestored) replicaSync?.handleNetworkRestored();
  if (isResumed) replicaSync?.syncReplica();
  if (isNetworkRestored || isResumed) flushPhotoQueues();
  // A phone suspends timers in the background.
  if (!device.isForeground && previous.isForeground) replicaSync?.flushOutbox();
});

export function countUnsentActions(view: ReplicaView): number {
  return view.unsentActions.filter(isUserAction).length;
}

function showFailureToast(reason: RefusalReason | 'storageFailed'): void {
  showToast({ kind: 'error', title: t('sync.notSaved'), body: t(`sync.reasons.${reason}`) });
}

function reportFailure(action: Action, reason: RefusalReason | 'storageFailed'): void {
  if (isUserAction(action)) showFailureToast(reason);
}

export async function openMember(userId: string): Promise<void> {
  replica = await openReplica(userId, (view) => useMemberStore.setState(view));
  replica.setCatalog(useCatalogStore.getState().catalog);
  openPhotoQueues(replica, scheduleFlush);
}

export function startMemberSync(backend: Backend, onAccountDeleted: () => void): void {
  replicaSync =
    replica &&
    startReplicaSync(replica, backend, {
      onRefusal: ({ action, reason }) => reportFailure(action, reason),
      onAccountDeleted,
    });
  flushPhotoQueues();
}

export function closeMember(): void {
  replicaSync?.stop();
  replica?.close();
  closePhotoQueues();
  clearTimeout(flushTimer);
  flushTimer = undefined;
  replicaSync = undefined;
  replica = undefined;
  useMemberStore.setState(EMPTY_VIEW);
}

/** Takes effect on this device at once, and reaches her account with the next batch. */
export async function recordConsent(): Promise<void> {
  await replica?.setUnsentConsent(createConsent(Date.now()));
  replicaSync?.flushOutbox();
}

export async function discardDeferredActions(): Promise<void> {
  await replica?.discardDeferredActions();
}

export async function removeDamagedRecords(): Promise<void> {
  await replica?.removeDamagedRecords();
}

function scheduleFlush(): void {
  flushTimer ??= setTimeout(() => {
    flushTimer = undefined;
    replicaSync?.flushOutbox();
  }, FLUSH_DELAY_MS);
}

/** The moment to stamp an action or a session's start with. Its date is her today. */
export function getMemberMoment(deviceMoment: Moment = getDeviceMoment()): Moment {
  const { member } = useMemberStore.getState();
  return member ? holdOpenedDate(member.summary, deviceMoment) : deviceMoment;
}

function getNextActionMoment(): Moment {
  // Her profile's zone follows the device, and reading it from there is free.
  const zone = useMemberStore.getState().member?.summary.profile.timezone;
  return getMemberMoment(getDeviceMoment(Date.now(), zone));
}

/**
 * Applies an action at once, stores it in the outbox and starts a flush. Resolves to false, after telling her
 * why, if the action is refused or cannot be stored.
 */
export async function dispatchAction(
  payload: ActionPayload,
  moment: Moment = getNextActionMoment(),
): Promise<boolean> {
  if (!replica) return false;
  const action: Action = { ...payload, ...moment, id: randomUUID() };
  try {
    await replica.addAction(action);
  } catch (error) {
    if (!(error instanceof ActionRefusedError)) console.error(error);
    reportFailure(action, error instanceof ActionRefusedError ? error.reason : 'storageFailed');
    return false;
  }
  scheduleFlush();
  return true;
}

/**
 * Like `dispatchAction`, for an action that adds or removes photos. `files` go into the upload queue, and
 * `createPayload` receives their local ids. It does not wait for the network.
 */
export async function dispatchWithPhotos(
  files: MediaFile[],
  audience: MediaAudience,
  createPayload: (localIds: string[]) => ActionPayload,
): Promise<boolean> {
  const localIds = await storeLocalPhotos(files, audience).catch(console.error);
  if (!localIds) {
    showFailureToast('storageFailed');
    return false;
  }
  const { resolvedIds } = useUploadQueueStore.getState();
  const isDispatched = await dispatchAction(resolveActionPhotoIds(createPayload(localIds), resolvedIds));
  flushPhotoQueues();
  return isDispatched;
}

/** Adds days from before the mirror's window to the member in memory. */
export async function loadDays(from: DateKey, to: DateKey): Promise<void> {
  const activeReplica = replica;
  if (!activeReplica) return;
  const days = await (await getBackend()).members.fetchDaysBetween(activeReplica.userId, from, to);
  const mirror = activeReplica.getMirror();
  if (mirror) await activeReplica.setMirror(mergeIntoMirror(mirror, days));
}
