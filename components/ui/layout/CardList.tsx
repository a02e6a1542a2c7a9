import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Card } from './Card';
import { useContentPadding } from './Screen';

interface CardListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement | null;
  header?: ReactElement;
  footer?: ReactElement | null;
  hasTabBar?: boolean;
  onEndReached?: () => void;
}

/** A virtualised list with a card for each row, for lists that grow without bound. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  emptyState,
  header,
  footer,
  hasTabBar,
  onEndReached,
}: CardListProps<Item>) {
  return (
    <FlatList
      tabIndex={0}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <Card className="mb-2">{renderRow(item)}</Card>}
      contentContainerStyle={useContentPadding(hasTabBar)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
    />
  );
}
