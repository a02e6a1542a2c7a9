import type { ServerPushService } from '@/functions/src/push';
import * as logger from 'firebase-functions/logger';

/** Writes each notification to the emulators' log. */
export const pushStandIn: ServerPushService = {
  async sendNotification(userId, { title, body, path }) {
    logger.info(`Push notification for user ${userId}: title "${title}", body "${body}", path ${path}`);
  },
};
