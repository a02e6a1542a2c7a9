import { canUseThread, type Thread } from '@/domain/community/threads';
import type { Account } from '@/domain/member/account';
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
  { ownerId, audience }: Upload,
): Promise<boolean> {
  const readAccount = async (userId: string) =>
    (await firestore.doc(`users/${userId}`).get()).data() as Account | undefined;
  const owner = await readAccount(ownerId);
  if (!owner || owner.deletedAt) return false;
  if (callerId === ownerId || audience.kind === 'members') return true;
  if (audience.kind === 'coach') return callerId === owner.coachId;

  const thread = (await firestore.doc(`threads/${audience.threadId}`).get()).data() as Thread | undefined;
  return (
    thread !== undefined && canUseThread(thread, callerId, (await readAccount(callerId))?.role === 'coach')
  );
}
