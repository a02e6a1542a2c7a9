import type { BuildOptions } from 'esbuild';

import { ROOT_DIRECTORY } from '../support/paths';

/** Bundles everything but the two SDKs in functions/package.json, which a deployment installs itself. */
export function getFunctionsBuildOptions(entryPath: string, outputPath: string): BuildOptions {
  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    external: ['firebase-admin', 'firebase-functions'],
    platform: 'node',
    target: 'node20',
    sourcemap: true,
  };
}
