import { create } from 'zustand';

import { ignoreNewerFormatError } from '@/lib/newerData';
import { getUserKey, readRecord, writeRecord } from '@/lib/storage';

import { useAuthStore } from './auth.store';

/**
 * A store that is saved on this device for the signed-in user. It loads when she signs in and resets when she
 * signs out. `shouldSave` limits the writes of a value that changes many times a second.
 */
export function createUserStore<Value>(
  name: string,
  initialValue: Value,
  shouldSave: (value: Value, previousValue: Value) => boolean = () => true,
) {
  const useStore = create(() => ({ value: initialValue, isLoaded: false }));
  const getUserId = () => useAuthStore.getState().user?.id;

  async function loadValue(): Promise<void> {
    const userId = getUserId();
    useStore.setState({ value: initialValue, isLoaded: false });
    if (!userId) return;
    const storedValue = await readRecord<Value>(getUserKey(userId, name));
    if (userId === getUserId()) useStore.setState({ value: storedValue ?? initialValue, isLoaded: true });
  }

  async function setValue(value: Value): Promise<void> {
    const userId = getUserId();
    if (!userId) return;
    const previousValue = useStore.getState().value;
    useStore.setState({ value });
    if (shouldSave(value, previousValue)) await writeRecord(getUserKey(userId, name), value);
  }

  let loading = loadValue().catch(ignoreNewerFormatError);
  useAuthStore.subscribe(({ user }, previous) => {
    if (user?.id !== previous.user?.id) loading = loadValue().catch(ignoreNewerFormatError);
  });

  return { useStore, setValue, waitUntilLoaded: () => loading, getValue: () => useStore.getState().value };
}
