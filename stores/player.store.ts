import type { PlayerSession } from '@/domain/player/session';

import { createUserStore } from './createUserStore';

function hasSavableChange(session: PlayerSession | null, previous: PlayerSession | null): boolean {
  if (!session || !previous || session.status !== previous.status || session.logId !== previous.logId)
    return true;
  if (session.moveReplacements !== previous.moveReplacements) return true;
  return Math.floor(session.positionMs / 1_000) !== Math.floor(previous.positionMs / 1_000);
}

/** The workout in progress, saved once a second so that it survives the app being killed. */
export const playerStore = createUserStore<PlayerSession | null>('player', null, hasSavableChange);
