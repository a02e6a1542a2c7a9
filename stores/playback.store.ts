import { SECOND_MS } from '@/domain/dates';
import type { MeditationSession } from '@/domain/player/meditationSession';
import type { PlayerSession } from '@/domain/player/session';

import { createUserStore } from './createUserStore';

/** Unfinished sessions by content id, saved once a second so that they survive the app being killed. */
function createPlaybackStore<Session extends { status: string; positionMs: number }>(name: string) {
  type SessionsById = Record<string, Session | undefined>;

  function getSaveKey(sessions: SessionsById): string {
    return Object.values(sessions)
      .map((session) => session && `${session.status}/${Math.floor(session.positionMs / SECOND_MS)}`)
      .join();
  }

  const store = createUserStore<SessionsById>(
    name,
    {},
    (sessions, previous) => getSaveKey(sessions) !== getSaveKey(previous),
  );

  return {
    useIsLoaded: () => store.useStore(({ isLoaded }) => isLoaded),
    useSession: (contentId: string) => store.useStore(({ value }) => value[contentId]),
    getSession: (contentId: string) => store.getValue()[contentId],

    setSession(contentId: string, session: Session): void {
      void store.setValue({ ...store.getValue(), [contentId]: session });
    },

    removeSession(contentId: string): void {
      const { [contentId]: removedSession, ...otherSessions } = store.getValue();
      void store.setValue(otherSessions);
    },
  };
}

export const meditationStore = createPlaybackStore<MeditationSession>('meditations');

/** Separate from `playerStore`, so that a master class can play while a workout is paused. */
export const masterClassStore = createPlaybackStore<PlayerSession>('masterClasses');
