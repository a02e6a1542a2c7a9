import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';

interface StepperProps {
  decreaseLabel: string;
  increaseLabel: string;
  onStep: (direction: 1 | -1) => void;
  /** Shows the value, between the two buttons. */
  children: ReactNode;
}

export function Stepper({ decreaseLabel, increaseLabel, onStep, children }: StepperProps) {
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        variant="large"
        icon={Minus}
        label={decreaseLabel}
        isRepeatable
        onPress={() => onStep(-1)}
      />
      <View className="flex-1">{children}</View>
      <IconButton variant="large" icon={Plus} label={increaseLabel} isRepeatable onPress={() => onStep(1)} />
    </View>
  );
}
