import { Image } from 'expo-image';
import { View } from 'react-native';

import { Text } from './Text';

export function Celebration({ title, message }: { title: string; message: string }) {
  return (
    <View className="items-center gap-1 pb-2 pt-6">
      <View className="mb-3 rounded-full bg-primaryTint p-4">
        <Image source={require('@/assets/logo.png')} alt="" style={{ width: 88, height: 88 }} />
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
