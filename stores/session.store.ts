import { create } from 'zustand';

import type { SignInValues, SignUpValues } from '@/domain/credentials';
import { getErrorCode } from '@/lib/errors';
import { removeFiles } from '@/lib/media/removeFiles';
import { openUnsentPhotoStore } from '@/lib/media/unsentPhotos';
import { getBackend, getServices } from '@/lib/services';
import { getUserKey, listKeys, readRecord, removeRecords, writeRecord } from '@/lib/storage';
import { createRetryingTask } from '@/lib/sync/retryingTask';
import type { SessionUser } from '@/types/session';

import { restoreCatalog, watchCatalog } from './catalog.store';
import { closeMember, connectMember, openMember } from './member.store';
import { replaceReminders } from './reminders.store';
import { useToastStore } from './toast.store';

const SESSION_KEY = 'session';
/** Key prefixes of what the server cannot restore at her next sign-in. */
const DEVICE_ONLY_PREFIXES = ['unsent/', 'health'];

interface SessionState {
  user: SessionUser | null;
  /** True once Firebase has loaded and confirmed that `user` is signed in. */
  isConnected: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ user: null, isConnected: false }));

let unsubscribers: (() => void)[] = [];

/** Removes her data from this device. Records under `DEVICE_ONLY_PREFIXES` stay if `keepsUnsent` is set. */
async function endSession({ keepsUnsent }: { keepsUnsent: boolean }): Promise<void> {
  const { user } = useSessionStore.getState();
  if (!user) return;
  unsubscribers.forEach((unsubscribe) => unsubscribe());
  unsubscribers = [];
  useSessionStore.setState({ user: null, isConnected: false });
  closeMember();
  replaceReminders([]);
  useToastStore.setState({ queue: [] });
  const userKeys = await listKeys(getUserKey(user.id, ''));
  const isDeviceOnly = (key: string) =>
    DEVICE_ONLY_PREFIXES.some((prefix) => key.startsWith(getUserKey(user.id, prefix)));
  await removeRecords([SESSION_KEY, ...userKeys.filter((key) => !keepsUnsent || !isDeviceOnly(key))]);
  if (!keepsUnsent) await removeFiles(openUnsentPhotoStore(user.id));
}

/** Leaves nothing of the deleted account `userId` on this device. */
async function endDeletedSession(userId: string | undefined): Promise<void> {
  if (userId !== useSessionStore.getState().user?.id) return;
  await endSession({ keepsUnsent: false });
  await (await getBackend()).auth.signOut();
}

const connectTask = createRetryingTask(async () => {
  const backend = await getBackend();
  const { user } = useSessionStore.getState();
  if (!user || unsubscribers.length > 0) return;

  const stopWatchingUser = backend.auth.watchUserId((userId) => {
    if (userId !== user.id) {
      // Firebase revoked the session, for example after a password reset.
      void endSession({ keepsUnsent: true });
      return;
    }
    connectMember(backend, () => void endDeletedSession(user.id));
    unsubscribers.push(watchCatalog(backend));
    useSessionStore.setState({ isConnected: true });
  });
  unsubscribers.push(stopWatchingUser);
});

/** Loads Firebase and starts syncing the signed-in user. Calling it again changes nothing. */
export const connectSession = connectTask.trigger;

/** Opens the stored session from this device's storage alone. */
export async function restoreSession(): Promise<void> {
  const user = await readRecord<SessionUser>(SESSION_KEY);
  await Promise.all([restoreCatalog(), user && openMember(user.id)]);
  useSessionStore.setState({ user });
}

async function startSession(user: SessionUser): Promise<void> {
  await writeRecord(SESSION_KEY, user);
  await openMember(user.id);
  useSessionStore.setState({ user });
  connectSession();
}

export async function signUp(values: SignUpValues): Promise<void> {
  await startSession(await (await getBackend()).auth.signUp(values));
}

export async function signIn(values: SignInValues): Promise<void> {
  await startSession(await (await getBackend()).auth.signIn(values));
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
  await endSession({ keepsUnsent: true });
  await backend.auth.signOut();
}

export async function deleteAccount(password: string): Promise<void> {
  const { user } = useSessionStore.getState();
  const backend = await getBackend();
  try {
    await backend.auth.confirmPassword(password);
    // Her photos go first, while media storage still accepts her token.
    await getServices().mediaStorage?.removeAll();
    await backend.callables.deleteAccount({});
  } catch (error) {
    // An earlier attempt deleted the account, and its reply was lost.
    if (getErrorCode(error) !== 'auth/user-disabled') throw error;
  }
  await endDeletedSession(user?.id);
}
