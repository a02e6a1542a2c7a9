import { View } from 'react-native';

import { Text } from './Text';

export function CountBadge({ count, maxCount = 99 }: { count: number; maxCount?: number }) {
  if (count === 0) return null;
  return (
    <View className="h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1">
      <Text variant="tag" color="onPrimary" allowFontScaling={false}>
        {count > maxCount ? `${maxCount}+` : count}
      </Text>
    </View>
  );
}
