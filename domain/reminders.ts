import type { Catalog } from './catalog/catalog';
import { addDays, getLocalDate, listDates, MINUTE_MS, type DateKey, type Moment } from './dates';
import { getToday } from './member/today';
import type { Member, ScheduleItem } from './member/types';
import { getDay } from './schedule/dayPlan';
import { isPausedOn } from './schedule/pauses';

const REMINDER_HORIZON_DAYS = 7;

export interface PlannedReminder {
  kind: 'workout' | 'habit';
  date: DateKey;
  /** `HH:mm` on her local clock. */
  time: string;
  /** The unfinished items that it names. */
  items: ScheduleItem[];
}

/** The reminders still to come. There is none for what is done, and none on a paused day. */
export function planReminders(member: Member, now: Moment, catalog: Catalog): PlannedReminder[] {
  const { profile } = member.summary;
  const today = getToday(member.summary, now);
  const deviceDate = getLocalDate(now);
  const localTime = new Date(now.at + now.utcOffsetMinutes * MINUTE_MS).toISOString().slice(11, 16);
  const enabledKinds = [
    ...(profile.classRemindersOn ? [{ kind: 'workout', time: profile.reminderTime } as const] : []),
    ...(profile.habitRemindersOn ? [{ kind: 'habit', time: profile.habitReminderTime } as const] : []),
  ];

  return listDates(today, addDays(today, REMINDER_HORIZON_DAYS))
    .filter((date) => !isPausedOn(member.summary, date))
    .flatMap((date) => {
      const openItems = getDay(member, date, catalog).items.filter((item) => !item.done);
      return enabledKinds.map(({ kind, time }) => ({
        kind,
        date,
        time,
        items: openItems.filter((item) => item.type === kind),
      }));
    })
    .filter(({ date, time, items }) => items.length > 0 && (date > deviceDate || time > localTime));
}
