import { useMemo } from 'react';

import { listMemberExercises } from '@/domain/body/memberExercises';
import type { Workout } from '@/domain/catalog/schema';
import { addPlannedSets, isLoggingSets } from '@/domain/player/plannedSets';
import {
  alignPosition,
  replaceSessionMove,
  type MoveChoice,
  type PlayerSession,
} from '@/domain/player/session';
import { buildTimeline } from '@/domain/player/timeline';
import type { PlaybackControls } from '@/types/playback';

import { useDayProfile } from '../member/useDayProfile';
import { useMember } from '../member/useMember';

/** The exercises of `session` as she does them, their timeline, and a function that replaces one of their moves. */
export function useSessionTimeline(workout: Workout, session: PlayerSession, controls: PlaybackControls) {
  const member = useMember((state) => state.member);
  const catalog = useMember((state) => state.catalog);
  const profile = useDayProfile();
  const { workoutId, format, moveReplacements, easierMoveIds } = session;
  const { date } = profile;
  const hasSets = isLoggingSets(workout, session);

  const exercises = useMemo(
    () =>
      listMemberExercises(
        member,
        { workoutId, date, format, sessionReplacements: moveReplacements },
        catalog,
      ),
    [member, workoutId, date, format, moveReplacements, catalog],
  );
  const timeline = useMemo(() => {
    const segments = buildTimeline(exercises);
    return hasSets ? addPlannedSets(segments, { member, profile, easierMoveIds }, catalog) : segments;
  }, [exercises, hasSets, member, profile, easierMoveIds, catalog]);

  function replaceMove(choice: MoveChoice): void {
    controls.update((current) => {
      const replaced = replaceSessionMove(current, timeline, choice);
      const query = { workoutId, date, format, sessionReplacements: replaced.moveReplacements };
      return alignPosition(replaced, timeline, buildTimeline(listMemberExercises(member, query, catalog)));
    });
  }

  return { exercises, timeline, replaceMove };
}
