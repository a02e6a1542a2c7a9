import { randomUUID } from 'node:crypto';

import { backend } from '@/test/support/backend';
import { createStaff, createStaffFor, readDocument, sendMessage } from '@/test/support/community';
import { runSweep } from '@/test/support/functions';
import { createMember, TODAY, toInstant } from '@/test/support/members';

async function swapWorkout(staff, member, workoutId) {
  const itemId = (await member.readDay()).items[0].id;
  return backend.callFunction(staff, 'adjustPlan', {
    memberId: member.userId,
    action: { id: randomUUID(), type: 'swapWorkout', date: TODAY, itemId, workoutId },
  });
}

describe('a coach’s change', () => {
  it('sets adjustedByCoach', async () => {
    const member = await createMember();
    await swapWorkout(await createStaffFor(member), member, 'five-minute-wake-up');
    expect((await member.readSummary()).enrollment.adjustedByCoach).toBe(true);
  });

  it('obeys the pregnancy rule', async () => {
    const member = await createMember({ pregnancyStatus: 'pregnant' });
    const { refusals } = await swapWorkout(await createStaffFor(member), member, 'full-body-foundations');
    expect(refusals).toMatchObject([{ reason: 'unsafeWorkout' }]);
  });

  it('is refused for a former coach', async () => {
    const member = await createMember();
    const formerCoach = await createStaffFor(member);
    await createStaffFor(member);
    await expect(swapWorkout(formerCoach, member, 'five-minute-wake-up')).rejects.toThrow('notYourMember');
  });

  it('cannot earn her member points', async () => {
    const member = await createMember();
    const action = {
      id: 'action',
      type: 'finishWorkout',
      logId: 'log',
      workoutId: 'five-minute-wake-up',
      minutes: 5,
    };
    await expect(
      backend.callFunction(await createStaffFor(member), 'adjustPlan', { memberId: member.userId, action }),
    ).rejects.toMatchObject({ status: 'INVALID_ARGUMENT' });
  });
});

describe('the reply flag', () => {
  async function createWaitingThread() {
    const member = await createMember();
    const { threadId } = await createStaffFor(member);
    await sendMessage(member, threadId);
    await member.setServerTime(`${TODAY}T20:00`);
    await sendMessage(member, threadId);
    return threadId;
  }

  async function isFlaggedAfterSweep(threadId, localTime) {
    await runSweep('flagUnansweredThreads', toInstant(localTime));
    return (await readDocument(`threads/${threadId}`)).isFlagged;
  }

  it('is set 24 hours after the oldest unanswered message', async () => {
    const threadId = await createWaitingThread();
    expect([
      await isFlaggedAfterSweep(threadId, '2027-01-07T11:55'),
      await isFlaggedAfterSweep(threadId, '2027-01-07T12:05'),
    ]).toEqual([false, true]);
  });

  it('lets any coach answer once, which clears it', async () => {
    const threadId = await createWaitingThread();
    const coveringCoach = await createStaff();
    await isFlaggedAfterSweep(threadId, '2027-01-07T13:00');
    await sendMessage(coveringCoach, threadId);

    expect(await isFlaggedAfterSweep(threadId, '2027-01-09T13:00')).toBe(false);
    await expect(sendMessage(coveringCoach, threadId)).rejects.toThrow('threadUnavailable');
  });
});
