import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/display/Text';
import { useColors } from '@/components/ui/display/Theme';
import type { Badge } from '@/domain/catalog/schema';
import type { BadgeStatus } from '@/domain/rewards/badgeGallery';

import { BadgeArtwork } from './BadgeArtwork';
import { describeBadgeStatus } from './badgeText';
import { EntranceTransition } from './EntranceTransition';

const BACKDROP_SIZE = 280;
const ARTWORK_SIZE = 156;
const PETAL_PATH = 'M0 0C-24-18-14-40 0-50C14-40 24-18 0 0Z';
const PETAL_ANGLES = [0, 60, 120, 180, 240, 300];

const START_KEYFRAMES = {
  backPetals: { opacity: 0, rotation: 40, scaleX: 0.3, scaleY: 0.3 },
  frontPetals: { opacity: 0, rotation: -40, scaleX: 0.3, scaleY: 0.3 },
  artwork: { opacity: 0, translateY: 16, scaleX: 0.5, scaleY: 0.5 },
};

function PetalRing({ color, rotation }: { color: string; rotation: number }) {
  return (
    <Svg width={BACKDROP_SIZE} height={BACKDROP_SIZE} viewBox="-50 -50 100 100">
      {PETAL_ANGLES.map((angle) => (
        <Path key={angle} d={PETAL_PATH} fill={color} transform={`rotate(${angle + rotation})`} />
      ))}
    </Svg>
  );
}

function EarnedArtwork({ badge }: { badge: Badge }) {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: BACKDROP_SIZE, height: BACKDROP_SIZE }}>
      <EntranceTransition from={START_KEYFRAMES.backPetals} durationMs={2_000}>
        <PetalRing color={colors.primaryTint} rotation={30} />
      </EntranceTransition>
      <EntranceTransition from={START_KEYFRAMES.frontPetals} durationMs={1_500}>
        <PetalRing color={colors.streakTint} rotation={0} />
      </EntranceTransition>
      <EntranceTransition from={START_KEYFRAMES.artwork} durationMs={900}>
        <BadgeArtwork badge={badge} size={ARTWORK_SIZE} />
      </EntranceTransition>
    </View>
  );
}

/** A badge's large artwork, name and criteria, and the date on which she earned it. */
export function BadgeHeader({ status }: { status: BadgeStatus }) {
  const { badge } = status;
  const isEarned = status.state === 'earned';
  return (
    <View className="items-center gap-1">
      {isEarned ? (
        <EarnedArtwork badge={badge} />
      ) : (
        <BadgeArtwork badge={badge} size={ARTWORK_SIZE} isLocked />
      )}
      <Text role="heading" variant="title" className="pt-3 text-center">
        {badge.name}
      </Text>
      <Text color="muted" className="text-center">
        {badge.criteria}
      </Text>
      {isEarned && (
        <Text variant="label" color="done" className="pt-1 text-center">
          {describeBadgeStatus(status)}
        </Text>
      )}
    </View>
  );
}
