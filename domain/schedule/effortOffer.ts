import { getStampLogicalTime } from '../actions/stamp';
import type { Catalog } from '../catalog/catalog';
import { getLevelIndex } from '../catalog/levels';
import { LEVELS, type Level } from '../catalog/vocabulary';
import { sumBy } from '../collections';
import { addDays, listDates, type DateKey } from '../dates';
import { getEnrollmentState } from './enrollment';
import type { IntensityChange } from './types';
import { getWorkoutLoad } from './workoutChoice';
import { createWorkoutPlanner } from './workoutPlan';
import { findLoggedMasterClass } from '../library/masterClasses';
import type { Member, Summary } from '../member/types';
import { findPeriodKind } from '../periods/periodPlan';
import { getLifeStage } from '../pregnancy/stage';

const RATING_LOOKBACK_DAYS = 21;
export const TOO_HARD_EFFORT = 5;
const MAX_TOO_EASY_EFFORT = 2;

export interface EffortOffer extends Pick<IntensityChange, 'direction' | 'ratedWorkoutIds'> {
  /** False when her coach chose the program, or when the library has nothing easier or harder that suits her. */
  canShiftWeek: boolean;
  nextLevel: Level | null;
}

export function createIntensityChange(
  direction: IntensityChange['direction'],
  ratedWorkoutIds: string[],
  today: DateKey,
): IntensityChange {
  return { direction, ratedWorkoutIds, fromDate: today, toDate: addDays(today, 7) };
}

/** When she last answered an offer, or her program, level or minutes last changed. */
function getRatingCutoffInstant({ effortAnsweredAt, enrollment, profileStamps }: Summary): number {
  const stamps = [enrollment.stamp, profileStamps.level, profileStamps.minutesPerDay];
  return Math.max(
    effortAnsweredAt,
    ...stamps.filter((stamp) => stamp !== undefined).map(getStampLogicalTime),
  );
}

/** Her last two ratings since the cutoff. Master classes and away or low-energy days are left out. */
function listLatestRatings({ summary, days }: Member, today: DateKey, catalog: Catalog) {
  const cutoffInstant = getRatingCutoffInstant(summary);
  return listDates(addDays(today, -RATING_LOOKBACK_DAYS), today)
    .filter((date) => findPeriodKind(summary, date) === null)
    .flatMap((date) =>
      (days[date]?.workoutLogs ?? []).filter((log) => (log.startedAt ?? Date.parse(date)) > cutoffInstant),
    )
    .filter((log) => !findLoggedMasterClass(log, catalog))
    .flatMap(({ workoutId, effort }) => (workoutId && effort ? [{ workoutId, effort }] : []))
    .slice(-2);
}

function measureWeekLoad(
  member: Member,
  intensityChange: IntensityChange | null,
  today: DateKey,
  catalog: Catalog,
): number {
  const summary = { ...member.summary, enrollment: { ...member.summary.enrollment, intensityChange } };
  const items = listDates(today, addDays(today, 7)).flatMap(createWorkoutPlanner(summary, catalog));
  return sumBy(
    items.flatMap((item) => catalog.workouts.find(item.refId) ?? []),
    getWorkoutLoad,
  );
}

/** True if accepting an easier or harder week would really move her planned load in that direction. */
function canShiftWeek(member: Member, change: IntensityChange, today: DateKey, catalog: Catalog): boolean {
  const { enrollment } = member.summary;
  if (enrollment.assignedByCoach) return false;
  const loadChange =
    measureWeekLoad(member, change, today, catalog) -
    measureWeekLoad(member, enrollment.intensityChange, today, catalog);
  return change.direction === 'easier' ? loadChange < 0 : loadChange > 0;
}

export function findEffortOffer(member: Member, today: DateKey, catalog: Catalog): EffortOffer | null {
  const { profile, enrollment } = member.summary;
  const ratings = listLatestRatings(member, today, catalog);
  if (ratings.length < 2 || getEnrollmentState(member.summary, today) !== 'active') return null;

  if (findPeriodKind(member.summary, today)) return null;

  const ratedWorkoutIds = ratings.map(({ workoutId }) => workoutId);
  const createOffer = (direction: EffortOffer['direction'], nextLevel: Level | null): EffortOffer => ({
    direction,
    ratedWorkoutIds,
    canShiftWeek: canShiftWeek(
      member,
      createIntensityChange(direction, ratedWorkoutIds, today),
      today,
      catalog,
    ),
    nextLevel,
  });

  if (ratings.every(({ effort }) => effort === TOO_HARD_EFFORT)) return createOffer('easier', null);
  if (ratings.every(({ effort }) => effort <= MAX_TOO_EASY_EFFORT) && !getLifeStage(member.summary, today)) {
    const nextLevel = enrollment.assignedByCoach ? null : (LEVELS[getLevelIndex(profile.level) + 1] ?? null);
    return createOffer('harder', nextLevel);
  }
  return null;
}
