import { initializeApp } from 'firebase-admin/app';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod/v3';

import { deleteAccount, purgeDeletedAccounts } from './accountDeletion';
import { createCallable } from './callable';
import type { Clock } from './clock';
import { syncActions, syncRequestSchema } from './syncActions';

export function createFunctions(clock: Clock) {
  initializeApp();
  return {
    syncActions: createCallable(clock, syncRequestSchema, syncActions),
    deleteAccount: createCallable(clock, z.object({}).strict(), deleteAccount),
    purgeDeletedAccounts: onSchedule({ schedule: 'every 6 hours', timeoutSeconds: 1_800 }, async () =>
      purgeDeletedAccounts(await clock(null)),
    ),
  };
}
