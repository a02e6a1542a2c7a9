import { router, useFocusEffect } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Watch from 'lucide-react-native/icons/watch';
import { useCallback } from 'react';

import { IconButton } from '@/components/ui/controls/IconButton';
import { IconSquare } from '@/components/ui/display/Icon';
import { Card } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/List';
import { hasService } from '@/lib/services';
import { t } from '@/locales';
import { formatDateTime } from '@/locales/timeFormat';
import { healthStore, syncHealth } from '@/stores/health.store';

import { HealthHelp } from './HealthHelp';
import { getHealthStoreText } from './healthText';

export function HealthStatusRow() {
  const { status, lastSyncAt, hasFailed } = healthStore.useStore((state) => state.value);
  useFocusEffect(useCallback(() => void syncHealth(), []));
  if (!hasService('health')) return null;
  if (status === 'denied' || status === 'unavailable') return <HealthHelp />;

  const rowProps = {
    leading: <IconSquare icon={Watch} accent="done" size={32} />,
    title: t('health.title', getHealthStoreText()),
  };
  const syncText =
    lastSyncAt === null ? undefined : t('health.lastSync', { time: formatDateTime(lastSyncAt) });
  return (
    <Card>
      {status === 'on' ? (
        <ListRow
          {...rowProps}
          subtitle={hasFailed ? t('health.failed') : syncText}
          trailing={<IconButton icon={RefreshCw} label={t('health.syncNow')} onPress={syncHealth} />}
        />
      ) : (
        <ListRow {...rowProps} subtitle={t('health.off')} onPress={() => router.push('/settings')} />
      )}
    </Card>
  );
}
