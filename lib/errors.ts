import type { CallRefusal } from '@/domain/callRefusal';
import { MAX_HOURS_UNTIL_PURGE } from '@/domain/member/deletion';
import { t } from '@/locales';
import type { common } from '@/locales/en/common';

const MESSAGE_KEY_BY_CODE: Record<string, keyof typeof common.errors> = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-email': 'emailInvalid',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-not-found': 'accountNotFound',
  'auth/user-disabled': 'accountNotFound',
  'auth/wrong-password': 'wrongPassword',
  'auth/invalid-credential': 'invalidCredential',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/network-request-failed': 'offline',
  'functions/internal': 'offline',
  'functions/deadline-exceeded': 'offline',
  unavailable: 'offline',
};

export function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

/** The reason for which a callable refused the request, if that is what `error` is. */
export function getRefusalReason(error: unknown): CallRefusal | undefined {
  return error instanceof Error && 'details' in error
    ? (error.details as { reason?: CallRefusal } | undefined)?.reason
    : undefined;
}

/** The text that she sees for `error`. A raw error is never shown. */
export function getErrorMessage(error: unknown): string {
  const messageKey = getRefusalReason(error) ?? MESSAGE_KEY_BY_CODE[getErrorCode(error)] ?? 'unknown';
  return t(`common.errors.${messageKey}`, { purgeHours: MAX_HOURS_UNTIL_PURGE });
}
