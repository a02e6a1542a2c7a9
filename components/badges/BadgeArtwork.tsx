import { memo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { Badge } from '@/domain/catalog/schema';

function toGreyscale(svg: string): string {
  return svg.replace(/#(\w\w)(\w\w)(\w\w)/g, (_color, red: string, green: string, blue: string) => {
    const luma = 0.299 * parseInt(red, 16) + 0.587 * parseInt(green, 16) + 0.114 * parseInt(blue, 16);
    return `#${Math.round(luma).toString(16).padStart(2, '0').repeat(3)}`;
  });
}

interface BadgeArtworkProps {
  badge: Badge;
  size: number;
  isLocked?: boolean;
}

export const BadgeArtwork = memo(function BadgeArtwork({ badge, size, isLocked }: BadgeArtworkProps) {
  return (
    <View aria-hidden style={{ opacity: isLocked ? 0.55 : 1 }}>
      <SvgXml xml={isLocked ? toGreyscale(badge.artworkSvg) : badge.artworkSvg} width={size} height={size} />
    </View>
  );
});
