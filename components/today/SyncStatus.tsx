import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';

import { Icon } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { useHasLasted } from '@/hooks/device/useHasLasted';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useUnsentActionCount } from '@/hooks/account/useSession';
import { t } from '@/locales';

/** Longer than a healthy flush, so that the line does not flash after every tick. */
const WAITING_NOTICE_DELAY_MS = 3_000;

export function SyncStatus() {
  const isOnline = useIsOnline();
  const unsentCount = useUnsentActionCount();
  const isWaiting = useHasLasted(unsentCount > 0, WAITING_NOTICE_DELAY_MS);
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
