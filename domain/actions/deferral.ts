import { DAY_MS } from '../dates';
import type { RefusalReason } from './refusal';

/**
 * The server's refusals whose cause can pass. The phone defers such an action: it keeps it and sends it again.
 * The phone validates an action before it queues it, so `invalidAction` means that the two releases differ.
 */
export const DEFERRAL_REASONS = [
  'clockAhead',
  'invalidAction',
  'internalError',
  'limitReached',
] as const satisfies RefusalReason[];

export type DeferralReason = (typeof DEFERRAL_REASONS)[number];

/** The instant before which the server refuses `action` with `clockAhead`. */
export function getEarliestSyncInstant(action: { at: number }): number {
  return action.at - DAY_MS;
}
