import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useMemo } from 'react';

import { listExercises } from '@/domain/catalog/catalog';
import { buildTimeline } from '@/domain/player/timeline';
import { useMember } from '@/hooks/member/useMember';

import { GifPlayer, type PlayerProps } from './GifPlayer';
import { VideoPlayer } from './VideoPlayer';

/** Plays `session` in its format. The player is unmounted while another screen is focused, to release its media. */
export function SessionPlayer({ workout, session, controls }: Omit<PlayerProps, 'timeline'>) {
  const catalog = useMember((state) => state.catalog);
  const timeline = useMemo(() => buildTimeline(listExercises(catalog, workout.id)), [catalog, workout.id]);
  const isFocused = useIsFocused();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const Player = session.format === 'video' ? VideoPlayer : GifPlayer;
  return isFocused && <Player workout={workout} session={session} timeline={timeline} controls={controls} />;
}
