import { resolveFromRoot } from '@/scripts/support/paths';

/** Shared by all stacks, since its files are named by content hash. */
export const MEDIA_CACHE_DIRECTORY = resolveFromRoot('.dev-data/media-cache');

/** Holds the generated configuration, logs, saved data and web export of the stack on `webPort`. */
export function getStackDirectory(webPort: number): string {
  return resolveFromRoot('.dev-data', String(webPort));
}

/** Outside .dev-data/, because the Functions emulator does not watch a path with a dot-directory in it. */
export function getFunctionsDirectory(webPort: number): string {
  return resolveFromRoot('dev/functions/lib', String(webPort));
}

export function getUploadsDirectory(webPort: number): string {
  return resolveFromRoot('.dev-data', String(webPort), 'uploads');
}
