import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { findById, upsertById } from '@/domain/collections';
import type { MessageRequest } from '@/domain/community/requests';
import { getErrorMessage } from '@/lib/errors';
import { reencodePhoto } from '@/lib/media/reencodePhoto';
import { removeFiles } from '@/lib/media/removeFiles';
import { openUnsentPhotoStore } from '@/lib/media/unsentPhotos';
import { getBackend, getServices } from '@/lib/services';
import type { MediaFile } from '@/types/mediaStorage';

import { useAuthStore } from './auth.store';
import { cacheSentMessage } from './conversations.store';
import { createUserStore } from './createUserStore';
import { ensurePushRegistration } from './reminders.store';

export interface UnsentMessage extends MessageRequest {
  file: MediaFile | null;
  /** True for a message that format version 1 stored, whose `file` is as the picker returned it. */
  needsReencoding?: boolean;
}

export type SendState = { state: 'sending' } | { state: 'failed'; errorMessage?: string };

/** Messages stay here from before their first attempt until the server is known to have them. */
export const unsentMessagesStore = createUserStore<UnsentMessage[]>('unsent/messages', []);

/** Not stored, so a message that was on its way when the app was killed comes back as failed. */
export const useSendStatesStore = create<Record<string, SendState | undefined>>(() => ({}));

/** What she has typed and not sent, by thread id. */
export const draftsStore = createUserStore<Record<string, string>>('drafts', {});

/** Sends run one after another, so that messages arrive in the order she wrote them. */
let sendQueue = Promise.resolve();

function openPhotoStore() {
  return openUnsentPhotoStore(useAuthStore.getState().user?.id ?? '');
}

/** Points each unsent photo at its stored copy, whose URI can differ from one launch to the next. */
export async function relinkUnsentPhotos(): Promise<void> {
  await unsentMessagesStore.waitUntilLoaded();
  const urisById = await openPhotoStore().list();
  for (const [id, uri] of Object.entries(urisById)) {
    const message = findById(unsentMessagesStore.getValue(), id);
    if (message?.file) await saveUnsentMessage({ ...message, file: { ...message.file, uri } });
  }
}

function saveUnsentMessage(message: UnsentMessage): Promise<void> {
  return unsentMessagesStore.setValue(upsertById(unsentMessagesStore.getValue(), message));
}

async function uploadMessagePhoto({
  id,
  file,
  needsReencoding,
  threadId,
}: UnsentMessage): Promise<string | null> {
  const { mediaStorage } = getServices();
  if (!file || !mediaStorage) return null;
  const encodedFile = needsReencoding ? await reencodePhoto(file.uri) : file;
  return mediaStorage.upload(encodedFile, { kind: 'thread', threadId }, id);
}

async function deliverMessage(messageId: string): Promise<void> {
  const message = findById(unsentMessagesStore.getValue(), messageId);
  if (!message) return;
  const { id, threadId, body } = message;
  const imageId = message.imageId ?? (await uploadMessagePhoto(message));
  // She may have signed out during the upload.
  if (!findById(unsentMessagesStore.getValue(), id)) return;
  if (imageId !== message.imageId) await saveUnsentMessage({ ...message, imageId });
  const sentMessage = await (await getBackend()).callables.sendMessage({ id, threadId, body, imageId });
  // The thread's listener may have reported it first, or she may have signed out.
  if (!findById(unsentMessagesStore.getValue(), id)) return;
  await cacheSentMessage(sentMessage).catch(console.warn);
  await removeUnsentMessages([id]);
}

function enqueueDelivery(messageId: string, storing: Promise<unknown>): void {
  const setSendState = (sendState: SendState) => useSendStatesStore.setState({ [messageId]: sendState });
  setSendState({ state: 'sending' });
  sendQueue = Promise.all([sendQueue, storing])
    .then(() => deliverMessage(messageId))
    .catch((error: unknown) => setSendState({ state: 'failed', errorMessage: getErrorMessage(error) }));
}

export function sendMessage(threadId: string, body: string, file: MediaFile | null): void {
  const id = randomUUID();
  const storing = Promise.all([
    saveUnsentMessage({ id, threadId, body, file, imageId: null }),
    file && openPhotoStore().copy(file.uri, id),
  ]);
  enqueueDelivery(id, storing);
  // With her reminders off, the device is not registered yet for the reply's notification.
  ensurePushRegistration();
}

export function retryMessage(messageId: string): void {
  enqueueDelivery(messageId, Promise.resolve());
}

export async function removeUnsentMessages(messageIds: string[]): Promise<void> {
  const remaining = unsentMessagesStore.getValue().filter(({ id }) => !messageIds.includes(id));
  if (remaining.length === unsentMessagesStore.getValue().length) return;
  await Promise.all([
    unsentMessagesStore.setValue(remaining),
    removeFiles(openPhotoStore(), (messageId) => messageIds.includes(messageId)),
  ]);
}
