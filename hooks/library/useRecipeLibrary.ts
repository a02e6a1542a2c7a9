import { useMemo, useState } from 'react';

import type { RecipeCategory, RecipeDiet } from '@/domain/catalog/vocabulary';
import { filterFavourites } from '@/domain/library/favourites';
import { filterRecipes } from '@/domain/library/recipeFilters';
import { createRecipeSearch } from '@/domain/library/search/recipeSearch';
import { listAvoidedAllergens } from '@/domain/meals/suitability';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

export interface RecipeCriteria {
  query: string;
  diets: RecipeDiet[];
  category: RecipeCategory | null;
  isFavouritesOnly: boolean;
  hidesAvoidedAllergens: boolean;
}

const DEFAULT_CRITERIA: RecipeCriteria = {
  query: '',
  diets: [],
  category: null,
  isFavouritesOnly: false,
  hidesAvoidedAllergens: true,
};

export function useRecipeLibrary() {
  const catalog = useMember((state) => state.catalog);
  const profile = useMember((state) => state.profile);
  const favourites = useMember(({ summary }) => summary.favourites);
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const search = useMemo(() => createRecipeSearch(catalog, t('terms', { returnObjects: true })), [catalog]);

  const results = useMemo(() => {
    const { query, diets, category, isFavouritesOnly, hidesAvoidedAllergens } = criteria;
    const matches = filterRecipes(search.findEntries(query), diets, category).filter(
      (recipe) => !hidesAvoidedAllergens || listAvoidedAllergens(recipe, profile).length === 0,
    );
    return isFavouritesOnly ? filterFavourites(matches, favourites, 'recipe') : matches;
  }, [search, criteria, profile, favourites]);
  const hasFavourites = useMemo(
    () => filterFavourites(catalog.recipes.list(), favourites, 'recipe').length > 0,
    [catalog, favourites],
  );
  const filterCount = criteria.diets.length + (criteria.category === null ? 0 : 1);

  return {
    criteria,
    results,
    hasFavourites,
    filterCount,
    isNarrowed: criteria.query !== '' || filterCount > 0 || criteria.isFavouritesOnly,
    isAllergenFilterActive: criteria.hidesAvoidedAllergens && profile.avoidedAllergens.length > 0,
    prepareIndex: search.prepareIndex,
    updateCriteria: (changes: Partial<RecipeCriteria>) =>
      setCriteria((current) => ({ ...current, ...changes })),
    resetCriteria: () => setCriteria(DEFAULT_CRITERIA),
  };
}
