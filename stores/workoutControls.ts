import { randomUUID } from 'expo-crypto';

import type { Catalog } from '@/domain/catalog/catalog';
import type { Workout } from '@/domain/catalog/schema';
import type { Member } from '@/domain/member/types';
import { createSession, setStatus, type PlayerSession } from '@/domain/player/session';
import {
  createFinishAction,
  createSessionSetsAction,
  getSessionLog,
  recordPriorAttempts,
  type LogReference,
  type SessionAnswers,
} from '@/domain/player/sessionLog';

import { finishParticipations } from './invitations.store';
import { dispatchAction, useMemberStore } from './member.store';
import { playerStore } from './player.store';
import { usePreferencesStore } from './preferences.store';
import { getSessionStartMoment } from './sessionStart';

const getMember = () => useMemberStore.getState().member;

export const workoutControls = {
  /** Returns the new session's `logId`. */
  start(workout: Workout, member: Member): string {
    const session = recordPriorAttempts(
      createSession(randomUUID(), workout, getSessionStartMoment(workout.id)),
      member,
    );
    const pacing = usePreferencesStore.getState().prefersHandsFree ? 'handsFree' : workout.pacing;
    void playerStore.setValue({ ...session, pacing });
    return session.logId;
  },

  update(transition: (session: PlayerSession) => PlayerSession): void {
    const session = playerStore.getValue();
    if (session) void playerStore.setValue(transition(session));
  },

  setStatus(status: PlayerSession['status']): void {
    workoutControls.update((session) => setStatus(session, status, Date.now()));
  },

  /** Does nothing if another session has replaced that of `logId`. */
  pauseSession(logId: string): void {
    if (playerStore.getValue()?.logId === logId) workoutControls.setStatus('paused');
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
    // The sets go first: the session is not offered again once its log is stored.
    const setsPayload = createSessionSetsAction(member, session, answers, catalog);
    if (setsPayload && !(await dispatchAction(setsPayload))) return null;
    const payload = createFinishAction(member, session, answers, catalog);
    if (payload && !(await dispatchAction(payload, session.start))) return null;
    const log = getSessionLog(getMember() ?? member, session, catalog);
    // Before the session ends, since a player that closes unfinished tells her partners that she left.
    finishParticipations(session.logId, log.logId);
    await playerStore.setValue(null);
    return log;
  },
};
