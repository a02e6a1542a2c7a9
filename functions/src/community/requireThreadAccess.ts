import { canAccessThread } from '@/domain/community/threadAccess';
import { removeExpiredCoverGrant, type Thread } from '@/domain/community/threads';
import type { Account } from '@/domain/member/account';

import type { CallContext } from '../callable';
import { createRefusal } from '../refusal';

/** Returns the thread without any expired cover grant, or throws if the caller cannot access it. */
export function requireThreadAccess(
  storedThread: Thread | undefined,
  callerAccount: Account | undefined,
  { caller, now }: CallContext,
): Thread {
  const thread = storedThread && removeExpiredCoverGrant(storedThread, now);
  if (!thread || !canAccessThread(thread, { id: caller.id, isCoach: callerAccount?.role === 'coach' }))
    throw createRefusal('threadUnavailable');
  return thread;
}
