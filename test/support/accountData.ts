import { randomUUID } from 'node:crypto';

import { requestJson } from '@/dev/backend/requestJson';
import { DEV_PROJECT_ID } from '@/dev/ports';

import { backend } from './backend';
import { changeConnection, connectMembers, createStaffFor, sendInvitation, sendMessage } from './community';
import { createMember, TODAY } from './members';
import { TEST_PORTS } from './testStack';

/** A query that names no collection returns every document, so this also covers collections added later. */
export async function findPathsContaining(texts) {
  const results = await requestJson(
    `http://127.0.0.1:${TEST_PORTS.firestore}/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      body: { structuredQuery: { from: [{ allDescendants: true }] } },
      bearerToken: 'owner',
    },
  );
  return results
    .filter(({ document }) => texts.some((text) => JSON.stringify(document).includes(text)))
    .map(({ document }) => document.name.split('/documents/')[1]);
}

function reportMember(reporter, reported) {
  const target = { kind: 'member', memberId: reported.userId };
  return backend.callFunction(reporter, 'submitReport', { target, reason: 'spam', note: '' });
}

async function startConversation(member, other) {
  const threadId = await connectMembers(member, other);
  for (const sender of [member, other]) {
    const { userId } = sender;
    await sendMessage(sender, threadId);
    await backend.firestore.doc(`readMarkers/${threadId}_${userId}`).set({ threadId, userId, sequence: 1 });
  }
}

async function startInvitedWorkout(member, other) {
  const invitationId = await sendInvitation(member, other);
  await backend.firestore
    .doc(`invitations/${invitationId}/workoutPresence/${member.userId}`)
    .set({ status: 'training', updatedAt: new Date() });
}

/** A member with a unique name and a document in every collection that can hold a member's data. */
export async function createMemberWithAllData() {
  const [member, friend, blocked] = await Promise.all([
    createMember({ displayName: `Member ${randomUUID().slice(0, 13)}` }),
    createMember(),
    createMember(),
  ]);
  const entry = {
    id: 'entry',
    date: TODAY,
    weightKg: 65,
    waistCm: null,
    hipsCm: null,
    photoIds: [],
    note: '',
  };
  await member.sendAction({ type: 'saveProgressEntry', entry });
  await member.sendAction({
    type: 'finishWorkout',
    logId: 'log',
    workoutId: 'five-minute-wake-up',
    minutes: 5,
  });
  await startConversation(member, friend);
  await member.sendAction({ type: 'updateProfile', changes: { isWeekShared: true } });
  await startInvitedWorkout(member, friend);
  await changeConnection(member, 'block', blocked);
  await reportMember(member, blocked);
  await reportMember(friend, member);
  const coach = await createStaffFor(member);
  await sendMessage(member, coach.threadId);
  await backend.callFunction(coach, 'saveStaffNote', { memberId: member.userId, id: 'note', body: 'Note' });
  await backend.resetServerClock(member.userId);
  return { member, friend, blocked };
}
