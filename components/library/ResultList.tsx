import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, type ReactNode } from 'react';
import { FlatList, View, type ListRenderItem } from 'react-native';

import { EmptyState } from '@/components/ui/feedback/States';
import { useContentPadding } from '@/components/ui/layout/Screen';
import { GUTTER, TILE_MARGIN } from '@/constants/layout';
import { t } from '@/locales';

// Items hold no state, so keying them by index lets each keystroke reuse the mounted cells.
const getIndexKey = (_item: unknown, index: number) => String(index);

export interface ResultListProps<Item> {
  items: Item[];
  columnCount?: number;
  renderItem: ListRenderItem<Item>;
  header: ReactNode;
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
  hasTabBar = true,
  isFavouritesOnly = false,
  hasFavourites = false,
}: ResultListProps<Item>) {
  const contentPadding = useContentPadding(hasTabBar);
  const renderCell = useCallback<ListRenderItem<Item>>(
    (info) => <View style={{ width: `${100 / columnCount}%` }}>{renderItem(info)}</View>,
    [columnCount, renderItem],
  );
  return (
    <FlatList
      key={columnCount}
      data={items}
      numColumns={columnCount}
      renderItem={renderCell}
      keyExtractor={getIndexKey}
      initialNumToRender={6 / columnCount}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...contentPadding, paddingHorizontal: GUTTER - TILE_MARGIN }}
      ListHeaderComponent={<View className="mx-1.5 gap-3">{header}</View>}
      ListEmptyComponent={<NoResults isFavouritesOnly={isFavouritesOnly} hasFavourites={hasFavourites} />}
    />
  );
}
