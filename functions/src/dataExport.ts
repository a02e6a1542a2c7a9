import { getPublicDocuments } from '@/domain/community/publicRows';
import type { DataExport } from '@/domain/member/dataExport';
import { decodeSummary, type StoredSummary } from '@/domain/member/storedFormat';
import { decodeSetLogs } from '@/domain/sets/encoding';
import { getAuth } from 'firebase-admin/auth';
import {
  getFirestore,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
} from 'firebase-admin/firestore';

import type { CallContext } from './callable';
import { querySharedDocuments } from './community/publicCopies';
import type { ServerMediaStorage } from './mediaStorage';
import { getReportsRef } from './moderation/reports';
import { getAccountRef, readCallerAccount } from './store/accounts';
import { getWorkoutPresenceRef } from './store/invitations';
import { getSummaryRef } from './store/members';
import { getRosterEntryRef } from './store/roster';
import { decodeSnapshot } from './store/snapshots';
import { getStaffProfileRef } from './store/staff';

/** By collection id. Each expands an encoded field, or omits the fields that are another user's data. */
const DOCUMENT_CONVERTERS: Record<string, (data: DocumentData) => object> = {
  members: (summary) => decodeSummary(summary as StoredSummary),
  progress: ({ encodedSetLogs, ...year }) => ({ ...year, setLogs: decodeSetLogs(encodedSetLogs) }),
  users: ({ hiddenUserIds, ...account }) => account,
  threads: ({ formerStaffIds, coverGrant, ...thread }) => thread,
  workoutPresence: (presence) => ({ ...presence, updatedAt: presence.updatedAt.toMillis() }),
  reports: ({ reportedPerson, message, ...report }) => report,
};

/** Reads the document at `ref` and the documents of its subcollections, whatever their ids. */
async function readWithSubcollections(ref: DocumentReference): Promise<DocumentSnapshot[]> {
  const [parent, collections] = await Promise.all([ref.get(), ref.listCollections()]);
  const children = await Promise.all(collections.map(readMatches));
  return [parent, ...children.flat()];
}

async function readMatches(query: Query): Promise<DocumentSnapshot[]> {
  return (await query.get()).docs;
}

/** A query by `memberIds` would also return another member's block of her. */
function queryReadable(collection: 'connections' | 'threads', userId: string): Query {
  return getFirestore().collection(collection).where('readerIds', 'array-contains', userId);
}

async function readThreads(userId: string): Promise<DocumentSnapshot[]> {
  const threads = await readMatches(queryReadable('threads', userId));
  return (await Promise.all(threads.map(({ ref }) => readWithSubcollections(ref)))).flat();
}

async function readInvitations(userId: string): Promise<DocumentSnapshot[]> {
  const invitations = await readMatches(querySharedDocuments('invitations', userId));
  const presences = await Promise.all(invitations.map(({ id }) => getWorkoutPresenceRef(id, userId).get()));
  return [...invitations, ...presences];
}

async function readPublicRows(userId: string): Promise<DocumentSnapshot[]> {
  const summary = decodeSnapshot<StoredSummary>(await getSummaryRef(userId).get());
  const paths = summary ? Object.keys(getPublicDocuments(decodeSummary(summary))) : [];
  return Promise.all(paths.map((path) => getFirestore().collection(path).doc(userId).get()));
}

/** test/functions/dataExport.test.ts fails for a collection that is missing here. */
async function readUserDocuments(userId: string): Promise<DataExport['documents']> {
  const firestore = getFirestore();
  const snapshots = await Promise.all([
    readWithSubcollections(getAccountRef(userId)),
    readWithSubcollections(getSummaryRef(userId)),
    readPublicRows(userId),
    getRosterEntryRef(userId).get(),
    readMatches(queryReadable('connections', userId)),
    readThreads(userId),
    readInvitations(userId),
    // Her own messages include those in threads that she cannot read.
    readMatches(firestore.collectionGroup('messages').where('senderId', '==', userId)),
    readMatches(firestore.collection('readMarkers').where('userId', '==', userId)),
    readMatches(getReportsRef().where('reporterId', '==', userId)),
    readWithSubcollections(firestore.doc(`presence/${userId}`)),
    getStaffProfileRef(userId).get(),
  ]);

  const documents: DataExport['documents'] = {};
  for (const snapshot of snapshots.flat()) {
    const { path, parent } = snapshot.ref;
    const data = decodeSnapshot<DocumentData>(snapshot);
    if (data) documents[path] = DOCUMENT_CONVERTERS[parent.id]?.(data) ?? data;
  }
  return documents;
}

export async function exportData(
  { caller, now }: CallContext,
  mediaStorage?: ServerMediaStorage,
): Promise<DataExport> {
  // Throws for a deleted account.
  await getFirestore().runTransaction((transaction) => readCallerAccount(transaction, caller.id));
  const [{ displayName = '', metadata }, documents, photos = []] = await Promise.all([
    getAuth().getUser(caller.id),
    readUserDocuments(caller.id),
    mediaStorage?.listPhotos(caller.id),
  ]);
  const signIn = { email: caller.email, displayName, lastSignInAt: Date.parse(metadata.lastSignInTime) };
  return { exportedAt: now, signIn, documents, photos };
}
