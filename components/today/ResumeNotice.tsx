import { router } from 'expo-router';

import { UnfinishedWorkoutNotice } from '@/components/player/UnfinishedWorkoutNotice';
import { isStyleHidden } from '@/domain/pregnancy/gentlePlan';
import { isWorkoutSafe } from '@/domain/schedule/suitability';
import { useDayItems } from '@/hooks/member/useDayItems';
import { useDayProfile } from '@/hooks/member/useDayProfile';
import { useMember } from '@/hooks/member/useMember';
import { useUnfinishedWorkout } from '@/hooks/player/useUnfinishedWorkout';

/** Offers an unfinished workout, unless today's workout card already has its Resume button. */
export function ResumeNotice() {
  const profile = useDayProfile();
  const catalog = useMember((state) => state.catalog);
  const today = useMember((state) => state.today);
  const workoutItems = useDayItems(today, 'workout');
  const unfinished = useUnfinishedWorkout();
  const isHidden = useMember(({ summary }) => isStyleHidden(unfinished?.workout.style ?? null, summary));
  if (!unfinished || isHidden) return null;

  const { session, workout } = unfinished;
  const isResumable = unfinished.isResumable && session.status !== 'finished';
  if (isResumable && workoutItems.some((item) => item.refId === workout.id && !item.done)) return null;
  // The detail screen has the warning for a workout that is unsafe for her.
  const path = `/workouts/${workout.id}${isWorkoutSafe(workout, profile, catalog) ? '/play' : ''}`;
  return (
    <UnfinishedWorkoutNotice
      session={session}
      workout={workout}
      onResume={isResumable ? () => router.navigate(path) : undefined}
    />
  );
}
