import { ReminderSettings } from '@/components/settings/ReminderSettings';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { t } from '@/locales';

export default function SettingsScreen() {
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ReminderSettings />
      <SignOutButton />
    </Screen>
  );
}
