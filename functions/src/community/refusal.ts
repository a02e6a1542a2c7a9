import type { CommunityRefusal } from '@/domain/community/requests';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

const ERROR_CODES: Record<CommunityRefusal, FunctionsErrorCode> = {
  memberUnavailable: 'failed-precondition',
  threadUnavailable: 'permission-denied',
  notYourMember: 'permission-denied',
  tooManyPendingRequests: 'resource-exhausted',
  tooManyMessages: 'resource-exhausted',
};

export function createRefusal(reason: CommunityRefusal): HttpsError {
  return new HttpsError(ERROR_CODES[reason], `Request refused with reason ${reason}.`, { reason });
}
