import { GYM_EQUIPMENT, type Equipment, type Place } from './vocabulary';

/** True for the `places` of a workout or program that needs a gym, and of a member who trains nowhere else. */
export function isGymOnly(places: readonly Place[]): boolean {
  return places.every((place) => place === 'gym');
}

export function needsGym(equipment: readonly Equipment[]): boolean {
  return GYM_EQUIPMENT.some((item) => equipment.includes(item));
}

export function hasWeights(equipment: readonly Equipment[]): boolean {
  return equipment.some((item) => item !== 'resistanceBand');
}
