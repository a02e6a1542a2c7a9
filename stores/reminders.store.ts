import { create } from 'zustand';

import { getServices } from '@/lib/services';
import { createRetryingTask } from '@/lib/sync/retryingTask';
import type { PermissionStatus } from '@/types/permission';
import type { NotificationContent } from '@/types/push';

export interface ScheduledReminder extends NotificationContent {
  at: number;
}

export const useRemindersStore = create<{ permission: PermissionStatus | null }>(() => ({
  permission: null,
}));

let reminders: ScheduledReminder[] | undefined;

const scheduleTask = createRetryingTask(async () => {
  const { push } = getServices();
  await push?.clearReminders();
  for (const { at, ...content } of reminders ?? []) await push?.scheduleReminder(new Date(at), content);
});

/** Replaces every reminder on this device, unless `newReminders` are the ones already scheduled. */
export function replaceReminders(newReminders: ScheduledReminder[]): void {
  if (JSON.stringify(newReminders) === JSON.stringify(reminders)) return;
  reminders = newReminders;
  scheduleTask.trigger();
}

export async function registerForReminders(): Promise<PermissionStatus | null> {
  const permission = (await getServices().push?.registerDevice()) ?? null;
  useRemindersStore.setState({ permission });
  return permission;
}

/** Registers this device for the server's notifications, unless it has tried since this launch or sign-in. */
export function ensurePushRegistration(): void {
  if (useRemindersStore.getState().permission === null) registerForReminders().catch(console.warn);
}

/** Stops her reminders and the server's notifications from reaching whoever uses this device next. */
export function stopNotifications(): void {
  replaceReminders([]);
  useRemindersStore.setState({ permission: null });
  getServices().push?.unregisterDevice().catch(console.warn);
}
