import { router } from 'expo-router';
import isEqual from 'fast-deep-equal';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import { useState } from 'react';
import { View } from 'react-native';

import { describeLimits } from '@/components/profile/limitsText';
import { MinutesField } from '@/components/profile/ProfileFields';
import { WeekdayList } from '@/components/profile/TrainingDayFields';
import { ReplacementSheet } from '@/components/program/ReplacementSheet';
import { DiscardSheet } from '@/components/shell/DiscardSheet';
import { Button } from '@/components/ui/controls/Button';
import { ChipGroup } from '@/components/ui/controls/Chip';
import { Text } from '@/components/ui/display/Text';
import { Notice } from '@/components/ui/feedback/Notice';
import { FieldError } from '@/components/ui/fields/TextField';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { LEVELS } from '@/domain/catalog/vocabulary';
import { previewReplacement } from '@/domain/schedule/reassignment';
import {
  TRAINING_FIELDS,
  trainingSettingsSchema,
  type TrainingSettings,
} from '@/domain/staff/trainingSettings';
import { useAsyncTask } from '@/hooks/data/useAsyncTask';
import { useMember } from '@/hooks/member/useMember';
import { useResolvedProfile } from '@/hooks/member/useResolvedProfile';
import { useLeaveGuard } from '@/hooks/navigation/useLeaveGuard';
import { useNavigateWhenFocused } from '@/hooks/navigation/useNavigateWhenFocused';
import { t, translateValidation } from '@/locales';
import { showToast } from '@/stores/toast.store';

import { StageSummary } from './StageSummary';

/** An unchanged field is not sent, since it would overwrite a change that is still in the member's outbox. */
function pickChangedSettings(input: TrainingSettings, current: TrainingSettings): TrainingSettings {
  const fields = TRAINING_FIELDS.filter((field) => field in input && !isEqual(input[field], current[field]));
  return Object.fromEntries(fields.map((field) => [field, input[field]]));
}

export function TrainingForm() {
  const summary = useMember((state) => state.summary);
  const profile = useResolvedProfile();
  const catalog = useMember((state) => state.catalog);
  const dispatch = useMember((state) => state.dispatch);
  const navigateWhenFocused = useNavigateWhenFocused();
  const [input, setInput] = useState<TrainingSettings>({});
  const [isConfirming, setIsConfirming] = useState(false);

  const settings = pickChangedSettings(input, profile);
  const hasChanges = Object.keys(settings).length > 0;
  const guard = useLeaveGuard(hasChanges);
  const answers = { ...profile, ...settings };
  const replacement = previewReplacement(summary, settings, catalog);
  const errorMessage = translateValidation(
    trainingSettingsSchema.safeParse(settings).error?.issues[0]?.message,
  );

  const saveTask = useAsyncTask(async (choice: { keepsProgram: boolean }) => {
    if (!(await dispatch({ type: 'adjustTraining', settings, ...choice }))) return;
    showToast({ kind: 'success', title: t('staffEdits.form.saved') });
    guard.allowLeaving();
    navigateWhenFocused(router.back);
  });

  function handleChange(changes: TrainingSettings): void {
    setInput({ ...settings, ...changes });
  }

  function handleSave(): void {
    if (replacement) setIsConfirming(true);
    else void saveTask.run({ keepsProgram: true });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('staffEdits.form.title')} subtitle={profile.displayName} />}
      footer={
        <>
          <FieldError message={errorMessage} />
          {!errorMessage && (
            <Text variant="small" color="muted">
              {t('staffEdits.form.help')}
            </Text>
          )}
          <Button
            label={t('common.save')}
            isDisabled={!hasChanges || errorMessage !== undefined}
            isLoading={saveTask.isRunning}
            onPress={handleSave}
          />
        </>
      }
    >
      <StageSummary />
      {profile.limits.length > 0 && (
        <Notice
          icon={PersonStanding}
          accent="streak"
          message={t('staffEdits.form.limits', { limits: describeLimits(profile).toLowerCase() })}
        />
      )}
      <ChipGroup
        label={t('onboarding.level')}
        options={LEVELS}
        selection={answers.level}
        getLabel={(level) => t(`terms.level.${level}`)}
        onPress={(level) => handleChange({ level })}
      />
      <MinutesField answers={answers} onChange={handleChange} />
      <View role="group" aria-label={t('staffEdits.form.days')} className="gap-2">
        <Text variant="label">{t('staffEdits.form.days')}</Text>
        <WeekdayList answers={answers} onChange={handleChange} />
      </View>
      {isConfirming && replacement && (
        <ReplacementSheet
          replacement={replacement}
          onSave={saveTask.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
