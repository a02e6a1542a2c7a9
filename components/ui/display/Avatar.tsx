import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { Accent } from '@/constants/colors';

import { getAvatarInitial } from './avatarInitial';
import { Text } from './Text';
import { useColors } from './Theme';

const ACCENTS: Accent[] = ['primary', 'done', 'streak', 'calm'];

export function Avatar({ name, photoUrl, size = 40 }: { name: string; photoUrl?: string; size?: number }) {
  const colors = useColors();
  const accent = ACCENTS[(name.codePointAt(0) ?? 0) % ACCENTS.length] ?? 'primary';
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[`${accent}Tint`] }}
    >
      <Text variant={size > 56 ? 'title' : 'strong'} color={accent} allowFontScaling={false}>
        {getAvatarInitial(name)}
      </Text>
      {photoUrl ? (
        <Image source={photoUrl} accessibilityLabel="" cachePolicy="memory" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}
