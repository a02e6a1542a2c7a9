import path from 'node:path';

import { runExpo } from '@/scripts/support/runCommand';

import { getStackDirectory } from '../stack/paths';

/** Exports an optimised web build of the dev entry for the stack on `webPort`, and returns its directory. */
export async function exportWeb(webPort: number, signal?: AbortSignal): Promise<string> {
  const outputDirectory = path.join(getStackDirectory(webPort), 'web');
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev'], signal);
  return outputDirectory;
}
