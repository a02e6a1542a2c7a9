import type { Subscriptions } from '@/types/subscriptions';

import { readControls, useControlsStore } from './controls';

const FIXED_ENTITLEMENTS = ['membership'];

const readEntitlements = async () => ((await readControls()).hasPurchased ? FIXED_ENTITLEMENTS : []);

export const subscriptionsStandIn: Subscriptions = {
  getEntitlements: readEntitlements,
  restore: readEntitlements,
  async purchase() {
    useControlsStore.setState({ hasPurchased: true });
    return FIXED_ENTITLEMENTS;
  },
};
