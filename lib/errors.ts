import type { CommunityRefusal } from '@/domain/community/requests';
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

/** The text that she sees for `error`. A raw error is never shown. */
export function getErrorMessage(error: unknown): string {
  const reason =
    error instanceof Error && 'details' in error
      ? (error.details as { reason?: CommunityRefusal } | undefined)?.reason
      : undefined;
  return t(`common.errors.${reason ?? MESSAGE_KEY_BY_CODE[getErrorCode(error)] ?? 'unknown'}`);
}
