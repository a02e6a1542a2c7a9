import { createStore } from 'zustand/vanilla';

import { NewerFormatError } from '@/domain/format/migrate';

/** Where this launch has found data in a format that is newer than the app's. */
export const newerDataStore = createStore(() => ({
  isOnDevice: false,
  isOnServer: false,
  isUpdatePostponed: false,
}));

/** Rethrows any error but a `NewerFormatError`, which `newerDataStore` has recorded. */
export function ignoreNewerFormatError(error: unknown): void {
  if (!(error instanceof NewerFormatError)) throw error;
}
