import type { PushService, NotificationContent } from '@/types/push';
import { create } from 'zustand';

import { readControls } from './controls';

interface RecordedReminder {
  time: Date;
  content: NotificationContent;
  timer: ReturnType<typeof setTimeout>;
}

export const useRecordedRemindersStore = create<{ reminders: RecordedReminder[] }>(() => ({ reminders: [] }));

const receivers = new Set<Parameters<PushService['onReceive']>[0]>();

export function fireReminder(content: NotificationContent): void {
  receivers.forEach((receive) => receive(content, false));
}

/** Records reminders, and delivers each one at its time while the app is open. */
export const pushStandIn: PushService = {
  registerDevice: async () => ((await readControls()).isPushDenied ? 'denied' : 'granted'),

  unregisterDevice: async () => {},

  async scheduleReminder(time, content) {
    const timer = setTimeout(() => fireReminder(content), time.getTime() - Date.now());
    useRecordedRemindersStore.setState(({ reminders }) => ({
      reminders: [...reminders, { time, content, timer }],
    }));
  },

  async clearReminders() {
    useRecordedRemindersStore.getState().reminders.forEach(({ timer }) => clearTimeout(timer));
    useRecordedRemindersStore.setState({ reminders: [] });
  },

  onReceive(callback) {
    receivers.add(callback);
    return () => receivers.delete(callback);
  },
};
