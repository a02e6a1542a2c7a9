import type { DateKey } from '../dates';
import { createExcusedDayPredicate, getHistoryIndex } from '../member/history';
import type { Summary } from '../member/types';

/** Loop Habit Tracker's measure: an exponential moving average of ticks with a half-life of 13 days. */
const DAILY_RETENTION = 0.5 ** (1 / 13);

/**
 * The strength, from 0 to 1, at the end of each date since she joined. An excused date, `today` or a later
 * date leaves it unchanged unless ticked.
 */
export function listHabitStrengths(summary: Summary, habitId: string, today: DateKey): number[] {
  const isExcused = createExcusedDayPredicate(summary);
  const todayIndex = getHistoryIndex(summary, today);
  const strengths: number[] = [];
  let strength = 0;
  for (let index = 0; index <= Math.max(todayIndex, summary.history.length - 1); index += 1) {
    if (summary.history[index]?.habitIds.includes(habitId)) {
      strength = strength * DAILY_RETENTION + (1 - DAILY_RETENTION);
    } else if (index < todayIndex && !isExcused(index)) {
      strength *= DAILY_RETENTION;
    }
    strengths.push(strength);
  }
  return strengths;
}

export function getHabitStrength(summary: Summary, habitId: string, today: DateKey): number {
  return listHabitStrengths(summary, habitId, today).at(-1) ?? 0;
}

export function toPercent(strength: number): number {
  return Math.round(strength * 100);
}

export function getHabitPercent(summary: Summary, habitId: string, today: DateKey): number {
  return toPercent(getHabitStrength(summary, habitId, today));
}
