import { shallow } from 'zustand/shallow';

import { SECOND_MS } from '@/domain/dates';
import type { PlayerSession } from '@/domain/player/session';

import { createUserStore } from './createUserStore';

function omitClockFields({ positionMs, extraRestMs, trainedMs, updatedAt, ...otherFields }: PlayerSession) {
  return otherFields;
}

/** True once a second while the clock runs, and at once for a seek or any other change. */
function hasSavableChange(session: PlayerSession | null, previous: PlayerSession | null): boolean {
  if (!session || !previous) return true;
  return (
    Math.floor(session.trainedMs / SECOND_MS) !== Math.floor(previous.trainedMs / SECOND_MS) ||
    Math.abs(session.positionMs - previous.positionMs) >= SECOND_MS ||
    !shallow(omitClockFields(session), omitClockFields(previous))
  );
}

/** The workout in progress, saved once a second so that it survives the app being killed. */
export const playerStore = createUserStore<PlayerSession | null>('player', null, hasSavableChange);
