import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';

interface StepperProps {
  decreaseLabel: string;
  increaseLabel: string;
  variant?: 'large' | 'surface';
  canDecrease?: boolean;
  canIncrease?: boolean;
  onStep: (direction: 1 | -1) => void;
  /** Shows the value, between the two buttons. */
  children: ReactNode;
}

export function Stepper({
  decreaseLabel,
  increaseLabel,
  variant = 'large',
  canDecrease = true,
  canIncrease = true,
  onStep,
  children,
}: StepperProps) {
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        variant={variant}
        icon={Minus}
        label={decreaseLabel}
        isDisabled={!canDecrease}
        isRepeatable
        onPress={() => onStep(-1)}
      />
      <View className="flex-1">{children}</View>
      <IconButton
        variant={variant}
        icon={Plus}
        label={increaseLabel}
        isDisabled={!canIncrease}
        isRepeatable
        onPress={() => onStep(1)}
      />
    </View>
  );
}
