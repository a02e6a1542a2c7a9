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
  return audience.kind === 'coach' && callerId === owner.coachId;
}
