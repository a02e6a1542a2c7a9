import { View } from 'react-native';

import { Logo } from './Logo';
import { Text } from './Text';

export function Celebration({ title, message }: { title: string; message: string }) {
  return (
    <View className="items-center gap-1 pb-2 pt-6">
      <Logo size={88} />
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
