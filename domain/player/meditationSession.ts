import type { Moment } from '../dates';
import { getPlayedMs, hasSkippedMuch, isResumable } from './session';

/** A meditation that she has started and that is not logged yet. */
export interface MeditationSession {
  logId: string;
  start: Moment;
  status: 'playing' | 'paused';
  positionMs: number;
  /** Audio time played, which excludes seeks. */
  listenedMs: number;
  /** The instant at which `positionMs` and `status` were read. */
  updatedAt: number;
}

export function createMeditationSession(logId: string, start: Moment): MeditationSession {
  return { logId, start, status: 'paused', positionMs: 0, listenedMs: 0, updatedAt: start.at };
}

export function advanceToAudioStatus(
  session: MeditationSession,
  { positionMs, status }: Pick<MeditationSession, 'positionMs' | 'status'>,
  now: number,
): MeditationSession {
  const listenedMs = session.listenedMs + getPlayedMs(session, positionMs, now);
  return { ...session, positionMs, status, listenedMs, updatedAt: now };
}

export function hasListenedEnough(session: MeditationSession, durationMs: number): boolean {
  return !hasSkippedMuch(session.listenedMs, durationMs);
}

/** The moment that dates the log. A session resumed from an earlier day counts on the day that it ends. */
export function getLogMoment(session: MeditationSession, now: Moment): Moment {
  return isResumable(session, now) ? session.start : now;
}
