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

/** Returns a predicate on history indexes: true for a date before `today` that is not excused. */
function createDueDayPredicate(summary: Summary, today: DateKey): (historyIndex: number) => boolean {
  const isExcused = createExcusedDayPredicate(summary);
  const todayIndex = getHistoryIndex(summary, today);
  return (historyIndex) => historyIndex < todayIndex && !isExcused(historyIndex);
}

function countStrengthDays(summary: Summary, today: DateKey): number {
  return Math.max(getHistoryIndex(summary, today) + 1, summary.history.length);
}

/**
 * The strength, from 0 to 1, at the end of each date since she joined. An excused date, `today` or a later
 * date leaves it unchanged unless ticked.
 */
export function listHabitStrengths(summary: Summary, habitId: string, today: DateKey): number[] {
  const isDue = createDueDayPredicate(summary, today);
  const dayCount = countStrengthDays(summary, today);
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
 * The highest strength that any of her habits has on `today`, and that any has ever had. It takes one pass over
 * her history, and applies a habit's misses together at its next tick.
 */
export function getHighestStrengths(summary: Summary, today: DateKey): { current: number; peak: number } {
  const isDue = createDueDayPredicate(summary, today);
  const dayCount = countStrengthDays(summary, today);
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

export function getHabitStrength(summary: Summary, habitId: string, today: DateKey): number {
  return listHabitStrengths(summary, habitId, today).at(-1) ?? 0;
}

export function toPercent(strength: number): number {
  return Math.round(strength * 100);
}

export function getHabitPercent(summary: Summary, habitId: string, today: DateKey): number {
  return toPercent(getHabitStrength(summary, habitId, today));
}
