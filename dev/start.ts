import { parseArgs } from 'node:util';

import { runExpo } from '@/scripts/support/runCommand';
import { runScript } from '@/scripts/support/runScript';
import { lanNetwork } from 'lan-network';

import { DEFAULT_WEB_PORT } from './ports';
import { SAMPLE_ACCOUNTS } from './seed/sampleAccounts';
import { seedAccounts } from './seed/seedAccounts';
import { createInterruptSignal } from './stack/interruptSignal';
import { parseWebPort, waitForPort } from './stack/portChecks';
import { startStack } from './stack/startStack';

function runMetro(port: number, host: 'lan' | 'localhost', signal: AbortSignal): Promise<void> {
  return runExpo(['start', '--dev-client', '--port', String(port), '--host', host, 'dev'], signal);
}

function printSummary(webPort: number, logPath: string): void {
  console.log(`\nDaylily is running at http://localhost:${webPort}\n`);
  for (const { email, password, description } of Object.values(SAMPLE_ACCOUNTS)) {
    console.log(`  ${email.padEnd(20)} ${password}   ${description}`);
  }
  console.log(`\nEmulator and functions log: ${logPath}\nCtrl-C saves the data and stops everything.\n`);
}

/** Runs until Metro exits, the emulators exit or `interruptSignal` aborts. */
async function runDevStack(webPort: number, lanAddress: string | undefined, interruptSignal: AbortSignal) {
  const stack = await startStack({ webPort, lanAddress, persistData: true, watch: true });
  const signal = AbortSignal.any([interruptSignal, stack.emulators.exitSignal]);
  try {
    await seedAccounts(stack.backend);
    await Promise.all([
      runMetro(webPort, lanAddress ? 'lan' : 'localhost', signal),
      waitForPort(webPort, signal).then(() => printSummary(webPort, stack.emulators.logPath)),
    ]);
  } finally {
    console.log('Stopping the emulators…');
    await stack.stop();
  }
}

runScript(async () => {
  const { values } = parseArgs({
    options: { port: { type: 'string', default: String(DEFAULT_WEB_PORT) }, lan: { type: 'boolean' } },
  });
  const webPort = parseWebPort('--port', values.port);
  const lanAddress = values.lan ? (await lanNetwork({ noDhcp: true })).address : undefined;
  const interruptSignal = createInterruptSignal();
  try {
    await runDevStack(webPort, lanAddress, interruptSignal);
  } catch (error) {
    // An interrupt is the normal way to end this script, and it fails whichever step was running.
    if (!interruptSignal.aborted) throw error;
  }
});
