import { initializeApp } from 'firebase-admin/app';

/** Starts the Admin SDK's default app. A real project is reached with Application Default Credentials. */
export function initializeAdminApp({
  projectId,
  emulatorHost,
}: {
  projectId: string;
  emulatorHost?: string;
}): void {
  if (emulatorHost) {
    process.env.FIRESTORE_EMULATOR_HOST = emulatorHost;
    process.env.METADATA_SERVER_DETECTION = 'none';
  }
  initializeApp({ projectId });
}
