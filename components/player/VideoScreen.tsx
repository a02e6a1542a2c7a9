import { useEventListener } from 'expo';
import { VideoView } from 'expo-video';
import Maximize from 'lucide-react-native/icons/maximize';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { LoadingState } from '@/components/ui/feedback/States';
import { Card } from '@/components/ui/layout/Card';
import { Screen } from '@/components/ui/layout/Screen';
import { Illustration } from '@/components/workouts/Illustration';
import { ILLUSTRATION_BACKGROUND } from '@/constants/colors';
import { ILLUSTRATION_ASPECT_RATIO } from '@/constants/layout';
import { SECOND_MS } from '@/domain/dates';
import { skipToNextExercise, skipToPreviousExercise } from '@/domain/player/session';
import { useIsMediaOverdue, useMediaReachableEffect } from '@/hooks/media/useMediaLoading';
import { useVideoPlayback } from '@/hooks/player/useVideoPlayback';
import { t } from '@/locales';

import { ChapterPanel } from './ChapterPanel';
import { ExerciseControls } from './ExerciseControls';
import type { PlayerProps } from './GifPlayer';
import { PlayerHeader } from './PlayerHeader';
import { SeekBar } from './SeekBar';
import { useCues } from './useCues';
import { useFullScreen } from './useFullScreen';
import { useShownSegment } from './useShownSegment';

const VIDEO_STYLE = {
  width: '100%',
  aspectRatio: ILLUSTRATION_ASPECT_RATIO,
  backgroundColor: ILLUSTRATION_BACKGROUND,
} as const;

interface VideoScreenProps extends PlayerProps {
  unavailableNotice: ReactNode;
  onRetry: () => void;
}

export function VideoScreen({
  workout,
  session,
  timeline,
  controls,
  unavailableNotice,
  onRetry,
}: VideoScreenProps) {
  const { isFullScreen, enterFullScreen, requestFullScreenExit, viewProps } = useFullScreen();
  const { player, seekTo, hasLoaded, hasFailed, isWaiting, durationSeconds } = useVideoPlayback({
    workout,
    session,
    controls,
    isFullScreen,
  });
  useEventListener(player, 'playToEnd', requestFullScreenExit);

  const isUnavailable = useIsMediaOverdue(isWaiting) || hasFailed;
  useMediaReachableEffect(workout.mediaIds[0], () => {
    // A retry releases the player, which the full-screen view uses until it has closed.
    if ((hasFailed || isWaiting) && !isFullScreen) onRetry();
  });

  const isPlaying = session.status === 'playing';
  const positionSeconds = session.positionMs / SECOND_MS;
  // Undefined for a filmed video with no chapters.
  const segment = useShownSegment(session, timeline);
  useCues(session, isPlaying && hasLoaded && !isUnavailable ? segment : undefined);
  // An easier move's GIF covers the video, which keeps the time and the music.
  const easierExercise = segment?.exercise.moveId === segment?.timelineMoveId ? undefined : segment?.exercise;

  function skipToNext(): void {
    const next = skipToNextExercise(session, timeline);
    if (next.status === 'finished') controls.setStatus('finished');
    else seekTo(next.positionMs);
  }

  return (
    <Screen
      header={
        <PlayerHeader
          workout={workout}
          format="video"
          timeline={timeline}
          segment={segment}
          secondsLeft={durationSeconds - positionSeconds}
        />
      }
      footer={
        !isUnavailable && (
          <ExerciseControls
            workout={workout}
            isPlaying={isPlaying}
            onStatusChange={controls.setStatus}
            onPrevious={segment && (() => seekTo(skipToPreviousExercise(session, timeline).positionMs))}
            onNext={segment && skipToNext}
          />
        )
      }
    >
      {isUnavailable && unavailableNotice}
      <Card>
        <VideoView player={player} playsInline style={VIDEO_STYLE} {...viewProps} />
        {easierExercise && (
          <View className="absolute inset-0">
            <Illustration
              mediaId={easierExercise.gifId}
              label={easierExercise.name}
              isMirrored={easierExercise.side === 'left'}
            />
          </View>
        )}
        {isWaiting && !isUnavailable && (
          <View className="absolute inset-0">
            <LoadingState />
          </View>
        )}
      </Card>
      <View className="-my-2 flex-row items-center gap-2">
        <View className="flex-1">
          <SeekBar
            label={t('player.seek')}
            accent="primary"
            positionSeconds={positionSeconds}
            durationSeconds={durationSeconds}
            isDisabled={!hasLoaded || isUnavailable}
            onSeek={seekTo}
          />
        </View>
        <IconButton
          icon={Maximize}
          label={t('player.fullScreen')}
          isDisabled={!hasLoaded || isUnavailable}
          onPress={enterFullScreen}
        />
      </View>
      {segment && !isUnavailable && (
        <ChapterPanel
          session={session}
          timeline={timeline}
          segment={segment}
          onSeek={seekTo}
          controls={controls}
          hasEasierOption={!workout.isMasterClass}
        />
      )}
    </Screen>
  );
}
