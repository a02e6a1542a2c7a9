import { router } from 'expo-router';
import isEqual from 'fast-deep-equal/es6';
import { useState } from 'react';

import { OwnedWeightsField } from '@/components/progression/OwnedWeightsField';
import { DiscardSheet } from '@/components/shell/DiscardSheet';
import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { FieldError } from '@/components/ui/fields/TextField';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { listOwnedWeightEquipment, ownedWeightsSchema } from '@/domain/progression/ownedWeights';
import { useMember } from '@/hooks/member/useMember';
import { useLeaveGuard } from '@/hooks/navigation/useLeaveGuard';
import { useNavigateWhenFocused } from '@/hooks/navigation/useNavigateWhenFocused';
import { t, translateValidation } from '@/locales';

export default function OwnedWeightsScreen() {
  const profile = useMember((state) => state.profile);
  const dispatch = useMember((state) => state.dispatch);
  const navigateWhenFocused = useNavigateWhenFocused();
  const [ownedWeightsKg, setOwnedWeightsKg] = useState(profile.ownedWeightsKg);
  const guard = useLeaveGuard(!isEqual(ownedWeightsKg, profile.ownedWeightsKg));
  const errorMessage = translateValidation(
    ownedWeightsSchema.safeParse(ownedWeightsKg).error?.issues[0]?.message,
  );

  async function saveWeights(): Promise<void> {
    if (!(await dispatch({ type: 'updateProfile', changes: { ownedWeightsKg } }))) return;
    guard.allowLeaving();
    navigateWhenFocused(router.back);
  }

  return (
    <Screen
      header={<ScreenHeader title={t('progression.owned.title')} />}
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button label={t('common.save')} isDisabled={errorMessage !== undefined} onPress={saveWeights} />
        </>
      }
    >
      <Text color="muted">{t('progression.owned.help')}</Text>
      {listOwnedWeightEquipment(profile).map((equipment) => (
        <OwnedWeightsField
          key={equipment}
          equipment={equipment}
          units={profile.units}
          weightsKg={ownedWeightsKg[equipment]}
          onChange={(weightsKg) => setOwnedWeightsKg({ ...ownedWeightsKg, [equipment]: weightsKg })}
        />
      ))}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
