import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../display/Text';

export interface LargeHeaderProps {
  title: string;
  titleVariant?: 'title' | 'heading';
  subtitle?: string;
  children?: ReactNode;
}

/** A tab's header. `children` are its buttons. */
export function LargeHeader({ title, titleVariant = 'title', subtitle, children }: LargeHeaderProps) {
  return (
    <View className="min-h-[68px] flex-row items-center gap-1 px-4 py-2">
      <View className="flex-1">
        {subtitle ? (
          <Text variant="small" color="muted" numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.7}>
            {subtitle}
          </Text>
        ) : null}
        <Text role="heading" variant={titleVariant} numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
