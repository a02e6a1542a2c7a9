import type { PlannedSet } from './setEntries';
import type { Exercise } from '../catalog/schema';

export const GET_READY_SECONDS = 10;
export const SIDE_SWITCH_SECONDS = 5;

export interface Segment {
  kind: 'getReady' | 'work' | 'switchSides' | 'rest';
  /** The exercise being done in a `work` segment; the upcoming exercise in every other kind. */
  exercise: Exercise;
  startSeconds: number;
  /** An estimate for a counted exercise. */
  durationSeconds: number;
  /** Set by `addPlannedSets` if `exercise` is logged. */
  set?: PlannedSet;
}

export type Dose = Pick<Exercise, 'seconds' | 'reps' | 'secondsPerRep'>;

export function getWorkSeconds({ seconds, reps = 0, secondsPerRep = 0 }: Dose): number {
  return seconds ?? Math.round(reps * secondsPerRep);
}

export function isSideSwitch(previous: Exercise, next: Exercise): boolean {
  return previous.moveId === next.moveId && previous.side === 'right' && next.side === 'left';
}

/** Lays ordered `exercises` out in time. Both players and the video joiner use this one timeline. */
export function buildTimeline(exercises: Exercise[]): Segment[] {
  const segments: Segment[] = [];
  const appendSegment = (kind: Segment['kind'], exercise: Exercise, durationSeconds: number) => {
    segments.push({ kind, exercise, startSeconds: getTimelineSeconds(segments), durationSeconds });
  };

  exercises.forEach((exercise, index) => {
    const previous = exercises[index - 1];
    if (!previous) {
      appendSegment('getReady', exercise, GET_READY_SECONDS);
    } else if (previous.restSeconds > 0) {
      appendSegment(
        isSideSwitch(previous, exercise) ? 'switchSides' : 'rest',
        exercise,
        previous.restSeconds,
      );
    }
    appendSegment('work', exercise, getWorkSeconds(exercise));
  });
  return segments;
}

export function getTimelineSeconds(segments: Segment[]): number {
  const lastSegment = segments.at(-1);
  return lastSegment ? lastSegment.startSeconds + lastSegment.durationSeconds : 0;
}
