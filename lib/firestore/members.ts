import {
  collection,
  getDocsFromServer,
  getFirestore,
  limit,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';

import type { DateKey } from '@/domain/dates';
import type { Account } from '@/domain/member/account';
import type { StoredDay, StoredProgressYear, StoredSummary } from '@/domain/member/storedFormat';
import type { Observer } from '@/types/observer';

import { watchDocument } from './listeners';
import { decodeSnapshot } from './snapshots';

/** Above any member's document count. firestore.rules requires this limit, which a version 1 app does not send. */
const MAX_QUERY_RESULTS = 10_000;

export function watchAccount(userId: string, observer: Observer<Account | null>): () => void {
  return watchDocument(`users/${userId}`, observer);
}

export function watchSummary(userId: string, observer: Observer<StoredSummary | null>): () => void {
  return watchDocument(`members/${userId}`, observer);
}

async function fetchDocuments<Data>(path: string, ...constraints: QueryConstraint[]): Promise<Data[]> {
  const snapshot = await getDocsFromServer(
    query(collection(getFirestore(), path), ...constraints, limit(MAX_QUERY_RESULTS)),
  );
  return snapshot.docs.map((document) => decodeSnapshot<Data>(document));
}

export function fetchDaysChangedSince(userId: string, revision: number): Promise<StoredDay[]> {
  return fetchDocuments(`members/${userId}/days`, where('revision', '>', revision));
}

export function fetchDaysBetween(userId: string, from: DateKey, to: DateKey): Promise<StoredDay[]> {
  return fetchDocuments(`members/${userId}/days`, where('date', '>=', from), where('date', '<=', to));
}

export function fetchProgressChangedSince(userId: string, revision: number): Promise<StoredProgressYear[]> {
  return fetchDocuments(`members/${userId}/progress`, where('revision', '>', revision));
}
