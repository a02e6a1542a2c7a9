import type { Clock } from '@/functions/src/clock';
import { getFirestore } from 'firebase-admin/firestore';

export interface ClockDocument {
  offsetMs: number;
}

/** A null `userId` addresses the default clock, which applies to every caller who has none of her own. */
export function getClockPath(userId: string | null): string {
  return `devClocks/${userId ?? 'default'}`;
}

export const readDevClock: Clock = async (callerId) => {
  const firestore = getFirestore();
  const snapshots = await firestore.getAll(
    firestore.doc(getClockPath(callerId)),
    firestore.doc(getClockPath(null)),
  );
  const clock = snapshots.find((snapshot) => snapshot.exists)?.data() as ClockDocument | undefined;
  return Date.now() + (clock?.offsetMs ?? 0);
};
