import type { PermissionStatus } from './permission';

export interface ReminderContent {
  title: string;
  body: string;
  /** The route that the reminder opens. */
  path: string;
}

export interface PushService {
  /** Asks for permission if she has not been asked yet, and registers this device. */
  registerDevice(): Promise<PermissionStatus>;
  scheduleReminder(time: Date, content: ReminderContent): Promise<void>;
  clearReminders(): Promise<void>;
  /** `wasOpened` is true if she tapped the system's notification, and false if it arrived with the app open. */
  onReceive(callback: (content: ReminderContent, wasOpened: boolean) => void): () => void;
}
