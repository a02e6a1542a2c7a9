import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ReplacementSheet } from '@/components/program/ReplacementSheet';
import { PLAN_TOPICS } from '@/components/settings/planTopics';
import { DiscardSheet } from '@/components/shell/DiscardSheet';
import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { NotFoundScreen } from '@/components/ui/feedback/States';
import { FieldError } from '@/components/ui/fields/TextField';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { findById } from '@/domain/collections';
import type { ResolvedAnswers } from '@/domain/member/defaultAnswers';
import { onboardingAnswersSchema } from '@/domain/member/profile';
import { GENTLE_PROGRAM_ID } from '@/domain/pregnancy/gentlePlan';
import { previewReplacement } from '@/domain/schedule/reassignment';
import { useMember } from '@/hooks/member/useMember';
import { useResolvedProfile } from '@/hooks/member/useResolvedProfile';
import { useLeaveGuard } from '@/hooks/navigation/useLeaveGuard';
import { useNavigateWhenFocused } from '@/hooks/navigation/useNavigateWhenFocused';
import { t, translateValidation } from '@/locales';

export default function PlanSettingsScreen() {
  const topic = findById(PLAN_TOPICS, useLocalSearchParams<{ topic: string }>().topic);
  const summary = useMember((state) => state.summary);
  const profile = useResolvedProfile();
  const catalog = useMember((state) => state.catalog);
  const dispatch = useMember((state) => state.dispatch);
  const navigateWhenFocused = useNavigateWhenFocused();
  const [changes, setChanges] = useState<Partial<ResolvedAnswers>>({});
  const [isConfirming, setIsConfirming] = useState(false);
  const guard = useLeaveGuard(Object.keys(changes).length > 0);
  if (!topic) return <NotFoundScreen />;

  const replacement = previewReplacement(summary, changes, catalog);
  const errorMessage = translateValidation(
    onboardingAnswersSchema.partial().safeParse(changes).error?.issues[0]?.message,
  );

  async function saveChanges(choice: { keepsProgram: boolean }): Promise<void> {
    if (!(await dispatch({ type: 'updateProfile', changes, ...choice }))) return;
    guard.allowLeaving();
    navigateWhenFocused(router.back);
  }

  function handleSave(): void {
    // Leaving a pregnancy plan asks no question.
    if (replacement && replacement.program.id !== GENTLE_PROGRAM_ID) setIsConfirming(true);
    else void saveChanges({ keepsProgram: true });
  }

  return (
    <Screen
      header={<ScreenHeader title={t(`settings.topics.${topic.id}`)} />}
      footer={
        <>
          <FieldError message={errorMessage} />
          {!errorMessage && (
            <Text variant="small" color="muted">
              {t('settings.planHelp')}
            </Text>
          )}
          <Button label={t('common.save')} isDisabled={errorMessage !== undefined} onPress={handleSave} />
        </>
      }
    >
      <topic.Fields
        answers={{ ...profile, ...changes }}
        onChange={(newChanges) => setChanges({ ...changes, ...newChanges })}
      />
      {isConfirming && replacement && (
        <ReplacementSheet
          replacement={replacement}
          onSave={saveChanges}
          onClose={() => setIsConfirming(false)}
        />
      )}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
