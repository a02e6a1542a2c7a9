import { router } from 'expo-router';
import { useImperativeHandle } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Pressable } from '@/components/ui/controls/Pressable';
import { CheckMark } from '@/components/ui/display/CheckMark';
import { Text } from '@/components/ui/display/Text';
import type { FormFieldProps } from '@/components/ui/fields/FormField';
import { FieldError } from '@/components/ui/fields/TextField';
import { t, translateValidation } from '@/locales';

import { listLegalDocuments } from './legalDocuments';
import { openAddress } from './openAddress';

/** The consent checkbox of a form, with links to what she consents to. */
export function ConsentField<Input extends FieldValues, Output>({
  control,
  name,
}: Pick<FormFieldProps<Input, Output>, 'control' | 'name'>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  // The form focuses its first invalid field. This one takes no text, and the keyboard can cover it.
  useImperativeHandle(ref, () => ({ focus: () => Keyboard.dismiss() }));

  return (
    <View className="gap-1.5">
      <FieldError message={translateValidation(fieldState.error?.message)} />
      <Pressable
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        className="min-h-11 flex-row gap-3 active:opacity-70"
      >
        <CheckMark isChecked={value} accent="primary" />
        <Text variant="small" className="flex-1">
          {t('privacy.consent.statement')}
        </Text>
      </Pressable>
      <View className="-mx-3 flex-row flex-wrap">
        <Button
          variant="plain"
          size="compact"
          label={t('privacy.title')}
          onPress={() => router.push('/your-data')}
        />
        {listLegalDocuments().map(({ title, url }) => (
          <Button key={title} variant="plain" size="compact" label={title} onPress={() => openAddress(url)} />
        ))}
      </View>
    </View>
  );
}
