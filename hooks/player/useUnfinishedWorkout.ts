import { isResumable } from '@/domain/player/session';
import { isSessionCovered } from '@/domain/player/sessionLog';
import { getMemberMoment } from '@/stores/member.store';
import { playerStore } from '@/stores/player.store';

import { useMember } from '../member/useMember';

/**
 * The workout that she began and has not ended, ticked or logged on any device. It does not re-render as the
 * player's clock advances.
 */
export function useUnfinishedWorkout() {
  playerStore.useStore(({ value }) => `${value?.logId}/${value?.status}`);
  const session = playerStore.getValue();
  const workout = useMember(({ member, catalog }) => {
    const startedWorkout = session && catalog.workouts.find(session.workoutId);
    return startedWorkout && !isSessionCovered(member, session, startedWorkout) ? startedWorkout : null;
  });
  if (!session || !workout) return null;
  // Version 1.0 stores a master class's session here too. She can save or discard that one.
  return { session, workout, isResumable: !workout.isMasterClass && isResumable(session, getMemberMoment()) };
}

export function useIsResumable({ id }: { id: string }): boolean {
  const unfinished = useUnfinishedWorkout();
  return unfinished?.workout.id === id && unfinished.isResumable;
}
