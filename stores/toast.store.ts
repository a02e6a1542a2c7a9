import { create } from 'zustand';

import type { ToastMessage } from '@/types/toast';

/** The first message is on screen, and the others wait their turn. */
export const useToastStore = create<{ queue: ToastMessage[] }>(() => ({ queue: [] }));

export function showToast(message: ToastMessage): void {
  useToastStore.setState(({ queue }) => {
    const isQueued = queue.some(({ title, body }) => title === message.title && body === message.body);
    return { queue: isQueued ? queue : [...queue, message] };
  });
}

export function removeCurrentToast(): void {
  useToastStore.setState(({ queue }) => ({ queue: queue.slice(1) }));
}
