import { addDefaults, type MigrationStep } from './step';
import { addDayPlanFacts, addSummaryPlanFacts } from './version2Plan';
import type { Thread } from '../community/threads';
import type { StoredDay, StoredSummary } from '../member/storedFormat';
import type { OrdinaryEnrollment } from '../member/types';
import type { PlayerSession } from '../player/session';

/** Version 1 kept no record of the program that a pregnant or postnatal member was on before. */
function findOrdinaryEnrollment({ profile, enrollment }: StoredSummary): OrdinaryEnrollment | null {
  const { stamp, programId, startDate, assignedByCoach } = enrollment;
  return profile.pregnancyStatus === 'none' ? { stamp, programId, startDate, assignedByCoach } : null;
}

function migrateSummary(summary: StoredSummary): StoredSummary {
  return {
    ...addDefaults(addSummaryPlanFacts(summary), {
      attemptDates: [],
      ordinaryEnrollment: findOrdinaryEnrollment(summary),
      watchedMasterClassIds: [],
      openedUtcOffsetMinutes: summary.profile.utcOffsetMinutes,
    }),
    profile: addDefaults(summary.profile, { gymEquipment: [] }),
  };
}

function migrateDay(day: StoredDay): StoredDay {
  return {
    ...addDefaults(day, { pickedUpIds: [] }),
    facts: addDefaults(addDayPlanFacts(day).facts, { matchAnswers: [] }),
  };
}

/** A thread that version 1 flagged has no cover grant, and so no covering staff, until the next sweep. */
function migrateThread(thread: Thread): Thread {
  return addDefaults(thread, { unreadCounts: {}, hasUnread: {}, coverGrant: null, formerStaffIds: null });
}

/** From release 1.0 to 1.1. To add a stored field, make it required in its type and give its default here. */
export const STEP_TO_VERSION_2: MigrationStep = {
  documents: {
    users: (account) => addDefaults(account, { hasUnreadCounts: false, consent: null, suspendedAt: null }),
    members: migrateSummary,
    days: migrateDay,
    threads: migrateThread,
    peers: (row) => addDefaults(row, { trainedUntil: null }),
    connections: (connection) => addDefaults(connection, { isWithdrawn: false }),
  },
  actions: {},
  deviceRecords: {
    'catalog/index': (index: object) => ({ ...index, chunkFormatVersion: 1 }),
    threads: (threads: Thread[] | null) => threads && threads.map(migrateThread),
    'unsent/messages': (messages: object[]) =>
      messages.map((message) => ({ ...message, needsReencoding: true })),
    player: (session: PlayerSession | null) => session && addDefaults(session, { priorAttemptIds: [] }),
  },
  catalogEntries: {},
};
