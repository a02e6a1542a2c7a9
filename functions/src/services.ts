import type { Clock } from './clock';

/** What an entry point hands to `createFunctions`. */
export interface ServerServices {
  clock: Clock;
}
