import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { View } from 'react-native';

import { useNativeControlGuard } from '@/components/ui/controls/usePressGuard';
import { useColors } from '@/components/ui/display/Theme';
import type { Accent } from '@/constants/colors';
import { SECOND_MS } from '@/domain/dates';

interface SeekBarProps {
  label: string;
  accent: Accent;
  positionSeconds: number;
  durationSeconds: number;
  isDisabled: boolean;
  onSeek: (positionMs: number) => void;
}

export function SeekBar({
  label,
  accent,
  positionSeconds,
  durationSeconds,
  isDisabled,
  onSeek,
}: SeekBarProps) {
  const colors = useColors();
  // `value` is constant during a drag, since a change of it would move the thumb.
  const [dragStartSeconds, setDragStartSeconds] = useState<number>();
  // The native thumb moves even when a tap is rejected, and a remount returns it to `value`.
  const [rejectedTapCount, setRejectedTapCount] = useState(0);
  const { wrapperProps, acceptChange } = useNativeControlGuard({ isRepeatable: true });
  const wholeSeconds = Math.floor(positionSeconds);

  function handleSlidingComplete(seconds: number): void {
    if (acceptChange()) onSeek(seconds * SECOND_MS);
    else setRejectedTapCount(rejectedTapCount + 1);
    setDragStartSeconds(undefined);
  }

  return (
    <View {...wrapperProps}>
      <Slider
        key={rejectedTapCount}
        aria-label={label}
        accessibilityLabel={label}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSeconds)}
        aria-valuenow={wholeSeconds}
        tapToSeek
        disabled={isDisabled}
        maximumValue={durationSeconds}
        value={dragStartSeconds ?? wholeSeconds}
        onSlidingStart={() => setDragStartSeconds(wholeSeconds)}
        onSlidingComplete={handleSlidingComplete}
        minimumTrackTintColor={colors[accent]}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors[accent]}
        style={{ height: 44 }}
      />
    </View>
  );
}
