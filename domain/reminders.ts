import type { Catalog } from './catalog/catalog';
import { compareStrings, listUnique } from './collections';
import { getLocalDate, MINUTE_MS, type DateKey, type Moment } from './dates';
import { listOpenHabitEntries } from './habits/dueItems';
import { getHabitSettings, listActiveHabits } from './habits/memberHabits';
import { GOAL_KINDS, type HabitGoal } from './habits/settings';
import type { Profile } from './member/profile';
import { getToday } from './member/today';
import { getWeekday, type Weekday } from './member/trainingDays';
import type { Day, Member, Summary } from './member/types';
import { getDay } from './schedule/dayPlan';
import { listUnpausedDates } from './schedule/pauses';
import type { ScheduleItem } from './schedule/types';
import { getWorkoutRole } from './schedule/workoutItemId';

const REMINDER_HORIZON_DAYS = 7;

/** The number of pending local notifications that iOS keeps for an app. */
export const MAX_REMINDERS = 64;

/** The days on which `weekendReminderTime` applies. */
export const WEEKEND_DAYS: Weekday[] = ['sat', 'sun'];

export interface PlannedReminder {
  kind: 'workout' | 'habit';
  date: DateKey;
  /** `HH:mm` on her local clock. */
  time: string;
  /** The unfinished items that it names. */
  items: ScheduleItem[];
  /** Selects a habit reminder's title: the first of `GOAL_KINDS` that one of its habits has. */
  goalKind?: HabitGoal['kind'];
}

function getWorkoutReminderTime({ reminderTime, weekendReminderTime }: Profile, date: DateKey): string {
  return WEEKEND_DAYS.includes(getWeekday(date)) ? (weekendReminderTime ?? reminderTime) : reminderTime;
}

function planWorkoutReminders({ profile }: Summary, day: Day): PlannedReminder[] {
  const { date } = day;
  const items = day.items.filter(
    (item) => item.type === 'workout' && !item.done && getWorkoutRole(item) === 'main',
  );
  if (!profile.classRemindersOn || items.length === 0) return [];
  return [{ kind: 'workout', date, time: getWorkoutReminderTime(profile, date), items }];
}

/** One reminder for each distinct time. A habit with its own `reminderTime` is left out of the shared reminder. */
function planHabitReminders(summary: Summary, day: Day): PlannedReminder[] {
  const sharedTime = summary.profile.habitRemindersOn ? summary.profile.habitReminderTime : null;
  const openHabits = listOpenHabitEntries(summary, day).map(({ habit, item }) => {
    const { goal, reminderTime } = getHabitSettings(habit, day.date);
    return { item, goal, time: reminderTime ?? sharedTime };
  });
  return listUnique(openHabits.flatMap(({ time }) => time ?? [])).map((time) => {
    const habits = openHabits.filter((habit) => habit.time === time);
    const goalKind = GOAL_KINDS.find((kind) => habits.some(({ goal }) => goal.kind === kind));
    return { kind: 'habit', date: day.date, time, items: habits.map(({ item }) => item), goalKind };
  });
}

export function hasRemindersOn(summary: Summary, today: DateKey): boolean {
  return (
    summary.profile.classRemindersOn ||
    summary.profile.habitRemindersOn ||
    listActiveHabits(summary, today).some((habit) => getHabitSettings(habit, today).reminderTime !== null)
  );
}

/** The reminders still to come, soonest first. There is none for what is done, and none on a paused day. */
export function planReminders(member: Member, now: Moment, catalog: Catalog): PlannedReminder[] {
  const { summary } = member;
  const deviceDate = getLocalDate(now);
  const localTime = new Date(now.at + now.utcOffsetMinutes * MINUTE_MS).toISOString().slice(11, 16);

  return listUnpausedDates(summary, getToday(summary, now), REMINDER_HORIZON_DAYS + 1)
    .map((date) => getDay(member, date, catalog))
    .flatMap((day) => [...planWorkoutReminders(summary, day), ...planHabitReminders(summary, day)])
    .filter(({ date, time }) => date > deviceDate || time > localTime)
    .sort((first, second) => compareStrings(first.date + first.time, second.date + second.time))
    .slice(0, MAX_REMINDERS);
}
