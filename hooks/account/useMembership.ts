import { useState } from 'react';

import { getServices } from '@/lib/services';
import { useMemberStore } from '@/stores/member.store';

import { useAsyncTask } from '../data/useAsyncTask';
import { useRemoteValue } from '../data/useRemoteData';

const MEMBERSHIP_PLAN_ID = 'membership';

export function useMembership() {
  const { subscriptions } = getServices();
  const account = useMemberStore((view) => view.account);
  // If the store cannot be reached, the row shows the entitlement stored on the server alone.
  const { data: loadedEntitlements = [] } = useRemoteValue(
    ['entitlements'],
    async () => (await subscriptions?.getEntitlements()) ?? [],
  );
  const [updatedEntitlements, setUpdatedEntitlements] = useState<string[]>();
  const [hasRestored, setHasRestored] = useState(false);

  const task = useAsyncTask(async (operation: 'purchase' | 'restore') => {
    setUpdatedEntitlements((await subscriptions?.[operation](MEMBERSHIP_PLAN_ID)) ?? []);
    setHasRestored(operation === 'restore');
  });

  const storeEntitlements = updatedEntitlements ?? loadedEntitlements;
  const isActive = storeEntitlements.length + (account?.entitlements.length ?? 0) > 0;
  return { isAvailable: subscriptions !== undefined, isActive, hasRestored, task };
}
