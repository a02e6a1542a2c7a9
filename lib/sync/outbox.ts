import type { DeferralReason } from '@/domain/actions/deferral';
import type { Action } from '@/domain/actions/schema';
import { migrateAction } from '@/domain/format/migrate';

import { getUserKey, listKeys, readRecords, removeRecords, writeRecord } from '../storage';

export interface OutboxEntry {
  /** Orders entries by dispatch. A workout's own `at` is its start, so `at` cannot. */
  sequence: number;
  action: Action;
  /** Set while the server refuses the action for a cause that can pass. */
  deferralReason?: DeferralReason;
}

// One record per action keeps a write small, and confines damage to that action.
export function getOutboxPrefix(userId: string): string {
  return getUserKey(userId, 'unsent/outbox/');
}

export async function readOutbox(userId: string): Promise<OutboxEntry[]> {
  const entries = await readRecords<OutboxEntry>(getOutboxPrefix(userId), (entry, formatVersion) => ({
    ...entry,
    action: migrateAction(entry.action, formatVersion),
  }));
  return entries.sort((first, second) => first.sequence - second.sequence);
}

/** The ids of the stored actions that `readOutbox` left out of `intactEntries`. */
export async function listDamagedActionIds(userId: string, intactEntries: OutboxEntry[]): Promise<string[]> {
  const prefix = getOutboxPrefix(userId);
  const intactIds = new Set(intactEntries.map(({ action }) => action.id));
  return (await listKeys(prefix)).map((key) => key.slice(prefix.length)).filter((id) => !intactIds.has(id));
}

export function addToOutbox(userId: string, entry: OutboxEntry): Promise<void> {
  return writeRecord(getOutboxPrefix(userId) + entry.action.id, entry);
}

export function removeFromOutbox(userId: string, actionIds: string[]): Promise<void> {
  return removeRecords(actionIds.map((id) => getOutboxPrefix(userId) + id));
}
