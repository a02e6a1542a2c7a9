import type { Consent } from '@/domain/member/consent';

import { getUserKey, readRecord, removeRecords, writeRecord } from '../storage';

function getConsentKey(userId: string): string {
  return getUserKey(userId, 'unsent/consent');
}

/** The consent that she gave on this device, until the stored mirror's account holds it. */
export function readUnsentConsent(userId: string): Promise<Consent | null> {
  return readRecord(getConsentKey(userId));
}

export function writeUnsentConsent(userId: string, consent: Consent | null): Promise<void> {
  return consent ? writeRecord(getConsentKey(userId), consent) : removeRecords([getConsentKey(userId)]);
}
