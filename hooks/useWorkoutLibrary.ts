import { useMemo, useState } from 'react';

import type { Workout } from '@/domain/catalog/schema';
import { rankByScore } from '@/domain/collections';
import { isFavourite } from '@/domain/library/favourites';
import { createSearch } from '@/domain/library/search';
import { filterWorkouts, type WorkoutFilter } from '@/domain/library/workoutFilters';
import { isWorkoutSafe } from '@/domain/schedule/suitability';
import { t } from '@/locales';

import { useMember } from './useMember';

const NO_CRITERIA = { query: '', filters: [] as WorkoutFilter[], isFavouritesOnly: false };

const terms = t('terms', { returnObjects: true });

const searchWorkouts = createSearch<Workout>((workout) => [
  workout.title,
  workout.style,
  terms.style[workout.style],
  terms.level[workout.level],
  terms.format[workout.format],
  `${workout.minutes} ${terms.minutes}`,
  ...workout.bodyAreas.map((area) => terms.bodyArea[area]),
  ...workout.places.map((place) => terms.place[place]),
  workout.equipment.map((item) => terms.equipment[item]).join(' ') || terms.equipment.none,
]);

export function useWorkoutLibrary() {
  const { summary, catalog } = useMember();
  const [criteria, setCriteria] = useState(NO_CRITERIA);
  const { query, filters, isFavouritesOnly } = criteria;

  const filtered = useMemo(() => {
    const workouts = catalog.workouts
      .list()
      .filter(({ id, isMasterClass }) =>
        isFavouritesOnly ? isFavourite(summary.favourites, 'workout', id) : !isMasterClass,
      );
    return rankByScore(filterWorkouts(workouts, filters), (workout) =>
      Number(isWorkoutSafe(workout, summary.profile)),
    );
  }, [catalog, summary.favourites, summary.profile, filters, isFavouritesOnly]);

  return {
    ...criteria,
    results: useMemo(() => searchWorkouts(filtered, query), [filtered, query]),
    isNarrowed: query !== '' || filters.length > 0 || isFavouritesOnly,
    update: (changes: Partial<typeof criteria>) => setCriteria((current) => ({ ...current, ...changes })),
    clear: () => setCriteria(NO_CRITERIA),
  };
}
