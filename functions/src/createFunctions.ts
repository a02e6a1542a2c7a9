import { initializeApp } from 'firebase-admin/app';

import { createCallable } from './callable';
import type { Clock } from './clock';
import { syncActions, syncRequestSchema } from './syncActions';

export function createFunctions(clock: Clock) {
  initializeApp();
  return {
    syncActions: createCallable(clock, syncRequestSchema, syncActions),
  };
}
