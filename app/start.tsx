import { Redirect } from 'expo-router';
import Sprout from 'lucide-react-native/icons/sprout';
import { View } from 'react-native';

import { DeleteAccountButton } from '@/components/settings/DeleteAccountButton';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { WaitingState } from '@/components/shell/WaitingState';
import { EmptyState } from '@/components/ui/feedback/States';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { Screen } from '@/components/ui/layout/Screen';
import { useCanOnboard } from '@/hooks/account/useCanOnboard';
import { useOnboardingDraft } from '@/hooks/account/useOnboardingDraft';
import { t } from '@/locales';

/** Today for a signed-in user with no program, or whose program has not arrived yet. */
export default function StartScreen() {
  const { isLoaded, isDeferred, updateDraft } = useOnboardingDraft();
  const canOnboard = useCanOnboard() && isLoaded;

  if (canOnboard && !isDeferred) return <Redirect href="/onboarding" />;
  return (
    <Screen>
      <View className="pt-4">
        <PageIntro title={t('common.tabs.today')} />
      </View>
      <View className="grow justify-center">
        {canOnboard ? (
          <EmptyState
            icon={Sprout}
            title={t('onboarding.promptTitle')}
            message={t('onboarding.promptMessage')}
            action={{
              label: t('onboarding.promptAction'),
              variant: 'filled',
              onPress: () => updateDraft({ isDeferred: false }),
            }}
          />
        ) : (
          <WaitingState />
        )}
      </View>
      <SignOutButton />
      {canOnboard && <DeleteAccountButton />}
    </Screen>
  );
}
