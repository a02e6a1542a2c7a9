import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { findById } from '@/domain/collections';
import { appendPrefill } from '@/domain/community/drafts';
import { getFirstReadableSequence } from '@/domain/community/threadAccess';
import { getUnreadCount, type Message, type ReadMarker, type Thread } from '@/domain/community/threads';
import { getErrorCode, getErrorMessage } from '@/lib/errors';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import {
  cacheConversation,
  cachedThreadsStore,
  getConversationStore,
  mergeMessages,
  removeCachedConversation,
} from '@/stores/conversations.store';
import { useDeviceStore } from '@/stores/device.store';
import { draftsStore, removeUnsentMessages } from '@/stores/messages.store';
import { markThreadRead } from '@/stores/readMarkers.store';

import { useRemotePages, useRemoteSubscription } from '../data/useRemoteData';

const PAGE_SIZE = 30;

function useCachedConversation(threadId: string) {
  return useStore(getConversationStore(threadId).useStore, (state) => state.value);
}

/** `cachedThread` is this device's copy, for the header to show until the server answers. */
export function useThread(threadId: string) {
  const remote = useRemoteSubscription<Thread | null>(['thread', threadId], ({ messages }, observer) =>
    messages.watchThread(threadId, observer),
  );
  const conversation = useCachedConversation(threadId);
  const listedThread = cachedThreadsStore.useStore(({ value }) => findById(value ?? [], threadId));
  const isAccessDenied = getErrorCode(remote.error) === 'permission-denied';

  useEffect(() => {
    if (isAccessDenied) removeCachedConversation(threadId).catch(console.warn);
  }, [threadId, isAccessDenied]);

  return { ...remote, isAccessDenied, cachedThread: conversation.thread ?? listedThread };
}

/** The messages after `afterSequence` up to `lastSequence`, latest first. No page is read before `loadMore`. */
function useOlderMessages(threadId: string, afterSequence: number, lastSequence: number) {
  const [isRequested, setIsRequested] = useState(false);
  const key = isRequested ? ['olderMessages', threadId, afterSequence, lastSequence] : null;
  const pages = useRemotePages(key, lastSequence, async ({ messages }, pageEnd) => {
    const pageStart = Math.max(afterSequence, pageEnd - PAGE_SIZE);
    return {
      items: await messages.fetchMessagesBetween(threadId, pageStart, pageEnd),
      nextCursor: pageStart > afterSequence ? pageStart : null,
    };
  });
  const requestFirstPage = () => setIsRequested(lastSequence > afterSequence);
  return { ...pages, loadMore: isRequested ? pages.loadMore : requestFirstPage };
}

/**
 * The latest page and everything after it, live, and older pages on request, latest first. While `isLive` is
 * false, the messages are this device's copy.
 */
export function useMessages(threadId: string, thread: Thread | null | undefined) {
  const userId = useAuthStore(selectUserId);
  const [initialMessageCount, setInitialMessageCount] = useState<number>();
  if (thread && initialMessageCount === undefined) setInitialMessageCount(thread.messageCount);
  const readableStart = thread ? getFirstReadableSequence(thread, userId) - 1 : 0;
  const liveStart = Math.max(readableStart, (initialMessageCount ?? 0) - PAGE_SIZE);

  const live = useRemoteSubscription<Message[]>(
    thread ? ['messages', threadId, liveStart] : null,
    ({ messages }, observer) => messages.watchMessagesAfter(threadId, liveStart, observer),
  );
  const older = useOlderMessages(threadId, readableStart, liveStart);
  const { messages: cachedMessages } = useCachedConversation(threadId);

  useEffect(() => {
    if (live.data) void removeUnsentMessages(live.data.map(({ id }) => id));
  }, [live.data]);

  useEffect(() => {
    if (thread && live.data) cacheConversation(thread, live.data).catch(console.warn);
  }, [thread, live.data]);

  return {
    isLive: live.data !== undefined,
    messages: live.data
      ? [...mergeMessages(live.data, cachedMessages, userId), ...(older.data ?? [])]
      : cachedMessages,
    lastLiveSequence: live.data && (live.data[0]?.sequence ?? 0),
    loadOlderMessages: older.loadMore,
    olderErrorMessage: older.error ? getErrorMessage(older.error) : undefined,
  };
}

/** Marks the thread read up to `shownSequence` while it is in view. A covering coach has no unread count. */
export function useReadMarking(thread: Thread | null | undefined, shownSequence: number | undefined): void {
  const userId = useAuthStore(selectUserId);
  const isFocused = useIsFocused();
  const isForeground = useDeviceStore((device) => device.isForeground);
  const threadId = thread && getUnreadCount(thread, userId) > 0 ? thread.id : null;

  useEffect(() => {
    if (threadId && shownSequence !== undefined && isFocused && isForeground)
      markThreadRead({ threadId, sequence: shownSequence }).catch(console.warn);
  }, [threadId, shownSequence, isFocused, isForeground]);
}

/** How far the other side has read. The rules deny the markers to a covering coach. */
export function useRecipientReadSequence(thread: Thread | null | undefined): number {
  const userId = useAuthStore(selectUserId);
  const threadId = thread?.readerIds.includes(userId) ? thread.id : null;
  const { data: markers = [] } = useRemoteSubscription<ReadMarker[]>(
    threadId ? ['threadMarkers', threadId] : null,
    ({ messages }, observer) => messages.watchThreadMarkers(threadId ?? '', observer),
  );
  return Math.max(
    0,
    ...markers.filter((marker) => marker.userId !== userId).map((marker) => marker.sequence),
  );
}

export function useLastActive(staffId: string | null): number | null | undefined {
  return useRemoteSubscription<number | null>(
    staffId ? ['lastActive', staffId] : null,
    ({ messages }, observer) => messages.watchLastActive(staffId ?? '', observer),
  ).data;
}

/**
 * The text that she is writing, kept when she leaves the thread. The route's `prefill` parameter is appended to
 * it until the first edit or send, which removes the parameter so that a reload does not apply it again.
 */
export function useDraft(threadId: string, prefill: string) {
  const drafts = draftsStore.useStore((state) => state.value);

  function setText(text: string): void {
    if (prefill) router.setParams({ prefill: undefined });
    void draftsStore.setValue({ ...draftsStore.getValue(), [threadId]: text });
  }

  return { text: appendPrefill(drafts[threadId] ?? '', prefill), setText };
}
