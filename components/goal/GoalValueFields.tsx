import type { Control } from 'react-hook-form';

import { MeasureField, MEASURE_KEYBOARD_PROPS } from '@/components/progress/MeasureField';
import { describeWeightUnit } from '@/components/sets/setText';
import { FormField } from '@/components/ui/fields/FormField';
import type { GoalDraft } from '@/domain/goal/draft';
import type { GoalSettings, GoalSubject } from '@/domain/goal/schema';
import type { GoalFormTexts } from '@/domain/input/goalForm';
import { DIMENSIONS } from '@/domain/progress/measures';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

interface GoalValueFieldsProps {
  control: Control<GoalFormTexts, unknown, GoalSettings>;
  subject: GoalSubject;
  draft: GoalDraft;
  targetError: string | undefined;
}

export function GoalValueFields({ control, subject, draft, targetError }: GoalValueFieldsProps) {
  const units = useMember(({ profile }) => profile.units);
  const move = useMember(({ catalog }) =>
    subject.kind === 'lift' ? catalog.moves.find(subject.moveId) : undefined,
  );
  const { kind } = subject;
  if (kind === 'workouts') {
    return (
      <FormField
        control={control}
        name="targetValue"
        inputMode="numeric"
        label={t('goal.form.workoutTarget')}
        hint={t('goal.form.workoutsHint', { count: draft.currentValue ?? 0 })}
        error={targetError}
      />
    );
  }

  const measure = kind === 'lift' ? 'weightKg' : kind;
  const unit = move ? describeWeightUnit(move, units) : DIMENSIONS[measure][units].symbol;
  const keyboardProps = kind === 'lift' ? ({ inputMode: 'decimal' } as const) : MEASURE_KEYBOARD_PROPS;
  const fieldProps = { control, measure, units, ...keyboardProps };
  return (
    <>
      <MeasureField
        {...fieldProps}
        name="currentValue"
        label={t(`goal.form.currentValue.${kind}`, { unit })}
        hint={kind === 'lift' ? undefined : t('goal.form.currentValueHint')}
      />
      {kind === 'weightKg' && (
        <FormField
          {...MEASURE_KEYBOARD_PROPS}
          control={control}
          name="heightCm"
          label={t('goal.form.height')}
          hint={t('goal.form.heightHint')}
        />
      )}
      <MeasureField
        {...fieldProps}
        name="targetValue"
        label={t('goal.form.target', { unit })}
        error={targetError}
      />
    </>
  );
}
