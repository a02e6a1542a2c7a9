import { createMediaStorageStandIn } from '@/dev/functions/mediaStorage';
import { getUploadsDirectory } from '@/dev/stack/paths';
import { createFunctions } from '@/functions/src/createFunctions';

import './backend';
import { TEST_PORTS } from './testStack';

export const mediaStorage = createMediaStorageStandIn(getUploadsDirectory(TEST_PORTS.web));

let sweepTime = 0;

/** Also starts the Admin SDK's default app, which the operator commands use. */
const functions = createFunctions({ clock: async () => sweepTime, mediaStorage });

/** Runs a scheduled function in this process, since the emulator ignores schedules. */
export function runSweep(name, now) {
  sweepTime = now;
  return functions[name].run({});
}
