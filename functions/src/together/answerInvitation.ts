import { getPairId } from '@/domain/community/connections';
import { getPartnerId, listAllowedAnswers } from '@/domain/together/invitations';
import type { InvitationAnswerRequest } from '@/domain/together/requests';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { requireConnection } from './requireConnection';
import { writeEventMessage } from './writeEventMessage';
import type { CallContext } from '../callable';
import { announceThreadEvent } from '../notifications';
import { createRefusal } from '../refusal';
import type { ServerServices } from '../services';
import { getInvitationRef, readInvitation } from '../store/invitations';

/** Returns the id of the member to notify, or null if the invitation has that answer already. */
async function storeAnswer(
  transaction: Transaction,
  { invitationId, answer }: InvitationAnswerRequest,
  context: CallContext,
): Promise<string | null> {
  const { caller, now } = context;
  const invitation = await readInvitation(transaction, invitationId);
  if (!invitation?.memberIds.includes(caller.id)) throw createRefusal('invitationUnavailable');
  const otherId = getPartnerId(invitation, caller.id);
  const { thread } = await requireConnection(transaction, caller.id, otherId);
  if (invitation.state === answer) return null;
  if (!listAllowedAnswers(invitation, caller.id, now).includes(answer))
    throw createRefusal('invitationUnavailable');

  transaction.update(getInvitationRef(invitationId), { state: answer });
  writeEventMessage(transaction, thread, { kind: answer }, context);
  return otherId;
}

export async function answerInvitation(
  request: InvitationAnswerRequest,
  context: CallContext,
  services: ServerServices,
): Promise<null> {
  const otherId = await getFirestore().runTransaction((transaction) =>
    storeAnswer(transaction, request, context),
  );
  if (otherId)
    await announceThreadEvent(services, otherId, getPairId(context.caller.id, otherId), request.answer);
  return null;
}
