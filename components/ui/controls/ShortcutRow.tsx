import { clsx } from 'clsx';
import { router } from 'expo-router';
import { View } from 'react-native';

import type { Accent } from '@/constants/colors';

import { Pressable } from './Pressable';
import { IconSquare, type IconComponent } from '../display/Icon';
import { Text } from '../display/Text';
import { CARD_CLASSES } from '../layout/Card';

interface Shortcut {
  path: string;
  icon: IconComponent;
  accent: Accent;
  title: string;
}

export function ShortcutRow({ shortcuts }: { shortcuts: Shortcut[] }) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {shortcuts.map(({ path, icon, accent, title }) => (
        <Pressable
          key={path}
          role="button"
          onPress={() => router.push(path)}
          className={clsx(CARD_CLASSES, 'grow items-center gap-1.5 px-2 py-3 active:opacity-60')}
        >
          <IconSquare icon={icon} accent={accent} />
          <Text variant="label">{title}</Text>
        </Pressable>
      ))}
    </View>
  );
}
