import { isGymOnly } from '@/domain/catalog/places';
import type { Exercise, Workout } from '@/domain/catalog/schema';
import { t } from '@/locales';
import { formatMinutes, joinDetails } from '@/locales/format';

export function describeEquipment({
  equipment,
  needsChair,
}: Pick<Workout, 'equipment' | 'needsChair'>): string {
  const items = needsChair ? [...equipment, 'chair' as const] : equipment;
  return items.map((item) => t(`terms.equipment.${item}`)).join(', ') || t('terms.equipment.none');
}

/** The minutes that she did of `workout`, beside its listed minutes if they are fewer. */
export function describeMinutes(workout: Workout, minutes: number): string {
  return minutes < workout.minutes
    ? t('today.minutesOfListed', { minutes, listed: workout.minutes })
    : formatMinutes(minutes);
}

export function describeWorkout(workout: Workout, minutes = workout.minutes): string {
  return joinDetails(
    describeMinutes(workout, minutes),
    t(`terms.style.${workout.style}`),
    t(`terms.level.${workout.level}`),
  );
}

/** Formats as `45 sec`, `2 min` or `2 min 24 sec`. */
function formatDuration(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  if (minutes === 0) return t('common.seconds', { seconds });
  return seconds === 0 ? formatMinutes(minutes) : t('common.minutesAndSeconds', { minutes, seconds });
}

export function describeRepsOrDuration({ reps, seconds = 0 }: Exercise): string {
  return reps ? t('workouts.reps', { reps }) : formatDuration(seconds);
}

export function describeSide({ side }: Exercise): string | undefined {
  return side && t(`workouts.side.${side}`);
}

export function describeWorkoutNeeds(workout: Workout): string {
  return joinDetails(
    formatMinutes(workout.minutes),
    workout.style === 'dumbbell' ? undefined : t(`terms.style.${workout.style}`),
    isGymOnly(workout.places) ? t('terms.place.gym') : describeEquipment(workout),
  );
}
