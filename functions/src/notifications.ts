import type { ThreadEvent } from '@/domain/community/threads';
import { notifications } from '@/locales/en/notifications';
import * as logger from 'firebase-functions/logger';

import type { PushNotification } from './push';
import type { ServerServices } from './services';

/** A provider's failure is logged, and does not fail the call whose result is already stored. */
async function sendNotification(
  { push }: ServerServices,
  userId: string,
  notification: PushNotification,
): Promise<void> {
  try {
    await push?.sendNotification(userId, notification);
  } catch (error) {
    logger.error(`push.sendNotification failed for user ${userId}`, error);
  }
}

export async function announceMessage(
  services: ServerServices,
  recipientIds: string[],
  threadId: string,
): Promise<void> {
  const notification = { ...notifications.message, path: `/messages/${threadId}` };
  await Promise.all(recipientIds.map((id) => sendNotification(services, id, notification)));
}

export function announceThreadEvent(
  services: ServerServices,
  recipientId: string,
  threadId: string,
  kind: ThreadEvent['kind'],
): Promise<void> {
  return sendNotification(services, recipientId, { ...notifications[kind], path: `/messages/${threadId}` });
}

export function announceConnectionRequest(services: ServerServices, recipientId: string): Promise<void> {
  return sendNotification(services, recipientId, { ...notifications.connectionRequest, path: '/community' });
}
