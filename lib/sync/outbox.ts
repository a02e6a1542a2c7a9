import type { Action } from '@/domain/actions/schema';
import { migrateAction } from '@/domain/format/migrate';

import { getUserKey, readRecords, removeRecords, writeRecord } from '../storage';

export interface OutboxEntry {
  /** Orders entries by dispatch. A workout's own `at` is its start, so `at` cannot. */
  sequence: number;
  action: Action;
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

export function addToOutbox(userId: string, entry: OutboxEntry): Promise<void> {
  return writeRecord(getOutboxPrefix(userId) + entry.action.id, entry);
}

export function removeFromOutbox(userId: string, entries: OutboxEntry[]): Promise<void> {
  return removeRecords(entries.map((entry) => getOutboxPrefix(userId) + entry.action.id));
}
