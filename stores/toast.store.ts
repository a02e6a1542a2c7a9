import { create } from 'zustand';

import type { Badge } from '@/domain/catalog/schema';
import { listUnique } from '@/domain/collections';
import type { TextToastMessage, ToastMessage } from '@/types/toast';

/** The first message is on screen, and the others wait their turn. */
export const useToastStore = create<{ queue: ToastMessage[] }>(() => ({ queue: [] }));

export function showToast(message: TextToastMessage): void {
  useToastStore.setState(({ queue }) => {
    const isQueued = queue.some(
      (queued) => queued.kind !== 'badge' && queued.title === message.title && queued.body === message.body,
    );
    return { queue: isQueued ? queue : [...queue, message] };
  });
}

/** Merges `badge` into the queued badge toast if there is one, so the queue never holds two. */
export function showBadgeToast(badge: Badge): void {
  useToastStore.setState(({ queue }) => {
    const queued = queue.find((message) => message.kind === 'badge');
    if (!queued) return { queue: [...queue, { kind: 'badge', firstBadge: badge, badgeIds: [badge.id] }] };
    const merged = { ...queued, badgeIds: listUnique([...queued.badgeIds, badge.id]) };
    return { queue: queue.map((message) => (message === queued ? merged : message)) };
  });
}

export function removeCurrentToast(): void {
  useToastStore.setState(({ queue }) => ({ queue: queue.slice(1) }));
}
