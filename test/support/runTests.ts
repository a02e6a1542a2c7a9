// Usage: runTests.ts all | rules [jest args] | functions [jest args] | e2e [playwright args]

import { createInterruptSignal } from '@/dev/stack/interruptSignal';
import { isPortInUse } from '@/dev/stack/portChecks';
import { startStack } from '@/dev/stack/startStack';
import { exportReleaseWeb, exportWeb } from '@/dev/web/exportWeb';
import { startWebServer } from '@/dev/web/startWebServer';
import { runCommand } from '@/scripts/support/runCommand';
import { runScript, ScriptError } from '@/scripts/support/runScript';

import { findChromium } from './chromium';
import { RELEASE_WEB_PORT, TEST_PORTS, USES_DEV_STACK } from './testStack';

const signal = createInterruptSignal();

function runJest(args: string[]): Promise<void> {
  return runCommand('jest', args, { signal });
}

async function runPlaywright(args: string[]): Promise<void> {
  const env = { CHROMIUM_PATH: findChromium() };
  const webServers = [];
  try {
    if (!USES_DEV_STACK) {
      webServers.push(await startWebServer(await exportWeb(TEST_PORTS.web, signal), TEST_PORTS.web));
      const releaseDirectory =
        process.env.RELEASE_WEB_DIRECTORY ?? (await exportReleaseWeb(TEST_PORTS.web, signal));
      webServers.push(await startWebServer(releaseDirectory, RELEASE_WEB_PORT));
    }
    await runCommand('playwright', ['test', ...args], { env, signal });
  } finally {
    await Promise.all(webServers.map((server) => server.stop()));
  }
}

async function runAllSuites(args: string[]): Promise<void> {
  try {
    await runJest(args);
  } finally {
    // The browser tests also run after a Jest failure, so that one run reports every failing test.
    await runPlaywright([]);
  }
}

const SUITES: Record<string, (args: string[]) => Promise<void>> = {
  all: runAllSuites,
  rules: (args) => runJest([...args, '--selectProjects', 'rules']),
  functions: (args) => runJest([...args, '--selectProjects', 'functions']),
  e2e: runPlaywright,
};

runScript(async () => {
  const [suiteName = '', ...args] = process.argv.slice(2);
  const runSuite = SUITES[suiteName];
  if (!runSuite) {
    throw new ScriptError(`Expected one of ${Object.keys(SUITES).join(', ')}, received "${suiteName}".`);
  }

  if (USES_DEV_STACK) {
    if (!(await isPortInUse(TEST_PORTS.firestore))) {
      throw new ScriptError(`TEST_STACK=dev needs \`npm run dev\` running on port ${TEST_PORTS.web}.`);
    }
    return runSuite(args);
  }

  const stack = await startStack({ webPort: TEST_PORTS.web });
  try {
    await runSuite(args);
  } finally {
    await stack.stop();
  }
});
