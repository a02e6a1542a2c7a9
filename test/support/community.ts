import { randomUUID } from 'node:crypto';

import { getPairId } from '@/domain/community/connections';
import { getCoachThreadId } from '@/domain/community/threads';
import { COMMANDS } from '@/scripts/operator/commands';

import { backend } from './backend';
import './functions';
import { NOW, toInstant } from './members';

export function changeConnection(actor, operation, other) {
  return backend.callFunction(actor, 'changeConnection', { otherId: other.userId, operation });
}

/** Returns the id of their thread. */
export async function connectMembers(first, second) {
  await changeConnection(first, 'request', second);
  await changeConnection(second, 'accept', first);
  return getPairId(first.userId, second.userId);
}

export function sendMessage(sender, threadId, fields = {}) {
  return backend.callFunction(sender, 'sendMessage', {
    id: randomUUID(),
    threadId,
    body: 'Hello',
    imageId: null,
    ...fields,
  });
}

/** Returns the invitation's id. */
export async function sendInvitation(sender, recipient, fields = {}) {
  const request = {
    id: randomUUID(),
    otherId: recipient.userId,
    workoutId: 'five-minute-wake-up',
    startsAt: null,
    ...fields,
  };
  await backend.callFunction(sender, 'sendInvitation', request);
  return request.id;
}

export async function readDocument(path) {
  return (await backend.firestore.doc(path).get()).data();
}

/** Sets the role directly, since granting it would also assign the members of tests running in parallel. */
export async function createStaff(specialty = 'trainer') {
  const account = await backend.createAccount({ name: 'Test Coach' });
  await backend.setServerClock(account.userId, toInstant(NOW));
  await backend.sendActions(account, []);
  await backend.firestore
    .doc(`users/${account.userId}`)
    .update({ role: 'coach', staff: { specialty, displayName: account.name } });
  return account;
}

export async function createStaffFor(member, specialty = 'trainer') {
  const staff = await createStaff(specialty);
  await COMMANDS.reassign.run(member.email, staff.email);
  return { ...staff, threadId: getCoachThreadId(member.userId, specialty) };
}
