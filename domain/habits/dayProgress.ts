import { sortByStamp } from '../actions/stamp';
import { MAX_HABIT_TARGET } from '../limits';
import { getHabitSettings } from './memberHabits';
import type { MemberHabit } from './types';
import type { CountChange, Tick } from '../activity/types';
import type { Day } from '../member/types';
import { getHabitItemId } from '../schedule/items';

interface HabitProgress {
  /** Meaningful only for a goal of kind `count`. */
  count: number;
  doneAt: number | null;
}

/** A tick sets the count to `target`. An untick restores the earlier count, capped below `target`. */
function applyTickToProgress({ count }: HabitProgress, tick: Tick, target: number): HabitProgress {
  return tick.done
    ? { count: target, doneAt: tick.at }
    : { count: Math.min(count, target - 1), doneAt: null };
}

/** Uses the lower of the two targets, so raising `dateTarget` never reopens a day that she has completed. */
function applyCountChange(progress: HabitProgress, change: CountChange, dateTarget: number): HabitProgress {
  const target = Math.min(change.target, dateTarget);
  const count = Math.max(0, Math.min(progress.count, target) + change.delta);
  return count >= target ? { count: target, doneAt: progress.doneAt ?? change.at } : { count, doneAt: null };
}

/** Replays the day's tick and count changes of `habit` in stamp order, so changes from several devices add up. */
export function getHabitProgress(habit: MemberHabit, { date, facts }: Day): HabitProgress {
  const { goal } = getHabitSettings(habit, date);
  const target = goal.kind === 'count' ? goal.target : MAX_HABIT_TARGET;
  const itemId = getHabitItemId(habit.id);
  const habitFacts = [...facts.ticks, ...facts.countChanges].filter(({ id }) => id === itemId);
  return sortByStamp(habitFacts).reduce<HabitProgress>(
    (progress, fact) =>
      'delta' in fact
        ? applyCountChange(progress, fact, target)
        : applyTickToProgress(progress, fact, target),
    { count: 0, doneAt: null },
  );
}
