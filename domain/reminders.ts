import type { Catalog } from './catalog/catalog';
import { getLocalDate, MINUTE_MS, type DateKey, type Moment } from './dates';
import type { Profile } from './member/profile';
import { getToday } from './member/today';
import { getWeekday, type Weekday } from './member/trainingDays';
import type { Member, ScheduleItem } from './member/types';
import { getDay } from './schedule/dayPlan';
import { listUnpausedDates } from './schedule/pauses';
import { getWorkoutRole } from './schedule/workoutItemId';

const REMINDER_HORIZON_DAYS = 7;

/** The days on which `weekendReminderTime` applies. */
export const WEEKEND_DAYS: Weekday[] = ['sat', 'sun'];

export interface PlannedReminder {
  kind: 'workout' | 'habit';
  date: DateKey;
  /** `HH:mm` on her local clock. */
  time: string;
  /** The unfinished items that it names. */
  items: ScheduleItem[];
}

function getWorkoutReminderTime({ reminderTime, weekendReminderTime }: Profile, date: DateKey): string {
  return WEEKEND_DAYS.includes(getWeekday(date)) ? (weekendReminderTime ?? reminderTime) : reminderTime;
}

function needsReminder(item: ScheduleItem): boolean {
  return !item.done && (item.type !== 'workout' || getWorkoutRole(item) === 'main');
}

/** The reminders still to come. There is none for what is done, and none on a paused day. */
export function planReminders(member: Member, now: Moment, catalog: Catalog): PlannedReminder[] {
  const { profile } = member.summary;
  const today = getToday(member.summary, now);
  const deviceDate = getLocalDate(now);
  const localTime = new Date(now.at + now.utcOffsetMinutes * MINUTE_MS).toISOString().slice(11, 16);
  const enabledKinds = [
    ...(profile.classRemindersOn ? ['workout' as const] : []),
    ...(profile.habitRemindersOn ? ['habit' as const] : []),
  ];

  return listUnpausedDates(member.summary, today, REMINDER_HORIZON_DAYS + 1)
    .flatMap((date) => {
      const openItems = getDay(member, date, catalog).items.filter(needsReminder);
      return enabledKinds.map((kind) => ({
        kind,
        date,
        time: kind === 'workout' ? getWorkoutReminderTime(profile, date) : profile.habitReminderTime,
        items: openItems.filter((item) => item.type === kind),
      }));
    })
    .filter(({ date, time, items }) => items.length > 0 && (date > deviceDate || time > localTime));
}
