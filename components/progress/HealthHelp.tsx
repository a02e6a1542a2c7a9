import ShieldOff from 'lucide-react-native/icons/shield-off';
import { Platform } from 'react-native';

import { Notice } from '@/components/ui/feedback/Notice';
import { useHealthSync } from '@/hooks/device/useHealthSync';
import { t } from '@/locales';

function getHelpText({
  status,
  hasFailed,
  hasReceivedWorkouts,
}: ReturnType<typeof useHealthSync>): string | null {
  const path = t(Platform.OS === 'ios' ? 'health.path.ios' : 'health.path.android');
  if (status === 'off') return null;
  if (status === 'unavailable') return t('health.unavailable');
  if (status === 'denied') return `${t('health.denied')} ${path}`;
  if (hasFailed) return `${t('health.failed')} ${path}`;
  return hasReceivedWorkouts ? null : `${t('health.nothingYet')} ${path}`;
}

export function HealthHelp() {
  const message = getHelpText(useHealthSync());
  return message ? <Notice icon={ShieldOff} accent="streak" message={message} /> : null;
}
