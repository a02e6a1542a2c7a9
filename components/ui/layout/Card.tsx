import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

export const CARD_CLASSES = 'overflow-hidden rounded-2xl border border-border bg-card';

export function Card({ className, ...props }: ViewProps) {
  return <View className={clsx(CARD_CLASSES, className)} {...props} />;
}
