import { router } from 'expo-router';
import { memo, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';

import { ResultCount } from '@/components/library/ResultCount';
import { ResultList } from '@/components/library/ResultList';
import { Chip, ChipGroup } from '@/components/ui/controls/Chip';
import { SearchField } from '@/components/ui/fields/SearchField';
import { Card } from '@/components/ui/layout/Card';
import type { Recipe } from '@/domain/catalog/schema';
import {
  RECIPE_CATEGORIES,
  RECIPE_DIETS,
  type RecipeCategory,
  type RecipeDiet,
} from '@/domain/catalog/vocabulary';
import { toggleValue } from '@/domain/collections';
import { filterFavourites } from '@/domain/library/favourites';
import { filterRecipes } from '@/domain/library/recipeFilters';
import { createRecipeSearch } from '@/domain/library/search/recipeSearch';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { RecipeRow } from './RecipeRow';

interface RecipeFilters {
  diets: RecipeDiet[];
  category: RecipeCategory | null;
  isFavouritesOnly: boolean;
}

const NO_FILTERS: RecipeFilters = { diets: [], category: null, isFavouritesOnly: false };

const FilterChips = memo(function FilterChips({
  filters,
  onChange,
}: {
  filters: RecipeFilters;
  onChange: (filters: RecipeFilters) => void;
}) {
  const { diets, category, isFavouritesOnly } = filters;
  return (
    <>
      <ChipGroup
        isLabelHidden
        label={t('nutrition.diets')}
        options={RECIPE_DIETS}
        selection={diets}
        getLabel={(diet) => t(`terms.diet.${diet}`)}
        onPress={(diet) => onChange({ ...filters, diets: toggleValue(diets, diet) })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        <Chip
          label={t('library.favourites')}
          isSelected={isFavouritesOnly}
          onPress={() => onChange({ ...filters, isFavouritesOnly: !isFavouritesOnly })}
        />
        {RECIPE_CATEGORIES.map((option) => (
          <Chip
            key={option}
            label={t(`terms.meal.${option}`)}
            isSelected={option === category}
            onPress={() => onChange({ ...filters, category: option === category ? null : option })}
          />
        ))}
      </ScrollView>
    </>
  );
});

const renderRecipe = ({ item }: { item: Recipe }) => (
  <Card className="mx-1.5 mb-2">
    <RecipeRow recipe={item} onPress={() => router.push(`/recipes/${item.id}`)} />
  </Card>
);

export function RecipeLibrary() {
  const catalog = useMember((state) => state.catalog);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const { diets, category, isFavouritesOnly } = filters;
  const favourites = useMember(({ summary }) => summary.favourites);
  const search = useMemo(() => createRecipeSearch(catalog, t('terms', { returnObjects: true })), [catalog]);

  const results = useMemo(() => {
    const matches = filterRecipes(search.findEntries(query), diets, category);
    return isFavouritesOnly ? filterFavourites(matches, favourites, 'recipe') : matches;
  }, [search, query, diets, category, isFavouritesOnly, favourites]);
  const hasFavourites = useMemo(
    () => filterFavourites(catalog.recipes.list(), favourites, 'recipe').length > 0,
    [catalog, favourites],
  );
  const isNarrowed = query !== '' || diets.length > 0 || category !== null || isFavouritesOnly;

  function clearAll(): void {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  return (
    <ResultList
      items={results}
      renderItem={renderRecipe}
      isFavouritesOnly={isFavouritesOnly}
      hasFavourites={hasFavourites}
      header={
        <>
          <SearchField
            label={t('nutrition.search')}
            value={query}
            onChange={setQuery}
            onFocus={search.prepareIndex}
          />
          <FilterChips filters={filters} onChange={setFilters} />
          <ResultCount
            text={t('nutrition.recipeCount', { count: results.length })}
            onClear={isNarrowed ? clearAll : undefined}
          />
        </>
      }
    />
  );
}
