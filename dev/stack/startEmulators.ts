import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { ScriptError } from '@/scripts/support/runScript';

import { DEV_PROJECT_ID, type Ports } from '../ports';
import { prepareCliEnvironment, writeEmulatorConfig } from './emulatorConfig';
import type { Service } from './httpServer';
import { getStackDirectory, getUploadsDirectory } from './paths';

/** Allows for the CLI downloading the Firestore emulator on its first run. */
const STARTUP_TIMEOUT_MS = 300_000;

export interface Emulators extends Service {
  /** The CLI's output, which includes the functions' logs. */
  logPath: string;
  /** Aborts when the CLI exits for any reason. */
  exitSignal: AbortSignal;
}

/** Resolves with null once the CLI's `output` reports a complete start, or with the reason it failed. */
function readStartupFailure(output: Readable): Promise<string | null> {
  return new Promise((resolve) => {
    setTimeout(() => resolve(`timed out after ${STARTUP_TIMEOUT_MS} ms`), STARTUP_TIMEOUT_MS).unref();
    createInterface({ input: output })
      .on('line', (line) => {
        if (line.includes('Failed to load function definition')) resolve('the functions failed to load');
        if (line.includes('All emulators ready')) resolve(null);
      })
      .on('close', () => resolve('the Firebase CLI exited'));
  });
}

/** With `persistData`, the emulators import their data at the start and export it when stopped. */
export async function startEmulators(
  ports: Ports,
  bindHost: string,
  persistData: boolean,
): Promise<Emulators> {
  const stackDirectory = getStackDirectory(ports.web);
  const logPath = path.join(stackDirectory, 'emulators.log');
  // Not under `stackDirectory`: it holds Unix sockets, whose paths are limited to about 100 bytes.
  const tempDirectory = await mkdtemp(path.join(tmpdir(), 'daylily-'));
  await writeEmulatorConfig(ports, bindHost);

  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', DEV_PROJECT_ID];
  if (persistData) args.push('--import', 'data', '--export-on-exit');
  const cli = spawn('firebase', args, {
    cwd: stackDirectory,
    env: {
      ...process.env,
      ...(await prepareCliEnvironment(tempDirectory)),
      UPLOADS_DIRECTORY: getUploadsDirectory(ports.web),
    },
    stdio: ['ignore', 'pipe', 'pipe'],
    // In its own process group the CLI receives exactly one signal, from `stop`. A second signal would
    // make it skip the export and leave Java running.
    detached: true,
  });
  const exited = once(cli, 'exit');
  const exitController = new AbortController();
  cli.on('exit', () => exitController.abort(new ScriptError(`The emulators exited. See ${logPath}`)));

  const logStream = createWriteStream(logPath);
  cli.stdout.pipe(logStream, { end: false });
  cli.stderr.pipe(logStream, { end: false });
  cli.on('close', () => logStream.end());

  async function stop(): Promise<void> {
    cli.kill('SIGINT');
    await exited;
    await rm(tempDirectory, { recursive: true, force: true });
  }

  const failure = await readStartupFailure(cli.stdout);
  if (failure) {
    await stop();
    throw new ScriptError(`The emulators did not start: ${failure}. See ${logPath}`);
  }
  return { logPath, exitSignal: exitController.signal, stop };
}
