import { useWatch, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import { Text } from '@/components/ui/display/Text';
import { FormField, type FormFieldProps } from '@/components/ui/fields/FormField';
import { hasTypedUnit } from '@/domain/input/numbers';
import { DIMENSIONS, type Measure, type Units } from '@/domain/progress/measures';

/** These keyboards open on digits. The decimal pad lacks the space, slash and letters of `32 1/2` and `10 st 4`. */
export const MEASURE_KEYBOARD_PROPS = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' } as const),
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

type MeasureFieldProps<Input extends FieldValues, Output> = FormFieldProps<Input, Output> & {
  measure: Measure;
  units: Units;
};

/** A weight or length field that shows its unit beside the number, unless she has typed a unit. */
export function MeasureField<Input extends FieldValues, Output>({
  measure,
  units,
  ...props
}: MeasureFieldProps<Input, Output>) {
  const text = useWatch({ control: props.control, name: props.name });
  // `label` already gives screen readers the unit.
  const unitSuffix = (
    <Text aria-hidden color="muted" className="pr-3">
      {DIMENSIONS[measure][units].symbol}
    </Text>
  );
  return <FormField {...props} trailing={hasTypedUnit(text) ? null : unitSuffix} />;
}
