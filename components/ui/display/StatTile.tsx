import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Accent } from '@/constants/colors';

import { IconSquare, type IconComponent } from './Icon';
import { Text } from './Text';
import { Pressable } from '../controls/Pressable';
import { CARD_CLASSES } from '../layout/Card';

const MIN_TILE_WIDTH = 130;

interface StatTileProps {
  icon: IconComponent;
  accent: Accent;
  value: string | number;
  label: string;
  onPress?: () => void;
}

export function StatTile({ icon, accent, value, label, onPress }: StatTileProps) {
  const { fontScale } = useWindowDimensions();
  const style = { flexBasis: MIN_TILE_WIDTH * Math.max(1, fontScale) };
  const classes = clsx(CARD_CLASSES, 'shrink grow flex-row items-center gap-2.5 p-3');
  const content = (
    <>
      <IconSquare icon={icon} accent={accent} />
      <View className="flex-1">
        <Text variant="heading">{value}</Text>
        <Text variant="caption" color="muted">
          {label}
        </Text>
      </View>
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      aria-label={`${value} ${label}`}
      onPress={onPress}
      style={style}
      className={clsx(classes, 'active:opacity-60')}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible role="group" aria-label={`${value} ${label}`} style={style} className={classes}>
      {content}
    </View>
  );
}

/** Lays tiles out two to a row, or one to a row with large text. */
export function StatGrid({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
