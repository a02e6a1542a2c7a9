import { router } from 'expo-router';
import Flower2 from 'lucide-react-native/icons/flower-2';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import { Notice } from '@/components/ui/feedback/Notice';
import { listStagePrompts, type StagePrompt } from '@/domain/pregnancy/prompts';
import { getRecoveryTimings } from '@/domain/pregnancy/stage';
import { useDayProfile } from '@/hooks/member/useDayProfile';
import { t } from '@/locales';
import { updateOwnProfile } from '@/stores/memberState.store';

import { describeStage } from './stageText';

/** Today's stage of her pregnancy or recovery, what her plan does in it, and the step that moves it on. */
export function StageNotice() {
  const profile = useDayProfile();
  const [isConfirmingCheck, setIsConfirmingCheck] = useState(false);
  const { stage, pregnancyStatus, dueDate } = profile;
  if (!stage || stage.kind === 'gentlePlan') return null;

  const promptHandlers: Record<StagePrompt, () => void> = {
    recordBirth: () => router.push('/program/birth'),
    recordCheck: () => setIsConfirmingCheck(true),
    addBirthDate: () => router.push('/settings/pregnancy'),
    addDueDate: () => router.push('/settings/pregnancy'),
    chooseProgram: () => router.push('/program/choose'),
  };
  const message =
    pregnancyStatus === 'pregnant' && dueDate === null
      ? t('pregnancy.noDueDateAdvice')
      : t(`pregnancy.advice.${stage.kind}`, getRecoveryTimings(profile));

  return (
    <>
      <Notice
        icon={Flower2}
        accent="calm"
        title={describeStage(stage, profile)}
        message={message}
        actions={listStagePrompts(profile).map((prompt) => ({
          label: t(`pregnancy.prompts.${prompt}`),
          onPress: promptHandlers[prompt],
        }))}
      />
      {isConfirmingCheck && (
        <ConfirmSheet
          title={t('pregnancy.check.title')}
          message={t('pregnancy.check.message')}
          confirmLabel={t('pregnancy.check.confirm')}
          cancelLabel={t('pregnancy.check.cancel')}
          onConfirm={() => updateOwnProfile({ hasHadPostnatalCheck: true })}
          onClose={() => setIsConfirmingCheck(false)}
        />
      )}
    </>
  );
}
