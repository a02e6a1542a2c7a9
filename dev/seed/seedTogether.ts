import { DAY_MS } from '@/domain/dates';
import { sendInvitation } from '@/functions/src/together/sendInvitation';
import { startOfHour } from 'date-fns/startOfHour';

import { createCallContext, SEED_SERVICES, signInAccount } from './callContext';
import { SAMPLE_ACCOUNTS } from './sampleAccounts';
import type { Backend } from '../backend/createBackend';

/** Has one of the two connected sample members invite the other for tomorrow. */
export async function seedTogether(backend: Backend): Promise<void> {
  const member = await signInAccount(backend, SAMPLE_ACCOUNTS.member);
  const peer = await signInAccount(backend, SAMPLE_ACCOUNTS.peer);
  const request = {
    id: `sample-${peer.userId}`,
    otherId: member.userId,
    workoutId: 'full-body-foundations',
    startsAt: startOfHour(Date.now() + DAY_MS).getTime(),
  };
  await sendInvitation(request, createCallContext(peer), SEED_SERVICES);
}
