import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import functionsPackage from '@/functions/package.json';
import { getFunctionsBuildOptions } from '@/scripts/release/functionsBuildOptions';
import { build, context } from 'esbuild';

import type { Service } from './httpServer';

function getBuildOptions(outputDirectory: string) {
  return getFunctionsBuildOptions('dev/functions/index.ts', path.join(outputDirectory, 'index.js'));
}

/** Writes the functions' dev entry to `outputDirectory` as a package that the emulator can load. */
export async function bundleFunctions(outputDirectory: string): Promise<void> {
  const { engines, dependencies } = functionsPackage;
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify({ main: 'index.js', engines, dependencies }),
  );
  await build(getBuildOptions(outputDirectory));
}

/** Rebuilds the bundle on every source change. The emulator then reloads it. */
export async function watchFunctions(outputDirectory: string): Promise<Service> {
  const buildContext = await context(getBuildOptions(outputDirectory));
  await buildContext.watch();
  return { stop: () => buildContext.dispose() };
}
