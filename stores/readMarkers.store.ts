import type { ThreadPosition } from '@/domain/community/requests';
import { getRefusalReason } from '@/lib/errors';
import { getBackend } from '@/lib/services';
import { createRetryingTask } from '@/lib/sync/retryingTask';

import { createUserStore } from './createUserStore';
import { useMemberStore } from './member.store';

/** How far she has read in each thread, until the server has stored it. */
export const pendingReadsStore = createUserStore<ThreadPosition[]>('pendingReads', []);

async function sendPendingRead(position: ThreadPosition): Promise<void> {
  try {
    await (await getBackend()).callables.markThreadRead(position);
  } catch (error) {
    if (getRefusalReason(error) !== 'threadUnavailable') throw error;
  }
  await pendingReadsStore.setValue(pendingReadsStore.getValue().filter((other) => other !== position));
}

const syncTask = createRetryingTask(async () => {
  await pendingReadsStore.waitUntilLoaded();
  for (const position of pendingReadsStore.getValue()) await sendPendingRead(position);

  const { account } = useMemberStore.getState();
  if (account && !account.hasUnreadCounts) await (await getBackend()).callables.backfillUnreadCounts({});
});

/** Brings the server's unread counts up to date with what she has read, retrying until it succeeds. */
export const syncUnreadCounts = syncTask.trigger;

export async function markThreadRead(position: ThreadPosition): Promise<void> {
  const otherReads = pendingReadsStore.getValue().filter(({ threadId }) => threadId !== position.threadId);
  await Promise.all([pendingReadsStore.setValue([...otherReads, position]), syncUnreadCounts()]);
}
