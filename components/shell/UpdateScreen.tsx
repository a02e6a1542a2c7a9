import Download from 'lucide-react-native/icons/download';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { IconSquare } from '@/components/ui/display/Icon';
import { ErrorNotice } from '@/components/ui/feedback/States';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { Screen } from '@/components/ui/layout/Screen';
import { useUpdateControls } from '@/hooks/device/useUpdatePrompt';
import { t } from '@/locales';

import { AppFrame } from './AppFrame';

/** Replaces every other screen when data is in a format that is newer than the app's. */
export function UpdateScreen() {
  const { canPostpone, hasFailed, openUpdate, postponeUpdate } = useUpdateControls();
  return (
    <AppFrame>
      <Screen
        footer={
          <>
            <ErrorNotice message={hasFailed ? t('update.storeFailed') : undefined} />
            <Button label={t('update.action')} onPress={openUpdate} />
            {canPostpone && <Button variant="plain" label={t('update.postpone')} onPress={postponeUpdate} />}
          </>
        }
      >
        <View className="grow justify-center gap-4">
          <IconSquare icon={Download} accent="primary" size={64} />
          <PageIntro
            title={t('update.title')}
            message={t(canPostpone ? 'update.serverMessage' : 'update.deviceMessage')}
          />
        </View>
      </Screen>
    </AppFrame>
  );
}
