import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { Notice } from '@/components/ui/feedback/Notice';
import { t } from '@/locales';

export function SuspensionNotice() {
  return (
    <Notice
      icon={ShieldAlert}
      accent="streak"
      title={t('moderation.suspendedTitle')}
      message={t('moderation.suspendedMessage')}
    />
  );
}
