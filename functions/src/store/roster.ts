import type { Summary } from '@/domain/member/types';
import { getRosterEntry, type RosterSource } from '@/domain/roster/entry';
import type { RosterEntry } from '@/domain/roster/types';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { loadCatalog } from './catalog';
import { writeChangedDocuments } from './changedDocuments';
import { decodeSnapshot } from './snapshots';

export function getRosterEntryRef(memberId: string) {
  return getFirestore().doc(`roster/${memberId}`);
}

export async function readRosterEntry(
  transaction: Transaction,
  memberId: string,
): Promise<RosterEntry | undefined> {
  return decodeSnapshot<RosterEntry>(await transaction.get(getRosterEntryRef(memberId)));
}

/** Sets or deletes her entry. `account` and `summary` must include the transaction's own changes. */
export async function writeRosterEntry(
  transaction: Transaction,
  memberId: string,
  { account, summary }: Omit<RosterSource, 'catalog'>,
  now: number,
): Promise<void> {
  const entry = getRosterEntry({ account, summary, catalog: await loadCatalog() }, now);
  if (entry) transaction.set(getRosterEntryRef(memberId), entry);
  else transaction.delete(getRosterEntryRef(memberId));
}

/** Writes her entry only if it differs from that of `previousSummary`, which takes no read. */
export function writeChangedRosterEntry(
  transaction: Transaction,
  memberId: string,
  { previousSummary, ...source }: RosterSource & { previousSummary: Summary | undefined },
  now: number,
): void {
  const before = previousSummary && getRosterEntry({ ...source, summary: previousSummary }, now);
  const after = getRosterEntry(source, now);
  writeChangedDocuments(transaction, getRosterEntryRef, { [memberId]: before }, { [memberId]: after });
}
