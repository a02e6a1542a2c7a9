import { useWatch, type FieldValues } from 'react-hook-form';

import { Text } from '@/components/ui/display/Text';
import { FormField, type FormFieldProps } from '@/components/ui/fields/FormField';
import { hasTypedUnit } from '@/domain/input/numbers';
import { DIMENSIONS, type Measure, type Units } from '@/domain/progress/measures';

type MeasureFieldProps<Input extends FieldValues, Output> = FormFieldProps<Input, Output> & {
  name: Measure;
  units: Units;
};

/** A weight or length field that shows its unit beside the number, unless she has typed a unit. */
export function MeasureField<Input extends FieldValues, Output>({
  units,
  ...props
}: MeasureFieldProps<Input, Output>) {
  const measure: Measure = props.name;
  const text = useWatch({ control: props.control, name: props.name });
  // `label` already gives screen readers the unit.
  const unitSuffix = (
    <Text aria-hidden color="muted" className="pr-3">
      {DIMENSIONS[measure][units].symbol}
    </Text>
  );
  return <FormField {...props} trailing={hasTypedUnit(text) ? null : unitSuffix} />;
}
