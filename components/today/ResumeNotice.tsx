import { router } from 'expo-router';

import { UnfinishedWorkoutNotice } from '@/components/player/UnfinishedWorkoutNotice';
import { isWorkoutSafe } from '@/domain/schedule/suitability';
import { useDayProfile } from '@/hooks/member/useDayProfile';
import { useMember } from '@/hooks/member/useMember';
import { useResumeOffer } from '@/hooks/player/useResumeOffer';

export function ResumeNotice() {
  const profile = useDayProfile();
  const catalog = useMember((state) => state.catalog);
  const offer = useResumeOffer();
  if (!offer) return null;

  const { session, workout, isResumable } = offer;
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
