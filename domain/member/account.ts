import { FORMAT_VERSION } from '../limits';
import type { Consent } from './consent';
import type { AlertDismissals } from '../roster/alertReasons';

export const SPECIALTIES = ['trainer', 'nutritionist'] as const;
export type Specialty = (typeof SPECIALTIES)[number];

/** The account field that holds a member's staff of each specialty. */
export const STAFF_ID_FIELDS = { trainer: 'coachId', nutritionist: 'nutritionistId' } as const;

/** Stored at `users/{userId}`. Only the server writes it. */
export interface Account {
  formatVersion: number;
  email: string;
  createdAt: number;
  role: 'member' | 'coach' | 'admin';
  /** Set for the `coach` role. */
  staff: { specialty: Specialty; displayName: string } | null;
  consent: Consent | null;
  isOnboarded: boolean;
  coachId: string | null;
  nutritionistId: string | null;
  alertDismissals: Record<Specialty, AlertDismissals>;
  entitlements: string[];
  /** False for a version 1 account until `backfillUnreadCounts` has run for it. */
  hasUnreadCounts: boolean;
  /** Members whose rows the app leaves out for her, without saying which of the two blocked the other. */
  hiddenUserIds: string[];
  /** Set while an operator has barred her from public rows, new connections and sending messages. */
  suspendedAt: number | null;
  deletedAt: number | null;
}

export function createAccount(email: string, createdAt: number): Account {
  return {
    formatVersion: FORMAT_VERSION,
    email,
    createdAt,
    role: 'member',
    staff: null,
    consent: null,
    isOnboarded: false,
    coachId: null,
    nutritionistId: null,
    alertDismissals: { trainer: {}, nutritionist: {} },
    entitlements: [],
    hasUnreadCounts: true,
    hiddenUserIds: [],
    suspendedAt: null,
    deletedAt: null,
  };
}
