import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';

import type { Accent, ColorToken } from '@/constants/colors';

import { useColors } from './Theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  strokeWidth = 2,
  isFilled,
}: IconProps) {
  const colors = useColors();
  return (
    <Glyph
      aria-hidden
      size={size}
      strokeWidth={strokeWidth}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
    />
  );
});

export const IconSquare = memo(function IconSquare({
  icon,
  accent,
  size = 40,
}: {
  icon: IconComponent;
  accent: Accent;
  size?: number;
}) {
  const colors = useColors();
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: colors[`${accent}Tint`],
      }}
    >
      <Icon icon={icon} color={accent} size={size / 2} />
    </View>
  );
});
