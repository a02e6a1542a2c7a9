import { HOME_EQUIPMENT, type HomeEquipment, type Place } from '../catalog/vocabulary';
import { toggleValue } from '../collections';
import type { ResolvedAnswers } from './defaultAnswers';
import type { OnboardingAnswers } from './profile';
import { listTrainingWeekdays, type TrainingDays, type Weekday } from './trainingDays';

type Routine = Pick<OnboardingAnswers, 'places' | 'equipment' | 'gymEquipment'>;

/** Selecting the gym adds the equipment that she lacks, and deselecting it removes only that. */
export function togglePlace(routine: Routine, place: Place): Partial<Routine> {
  const { equipment, gymEquipment = [] } = routine;
  const places = toggleValue(routine.places, place);
  if (place !== 'gym') return { places };
  if (places.includes('gym'))
    return {
      places,
      equipment: [...HOME_EQUIPMENT],
      gymEquipment: HOME_EQUIPMENT.filter((item) => !equipment.includes(item)),
    };
  return { places, equipment: equipment.filter((item) => !gymEquipment.includes(item)), gymEquipment: [] };
}

/** An item that she toggles leaves `gymEquipment`, so the gym's selection does not override hers. */
export function toggleEquipment(
  { equipment, gymEquipment = [] }: Routine,
  item: HomeEquipment,
): Partial<Routine> {
  return {
    equipment: toggleValue(equipment, item),
    gymEquipment: gymEquipment.filter((other) => other !== item),
  };
}

export function toggleWeekday(trainingDays: TrainingDays, weekday: Weekday): TrainingDays {
  const weekdays = toggleValue(listTrainingWeekdays(trainingDays), weekday);
  return Object.fromEntries(weekdays.map((day) => [day, trainingDays[day] ?? null]));
}

/** Minutes equal to `minutesPerDay` are stored as null, so that the weekday follows later changes of that field. */
export function setWeekdayMinutes(
  { trainingDays, minutesPerDay }: Pick<ResolvedAnswers, 'trainingDays' | 'minutesPerDay'>,
  weekday: Weekday,
  minutes: number,
): TrainingDays {
  return { ...trainingDays, [weekday]: minutes === minutesPerDay ? null : minutes };
}

/** The part of `trainingDays` that does not follow `minutesPerDay`. */
export function pickDaysWithOwnMinutes(trainingDays: TrainingDays): TrainingDays {
  return Object.fromEntries(Object.entries(trainingDays).filter(([, minutes]) => minutes !== null));
}
