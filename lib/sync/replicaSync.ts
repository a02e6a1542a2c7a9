import { MINUTE_MS } from '@/domain/dates';
import { MAX_ACTIONS_PER_BATCH } from '@/domain/limits';
import type { Account } from '@/domain/member/account';
import { isCurrentConsent } from '@/domain/member/consent';
import type { StoredSummary } from '@/domain/member/storedFormat';

import { fetchMirror } from './fetchMirror';
import type { RefusedAction, Replica } from './replica';
import { createRetryingTask } from './retryingTask';
import { keepSubscribed } from './subscription';
import { getRefusalReason } from '../errors';
import type { Backend } from '../firebase/backend';

const DEFERRED_RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface ReplicaSync {
  flushOutbox(): void;
  /** Sends the outbox, deferred actions included, and updates the mirror, without waiting for a retry timer. */
  syncReplica(): void;
  /** Call it when the device comes back online. */
  handleNetworkRestored(): void;
  stop(): void;
}

interface SyncListeners {
  /** Called for an action that has left the outbox because its refusal is final. */
  onRefusal(refusedAction: RefusedAction): void;
  onAccountDeleted(): void;
}

/** Keeps `replica` in step with the server: flushes its outbox, and fills its mirror from snapshots. */
export function startReplicaSync(
  replica: Replica,
  { callables, members, network }: Pick<Backend, 'callables' | 'members' | 'network'>,
  { onRefusal, onAccountDeleted }: SyncListeners,
): ReplicaSync {
  const { userId } = replica;
  // Each is undefined until its first server snapshot.
  let latestAccount: Account | null | undefined;
  let latestSummary: StoredSummary | null | undefined;
  let isAccountUnreadable = false;

  const flushTask = createRetryingTask(async () => {
    const actions = replica.listSendableActions().slice(0, MAX_ACTIONS_PER_BATCH);
    const consent = isCurrentConsent(latestAccount?.consent) ? null : replica.getUnsentConsent();
    // An empty batch creates a missing account, and finds out whether an unreadable one was deleted.
    if (actions.length === 0 && !consent && latestAccount !== null && !isAccountUnreadable) return;
    const response = await callables.syncActions({ actions, consent }).catch((error: unknown) => {
      if (getRefusalReason(error) === 'accountDeleted') onAccountDeleted();
      throw error;
    });
    for (const refusedAction of await replica.recordResponse(actions, response)) onRefusal(refusedAction);
    if (replica.listSendableActions().length > 0) flushTask.trigger();
  });

  const mirrorTask = createRetryingTask(async () => {
    const [account, summary] = [latestAccount, latestSummary];
    if (account === undefined || summary === undefined) return;
    await replica.setMirror({ ...(await fetchMirror(members, userId, summary, replica.getMirror)), account });
  });

  function retryDeferredActions(): void {
    replica.requeueDeferredActions();
    flushTask.trigger();
  }

  function syncReplica(): void {
    retryDeferredActions();
    mirrorTask.trigger();
  }

  const unsubscribers = [
    keepSubscribed<Account | null>(
      (observer) => members.watchAccount(userId, observer),
      (account) => {
        latestAccount = account;
        isAccountUnreadable = false;
        syncReplica();
      },
      () => {
        isAccountUnreadable = true;
        flushTask.trigger();
      },
    ),
    keepSubscribed<StoredSummary | null>(
      (observer) => members.watchSummary(userId, observer),
      (summary) => {
        latestSummary = summary;
        mirrorTask.trigger();
      },
    ),
  ];
  flushTask.trigger();

  const deferredRetryTimer = setInterval(retryDeferredActions, DEFERRED_RETRY_DELAY_MS);

  return {
    flushOutbox: flushTask.trigger,
    syncReplica,

    handleNetworkRestored() {
      network.restartNetwork().catch(console.warn);
      syncReplica();
    },

    stop() {
      clearInterval(deferredRetryTimer);
      [...unsubscribers, flushTask.stop, mirrorTask.stop].forEach((stop) => stop());
    },
  };
}
