import { isGymOnly } from '../catalog/places';
import type { Workout } from '../catalog/schema';
import { EQUIPMENT, type Equipment } from '../catalog/vocabulary';
import type { PlanProfile } from '../member/profile';
import type { DayProfile } from '../schedule/types';

/** The place `gym` implies all equipment, whatever `equipment` lists. */
export function listAvailableEquipment({
  places,
  equipment,
}: Pick<PlanProfile, 'places' | 'equipment'>): readonly Equipment[] {
  return places.includes('gym') ? EQUIPMENT : equipment;
}

export function hasRequiredEquipment(content: { equipment: Equipment[] }, profile: DayProfile): boolean {
  const availableEquipment = listAvailableEquipment(profile);
  return content.equipment.every((item) => availableEquipment.includes(item));
}

/** `profile` at the place where she does `workout`. That is the gym only if the workout or she has no other place. */
export function applyWorkoutPlace(profile: DayProfile, workout: Workout): DayProfile {
  const isAtGym = isGymOnly(workout.places) || isGymOnly(profile.places);
  return { ...profile, places: isAtGym ? ['gym'] : profile.places.filter((place) => place !== 'gym') };
}
