import type { FieldValues } from 'react-hook-form';

import { FormField, type FormFieldProps } from '@/components/ui/fields/FormField';
import { t } from '@/locales';

export function EmailField<Input extends FieldValues, Output>(
  props: Omit<FormFieldProps<Input, Output>, 'label'>,
) {
  return (
    <FormField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      {...props}
    />
  );
}
