import { useWindowDimensions, View } from 'react-native';

import { Pressable } from '@/components/ui/controls/Pressable';
import { Text } from '@/components/ui/display/Text';
import { LARGE_FONT_SCALE } from '@/constants/layout';
import type { BadgeStatus } from '@/domain/rewards/badgeGallery';
import { t } from '@/locales';

import { BadgeArtwork } from './BadgeArtwork';
import { describeBadgeStatus } from './badgeText';

export function useBadgeColumnCount(): number {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE ? 2 : 3;
}

function BadgeTile({ status, onPress }: { status: BadgeStatus; onPress: () => void }) {
  const { badge } = status;
  const isLocked = status.state === 'locked';
  const shortCriteria = t(`badges.shortCriteria.${badge.rule}`, { count: badge.threshold });
  return (
    <Pressable
      role="button"
      aria-label={`${badge.name}, ${shortCriteria}, ${describeBadgeStatus(status)}`}
      onPress={onPress}
      className="items-center gap-0.5 px-1.5 py-2.5 active:opacity-60"
    >
      <BadgeArtwork badge={badge} size={80} isLocked={isLocked} />
      <Text variant="label" color={isLocked ? 'muted' : 'text'} className="pt-1.5 text-center">
        {badge.name}
      </Text>
      <Text variant="caption" color="muted" className="text-center">
        {shortCriteria}
      </Text>
    </Pressable>
  );
}

interface BadgeGridProps {
  statuses: BadgeStatus[];
  onSelect: (badgeId: string) => void;
}

export function BadgeGrid({ statuses, onSelect }: BadgeGridProps) {
  const columnCount = useBadgeColumnCount();
  return (
    <View className="flex-row flex-wrap">
      {statuses.map((status) => (
        <View key={status.badge.id} style={{ width: `${Math.floor(100 / columnCount)}%` }}>
          <BadgeTile status={status} onPress={() => onSelect(status.badge.id)} />
        </View>
      ))}
    </View>
  );
}
