import type { Observer } from '@/types/observer';

const RESUBSCRIBE_DELAY_MS = 15_000;

/** Firestore ends a listener after an error, so this opens a new one until it is stopped. */
export function keepSubscribed<Value>(
  subscribe: (observer: Observer<Value>) => () => void,
  onValue: (value: Value) => void,
  onError?: () => void,
): () => void {
  let stop: () => void;

  function openListener(): void {
    stop = subscribe({
      next: onValue,
      error() {
        const timer = setTimeout(openListener, RESUBSCRIBE_DELAY_MS);
        stop = () => clearTimeout(timer);
        onError?.();
      },
    });
  }

  openListener();
  return () => stop();
}
