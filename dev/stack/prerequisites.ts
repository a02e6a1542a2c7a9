import { spawnSync } from 'node:child_process';

import { ScriptError } from '@/scripts/support/runScript';
import which from 'which';

export function assertEmulatorPrerequisites(): void {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new ScriptError(
      'The Firebase CLI is not on PATH. Install it: npm install --global firebase-tools@14.27.0',
    );
  }
  // macOS has a `java` stub on PATH even when no runtime is installed, so the command has to be run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new ScriptError(
      'Java is not on PATH. Install Java 17 or later, which the Firestore emulator needs.',
    );
  }
}
