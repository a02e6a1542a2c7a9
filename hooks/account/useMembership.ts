import { useEffect, useState } from 'react';

import { getServices } from '@/lib/services';

import { useAsyncTask } from '../data/useAsyncTask';
import { useSession } from './useSession';

const MEMBERSHIP_PLAN_ID = 'membership';

export function useMembership() {
  const { subscriptions } = getServices();
  const { account } = useSession();
  const [storeEntitlements, setStoreEntitlements] = useState<string[]>([]);
  const [hasRestored, setHasRestored] = useState(false);

  useEffect(() => {
    // If the store cannot be reached, the row shows the entitlement stored on the server alone.
    subscriptions?.getEntitlements().then(setStoreEntitlements, console.warn);
  }, [subscriptions]);

  const task = useAsyncTask(async (operation: 'purchase' | 'restore') => {
    setStoreEntitlements((await subscriptions?.[operation](MEMBERSHIP_PLAN_ID)) ?? []);
    setHasRestored(operation === 'restore');
  });

  const isActive = storeEntitlements.length + (account?.entitlements.length ?? 0) > 0;
  return { isAvailable: subscriptions !== undefined, isActive, hasRestored, task };
}
