import { splitIntoChunks } from '@/domain/collections';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { readAccount } from '../store/accounts';
import { readSummary } from '../store/members';
import { getRosterEntryRef, writeRosterEntry } from '../store/roster';

const MAX_ENTRIES_PER_SWEEP = 5_000;
const CONCURRENT_REFRESH_COUNT = 20;

export function refreshRosterEntry(memberId: string, now: number): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const [account, summary] = await Promise.all([
      readAccount(transaction, memberId),
      readSummary(transaction, memberId),
    ]);
    if (account && summary) await writeRosterEntry(transaction, memberId, { account, summary }, now);
    else transaction.delete(getRosterEntryRef(memberId));
  });
}

/** Recomputes the entries whose `refreshAt` has passed, and reads no other member. */
export async function refreshRoster(now: number): Promise<void> {
  const dueEntries = await getFirestore()
    .collection('roster')
    .where('refreshAt', '<=', now)
    .limit(MAX_ENTRIES_PER_SWEEP)
    .select()
    .get();
  for (const chunk of splitIntoChunks(dueEntries.docs, CONCURRENT_REFRESH_COUNT)) {
    await Promise.all(
      chunk.map(({ id }) =>
        refreshRosterEntry(id, now).catch((error: unknown) =>
          logger.error(`refreshRosterEntry failed for member ${id}`, error),
        ),
      ),
    );
  }
}
