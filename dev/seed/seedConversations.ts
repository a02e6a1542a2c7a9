import { getPairId } from '@/domain/community/connections';
import { getCoachThreadId } from '@/domain/community/threads';
import { HOUR_MS } from '@/domain/dates';
import { changeConnection } from '@/functions/src/community/changeConnection';
import { sendMessage } from '@/functions/src/community/messages';
import { markThreadRead } from '@/functions/src/community/unreadCounts';

import { createCallContext, SEED_SERVICES, signInAccount } from './callContext';
import { SAMPLE_ACCOUNTS } from './sampleAccounts';
import type { Account } from '../backend/authClient';
import type { Backend } from '../backend/createBackend';

/** Connects the two sample members, and starts a thread between them and one with the coach. */
export async function seedConversations(backend: Backend): Promise<void> {
  const member = await signInAccount(backend, SAMPLE_ACCOUNTS.member);
  const peer = await signInAccount(backend, SAMPLE_ACCOUNTS.peer);
  const coach = await signInAccount(backend, SAMPLE_ACCOUNTS.coach);
  await changeConnection(
    { otherId: peer.userId, operation: 'request' },
    createCallContext(member),
    SEED_SERVICES,
  );
  await changeConnection(
    { otherId: member.userId, operation: 'accept' },
    createCallContext(peer),
    SEED_SERVICES,
  );

  const coachThreadId = getCoachThreadId(member.userId, 'trainer');
  const messages: [Account, string, string][] = [
    [member, coachThreadId, 'Lunges bother my left knee a little. Is there something I can do instead?'],
    [
      coach,
      coachThreadId,
      'Thanks for telling me. Tap Easier when they come up, and stop if it ever feels sharp.',
    ],
    [peer, getPairId(member.userId, peer.userId), 'Doing mine at lunchtime today. Join me?'],
    [
      peer,
      getCoachThreadId(peer.userId, 'trainer'),
      'I’m away for work next week. Could my workouts be shorter?',
    ],
  ];
  for (const [index, [sender, threadId, body]] of messages.entries()) {
    const sentAt = Date.now() - (messages.length - index) * HOUR_MS;
    const request = { id: `sample-${index}`, threadId, body, imageId: null };
    await sendMessage(request, createCallContext(sender, sentAt), SEED_SERVICES);
  }
  await markThreadRead({ threadId: coachThreadId, sequence: 1 }, createCallContext(coach));
}
