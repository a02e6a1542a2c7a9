import { buildAction } from '@/dev/backend/buildAction';
import { openReplica } from '@/lib/sync/replica';
import { startReplicaSync } from '@/lib/sync/replicaSync';

import { catalog as starterCatalog } from './catalog';

export const USER_ID = 'member';

/** Runs every pending promise. It requires Jest's fake timers. */
export function settlePromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Opens a replica from AsyncStorage and syncs it with `server`, a result of `createMemoryServer`. */
export async function launchSyncDevice(server, catalog = starterCatalog) {
  let view;
  const onRefusal = jest.fn();
  const replica = await openReplica(USER_ID, (newView) => (view = newView));
  replica.setCatalog(catalog);
  const replicaSync = startReplicaSync(replica, server.backend, { onRefusal, onAccountDeleted() {} });
  await settlePromises();

  const queueAction = (payload) => replica.addAction(buildAction(payload, { zone: 'America/New_York' }));

  return {
    replica,
    replicaSync,
    onRefusal,
    queueAction,
    get view() {
      return view;
    },

    async sendAction(payload) {
      await queueAction(payload);
      replicaSync.flushOutbox();
      await settlePromises();
    },

    close() {
      replicaSync.stop();
      replica.close();
    },
  };
}
