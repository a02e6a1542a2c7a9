import { canReadMessage } from '@/domain/community/threadAccess';
import type { Message, Thread } from '@/domain/community/threads';
import type { Account } from '@/domain/member/account';
import { decodeSnapshot } from '@/functions/src/store/snapshots';
import type { MediaAudience } from '@/types/mediaStorage';

import type { Backend } from '../backend/createBackend';

export interface Upload {
  ownerId: string;
  mimeType: string;
  audience: MediaAudience;
}

/** The user id in a bearer token. Null if the token is invalid or revoked, or its account is disabled. */
export async function verifyCaller({ auth }: Backend, authorization = ''): Promise<string | null> {
  const token = await auth.verifyIdToken(authorization.replace('Bearer ', ''), true).catch(() => null);
  return token?.uid ?? null;
}

export async function canSeeUpload(
  { firestore }: Backend,
  callerId: string,
  uploadId: string,
  { ownerId, audience }: Upload,
): Promise<boolean> {
  const readAccount = async (userId: string) =>
    (await firestore.doc(`users/${userId}`).get()).data() as Account | undefined;
  const owner = await readAccount(ownerId);
  if (!owner || owner.deletedAt) return false;
  if (callerId === ownerId || audience.kind === 'members') return true;
  if (audience.kind === 'coach') return callerId === owner.coachId;

  const threadRef = firestore.doc(`threads/${audience.threadId}`);
  const thread = decodeSnapshot<Thread>(await threadRef.get());
  if (!thread) return false;
  if (thread.readerIds.includes(callerId)) return true;

  // A covering coach sees a photo only if its owner sent it in a message that she can read.
  const caller = { id: callerId, isCoach: (await readAccount(callerId))?.role === 'coach' };
  const { docs } = await threadRef.collection('messages').where('imageId', '==', uploadId).get();
  return docs
    .map((snapshot) => decodeSnapshot<Message>(snapshot))
    .some(({ senderId, sequence }) => senderId === ownerId && canReadMessage(thread, caller, sequence));
}
