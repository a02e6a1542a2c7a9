import { createFunctions } from '@/functions/src/createFunctions';

import './backend';

let sweepTime = 0;

/** Also starts the Admin SDK's default app, which the operator commands use. */
const functions = createFunctions({ clock: async () => sweepTime });

/** Runs a scheduled function in this process, since the emulator ignores schedules. */
export function runSweep(name, now) {
  sweepTime = now;
  return functions[name].run({});
}
