import { createBackend, type Backend } from '@/lib/firebase/backend';
import { getRegionalFunctions } from '@/lib/firebase/callables';
import { useCatalogStore } from '@/stores/catalog.store';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { DEV_PROJECT_ID } from '../ports';
import { devHost, devPorts } from './devServer';

function waitForCatalog(): Promise<void> {
  return new Promise((resolve) => {
    if (useCatalogStore.getState().catalog) return resolve();
    const unsubscribe = useCatalogStore.subscribe(({ catalog }) => {
      if (!catalog) return;
      unsubscribe();
      resolve();
    });
  });
}

export function createEmulatorBackend(): Backend {
  const backend = createBackend({ projectId: DEV_PROJECT_ID, apiKey: 'emulator' });
  connectAuthEmulator(getAuth(), `http://${devHost}:${devPorts.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(), devHost, devPorts.firestore);
  connectFunctionsEmulator(getRegionalFunctions(), devHost, devPorts.functions);

  // Her account must not be created during the catalogue's download. See "Emulator faults" in docs/development.md.
  const syncActions: Backend['callables']['syncActions'] = async (request) => {
    await waitForCatalog();
    return backend.callables.syncActions(request);
  };
  return { ...backend, callables: { ...backend.callables, syncActions } };
}

export async function getSignedInUser() {
  await getAuth().authStateReady();
  const user = getAuth().currentUser;
  if (!user) throw new Error('getSignedInUser was called while signed out');
  return user;
}
