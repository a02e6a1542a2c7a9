import CloudOff from 'lucide-react-native/icons/cloud-off';

import { Notice } from '@/components/ui/feedback/Notice';
import { t } from '@/locales';

export function HidingPendingNotice() {
  return <Notice isAlert icon={CloudOff} accent="streak" message={t('community.hidingPending')} />;
}
