import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SegmentTitle, type SegmentTitleProps } from './SegmentTitle';

/** A solid block of colour, so that she can tell a rest from work at a distance. */
export function RestCard({ children, ...titleProps }: SegmentTitleProps & { children: ReactNode }) {
  return (
    <View className="gap-1 rounded-2xl bg-calm p-3">
      {children}
      <SegmentTitle {...titleProps} />
    </View>
  );
}
