import type { PushService, ReminderContent } from '@/types/push';
import { create } from 'zustand';

import { readControls } from './controls';

interface RecordedReminder {
  time: Date;
  content: ReminderContent;
  timer: ReturnType<typeof setTimeout>;
}

export const useRecordedRemindersStore = create<{ reminders: RecordedReminder[] }>(() => ({ reminders: [] }));

const receivers = new Set<Parameters<PushService['onReceive']>[0]>();

export function fireReminder(content: ReminderContent): void {
  receivers.forEach((receive) => receive(content, false));
}

/** Records reminders, and delivers each one at its time while the app is open. */
export const pushStandIn: PushService = {
  registerDevice: async () => ((await readControls()).isPushDenied ? 'denied' : 'granted'),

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
