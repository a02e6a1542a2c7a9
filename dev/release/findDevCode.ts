import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { SAMPLE_ACCOUNTS } from '../seed/sampleAccounts';

const BUNDLE_EXTENSIONS = ['.js', '.hbc'];

/** Catch a value that was copied out of dev/, which a source map would not show. */
const DEV_STRINGS = new Set(
  Object.values(SAMPLE_ACCOUNTS).flatMap(({ email, password }) => [email, password]),
);

/** Metro lists sources as `/dev/index.ts`, and esbuild as `../../dev/index.ts`. */
function isDevSource(source: string): boolean {
  const segments = source.split('/');
  return segments.includes('dev') && !segments.includes('node_modules');
}

function checkBundle(bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  if (!existsSync(sourceMapPath)) return [`${bundlePath} has no source map`];

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const bundle = readFileSync(bundlePath);
  const matches = [
    ...sources.filter(isDevSource),
    ...[...DEV_STRINGS].filter((text) => bundle.includes(text)),
  ];
  return matches.map((match) => `${bundlePath} contains ${match}`);
}

/** Returns one message for each trace of dev/ in the bundles under `directory`, or reason it cannot tell. */
export function findDevCode(directory: string): string[] {
  const fileNames = existsSync(directory)
    ? readdirSync(directory, { recursive: true, encoding: 'utf8' })
    : [];
  const bundleNames = fileNames.filter((fileName) => BUNDLE_EXTENSIONS.includes(path.extname(fileName)));
  if (bundleNames.length === 0) return [`${directory} has no bundle; run \`npm run build\` first`];
  return bundleNames.flatMap((bundleName) => checkBundle(path.join(directory, bundleName)));
}
