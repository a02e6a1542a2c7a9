import { setAudioModeAsync, useAudioPlayer, type AudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';

import { describeSide } from '@/components/workouts/workoutText';
import { shouldPlayBeeps } from '@/domain/player/beeps';
import type { PlayerSession } from '@/domain/player/session';
import { getCountdownSeconds, getTargetReps } from '@/domain/player/sessionClock';
import { isAwaitingConfirmation } from '@/domain/player/sessionSets';
import { useMember } from '@/hooks/member/useMember';
import { useSpeech } from '@/hooks/player/useSpeech';
import { t } from '@/locales';
import { usePreferencesStore } from '@/stores/preferences.store';

import { describeSetPosition } from './segmentText';
import type { ShownSegment } from './useShownSegment';

const COUNTDOWN_SECONDS = 3;

// Ending the audio session after each beep would cut the voice off.
const BEEP_OPTIONS = { keepAudioSessionActive: true };

function getSpokenText(session: PlayerSession, segment: ShownSegment, moveCues: string[]): string {
  const { kind, exercise, set, easierText } = segment;
  // She can step the reps of a set that awaits her, and each change of the text would restart the voice.
  const reps = isAwaitingConfirmation(session, segment) ? undefined : getTargetReps(session, segment);
  const parts =
    kind === 'work'
      ? [
          exercise.name,
          set && describeSetPosition(set),
          describeSide(exercise),
          reps && t('workouts.reps', { reps }),
          easierText ?? exercise.caption ?? moveCues.join(' '),
        ]
      : [t(`player.segment.${kind}`), kind !== 'switchSides' && `${t('player.upNext')}: ${exercise.name}`];
  return parts.filter(Boolean).join('. ');
}

/** The voice, beeps and haptics that let her follow a workout without looking. Pass no `segment` while it is paused. */
export function useCues(session: PlayerSession, segment: ShownSegment | undefined): void {
  const catalog = useMember((state) => state.catalog);
  const isMuted = usePreferencesStore((preferences) => preferences.isMuted);
  const countdownBeep = useAudioPlayer(require('@/assets/sounds/countdown.wav'), BEEP_OPTIONS);
  const startBeep = useAudioPlayer(require('@/assets/sounds/start.wav'), BEEP_OPTIONS);

  useEffect(() => {
    void setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: false,
      interruptionMode: 'mixWithOthers',
    });
  }, []);

  const workout = catalog.workouts.find(session.workoutId);
  const move = segment && catalog.moves.find(segment.exercise.moveId);
  useSpeech(segment && !isMuted ? getSpokenText(session, segment, move?.cues ?? []) : null);

  const playBeep = useEffectEvent((beep: AudioPlayer) => {
    if (isMuted) return;
    if (workout && move && !shouldPlayBeeps(workout, move)) return;
    // Rejects if she leaves the screen during the seek, which releases the player.
    beep
      .seekTo(0)
      .then(() => beep.play())
      .catch(() => undefined);
  });

  const workingExerciseId = segment?.kind === 'work' ? segment.exercise.id : null;
  useEffect(() => {
    if (!workingExerciseId) return;
    playBeep(startBeep);
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
  }, [workingExerciseId, startBeep]);

  const remainingSeconds = segment ? getCountdownSeconds(session, segment) : 0;
  const countdown = remainingSeconds <= COUNTDOWN_SECONDS ? Math.ceil(remainingSeconds) : 0;
  useEffect(() => {
    if (countdown > 0) playBeep(countdownBeep);
  }, [countdown, countdownBeep]);
}
