import type { CallContext } from '@/functions/src/callable';

import type { Account } from '../backend/authClient';

/** For running a callable's handler in this process, which avoids an emulator worker's cold start. */
export function createCallContext(
  { userId, email }: Pick<Account, 'userId' | 'email'>,
  now = Date.now(),
): CallContext {
  return { caller: { id: userId, email, signInAgeMs: 0 }, now };
}
