import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Workout } from '@/domain/catalog/schema';
import { SECOND_MS } from '@/domain/dates';
import { advanceToVideoPosition, type PlayerSession } from '@/domain/player/session';
import { useDeviceStore } from '@/stores/device.store';
import { usePreferencesStore } from '@/stores/preferences.store';

import { useMediaUrl } from './useMediaUrl';
import { useSessionControls } from './useWorkoutSession';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

/** Binds a video to the session: the session decides whether it plays, and the video decides the position. */
export function useVideoPlayback(workout: Workout, session: PlayerSession, isFullScreen: boolean) {
  const controls = useSessionControls();
  const isMuted = usePreferencesStore((preferences) => preferences.isMuted);
  const isForeground = useDeviceStore((device) => device.isForeground);
  const [hasLoaded, setHasLoaded] = useState(false);

  const player = useVideoPlayer(useMediaUrl(workout.mediaIds[0]) ?? null, (newPlayer) => {
    newPlayer.audioMixingMode = 'mixWithOthers';
  });
  const [status, setStatus] = useState(player.status);

  function seekTo(positionMs: number): void {
    player.currentTime = positionMs / SECOND_MS;
    controls.update((current) => ({ ...current, positionMs }));
  }

  function handleStatus(newStatus: VideoPlayerStatus): void {
    setStatus(newStatus);
    if (newStatus !== 'readyToPlay' || hasLoaded) return;
    if (session.positionMs > 0) seekTo(session.positionMs);
    setHasLoaded(true);
  }

  useEventListener(player, 'statusChange', (event) => handleStatus(event.status));
  // The player starts loading during the render, so its status can change before the listener is added.
  const readStatus = useEffectEvent(() => handleStatus(player.status));
  useEffect(() => readStatus(), [player]);

  // iOS pauses while it leaves full screen, and resumes only after it has reported the exit.
  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    if (isPlaying && session.status === 'paused') controls.setStatus('playing');
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (player.status === 'readyToPlay')
      controls.update((current) => advanceToVideoPosition(current, currentTime * SECOND_MS, Date.now()));
  });
  useEventListener(player, 'playToEnd', () => hasLoaded && controls.setStatus('finished'));

  useEffect(() => {
    // Position updates start only after the seek to the stored position, which they would otherwise overwrite.
    if (hasLoaded) player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  }, [player, hasLoaded]);

  useEffect(() => {
    if (hasLoaded && session.status === 'playing') player.play();
    else player.pause();
  }, [player, hasLoaded, session.status]);

  useEffect(() => {
    player.muted = isMuted;
  }, [player, isMuted]);

  useEffect(() => {
    // Android's full-screen view is another activity, which puts the app itself in the background.
    if (!isForeground && !isFullScreen) controls.setStatus('paused');
  }, [controls, isForeground, isFullScreen]);

  return {
    player,
    seekTo,
    hasLoaded,
    hasFailed: status === 'error',
    isWaiting: !hasLoaded || status === 'loading',
    durationSeconds: hasLoaded ? player.duration : workout.minutes * 60,
  };
}
