import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { openAddress } from '@/components/privacy/openAddress';
import { Notice } from '@/components/ui/feedback/Notice';
import { getServices } from '@/lib/services';
import { t } from '@/locales';

export function SuspensionNotice() {
  const { supportEmail } = getServices().addresses;
  const supportAction = {
    label: t('moderation.contactSupport'),
    onPress: () => openAddress(`mailto:${supportEmail}`),
  };
  return (
    <Notice
      icon={ShieldAlert}
      accent="streak"
      title={t('moderation.suspendedTitle')}
      message={t('moderation.suspendedMessage')}
      actions={supportEmail ? [supportAction] : []}
    />
  );
}
