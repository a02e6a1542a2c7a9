import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Stepper } from '@/components/ui/controls/Stepper';
import { Text } from '@/components/ui/display/Text';
import { t } from '@/locales';

interface CountStepperProps {
  /** Names the value in the buttons' accessibility labels. */
  label: string;
  valueText: string;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (delta: 1 | -1) => void;
  /** Drawn under `valueText`. */
  children?: ReactNode;
}

export function CountStepper({ label, valueText, children, ...stepperProps }: CountStepperProps) {
  return (
    <Stepper
      {...stepperProps}
      variant="surface"
      decreaseLabel={t('habits.oneLess', { label })}
      increaseLabel={t('habits.oneMore', { label })}
    >
      <View className="gap-1.5">
        <Text aria-live="polite" variant="label" className="text-center">
          {valueText}
        </Text>
        {children}
      </View>
    </Stepper>
  );
}
