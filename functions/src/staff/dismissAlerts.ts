import { isAssignedStaff } from '@/domain/community/threadAccess';
import type { Thread } from '@/domain/community/threads';
import { STAFF_ID_FIELDS, type Specialty } from '@/domain/member/account';
import { recordAlertDismissals } from '@/domain/roster/alerts';
import type { DismissalRequest } from '@/domain/roster/requests';
import type { Alert } from '@/domain/roster/types';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import type { CallContext } from '../callable';
import { createRefusal } from '../refusal';
import { getAccountRef, readAccount, readCallerAccount } from '../store/accounts';
import { readSummary } from '../store/members';
import { readRosterEntry, writeRosterEntry } from '../store/roster';

interface Dismissal {
  memberId: string;
  specialty: Specialty;
  alerts: Alert[];
}

/** Dismissals are on her account, which every sync reads already, so that a sync need not read her roster entry. */
async function writeDismissal(
  transaction: Transaction,
  { memberId, specialty, alerts }: Dismissal,
  now: number,
): Promise<void> {
  if (alerts.length === 0) return;
  const [account, summary] = await Promise.all([
    readAccount(transaction, memberId),
    readSummary(transaction, memberId),
  ]);
  if (!account || !summary) return;

  const reasons = alerts.map(({ reason }) => reason);
  const alertDismissals = recordAlertDismissals(account, specialty, reasons, now);
  transaction.update(getAccountRef(memberId), { alertDismissals });
  await writeRosterEntry(transaction, memberId, { account: { ...account, alertDismissals }, summary }, now);
}

/** Dismisses the member's open alerts with one of `reasons`, for the caller's specialty. A repeated call changes nothing. */
export function dismissAlerts(
  { memberId, reasons }: DismissalRequest,
  { caller, now }: CallContext,
): Promise<null> {
  return getFirestore().runTransaction(async (transaction) => {
    const [callerAccount, entry] = await Promise.all([
      readCallerAccount(transaction, caller.id),
      readRosterEntry(transaction, memberId),
    ]);
    const specialty = callerAccount?.staff?.specialty;
    if (!specialty || entry?.[STAFF_ID_FIELDS[specialty]] !== caller.id) throw createRefusal('notYourMember');

    const alerts = entry.alerts[specialty].filter(({ reason }) => reasons.includes(reason));
    await writeDismissal(transaction, { memberId, specialty, alerts }, now);
    return null;
  });
}

/**
 * Dismisses the open alerts of the thread's member if the caller is its assigned staff. It reads and then writes, so
 * it must follow the transaction's other reads and precede its other writes.
 */
export async function dismissThreadAlerts(
  transaction: Transaction,
  thread: Thread,
  { caller, now }: CallContext,
): Promise<void> {
  if (!thread.coaching || !isAssignedStaff(thread, caller.id)) return;
  const { memberId, specialty } = thread.coaching;
  const entry = await readRosterEntry(transaction, memberId);
  await writeDismissal(transaction, { memberId, specialty, alerts: entry?.alerts[specialty] ?? [] }, now);
}
