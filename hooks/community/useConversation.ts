import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { findById } from '@/domain/collections';
import { appendPrefill } from '@/domain/community/drafts';
import type { Message, ReadMarker, Thread } from '@/domain/community/threads';
import { getErrorMessage } from '@/lib/errors';
import { getBackend } from '@/lib/services';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { useDeviceStore } from '@/stores/device.store';
import { removeDiscardedPhotos } from '@/stores/discardedMessages.store';
import {
  draftsStore,
  relinkUnsentPhotos,
  removeUnsentMessages,
  unsentMessagesStore,
  useSendStatesStore,
  type SendState,
  type UnsentMessage,
} from '@/stores/messages.store';

import { useRemotePages, useRemoteSubscription } from '../data/useRemoteData';

const PAGE_SIZE = 30;

export type OutgoingMessage = UnsentMessage & SendState;

export function useThread(threadId: string) {
  return useRemoteSubscription<Thread | null>(['thread', threadId], ({ messages }, observer) =>
    messages.watchThread(threadId, observer),
  );
}

/** The messages up to `lastSequence`, latest first. No page is read before the first `loadMore`. */
function useOlderMessages(threadId: string, lastSequence: number) {
  const [isRequested, setIsRequested] = useState(false);
  const key = isRequested ? ['olderMessages', threadId, lastSequence] : null;
  const pages = useRemotePages(key, lastSequence, async ({ messages }, sequence) => ({
    items: await messages.fetchMessagesBetween(threadId, sequence - PAGE_SIZE, sequence),
    nextCursor: sequence > PAGE_SIZE ? sequence - PAGE_SIZE : null,
  }));
  return { ...pages, loadMore: isRequested ? pages.loadMore : () => setIsRequested(lastSequence > 0) };
}

/** The latest page and everything after it, live, and older pages on request. Latest first. */
export function useMessages(threadId: string, thread: Thread | null | undefined) {
  const [liveStart, setLiveStart] = useState<number>();
  if (thread && liveStart === undefined) setLiveStart(Math.max(0, thread.messageCount - PAGE_SIZE));

  const live = useRemoteSubscription<Message[]>(
    liveStart === undefined ? null : ['messages', threadId, liveStart],
    ({ messages }, observer) => messages.watchMessagesAfter(threadId, liveStart ?? 0, observer),
  );
  const older = useOlderMessages(threadId, liveStart ?? 0);

  useEffect(() => {
    if (live.data) void removeUnsentMessages(live.data.map(({ id }) => id));
  }, [live.data]);

  return {
    messages: live.data && [...live.data, ...(older.data ?? [])],
    loadOlderMessages: older.loadMore,
    olderErrorMessage: older.error ? getErrorMessage(older.error) : undefined,
  };
}

/** Her messages that are not in `messages` yet, latest first. */
export function useOutgoingMessages(threadId: string, messages: Message[] = []) {
  const unsentMessages = unsentMessagesStore.useStore((state) => state.value);
  const sendStates = useSendStatesStore();

  useEffect(() => {
    void relinkUnsentPhotos();
    void removeDiscardedPhotos();
  }, []);

  return unsentMessages
    .filter((message) => message.threadId === threadId && !findById(messages, message.id))
    .map((message): OutgoingMessage => ({ ...message, ...(sendStates[message.id] ?? { state: 'failed' }) }))
    .reverse();
}

/** Marks the thread read up to `shownSequence` while it is in view, and returns how far the other side has read. */
export function useReadState(thread: Thread | null | undefined, shownSequence: number): number {
  const userId = useAuthStore(selectUserId);
  const isFocused = useIsFocused();
  const isForeground = useDeviceStore((device) => device.isForeground);
  // A coach who covers a flagged thread keeps no marker in it.
  const threadId = thread?.readerIds.includes(userId) ? thread.id : null;
  const { data: markers } = useRemoteSubscription<ReadMarker[]>(
    threadId ? ['threadMarkers', threadId] : null,
    ({ messages }, observer) => messages.watchThreadMarkers(threadId ?? '', observer),
  );
  const isBehind =
    markers !== undefined &&
    (markers.find((marker) => marker.userId === userId)?.sequence ?? 0) < shownSequence;

  useEffect(() => {
    if (!threadId || !isBehind || !isFocused || !isForeground) return;
    getBackend()
      .then(({ messages }) => messages.writeMarker({ threadId, userId, sequence: shownSequence }))
      .catch(console.warn);
  }, [threadId, userId, shownSequence, isBehind, isFocused, isForeground]);

  return Math.max(
    0,
    ...(markers ?? []).filter((marker) => marker.userId !== userId).map((marker) => marker.sequence),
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
