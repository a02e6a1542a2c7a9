import type { PermissionStatus } from './permission';

export interface NotificationContent {
  title: string;
  body: string;
  /** The route that the notification opens. */
  path: string;
}

export interface PushService {
  /** Asks for permission if she has not been asked yet, and registers this device for the signed-in user. */
  registerDevice(): Promise<PermissionStatus>;
  /** Called at sign-out, which does not wait for it. It invalidates this device's token, and needs no session. */
  unregisterDevice(): Promise<void>;
  scheduleReminder(time: Date, content: NotificationContent): Promise<void>;
  clearReminders(): Promise<void>;
  /** `wasOpened` is true if she tapped the system's notification, and false if it arrived with the app open. */
  onReceive(callback: (content: NotificationContent, wasOpened: boolean) => void): () => void;
}
