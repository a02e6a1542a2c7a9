import { clsx } from 'clsx';
import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '@/constants/colors';

import { Pressable } from './Pressable';
import { Icon, type IconComponent } from '../display/Icon';
import { Text } from '../display/Text';
import { useColors } from '../display/Theme';

const VARIANTS = {
  filled: { container: 'bg-primary', color: 'onPrimary' },
  tinted: { container: 'bg-primaryTint', color: 'primary' },
  neutral: { container: 'border border-border bg-card', color: 'text' },
  plain: { container: '', color: 'primary' },
} satisfies Record<string, { container: string; color: ColorToken }>;

const SIZES = {
  hero: { container: 'min-h-[72px] rounded-3xl px-3 py-3', text: 'heading', iconSize: 24 },
  regular: { container: 'min-h-[52px] rounded-2xl px-5 py-3', text: 'strong', iconSize: 20 },
  compact: { container: 'min-h-11 rounded-xl px-3 py-2', text: 'label', iconSize: 16 },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export type ButtonAppearance = Pick<ButtonProps, 'variant' | 'size' | 'className'>;

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  isLoading,
  isDisabled,
  isRepeatable,
  accessibilityLabel,
  className,
}: ButtonProps) {
  const colors = useColors();
  const { container, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isRepeatable={isRepeatable}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center gap-2 active:opacity-70',
        container,
        SIZES[size].container,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={SIZES[size].iconSize} />}
      <Text variant={SIZES[size].text} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
