import ShieldOff from 'lucide-react-native/icons/shield-off';
import { Linking, Platform } from 'react-native';

import { Notice } from '@/components/ui/feedback/Notice';
import { t } from '@/locales';

export function PermissionNotice({ message }: { message: string }) {
  const actions =
    Platform.OS === 'web'
      ? []
      : [{ label: t('reminders.openSettings'), onPress: () => Linking.openSettings() }];
  return <Notice isAlert icon={ShieldOff} accent="streak" message={message} actions={actions} />;
}
