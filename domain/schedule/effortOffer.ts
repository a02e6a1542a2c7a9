import type { Catalog } from '../catalog/catalog';
import { LEVELS, type Level } from '../catalog/vocabulary';
import { sumBy } from '../collections';
import { addDays, listDates, type DateKey } from '../dates';
import { getEnrollmentState } from './enrollment';
import { getLevelIndex } from './suitability';
import { getWorkoutLoad } from './workoutChoice';
import { createWorkoutPlanner } from './workoutPlan';
import type { IntensityChange, Member } from '../member/types';

const RATING_LOOKBACK_DAYS = 21;
const TOO_HARD_EFFORT = 5;
const MAX_TOO_EASY_EFFORT = 2;

export interface EffortOffer {
  direction: IntensityChange['direction'];
  /** False when her coach chose the program, or when the library has nothing easier or harder that suits her. */
  canShiftWeek: boolean;
  nextLevel: Level | null;
}

export function createIntensityChange(
  direction: IntensityChange['direction'],
  today: DateKey,
): IntensityChange {
  return { direction, fromDate: today, toDate: addDays(today, 7) };
}

/** Her last two ratings of library workouts begun since she last answered an offer. */
function listLatestEfforts({ summary, days }: Member, today: DateKey): number[] {
  return listDates(addDays(today, -RATING_LOOKBACK_DAYS), today)
    .flatMap((date) =>
      (days[date]?.workoutLogs ?? []).filter(
        (log) => (log.startedAt ?? Date.parse(date)) > summary.effortAnsweredAt,
      ),
    )
    .flatMap((log) => (log.workoutId && log.effort ? [log.effort] : []))
    .slice(-2);
}

function measureWeekLoad(
  member: Member,
  intensityChange: IntensityChange | null,
  today: DateKey,
  catalog: Catalog,
): number {
  const summary = { ...member.summary, enrollment: { ...member.summary.enrollment, intensityChange } };
  const items = listDates(today, addDays(today, 7)).flatMap(
    createWorkoutPlanner({ ...member, summary }, catalog),
  );
  return sumBy(
    items.flatMap((item) => catalog.workouts.find(item.refId) ?? []),
    getWorkoutLoad,
  );
}

/** True if accepting an easier or harder week would really move her planned load in that direction. */
export function canShiftWeek(
  member: Member,
  direction: IntensityChange['direction'],
  today: DateKey,
  catalog: Catalog,
): boolean {
  const { enrollment } = member.summary;
  if (enrollment.assignedByCoach) return false;
  const loadChange =
    measureWeekLoad(member, createIntensityChange(direction, today), today, catalog) -
    measureWeekLoad(member, enrollment.intensityChange, today, catalog);
  return direction === 'easier' ? loadChange < 0 : loadChange > 0;
}

export function findEffortOffer(member: Member, today: DateKey, catalog: Catalog): EffortOffer | null {
  const { profile, enrollment } = member.summary;
  const efforts = listLatestEfforts(member, today);
  if (efforts.length < 2 || getEnrollmentState(member.summary, today) !== 'active') return null;

  if (efforts.every((effort) => effort === TOO_HARD_EFFORT)) {
    return {
      direction: 'easier',
      canShiftWeek: canShiftWeek(member, 'easier', today, catalog),
      nextLevel: null,
    };
  }
  if (efforts.every((effort) => effort <= MAX_TOO_EASY_EFFORT) && profile.pregnancyStatus === 'none') {
    const nextLevel = enrollment.assignedByCoach ? null : (LEVELS[getLevelIndex(profile.level) + 1] ?? null);
    return { direction: 'harder', canShiftWeek: canShiftWeek(member, 'harder', today, catalog), nextLevel };
  }
  return null;
}
