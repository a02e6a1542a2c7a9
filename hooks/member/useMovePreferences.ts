import { useMemo } from 'react';

import { getAdaptedWorkout } from '@/domain/body/memberExercises';
import { getMovePreferences, type MovePreferences } from '@/domain/body/movePreferences';
import type { Workout } from '@/domain/catalog/schema';

import { useMember } from './useMember';

export function useMovePreferences(): MovePreferences {
  return useMember(({ summary, today }) => getMovePreferences(summary, today));
}

/** `workout` with the poster and the equipment of the moves that she would do in it today. */
export function useAdaptedWorkout(workout: Workout): Workout {
  const catalog = useMember((state) => state.catalog);
  const preferences = useMovePreferences();
  return useMemo(() => getAdaptedWorkout(workout, preferences, catalog), [workout, preferences, catalog]);
}
