import type { DateKey } from '../dates';
import { getHabitSettings } from './memberHabits';
import type { MemberHabit } from './types';
import { countMissingTicks, listWeeksSinceFirstTick, listWeekSteps, type HabitWeek } from './weeks';
import { getHistoryIndex } from '../member/history';
import type { Summary } from '../member/types';

interface HabitRuns {
  current: number;
  best: number;
  unit: 'day' | 'week';
}

/** True for a kept week and false for one that ends a run. Undefined if `week` is undecided or has no step. */
function getWeekOutcome(week: HabitWeek, firstOpenIndex: number): boolean | undefined {
  const steps = listWeekSteps(week, firstOpenIndex);
  const wasDropped = week.every((day) => !day.isAdopted && day.historyIndex < firstOpenIndex);
  if (wasDropped || steps.some(({ isDone }) => !isDone)) return false;
  return steps.length > 0 && countMissingTicks(week) === 0 ? true : undefined;
}

/** Counts consecutive kept weeks for a habit whose schedule is `weekly`, and consecutive done steps otherwise. */
export function getHabitRuns(summary: Summary, habit: MemberHabit, firstOpenDate: DateKey): HabitRuns {
  const firstOpenIndex = getHistoryIndex(summary, firstOpenDate);
  const unit = getHabitSettings(habit, firstOpenDate).schedule.kind === 'weekly' ? 'week' : 'day';
  const outcomes = listWeeksSinceFirstTick(summary, habit, firstOpenDate).flatMap((week) =>
    unit === 'week'
      ? (getWeekOutcome(week, firstOpenIndex) ?? [])
      : listWeekSteps(week, firstOpenIndex).map(({ isDone }) => isDone),
  );

  let current = 0;
  let best = 0;
  for (const isKept of outcomes) {
    current = isKept ? current + 1 : 0;
    best = Math.max(best, current);
  }
  return { current, best, unit };
}
