import { useLocalSearchParams } from 'expo-router';

import { SessionGate } from '@/components/player/SessionGate';
import { NotFoundScreen } from '@/components/ui/States';
import { useMember } from '@/hooks/useMember';

export default function PlayWorkoutScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const workout = useMember().catalog.workouts.find(id);
  return workout ? <SessionGate key={workout.id} workout={workout} /> : <NotFoundScreen />;
}
