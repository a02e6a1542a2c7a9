import { getPairId } from '@/domain/community/connections';
import { getCoachThreadId } from '@/domain/community/threads';

import { SAMPLE_ACCOUNTS } from './sampleAccounts';
import type { Credentials } from '../backend/authClient';
import type { Backend } from '../backend/createBackend';

/** Connects the two sample members, and starts a thread between them and one with the coach. */
export async function seedConversations(backend: Backend): Promise<void> {
  const member = await backend.signIn(SAMPLE_ACCOUNTS.member);
  const peer = await backend.signIn(SAMPLE_ACCOUNTS.peer);
  const coach = await backend.signIn(SAMPLE_ACCOUNTS.coach);
  await backend.callFunction(member, 'changeConnection', { otherId: peer.userId, operation: 'request' });
  await backend.callFunction(peer, 'changeConnection', { otherId: member.userId, operation: 'accept' });

  const coachThreadId = getCoachThreadId(member.userId, 'trainer');
  const messages: [Credentials, string, string][] = [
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
    await backend.callFunction(sender, 'sendMessage', {
      id: `sample-${index}`,
      threadId,
      body,
      imageId: null,
    });
  }
  await backend.callFunction(coach, 'markThreadRead', { threadId: coachThreadId, sequence: 1 });
}
