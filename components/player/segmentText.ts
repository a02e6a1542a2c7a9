import { formatSet } from '@/components/sets/setText';
import { describeRepsOrDuration, describeSide } from '@/components/workouts/workoutText';
import type { Move } from '@/domain/catalog/schema';
import { getRemainingSeconds, type PlayerSession } from '@/domain/player/session';
import { getCountdownSeconds, getCurrentRep, getTargetReps } from '@/domain/player/sessionClock';
import { isAwaitingConfirmation } from '@/domain/player/sessionSets';
import { getSetValues, isSetCompleted, type PlannedSet } from '@/domain/player/setEntries';
import type { Segment } from '@/domain/player/timeline';
import type { Units } from '@/domain/progress/measures';
import { t } from '@/locales';
import { formatClock, joinDetails } from '@/locales/format';

const SECONDS_PER_CUE = 8;

/** The rep count of a counted exercise, and the countdown of everything else. */
export function getCounterText(session: PlayerSession, segment: Segment): string {
  const reps = getTargetReps(session, segment);
  return segment.kind === 'work' && reps
    ? t('player.repProgress', { rep: getCurrentRep(session, segment), reps })
    : formatClock(getCountdownSeconds(session, segment));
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

export function describeSetPosition({ number, count }: PlannedSet): string {
  return t('sets.position', { number, total: count });
}

/** The values of a logged set are left out wherever its steppers or its tile show them. */
function describeDose(session: PlayerSession, segment: Segment, units: Units): string | undefined {
  const { kind, set, exercise } = segment;
  if (!set) return describeRepsOrDuration(exercise);
  if (kind !== 'work') return undefined;
  if (!isAwaitingConfirmation(session, segment))
    return formatSet(getSetValues(session.setEntries, set), set.measure, units);
  return isSetCompleted(session.setEntries, set) ? t('sets.logged') : undefined;
}

/** The line under a segment's title. */
export function describeSegment(session: PlayerSession, segment: Segment, units: Units): string {
  const { kind, set, exercise } = segment;
  return joinDetails(
    kind !== 'work' && `${t('player.upNext')}: ${exercise.name}`,
    set && describeSetPosition(set),
    describeSide(exercise),
    describeDose(session, segment, units),
  );
}
