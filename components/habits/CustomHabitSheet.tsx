import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { FormField } from '@/components/ui/fields/FormField';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { customHabitSchema } from '@/domain/habits/plan';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { t } from '@/locales';

interface CustomHabitSheetProps {
  onAdopt: (habitId: string, customTitle: string) => Promise<void>;
  onClose: () => void;
}

export function CustomHabitSheet({ onAdopt, onClose }: CustomHabitSheetProps) {
  const [habitId] = useState(randomUUID);
  const { control, handleSubmit, formState } = useSchemaForm(customHabitSchema, { title: '' });
  const submit = handleSubmit(({ title }) => onAdopt(habitId, title));

  return (
    <Sheet
      title={t('habits.writeOwn')}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <FormField
        control={control}
        name="title"
        label={t('habits.name')}
        hint={t('habits.nameHint')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
