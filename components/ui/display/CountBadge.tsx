import { View } from 'react-native';

import { Text } from './Text';

export function CountBadge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View className="h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1">
      <Text variant="tag" color="onPrimary" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
