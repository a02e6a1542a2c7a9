import type { CallRefusal } from '@/domain/callRefusal';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

const ERROR_CODES: Record<CallRefusal, FunctionsErrorCode> = {
  accountDeleted: 'permission-denied',
  memberUnavailable: 'failed-precondition',
  messageUnavailable: 'permission-denied',
  threadUnavailable: 'permission-denied',
  invitationUnavailable: 'failed-precondition',
  workoutUnavailable: 'failed-precondition',
  startTimeOutOfRange: 'out-of-range',
  duplicateInvitation: 'failed-precondition',
  tooManyInvitations: 'resource-exhausted',
  newerMessage: 'failed-precondition',
  notYourMember: 'permission-denied',
  notYourNote: 'permission-denied',
  tooManyPendingRequests: 'resource-exhausted',
  tooManyMessages: 'resource-exhausted',
  tooManyRequests: 'resource-exhausted',
};

export function createRefusal(reason: CallRefusal): HttpsError {
  return new HttpsError(ERROR_CODES[reason], `Request refused with reason ${reason}.`, { reason });
}
