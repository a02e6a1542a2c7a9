import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { setAudioModeAsync, useAudioPlayer, type AudioStatus } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Meditation } from '@/domain/catalog/schema';
import { SECOND_MS } from '@/domain/dates';
import {
  advanceToAudioStatus,
  createMeditationSession,
  getLogMoment,
  hasListenedEnough,
  type MeditationSession,
} from '@/domain/player/meditationSession';
import { t } from '@/locales';
import { dispatchAction, getMemberMoment } from '@/stores/member.store';
import { meditationStore } from '@/stores/playback.store';
import { getSessionStartMoment } from '@/stores/sessionStart';

import { useMediaUrl } from '../media/useMediaUrl';

/** The default on iOS is unbounded. */
const SEEK_TOLERANCE_MS = 0;

function getOrCreateSession(meditationId: string): MeditationSession {
  return (
    meditationStore.getSession(meditationId) ??
    createMeditationSession(randomUUID(), getSessionStartMoment(meditationId))
  );
}

function storeProgress(meditationId: string, { playing, currentTime }: AudioStatus): void {
  if (!playing && !meditationStore.getSession(meditationId)) return;
  const session = advanceToAudioStatus(
    getOrCreateSession(meditationId),
    { positionMs: currentTime * SECOND_MS, status: playing ? 'playing' : 'paused' },
    Date.now(),
  );
  meditationStore.setSession(meditationId, session);
}

/** Logs `session`, and removes it only if the log was stored. */
async function saveSession(meditationId: string, session: MeditationSession): Promise<boolean> {
  const isSaved = await dispatchAction(
    { type: 'finishMeditation', logId: session.logId, meditationId },
    getLogMoment(session, getMemberMoment()),
  );
  if (isSaved) meditationStore.removeSession(meditationId);
  return isSaved;
}

/** Plays `meditation` from its stored position. `meditationStore` must have loaded. */
export function useMeditationPlayback(meditation: Meditation) {
  // Constant, since a new source replaces the player, and the prefetch can cache the file during playback.
  const [source] = useState(useMediaUrl(meditation.audioId));
  const player = useAudioPlayer(source);
  const positionMs = meditationStore.useSession(meditation.id)?.positionMs ?? 0;
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<AudioStatus>();
  const [outcome, setOutcome] = useState<'logged' | 'skipped'>();
  // Status updates change the session only while 'tracking'. Earlier ones would overwrite the stored position,
  // and expo-audio can report the end twice.
  const phaseRef = useRef<'loading' | 'seeking' | 'tracking' | 'ended'>('loading');
  const isOnLockScreenRef = useRef(false);

  async function seekPlayer(targetMs: number): Promise<void> {
    phaseRef.current = 'seeking';
    await player.seekTo(targetMs / SECOND_MS, SEEK_TOLERANCE_MS, SEEK_TOLERANCE_MS);
    if (phaseRef.current === 'seeking') phaseRef.current = 'tracking';
  }

  function seekTo(targetMs: number): Promise<void> {
    meditationStore.setSession(meditation.id, { ...getOrCreateSession(meditation.id), positionMs: targetMs });
    return seekPlayer(targetMs);
  }

  async function handleEnd(durationMs: number): Promise<void> {
    phaseRef.current = 'ended';
    // Android would otherwise resume after the next seek.
    player.pause();
    const session = getOrCreateSession(meditation.id);
    if (!hasListenedEnough(session, durationMs)) {
      setOutcome('skipped');
      await seekTo(0);
    } else if (await saveSession(meditation.id, session)) {
      setOutcome('logged');
    } else {
      await seekTo(0);
    }
  }

  function handleStatus(newStatus: AudioStatus): void {
    setStatus(newStatus);
    if (!newStatus.isLoaded) return;
    if (phaseRef.current === 'loading') void seekPlayer(positionMs);
    if (phaseRef.current === 'tracking') storeProgress(meditation.id, newStatus);
    if (newStatus.didJustFinish && phaseRef.current !== 'ended')
      void handleEnd(newStatus.duration * SECOND_MS);
  }

  useEventListener(player, 'playbackStatusUpdate', handleStatus);
  // The player starts loading during the render, so a cached file can load before the listener is added.
  const readStatus = useEffectEvent(() => {
    if (player.isLoaded) handleStatus(player.currentStatus);
  });
  useEffect(() => readStatus(), [player]);

  // A reminder can open a workout over this screen.
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [player, isFocused]);

  async function play(): Promise<void> {
    setOutcome(undefined);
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

  // iOS reports an empty buffer with this value. Android sets `isLoaded` to false and keeps `playing` true.
  const isStalled = status?.timeControlStatus === 'waitingToPlayAtSpecifiedRate';
  return {
    isWaiting: !status?.isLoaded || isStalled,
    isPlaying: status?.playing || isStalled,
    outcome,
    positionSeconds: positionMs / SECOND_MS,
    durationSeconds: status?.duration || meditation.minutes * 60,
    play,
    pause: () => player.pause(),
    seekTo,
  };
}
