import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Workout } from '@/domain/catalog/schema';
import { SECOND_MS } from '@/domain/dates';
import { advanceToVideoPosition, type PlayerSession } from '@/domain/player/session';
import { useDeviceStore } from '@/stores/device.store';
import { usePreferencesStore } from '@/stores/preferences.store';
import type { PlaybackControls } from '@/types/playback';

import { useIsMusicOn } from './useIsMusicOn';
import { useHasLasted } from '../device/useHasLasted';
import { useMediaUrl } from '../media/useMediaUrl';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

/** iOS stops playback for less than this when it seeks or leaves full screen, and then resumes by itself. */
const EXTERNAL_PAUSE_THRESHOLD_MS = 1_000;

interface VideoPlaybackOptions {
  workout: Workout;
  session: PlayerSession;
  controls: PlaybackControls;
  isFullScreen: boolean;
}

/**
 * Binds a video to `session`. The video follows the session's status. The session follows the video's position,
 * and a play or pause that comes from the system or the full-screen controls.
 */
export function useVideoPlayback({ workout, session, controls, isFullScreen }: VideoPlaybackOptions) {
  const isMuted = usePreferencesStore((preferences) => preferences.isMuted);
  const isMusicOn = useIsMusicOn('video');
  const isForeground = useDeviceStore((device) => device.isForeground);

  // Constant, since a new source replaces the player, and a catalogue update can change the URL during playback.
  const [source] = useState(useMediaUrl(workout.mediaIds[0]) ?? null);
  const player = useVideoPlayer(source, (newPlayer) => {
    newPlayer.audioMixingMode = 'mixWithOthers';
  });
  // These come from event payloads, since expo-video can emit an event before it updates the player's property.
  const [status, setStatus] = useState(player.status);
  const [isVideoPlaying, setIsVideoPlaying] = useState(false);
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasEnded, setHasEnded] = useState(false);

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

  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    setIsVideoPlaying(isPlaying);
    if (!isPlaying) return;
    setHasEnded(false);
    if (session.status === 'paused') controls.setStatus('playing');
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (player.status === 'readyToPlay')
      controls.update((current) => advanceToVideoPosition(current, currentTime * SECOND_MS, Date.now()));
  });
  useEventListener(player, 'playToEnd', () => setHasEnded(hasLoaded));

  useEffect(() => {
    // Position updates start only after the seek to the stored position, which they would otherwise overwrite.
    if (hasLoaded) player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  }, [player, hasLoaded]);

  const shouldPlay = hasLoaded && session.status === 'playing';
  useEffect(() => {
    if (shouldPlay) player.play();
    else player.pause();
  }, [player, shouldPlay]);

  const isSilent = workout.musicId ? !isMusicOn : isMuted;
  useEffect(() => {
    player.muted = isSilent;
  }, [player, isSilent]);

  const isPausedExternally = useHasLasted(
    shouldPlay && status === 'readyToPlay' && !isVideoPlaying,
    EXTERNAL_PAUSE_THRESHOLD_MS,
  );
  // Android's full-screen view is another activity, which puts the app itself in the background.
  const isPlayingInBackground = session.status === 'playing' && !isForeground && !isFullScreen;
  useEffect(() => {
    if (isPausedExternally || isPlayingInBackground) controls.setStatus('paused');
  }, [controls, isPausedExternally, isPlayingInBackground]);

  useEffect(() => {
    // Finishing unmounts the view and releases the player, which the full-screen view uses until it has closed.
    if (hasEnded && !isFullScreen) controls.setStatus('finished');
  }, [controls, hasEnded, isFullScreen]);

  return {
    player,
    seekTo,
    hasLoaded,
    hasFailed: status === 'error',
    isWaiting: !hasLoaded || status === 'loading',
    durationSeconds: (hasLoaded && player.duration) || workout.minutes * 60,
  };
}
