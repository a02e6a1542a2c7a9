import { View } from 'react-native';

import type { Accent } from '@/constants/colors';

import { useColors } from './Theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  ratio: number;
  accent?: Accent;
}

export function ProgressBar({ label, ratio, accent = 'done' }: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.min(100, Math.max(0, ratio * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[accent] }}
      />
    </View>
  );
}
