import { canSendCheer, getPairId } from '@/domain/community/connections';
import { getLocalDate } from '@/domain/dates';
import type { CheerRequest } from '@/domain/together/requests';
import { FieldPath, getFirestore, type Transaction } from 'firebase-admin/firestore';

import { requireConnection } from './requireConnection';
import { writeEventMessage } from './writeEventMessage';
import type { CallContext } from '../callable';
import { announceThreadEvent } from '../notifications';
import type { ServerServices } from '../services';
import { getConnectionRef } from '../store/relations';

async function storeCheer(
  transaction: Transaction,
  { otherId, utcOffsetMinutes }: CheerRequest,
  context: CallContext,
): Promise<{ isNew: boolean }> {
  const { caller, now } = context;
  const { connection, thread } = await requireConnection(transaction, caller.id, otherId);
  const today = getLocalDate({ at: now, utcOffsetMinutes });
  if (!canSendCheer(connection.cheerDates[caller.id], today)) return { isNew: false };

  transaction.update(getConnectionRef(thread.id), new FieldPath('cheerDates', caller.id), today);
  writeEventMessage(transaction, thread, { kind: 'cheered' }, context);
  return { isNew: true };
}

/** A further cheer to the same member on the same date succeeds, changes nothing and notifies nobody. */
export async function sendCheer(
  request: CheerRequest,
  context: CallContext,
  services: ServerServices,
): Promise<null> {
  const { otherId } = request;
  const { isNew } = await getFirestore().runTransaction((transaction) =>
    storeCheer(transaction, request, context),
  );
  if (isNew) await announceThreadEvent(services, otherId, getPairId(context.caller.id, otherId), 'cheered');
  return null;
}
