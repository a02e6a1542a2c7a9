import { build } from 'esbuild';

import { getFunctionsBuildOptions } from './release/functionsBuildOptions';
import { runScript } from './support/runScript';

runScript(async () => {
  await build(getFunctionsBuildOptions('functions/src/index.ts', 'functions/lib/index.js'));
  console.log('Wrote functions/lib/index.js.');
});
