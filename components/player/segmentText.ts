import type { Move } from '@/domain/catalog/schema';
import { getCurrentRep, getRemainingSeconds, type PlayerSession } from '@/domain/player/session';
import type { Segment } from '@/domain/player/timeline';
import { t } from '@/locales';
import { formatClock } from '@/locales/format';

const SECONDS_PER_CUE = 8;

/** The rep count of a counted exercise, and the countdown of everything else. */
export function getCounterText(session: PlayerSession, segment: Segment): string {
  const { reps } = segment.exercise;
  return segment.kind === 'work' && reps
    ? t('player.repProgress', { rep: getCurrentRep(session, segment), reps })
    : formatClock(getRemainingSeconds(session, segment));
}

/** Cycles through the move's form cues as the exercise goes on. */
export function getCurrentCue(
  session: PlayerSession,
  segment: Segment,
  move: Move | undefined,
): string | undefined {
  const elapsedSeconds = segment.durationSeconds - getRemainingSeconds(session, segment);
  return (
    segment.exercise.caption ?? move?.cues[Math.floor(elapsedSeconds / SECONDS_PER_CUE) % move.cues.length]
  );
}
