import { router } from 'expo-router';
import { SectionList } from 'react-native';

import { BadgeGrid, useBadgeColumnCount } from '@/components/badges/BadgeGrid';
import { LockedBadgeRow } from '@/components/badges/BadgeRow';
import { Text } from '@/components/ui/display/Text';
import { ListGroup } from '@/components/ui/layout/List';
import { Screen, ScreenHeader, useContentPadding } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import { splitIntoChunks } from '@/domain/collections';
import { listBadgeStatuses, type BadgeStatus, type LockedBadgeStatus } from '@/domain/rewards/badgeGallery';
import { useBadgeGallery } from '@/hooks/member/useBadgeGallery';
import { t } from '@/locales';

function NearestBadges({ statuses }: { statuses: LockedBadgeStatus[] }) {
  if (statuses.length === 0) return null;
  return (
    <Section title={t('badges.nearest')}>
      <ListGroup>
        {statuses.map((status) => (
          <LockedBadgeRow key={status.badge.id} status={status} />
        ))}
      </ListGroup>
    </Section>
  );
}

export default function BadgesScreen() {
  const gallery = useBadgeGallery();
  const columnCount = useBadgeColumnCount();
  const contentPadding = useContentPadding();
  const subtitle = t('badges.count', {
    earned: gallery.earned.length,
    total: listBadgeStatuses(gallery).length,
  });
  const sections = (['earned', 'remaining'] as const)
    .map((key) => ({
      key,
      title: t(`badges.${key}`),
      data: splitIntoChunks<BadgeStatus>(gallery[key], columnCount),
    }))
    .filter(({ data }) => data.length > 0);

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('badges.title')} subtitle={subtitle} />}>
      <SectionList
        tabIndex={0}
        windowSize={5}
        initialNumToRender={6}
        stickySectionHeadersEnabled={false}
        sections={sections}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={<NearestBadges statuses={gallery.nearest} />}
        renderSectionHeader={({ section }) => (
          <Text role="heading" aria-level={2} variant="subheading" className="pb-1 pt-6">
            {section.title}
          </Text>
        )}
        renderItem={({ item }) => (
          <BadgeGrid statuses={item} onSelect={(id) => router.push(`/badges/${id}`)} />
        )}
      />
    </Screen>
  );
}
