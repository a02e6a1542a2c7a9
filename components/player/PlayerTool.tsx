import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/controls/Pressable';
import { Icon, type IconComponent } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';

interface PlayerToolProps {
  icon: IconComponent;
  label: string;
  /** Makes the tool a toggle. */
  isSelected?: boolean;
  onPress: () => void;
}

export function PlayerTool({ icon, label, isSelected, onPress }: PlayerToolProps) {
  const color = isSelected ? 'primary' : 'text';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'grow basis-14 items-center gap-0.5 rounded-xl border py-1.5 active:opacity-60',
        isSelected ? 'border-primary bg-primaryTint' : 'border-transparent',
      )}
    >
      <Icon icon={icon} color={color} />
      <Text variant="tag" color={color} maxFontSizeMultiplier={1.2} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

export function PlayerToolbar({ children }: { children: ReactNode }) {
  return <View className="-mx-2 -mb-4 flex-row flex-wrap">{children}</View>;
}
