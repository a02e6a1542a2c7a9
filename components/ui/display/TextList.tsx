import { View } from 'react-native';

import { Text } from './Text';

export function TextList({ items, isNumbered }: { items: readonly string[]; isNumbered?: boolean }) {
  return (
    <View role="list" className="gap-2">
      {items.map((item, index) => (
        <View key={index} role="listitem" className="flex-row gap-2">
          <Text aria-hidden color="primary" className="min-w-5 text-center">
            {isNumbered ? `${index + 1}.` : '•'}
          </Text>
          <Text className="flex-1">{item}</Text>
        </View>
      ))}
    </View>
  );
}
