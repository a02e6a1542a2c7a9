import { randomUUID } from 'expo-crypto';

import type { Catalog } from '@/domain/catalog/catalog';
import type { Workout } from '@/domain/catalog/schema';
import type { Member } from '@/domain/member/types';
import { createSession, isResumable, setStatus, type PlayerSession } from '@/domain/player/session';
import {
  createFinishAction,
  getSessionLog,
  isSessionCovered,
  recordPriorAttempts,
  type LogReference,
  type SessionAnswers,
} from '@/domain/player/sessionLog';
import { dispatchAction, getMemberMoment, useMemberStore } from '@/stores/member.store';
import { playerStore } from '@/stores/player.store';

import { useMember } from '../member/useMember';

const getMember = () => useMemberStore.getState().member;

const sessionControls = {
  /** Returns the new session's `logId`. */
  start(workout: Workout, member: Member): string {
    const session = recordPriorAttempts(createSession(randomUUID(), workout, getMemberMoment()), member);
    void playerStore.setValue(session);
    return session.logId;
  },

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

  /** Logs and ends the session. Resolves to the log that stands for it, or to null if it could not be stored. */
  async save(
    session: PlayerSession,
    answers: SessionAnswers,
    catalog: Catalog,
  ): Promise<LogReference | null> {
    const member = getMember();
    if (!member) return null;
    const payload = createFinishAction(member, session, answers, catalog);
    if (payload && !(await dispatchAction(payload, session.start))) return null;
    await playerStore.setValue(null);
    return getSessionLog(getMember() ?? member, session, catalog);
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

/**
 * The workout that she began and has not ended, ticked or logged on any device. It does not re-render as the
 * player's clock advances.
 */
export function useUnfinishedWorkout() {
  const { member, catalog } = useMember();
  playerStore.useStore(({ value }) => `${value?.logId}/${value?.status}`);
  const session = playerStore.getValue();
  const workout = session && catalog.workouts.find(session.workoutId);
  if (!session || !workout || isSessionCovered(member, session, workout)) return null;
  // Version 1.0 stores a master class's session here too. She can save or discard that one.
  return { session, workout, isResumable: !workout.isMasterClass && isResumable(session, getMemberMoment()) };
}
