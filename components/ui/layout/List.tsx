import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { LARGE_FONT_SCALE } from '@/constants/layout';

import { Card } from './Card';
import { Pressable } from '../controls/Pressable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

/** A card whose children are separated by hairlines. */
export function ListGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card>
      {rows.map((row, index) => (
        <View key={row.key} className={clsx('border-border', index > 0 && 'border-t')}>
          {row}
        </View>
      ))}
    </Card>
  );
}

interface ListRowProps {
  title: string;
  titleColor?: ColorToken;
  subtitle?: string;
  /** Further content under the subtitle. */
  children?: ReactNode;
  leading?: ReactNode;
  /** Text at the end of the row, or on its last line from `LARGE_FONT_SCALE`. */
  value?: string;
  /** A control beside the row's own touch target. It replaces the chevron. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  children,
  leading,
  value,
  trailing,
  hasChevron = !trailing,
  onPress,
}: ListRowProps) {
  const isValueStacked = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const valueText = value ? (
    <Text variant="label" color="muted" className={isValueStacked ? undefined : 'max-w-[45%] text-right'}>
      {value}
    </Text>
  ) : null;
  const classes = clsx(
    'min-h-14 flex-1 flex-row items-center gap-3 py-3 pl-4',
    hasChevron || value ? 'pr-4' : 'pr-1',
  );
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="strong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
        {isValueStacked && valueText}
      </View>
      {!isValueStacked && valueText}
      {onPress && hasChevron && <Icon icon={ChevronRight} color="muted" size={18} />}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable role="button" onPress={onPress} className={clsx(classes, 'active:opacity-60')}>
          {content}
        </Pressable>
      ) : (
        <View className={classes}>{content}</View>
      )}
      {trailing ? <View className="flex-row items-center gap-1 pr-2">{trailing}</View> : null}
    </View>
  );
}
