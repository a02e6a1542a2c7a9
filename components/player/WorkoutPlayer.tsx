import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { listExercises } from '@/domain/catalog/catalog';
import type { Workout } from '@/domain/catalog/schema';
import { getLocalDate } from '@/domain/dates';
import { getTrainedMinutes, type PlayerSession } from '@/domain/player/session';
import { buildTimeline } from '@/domain/player/timeline';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMember } from '@/hooks/useMember';
import { useSessionControls } from '@/hooks/useWorkoutSession';
import { t } from '@/locales';

import { GifPlayer } from './GifPlayer';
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

  async function saveAndShowSummary(): Promise<void> {
    if (!(await controls.save(session, workout))) return;
    guard.allowLeaving();
    const params = {
      id: workout.id,
      date: getLocalDate(session.start),
      logId: session.logId,
      trainedMinutes,
    };
    router.replace({ pathname: '/workouts/[id]/summary', params });
  }

  const handleFinish = useEffectEvent(saveAndShowSummary);
  useEffect(() => {
    if (isFinished && isFocused) void handleFinish();
  }, [isFinished, isFocused]);

  // A reminder can open another screen over this one, and time there must not count as training.
  useEffect(() => {
    if (!isFocused) controls.pauseSession(session.logId);
  }, [controls, isFocused, session.logId]);

  function handleKeepGoing(): void {
    guard.cancel();
    controls.setStatus('playing');
  }

  function handleDiscard(): void {
    guard.confirm();
    void controls.discard();
  }

  return (
    <>
      {isFocused && <Player workout={workout} session={session} timeline={timeline} />}
      {guard.isConfirming && (
        <Sheet title={t('player.exitTitle')} onClose={guard.cancel}>
          <Button label={t('player.keepGoing')} onPress={handleKeepGoing} />
          {trainedMinutes > 0 && (
            <Button
              variant="neutral"
              label={t('player.endAndSave', { minutes: trainedMinutes })}
              onPress={saveAndShowSummary}
            />
          )}
          <Button variant="neutral" label={t('player.finishLater')} onPress={guard.confirm} />
          <Button variant="plain" label={t('player.discard')} onPress={handleDiscard} />
        </Sheet>
      )}
    </>
  );
}
