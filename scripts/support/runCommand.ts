import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { resolveFromRoot, ROOT_DIRECTORY } from './paths';
import { ScriptError } from './runScript';

export interface CommandOptions {
  /** Added to this process's environment. */
  env?: Record<string, string>;
  /** Aborting it sends SIGINT to the command. */
  signal?: AbortSignal;
}

/** Runs an executable of node_modules/.bin in the project root, and rejects unless it exits with 0. */
export async function runCommand(name: string, args: string[], { env, signal }: CommandOptions = {}) {
  signal?.throwIfAborted();
  const child = spawn(resolveFromRoot('node_modules/.bin', name), args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  // spawn's own `signal` option would reject before the command has finished cleaning up.
  signal?.addEventListener('abort', () => child.kill('SIGINT'));

  await once(child, 'exit');
  signal?.throwIfAborted();
  if (child.exitCode !== 0) {
    throw new ScriptError(
      `\`${[name, ...args].join(' ')}\` exited with ${child.exitCode ?? child.signalCode}.`,
    );
  }
}

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Even offline, `expo start` otherwise downloads a debugger shell and advertises itself over Bonjour.
  EXPO_UNSTABLE_HEADLESS: '1',
  // The dev server cannot serve a lazily bundled module from outside dev/.
  EXPO_NO_METRO_LAZY: '1',
};

/** Runs the Expo CLI without its network requests. */
export function runExpo(
  args: string[],
  signal?: AbortSignal,
  env: CommandOptions['env'] = {},
): Promise<void> {
  return runCommand('expo', args, { env: { ...EXPO_ENVIRONMENT, ...env }, signal });
}
