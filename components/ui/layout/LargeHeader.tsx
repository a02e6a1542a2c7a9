import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../display/Text';

/** A tab's header. `children` are its buttons. */
export function LargeHeader({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle?: string;
  children?: ReactNode;
}) {
  return (
    <View className="min-h-[68px] flex-row items-center gap-1 px-4 py-2">
      <View className="flex-1">
        {subtitle ? (
          <Text variant="small" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
        <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
