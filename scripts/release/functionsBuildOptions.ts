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
    // The app's .env is not deployed, so the region is inlined.
    define: {
      'process.env.EXPO_PUBLIC_FUNCTIONS_REGION': JSON.stringify(
        process.env.EXPO_PUBLIC_FUNCTIONS_REGION ?? '',
      ),
    },
    platform: 'node',
    target: 'node20',
    sourcemap: true,
  };
}
