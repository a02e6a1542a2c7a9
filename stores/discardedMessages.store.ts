import { findById, removeById, upsertById } from '@/domain/collections';
import { getErrorCode } from '@/lib/errors';
import { getBackend, getServices } from '@/lib/services';
import { createRetryingTask } from '@/lib/sync/retryingTask';

import { createUserStore } from './createUserStore';
import { removeUnsentMessages, unsentMessagesStore } from './messages.store';

interface DiscardedMessage {
  id: string;
  threadId: string;
  imageId: string;
}

/** Messages that she discarded after their photo was uploaded. */
const discardedMessagesStore = createUserStore<DiscardedMessage[]>('unsent/discardedMessages', []);

/** A send can fail on the phone and still arrive. If she cannot read the thread, it is assumed to have. */
async function isMessageDelivered({ threadId, id }: DiscardedMessage): Promise<boolean> {
  try {
    return await (await getBackend()).messages.hasMessage(threadId, id);
  } catch (error) {
    if (getErrorCode(error) === 'permission-denied') return true;
    throw error;
  }
}

const removalTask = createRetryingTask(async () => {
  await discardedMessagesStore.waitUntilLoaded();
  for (const message of discardedMessagesStore.getValue()) {
    if (!(await isMessageDelivered(message))) await getServices().mediaStorage?.remove(message.imageId);
    await discardedMessagesStore.setValue(removeById(discardedMessagesStore.getValue(), message.id));
  }
});

/** Removes the photos of her discarded messages from media storage, retrying until it succeeds. */
export const removeDiscardedPhotos = removalTask.trigger;

export async function discardMessage(messageId: string): Promise<void> {
  const message = findById(unsentMessagesStore.getValue(), messageId);
  await removeUnsentMessages([messageId]);
  if (!message?.imageId) return;
  const { id, threadId, imageId } = message;
  await discardedMessagesStore.setValue(
    upsertById(discardedMessagesStore.getValue(), { id, threadId, imageId }),
  );
  await removeDiscardedPhotos();
}
