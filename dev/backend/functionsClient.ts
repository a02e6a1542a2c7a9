import type { Action } from '@/domain/actions/schema';
import type { SyncResponse } from '@/domain/actions/sync';
import { FUNCTIONS_REGION } from '@/domain/functionsRegion';
import { FORMAT_VERSION, MAX_ACTIONS_PER_BATCH } from '@/domain/limits';
import { createConsent } from '@/domain/member/consent';

import { DEV_PROJECT_ID } from '../ports';
import type { Credentials } from './authClient';
import { LOOPBACK_HOST } from './environment';
import { requestJson } from './requestJson';

export function createFunctionsClient(functionsPort: number) {
  const baseUrl = `http://${LOOPBACK_HOST}:${functionsPort}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`;

  /** Calls the callable `name` with `credentials`, or signed out if `credentials` is null. */
  async function callFunction<Result>(
    credentials: Credentials | null,
    name: string,
    data: unknown,
  ): Promise<Result> {
    const { result } = await requestJson<{ result: Result }>(`${baseUrl}/${name}`, {
      method: 'POST',
      body: { data },
      bearerToken: credentials?.idToken,
    });
    return result;
  }

  /**
   * Sends `actions` in order, in as many batches as they need, and returns the last revision with the
   * refusals of all batches. An empty list is sent as one empty batch. Each batch carries her consent.
   */
  async function sendActions(credentials: Credentials, actions: Action[]): Promise<SyncResponse> {
    const batchResult = await callFunction<SyncResponse>(credentials, 'syncActions', {
      actions: actions.slice(0, MAX_ACTIONS_PER_BATCH),
      formatVersion: FORMAT_VERSION,
      consent: createConsent(Date.now()),
    });
    if (actions.length <= MAX_ACTIONS_PER_BATCH) return batchResult;

    const { revision, refusals } = await sendActions(credentials, actions.slice(MAX_ACTIONS_PER_BATCH));
    return { revision, refusals: [...batchResult.refusals, ...refusals] };
  }

  return { callFunction, sendActions };
}
