import { getApp } from 'firebase/app';
import { getFunctions, httpsCallable } from 'firebase/functions';

import type { Action, ActionPayload } from '@/domain/actions/schema';
import type { SyncResponse } from '@/domain/actions/sync';
import type {
  ConnectionRequest,
  MessageRequest,
  ThreadPosition,
  ThreadRequest,
} from '@/domain/community/requests';
import type { ThreadClosureReason } from '@/domain/community/threadAccess';
import type { Message } from '@/domain/community/threads';
import { FUNCTIONS_REGION } from '@/domain/functionsRegion';
import { FORMAT_VERSION } from '@/domain/limits';
import type { Consent } from '@/domain/member/consent';
import type { DataExport } from '@/domain/member/dataExport';
import type { ReportRequest } from '@/domain/moderation/reports';
import type { DismissalRequest } from '@/domain/roster/requests';
import type { StaffNoteKey, StaffNoteRequest } from '@/domain/staff/notes';
import type { StaffProfile } from '@/domain/staff/profile';
import type { CheerRequest, InvitationAnswerRequest, InvitationRequest } from '@/domain/together/requests';

const CALL_TIMEOUT_MS = 30_000;
/** Years of history take several megabytes. */
const EXPORT_TIMEOUT_MS = 120_000;

export function getRegionalFunctions() {
  return getFunctions(getApp(), FUNCTIONS_REGION);
}

function defineCallable<Request, Response>(name: string, timeout = CALL_TIMEOUT_MS) {
  return async (request: Request): Promise<Response> => {
    const call = httpsCallable<Request, Response>(getRegionalFunctions(), name, { timeout });
    // The SDK would send an undefined field as null, which an optional field's schema rejects.
    return (await call(JSON.parse(JSON.stringify(request)))).data;
  };
}

interface SyncBatch {
  actions: Action[];
  consent: Consent | null;
}

const callSyncActions = defineCallable<SyncBatch & { formatVersion: number }, SyncResponse>('syncActions');

export function syncActions(request: SyncBatch): Promise<SyncResponse> {
  return callSyncActions({ ...request, formatVersion: FORMAT_VERSION });
}

export const exportData = defineCallable<Record<string, never>, DataExport>('exportData', EXPORT_TIMEOUT_MS);
export const deleteAccount = defineCallable<Record<string, never>, null>('deleteAccount');
export const changeConnection = defineCallable<ConnectionRequest, null>('changeConnection');
export const sendMessage = defineCallable<MessageRequest, Message>('sendMessage');
export const sendCheer = defineCallable<CheerRequest, null>('sendCheer');
export const sendInvitation = defineCallable<InvitationRequest, null>('sendInvitation');
export const answerInvitation = defineCallable<InvitationAnswerRequest, null>('answerInvitation');
export const markThreadRead = defineCallable<ThreadPosition, null>('markThreadRead');
export const backfillUnreadCounts = defineCallable<Record<string, never>, null>('backfillUnreadCounts');
export const markNoReplyNeeded = defineCallable<ThreadPosition, null>('markNoReplyNeeded');
export const getThreadClosureReason = defineCallable<ThreadRequest, ThreadClosureReason>(
  'getThreadClosureReason',
);
export const dismissAlerts = defineCallable<DismissalRequest, null>('dismissAlerts');
export const saveStaffNote = defineCallable<StaffNoteRequest, null>('saveStaffNote');
export const deleteStaffNote = defineCallable<StaffNoteKey, null>('deleteStaffNote');
export const saveStaffProfile = defineCallable<StaffProfile, null>('saveStaffProfile');
export const submitReport = defineCallable<ReportRequest, null>('submitReport');
export const adjustPlan = defineCallable<
  { memberId: string; action: ActionPayload & { id: string } },
  SyncResponse
>('adjustPlan');
