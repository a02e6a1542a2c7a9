import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { t } from '@/locales';

import { FormField, type FormFieldProps } from './FormField';
import { IconButton } from '../controls/IconButton';

export function PasswordField<Input extends FieldValues, Output>(
  props: Omit<FormFieldProps<Input, Output>, 'label'>,
) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      label={t('auth.password')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          color="muted"
          label={t(isVisible ? 'auth.hideTyping' : 'auth.showTyping')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
