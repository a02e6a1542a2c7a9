import { clsx } from 'clsx';
import { View } from 'react-native';

import type { Accent } from '@/constants/colors';

import { Pressable } from './Pressable';
import { CheckMark } from '../display/CheckMark';
import { IconSquare, type IconComponent } from '../display/Icon';
import { Text } from '../display/Text';

interface OptionCardProps {
  title: string;
  description: string;
  icon: IconComponent;
  accent: Accent;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionCard({ title, description, icon, accent, role, isSelected, onPress }: OptionCardProps) {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'flex-row items-center gap-3 rounded-2xl bg-card active:opacity-70',
        isSelected ? 'border-2 border-primary p-[15px]' : 'border border-border p-4',
      )}
    >
      <IconSquare icon={icon} accent={accent} size={44} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="small" color="muted">
          {description}
        </Text>
      </View>
      <CheckMark isChecked={isSelected} accent="primary" size={24} />
    </Pressable>
  );
}
