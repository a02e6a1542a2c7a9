import { getFunctions, httpsCallable } from 'firebase/functions';

import type { Action } from '@/domain/actions/schema';
import type { SyncResponse } from '@/domain/actions/sync';

const CALL_TIMEOUT_MS = 30_000;

function defineCallable<Request, Response>(name: string) {
  return async (request: Request): Promise<Response> => {
    const call = httpsCallable<Request, Response>(getFunctions(), name, { timeout: CALL_TIMEOUT_MS });
    // The SDK would send an undefined field as null, which an optional field's schema rejects.
    return (await call(JSON.parse(JSON.stringify(request)))).data;
  };
}

export const syncActions = defineCallable<{ actions: Action[] }, SyncResponse>('syncActions');
export const deleteAccount = defineCallable<Record<string, never>, null>('deleteAccount');
