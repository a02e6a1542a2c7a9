import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { listExercises } from '@/domain/catalog/catalog';
import type { Workout } from '@/domain/catalog/schema';
import { getTrainedMinutes, needsMinutesAnswer, type PlayerSession } from '@/domain/player/session';
import { buildTimeline } from '@/domain/player/timeline';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMember } from '@/hooks/useMember';
import { useNavigateWhenFocused } from '@/hooks/useNavigateWhenFocused';
import { useSessionControls } from '@/hooks/useWorkoutSession';
import { t } from '@/locales';

import { GifPlayer } from './GifPlayer';
import { SaveQuestionScreen } from './SaveQuestion';
import { showSummary, useSessionSave } from './useSessionSave';
import { VideoPlayer } from './VideoPlayer';

/** What both players share: the screen kept on, the question before leaving, and the log and summary. */
export function WorkoutPlayer({ workout, session }: { workout: Workout; session: PlayerSession }) {
  const { catalog } = useMember();
  const controls = useSessionControls();
  const timeline = useMemo(() => buildTimeline(listExercises(catalog, workout.id)), [catalog, workout.id]);
  const Player = session.format === 'video' ? VideoPlayer : GifPlayer;
  const isFinished = session.status === 'finished';
  const isFocused = useIsFocused();
  const guard = useLeaveGuard(!isFinished, () => controls.setStatus('paused'));
  const trainedMinutes = getTrainedMinutes(session, workout);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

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
      {isFocused && !question && !needsMinutesAnswer(session, workout) && (
        <Player workout={workout} session={session} timeline={timeline} />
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
