import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import type { Workout } from '@/domain/catalog/schema';
import { getLoggedMinutes, isResumable, type PlayerSession } from '@/domain/player/session';
import { useMember } from '@/hooks/member/useMember';
import { useNavigateWhenFocused } from '@/hooks/navigation/useNavigateWhenFocused';
import { useUnfinishedWorkout } from '@/hooks/player/useUnfinishedWorkout';
import { getMemberMoment } from '@/stores/member.store';
import { playerStore } from '@/stores/player.store';
import { workoutControls } from '@/stores/workoutControls';

import { UnfinishedWorkoutNotice } from './UnfinishedWorkoutNotice';
import { showSummary } from './useSessionSave';
import { WorkoutPlayer } from './WorkoutPlayer';

/** Replaces a player that stayed open beyond the time in which its session can be resumed. */
function ExpiredSession({ session, workout }: { session: PlayerSession; workout: Workout }) {
  const navigateWhenFocused = useNavigateWhenFocused();
  const isFocused = useIsFocused();
  const isEmpty = getLoggedMinutes(session, workout) === 0;

  useEffect(() => {
    if (isEmpty && isFocused) router.back();
  }, [isEmpty, isFocused]);

  return (
    <Screen header={<ScreenHeader />}>
      <UnfinishedWorkoutNotice
        session={session}
        workout={workout}
        onSaved={(log) => navigateWhenFocused(() => showSummary(workout, log))}
        onDiscarded={router.back}
      />
    </Screen>
  );
}

/** Resumes or starts the session of `workout`, after she has saved or discarded the minutes of any other. */
export function SessionGate({ workout }: { workout: Workout }) {
  const member = useMember((state) => state.member);
  const { value: session, isLoaded } = playerStore.useStore();
  const unfinished = useUnfinishedWorkout();
  const [openedLogId, setOpenedLogId] = useState<string>();
  const wasCoveredRef = useRef(false);

  const openedSession = session?.logId === openedLogId ? session : null;
  const isResuming = unfinished?.workout.id === workout.id && unfinished.isResumable;
  const isBlocked =
    unfinished !== null && !isResuming && getLoggedMinutes(unfinished.session, unfinished.workout) > 0;

  const openSession = useEffectEvent(() => {
    if (isResuming) workoutControls.setStatus('playing');
    setOpenedLogId(isResuming ? unfinished.session.logId : workoutControls.start(workout, member));
  });
  const shouldOpen = isLoaded && !isBlocked && openedLogId === undefined;
  useEffect(() => {
    if (shouldOpen) openSession();
  }, [shouldOpen]);

  // A screen that a reminder opens over this player can end its session, which leaves nothing to return to.
  const isFocused = useIsFocused();
  const leaveIfEnded = useEffectEvent(() => {
    if (wasCoveredRef.current && !openedSession) router.back();
  });
  useEffect(() => {
    if (isFocused) leaveIfEnded();
    else wasCoveredRef.current = true;
  }, [isFocused]);

  if (!openedSession) {
    return (
      <Screen header={<ScreenHeader />}>
        {isBlocked ? (
          <UnfinishedWorkoutNotice session={unfinished.session} workout={unfinished.workout} />
        ) : null}
      </Screen>
    );
  }
  return isResumable(openedSession, getMemberMoment()) ? (
    <WorkoutPlayer workout={workout} session={openedSession} />
  ) : (
    <ExpiredSession workout={workout} session={openedSession} />
  );
}
