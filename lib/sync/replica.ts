import isEqual from 'fast-deep-equal';

import { applyAction, applyActions } from '@/domain/actions/applyAction';
import { refuseUnless } from '@/domain/actions/refusal';
import { parseAction, type Action } from '@/domain/actions/schema';
import type { SyncResponse } from '@/domain/actions/sync';
import type { Catalog } from '@/domain/catalog/catalog';
import type { Account } from '@/domain/member/account';
import { decodeMember, decodeSummary } from '@/domain/member/storedFormat';
import type { Member } from '@/domain/member/types';
import { listLocalPhotoIds } from '@/domain/photos/localIds';

import { readMirror, writeMirror, type Mirror } from './mirror';
import { addToOutbox, readOutbox, removeFromOutbox, type OutboxEntry } from './outbox';

/** What the screens show: the mirror with the outbox's actions applied. */
export interface ReplicaView {
  account: Account | null;
  member: Member | null;
  unsentActions: Action[];
}

export type Replica = Awaited<ReturnType<typeof openReplica>>;

function applyOutbox(mirror: Mirror, outbox: OutboxEntry[], catalog: Catalog): Member | null {
  const confirmed =
    mirror.summary && decodeMember(decodeSummary(mirror.summary), mirror.days, mirror.progress);
  const actions = outbox.map((entry) => entry.action);
  return applyActions(confirmed, actions, { catalog, actor: 'member' }).member;
}

/** One user's mirror and outbox on this device. It does no networking. */
export async function openReplica(userId: string, onChange: (view: ReplicaView) => void) {
  let [mirror, outbox] = await Promise.all([readMirror(userId), readOutbox(userId)]);
  let catalog: Catalog | null = null;
  let member: Member | null = null;
  let storedMirror = mirror;
  let isClosed = false;
  /** Not stored: after a restart these actions are sent again, which changes nothing. */
  const acceptedRevisions = new Map<string, number>();

  const getStoredRevision = () => storedMirror?.summary?.revision ?? 0;

  function listOutboxActions(): Action[] {
    return outbox.map((entry) => entry.action);
  }

  function listUnsentActions(): Action[] {
    return listOutboxActions().filter((action) => !acceptedRevisions.has(action.id));
  }

  function publishView(): void {
    if (isClosed) return;
    onChange({ account: mirror?.account ?? null, member, unsentActions: listUnsentActions() });
  }

  function recomputeMember(): void {
    const recomputed = mirror && catalog && applyOutbox(mirror, outbox, catalog);
    // The server usually confirms what is on screen already, and keeping that object saves a render.
    if (!isEqual(recomputed, member)) member = recomputed;
    publishView();
  }

  async function removeEntries(isRemoved: (actionId: string) => boolean): Promise<void> {
    const removedEntries = outbox.filter((entry) => isRemoved(entry.action.id));
    outbox = outbox.filter((entry) => !isRemoved(entry.action.id));
    removedEntries.forEach((entry) => acceptedRevisions.delete(entry.action.id));
    await removeFromOutbox(userId, removedEntries);
  }

  /** An action leaves the outbox only when the stored mirror holds its result. */
  function removeMirroredEntries(): Promise<void> {
    return removeEntries((actionId) => (acceptedRevisions.get(actionId) ?? Infinity) <= getStoredRevision());
  }

  return {
    userId,
    getMirror: () => mirror,
    getMember: () => member,
    listOutboxActions,

    /** An action is held back until its photos are uploaded, so that the server stores both or neither. */
    listSendableActions(): Action[] {
      return listUnsentActions().filter((action) => listLocalPhotoIds(action).length === 0);
    },

    setCatalog(newCatalog: Catalog | null): void {
      catalog = newCatalog;
      recomputeMember();
    },

    /** Shows the result at once. Rejects, leaving no trace, if `input` is invalid, refused or cannot be stored. */
    async addAction(input: Action): Promise<void> {
      const action = parseAction(input);
      refuseUnless(catalog, 'unknownContent');
      member = applyAction(member, action, { catalog, actor: 'member' });
      const entry: OutboxEntry = { sequence: (outbox.at(-1)?.sequence ?? 0) + 1, action };
      outbox = [...outbox, entry];
      publishView();
      try {
        await addToOutbox(userId, entry);
      } catch (error) {
        outbox = outbox.filter((other) => other !== entry);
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

    async recordResponse(sentActions: Action[], { revision, refusals }: SyncResponse): Promise<void> {
      sentActions.forEach((action) => acceptedRevisions.set(action.id, revision));
      await removeEntries((actionId) => refusals.some((refusal) => refusal.actionId === actionId));
      await removeMirroredEntries();
      if (refusals.length > 0 || revision <= getStoredRevision()) recomputeMember();
      else publishView();
    },

    async setMirror(newMirror: Mirror): Promise<void> {
      if (isClosed) return;
      mirror = newMirror;
      await writeMirror(userId, newMirror, storedMirror);
      storedMirror = newMirror;
      await removeMirroredEntries();
      recomputeMember();
    },

    close(): void {
      isClosed = true;
    },
  };
}
