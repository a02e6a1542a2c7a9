import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';

import { useSessionTimeline } from '@/hooks/player/useSessionTimeline';

import { GifPlayer, type PlayerProps } from './GifPlayer';
import { VideoPlayer } from './VideoPlayer';

/** Plays `session` in its format. The player is unmounted while another screen is focused, to release its media. */
export function SessionPlayer({ workout, session, controls }: Omit<PlayerProps, 'timeline'>) {
  const { exercises, timeline, replaceMove } = useSessionTimeline(workout, session, controls);
  const isFocused = useIsFocused();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  if (!isFocused) return null;
  const playerProps = { workout, session, timeline, controls };
  return session.format === 'video' ? (
    <VideoPlayer {...playerProps} />
  ) : (
    <GifPlayer {...playerProps} exercises={exercises} onReplace={replaceMove} />
  );
}
