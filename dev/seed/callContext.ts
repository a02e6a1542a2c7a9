import type { CallContext } from '@/functions/src/callable';
import type { ServerServices } from '@/functions/src/services';

import type { Account, AccountDetails } from '../backend/authClient';
import type { Backend } from '../backend/createBackend';

// The seed runs the callables' handlers in its own process, since the emulator starts a worker for each callable.

export const SEED_SERVICES: ServerServices = { clock: async () => Date.now() };

export function createCallContext({ userId, email }: Account, now = Date.now()): CallContext {
  return { caller: { id: userId, email, signInAgeMs: 0 }, now };
}

export async function signInAccount(backend: Backend, details: AccountDetails): Promise<Account> {
  return { ...details, ...(await backend.signIn(details)) };
}
