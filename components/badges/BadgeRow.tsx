import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { ListRow } from '@/components/ui/layout/List';
import { ProgressBar } from '@/components/ui/display/ProgressBar';
import { Text } from '@/components/ui/display/Text';
import type { Badge } from '@/domain/catalog/schema';
import { t } from '@/locales';
import { formatInstant } from '@/locales/format';

const ARTWORK_SIZE = 60;

function toGreyscale(svg: string): string {
  return svg.replace(/#(\w\w)(\w\w)(\w\w)/g, (_color, red: string, green: string, blue: string) => {
    const luma = 0.299 * parseInt(red, 16) + 0.587 * parseInt(green, 16) + 0.114 * parseInt(blue, 16);
    return `#${Math.round(luma).toString(16).padStart(2, '0').repeat(3)}`;
  });
}

function BadgeArtwork({ badge, isLocked }: { badge: Badge; isLocked: boolean }) {
  return (
    <View aria-hidden style={{ opacity: isLocked ? 0.55 : 1 }}>
      <SvgXml
        xml={isLocked ? toGreyscale(badge.artworkSvg) : badge.artworkSvg}
        width={ARTWORK_SIZE}
        height={ARTWORK_SIZE}
      />
    </View>
  );
}

export function EarnedBadgeRow({ badge, earnedAt }: { badge: Badge; earnedAt: number }) {
  return (
    <ListRow
      leading={<BadgeArtwork badge={badge} isLocked={false} />}
      title={badge.name}
      subtitle={badge.criteria}
    >
      <Text variant="tag" color="done">
        {t('badges.earnedOn', { date: formatInstant(earnedAt, 'withYear') })}
      </Text>
    </ListRow>
  );
}

export function LockedBadgeRow({ badge, value }: { badge: Badge; value: number }) {
  const progressText = t('badges.progress', { value, threshold: badge.threshold });
  return (
    <ListRow leading={<BadgeArtwork badge={badge} isLocked />} title={badge.name} subtitle={badge.criteria}>
      <View className="flex-row items-center gap-2 pt-1">
        <View className="flex-1">
          <ProgressBar label={progressText} accent="streak" ratio={value / badge.threshold} />
        </View>
        <Text variant="tag" color="muted">
          {progressText}
        </Text>
      </View>
    </ListRow>
  );
}
