import { createHash } from 'node:crypto';

import { toPerson, type Person } from '@/domain/community/publicRows';
import { canReadMessage, type ThreadUser } from '@/domain/community/threadAccess';
import type { Message } from '@/domain/community/threads';
import type { Report, ReportRequest, ReportTarget } from '@/domain/moderation/reports';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import type { CallContext } from '../callable';
import { createRefusal } from '../refusal';
import { readAccount, readCallerAccount } from '../store/accounts';
import { readMember } from '../store/members';
import { decodeSnapshot } from '../store/snapshots';
import { getMessagesRef, readThread } from '../store/threads';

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

/** Throws for a message that `reporter` cannot read. */
async function resolveTarget(
  transaction: Transaction,
  target: ReportTarget,
  reporter: ThreadUser,
): Promise<Pick<Report, 'reportedId' | 'message'>> {
  if (target.kind === 'member') return { reportedId: target.memberId, message: null };

  const messageRef = getMessagesRef(target.threadId).doc(target.messageId);
  const thread = await readThread(transaction, target.threadId);
  const message = decodeSnapshot<Message>(await transaction.get(messageRef));
  if (!message || !thread || !canReadMessage(thread, reporter, message.sequence))
    throw createRefusal('messageUnavailable');
  const { senderId, body, imageId, sentAt } = message;
  return { reportedId: senderId, message: { body, imageId, sentAt } };
}

/** Undefined for a user who is unknown, deleted or not onboarded. */
async function readPerson(transaction: Transaction, userId: string): Promise<Person | undefined> {
  const account = await readAccount(transaction, userId);
  if (!account || account.deletedAt) return undefined;
  if (account.staff) return { displayName: account.staff.displayName, photoId: null };
  const { member } = await readMember(transaction, userId, [], '');
  return member ? toPerson(member.summary.profile) : undefined;
}

/** A report of an unknown or deleted user succeeds without a write, so the response reveals nothing about an id. */
export function submitReport(request: ReportRequest, { caller, now }: CallContext): Promise<null> {
  const { target, reason, note } = request;
  const reportRef = getReportsRef().doc(getReportId(caller.id, request));
  return getFirestore().runTransaction(async (transaction) => {
    const callerAccount = await readCallerAccount(transaction, caller.id);
    const reporter = { id: caller.id, isCoach: callerAccount?.role === 'coach' };
    const { reportedId, message } = await resolveTarget(transaction, target, reporter);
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
