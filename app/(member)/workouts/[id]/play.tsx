import { Redirect, useLocalSearchParams } from 'expo-router';

import { SessionGate } from '@/components/player/SessionGate';
import { NotFoundScreen } from '@/components/ui/feedback/States';
import { useMember } from '@/hooks/member/useMember';

export default function PlayWorkoutScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const workout = useMember(({ catalog }) => catalog.workouts.find(id));
  if (!workout) return <NotFoundScreen />;
  if (workout.isMasterClass) return <Redirect href={`/workouts/${workout.id}/watch`} />;
  return <SessionGate key={workout.id} workout={workout} />;
}
