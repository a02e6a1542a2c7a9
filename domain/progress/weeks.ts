import { sumBy } from '../collections';
import { addDays, getWeekStart, type DateKey } from '../dates';
import type { Summary } from '../member/types';
import { getWeekTotals, hasReview } from '../review/weeklyReview';

const MAX_CHARTED_WEEKS = 12;
const AVERAGED_WEEK_COUNT = 4;

export type WeeklyFigure = 'workoutCount' | 'minutes';

/** Her last 12 weeks or those since she joined, oldest first, the current one included. */
export function listWeeklyValues(summary: Summary, figure: WeeklyFigure, today: DateKey) {
  const getWeekStartAt = (index: number) => addDays(getWeekStart(today), 7 * (index + 1 - MAX_CHARTED_WEEKS));
  return Array.from({ length: MAX_CHARTED_WEEKS }, (_, index) => getWeekStartAt(index))
    .filter((weekStart) => weekStart >= getWeekStart(summary.joinedDate))
    .map((weekStart) => ({ weekStart, value: getWeekTotals(summary, weekStart)[figure] }));
}

/** The mean of her last four finished weeks, to a tenth of a workout or a whole minute. Undefined if she has fewer. */
export function findRecentAverage(
  summary: Summary,
  figure: WeeklyFigure,
  today: DateKey,
): number | undefined {
  const weeks = listWeeklyValues(summary, figure, today)
    .filter(({ weekStart }) => hasReview(summary, weekStart, today))
    .slice(-AVERAGED_WEEK_COUNT);
  if (weeks.length < AVERAGED_WEEK_COUNT) return undefined;
  return Number((sumBy(weeks, ({ value }) => value) / weeks.length).toFixed(figure === 'minutes' ? 0 : 1));
}
