import { useAudioPlayer } from 'expo-audio';
import { useEffect } from 'react';

import { getFadeOutGain } from '@/domain/player/musicFade';
import { useDeviceStore } from '@/stores/device.store';

import { useIsMusicOn } from './useIsMusicOn';
import { useMediaLocations } from '../media/useMediaUrl';

// Ending the audio session when the music pauses would cut the voice off.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

interface WorkoutMusicOptions {
  musicId: string | undefined;
  isPlaying: boolean;
  /** The time until the workout ends, which drives the fade. */
  secondsLeft: number;
}

/** Loops the music of a GIF workout while it plays, if she has turned it on. */
export function useWorkoutMusic({ musicId, isPlaying, secondsLeft }: WorkoutMusicOptions): void {
  const isMusicOn = useIsMusicOn('gif');
  const isOnline = useDeviceStore((device) => device.isOnline);
  const { cachedUri, remoteUrl } = useMediaLocations(isMusicOn ? musicId : undefined);
  // A new source replaces the player, so a stream that lost its connection restarts on reconnecting.
  const source = cachedUri ?? (isOnline ? remoteUrl : undefined);
  const player = useAudioPlayer(source, PLAYER_OPTIONS);

  const volume = getFadeOutGain(secondsLeft);
  useEffect(() => {
    player.volume = volume;
  }, [player, volume]);

  useEffect(() => {
    if (!source) return;
    player.loop = true;
    if (isPlaying) player.play();
    else player.pause();
  }, [player, source, isPlaying]);
}
