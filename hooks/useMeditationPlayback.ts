import { useEventListener } from 'expo';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import type { Meditation } from '@/domain/catalog/schema';
import type { Moment } from '@/domain/dates';
import { t } from '@/locales';
import { dispatchAction, getMemberMoment } from '@/stores/member.store';

import { useMediaUrl } from './useMediaUrl';

export function useMeditationPlayback(meditation: Meditation) {
  const player = useAudioPlayer(useMediaUrl(meditation.audioId));
  const { isLoaded, playing, currentTime } = useAudioPlayerStatus(player);
  const [isFinished, setIsFinished] = useState(false);
  const startRef = useRef<Moment | null>(null);
  const isOnLockScreenRef = useRef(false);

  useEventListener(player, 'playbackStatusUpdate', async ({ didJustFinish }) => {
    const start = startRef.current;
    if (!didJustFinish || !start) return;
    // expo-audio can report the end twice.
    startRef.current = null;
    setIsFinished(
      await dispatchAction(
        { type: 'finishMeditation', logId: randomUUID(), meditationId: meditation.id },
        start,
      ),
    );
  });

  async function play(): Promise<void> {
    startRef.current ??= getMemberMoment();
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    // Without lock-screen controls, Android stops background audio after about three minutes.
    // iOS adds another play/pause handler on each call, and two handlers cancel each other.
    if (!isOnLockScreenRef.current)
      player.setActiveForLockScreen(true, { title: meditation.title, artist: t('common.appName') });
    isOnLockScreenRef.current = true;
    player.play();
  }

  return {
    isLoaded,
    isPlaying: playing,
    isFinished,
    positionSeconds: currentTime,
    play,
    pause: () => player.pause(),
    restart: () => player.seekTo(0),
  };
}
