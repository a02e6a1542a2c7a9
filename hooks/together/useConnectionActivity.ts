import { canSendCheer } from '@/domain/community/connections';
import type { SharedWeek } from '@/domain/community/sharedWeek';
import { getLocalDate } from '@/domain/dates';
import { getUtcOffsetMinutes } from '@/lib/deviceClock';
import { getBackend } from '@/lib/services';
import { useDeviceStore } from '@/stores/device.store';

import type { Contact } from '../community/useCommunity';
import { useAsyncTask } from '../data/useAsyncTask';
import { useRemoteSubscription } from '../data/useRemoteData';

/** Its data is null if the connection `otherId` does not share her week. */
export function useSharedWeek(otherId: string) {
  return useRemoteSubscription<SharedWeek | null>(['sharedWeek', otherId], ({ together }, observer) =>
    together.watchSharedWeek(otherId, observer),
  );
}

export function useCheer({ id: otherId, lastCheerDate }: Contact) {
  const canSend = useDeviceStore((device) => canSendCheer(lastCheerDate, getLocalDate(device)));
  const task = useAsyncTask(async () =>
    (await getBackend()).callables.sendCheer({ otherId, utcOffsetMinutes: getUtcOffsetMinutes() }),
  );
  return { ...task, canSend };
}
