import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { resolveFromRoot } from '@/scripts/support/paths';

import { LOOPBACK_HOST } from '../backend/environment';
import type { Ports } from '../ports';
import { getFunctionsDirectory, getStackDirectory } from './paths';

async function writeJson(filePath: string, value: unknown): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, JSON.stringify(value, null, 2));
}

/** Writes the stack's own firebase.json. Only the emulators that the app calls bind to `bindHost`. */
export function writeEmulatorConfig(ports: Ports, bindHost: string): Promise<void> {
  const stackDirectory = getStackDirectory(ports.web);
  return writeJson(path.join(stackDirectory, 'firebase.json'), {
    firestore: { rules: resolveFromRoot('firestore.rules') },
    functions: { source: path.relative(stackDirectory, getFunctionsDirectory(ports.web)) },
    emulators: {
      auth: { host: bindHost, port: ports.auth },
      firestore: { host: bindHost, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host: bindHost, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // Each rules test file has a project of its own.
      singleProjectMode: false,
    },
  });
}

/** Returns environment variables that keep the Firebase CLI offline and its state in `tempDirectory`. */
export async function prepareCliEnvironment(tempDirectory: string): Promise<Record<string, string>> {
  // The CLI downloads its message of the day unless its settings record a recent download.
  await writeJson(path.join(tempDirectory, 'configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });
  return {
    XDG_CONFIG_HOME: tempDirectory,
    // The hub locator is a temp file named after the project id, which all stacks have in common.
    TMPDIR: tempDirectory,
    NO_UPDATE_NOTIFIER: '1',
    METADATA_SERVER_DETECTION: 'none',
    // Discovery through a file; the default opens a random port that may belong to another stack.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    // Each functions worker takes about 100 MB.
    FUNCTIONS_EMULATOR_PARALLEL: '10',
  };
}
