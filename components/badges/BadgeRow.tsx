import { router } from 'expo-router';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/display/ProgressBar';
import { Text } from '@/components/ui/display/Text';
import { ListRow } from '@/components/ui/layout/List';
import type { LockedBadgeStatus } from '@/domain/rewards/badgeGallery';

import { BadgeArtwork } from './BadgeArtwork';
import { describeBadgeStatus } from './badgeText';

export function LockedBadgeRow({ status }: { status: LockedBadgeStatus }) {
  const { badge, value } = status;
  const progressText = describeBadgeStatus(status);
  return (
    <ListRow
      leading={<BadgeArtwork badge={badge} size={60} isLocked />}
      title={badge.name}
      subtitle={badge.criteria}
      onPress={() => router.push(`/badges/${badge.id}`)}
    >
      <View className="flex-row items-center gap-2 pt-1">
        <View aria-hidden className="flex-1">
          <ProgressBar label={progressText} accent="streak" ratio={value / badge.threshold} />
        </View>
        <Text variant="tag" color="muted">
          {progressText}
        </Text>
      </View>
    </ListRow>
  );
}
