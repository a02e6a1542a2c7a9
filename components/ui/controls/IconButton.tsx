import { clsx } from 'clsx';

import type { ColorToken } from '@/constants/colors';

import { Pressable } from './Pressable';
import { Icon, type IconComponent } from '../display/Icon';

const VARIANTS = {
  plain: { container: 'h-11 w-11', color: 'text', iconSize: 22 },
  surface: { container: 'h-12 w-12 bg-surface', color: 'text', iconSize: 22 },
  large: { container: 'h-16 w-16 bg-surface', color: 'text', iconSize: 28 },
  filled: { container: 'h-12 w-12 bg-primary', color: 'onPrimary', iconSize: 22 },
  hero: { container: 'h-[72px] w-[72px] bg-primary', color: 'onPrimary', iconSize: 30 },
} as const;

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  isFilled?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isFilled,
  isDisabled,
  isRepeatable,
}: IconButtonProps) {
  const style = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      className={clsx(
        'items-center justify-center rounded-full active:opacity-60',
        style.container,
        isDisabled && 'opacity-30',
      )}
    >
      <Icon icon={icon} color={color ?? style.color} size={style.iconSize} isFilled={isFilled} />
    </Pressable>
  );
}
