import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { EmptyState } from '@/components/ui/feedback/States';
import { useContentPadding } from '@/components/ui/layout/Screen';
import { GUTTER, TILE_MARGIN } from '@/constants/layout';
import { splitIntoChunks } from '@/domain/collections';
import { t } from '@/locales';

type Row<Item> = ReactElement | Item[];

/** Results hold no state, so keying them by index lets each keystroke reuse the mounted cells. */
function getRowKey(row: Row<unknown>, index: number): string {
  return String(Array.isArray(row) ? index : row.key);
}

export interface ResultListProps<Item> {
  items: Item[];
  columnCount?: number;
  renderItem: (info: { item: Item }) => ReactElement;
  /** Keep it shorter than the screen: `FlatList` mounts every row while its header covers the render window. */
  header: ReactNode;
  /** Virtualised rows between `header` and the results. Each needs a `key`. */
  leadingRows?: ReactElement[];
  hasTabBar?: boolean;
  isFavouritesOnly?: boolean;
  /** Whether she has a favourite of this kind, whatever the query and filters. */
  hasFavourites?: boolean;
}

function NoResults({
  isFavouritesOnly,
  hasFavourites,
}: {
  isFavouritesOnly: boolean;
  hasFavourites: boolean;
}) {
  if (isFavouritesOnly && !hasFavourites) {
    return (
      <EmptyState icon={Heart} title={t('library.noFavouritesTitle')} message={t('library.noFavourites')} />
    );
  }
  const title = t(isFavouritesOnly ? 'library.noMatchingFavouritesTitle' : 'library.noResultsTitle');
  return <EmptyState icon={SearchX} title={title} message={t('library.noResults')} />;
}

/** A virtualised list of library results that fills a screen. */
export function ResultList<Item>({
  items,
  columnCount = 1,
  renderItem,
  header,
  leadingRows = [],
  hasTabBar = true,
  isFavouritesOnly = false,
  hasFavourites = false,
}: ResultListProps<Item>) {
  const contentPadding = useContentPadding(hasTabBar);

  function renderRow({ item: row }: { item: Row<Item> }) {
    if (!Array.isArray(row)) return <View className="mx-1.5">{row}</View>;
    return (
      <View className="flex-row">
        {row.map((item, index) => (
          <View key={index} style={{ width: `${100 / columnCount}%` }}>
            {renderItem({ item })}
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlatList
      data={[...leadingRows, ...splitIntoChunks(items, columnCount)]}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      initialNumToRender={6 / columnCount}
      maxToRenderPerBatch={4}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...contentPadding, paddingHorizontal: GUTTER - TILE_MARGIN }}
      ListHeaderComponent={<View className="mx-1.5 gap-3">{header}</View>}
      ListEmptyComponent={<NoResults isFavouritesOnly={isFavouritesOnly} hasFavourites={hasFavourites} />}
    />
  );
}
