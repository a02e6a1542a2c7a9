import type { ReactNode } from 'react';

import { Stepper } from '@/components/ui/controls/Stepper';
import type { SetMeasure } from '@/domain/catalog/vocabulary';
import type { SetStep } from '@/domain/sets/setSteps';
import { t } from '@/locales';

interface SetSteppersProps {
  measure: SetMeasure;
  amountContent: ReactNode;
  /** Falsy for a move with no weight. */
  weightContent: ReactNode;
  onStep: (step: SetStep) => void;
}

export function SetSteppers({ measure, amountContent, weightContent, onStep }: SetSteppersProps) {
  return (
    <>
      <Stepper
        decreaseLabel={t(`sets.decrease.${measure}`)}
        increaseLabel={t(`sets.increase.${measure}`)}
        onStep={(direction) => onStep({ field: 'amount', direction })}
      >
        {amountContent}
      </Stepper>
      {weightContent ? (
        <Stepper
          decreaseLabel={t('sets.decrease.weight')}
          increaseLabel={t('sets.increase.weight')}
          onStep={(direction) => onStep({ field: 'weightKg', direction })}
        >
          {weightContent}
        </Stepper>
      ) : null}
    </>
  );
}
