import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useMemo } from 'react';

import { listAdaptedExercises } from '@/domain/body/memberExercises';
import { getMovePreferences } from '@/domain/body/movePreferences';
import { buildTimeline } from '@/domain/player/timeline';
import { useMember } from '@/hooks/member/useMember';

import { GifPlayer, type PlayerProps } from './GifPlayer';
import { VideoPlayer } from './VideoPlayer';

/** Plays `session` in its format. The player is unmounted while another screen is focused, to release its media. */
export function SessionPlayer({ workout, session, controls }: Omit<PlayerProps, 'timeline'>) {
  const catalog = useMember((state) => state.catalog);
  const preferences = useMember(({ summary, today }) =>
    getMovePreferences(summary, today, session.moveReplacements),
  );
  const exercises = useMemo(
    () => listAdaptedExercises({ ...workout, format: session.format }, preferences, catalog),
    [workout, session.format, preferences, catalog],
  );
  const timeline = useMemo(() => buildTimeline(exercises), [exercises]);
  const isFocused = useIsFocused();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  if (!isFocused) return null;
  const playerProps = { workout, session, timeline, controls };
  return session.format === 'video' ? (
    <VideoPlayer {...playerProps} />
  ) : (
    <GifPlayer {...playerProps} exercises={exercises} profile={preferences.profile} />
  );
}
