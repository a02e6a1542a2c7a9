import { inspect } from 'node:util';

import type { Report } from '@/domain/moderation/reports';
import { idSchema } from '@/domain/validation';
import { getReportsRef } from '@/functions/src/moderation/reports';
import { getAccountRef } from '@/functions/src/store/accounts';
import { decodeSnapshot } from '@/functions/src/store/snapshots';

import { ScriptError } from '../support/runScript';

async function readEmail(userId: string): Promise<string | undefined> {
  return (await getAccountRef(userId).get()).get('email');
}

async function formatReport(id: string, report: Report): Promise<string> {
  const { message } = report;
  // `inspect` escapes the terminal control characters that a note or message can contain.
  return inspect({
    id,
    createdAt: new Date(report.createdAt),
    reason: report.reason,
    note: report.note,
    reporter: await readEmail(report.reporterId),
    reported: { email: await readEmail(report.reportedId), ...report.reportedPerson },
    message: message && { ...message, sentAt: new Date(message.sentAt) },
  });
}

export async function formatOpenReports(): Promise<string> {
  const { docs } = await getReportsRef().orderBy('createdAt').get();
  const entries = await Promise.all(
    docs.map((snapshot) => formatReport(snapshot.id, decodeSnapshot<Report>(snapshot))),
  );
  return [...entries, `Open reports: ${entries.length}`].join('\n');
}

export async function closeReport(id: string): Promise<void> {
  const isOpen = idSchema.safeParse(id).success && (await getReportsRef().doc(id).get()).exists;
  if (!isOpen) throw new ScriptError(`No open report has the id "${id}". list-reports prints the ids.`);
  await getReportsRef().doc(id).delete();
}
