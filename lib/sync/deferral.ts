import { DEFERRAL_REASONS, getEarliestSyncInstant, type DeferralReason } from '@/domain/actions/deferral';
import type { RefusalReason } from '@/domain/actions/refusal';
import { findActionDefinition } from '@/domain/actions/registry';
import type { ActionPayload } from '@/domain/actions/schema';

import type { OutboxEntry } from './outbox';

/** False for bookkeeping that the app sends by itself, which she is never told about. */
export function isUserAction({ type }: ActionPayload): boolean {
  return !findActionDefinition(type)?.isBookkeeping;
}

export function isDeferredUserAction(entry: OutboxEntry): entry is Required<OutboxEntry> {
  return entry.deferralReason !== undefined && isUserAction(entry.action);
}

/** True for an action from a fast clock that has since been corrected. Applying it would advance her schedule. */
export function isFutureDated({ action, deferralReason }: OutboxEntry): boolean {
  return deferralReason === 'clockAhead' && Date.now() < getEarliestSyncInstant(action);
}

/**
 * Undefined if the refusal of `entry` is final. An action can depend on an earlier one, as a tick does on its
 * habit, so no refusal is final while an earlier action is deferred.
 */
export function findDeferralReason(
  outbox: OutboxEntry[],
  entry: OutboxEntry,
  refusalReason: RefusalReason,
): DeferralReason | undefined {
  const earlierEntries = outbox.filter(({ sequence }) => sequence < entry.sequence);
  return (
    DEFERRAL_REASONS.find((reason) => reason === refusalReason) ??
    earlierEntries.find(isDeferredUserAction)?.deferralReason
  );
}
