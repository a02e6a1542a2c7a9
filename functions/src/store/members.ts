import { isDeepStrictEqual } from 'node:util';

import { listRequiredDates, listRequiredYears } from '@/domain/actions/documentLoading';
import type { Action } from '@/domain/actions/schema';
import {
  decodeMember,
  decodeSummary,
  encodeDocument,
  encodeSummary,
  type StoredDay,
  type StoredProgressYear,
  type StoredSummary,
} from '@/domain/member/storedFormat';
import type { Member, Summary } from '@/domain/member/types';
import { replaceOffensiveName } from '@/domain/moderation/publicName';
import { getFirestore, type CollectionReference, type Transaction } from 'firebase-admin/firestore';

import { decodeSnapshot } from './snapshots';

export interface LoadedMember {
  /** Null before onboarding. */
  member: Member | null;
  revision: number;
  progressRevision: number;
}

export function getSummaryRef(userId: string) {
  return getFirestore().doc(`members/${userId}`);
}

async function readDocuments<Data>(
  transaction: Transaction,
  collection: CollectionReference,
  ids: string[],
): Promise<Data[]> {
  const snapshots = ids.length > 0 ? await transaction.getAll(...ids.map((id) => collection.doc(id))) : [];
  return snapshots.flatMap((snapshot) => decodeSnapshot<Data>(snapshot) ?? []);
}

/** Reads the summary, and only the days and progress years that `actions` can touch. */
export async function readMember(
  transaction: Transaction,
  userId: string,
  actions: Action[],
  catalogVersion: string,
): Promise<LoadedMember> {
  const summaryRef = getSummaryRef(userId);
  const stored = decodeSnapshot<StoredSummary>(await transaction.get(summaryRef));
  if (!stored) return { member: null, revision: 0, progressRevision: 0 };

  const summary = decodeSummary(stored);
  const [days, progress] = await Promise.all([
    readDocuments<StoredDay>(
      transaction,
      summaryRef.collection('days'),
      listRequiredDates(summary, actions, catalogVersion),
    ),
    readDocuments<StoredProgressYear>(
      transaction,
      summaryRef.collection('progress'),
      listRequiredYears(actions),
    ),
  ]);
  return {
    member: decodeMember(summary, days, progress),
    revision: stored.revision,
    progressRevision: stored.progressRevision,
  };
}

/** Replaces an offensive name, which release 1.0 could store, so that no caller publishes it. */
export async function readSummary(transaction: Transaction, userId: string): Promise<Summary | undefined> {
  const { member } = await readMember(transaction, userId, [], '');
  return member ? replaceOffensiveName(member.summary) : undefined;
}

function listChangedDocuments(collection: 'days' | 'progress', before: Member | null, after: Member) {
  return Object.entries<object>(after[collection])
    .filter(([id, content]) => !isDeepStrictEqual(content, before?.[collection][id]))
    .map(([id, content]) => ({ collection, id, content, isNew: !before?.[collection][id] }));
}

/** Writes what differs from `loaded`, and returns the member's revision afterwards. */
export function writeMember(
  transaction: Transaction,
  userId: string,
  loaded: LoadedMember,
  member: Member,
): number {
  const changedYears = listChangedDocuments('progress', loaded.member, member);
  const changedDocuments = [...listChangedDocuments('days', loaded.member, member), ...changedYears];
  if (changedDocuments.length === 0 && isDeepStrictEqual(member.summary, loaded.member?.summary))
    return loaded.revision;

  const summaryRef = getSummaryRef(userId);
  const revision = loaded.revision + 1;
  transaction.set(
    summaryRef,
    encodeSummary(member.summary, revision, changedYears.length > 0 ? revision : loaded.progressRevision),
  );
  for (const { collection, id, content, isNew } of changedDocuments) {
    const documentRef = summaryRef.collection(collection).doc(id);
    // `create` fails if the document exists, so one that was not loaded is never overwritten.
    if (isNew) transaction.create(documentRef, encodeDocument(content, revision));
    else transaction.set(documentRef, encodeDocument(content, revision));
  }
  return revision;
}
