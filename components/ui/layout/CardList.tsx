import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Card } from './Card';
import { useContentPadding } from './Screen';

interface CardListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  hasTabBar?: boolean;
}

/** A virtualised list with a card for each row, for lists that grow without bound. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  emptyState,
  header,
  hasTabBar,
}: CardListProps<Item>) {
  return (
    <FlatList
      tabIndex={0}
      windowSize={5}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <Card className="mb-2">{renderRow(item)}</Card>}
      contentContainerStyle={useContentPadding(hasTabBar)}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
