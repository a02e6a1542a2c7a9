import { loadProjectEnv } from '@expo/env';
import { build } from 'esbuild';

import { getFunctionsBuildOptions } from './release/functionsBuildOptions';
import { ROOT_DIRECTORY } from './support/paths';
import { runScript } from './support/runScript';

runScript(async () => {
  // Loads the same .env files as a release build of the app.
  loadProjectEnv(ROOT_DIRECTORY, { mode: 'production' });
  await build(getFunctionsBuildOptions('functions/src/index.ts', 'functions/lib/index.js'));
  console.log('Wrote functions/lib/index.js.');
});
