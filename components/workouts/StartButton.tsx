import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';

import { Button } from '@/components/ui/controls/Button';
import type { Workout } from '@/domain/catalog/schema';
import { useUnfinishedWorkout } from '@/hooks/player/useUnfinishedWorkout';
import { t } from '@/locales';

export function StartButton({ workout }: { workout: Workout }) {
  const unfinished = useUnfinishedWorkout();
  const isResuming = unfinished?.isResumable && unfinished.workout.id === workout.id;
  return (
    <Button
      icon={Play}
      label={t(isResuming ? 'today.resume' : 'today.start')}
      onPress={() => router.navigate(`/workouts/${workout.id}/play`)}
    />
  );
}
