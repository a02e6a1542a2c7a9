import type { ButtonAppearance } from '@/components/ui/controls/Button';
import { StartButton } from '@/components/workouts/StartButton';
import type { Workout } from '@/domain/catalog/schema';
import { getWorkoutRole } from '@/domain/schedule/workoutItemId';
import { useIsResumable } from '@/hooks/player/useUnfinishedWorkout';
import { t } from '@/locales';

import type { ItemProps } from './ItemRow';
import { ItemTick } from './ItemTick';

const ADDITIONAL_APPEARANCE: ButtonAppearance = {
  variant: 'tinted',
  size: 'compact',
  className: 'shrink grow',
};

/** Starts the workout of an open `item`. A walk is ticked instead, since the player pauses on a locked phone. */
export function WorkoutActionButton({ date, item, workout }: ItemProps & { workout: Workout }) {
  const isAdditional = getWorkoutRole(item) === 'additional';
  const appearance = isAdditional ? ADDITIONAL_APPEARANCE : {};
  const isResumable = useIsResumable(workout);
  if (workout.style === 'walking' && !isResumable) {
    return <ItemTick date={date} item={item} button={{ label: t('plan.walk.tick'), ...appearance }} />;
  }
  return (
    <StartButton
      workout={workout}
      startLabel={isAdditional ? t('plan.startAdditional') : undefined}
      {...appearance}
    />
  );
}
