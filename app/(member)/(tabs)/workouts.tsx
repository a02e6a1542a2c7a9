import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { LibraryLinks } from '@/components/library/LibraryLinks';
import { ResultCount } from '@/components/library/ResultCount';
import { ResultList } from '@/components/library/ResultList';
import { WorkoutFilterSheet } from '@/components/library/WorkoutFilterSheet';
import { WorkoutTile } from '@/components/library/WorkoutTile';
import { TabHeader } from '@/components/shell/TabHeader';
import { Button } from '@/components/ui/controls/Button';
import { Chip } from '@/components/ui/controls/Chip';
import { Screen } from '@/components/ui/layout/Screen';
import { SearchField } from '@/components/ui/fields/SearchField';
import type { Workout } from '@/domain/catalog/schema';
import { useWorkoutLibrary } from '@/hooks/library/useWorkoutLibrary';
import { t } from '@/locales';

const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

const renderWorkout = ({ item }: { item: Workout }) => <WorkoutTile workout={item} />;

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
  const { fontScale } = useWindowDimensions();

  return (
    <Screen isScrollable={false} header={<TabHeader title={t('common.tabs.workouts')} />}>
      <ResultList
        items={results}
        columnCount={fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2}
        renderItem={renderWorkout}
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
            <View className="flex-row flex-wrap gap-2">
              <Button
                size="compact"
                variant={filters.length > 0 ? 'tinted' : 'neutral'}
                icon={SlidersHorizontal}
                label={
                  filters.length > 0
                    ? t('library.filtersInUse', { filterCount: filters.length })
                    : t('library.filters')
                }
                onPress={() => setIsFiltering(true)}
              />
              <Chip
                label={t('library.favourites')}
                isSelected={isFavouritesOnly}
                onPress={() => update({ isFavouritesOnly: !isFavouritesOnly })}
              />
            </View>
            {!isNarrowed && <LibraryLinks />}
            <ResultCount
              text={t('library.workoutCount', { count: results.length })}
              onClear={isNarrowed ? clear : undefined}
            />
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
