import { router } from 'expo-router';

import { UnfinishedWorkoutNotice } from '@/components/player/UnfinishedWorkoutNotice';
import type { Day } from '@/domain/member/types';
import { useUnfinishedWorkout } from '@/hooks/useWorkoutSession';

/** Offers an unfinished workout, unless today's workout card already has its Resume button. */
export function ResumeNotice({ day }: { day: Day }) {
  const unfinished = useUnfinishedWorkout();
  if (!unfinished) return null;

  const { session, workout, isResumable } = unfinished;
  if (isResumable && day.items.some((item) => item.refId === workout.id && !item.done)) return null;
  return (
    <UnfinishedWorkoutNotice
      session={session}
      workout={workout}
      onResume={isResumable ? () => router.navigate(`/workouts/${workout.id}/play`) : undefined}
    />
  );
}
