import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/feedback/Notice';
import { LoadingState } from '@/components/ui/feedback/States';
import { CardList } from '@/components/ui/layout/CardList';
import type { PagedData } from '@/hooks/data/usePagedSubscription';
import { t } from '@/locales';
import { useDeviceStore } from '@/stores/device.store';

import { RemoteContent } from './RemoteContent';

interface RemoteCardListProps<Item> {
  remote: PagedData<Item>;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement | null;
  header?: ReactNode;
}

/** A tab's list of remote items, which loads its next page as its end comes into view. */
export function RemoteCardList<Item extends { id: string }>({
  remote,
  renderRow,
  emptyState,
  header,
}: RemoteCardListProps<Item>) {
  const isOnline = useDeviceStore((device) => device.isOnline);
  return (
    <RemoteContent remote={remote}>
      {(items) => (
        <CardList
          hasTabBar
          items={items}
          getKey={({ id }) => id}
          renderRow={renderRow}
          emptyState={remote.hasMore ? null : emptyState}
          header={
            <>
              {!isOnline && (
                <View className="pb-2">
                  <Notice icon={CloudOff} accent="calm" message={t('common.offlineList')} />
                </View>
              )}
              {header}
            </>
          }
          footer={remote.isLoadingMore && isOnline ? <LoadingState /> : null}
          onEndReached={remote.loadMore}
        />
      )}
    </RemoteContent>
  );
}
