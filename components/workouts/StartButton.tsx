import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';

import { Button, type ButtonAppearance } from '@/components/ui/controls/Button';
import type { Workout } from '@/domain/catalog/schema';
import { useIsResumable } from '@/hooks/player/useUnfinishedWorkout';
import { t } from '@/locales';

interface StartButtonProps extends ButtonAppearance {
  workout: Workout;
  /** The label while there is no session to resume. */
  startLabel?: string;
}

export function StartButton({ workout, startLabel = t('today.start'), ...appearance }: StartButtonProps) {
  const isResumable = useIsResumable(workout);
  return (
    <Button
      icon={Play}
      label={isResumable ? t('today.resume') : startLabel}
      {...appearance}
      onPress={() => router.navigate(`/workouts/${workout.id}/play`)}
    />
  );
}
