import path from 'node:path';

import { runExpo } from '@/scripts/support/runCommand';

import { DEV_PROJECT_ID } from '../ports';
import { getStackDirectory } from '../stack/paths';

/** Exports an optimised web build of the dev entry for the stack on `webPort`, and returns its directory. */
export async function exportWeb(webPort: number, signal?: AbortSignal): Promise<string> {
  const outputDirectory = path.join(getStackDirectory(webPort), 'web');
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev'], signal);
  return outputDirectory;
}

/** Exports the release entry with the settings of the emulators' project, and returns its directory. */
export async function exportReleaseWeb(webPort: number, signal?: AbortSignal): Promise<string> {
  const outputDirectory = path.join(getStackDirectory(webPort), 'release');
  const env = { EXPO_PUBLIC_FIREBASE_PROJECT_ID: DEV_PROJECT_ID, EXPO_PUBLIC_FIREBASE_API_KEY: 'emulator' };
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory], signal, env);
  return outputDirectory;
}
