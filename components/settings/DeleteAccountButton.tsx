import { router } from 'expo-router';

import { Button } from '@/components/ui/controls/Button';
import { t } from '@/locales';

export function DeleteAccountButton() {
  return (
    <Button
      variant="plain"
      label={t('settings.deletion.title')}
      onPress={() => router.push('/delete-account')}
    />
  );
}
