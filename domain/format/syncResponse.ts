import type { SyncResponse } from '../actions/sync';

const UNREACHABLE_REVISION = Number.MAX_SAFE_INTEGER;

/**
 * The response for an app of `formatVersion`. A version 1 app deletes an action when it is refused, even for a
 * temporary cause, or when its mirror reaches `revision`. It is told neither, so it keeps its whole outbox and
 * sends it again once it is updated.
 */
export function adaptSyncResponse(response: SyncResponse, formatVersion: number): SyncResponse {
  return formatVersion === 1 ? { revision: UNREACHABLE_REVISION, refusals: [] } : response;
}
