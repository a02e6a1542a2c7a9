import { useState } from 'react';
import { View } from 'react-native';

import { FilterBar } from '@/components/library/FilterBar';
import { LibraryLinks } from '@/components/library/LibraryLinks';
import { ResultCount } from '@/components/library/ResultCount';
import { ShelfRow } from '@/components/library/ShelfRow';
import { WorkoutFilterSheet } from '@/components/library/WorkoutFilterSheet';
import { WorkoutGrid } from '@/components/library/WorkoutGrid';
import { TabHeader } from '@/components/shell/TabHeader';
import { Text } from '@/components/ui/display/Text';
import { SearchField } from '@/components/ui/fields/SearchField';
import { Screen } from '@/components/ui/layout/Screen';
import { useShelves } from '@/hooks/library/useShelves';
import { useWorkoutLibrary } from '@/hooks/library/useWorkoutLibrary';
import { t } from '@/locales';

export default function WorkoutsScreen() {
  const {
    query,
    filters,
    isFavouritesOnly,
    results,
    hasFavourites,
    isNarrowed,
    prepareIndex,
    update,
    clear,
  } = useWorkoutLibrary();
  const [isFiltering, setIsFiltering] = useState(false);
  const shelves = useShelves();

  const browsingRows = [
    <View key="links" className="py-3">
      <LibraryLinks />
    </View>,
    ...shelves.map((shelf) => <ShelfRow key={shelf.id} shelf={shelf} />),
    <Text key="allWorkouts" role="heading" aria-level={2} variant="subheading" className="py-2">
      {t('library.allWorkouts')}
    </Text>,
  ];

  return (
    <Screen isScrollable={false} header={<TabHeader title={t('common.tabs.workouts')} />}>
      <WorkoutGrid
        items={results}
        leadingRows={isNarrowed ? [] : browsingRows}
        isFavouritesOnly={isFavouritesOnly}
        hasFavourites={hasFavourites}
        header={
          <>
            <SearchField
              label={t('library.searchWorkouts')}
              value={query}
              onChange={(text) => update({ query: text })}
              onFocus={prepareIndex}
            />
            <FilterBar
              filterCount={filters.length}
              isFavouritesOnly={isFavouritesOnly}
              onOpenFilters={() => setIsFiltering(true)}
              onToggleFavourites={() => update({ isFavouritesOnly: !isFavouritesOnly })}
            />
            {isNarrowed && (
              <ResultCount text={t('library.workoutCount', { count: results.length })} onClear={clear} />
            )}
          </>
        }
      />
      {isFiltering && (
        <WorkoutFilterSheet
          filters={filters}
          resultCount={results.length}
          onChange={(selected) => update({ filters: selected })}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}
