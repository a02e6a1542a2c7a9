import { clsx } from 'clsx';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { ScreenHeader } from '@/components/ui/layout/Screen';
import { t } from '@/locales';

interface StepHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
  onDefer: () => void;
}

export function StepHeader({ stepIndex, stepCount, onBack, onDefer }: StepHeaderProps) {
  return (
    <View>
      <ScreenHeader
        subtitle={t('onboarding.step', { step: stepIndex + 1, total: stepCount })}
        onBack={onBack}
        actions={
          <Button label={t('onboarding.finishLater')} variant="plain" size="compact" onPress={onDefer} />
        }
      />
      <View className="flex-row gap-1.5 px-4 pb-4">
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            className={clsx('h-1.5 flex-1 rounded-full', index <= stepIndex ? 'bg-primary' : 'bg-border')}
          />
        ))}
      </View>
    </View>
  );
}
