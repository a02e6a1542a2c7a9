import type { PlayerSession } from '@/domain/player/session';

/** How the GIF and video players change their session, which belongs to a workout or to a master class. */
export interface PlaybackControls {
  update(transition: (session: PlayerSession) => PlayerSession): void;
  setStatus(status: PlayerSession['status']): void;
}
