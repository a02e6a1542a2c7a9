import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { getAccountRef } from '@/functions/src/store/accounts';

import { ScriptError } from '../support/runScript';

async function findUserId(email: string): Promise<string> {
  const accounts = await getFirestore()
    .collection('users')
    .where('email', '==', email.trim().toLowerCase())
    .where('deletedAt', '==', null)
    .get();
  const userId = accounts.docs[0]?.id;
  if (!userId)
    throw new ScriptError(`No account has the email ${email}. Its owner must sign up in the app first.`);
  return userId;
}

interface Command {
  parameters: string[];
  run(...values: string[]): Promise<unknown>;
}

export const COMMANDS: Record<string, Command> = {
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
