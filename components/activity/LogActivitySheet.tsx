import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { listLoggableDates } from '@/domain/actions/dateRules';
import type { DateKey } from '@/domain/dates';
import { activityFormSchema } from '@/domain/input/activityForm';
import { useMember } from '@/hooks/useMember';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShowToast } from '@/hooks/useToasts';
import { t } from '@/locales';
import { formatRelativeDate } from '@/locales/format';

export function LogActivitySheet({ initialDate, onClose }: { initialDate: DateKey; onClose: () => void }) {
  const { summary, today, dispatch } = useMember();
  const showToast = useShowToast();
  const [date, setDate] = useState(initialDate);
  // One id per form, so that a double tap on Save makes one log.
  const [logId] = useState(randomUUID);
  const { control, handleSubmit, setValue, formState } = useSchemaForm(activityFormSchema, {
    title: t('activity.kinds.walk'),
    minutes: '30',
  });
  const typedTitle = useWatch({ control, name: 'title' });

  const submit = handleSubmit(async (values) => {
    if (!(await dispatch({ type: 'logActivity', date, logId, startedAt: null, ...values }))) return;
    onClose();
    showToast({ kind: 'success', title: t('activity.saved', values) });
  });

  return (
    <Sheet
      title={t('activity.log')}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <FormField control={control} name="title" label={t('activity.kind')} selectTextOnFocus />
      <ChipGroup
        isLabelHidden
        label={t('activity.suggestions')}
        options={Object.values(t('activity.kinds', { returnObjects: true }))}
        selection={typedTitle}
        getLabel={String}
        onPress={(title) => setValue('title', title, { shouldValidate: true })}
      />
      <FormField
        control={control}
        name="minutes"
        label={t('activity.minutes')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <ChipGroup
        label={t('activity.day')}
        options={listLoggableDates(summary, today).reverse()}
        selection={date}
        getLabel={(option) => formatRelativeDate(option, today)}
        onPress={setDate}
      />
    </Sheet>
  );
}
