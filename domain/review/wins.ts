import { WEEKLY_MINUTES_GUIDELINE, type WeeklyReview } from './weeklyReview';
import { rankByScore } from '../collections';
import type { MemberHabit } from '../habits/types';

const MAX_WIN_COUNT = 3;
/** The `weightedDayCount`, out of 7, from which a habit with a miss is still a win. */
const MIN_HABIT_WIN_DAYS = 5;

export interface WeeklyWin {
  kind:
    | 'allWorkouts'
    | 'workouts'
    | 'guideline'
    | 'habitsKept'
    | 'habit'
    | 'activeDays'
    | 'meditations'
    | 'rest'
    | 'freshStart';
  count: number;
  habit?: MemberHabit;
}

function findWorkoutWin({
  plannedCount,
  plannedDoneCount,
  workoutCount,
}: WeeklyReview): WeeklyWin | undefined {
  if (plannedCount > 0 && plannedDoneCount === plannedCount)
    return { kind: 'allWorkouts', count: plannedCount };
  return workoutCount > 0 ? { kind: 'workouts', count: workoutCount } : undefined;
}

function findHabitWin({ habits }: WeeklyReview): WeeklyWin | undefined {
  const keptHabits = habits.filter(({ tickCount, dayCount }) => tickCount > 0 && tickCount === dayCount);
  if (keptHabits[0]) return { kind: 'habitsKept', count: keptHabits.length, habit: keptHabits[0].habit };
  const [best] = rankByScore(habits, ({ weightedDayCount }) => weightedDayCount);
  if (!best || best.weightedDayCount < MIN_HABIT_WIN_DAYS) return undefined;
  return { kind: 'habit', count: best.tickCount, habit: best.habit };
}

/** From 1 to `MAX_WIN_COUNT` positive results of the week, in order of priority. */
export function listWeeklyWins(review: WeeklyReview): WeeklyWin[] {
  const { minutes, activeDayCount, meditationCount, pausedDayCount } = review;
  if (activeDayCount === 0) return [{ kind: pausedDayCount > 0 ? 'rest' : 'freshStart', count: 0 }];
  const candidates: (WeeklyWin | undefined)[] = [
    findWorkoutWin(review),
    minutes >= WEEKLY_MINUTES_GUIDELINE ? { kind: 'guideline', count: minutes } : undefined,
    findHabitWin(review),
    { kind: 'activeDays', count: activeDayCount },
    meditationCount > 0 ? { kind: 'meditations', count: meditationCount } : undefined,
  ];
  return candidates.filter((win) => win !== undefined).slice(0, MAX_WIN_COUNT);
}
