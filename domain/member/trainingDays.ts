import { z } from 'zod/v3';

import type { Level } from '../catalog/vocabulary';
import { getWeekdayIndex, type DateKey } from '../dates';
import { MAX_MINUTES_PER_DAY, MIN_MINUTES_PER_DAY } from '../limits';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const dayMinutesSchema = z.number().int().min(MIN_MINUTES_PER_DAY).max(MAX_MINUTES_PER_DAY);

/** The minutes of each weekday on which she trains. Null stands for her `minutesPerDay`. */
export const trainingDaysSchema = z
  .record(z.enum(WEEKDAYS), dayMinutesSchema.nullable())
  .refine((days) => Object.keys(days).length > 0, 'dayRequired');

export type TrainingDays = z.infer<typeof trainingDaysSchema>;

interface Availability {
  trainingDays: TrainingDays | null;
  minutesPerDay: number;
}

const DEFAULT_WEEKDAYS: Record<Level, Weekday[]> = {
  beginner: ['mon', 'wed', 'fri'],
  intermediate: ['mon', 'tue', 'thu', 'sat'],
  advanced: ['mon', 'tue', 'thu', 'fri', 'sat'],
};

/** `weekdayIndex` is 0 for Monday, and wraps around in both directions. */
export function getWeekdayAt(weekdayIndex: number): Weekday {
  return WEEKDAYS.at(weekdayIndex % WEEKDAYS.length) as Weekday;
}

export function getWeekday(date: DateKey): Weekday {
  return getWeekdayAt(getWeekdayIndex(date));
}

/** From 0, for the same weekday, to 6. */
export function countDaysUntil(from: Weekday, to: Weekday): number {
  return (WEEKDAYS.indexOf(to) - WEEKDAYS.indexOf(from) + WEEKDAYS.length) % WEEKDAYS.length;
}

export function createTrainingDays(weekdays: Weekday[]): TrainingDays {
  return Object.fromEntries(weekdays.map((weekday) => [weekday, null]));
}

/** Monday first. */
export function listTrainingWeekdays(trainingDays: TrainingDays): Weekday[] {
  return WEEKDAYS.filter((weekday) => weekday in trainingDays);
}

export function getDefaultTrainingDays(level: Level): TrainingDays {
  return createTrainingDays(DEFAULT_WEEKDAYS[level]);
}

export function getWeekdayMinutes({ trainingDays, minutesPerDay }: Availability, weekday: Weekday): number {
  return trainingDays?.[weekday] ?? minutesPerDay;
}

export function getDayMinutes(availability: Availability, date: DateKey): number {
  return getWeekdayMinutes(availability, getWeekday(date));
}
