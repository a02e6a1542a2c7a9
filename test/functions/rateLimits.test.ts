import { MAX_CALLS_PER_MINUTE } from '@/domain/rateLimits';
import { ALERT_REASONS } from '@/domain/roster/alertReasons';
import { DEFAULT_STAFF_PROFILE } from '@/domain/staff/profile';
import { backend } from '@/test/support/backend';
import { NOW, toInstant } from '@/test/support/members';

const REQUESTS = {
  syncActions: { actions: [] },
  changeConnection: { otherId: 'unknown', operation: 'request' },
  adjustPlan: { memberId: 'unknown', action: { id: 'action', type: 'startProgram' } },
  sendMessage: { id: 'message', threadId: 'unknown', body: 'Hello', imageId: null },
  sendCheer: { otherId: 'unknown', utcOffsetMinutes: 0 },
  sendInvitation: { id: 'invitation', otherId: 'unknown', workoutId: 'unknown', startsAt: null },
  answerInvitation: { invitationId: 'unknown', answer: 'accepted' },
  submitReport: { target: { kind: 'member', memberId: 'unknown' }, reason: 'spam', note: '' },
  markThreadRead: { threadId: 'unknown', sequence: 0 },
  markNoReplyNeeded: { threadId: 'unknown', sequence: 0 },
  getThreadClosureReason: { threadId: 'unknown' },
  dismissAlerts: { memberId: 'unknown', reasons: ALERT_REASONS },
  saveStaffNote: { memberId: 'unknown', id: 'note', body: 'Note' },
  deleteStaffNote: { memberId: 'unknown', id: 'note' },
  saveStaffProfile: DEFAULT_STAFF_PROFILE,
  backfillUnreadCounts: {},
  exportData: {},
  deleteAccount: {},
};

async function createCaller(name, remainingCallCount) {
  const account = await backend.createAccount();
  await backend.firestore
    .doc(`rateLimits/${account.userId}/windows/${name}`)
    .set({ startedAt: toInstant(NOW), callCount: MAX_CALLS_PER_MINUTE[name] - remainingCallCount });
  await backend.setServerClock(account.userId, toInstant(NOW));
  return account;
}

function callFunction(caller, name) {
  return backend.callFunction(caller, name, REQUESTS[name]);
}

it.each(Object.keys(MAX_CALLS_PER_MINUTE))('refuses a call of %s above its limit', async (name) => {
  const caller = await createCaller(name, 0);
  await expect(callFunction(caller, name)).rejects.toMatchObject({ status: 'RESOURCE_EXHAUSTED' });
});

it('counts a call that is refused for another reason', async () => {
  const caller = await createCaller('sendMessage', 1);
  await expect(callFunction(caller, 'sendMessage')).rejects.toThrow('threadUnavailable');
  await expect(callFunction(caller, 'sendMessage')).rejects.toThrow('tooManyMessages');
});

it('limits each callable separately', async () => {
  const caller = await createCaller('sendMessage', 0);
  await expect(backend.sendActions(caller, [])).resolves.toMatchObject({ refusals: [] });
});
