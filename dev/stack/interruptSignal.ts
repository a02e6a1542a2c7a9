import { ScriptError } from '@/scripts/support/runScript';

/**
 * Returns a signal that aborts on Ctrl-C or a termination request. The process no longer exits on those
 * by itself, which gives the caller time to stop its stack.
 */
export function createInterruptSignal(): AbortSignal {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort(new ScriptError(`Interrupted by ${signalName}.`)));
  }
  // Writing to a closed terminal or pipe would otherwise crash the process and orphan the emulators.
  for (const stream of [process.stdout, process.stderr]) {
    stream.on('error', (error) => controller.abort(error));
  }
  return controller.signal;
}
