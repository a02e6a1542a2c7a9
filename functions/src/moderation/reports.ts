import { createHash } from 'node:crypto';

import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { toPerson, type Person } from '@/domain/community/publicRows';
import type { Message } from '@/domain/community/threads';
import type { Report, ReportRequest, ReportTarget } from '@/domain/moderation/reports';

import type { CallContext } from '../callable';
import { createRefusal } from '../refusal';
import { readAccount, readCallerAccount } from '../store/accounts';
import { readSummary } from '../store/members';
import { decodeSnapshot } from '../store/snapshots';
import { getThreadRef, readThread } from '../store/threads';

const REPORT_ID_LENGTH = 16;

export function getReportsRef() {
  return getFirestore().collection('reports');
}

/** A hash of the request, so that a retry after a lost response creates no duplicate. */
function getReportId(reporterId: string, request: ReportRequest): string {
  return createHash('sha256')
    .update(JSON.stringify([reporterId, request]))
    .digest('hex')
    .slice(0, REPORT_ID_LENGTH);
}

/** Throws for a message unless `reporterId` is a party to its thread. */
async function resolveTarget(
  transaction: Transaction,
  target: ReportTarget,
  reporterId: string,
): Promise<Pick<Report, 'reportedId' | 'message'>> {
  if (target.kind === 'member') return { reportedId: target.memberId, message: null };

  const messageRef = getThreadRef(target.threadId).collection('messages').doc(target.messageId);
  const thread = await readThread(transaction, target.threadId);
  const message = decodeSnapshot<Message>(await transaction.get(messageRef));
  if (!message || !thread?.memberIds.includes(reporterId)) throw createRefusal('messageUnavailable');
  const { senderId, body, imageId, sentAt } = message;
  return { reportedId: senderId, message: { body, imageId, sentAt } };
}

/** Undefined for a user who is unknown, deleted or not onboarded. */
async function readPerson(transaction: Transaction, userId: string): Promise<Person | undefined> {
  const account = await readAccount(transaction, userId);
  if (!account || account.deletedAt) return undefined;
  if (account.staff) return { displayName: account.staff.displayName, photoId: null };
  const summary = await readSummary(transaction, userId);
  return summary && toPerson(summary.profile);
}

/** A report of an unknown or deleted user succeeds without a write, so the response reveals nothing about an id. */
export function submitReport(request: ReportRequest, { caller, now }: CallContext): Promise<null> {
  const { target, reason, note } = request;
  const reportRef = getReportsRef().doc(getReportId(caller.id, request));
  return getFirestore().runTransaction(async (transaction) => {
    const callerAccount = await readCallerAccount(transaction, caller.id);
    const { reportedId, message } = await resolveTarget(transaction, target, caller.id);
    if (!callerAccount || reportedId === caller.id) throw createRefusal('memberUnavailable');

    const reportedPerson = await readPerson(transaction, reportedId);
    const isDuplicate = (await transaction.get(reportRef)).exists;
    if (!reportedPerson || isDuplicate) return null;

    transaction.create(reportRef, {
      reporterId: caller.id,
      reportedId,
      reportedPerson,
      message,
      reason,
      note,
      createdAt: now,
    } satisfies Report);
    return null;
  });
}
