import { EQUIPMENT, type Equipment, type Place } from '../catalog/vocabulary';
import { toggleValue } from '../collections';
import type { OnboardingAnswers } from './profile';

type Routine = Pick<OnboardingAnswers, 'places' | 'equipment' | 'gymEquipment'>;

/** Selecting the gym adds the equipment that she lacks, and deselecting it removes only that. */
export function togglePlace(routine: Routine, place: Place): Partial<Routine> {
  const { equipment, gymEquipment = [] } = routine;
  const places = toggleValue(routine.places, place);
  if (place !== 'gym') return { places };
  if (places.includes('gym'))
    return {
      places,
      equipment: [...EQUIPMENT],
      gymEquipment: EQUIPMENT.filter((item) => !equipment.includes(item)),
    };
  return { places, equipment: equipment.filter((item) => !gymEquipment.includes(item)), gymEquipment: [] };
}

/** An item that she toggles leaves `gymEquipment`, so the gym's selection does not override hers. */
export function toggleEquipment(
  { equipment, gymEquipment = [] }: Routine,
  item: Equipment,
): Partial<Routine> {
  return {
    equipment: toggleValue(equipment, item),
    gymEquipment: gymEquipment.filter((other) => other !== item),
  };
}
