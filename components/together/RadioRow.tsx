import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/controls/Pressable';
import { CheckMark } from '@/components/ui/display/CheckMark';

interface RadioRowProps {
  isSelected: boolean;
  onPress: () => void;
  /** A list row without an `onPress` of its own. */
  children: ReactNode;
}

export function RadioRow({ isSelected, onPress, children }: RadioRowProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="flex-row items-center pr-4 active:opacity-60"
    >
      <View className="flex-1">{children}</View>
      <CheckMark isChecked={isSelected} accent="primary" size={24} />
    </Pressable>
  );
}
