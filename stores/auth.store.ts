import { create } from 'zustand';

import type { SignInValues, SignUpFormValues } from '@/domain/credentials';
import { getErrorCode } from '@/lib/errors';
import { removeExportFile } from '@/lib/exportFile';
import { removeFiles } from '@/lib/media/removeFiles';
import { openUnsentPhotoStore } from '@/lib/media/unsentPhotos';
import { getBackend, getServices } from '@/lib/services';
import { getUserKey, listKeys, readRecord, removeRecords, writeRecord } from '@/lib/storage';
import { createRetryingTask } from '@/lib/sync/retryingTask';
import type { AuthUser } from '@/types/auth';

import { restoreCatalog, watchCatalog } from './catalog.store';
import { closeMember, startMemberSync, openMember, recordConsent } from './member.store';
import { stopNotifications } from './reminders.store';
import { useToastStore } from './toast.store';

/** The storage key of the signed-in user, as format version 1 named it. */
const AUTH_USER_KEY = 'session';
/** Key prefixes of what the server cannot restore at her next sign-in. */
const DEVICE_ONLY_PREFIXES = ['unsent/', 'health', 'player', 'unsavedMasterClasses'];

interface AuthState {
  user: AuthUser | null;
  /** True once Firebase has loaded and confirmed that `user` is signed in. */
  isBackendReady: boolean;
}

export const useAuthStore = create<AuthState>(() => ({ user: null, isBackendReady: false }));

/** Empty only between a sign-out and the unmounting of her screens. */
export function selectUserId({ user }: AuthState): string {
  return user?.id ?? '';
}

let unsubscribers: (() => void)[] = [];

/** Removes her data from this device. Records under `DEVICE_ONLY_PREFIXES` stay if `keepsUnsent` is set. */
async function closeUser({ keepsUnsent }: { keepsUnsent: boolean }): Promise<void> {
  const { user } = useAuthStore.getState();
  if (!user) return;
  unsubscribers.forEach((unsubscribe) => unsubscribe());
  unsubscribers = [];
  useAuthStore.setState({ user: null, isBackendReady: false });
  closeMember();
  stopNotifications();
  useToastStore.setState({ queue: [] });
  const userKeys = await listKeys(getUserKey(user.id, ''));
  const isDeviceOnly = (key: string) =>
    DEVICE_ONLY_PREFIXES.some((prefix) => key.startsWith(getUserKey(user.id, prefix)));
  await removeRecords([AUTH_USER_KEY, ...userKeys.filter((key) => !keepsUnsent || !isDeviceOnly(key))]);
  if (!keepsUnsent) await removeFiles(openUnsentPhotoStore(user.id));
  removeExportFile();
  await getServices().mediaStorage?.clearCache?.(user.id).catch(console.warn);
}

/** Leaves nothing of the deleted account `userId` on this device. */
async function closeDeletedUser(userId: string | undefined): Promise<void> {
  if (userId !== useAuthStore.getState().user?.id) return;
  await closeUser({ keepsUnsent: false });
  await (await getBackend()).auth.signOut();
}

const startSyncTask = createRetryingTask(async () => {
  const backend = await getBackend();
  const { user } = useAuthStore.getState();
  if (!user || unsubscribers.length > 0) return;

  const stopWatchingUser = backend.auth.watchUserId((userId) => {
    if (userId !== user.id) {
      // Firebase revoked her token, for example after a password reset.
      void closeUser({ keepsUnsent: true });
      return;
    }
    startMemberSync(backend, () => void closeDeletedUser(user.id));
    unsubscribers.push(watchCatalog(backend));
    useAuthStore.setState({ isBackendReady: true });
  });
  unsubscribers.push(stopWatchingUser);
});

/** Loads Firebase and starts syncing the signed-in user. Calling it again changes nothing. */
export const startBackendSync = startSyncTask.trigger;

/** Restores the signed-in user and her data from this device's storage alone. */
export async function restoreAuthUser(): Promise<void> {
  const user = await readRecord<AuthUser>(AUTH_USER_KEY);
  await Promise.all([restoreCatalog(), user && openMember(user.id)]);
  useAuthStore.setState({ user });
  // The previous process can have ended before its removal timer fired.
  removeExportFile();
}

async function openUser(user: AuthUser, { hasConsented = false } = {}): Promise<void> {
  await writeRecord(AUTH_USER_KEY, user);
  await openMember(user.id);
  if (hasConsented) await recordConsent();
  useAuthStore.setState({ user });
  startBackendSync();
}

export async function signUp({ hasConsented, ...values }: SignUpFormValues): Promise<void> {
  await openUser(await (await getBackend()).auth.signUp(values), { hasConsented });
}

export async function signIn(values: SignInValues): Promise<void> {
  await openUser(await (await getBackend()).auth.signIn(values));
}

export async function sendPasswordReset(email: string): Promise<void> {
  try {
    await (await getBackend()).auth.sendPasswordReset(email);
  } catch (error) {
    // The reply must not reveal whether the address has an account.
    if (getErrorCode(error) !== 'auth/user-not-found') throw error;
  }
}

export async function signOut(): Promise<void> {
  const backend = await getBackend();
  await closeUser({ keepsUnsent: true });
  await backend.auth.signOut();
}

export async function deleteAccount(password: string): Promise<void> {
  const { user } = useAuthStore.getState();
  const backend = await getBackend();
  try {
    await backend.auth.confirmPassword(password);
    await backend.callables.deleteAccount({});
  } catch (error) {
    // An earlier attempt deleted the account, and its reply was lost.
    if (getErrorCode(error) !== 'auth/user-disabled') throw error;
  }
  await closeDeletedUser(user?.id);
}
