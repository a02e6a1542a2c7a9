import { z } from 'zod/v3';

import { MAX_HABIT_TARGET, MAX_HABIT_UNIT_LENGTH, MIN_HABIT_TARGET } from '../limits';
import { WEEKDAYS } from '../member/trainingDays';
import { createLineSchema, timeOfDaySchema, titleSchema } from '../validation';

export const GOAL_KINDS = ['check', 'count', 'avoid'] as const;
export const SCHEDULE_KINDS = ['daily', 'weekdays', 'weekly'] as const;

const DEFAULT_COUNT_TARGET = 3;

export const habitTargetSchema = z.number().int().min(MIN_HABIT_TARGET).max(MAX_HABIT_TARGET);

const goalSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('check') }),
  z.object({
    kind: z.literal('count'),
    target: habitTargetSchema,
    unit: createLineSchema(0, MAX_HABIT_UNIT_LENGTH, 'unitLength'),
  }),
  z.object({ kind: z.literal('avoid') }),
]);

const weekdaysSchema = z
  .array(z.enum(WEEKDAYS))
  .min(1, 'dayRequired')
  .max(WEEKDAYS.length)
  .transform((weekdays) => WEEKDAYS.filter((weekday) => weekdays.includes(weekday)));

const scheduleSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('daily') }),
  z.object({ kind: z.literal('weekdays'), weekdays: weekdaysSchema }),
  z.object({ kind: z.literal('weekly'), timesPerWeek: z.number().int().min(1).max(WEEKDAYS.length) }),
]);

export const habitSettingsSchema = z
  .object({
    title: titleSchema,
    goal: goalSchema,
    schedule: scheduleSchema,
    /** Null includes the habit in the shared reminder at `habitReminderTime`. */
    reminderTime: timeOfDaySchema.nullable(),
  })
  .strict();

export type HabitSettings = z.infer<typeof habitSettingsSchema>;
export type HabitGoal = HabitSettings['goal'];
export type CountGoal = Extract<HabitGoal, { kind: 'count' }>;
export type HabitSchedule = HabitSettings['schedule'];

export const DEFAULT_HABIT_SETTINGS: Omit<HabitSettings, 'title'> = {
  goal: { kind: 'check' },
  schedule: { kind: 'daily' },
  reminderTime: null,
};

export function countDueDaysPerWeek(schedule: HabitSchedule): number {
  if (schedule.kind === 'weekly') return schedule.timesPerWeek;
  return schedule.kind === 'weekdays' ? schedule.weekdays.length : WEEKDAYS.length;
}

/** Parses the target and unit from a `title` such as "8 glasses of water", or returns a default. */
export function suggestCountGoal(title: string): CountGoal {
  const [, digits, unit = ''] = /(?:^|\s)(\d+)\s+(\p{L}+)/u.exec(title) ?? [];
  const { data: target } = habitTargetSchema.safeParse(Number(digits));
  return target ? { kind: 'count', target, unit } : { kind: 'count', target: DEFAULT_COUNT_TARGET, unit: '' };
}
