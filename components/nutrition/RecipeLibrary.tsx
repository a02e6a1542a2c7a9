import { router } from 'expo-router';
import { useState } from 'react';

import { FilterBar } from '@/components/library/FilterBar';
import { ResultCount } from '@/components/library/ResultCount';
import { ResultList } from '@/components/library/ResultList';
import { SearchField } from '@/components/ui/fields/SearchField';
import { Card } from '@/components/ui/layout/Card';
import type { Recipe } from '@/domain/catalog/schema';
import { useRecipeLibrary } from '@/hooks/library/useRecipeLibrary';
import { t } from '@/locales';

import { RecipeFilterSheet } from './RecipeFilterSheet';
import { RecipeRow } from './RecipeRow';

const renderRecipe = ({ item }: { item: Recipe }) => (
  <Card className="mx-1.5 mb-2">
    <RecipeRow recipe={item} onPress={() => router.push(`/recipes/${item.id}`)} />
  </Card>
);

export function RecipeLibrary() {
  const library = useRecipeLibrary();
  const { criteria, results, updateCriteria } = library;
  const [isFiltering, setIsFiltering] = useState(false);
  const countKey = library.isAllergenFilterActive ? 'nutrition.allergenFreeCount' : 'nutrition.recipeCount';

  return (
    <>
      <ResultList
        items={results}
        renderItem={renderRecipe}
        isFavouritesOnly={criteria.isFavouritesOnly}
        hasFavourites={library.hasFavourites}
        header={
          <>
            <SearchField
              label={t('nutrition.search')}
              value={criteria.query}
              onChange={(query) => updateCriteria({ query })}
              onFocus={library.prepareIndex}
            />
            <FilterBar
              filterCount={library.filterCount}
              isFavouritesOnly={criteria.isFavouritesOnly}
              onOpenFilters={() => setIsFiltering(true)}
              onToggleFavourites={() => updateCriteria({ isFavouritesOnly: !criteria.isFavouritesOnly })}
            />
            <ResultCount
              text={t(countKey, { count: results.length })}
              onClear={library.isNarrowed ? library.resetCriteria : undefined}
            />
          </>
        }
      />
      {isFiltering && (
        <RecipeFilterSheet
          criteria={criteria}
          resultCount={results.length}
          onChange={updateCriteria}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </>
  );
}
