import { z } from 'zod/v3';

import { isNewerFormat, migrateAction } from '../format/migrate';
import { adaptSyncResponse } from '../format/syncResponse';
import { MAX_ACTIONS_PER_BATCH } from '../limits';
import type { Refusal } from './refusal';
import { actionSchema, type Action } from './schema';
import type { SyncResponse } from './sync';
import { consentSchema } from '../member/consent';

/** Actions are validated one by one afterwards, so that a malformed one blocks no other. */
export const syncRequestSchema = z
  .object({
    actions: z.unknown().array().max(MAX_ACTIONS_PER_BATCH),
    /** The format of `actions`. A version 1 app omits it. */
    formatVersion: z.number().int().min(1).default(1),
    /** Sent with every batch until her account holds it. */
    consent: consentSchema.nullable().default(null),
  })
  .strict();

export type SyncRequest = z.infer<typeof syncRequestSchema>;

/** The caller's stored data, as the server provides it. */
export interface ActionStore {
  /** Applies and stores all of `actions`, or rejects and stores nothing. */
  commitBatch(actions: Action[]): Promise<SyncResponse>;
  /** True for an error that no action caused, such as an outage. */
  isRequestError(error: unknown): boolean;
  logActionError(action: Action, error: unknown): void;
}

const rawIdSchema = z.object({ id: z.string() }).catch({ id: '' });

function parseActions({ actions: inputs, formatVersion }: SyncRequest) {
  const actions: Action[] = [];
  const refusals: Refusal[] = [];
  for (const input of inputs) {
    const action = isNewerFormat(formatVersion)
      ? undefined
      : actionSchema.safeParse(migrateAction(input, formatVersion)).data;
    if (action) actions.push(action);
    else refusals.push({ actionId: rawIdSchema.parse(input).id, reason: 'invalidAction' });
  }
  return { actions, refusals };
}

/** Commits `actions` in order. If the batch throws, it is bisected until each action that throws is found. */
async function commitIsolatingErrors(actions: Action[], store: ActionStore): Promise<SyncResponse> {
  try {
    return await store.commitBatch(actions);
  } catch (error) {
    const [action] = actions;
    if (!action || store.isRequestError(error)) throw error;
    if (actions.length > 1) return commitHalves(actions, store);

    // If the empty batch throws too, `action` is not the cause and the whole request fails.
    const { revision } = await store.commitBatch([]);
    store.logActionError(action, error);
    return { revision, refusals: [{ actionId: action.id, reason: 'internalError' }] };
  }
}

async function commitHalves(actions: Action[], store: ActionStore): Promise<SyncResponse> {
  const middleIndex = Math.ceil(actions.length / 2);
  const first = await commitIsolatingErrors(actions.slice(0, middleIndex), store);
  const second = await commitIsolatingErrors(actions.slice(middleIndex), store);
  return { revision: second.revision, refusals: [...first.refusals, ...second.refusals] };
}

/** An action that is malformed, is refused or throws is reported, and blocks no other. */
export async function processSyncRequest(request: SyncRequest, store: ActionStore): Promise<SyncResponse> {
  const parsed = parseActions(request);
  const { revision, refusals } = await commitIsolatingErrors(parsed.actions, store);
  return adaptSyncResponse({ revision, refusals: [...parsed.refusals, ...refusals] }, request.formatVersion);
}
