import { DAY_MS } from '../dates';
import type { RefusalReason } from './refusal';

/**
 * The server's refusals whose cause can pass. The phone defers such an action: it keeps it and sends it again.
 * The phone runs the same checks first, so `invalidAction` and `unknownContent` mean that the releases differ.
 */
export const DEFERRAL_REASONS = [
  'clockAhead',
  'invalidAction',
  'unknownContent',
  'internalError',
  'limitReached',
] as const satisfies RefusalReason[];

export type DeferralReason = (typeof DEFERRAL_REASONS)[number];

/** The instant before which the server refuses `action` with `clockAhead`. */
export function getEarliestSyncInstant(action: { at: number }): number {
  return action.at - DAY_MS;
}
