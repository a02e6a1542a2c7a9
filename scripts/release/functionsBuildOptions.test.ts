import { compileFunction } from 'node:vm';

import { build } from 'esbuild';

import { getFunctionsBuildOptions } from './functionsBuildOptions';

/** Bundles the release entry with `region` as the setting, and loads it without that variable, as a deployment does. */
async function loadReleaseFunctions(region) {
  const environment = jest.replaceProperty(process, 'env', { EXPO_PUBLIC_FUNCTIONS_REGION: region });
  const options = getFunctionsBuildOptions('functions/src/index.ts', 'index.js');
  environment.restore();

  const { outputFiles } = await build({ ...options, write: false, sourcemap: false });
  const bundle = { exports: {} };
  compileFunction(outputFiles[0].text, ['module', 'require'])(bundle, require);
  return Object.values(bundle.exports);
}

it('deploys every function to the configured region', async () => {
  const functions = await loadReleaseFunctions('europe-west2');

  expect(new Set(functions.map(({ __endpoint }) => String(__endpoint.region)))).toEqual(
    new Set(['europe-west2']),
  );
}, 60_000);
