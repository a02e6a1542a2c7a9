import { findById } from '../collections';
import type { DateKey } from '../dates';
import {
  getLastHistoryIndex,
  getStepWeight,
  listHabitWeeks,
  listWeeksSinceFirstTick,
  listWeekSteps,
  type HabitStep,
  type HabitWeek,
  type HistorySpan,
} from './weeks';
import { getHistoryIndex } from '../member/history';
import type { DayDigest, Summary } from '../member/types';

/** Loop Habit Tracker's measure: an exponential moving average of ticks with a half-life of 13 days. */
const DAILY_RETENTION = 0.5 ** (1 / 13);

/**
 * Bounds the badge check that follows every action. An older tick has a weight under 1e-8, and an older peak was
 * checked when it occurred.
 */
const STRENGTH_WINDOW_DAYS = 365;

function applyStep(strength: number, step: HabitStep): number {
  const retention = DAILY_RETENTION ** getStepWeight(step);
  return strength * retention + (step.isDone ? 1 - retention : 0);
}

/** The strength after the last step of `weeks`, and the highest after any of them. */
function computeStrength(weeks: HabitWeek[], firstOpenIndex: number): { final: number; peak: number } {
  let strength = 0;
  let peak = 0;
  for (const week of weeks) {
    for (const step of listWeekSteps(week, firstOpenIndex)) {
      strength = applyStep(strength, step);
      peak = Math.max(peak, strength);
    }
  }
  return { final: strength, peak };
}

function listStrengthWeeks(summary: Summary, habitId: string, firstOpenDate: DateKey): HabitWeek[] {
  const habit = findById(summary.habits, habitId);
  return habit ? listWeeksSinceFirstTick(summary, habit, firstOpenDate) : [];
}

/** The strength, from 0 to 1, at the end of each date since she joined. */
export function listHabitStrengths(summary: Summary, habitId: string, firstOpenDate: DateKey): number[] {
  const firstOpenIndex = getHistoryIndex(summary, firstOpenDate);
  const lastIndex = getLastHistoryIndex(summary, firstOpenDate);
  const weeks = listStrengthWeeks(summary, habitId, firstOpenDate);
  const strengths: number[] = [];
  let strength = 0;
  for (const step of weeks.flatMap((week) => listWeekSteps(week, firstOpenIndex))) {
    while (strengths.length < step.day.historyIndex) strengths.push(strength);
    strength = applyStep(strength, step);
  }
  while (strengths.length <= lastIndex) strengths.push(strength);
  return strengths;
}

/** By habit id, the span from its first to its last tick within the last `STRENGTH_WINDOW_DAYS` of `history`. */
function indexTickSpans(history: DayDigest[]): Map<string, HistorySpan> {
  const spans = new Map<string, HistorySpan>();
  for (let index = Math.max(0, history.length - STRENGTH_WINDOW_DAYS); index < history.length; index += 1) {
    for (const habitId of history[index]?.habitIds ?? []) {
      spans.set(habitId, { firstIndex: spans.get(habitId)?.firstIndex ?? index, lastIndex: index });
    }
  }
  return spans;
}

/**
 * The highest strength that an active habit has on `firstOpenDate`, and that any habit has had within
 * `STRENGTH_WINDOW_DAYS`. A dropped habit is read only up to its last tick.
 */
export function getHighestStrengths(
  summary: Summary,
  firstOpenDate: DateKey,
): { current: number; peak: number } {
  const firstOpenIndex = getHistoryIndex(summary, firstOpenDate);
  const lastIndex = getLastHistoryIndex(summary, firstOpenDate);
  const tickSpans = indexTickSpans(summary.history);
  const highest = { current: 0, peak: 0 };
  for (const habit of summary.habits) {
    const tickSpan = tickSpans.get(habit.id);
    if (!tickSpan) continue;
    const isActive = habit.events.at(-1)?.isOn;
    const weeks = listHabitWeeks(summary, habit, isActive ? { ...tickSpan, lastIndex } : tickSpan);
    const { final, peak } = computeStrength(weeks, firstOpenIndex);
    if (isActive) highest.current = Math.max(highest.current, final);
    highest.peak = Math.max(highest.peak, peak);
  }
  return highest;
}

export function getHabitStrength(summary: Summary, habitId: string, firstOpenDate: DateKey): number {
  const weeks = listStrengthWeeks(summary, habitId, firstOpenDate);
  return computeStrength(weeks, getHistoryIndex(summary, firstOpenDate)).final;
}

export function toPercent(strength: number): number {
  return Math.round(strength * 100);
}

export function getHabitPercent(summary: Summary, habitId: string, firstOpenDate: DateKey): number {
  return toPercent(getHabitStrength(summary, habitId, firstOpenDate));
}
