import { findById, rankByScore, upsertById } from '@/domain/collections';
import type { Message, Thread } from '@/domain/community/threads';
import { getUserKey, listKeys, removeRecords } from '@/lib/storage';

import { selectUserId, useAuthStore } from './auth.store';
import { createUserStore } from './createUserStore';

const KEY_PREFIX = 'conversations/';
const CACHED_MESSAGE_COUNT = 30;

/** A thread and its latest messages as last seen, latest first. */
interface CachedConversation {
  thread: Thread | null;
  messages: Message[];
}

type ConversationStore = ReturnType<typeof createUserStore<CachedConversation>>;

const EMPTY_CONVERSATION: CachedConversation = { thread: null, messages: [] };

/** Her thread list as last seen, so that she can open a thread and write while offline. */
export const cachedThreadsStore = createUserStore<Thread[] | null>('threads', null);

const storesByThreadId = new Map<string, ConversationStore>();

function getUserId(): string {
  return selectUserId(useAuthStore.getState());
}

/** A covering coach's copy stays in memory, so that it does not outlast her grant on this device. */
function shouldSaveConversation({ thread }: CachedConversation): boolean {
  return thread !== null && thread.readerIds.includes(getUserId());
}

export function getConversationStore(threadId: string): ConversationStore {
  const store =
    storesByThreadId.get(threadId) ??
    createUserStore(KEY_PREFIX + threadId, EMPTY_CONVERSATION, shouldSaveConversation);
  storesByThreadId.set(threadId, store);
  return store;
}

/** `liveMessages`, preceded by any cached message that the server confirmed and the listener has yet to report. */
export function mergeMessages(liveMessages: Message[], cachedMessages: Message[], userId: string): Message[] {
  const lastLiveSequence = liveMessages[0]?.sequence ?? 0;
  return [
    ...cachedMessages.filter(({ sequence, senderId }) => senderId === userId && sequence > lastLiveSequence),
    ...liveMessages,
  ];
}

export async function cacheConversation(thread: Thread, liveMessages: Message[]): Promise<void> {
  const store = getConversationStore(thread.id);
  await store.waitUntilLoaded();
  const messages = mergeMessages(liveMessages, store.getValue().messages, getUserId());
  await store.setValue({ thread, messages: messages.slice(0, CACHED_MESSAGE_COUNT) });
}

export async function cacheSentMessage(message: Message): Promise<void> {
  const store = getConversationStore(message.threadId);
  await store.waitUntilLoaded();
  const { thread, messages } = store.getValue();
  const updatedMessages = rankByScore(upsertById(messages, message), ({ sequence }) => sequence);
  await store.setValue({ thread, messages: updatedMessages.slice(0, CACHED_MESSAGE_COUNT) });
}

export async function removeCachedConversation(threadId: string): Promise<void> {
  await storesByThreadId.get(threadId)?.setValue(EMPTY_CONVERSATION);
  await removeRecords([getUserKey(getUserId(), KEY_PREFIX + threadId)]);
}

/** Replaces the cached thread list, and removes the cached messages of each thread that has left it. */
export async function cacheThreads(threads: Thread[]): Promise<void> {
  const keyPrefix = getUserKey(getUserId(), KEY_PREFIX);
  await cachedThreadsStore.setValue(threads);
  for (const key of await listKeys(keyPrefix)) {
    const threadId = key.slice(keyPrefix.length);
    if (!findById(threads, threadId)) await removeCachedConversation(threadId);
  }
}
