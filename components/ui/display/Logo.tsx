import { Image } from 'expo-image';
import { View } from 'react-native';

export function Logo({ size }: { size: number }) {
  return (
    <View className="mb-4 rounded-full bg-primaryTint" style={{ padding: size * 0.18 }}>
      <Image
        source={require('@/assets/logo.png')}
        accessibilityLabel=""
        style={{ width: size, height: size }}
      />
    </View>
  );
}
