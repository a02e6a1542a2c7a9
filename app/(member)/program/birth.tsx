import { router } from 'expo-router';
import { useState } from 'react';

import { BirthFields, type BirthAnswers } from '@/components/pregnancy/BirthFields';
import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { useMember } from '@/hooks/member/useMember';
import { useNavigateWhenFocused } from '@/hooks/navigation/useNavigateWhenFocused';
import { t } from '@/locales';
import { updateOwnProfile } from '@/stores/memberState.store';

export default function BirthScreen() {
  const today = useMember((state) => state.today);
  const navigateWhenFocused = useNavigateWhenFocused();
  const [answers, setAnswers] = useState<BirthAnswers>({ birthDate: today, hadCaesarean: null });

  async function saveBirth(): Promise<void> {
    if (await updateOwnProfile({ pregnancyStatus: 'postnatal', ...answers }))
      navigateWhenFocused(router.back);
  }

  return (
    <Screen
      header={<ScreenHeader title={t('pregnancy.birth.title')} />}
      footer={<Button label={t('pregnancy.birth.save')} onPress={saveBirth} />}
    >
      <Text color="muted">{t('pregnancy.birth.message')}</Text>
      <BirthFields
        answers={answers}
        today={today}
        onChange={(changes) => setAnswers({ ...answers, ...changes })}
      />
      <Text variant="small" color="muted">
        {t('pregnancy.birthHelp')}
      </Text>
    </Screen>
  );
}
