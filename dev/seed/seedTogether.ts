import { DAY_MS } from '@/domain/dates';
import { startOfHour } from 'date-fns/startOfHour';

import { SAMPLE_ACCOUNTS } from './sampleAccounts';
import { buildAction } from '../backend/buildAction';
import type { Backend } from '../backend/createBackend';

/** Shares the weeks of the two connected sample members, and has one invite the other for tomorrow. */
export async function seedTogether(backend: Backend): Promise<void> {
  const member = await backend.signIn(SAMPLE_ACCOUNTS.member);
  const peer = await backend.signIn(SAMPLE_ACCOUNTS.peer);
  const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  for (const account of [member, peer]) {
    await backend.sendActions(account, [
      buildAction({ type: 'updateProfile', changes: { isWeekShared: true } }, { zone }),
    ]);
  }
  await backend.callFunction(peer, 'sendInvitation', {
    id: `sample-${peer.userId}`,
    otherId: member.userId,
    workoutId: 'full-body-foundations',
    startsAt: startOfHour(Date.now() + DAY_MS).getTime(),
  });
}
