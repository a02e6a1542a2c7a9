import { replaceEqualDeep } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';

import { applyAction } from '@/domain/actions/applyAction';
import { prepareAction } from '@/domain/actions/prepareAction';
import { ActionRefusedError, refuseUnless, type RefusalReason } from '@/domain/actions/refusal';
import { parseAction, type Action } from '@/domain/actions/schema';
import type { SyncResponse } from '@/domain/actions/sync';
import type { Catalog } from '@/domain/catalog/catalog';
import { addMissingPortions } from '@/domain/format/version2Portions';
import type { Account } from '@/domain/member/account';
import { isCurrentConsent, type Consent } from '@/domain/member/consent';
import { decodeMember, decodeSummary } from '@/domain/member/storedFormat';
import type { Member } from '@/domain/member/types';
import { listLocalPhotoIds } from '@/domain/photos/localIds';

import { findDeferralReason, isDeferredUserAction, isFutureDated } from './deferral';
import { readMirror, writeMirror, type Mirror } from './mirror';
import { addToOutbox, listDamagedActionIds, readOutbox, removeFromOutbox, type OutboxEntry } from './outbox';
import { createRetryingTask } from './retryingTask';
import { readUnsentConsent, writeUnsentConsent } from './unsentConsent';

/** What the screens show: the mirror with the outbox's actions applied. */
export interface ReplicaView {
  account: Account | null;
  /** True if her account or this device holds her consent to the current version. */
  hasConsented: boolean;
  member: Member | null;
  unsentActions: Action[];
  /** Her own unsent actions that the server has refused for a temporary reason. */
  deferredEntries: Required<OutboxEntry>[];
  damagedRecordCount: number;
  /** True while the mirror is only in memory, because its last write failed. */
  isStorageFull: boolean;
}

export const EMPTY_VIEW: ReplicaView = {
  account: null,
  hasConsented: false,
  member: null,
  unsentActions: [],
  deferredEntries: [],
  damagedRecordCount: 0,
  isStorageFull: false,
};

export interface RefusedAction {
  action: Action;
  reason: RefusalReason;
}

export type Replica = Awaited<ReturnType<typeof openReplica>>;

function logActionError({ type, id }: Action, error: unknown): void {
  console.error(`applyAction threw for ${type} action ${id}`, error);
}

/** Skips an action that is refused or throws. It is still sent, since the server has the last word. */
function applyOutbox(mirror: Mirror, outbox: OutboxEntry[], catalog: Catalog): Member | null {
  const stored = mirror.summary && decodeMember(decodeSummary(mirror.summary), mirror.days, mirror.progress);
  let member = stored && addMissingPortions(stored, catalog);
  for (const { action } of outbox) {
    try {
      member = applyAction(member, action, { catalog, actor: 'member' });
    } catch (error) {
      if (!(error instanceof ActionRefusedError)) logActionError(action, error);
    }
  }
  return member;
}

/** One user's mirror and outbox on this device. It does no networking. */
export async function openReplica(userId: string, onChange: (view: ReplicaView) => void) {
  let [mirror, outbox, unsentConsent] = await Promise.all([
    readMirror(userId),
    readOutbox(userId),
    readUnsentConsent(userId),
  ]);
  let damagedActionIds = await listDamagedActionIds(userId, outbox);
  let catalog: Catalog | null = null;
  let member: Member | null = null;
  let storedMirror = mirror;
  let isStorageFull = false;
  let isClosed = false;
  /** Not stored: after a restart these actions are sent again, which changes nothing. */
  const acceptedRevisions = new Map<string, number>();
  /** Deferred actions that stay out of every batch until `requeueDeferredActions` or a restart. */
  const awaitingRetryIds = new Set<string>();

  damagedActionIds.forEach((id) => console.error(`The outbox record of action ${id} is damaged`));

  function isMirrored({ action }: OutboxEntry, checkedMirror: Mirror | null): boolean {
    return (acceptedRevisions.get(action.id) ?? Infinity) <= (checkedMirror?.summary?.revision ?? 0);
  }

  function listOutboxActions(): Action[] {
    return outbox.map((entry) => entry.action);
  }

  function listUnsentEntries(): OutboxEntry[] {
    return outbox.filter(({ action }) => !acceptedRevisions.has(action.id));
  }

  function publishView(): void {
    if (isClosed) return;
    onChange({
      account: mirror?.account ?? null,
      hasConsented: isCurrentConsent(mirror?.account?.consent) || isCurrentConsent(unsentConsent),
      member,
      unsentActions: listUnsentEntries().map((entry) => entry.action),
      deferredEntries: outbox.filter(isDeferredUserAction),
      damagedRecordCount: damagedActionIds.length,
      isStorageFull,
    });
  }

  /** Keeps the identity of each unchanged part, so that only the components that show a change render. */
  function setMember(newMember: Member | null): void {
    member = replaceEqualDeep(member, newMember);
  }

  function recomputeMember(): void {
    const pendingEntries = outbox.filter((entry) => !isMirrored(entry, mirror) && !isFutureDated(entry));
    setMember(mirror && catalog && applyOutbox(mirror, pendingEntries, catalog));
    publishView();
  }

  /** A record that cannot be removed is sent again after a restart, and gets the same answer. */
  async function removeEntries(isRemoved: (entry: OutboxEntry) => boolean): Promise<void> {
    const removedIds = outbox.filter(isRemoved).map(({ action }) => action.id);
    outbox = outbox.filter((entry) => !isRemoved(entry));
    removedIds.forEach((id) => acceptedRevisions.delete(id));
    await removeFromOutbox(userId, removedIds).catch(console.warn);
  }

  /** An accepted action leaves the outbox only when the stored mirror holds its result. */
  function removeMirroredEntries(): Promise<void> {
    return removeEntries((entry) => isMirrored(entry, storedMirror));
  }

  function setDeferralReason(entry: OutboxEntry, deferralReason: OutboxEntry['deferralReason']): void {
    if (entry.deferralReason === deferralReason) return;
    const updatedEntry = { ...entry, deferralReason };
    outbox = outbox.map((other) => (other === entry ? updatedEntry : other));
    addToOutbox(userId, updatedEntry).catch(console.warn);
  }

  /** A failed write must not lock her out of the app. The consent is still sent from memory. */
  async function setUnsentConsent(consent: Consent | null): Promise<void> {
    unsentConsent = consent;
    await writeUnsentConsent(userId, consent).catch(console.warn);
    publishView();
  }

  const mirrorWriteTask = createRetryingTask(async () => {
    const newMirror = mirror;
    if (!newMirror) return;
    try {
      await writeMirror(userId, newMirror, storedMirror);
      storedMirror = newMirror;
      await removeMirroredEntries();
      if (unsentConsent && isCurrentConsent(newMirror.account?.consent)) await setUnsentConsent(null);
    } finally {
      isStorageFull = storedMirror !== newMirror;
      publishView();
    }
  });

  return {
    userId,
    getMirror: () => mirror,
    getMember: () => member,
    getUnsentConsent: () => unsentConsent,
    setUnsentConsent,
    listOutboxActions,
    requeueDeferredActions: () => awaitingRetryIds.clear(),

    /** An action is held back until its photos are uploaded, so that the server stores both or neither. */
    listSendableActions(): Action[] {
      return listUnsentEntries()
        .filter((entry) => !awaitingRetryIds.has(entry.action.id) && !isFutureDated(entry))
        .map((entry) => entry.action)
        .filter((action) => listLocalPhotoIds(action).length === 0);
    },

    setCatalog(newCatalog: Catalog | null): void {
      catalog = newCatalog;
      recomputeMember();
    },

    /**
     * Shows the result at once. Rejects, leaving no trace, if `input` is invalid, refused or cannot be stored.
     * An action that throws is queued all the same, for the server or a later release to apply.
     */
    async addAction(input: Action): Promise<void> {
      let action = parseAction(input);
      refuseUnless(catalog, 'unknownContent');
      try {
        action = prepareAction(member, action, { catalog, actor: 'member' }, listOutboxActions());
        setMember(applyAction(member, action, { catalog, actor: 'member' }));
      } catch (error) {
        if (error instanceof ActionRefusedError) throw error;
        logActionError(action, error);
      }
      const entry: OutboxEntry = { sequence: (outbox.at(-1)?.sequence ?? 0) + 1, action };
      outbox = [...outbox, entry];
      publishView();
      try {
        await addToOutbox(userId, entry);
      } catch (error) {
        outbox = outbox.filter((other) => other.action.id !== action.id);
        recomputeMember();
        throw error;
      }
    },

    /** Replaces each action in the outbox with the result of `rewriteAction`, which must keep its id. */
    async rewriteActions(rewriteAction: (action: Action) => Action): Promise<void> {
      const previousOutbox = outbox;
      outbox = outbox.map((entry) => ({ ...entry, action: rewriteAction(entry.action) }));
      const changedEntries = outbox.filter((entry, index) => !isEqual(entry, previousOutbox[index]));
      recomputeMember();
      await Promise.all(changedEntries.map((entry) => addToOutbox(userId, entry)));
    },

    /** Accepts, defers or removes each of `sentActions`, and returns those that it removed. */
    async recordResponse(
      sentActions: Action[],
      { revision, refusals }: SyncResponse,
    ): Promise<RefusedAction[]> {
      if (isClosed) return [];
      const sentIds = new Set(sentActions.map(({ id }) => id));
      const refusedActions: RefusedAction[] = [];
      for (const entry of outbox.filter(({ action }) => sentIds.has(action.id))) {
        const { action } = entry;
        const reason = refusals.find(({ actionId }) => actionId === action.id)?.reason;
        const deferralReason = reason && findDeferralReason(outbox, entry, reason);
        setDeferralReason(entry, deferralReason);
        if (deferralReason) awaitingRetryIds.add(action.id);
        else if (reason) refusedActions.push({ action, reason });
        else acceptedRevisions.set(action.id, revision);
      }

      await removeEntries((entry) => refusedActions.some(({ action }) => action === entry.action));
      await removeMirroredEntries();
      if (refusals.length > 0 || revision <= (mirror?.summary?.revision ?? 0)) recomputeMember();
      else publishView();
      return refusedActions;
    },

    async discardDeferredActions(): Promise<void> {
      await removeEntries((entry) => entry.deferralReason !== undefined);
      recomputeMember();
    },

    async removeDamagedRecords(): Promise<void> {
      await removeFromOutbox(userId, damagedActionIds).catch(console.warn);
      damagedActionIds = [];
      publishView();
    },

    /** Shows `newMirror` at once. A failed write is retried. */
    async setMirror(newMirror: Mirror): Promise<void> {
      mirror = newMirror;
      recomputeMember();
      await mirrorWriteTask.trigger();
    },

    close(): void {
      isClosed = true;
      mirrorWriteTask.stop();
    },
  };
}
