import type { DateKey } from '../dates';
import { createExcusedDayPredicate, getHistoryIndex } from '../member/history';
import type { Summary } from '../member/types';

/** Loop Habit Tracker's measure: an exponential moving average of ticks with a half-life of 13 days. */
const DAILY_RETENTION = 0.5 ** (1 / 13);

function addTick(strength: number): number {
  return strength * DAILY_RETENTION + (1 - DAILY_RETENTION);
}

function addMisses(strength: number, missCount: number): number {
  return strength * DAILY_RETENTION ** missCount;
}

/** Returns a predicate on history indexes: true for a date before `firstOpenDate` that is not excused. */
function createDueDayPredicate(summary: Summary, firstOpenDate: DateKey): (historyIndex: number) => boolean {
  const isExcused = createExcusedDayPredicate(summary);
  const firstOpenIndex = getHistoryIndex(summary, firstOpenDate);
  return (historyIndex) => historyIndex < firstOpenIndex && !isExcused(historyIndex);
}

function countStrengthDays(summary: Summary, firstOpenDate: DateKey): number {
  return Math.max(getHistoryIndex(summary, firstOpenDate) + 1, summary.history.length);
}

/**
 * The strength, from 0 to 1, at the end of each date since she joined. An excused date, `firstOpenDate` or a later
 * date leaves it unchanged unless ticked.
 */
export function listHabitStrengths(summary: Summary, habitId: string, firstOpenDate: DateKey): number[] {
  const isDue = createDueDayPredicate(summary, firstOpenDate);
  const dayCount = countStrengthDays(summary, firstOpenDate);
  const strengths: number[] = [];
  let strength = 0;
  for (let index = 0; index < dayCount; index += 1) {
    if (summary.history[index]?.habitIds.includes(habitId)) strength = addTick(strength);
    else if (isDue(index)) strength = addMisses(strength, 1);
    strengths.push(strength);
  }
  return strengths;
}

/**
 * The highest strength that any of her habits has on `firstOpenDate`, and that any has ever had. It takes one pass over
 * her history, and applies a habit's misses together at its next tick.
 */
export function getHighestStrengths(
  summary: Summary,
  firstOpenDate: DateKey,
): { current: number; peak: number } {
  const isDue = createDueDayPredicate(summary, firstOpenDate);
  const dayCount = countStrengthDays(summary, firstOpenDate);
  const lastTicks = new Map<string, { strength: number; dueDayCount: number }>();
  let dueDayCount = 0;
  let peak = 0;

  function getStrength(habitId: string): number {
    const lastTick = lastTicks.get(habitId);
    return lastTick ? addMisses(lastTick.strength, dueDayCount - lastTick.dueDayCount) : 0;
  }

  for (let index = 0; index < dayCount; index += 1) {
    const nextDueDayCount = isDue(index) ? dueDayCount + 1 : dueDayCount;
    for (const habitId of summary.history[index]?.habitIds ?? []) {
      const strength = addTick(getStrength(habitId));
      lastTicks.set(habitId, { strength, dueDayCount: nextDueDayCount });
      peak = Math.max(peak, strength);
    }
    dueDayCount = nextDueDayCount;
  }
  return { current: Math.max(0, ...[...lastTicks.keys()].map(getStrength)), peak };
}

export function getHabitStrength(summary: Summary, habitId: string, firstOpenDate: DateKey): number {
  return listHabitStrengths(summary, habitId, firstOpenDate).at(-1) ?? 0;
}

export function toPercent(strength: number): number {
  return Math.round(strength * 100);
}

export function getHabitPercent(summary: Summary, habitId: string, firstOpenDate: DateKey): number {
  return toPercent(getHabitStrength(summary, habitId, firstOpenDate));
}
