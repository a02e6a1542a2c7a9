import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export function resolveFromRoot(...segments: string[]): string {
  return path.resolve(ROOT_DIRECTORY, ...segments);
}
