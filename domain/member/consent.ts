import { z } from 'zod/v3';

import { instantSchema } from '../validation';

/** The version of the consent statement and the terms. Raising it asks every member again. */
const CONSENT_VERSION = 1;

/** Covers being 18 or over, the terms, and the use of her health data. */
export const consentSchema = z.object({ version: z.number().int().min(1), givenAt: instantSchema }).strict();

export type Consent = z.infer<typeof consentSchema>;

export const consentFormSchema = z.object({ hasConsented: z.boolean().refine(Boolean, 'consentRequired') });

export function createConsent(givenAt: number): Consent {
  return { version: CONSENT_VERSION, givenAt };
}

export function isCurrentConsent(consent: Consent | null | undefined): boolean {
  return (consent?.version ?? 0) >= CONSENT_VERSION;
}

/** Keeps the first consent to the highest version. `now` bounds the time that a fast device clock reports. */
export function mergeConsent(stored: Consent | null, incoming: Consent | null, now: number): Consent | null {
  if (!incoming || incoming.version <= (stored?.version ?? 0)) return stored;
  return { ...incoming, givenAt: Math.min(incoming.givenAt, now) };
}
