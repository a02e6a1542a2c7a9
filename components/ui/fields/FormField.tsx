import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { translateValidation } from '@/locales';

import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

/** A text field bound to a form, with its schema's message beside it. */
export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Input, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={translateValidation(fieldState.error?.message) ?? props.error}
    />
  );
}
