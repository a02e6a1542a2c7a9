import type { ThreadRequest } from '@/domain/community/requests';
import type { ThreadClosureReason } from '@/domain/community/threadAccess';
import { isCoachThreadId } from '@/domain/community/threads';
import { getFirestore } from 'firebase-admin/firestore';

import type { CallContext } from '../callable';
import { createRefusal } from '../refusal';
import { readAccount, readCallerAccount } from '../store/accounts';
import { readCoachThreads, readFormerStaffIds, readThread } from '../store/threads';

/** Tells a coach why the rules deny her a thread. A member is refused, since the answer could reveal a block. */
export function getThreadClosureReason(
  { threadId }: ThreadRequest,
  { caller }: CallContext,
): Promise<ThreadClosureReason> {
  return getFirestore().runTransaction(
    async (transaction) => {
      const [callerAccount, thread] = await Promise.all([
        readCallerAccount(transaction, caller.id),
        readThread(transaction, threadId),
      ]);
      if (callerAccount?.role !== 'coach') throw createRefusal('threadUnavailable');
      if (!isCoachThreadId(threadId)) return 'unavailable';
      // Only the purge of the member's account deletes a coach thread.
      if (!thread?.coaching) return 'accountDeleted';

      const { memberId } = thread.coaching;
      if ((await readAccount(transaction, memberId))?.deletedAt) return 'accountDeleted';
      const formerStaffIds = await readFormerStaffIds(
        transaction,
        await readCoachThreads(transaction, memberId),
      );
      if (formerStaffIds.includes(caller.id)) return 'reassigned';
      return thread.isFlagged || thread.readerIds.length === 0 ? 'unavailable' : 'coverEnded';
    },
    { readOnly: true },
  );
}
