import { useMemo, useState } from 'react';

import { canAdaptWorkout } from '@/domain/body/replacement';
import { rankByScore } from '@/domain/collections';
import { filterFavourites } from '@/domain/library/favourites';
import { createWorkoutSearch } from '@/domain/library/search/workoutSearch';
import { filterWorkouts, type WorkoutFilter } from '@/domain/library/workoutFilters';
import { isPerinatalStyle, shouldHidePerinatalContent } from '@/domain/pregnancy/gentlePlan';
import { isWorkoutSafe } from '@/domain/schedule/suitability';
import { t } from '@/locales';

import { useDayProfile } from '../member/useDayProfile';
import { useMember } from '../member/useMember';

const NO_CRITERIA = { query: '', filters: [] as WorkoutFilter[], isFavouritesOnly: false };

export function useWorkoutLibrary() {
  const profile = useDayProfile();
  const catalog = useMember((state) => state.catalog);
  const favourites = useMember(({ summary }) => summary.favourites);
  const hidesPerinatalContent = useMember(({ summary }) => shouldHidePerinatalContent(summary));
  const [criteria, setCriteria] = useState(NO_CRITERIA);
  const { query, filters, isFavouritesOnly } = criteria;
  const search = useMemo(() => createWorkoutSearch(catalog, t('terms', { returnObjects: true })), [catalog]);

  const results = useMemo(() => {
    const hasQuery = query.trim() !== '';
    const matches = filterWorkouts(search.findEntries(query), filters).filter(
      ({ style }) => !hidesPerinatalContent || !isPerinatalStyle(style) || filters.includes(`style.${style}`),
    );
    const listed = isFavouritesOnly
      ? filterFavourites(matches, favourites, 'workout')
      : matches.filter(({ isMasterClass }) => hasQuery || !isMasterClass);
    const withinLimitsFirst = rankByScore(listed, (workout) =>
      Number(canAdaptWorkout(workout, profile, catalog)),
    );
    return rankByScore(withinLimitsFirst, (workout) => Number(isWorkoutSafe(workout, profile, catalog)));
  }, [search, query, filters, isFavouritesOnly, favourites, hidesPerinatalContent, profile, catalog]);

  const hasFavourites = useMemo(
    () => filterFavourites(catalog.workouts.list(), favourites, 'workout').length > 0,
    [catalog, favourites],
  );

  return {
    ...criteria,
    results,
    hasFavourites,
    isNarrowed: query !== '' || filters.length > 0 || isFavouritesOnly,
    prepareIndex: search.prepareIndex,
    update: (changes: Partial<typeof criteria>) => setCriteria((current) => ({ ...current, ...changes })),
    clear: () => setCriteria(NO_CRITERIA),
  };
}
