import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { getPhotoContext } from '@/components/photos/photoText';
import { EntryDateRow } from '@/components/progress/EntryDateRow';
import { EntryPhotos } from '@/components/progress/EntryPhotos';
import { MEASURE_KEYBOARD_PROPS, MeasureField } from '@/components/progress/MeasureField';
import { DiscardSheet } from '@/components/shell/DiscardSheet';
import { Button } from '@/components/ui/controls/Button';
import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/feedback/States';
import { FormField } from '@/components/ui/fields/FormField';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { findById } from '@/domain/collections';
import { getMeasureText } from '@/domain/input/measureText';
import { listProgressEntries } from '@/domain/progress/entries';
import { BODY_PRECISION, DIMENSIONS, MEASURES, type Measure } from '@/domain/progress/measures';
import { createProgressFormSchema, isBlankEntryForm } from '@/domain/progress/schema';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { usePhotoPicker } from '@/hooks/media/usePhotoPicker';
import { useMember } from '@/hooks/member/useMember';
import { useProgressEntryEditor } from '@/hooks/member/useProgressEntryEditor';
import { useLeaveGuard } from '@/hooks/navigation/useLeaveGuard';
import { useNavigateWhenFocused } from '@/hooks/navigation/useNavigateWhenFocused';
import { t } from '@/locales';

export default function EditEntryScreen() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const progress = useMember(({ member }) => member.progress);
  const today = useMember((state) => state.today);
  const units = useMember(({ profile }) => profile.units);
  const [entry] = useState(() => findById(listProgressEntries(progress), id));
  const editor = useProgressEntryEditor(entry);
  const picker = usePhotoPicker(editor.addPhoto);
  const navigateWhenFocused = useNavigateWhenFocused();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const getText = (measure: Measure) =>
    getMeasureText(entry?.[measure] ?? null, { measure, units, precision: BODY_PRECISION });
  const { control, handleSubmit, formState } = useSchemaForm(createProgressFormSchema(units, entry), {
    date: entry?.date ?? today,
    weightKg: getText('weightKg'),
    waistCm: getText('waistCm'),
    hipsCm: getText('hipsCm'),
    note: entry?.note ?? '',
  });
  const { field: dateField } = useController({ control, name: 'date' });
  const isEmpty = isBlankEntryForm(useWatch({ control })) && editor.photos.length === 0;
  // A save in progress cannot be discarded, so leaving during one asks nothing.
  const guard = useLeaveGuard(!formState.isSubmitting && (formState.isDirty || editor.hasPhotoChanges));

  function closeScreen(): void {
    guard.allowLeaving();
    navigateWhenFocused(router.back);
  }

  const submit = handleSubmit(async (values) => {
    picker.clearError();
    if (!isEmpty && (await editor.saveEntry(values))) closeScreen();
  });

  async function deleteEntry(): Promise<void> {
    if (await editor.removeEntry()) closeScreen();
  }

  const emptyMessage =
    formState.isSubmitted && isEmpty ? t('progress.emptyEntry', getPhotoContext()) : undefined;

  return (
    <Screen
      header={<ScreenHeader title={t(entry ? 'progress.editEntry' : 'progress.logEntry')} />}
      footer={
        <>
          <ErrorNotice message={picker.errorMessage ?? emptyMessage} />
          <Button
            label={t('common.save')}
            isDisabled={picker.isPicking}
            isLoading={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <EntryDateRow date={dateField.value} onChange={dateField.onChange} />
      {MEASURES.map((measure) => (
        <MeasureField
          key={measure}
          control={control}
          name={measure}
          units={units}
          measure={measure}
          {...MEASURE_KEYBOARD_PROPS}
          label={t('progress.fieldLabel', {
            name: t(`progress.measures.${measure}`),
            unit: DIMENSIONS[measure][units].symbol,
          })}
        />
      ))}
      <FormField control={control} name="note" multiline label={t('progress.note')} />
      <EntryPhotos photos={editor.photos} picker={picker} onRemove={editor.removePhoto} />
      {entry && (
        <Button
          variant="plain"
          label={t('progress.deleteEntry')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      {isConfirmingDelete && (
        <ConfirmSheet
          title={t('progress.deleteTitle')}
          message={t('progress.deleteMessage', getPhotoContext())}
          confirmLabel={t('progress.deleteConfirm')}
          onConfirm={deleteEntry}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
