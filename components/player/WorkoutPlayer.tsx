import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { goBack } from '@/components/ui/layout/Screen';
import { Sheet } from '@/components/ui/feedback/Sheet';
import type { Workout } from '@/domain/catalog/schema';
import { getTrainedMinutes, needsMinutesAnswer, type PlayerSession } from '@/domain/player/session';
import { useLeaveGuard } from '@/hooks/navigation/useLeaveGuard';
import { useNavigateWhenFocused } from '@/hooks/navigation/useNavigateWhenFocused';
import { useSessionControls } from '@/hooks/player/useWorkoutSession';
import { t } from '@/locales';

import { SaveQuestionScreen } from './SaveQuestion';
import { SessionPlayer } from './SessionPlayer';
import { showSummary, useSessionSave } from './useSessionSave';

/** Plays `workout`, asks before she leaves, and at its end logs it and opens the summary. */
export function WorkoutPlayer({ workout, session }: { workout: Workout; session: PlayerSession }) {
  const controls = useSessionControls();
  const isFinished = session.status === 'finished';
  const isFocused = useIsFocused();
  const guard = useLeaveGuard(!isFinished, () => controls.setStatus('paused'));
  const trainedMinutes = getTrainedMinutes(session, workout);

  const navigateWhenFocused = useNavigateWhenFocused();
  const { question, startSave, cancelSave } = useSessionSave(session, workout, {
    onSaved(log) {
      guard.allowLeaving();
      navigateWhenFocused(() => showSummary(workout, log));
    },
    onDiscarded: goBack,
  });

  const handleFinish = useEffectEvent(startSave);
  useEffect(() => {
    if (isFinished && isFocused) handleFinish();
  }, [isFinished, isFocused]);

  // A reminder can open another screen over this one, and time there must not count as training.
  useEffect(() => {
    if (!isFocused) controls.pauseSession(session.logId);
  }, [controls, isFocused, session.logId]);

  function handleKeepGoing(): void {
    guard.cancel();
    cancelSave();
    controls.setStatus('playing');
  }

  function handleEndAndSave(): void {
    guard.cancel();
    startSave();
  }

  function handleDiscard(): void {
    guard.confirm();
    void controls.discard();
  }

  return (
    <>
      {question && <SaveQuestionScreen question={question} workout={workout} />}
      {!question && !needsMinutesAnswer(session, workout) && (
        <SessionPlayer workout={workout} session={session} controls={controls} />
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
