import { randomUUID } from 'expo-crypto';

import type { Workout } from '@/domain/catalog/schema';
import { getLocalDate } from '@/domain/dates';
import {
  createSession,
  getLoggedMinutes,
  isResumable,
  setStatus,
  type PlayerSession,
} from '@/domain/player/session';
import { dispatchAction, getMemberMoment, useMemberStore } from '@/stores/member.store';
import { playerStore } from '@/stores/player.store';

import { useMember } from './useMember';

const sessionControls = {
  start: (workout: Workout) => playerStore.setValue(createSession(randomUUID(), workout, getMemberMoment())),

  update(transition: (session: PlayerSession) => PlayerSession): void {
    const session = playerStore.getValue();
    if (session) void playerStore.setValue(transition(session));
  },

  setStatus(status: PlayerSession['status']): void {
    sessionControls.update((session) => setStatus(session, status, Date.now()));
  },

  /** Does nothing if another session has replaced that of `logId`. */
  pauseSession(logId: string): void {
    if (playerStore.getValue()?.logId === logId) sessionControls.setStatus('paused');
  },

  discard: () => playerStore.setValue(null),

  /** Logs the session, and ends it only if the log was stored. */
  async save(session: PlayerSession, workout: Workout): Promise<boolean> {
    const minutes = getLoggedMinutes(session, workout);
    const day = useMemberStore.getState().member?.days[getLocalDate(session.start)];
    const itemId = day?.items.find(({ type, refId }) => type === 'workout' && refId === workout.id)?.id;
    const isSaved = await dispatchAction(
      { type: 'finishWorkout', logId: session.logId, workoutId: workout.id, minutes, itemId },
      session.start,
    );
    if (isSaved) await playerStore.setValue(null);
    return isSaved;
  },
};

export function useSessionControls() {
  return sessionControls;
}

/** The stored session as it changes, several times a second while playing. */
export function useWorkoutSession() {
  const { value: session, isLoaded } = playerStore.useStore();
  return { session, isLoaded };
}

/** The workout that she began and has not ended. It does not re-render as the player's clock advances. */
export function useUnfinishedWorkout() {
  const { catalog } = useMember();
  playerStore.useStore(({ value }) => `${value?.logId}/${value?.status}`);
  const session = playerStore.getValue();
  const workout = session && catalog.workouts.find(session.workoutId);
  return session && workout
    ? { session, workout, isResumable: isResumable(session, getMemberMoment()) }
    : null;
}
