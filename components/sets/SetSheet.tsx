import { MeasureField } from '@/components/progress/MeasureField';
import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { FormField } from '@/components/ui/fields/FormField';
import { TEXT_STYLES } from '@/constants/typography';
import type { Move } from '@/domain/catalog/schema';
import type { SetMeasure } from '@/domain/catalog/vocabulary';
import { createSetFormSchema, getSetFormTexts } from '@/domain/input/setForm';
import { listOwnedWeightsKg } from '@/domain/progression/ownedWeights';
import { stepSet, type SetStep } from '@/domain/sets/setSteps';
import type { LoggedSet } from '@/domain/sets/types';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { SetSteppers } from './SetSteppers';
import { describeWeightUnit } from './setText';

const { fontFamily, fontSize } = TEXT_STYLES.title;
const INPUT_STYLE = { fontFamily, fontSize, textAlign: 'center' } as const;

interface SetSheetProps {
  move: Move;
  measure: SetMeasure;
  setNumber: number;
  initialSet: LoggedSet;
  onSave: (set: LoggedSet) => void;
  onRemove?: () => void;
  onClose: () => void;
}

/** Edits one set, by stepper or by keyboard. */
export function SetSheet({ move, measure, setNumber, initialSet, onSave, onRemove, onClose }: SetSheetProps) {
  const profile = useMember((state) => state.profile);
  const { units } = profile;
  const loadKind = move.progression?.loadKind;
  const ownedWeightsKg = loadKind ? listOwnedWeightsKg(profile.ownedWeightsKg, loadKind) : [];
  const schema = createSetFormSchema({ initialSet, measure, units, loadKind, ownedWeightsKg });
  const { control, handleSubmit, getValues, setValue, formState } = useSchemaForm(
    schema,
    getSetFormTexts(initialSet, units),
  );

  // A step from invalid text starts at the initial value.
  function applyStep(step: SetStep): void {
    const { field } = step;
    const value = schema.shape[field].safeParse(getValues(field)).data ?? initialSet[field];
    const steppedSet = stepSet({ ...initialSet, [field]: value }, step, { move, measure, profile });
    setValue(field, getSetFormTexts(steppedSet, units)[field], { shouldDirty: true, shouldValidate: true });
  }

  const submit = handleSubmit((set) => onSave(set));
  const fieldProps = {
    control,
    style: INPUT_STYLE,
    selectTextOnFocus: true,
    onSubmitEditing: () => submit(),
  };

  return (
    <Sheet
      title={move.name}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <Text variant="strong" color="muted">
        {t('sets.number', { number: setNumber })}
      </Text>
      <SetSteppers
        measure={measure}
        onStep={applyStep}
        amountContent={
          <FormField
            {...fieldProps}
            name="amount"
            inputMode="numeric"
            label={t(`sets.amountLabel.${measure}`)}
          />
        }
        weightContent={
          initialSet.weightKg !== null && (
            <MeasureField
              {...fieldProps}
              name="weightKg"
              measure="weightKg"
              units={units}
              inputMode="decimal"
              label={t('sets.weightLabel', { unit: describeWeightUnit(move, units) })}
            />
          )
        }
      />
      {onRemove && <Button variant="plain" size="compact" label={t('sets.remove')} onPress={onRemove} />}
    </Sheet>
  );
}
