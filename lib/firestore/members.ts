import {
  collection,
  getDocsFromServer,
  getFirestore,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';

import type { DateKey } from '@/domain/dates';
import type { Account } from '@/domain/member/account';
import type { StoredDay, StoredSummary } from '@/domain/member/storedFormat';
import type { Observer } from '@/types/observer';

import { watchDocument } from './listeners';

export function watchAccount(userId: string, observer: Observer<Account | null>): () => void {
  return watchDocument(`users/${userId}`, observer);
}

export function watchSummary(userId: string, observer: Observer<StoredSummary | null>): () => void {
  return watchDocument(`members/${userId}`, observer);
}

async function fetchDays(userId: string, ...constraints: QueryConstraint[]): Promise<StoredDay[]> {
  const snapshot = await getDocsFromServer(
    query(collection(getFirestore(), 'members', userId, 'days'), ...constraints),
  );
  return snapshot.docs.map((document) => document.data() as StoredDay);
}

export function fetchDaysChangedSince(userId: string, revision: number): Promise<StoredDay[]> {
  return fetchDays(userId, where('revision', '>', revision));
}

export function fetchDaysBetween(userId: string, from: DateKey, to: DateKey): Promise<StoredDay[]> {
  return fetchDays(userId, where('date', '>=', from), where('date', '<=', to));
}
