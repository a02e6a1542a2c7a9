import { router } from 'expo-router';
import { useState } from 'react';

import { LifestyleFields } from '@/components/onboarding/LifestyleFields';
import { RoutineStepFields } from '@/components/onboarding/RoutineStepFields';
import { StepHeader } from '@/components/onboarding/StepHeader';
import { GoalFields, LevelFields } from '@/components/profile/ProfileFields';
import { Button } from '@/components/ui/controls/Button';
import { FieldError, TextField } from '@/components/ui/fields/TextField';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { Screen } from '@/components/ui/layout/Screen';
import { onboardingAnswersSchema } from '@/domain/member/profile';
import { publicNameSchema } from '@/domain/moderation/publicName';
import { useDeviceUnits } from '@/hooks/account/useDeviceUnits';
import { useOnboardingDraft } from '@/hooks/account/useOnboardingDraft';
import { useHardwareBack } from '@/hooks/navigation/useHardwareBack';
import { t, translateValidation } from '@/locales';
import { dispatchAction } from '@/stores/member.store';

const STEPS = [
  {
    key: 'goals',
    Fields: GoalFields,
    schema: onboardingAnswersSchema
      .pick({ displayName: true, goals: true })
      .extend({ displayName: publicNameSchema }),
  },
  { key: 'level', Fields: LevelFields, schema: onboardingAnswersSchema.pick({ level: true }) },
  {
    key: 'routine',
    Fields: RoutineStepFields,
    schema: onboardingAnswersSchema.pick({ places: true, trainingDays: true }),
  },
  { key: 'lifestyle', Fields: LifestyleFields, schema: onboardingAnswersSchema },
] as const;

export default function OnboardingScreen() {
  const { stepIndex, answers, isLoaded, hasAccountName, updateDraft, updateAnswers } = useOnboardingDraft();
  const deviceUnits = useDeviceUnits();
  const [submittedStepIndex, setSubmittedStepIndex] = useState<number>();
  const { key, Fields, schema } = STEPS[stepIndex] ?? STEPS[0];
  const errorKey = schema.strip().safeParse(answers).error?.issues[0]?.message;

  function handleContinue(): void {
    setSubmittedStepIndex(stepIndex);
    if (errorKey) return;
    if (stepIndex < STEPS.length - 1) updateDraft({ stepIndex: stepIndex + 1 });
    else
      void dispatchAction({
        type: 'completeOnboarding',
        answers: onboardingAnswersSchema.parse(answers),
        deviceUnits,
      });
  }

  function handleDefer(): void {
    updateDraft({ isDeferred: true });
    router.replace('/start');
  }

  const handleBack = () => (stepIndex > 0 ? updateDraft({ stepIndex: stepIndex - 1 }) : handleDefer());
  useHardwareBack(handleBack);

  if (!isLoaded) return null;
  return (
    <Screen
      key={key}
      header={
        <StepHeader
          stepIndex={stepIndex}
          stepCount={STEPS.length}
          onBack={handleBack}
          onDefer={handleDefer}
        />
      }
      footer={
        <>
          {submittedStepIndex === stepIndex && <FieldError message={translateValidation(errorKey)} />}
          <Button
            label={t(key === 'lifestyle' ? 'onboarding.finish' : 'common.continue')}
            onPress={handleContinue}
          />
        </>
      }
    >
      <PageIntro title={t(`onboarding.steps.${key}.title`)} message={t(`onboarding.steps.${key}.message`)} />
      {key === 'goals' && !hasAccountName && (
        <TextField
          label={t('auth.name')}
          value={answers.displayName}
          onChangeText={(displayName) => updateAnswers({ displayName })}
        />
      )}
      <Fields answers={answers} onChange={updateAnswers} />
    </Screen>
  );
}
