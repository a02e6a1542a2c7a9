import { syncRequestSchema } from '@/domain/actions/syncRequest';
import {
  adjustmentRequestSchema,
  connectionRequestSchema,
  messageRequestSchema,
  threadPositionSchema,
  threadRequestSchema,
} from '@/domain/community/requests';
import { FUNCTIONS_REGION } from '@/domain/functionsRegion';
import { PURGE_INTERVAL_HOURS } from '@/domain/member/deletion';
import { reportRequestSchema } from '@/domain/moderation/reports';
import { dismissalRequestSchema } from '@/domain/roster/requests';
import { staffNoteKeySchema, staffNoteRequestSchema } from '@/domain/staff/notes';
import { staffProfileSchema } from '@/domain/staff/profile';
import {
  cheerRequestSchema,
  invitationAnswerRequestSchema,
  invitationRequestSchema,
} from '@/domain/together/requests';
import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod/v3';

import { deleteAccount, purgeDeletedAccounts } from './accountDeletion';
import { createCallable } from './callable';
import { changeConnection } from './community/changeConnection';
import { sendMessage } from './community/messages';
import { clearPastTrainingDates } from './community/publicCopies';
import { backfillUnreadCounts, markThreadRead } from './community/unreadCounts';
import { exportData } from './dataExport';
import { migrateVersion1Accounts } from './migrateVersion1Accounts';
import { submitReport } from './moderation/reports';
import type { ServerServices } from './services';
import { adjustPlan } from './staff/adjustPlan';
import { assignWaitingMembers } from './staff/assignment';
import { dismissAlerts } from './staff/dismissAlerts';
import { flagUnansweredThreads } from './staff/flagThreads';
import { getThreadClosureReason } from './staff/getThreadClosureReason';
import { markNoReplyNeeded } from './staff/markNoReplyNeeded';
import { deleteStaffNote, saveStaffNote } from './staff/notes';
import { refreshRoster } from './staff/roster';
import { saveStaffProfile } from './staff/saveStaffProfile';
import { syncActions } from './syncActions';
import { answerInvitation } from './together/answerInvitation';
import { sendCheer } from './together/sendCheer';
import { sendInvitation } from './together/sendInvitation';

export function createFunctions(services: ServerServices) {
  const { clock } = services;
  initializeApp();
  setGlobalOptions({ region: FUNCTIONS_REGION });

  function createSweep(schedule: string, runSweep: (now: number) => Promise<void>) {
    return onSchedule({ schedule, timeoutSeconds: 540 }, async () => runSweep(await clock(null)));
  }

  return {
    syncActions: createCallable(clock, 'syncActions', syncRequestSchema, syncActions),
    changeConnection: createCallable(clock, 'changeConnection', connectionRequestSchema, (request, context) =>
      changeConnection(request, context, services),
    ),
    sendMessage: createCallable(clock, 'sendMessage', messageRequestSchema, (request, context) =>
      sendMessage(request, context, services),
    ),
    sendCheer: createCallable(clock, 'sendCheer', cheerRequestSchema, (request, context) =>
      sendCheer(request, context, services),
    ),
    sendInvitation: createCallable(clock, 'sendInvitation', invitationRequestSchema, (request, context) =>
      sendInvitation(request, context, services),
    ),
    answerInvitation: createCallable(
      clock,
      'answerInvitation',
      invitationAnswerRequestSchema,
      (request, context) => answerInvitation(request, context, services),
    ),
    markThreadRead: createCallable(clock, 'markThreadRead', threadPositionSchema, markThreadRead),
    backfillUnreadCounts: createCallable(
      clock,
      'backfillUnreadCounts',
      z.object({}).strict(),
      backfillUnreadCounts,
    ),
    markNoReplyNeeded: createCallable(clock, 'markNoReplyNeeded', threadPositionSchema, markNoReplyNeeded),
    getThreadClosureReason: createCallable(
      clock,
      'getThreadClosureReason',
      threadRequestSchema,
      getThreadClosureReason,
    ),
    dismissAlerts: createCallable(clock, 'dismissAlerts', dismissalRequestSchema, dismissAlerts),
    adjustPlan: createCallable(clock, 'adjustPlan', adjustmentRequestSchema, adjustPlan),
    saveStaffNote: createCallable(clock, 'saveStaffNote', staffNoteRequestSchema, saveStaffNote),
    deleteStaffNote: createCallable(clock, 'deleteStaffNote', staffNoteKeySchema, deleteStaffNote),
    saveStaffProfile: createCallable(clock, 'saveStaffProfile', staffProfileSchema, saveStaffProfile),
    submitReport: createCallable(clock, 'submitReport', reportRequestSchema, submitReport),
    exportData: createCallable(clock, 'exportData', z.object({}).strict(), (_request, context) =>
      exportData(context, services.mediaStorage),
    ),
    deleteAccount: createCallable(clock, 'deleteAccount', z.object({}).strict(), deleteAccount),

    flagUnansweredThreads: createSweep('every 10 minutes', flagUnansweredThreads),
    // Catches a member whose assignment failed, or raced with the first grant of a role.
    assignWaitingMembers: createSweep('every 60 minutes', assignWaitingMembers),
    clearPastTrainingDates: createSweep('every 10 minutes', clearPastTrainingDates),
    refreshRoster: createSweep('every 10 minutes', refreshRoster),
    migrateVersion1Accounts: createSweep('every 10 minutes', migrateVersion1Accounts),
    purgeDeletedAccounts: createSweep(`every ${PURGE_INTERVAL_HOURS} hours`, (now) =>
      purgeDeletedAccounts(now, services.mediaStorage),
    ),
  };
}
