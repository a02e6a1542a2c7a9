import { useController } from 'react-hook-form';

import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { FormField } from '@/components/ui/fields/FormField';
import { findDuplicateHabit } from '@/domain/habits/memberHabits';
import {
  DEFAULT_HABIT_SETTINGS,
  habitSettingsSchema,
  suggestCountGoal,
  type HabitSettings,
} from '@/domain/habits/settings';
import { isToggledOn } from '@/domain/member/toggles';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useMember } from '@/hooks/member/useMember';
import { t, translateValidation } from '@/locales';

import { HabitGoalField, HabitReminderField, HabitScheduleField } from './HabitFields';

interface HabitFormSheetProps {
  habitId: string;
  /** Undefined for a new habit. */
  savedSettings?: HabitSettings;
  onSubmit: (settings: HabitSettings) => Promise<void>;
  onClose: () => void;
}

export function HabitFormSheet({ habitId, savedSettings, onSubmit, onClose }: HabitFormSheetProps) {
  const summary = useMember((state) => state.summary);
  const catalog = useMember((state) => state.catalog);
  const today = useMember((state) => state.today);
  const { control, formState, getFieldState, getValues, handleSubmit, setError } = useSchemaForm(
    habitSettingsSchema,
    savedSettings ?? { ...DEFAULT_HABIT_SETTINGS, title: '' },
  );
  const { field: goalField } = useController({ control, name: 'goal' });
  const { field: scheduleField } = useController({ control, name: 'schedule' });
  const { field: reminderField } = useController({ control, name: 'reminderTime' });
  const getErrorMessage = (name: 'goal.unit' | 'schedule.weekdays') =>
    translateValidation(getFieldState(name, formState).error?.message);
  const getInitialCountGoal = () =>
    savedSettings?.goal.kind === 'count' ? savedSettings.goal : suggestCountGoal(getValues('title'));

  const submit = handleSubmit(async (settings) => {
    const { title } = settings;
    const duplicate =
      title !== savedSettings?.title && findDuplicateHabit(summary, { id: habitId, title }, catalog);
    if (duplicate) {
      const message = isToggledOn(duplicate.events, today) ? 'habitDuplicate' : 'habitDuplicateDropped';
      setError('title', { message }, { shouldFocus: true });
      return;
    }
    await onSubmit(settings);
  });

  return (
    <Sheet
      title={t(savedSettings ? 'habits.edit' : 'habits.writeOwn')}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <FormField
        control={control}
        name="title"
        label={t('habits.name')}
        placeholder={t(`habits.form.nameExample.${goalField.value.kind}`)}
        autoFocus={!savedSettings}
        returnKeyType="done"
      />
      <HabitGoalField
        value={goalField.value}
        errorMessage={getErrorMessage('goal.unit')}
        // react-hook-form treats any object with a `target` property as an event, and a count goal has one.
        onChange={(goal) => goalField.onChange({ target: { value: goal } })}
        getInitialCountGoal={getInitialCountGoal}
      />
      <HabitScheduleField
        value={scheduleField.value}
        errorMessage={getErrorMessage('schedule.weekdays')}
        onChange={scheduleField.onChange}
      />
      <HabitReminderField value={reminderField.value} onChange={reminderField.onChange} />
      {savedSettings && (
        <Text variant="small" color="muted">
          {t('habits.form.appliesFromToday')}
        </Text>
      )}
    </Sheet>
  );
}
