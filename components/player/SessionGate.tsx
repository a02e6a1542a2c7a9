import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { goBack, Screen, ScreenHeader } from '@/components/ui/Screen';
import type { Workout } from '@/domain/catalog/schema';
import { getLoggedMinutes } from '@/domain/player/session';
import { useSessionControls, useUnfinishedWorkout, useWorkoutSession } from '@/hooks/useWorkoutSession';

import { UnfinishedWorkoutNotice } from './UnfinishedWorkoutNotice';
import { WorkoutPlayer } from './WorkoutPlayer';

/** Resumes or starts the session of `workout`, after she has saved or discarded the minutes of any other. */
export function SessionGate({ workout }: { workout: Workout }) {
  const { session, isLoaded } = useWorkoutSession();
  const unfinished = useUnfinishedWorkout();
  const controls = useSessionControls();
  const hasOpenedRef = useRef(false);
  const wasCoveredRef = useRef(false);

  const isResuming = unfinished?.workout.id === workout.id && unfinished.isResumable;
  const isBlocked =
    unfinished !== null && !isResuming && getLoggedMinutes(unfinished.session, unfinished.workout) > 0;

  useEffect(() => {
    if (!isLoaded || isBlocked || hasOpenedRef.current) return;
    hasOpenedRef.current = true;
    if (isResuming) controls.setStatus('playing');
    else void controls.start(workout);
  }, [isLoaded, isBlocked, isResuming, controls, workout]);

  // A master class opened from this player can end its session, which leaves nothing to return to.
  const isFocused = useIsFocused();
  const leaveIfEnded = useEffectEvent(() => {
    if (wasCoveredRef.current && !isResuming) goBack();
  });
  useEffect(() => {
    if (isFocused) leaveIfEnded();
    else wasCoveredRef.current = true;
  }, [isFocused]);

  if (session && isResuming) return <WorkoutPlayer workout={workout} session={session} />;
  return (
    <Screen header={<ScreenHeader />}>
      {isBlocked ? <UnfinishedWorkoutNotice {...unfinished} /> : null}
    </Screen>
  );
}
