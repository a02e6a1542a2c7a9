import { randomUUID } from 'node:crypto';

import { backend } from '@/test/support/backend';
import { createStaffFor } from '@/test/support/community';
import { createMember, TODAY } from '@/test/support/members';
import { STAFF_AUTHORS } from '@/test/support/staffActions';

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

  it('is attributed to the caller, whatever staffAuthor the request has', async () => {
    const member = await createMember();
    const nutritionist = await createStaffFor(member, 'nutritionist');
    const action = {
      id: 'action',
      type: 'adjustTraining',
      settings: { minutesPerDay: 30 },
      keepsProgram: true,
      staffAuthor: STAFF_AUTHORS.trainer,
    };
    await backend.callFunction(nutritionist, 'adjustPlan', { memberId: member.userId, action });
    expect((await member.readSummary()).staffEdits).toMatchObject([
      { field: 'minutesPerDay', author: { id: nutritionist.userId, specialty: 'nutritionist' } },
    ]);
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
