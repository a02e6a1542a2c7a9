import { useEffect, useEffectEvent } from 'react';

import { useDeviceStore } from '@/stores/device.store';
import { retryMasterClassSaves } from '@/stores/unsavedMasterClasses.store';

import { useMember } from '../member/useMember';

/** Retries the failed saves of master classes at launch, and on each return to the foreground. */
export function useMasterClassSaveRetry(): void {
  const summary = useMember((state) => state.summary);
  const today = useMember((state) => state.today);
  const isForeground = useDeviceStore((device) => device.isForeground);

  const retrySaves = useEffectEvent(() => retryMasterClassSaves(summary, today));
  useEffect(() => {
    if (isForeground) void retrySaves();
  }, [isForeground]);
}
