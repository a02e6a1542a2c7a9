import Slider from '@react-native-community/slider';
import { VideoView } from 'expo-video';
import Maximize from 'lucide-react-native/icons/maximize';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { LoadingState } from '@/components/ui/States';
import { useColors } from '@/components/ui/Theme';
import { ILLUSTRATION_BACKGROUND } from '@/constants/colors';
import { ILLUSTRATION_ASPECT_RATIO } from '@/constants/layout';
import { SECOND_MS } from '@/domain/dates';
import {
  getRemainingSeconds,
  getSegmentIndex,
  skipToNextExercise,
  skipToPreviousExercise,
} from '@/domain/player/session';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useVideoPlayback } from '@/hooks/useVideoPlayback';
import { useSessionControls } from '@/hooks/useWorkoutSession';
import { t } from '@/locales';

import { ChapterPanel } from './ChapterPanel';
import { ExerciseControls } from './ExerciseControls';
import type { PlayerProps } from './GifPlayer';
import { PlayerHeader } from './PlayerHeader';
import { useCues } from './useCues';
import { VideoOverlay } from './VideoOverlay';

const VIDEO_STYLE = {
  width: '100%',
  aspectRatio: ILLUSTRATION_ASPECT_RATIO,
  backgroundColor: ILLUSTRATION_BACKGROUND,
} as const;

// iOS allows only the orientations that the app declares, which is portrait.
const FULL_SCREEN_OPTIONS = {
  enable: true,
  orientation: Platform.OS === 'ios' ? 'default' : 'landscape',
} as const;

export function VideoScreen({
  workout,
  session,
  timeline,
  unavailableNotice,
}: PlayerProps & { unavailableNotice: ReactNode }) {
  const colors = useColors();
  const controls = useSessionControls();
  const isOnline = useIsOnline();
  const viewRef = useRef<VideoView>(null);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [dragStartSeconds, setDragStartSeconds] = useState<number>();
  const { player, seekTo, hasLoaded, hasFailed, isWaiting, durationSeconds } = useVideoPlayback(
    workout,
    session,
    isFullScreen,
  );

  const isPlaying = session.status === 'playing';
  const isUnavailable = hasFailed || (isWaiting && !isOnline);
  const positionSeconds = session.positionMs / SECOND_MS;
  // Undefined for a filmed video with no chapters.
  const segment = timeline[getSegmentIndex(session, timeline)];
  useCues(
    segment && isPlaying && hasLoaded && !isUnavailable ? segment : null,
    segment ? getRemainingSeconds(session, segment) : 0,
  );

  function skipToNext(): void {
    const next = skipToNextExercise(session, timeline);
    if (next.status === 'finished') controls.setStatus('finished');
    else seekTo(next.positionMs);
  }

  function enterFullScreen(): void {
    setIsFullScreen(true);
    void viewRef.current?.enterFullscreen();
  }

  function handleFullScreenExit(): void {
    controls.setStatus(player.playing ? 'playing' : 'paused');
    setIsFullScreen(false);
  }

  function handleSlidingComplete(seconds: number): void {
    seekTo(seconds * SECOND_MS);
    setDragStartSeconds(undefined);
  }

  return (
    <Screen
      header={
        <PlayerHeader
          workout={workout}
          timeline={timeline}
          segment={segment}
          secondsLeft={durationSeconds - positionSeconds}
        />
      }
      footer={
        !isUnavailable && (
          <ExerciseControls
            isPlaying={isPlaying}
            onPrevious={segment && (() => seekTo(skipToPreviousExercise(session, timeline).positionMs))}
            onNext={segment && skipToNext}
          />
        )
      }
    >
      {isUnavailable && unavailableNotice}
      <Card>
        <VideoView
          ref={viewRef}
          player={player}
          playsInline
          nativeControls={isFullScreen}
          fullscreenOptions={FULL_SCREEN_OPTIONS}
          onFullscreenExit={handleFullScreenExit}
          style={VIDEO_STYLE}
        />
        {isWaiting && !isUnavailable && (
          <View className="absolute inset-0">
            <LoadingState />
          </View>
        )}
        {segment && !isUnavailable && <VideoOverlay session={session} segment={segment} />}
      </Card>
      <View className="-my-2 flex-row items-center gap-2">
        <Slider
          aria-label={t('player.seek')}
          accessibilityLabel={t('player.seek')}
          aria-valuemin={0}
          aria-valuemax={Math.round(durationSeconds)}
          aria-valuenow={Math.floor(positionSeconds)}
          tapToSeek
          disabled={!hasLoaded}
          maximumValue={durationSeconds}
          value={dragStartSeconds ?? Math.floor(positionSeconds)}
          onSlidingStart={() => setDragStartSeconds(Math.floor(positionSeconds))}
          onSlidingComplete={handleSlidingComplete}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={{ flex: 1, height: 44 }}
        />
        <IconButton
          icon={Maximize}
          label={t('player.fullScreen')}
          isDisabled={!hasLoaded}
          onPress={enterFullScreen}
        />
      </View>
      {segment && !isUnavailable && (
        <ChapterPanel session={session} timeline={timeline} segment={segment} onSeek={seekTo} />
      )}
    </Screen>
  );
}
