import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import type { Thread } from '@/domain/community/threads';
import type { PagedData } from '@/hooks/data/usePagedSubscription';
import { t } from '@/locales';

import { InboxRow } from './InboxRow';

/** Pages by a button, so that the list below it stays within reach. */
export function WaitingSection({ threads }: { threads: PagedData<Thread> }) {
  const { data = [], hasMore, isLoadingMore, loadMore } = threads;
  if (data.length === 0) return null;
  return (
    <View className="pb-3">
      <Section title={t('roster.waitingSection')}>
        {data.map((thread) => (
          <Card key={thread.id}>
            <InboxRow thread={thread} />
          </Card>
        ))}
        {hasMore && (
          <Button
            variant="neutral"
            label={t('roster.showMoreWaiting')}
            isLoading={isLoadingMore}
            onPress={loadMore}
          />
        )}
      </Section>
    </View>
  );
}
