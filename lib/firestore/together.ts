import {
  collection,
  doc,
  getFirestore,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
  type Timestamp,
} from 'firebase/firestore';

import type { SharedWeek } from '@/domain/community/sharedWeek';
import { LATE_START_MS, OPEN_INVITATION_STATES, type Invitation } from '@/domain/together/invitations';
import type { PresenceSnapshot, PresenceUpdate } from '@/domain/together/presence';
import type { Observer } from '@/types/observer';

import { watchDocument, watchQuery } from './listeners';

interface StoredPresence extends PresenceUpdate {
  /** Null while her own write is unconfirmed. */
  updatedAt: Timestamp | null;
}

export function watchSharedWeek(userId: string, observer: Observer<SharedWeek | null>): () => void {
  return watchDocument(`sharedWeeks/${userId}`, observer);
}

/** The first `maxCount` of her invitations that are open at `at`, soonest first. */
export function watchOpenInvitations(
  { userId, at, maxCount }: { userId: string; at: number; maxCount: number },
  observer: Observer<Invitation[]>,
): () => void {
  const invitations = query(
    collection(getFirestore(), 'invitations'),
    where('memberIds', 'array-contains', userId),
    where('state', 'in', OPEN_INVITATION_STATES),
    where('startsAt', '>', at - LATE_START_MS),
    orderBy('startsAt'),
    limit(maxCount),
  );
  return watchQuery<Invitation>(invitations, observer);
}

export function watchInvitation(invitationId: string, observer: Observer<Invitation | null>): () => void {
  return watchDocument(`invitations/${invitationId}`, observer);
}

function getPresenceCollection(invitationId: string) {
  return collection(getFirestore(), `invitations/${invitationId}/workoutPresence`);
}

/** Skips a result that holds an unconfirmed write of hers, which has no server time to age the other against. */
export function watchWorkoutPresence(invitationId: string, observer: Observer<PresenceSnapshot>): () => void {
  return watchQuery<StoredPresence>(getPresenceCollection(invitationId), {
    ...observer,
    next(documents) {
      const presences = documents.flatMap(({ updatedAt, ...fields }) =>
        updatedAt ? { ...fields, updatedAt: updatedAt.toMillis() } : [],
      );
      if (presences.length === documents.length) observer.next({ presences, receivedAt: Date.now() });
    },
  });
}

/** Offline, the SDK queues the write in memory and the promise stays pending. */
export function writeWorkoutPresence(
  invitationId: string,
  userId: string,
  update: PresenceUpdate,
): Promise<void> {
  return setDoc(doc(getPresenceCollection(invitationId), userId), {
    ...update,
    updatedAt: serverTimestamp(),
  });
}
