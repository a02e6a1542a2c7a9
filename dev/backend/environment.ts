import { DEV_PROJECT_ID, type Ports } from '../ports';

export const LOOPBACK_HOST = '127.0.0.1';

/** Points every Firebase Admin SDK instance in this process at the emulators on `ports`. */
export function setEmulatorEnvironment(ports: Ports): void {
  process.env.GCLOUD_PROJECT = DEV_PROJECT_ID;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
}
