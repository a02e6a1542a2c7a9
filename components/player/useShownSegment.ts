import { describeEasierOption } from '@/components/workouts/easierOptionText';
import { toEasierExercise } from '@/domain/player/easierOption';
import { findCurrentSegment, type PlayerSession } from '@/domain/player/session';
import type { Segment } from '@/domain/player/timeline';
import { useDayProfile } from '@/hooks/member/useDayProfile';
import { useMember } from '@/hooks/member/useMember';

export interface ShownSegment extends Segment {
  /** The move of the timeline's own exercise, which Easier is keyed by. */
  timelineMoveId: string;
  /** Set while Easier is on for this move. */
  easierText?: string;
}

/** The current segment. With Easier on, its exercise is the easier move, if that is illustrated. */
export function useShownSegment(session: PlayerSession, timeline: Segment[]): ShownSegment | undefined {
  const catalog = useMember((state) => state.catalog);
  const profile = useDayProfile();
  const segment = findCurrentSegment(session, timeline);
  if (!segment) return undefined;

  const timelineMoveId = segment.exercise.moveId;
  const move = catalog.moves.find(timelineMoveId);
  if (!move || !session.easierMoveIds.includes(timelineMoveId)) return { ...segment, timelineMoveId };
  return {
    ...segment,
    timelineMoveId,
    exercise: toEasierExercise(segment.exercise, profile, catalog),
    easierText: describeEasierOption(move, profile, catalog),
  };
}
