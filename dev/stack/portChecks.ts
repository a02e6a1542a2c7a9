import { connect } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { ScriptError } from '@/scripts/support/runScript';

import type { Ports } from '../ports';

const MIN_WEB_PORT = 1024;
const MAX_WEB_PORT = 65_500;
const POLL_INTERVAL_MS = 200;

/** Parses the `value` of the flag or environment variable `optionName`. */
export function parseWebPort(optionName: string, value: string): number {
  const port = Number(value);
  if (!Number.isInteger(port) || port < MIN_WEB_PORT || port > MAX_WEB_PORT) {
    throw new ScriptError(
      `${optionName} must be from ${MIN_WEB_PORT} to ${MAX_WEB_PORT}, received "${value}".`,
    );
  }
  return port;
}

export function isPortInUse(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, 'localhost', () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

export async function assertPortsFree(ports: Ports): Promise<void> {
  for (const [service, port] of Object.entries(ports)) {
    if (await isPortInUse(port)) {
      throw new ScriptError(
        `Port ${port} (${service}) is in use. Free it, or move the stack with --port (npm run dev) or TEST_PORT (tests).`,
      );
    }
  }
}

/** Resolves once `port` accepts connections, and rejects if `signal` aborts first. */
export async function waitForPort(port: number, signal: AbortSignal): Promise<void> {
  while (!(await isPortInUse(port))) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal, ref: false });
  }
}
