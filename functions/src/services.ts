import type { Clock } from './clock';
import type { ServerMediaStorage } from './mediaStorage';
import type { ServerPushService } from './push';

/** What an entry point hands to `createFunctions`. */
export interface ServerServices {
  clock: Clock;
  /** Required if the app is built with a media storage provider. */
  mediaStorage?: ServerMediaStorage;
  /** Without it, no message, connection request, cheer or invitation is announced. */
  push?: ServerPushService;
}
