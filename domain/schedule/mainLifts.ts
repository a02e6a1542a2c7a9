import { hasSameFocus } from './workoutChoice';
import { getLevelIndex } from '../catalog/levels';
import { isGymOnly } from '../catalog/places';
import type { Workout } from '../catalog/schema';
import type { BodyArea, Equipment } from '../catalog/vocabulary';

/** In ascending order of how far the load can be raised. A gym ranks above all of them. */
const HOME_EQUIPMENT_ORDER: Equipment[] = ['resistanceBand', 'kettlebell', 'dumbbells'];

function getEquipmentRank({ places, equipment }: Workout): number {
  if (isGymOnly(places)) return HOME_EQUIPMENT_ORDER.length;
  return HOME_EQUIPMENT_ORDER.findLastIndex((item) => equipment.includes(item));
}

function filterHighestRanked(workouts: Workout[], getRank: (workout: Workout) => number): Workout[] {
  const maxRank = Math.max(...workouts.map(getRank));
  return workouts.filter((workout) => getRank(workout) === maxRank);
}

/**
 * The `candidates` that train her main lifts for `bodyArea`. Those are the main lifts of the candidates with the best
 * equipment, at their highest level. They depend on neither the week nor the target length, and so recur.
 */
export function listMainLiftWorkouts(candidates: Workout[], bodyArea: BodyArea): Workout[] {
  const liftingWorkouts = candidates.filter(
    (workout) => workout.mainLiftIds.length > 0 && hasSameFocus(workout, bodyArea),
  );
  const bestEquipped = filterHighestRanked(liftingWorkouts, getEquipmentRank);
  const mainLiftIds = filterHighestRanked(bestEquipped, ({ level }) => getLevelIndex(level)).flatMap(
    (workout) => workout.mainLiftIds,
  );
  return liftingWorkouts.filter((workout) => workout.mainLiftIds.every((id) => mainLiftIds.includes(id)));
}
