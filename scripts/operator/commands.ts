import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import type { Account, Specialty } from '@/domain/member/account';
import { displayNameSchema } from '@/domain/member/profile';
import { resetPersonField } from '@/functions/src/moderation/resetPersonField';
import { reinstateMember, suspendMember } from '@/functions/src/moderation/suspension';
import { assignStaff } from '@/functions/src/staff/assignment';
import { setRole } from '@/functions/src/staff/roles';
import { getAccountRef } from '@/functions/src/store/accounts';
import { decodeSnapshot } from '@/functions/src/store/snapshots';

import { closeReport, formatOpenReports } from './reports';
import { ScriptError } from '../support/runScript';

async function findAccount(email: string): Promise<Account & { id: string }> {
  const accounts = await getFirestore()
    .collection('users')
    .where('email', '==', email.trim().toLowerCase())
    .where('deletedAt', '==', null)
    .get();
  const [snapshot] = accounts.docs;
  if (!snapshot)
    throw new ScriptError(`No account has the email ${email}. Its owner must sign up in the app first.`);
  return { ...decodeSnapshot<Account>(snapshot), id: snapshot.id };
}

async function findUserId(email: string): Promise<string> {
  return (await findAccount(email)).id;
}

async function findMemberId(email: string): Promise<string> {
  const { id, isOnboarded, staff } = await findAccount(email);
  if (!isOnboarded || staff) throw new ScriptError(`${email} is not an onboarded member.`);
  return id;
}

async function grantStaffRole(email: string, specialty: Specialty, name: string): Promise<void> {
  const { data: displayName } = displayNameSchema.safeParse(name);
  if (!displayName) throw new ScriptError(`<name> must have 2 to 30 characters; received "${name}".`);
  await setRole(await findUserId(email), { role: 'coach', staff: { specialty, displayName } });
}

async function reassignMember(memberEmail: string, staffEmail: string): Promise<void> {
  const memberId = await findMemberId(memberEmail);
  const { id: staffId, staff } = await findAccount(staffEmail);
  if (!staff) throw new ScriptError(`${staffEmail} is neither a coach nor a nutritionist.`);
  await assignStaff(memberId, staff.specialty, staffId);
}

interface Command {
  parameters: string[];
  /** A string result is printed. */
  run(...values: string[]): Promise<unknown>;
}

export const COMMANDS: Record<string, Command> = {
  'grant-coach': {
    parameters: ['<email>', '<name>'],
    run: (email, name) => grantStaffRole(email, 'trainer', name),
  },
  'grant-nutritionist': {
    parameters: ['<email>', '<name>'],
    run: (email, name) => grantStaffRole(email, 'nutritionist', name),
  },
  'grant-admin': {
    parameters: ['<email>'],
    run: async (email) => setRole(await findUserId(email), { role: 'admin', staff: null }),
  },
  'remove-role': {
    parameters: ['<email>'],
    run: async (email) => setRole(await findUserId(email), { role: 'member', staff: null }),
  },
  reassign: { parameters: ['<member email>', '<staff email>'], run: reassignMember },
  'list-reports': { parameters: [], run: formatOpenReports },
  'close-report': { parameters: ['<report id>'], run: closeReport },
  'reset-name': {
    parameters: ['<email>'],
    run: async (email) => resetPersonField(await findMemberId(email), 'displayName'),
  },
  'reset-photo': {
    parameters: ['<email>'],
    run: async (email) => resetPersonField(await findMemberId(email), 'photoId'),
  },
  suspend: {
    parameters: ['<email>'],
    run: async (email) => suspendMember(await findMemberId(email), Date.now()),
  },
  reinstate: { parameters: ['<email>'], run: async (email) => reinstateMember(await findUserId(email)) },
  'grant-entitlement': {
    parameters: ['<email>', '<entitlement>'],
    run: async (email, entitlement) =>
      getAccountRef(await findUserId(email)).update({ entitlements: FieldValue.arrayUnion(entitlement) }),
  },
  'remove-entitlement': {
    parameters: ['<email>', '<entitlement>'],
    run: async (email, entitlement) =>
      getAccountRef(await findUserId(email)).update({ entitlements: FieldValue.arrayRemove(entitlement) }),
  },
};
