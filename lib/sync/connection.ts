import type { Refusal } from '@/domain/actions/refusal';
import type { Action } from '@/domain/actions/schema';
import { MAX_ACTIONS_PER_BATCH } from '@/domain/limits';
import type { Account } from '@/domain/member/account';
import type { StoredSummary } from '@/domain/member/storedFormat';

import { fetchMirror } from './fetchMirror';
import type { Replica } from './replica';
import { createRetryingTask } from './retryingTask';
import { keepSubscribed } from './subscription';
import { getRefusalReason } from '../errors';
import type { Backend } from '../firebase/backend';

export interface Connection {
  flush(): void;
  /** Sends the outbox and catches the mirror up, without waiting for a retry timer. */
  sync(): void;
  close(): void;
}

interface ConnectionListeners {
  onRefusal(action: Action, refusal: Refusal): void;
  onAccountDeleted(): void;
}

/** Keeps `replica` in step with the server: flushes its outbox, and fills its mirror from snapshots. */
export function connectReplica(
  replica: Replica,
  { callables, members }: Pick<Backend, 'callables' | 'members'>,
  { onRefusal, onAccountDeleted }: ConnectionListeners,
): Connection {
  const { userId } = replica;
  // Each is undefined until its first server snapshot.
  let latestAccount: Account | null | undefined;
  let latestSummary: StoredSummary | null | undefined;
  let isAccountUnreadable = false;

  const flushTask = createRetryingTask(async () => {
    const actions = replica.listSendableActions().slice(0, MAX_ACTIONS_PER_BATCH);
    // An empty batch creates a missing account, and finds out whether an unreadable one was deleted.
    if (actions.length === 0 && latestAccount !== null && !isAccountUnreadable) return;
    const response = await callables.syncActions({ actions }).catch((error: unknown) => {
      if (getRefusalReason(error) === 'accountDeleted') onAccountDeleted();
      throw error;
    });
    await replica.recordResponse(actions, response);
    for (const action of actions) {
      const refusal = response.refusals.find(({ actionId }) => actionId === action.id);
      if (refusal) onRefusal(action, refusal);
    }
    if (replica.listSendableActions().length > 0) flushTask.trigger();
  });

  const mirrorTask = createRetryingTask(async () => {
    const [account, summary] = [latestAccount, latestSummary];
    if (account === undefined || summary === undefined) return;
    await replica.setMirror({ ...(await fetchMirror(members, userId, summary, replica.getMirror)), account });
  });

  function sync(): void {
    flushTask.trigger();
    mirrorTask.trigger();
  }

  const unsubscribers = [
    keepSubscribed<Account | null>(
      (observer) => members.watchAccount(userId, observer),
      (account) => {
        latestAccount = account;
        isAccountUnreadable = false;
        sync();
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

  return {
    flush: flushTask.trigger,
    sync,
    close: () => [...unsubscribers, flushTask.stop, mirrorTask.stop].forEach((stop) => stop()),
  };
}
