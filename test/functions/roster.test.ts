import { getFirestore } from 'firebase-admin/firestore';

import { buildAction } from '@/dev/backend/buildAction';
import { DAY_MS } from '@/domain/dates';
import { migrateVersion1Accounts } from '@/functions/src/migrateVersion1Accounts';
import { dismissAlerts } from '@/functions/src/staff/dismissAlerts';
import { refreshRoster } from '@/functions/src/staff/roster';
import { syncActions } from '@/functions/src/syncActions';
import { COMMANDS } from '@/scripts/operator/commands';
import sample from '@/test/storedData/version1.json';
import {
  addMembers,
  addStaff,
  createCallContext,
  getEmail,
  readField,
  sendMessageAs,
  setUpIsolatedProject,
} from '@/test/support/isolatedProject';

setUpIsolatedProject();

const IN_TEN_DAYS = Date.now() + 10 * DAY_MS;

async function readReasons(specialty = 'trainer', memberId = 'member') {
  return (await readField(`roster/${memberId}`, `alerts.${specialty}`)).map(({ reason }) => reason);
}

describe('a member whom the sweep finds inactive', () => {
  const dismissAs = (staffId, reasons = ['inactive']) =>
    dismissAlerts({ memberId: 'member', reasons }, createCallContext(staffId, IN_TEN_DAYS));

  const sendAction = (payload) =>
    syncActions(
      { actions: [buildAction(payload, { at: IN_TEN_DAYS })] },
      createCallContext('member', IN_TEN_DAYS),
    );

  beforeEach(async () => {
    await addStaff('grant-coach', 'coach');
    await addMembers('member');
    await refreshRoster(IN_TEN_DAYS);
  });

  it.each([
    ['her coach dismisses it', () => dismissAs('coach')],
    ['her coach sends a message', () => sendMessageAs('coach', 'member_trainer', { now: IN_TEN_DAYS })],
    [
      'she logs a workout',
      () => sendAction({ type: 'finishWorkout', logId: 'log', workoutId: 'five-minute-wake-up', minutes: 5 }),
    ],
    ['she pauses', () => sendAction({ type: 'setPaused', isPaused: true })],
    ['she is suspended', () => COMMANDS.suspend.run(getEmail('member'))],
  ])('loses the alert when %s', async (_name, runOperation) => {
    await runOperation();
    expect(await readReasons()).toEqual([]);
  });

  it.each([
    ['she sends a message', () => sendMessageAs('member', 'member_trainer', { now: IN_TEN_DAYS })],
    ['her coach dismisses another reason', () => dismissAs('coach', ['newMember'])],
  ])('keeps the alert when %s', async (_name, runOperation) => {
    await runOperation();
    expect(await readReasons()).toEqual(['inactive']);
  });

  it('keeps the nutritionist’s alert when her coach dismisses it', async () => {
    await dismissAs('coach');
    expect(await readReasons('nutritionist')).toEqual(['inactive']);
  });

  it('does not regain a dismissed alert in a later sweep', async () => {
    await dismissAs('coach');
    await refreshRoster(IN_TEN_DAYS + 30 * DAY_MS);
    expect(await readReasons()).toEqual([]);
  });

  it('is skipped by a sweep before her refreshAt', async () => {
    await getFirestore().doc('roster/member').update({ displayName: 'Not refreshed' });
    await refreshRoster((await readField('roster/member', 'refreshAt')) - 1);
    expect(await readField('roster/member', 'displayName')).toBe('Not refreshed');
  });

  it('has no entry once she becomes staff', async () => {
    await addStaff('grant-coach', 'member');
    expect((await getFirestore().collection('roster').get()).size).toBe(0);
  });

  describe('after a reassignment', () => {
    beforeEach(async () => {
      await addStaff('grant-coach', 'successor');
      await COMMANDS.reassign.run(getEmail('member'), getEmail('successor'));
    });

    it('is in the new coach’s roster', async () => {
      expect(await readField('roster/member', 'coachId')).toBe('successor');
    });

    it('cannot be dismissed by the former coach', async () => {
      await expect(dismissAs('coach')).rejects.toThrow('notYourMember');
    });
  });
});

it('finds an inactive version 1 member who never syncs again', async () => {
  await Promise.all(
    Object.entries(sample.firestore).map(([path, data]) => getFirestore().doc(path).set(data)),
  );
  await migrateVersion1Accounts(Date.parse('2027-01-06T17:00Z'));
  await refreshRoster(Date.parse('2027-01-13T17:00Z'));
  expect(await readReasons('trainer', sample.userIds.member)).toEqual(['inactive']);
});
