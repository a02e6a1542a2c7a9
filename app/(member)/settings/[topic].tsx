import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { PLAN_TOPICS } from '@/components/settings/planTopics';
import { DiscardSheet } from '@/components/shell/DiscardSheet';
import { Button } from '@/components/ui/Button';
import { goBack, Screen, ScreenHeader } from '@/components/ui/Screen';
import { NotFoundScreen } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { findById } from '@/domain/collections';
import { onboardingAnswersSchema, type OnboardingAnswers } from '@/domain/member/profile';
import { findReplacementProgram } from '@/domain/schedule/reassignment';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMember } from '@/hooks/useMember';
import { t, translateValidation } from '@/locales';

export default function PlanSettingsScreen() {
  const topic = findById(PLAN_TOPICS, useLocalSearchParams<{ topic: string }>().topic);
  const { summary, profile, catalog, updateProfile } = useMember();
  const [changes, setChanges] = useState<Partial<OnboardingAnswers>>({});
  const guard = useLeaveGuard(Object.keys(changes).length > 0);
  if (!topic) return <NotFoundScreen />;

  const newProfile = { ...profile, ...changes };
  const newProgram = findReplacementProgram(profile, { ...summary, profile: newProfile }, catalog);
  const errorMessage = translateValidation(
    onboardingAnswersSchema.partial().safeParse(changes).error?.issues[0]?.message,
  );

  async function saveChanges(): Promise<void> {
    if (!(await updateProfile(changes))) return;
    guard.allowLeaving();
    goBack();
  }

  return (
    <Screen
      header={<ScreenHeader title={t(`settings.topics.${topic.id}`)} />}
      footer={
        <>
          <FieldError message={errorMessage} />
          {!errorMessage && (
            <Text variant="small" color="muted">
              {newProgram ? t('settings.newProgram', { title: newProgram.title }) : t('settings.planHelp')}
            </Text>
          )}
          <Button label={t('common.save')} isDisabled={errorMessage !== undefined} onPress={saveChanges} />
        </>
      }
    >
      <topic.Fields
        answers={newProfile}
        onChange={(newChanges) => setChanges({ ...changes, ...newChanges })}
      />
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
