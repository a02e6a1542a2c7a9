import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { getClockPath, type ClockDocument } from '../functions/devClock';
import { DEV_PROJECT_ID, getPorts } from '../ports';
import { createAuthClient } from './authClient';
import { setEmulatorEnvironment } from './environment';
import { createFunctionsClient } from './functionsClient';

/**
 * Returns a client for the emulators of the stack on `webPort`. The Admin SDK reads their addresses from
 * the environment, so a process can use only one stack.
 */
export function createBackend(webPort: number) {
  const ports = getPorts(webPort);
  setEmulatorEnvironment(ports);
  // A named app leaves the default one to `createFunctions`, which tests may call in the same process.
  const app = initializeApp({ projectId: DEV_PROJECT_ID }, 'dev-backend');
  const firestore = getFirestore(app);

  /** Sets the functions' clock for `userId`, or the default clock if it is null. The clock keeps running. */
  async function setServerClock(userId: string | null, epochMs: number): Promise<void> {
    const clock: ClockDocument = { offsetMs: epochMs - Date.now() };
    await firestore.doc(getClockPath(userId)).set(clock);
  }

  async function resetServerClock(userId: string | null): Promise<void> {
    await firestore.doc(getClockPath(userId)).delete();
  }

  return {
    ...createAuthClient(ports.auth),
    ...createFunctionsClient(ports.functions),
    setServerClock,
    resetServerClock,
    /** Admin access, which bypasses the security rules. */
    firestore,
    auth: getAuth(app),
  };
}

export type Backend = ReturnType<typeof createBackend>;
