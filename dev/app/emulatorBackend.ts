import { createBackend, type Backend } from '@/lib/firebase/backend';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { DEV_PROJECT_ID } from '../ports';
import { devHost, devPorts } from './devServer';

export function createEmulatorBackend(): Backend {
  const backend = createBackend({ projectId: DEV_PROJECT_ID, apiKey: 'emulator' });
  connectAuthEmulator(getAuth(), `http://${devHost}:${devPorts.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(), devHost, devPorts.firestore);
  connectFunctionsEmulator(getFunctions(), devHost, devPorts.functions);
  return backend;
}

export async function getSignedInUser() {
  await getAuth().authStateReady();
  const user = getAuth().currentUser;
  if (!user) throw new Error('getSignedInUser was called while signed out');
  return user;
}
