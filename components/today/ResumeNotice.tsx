import { router } from 'expo-router';

import { UnfinishedWorkoutNotice } from '@/components/player/UnfinishedWorkoutNotice';
import type { Day } from '@/domain/member/types';
import { isWorkoutSafe } from '@/domain/schedule/suitability';
import { useMember } from '@/hooks/member/useMember';
import { useUnfinishedWorkout } from '@/hooks/player/useWorkoutSession';

/** Offers an unfinished workout, unless today's workout card already has its Resume button. */
export function ResumeNotice({ day }: { day: Day }) {
  const { profile } = useMember();
  const unfinished = useUnfinishedWorkout();
  if (!unfinished) return null;

  const { session, workout } = unfinished;
  const isResumable = unfinished.isResumable && session.status !== 'finished';
  if (isResumable && day.items.some((item) => item.refId === workout.id && !item.done)) return null;
  // The detail screen has the warning for a workout that is unsafe for her.
  const path = `/workouts/${workout.id}${isWorkoutSafe(workout, profile) ? '/play' : ''}`;
  return (
    <UnfinishedWorkoutNotice
      session={session}
      workout={workout}
      onResume={isResumable ? () => router.navigate(path) : undefined}
    />
  );
}
