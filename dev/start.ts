import { parseArgs } from 'node:util';

import { lanNetwork } from 'lan-network';

import { runExpo } from '@/scripts/support/runCommand';
import { runScript } from '@/scripts/support/runScript';

import { DEFAULT_WEB_PORT } from './ports';
import { SAMPLE_ACCOUNTS } from './seed/sampleAccounts';
import { seedAccounts } from './seed/seedAccounts';
import { createInterruptSignal } from './stack/interruptSignal';
import { parseWebPort, waitForPort } from './stack/portChecks';
import { startStack } from './stack/startStack';

function printSummary(webPort: number, logPath: string): void {
  console.log(`\nDaylily is running at http://localhost:${webPort}\n`);
  for (const { email, password, description } of Object.values(SAMPLE_ACCOUNTS)) {
    console.log(`  ${email.padEnd(20)} ${password}   ${description}`);
  }
  console.log(`\nEmulator and functions log: ${logPath}\nCtrl-C saves the data and stops everything.\n`);
}

runScript(async () => {
  const { values } = parseArgs({
    options: { port: { type: 'string', default: String(DEFAULT_WEB_PORT) }, lan: { type: 'boolean' } },
  });
  const webPort = parseWebPort('--port', values.port);
  const lanAddress = values.lan ? (await lanNetwork({ noDhcp: true })).address : undefined;
  const interruptSignal = createInterruptSignal();

  console.log('Starting the Firebase emulators…');
  const { backend, emulators, stop } = await startStack({
    webPort,
    lanAddress,
    persistData: true,
    watch: true,
  });
  const signal = AbortSignal.any([interruptSignal, emulators.exitSignal]);
  try {
    await seedAccounts(backend);
    await Promise.all([
      runExpo(
        ['start', '--port', String(webPort), '--host', lanAddress ? 'lan' : 'localhost', 'dev'],
        signal,
      ),
      waitForPort(webPort, signal).then(() => printSummary(webPort, emulators.logPath)),
    ]);
  } catch (error) {
    // An interrupt is the normal way to end this script.
    if (!interruptSignal.aborted) throw error;
  } finally {
    console.log('Stopping the emulators…');
    await stop();
  }
});
