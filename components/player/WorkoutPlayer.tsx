import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { PresenceEffects } from '@/components/together/PresenceEffects';
import { Button } from '@/components/ui/controls/Button';
import { Sheet } from '@/components/ui/feedback/Sheet';
import type { Workout } from '@/domain/catalog/schema';
import { getTrainedMinutes, needsMinutesAnswer, type PlayerSession } from '@/domain/player/session';
import { useLeaveGuard } from '@/hooks/navigation/useLeaveGuard';
import { useNavigateWhenFocused } from '@/hooks/navigation/useNavigateWhenFocused';
import { t } from '@/locales';
import { workoutControls } from '@/stores/workoutControls';

import { SaveQuestionScreen } from './SaveQuestion';
import { SessionPlayer } from './SessionPlayer';
import { showSummary, useSessionSave } from './useSessionSave';

/** Plays `workout`, asks before she leaves, and at its end logs it and opens the summary. */
export function WorkoutPlayer({ workout, session }: { workout: Workout; session: PlayerSession }) {
  const isFinished = session.status === 'finished';
  const isFocused = useIsFocused();
  const guard = useLeaveGuard(!isFinished, () => workoutControls.setStatus('paused'));
  const trainedMinutes = getTrainedMinutes(session, workout);

  const navigateWhenFocused = useNavigateWhenFocused();
  const { question, startSave, cancelSave } = useSessionSave(session, workout, {
    onSaved(log) {
      guard.allowLeaving();
      navigateWhenFocused(() => showSummary(workout, log));
    },
    onDiscarded: router.back,
  });

  const handleFinish = useEffectEvent(startSave);
  useEffect(() => {
    if (isFinished && isFocused) handleFinish();
  }, [isFinished, isFocused]);

  // A reminder can open another screen over this one, and time there must not count as training.
  useEffect(() => {
    if (!isFocused) workoutControls.pauseSession(session.logId);
  }, [isFocused, session.logId]);

  function handleKeepGoing(): void {
    guard.cancel();
    cancelSave();
    workoutControls.setStatus('playing');
  }

  function handleEndAndSave(): void {
    guard.cancel();
    startSave();
  }

  function handleDiscard(): void {
    guard.confirm();
    void workoutControls.discard();
  }

  return (
    <>
      <PresenceEffects logId={session.logId} isPaused={session.status === 'paused'} />
      {question && <SaveQuestionScreen question={question} workout={workout} />}
      {!question && !needsMinutesAnswer(session, workout) && (
        <SessionPlayer workout={workout} session={session} controls={workoutControls} />
      )}
      {guard.isConfirming && (
        <Sheet title={t('player.exitTitle')} onClose={guard.cancel}>
          <Button label={t('player.keepGoing')} onPress={handleKeepGoing} />
          {trainedMinutes > 0 && (
            <Button
              variant="neutral"
              label={t('player.endAndSave', { minutes: trainedMinutes })}
              onPress={handleEndAndSave}
            />
          )}
          <Button variant="neutral" label={t('player.finishLater')} onPress={guard.confirm} />
          <Button variant="plain" label={t('player.discard')} onPress={handleDiscard} />
        </Sheet>
      )}
    </>
  );
}
