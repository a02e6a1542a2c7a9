import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';

import { SyncProblems } from '@/components/sync/SyncProblems';
import { Icon } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { useHasLasted } from '@/hooks/device/useHasLasted';
import { t } from '@/locales';
import { useDeviceStore } from '@/stores/device.store';
import { countUnsentActions, useMemberStore } from '@/stores/member.store';

/** Longer than a healthy flush, so that the line does not flash after every tick. */
const WAITING_NOTICE_DELAY_MS = 3_000;

export function SyncStatus() {
  const isOnline = useDeviceStore((device) => device.isOnline);
  const unsentCount = useMemberStore(countUnsentActions);
  const isWaiting = useHasLasted(unsentCount > 0, WAITING_NOTICE_DELAY_MS);
  const problemTitle = useMemberStore(({ isStorageFull, damagedRecordCount, deferredEntries }) => {
    if (isStorageFull) return t('sync.storageFull.title');
    if (damagedRecordCount > 0) return t('sync.damaged.title', { count: damagedRecordCount });
    return deferredEntries.length > 0 ? t('sync.deferred.title', { count: deferredEntries.length }) : null;
  });

  if (problemTitle) return <SyncProblems title={problemTitle} />;
  if (isOnline && !isWaiting) return null;

  return (
    <View role="status" className="flex-row items-center gap-2 px-4 pb-1">
      <Icon icon={CloudOff} color="muted" size={14} />
      <Text variant="caption" color="muted" className="flex-1">
        {unsentCount > 0 ? t('sync.waiting', { count: unsentCount }) : t('sync.offline')}
      </Text>
    </View>
  );
}
