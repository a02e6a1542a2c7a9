import ShieldOff from 'lucide-react-native/icons/shield-off';
import { Platform } from 'react-native';

import { Notice } from '@/components/ui/feedback/Notice';
import { t } from '@/locales';
import { healthStore, type HealthSyncState } from '@/stores/health.store';

import { getHealthStoreText } from './healthText';

function getHelpText({ status, hasFailed, hasReceivedWorkouts }: HealthSyncState): string | null {
  const { store, path } = getHealthStoreText();
  if (status === 'off') return null;
  if (status === 'unavailable') return t('health.unavailable', { store, context: Platform.OS });
  if (status === 'denied') return `${t('health.denied')} ${path}`;
  if (hasFailed) return `${t('health.failed')} ${path}`;
  return hasReceivedWorkouts ? null : `${t('health.nothingYet')} ${path}`;
}

export function HealthHelp() {
  const message = healthStore.useStore(({ value }) => getHelpText(value));
  return message ? <Notice icon={ShieldOff} accent="streak" message={message} /> : null;
}
