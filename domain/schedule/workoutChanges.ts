import { getDay, replanDates } from './dayPlan';
import { getDayProfile } from './dayProfile';
import { findItemEnrollment, listEnrollments, replaceEnrollment } from './enrollment';
import { listReplannableDates } from './horizon';
import { listDependentDates } from './itemPlacement';
import { deriveEnrollments } from './planHistory';
import { isWorkoutAllowed } from './suitability';
import type { Enrollment, ScheduleItem, WorkoutChoice, WorkoutMove } from './types';
import { getWorkoutDayDate, getWorkoutDayIndex } from './workoutDays';
import { refuseUnless } from '../actions/refusal';
import { isNewerStamp, sortByStamp } from '../actions/stamp';
import type { Catalog } from '../catalog/catalog';
import { findById, upsertById } from '../collections';
import { getWeekStart, type DateKey } from '../dates';
import type { Member, Summary } from '../member/types';

export function getOpenWorkoutItem(
  member: Member,
  date: DateKey,
  itemId: string,
  catalog: Catalog,
): ScheduleItem {
  refuseUnless(!findById(member.summary.enrollment.completedWorkouts, itemId), 'itemAlreadyDone');
  const item = findById(getDay(member, date, catalog).items, itemId);
  refuseUnless(item?.type === 'workout', 'itemNotFound');
  refuseUnless(!item.done, 'itemAlreadyDone');
  return item;
}

export function assertSafeWorkout(
  summary: Summary,
  workoutId: string,
  date: DateKey,
  catalog: Catalog,
): void {
  const workout = catalog.workouts.find(workoutId);
  refuseUnless(workout, 'unknownContent');
  refuseUnless(!workout.isRetired, 'retiredContent');
  refuseUnless(isWorkoutAllowed(workout, getDayProfile(summary, date), catalog), 'unsafeWorkout');
}

/** The day index of `toDate` in the enrollment of `itemId`. */
export function getMoveDayIndex(summary: Summary, itemId: string, toDate: DateKey): number {
  const enrollment = findItemEnrollment(summary, itemId) ?? summary.enrollment;
  return getWorkoutDayIndex({ ...summary, enrollment }, toDate);
}

/** The dates whose workouts can change when `itemId` is swapped, or is moved to day `toDayIndex`. */
export function listWorkoutChangeDates(summary: Summary, itemId: string, toDayIndex?: number): DateKey[] {
  const enrollment = findItemEnrollment(summary, itemId);
  if (!enrollment) return [];
  const toDate = toDayIndex === undefined ? null : getWorkoutDayDate({ ...summary, enrollment }, toDayIndex);
  // A later enrollment can carry the item over.
  const carriedDates = listEnrollments(summary)
    .filter(({ stamp }) => stamp > enrollment.stamp)
    .flatMap(({ createdDate }) => listReplannableDates(summary, createdDate));
  return [...listDependentDates(summary, itemId), ...(toDate ? [toDate] : []), ...carriedDates];
}

/** Does nothing if `compactPlanHistory` has dropped the enrollment of `itemId`. */
function saveWorkoutChange(
  member: Member,
  itemId: string,
  updateEnrollment: (enrollment: Enrollment) => Enrollment,
  catalog: Catalog,
): Member {
  const enrollment = findItemEnrollment(member.summary, itemId);
  if (!enrollment) return member;
  const summary = deriveEnrollments(replaceEnrollment(member.summary, updateEnrollment(enrollment)), catalog);
  const dates = [member.summary, summary].flatMap((version) => listWorkoutChangeDates(version, itemId));
  return replanDates({ ...member, summary }, dates, catalog, ['workout']);
}

function addSwap(enrollment: Enrollment, swap: WorkoutChoice): Enrollment {
  if (!isNewerStamp(swap.stamp, findById(enrollment.swaps, swap.id)?.stamp)) return enrollment;
  return { ...enrollment, swaps: upsertById(enrollment.swaps, swap) };
}

function addMove(enrollment: Enrollment, move: WorkoutMove): Enrollment {
  const getKey = ({ id, plannedBy, date }: WorkoutMove) => `${id}/${plannedBy}/${getWeekStart(date)}`;
  const storedMove = enrollment.moves.find((other) => getKey(other) === getKey(move));
  if (!isNewerStamp(move.stamp, storedMove?.stamp)) return enrollment;
  return {
    ...enrollment,
    moves: sortByStamp([...enrollment.moves.filter((other) => other !== storedMove), move]),
  };
}

export function saveSwap(member: Member, swap: WorkoutChoice, catalog: Catalog): Member {
  return saveWorkoutChange(member, swap.id, (enrollment) => addSwap(enrollment, swap), catalog);
}

export function saveMove(member: Member, move: WorkoutMove, catalog: Catalog): Member {
  return saveWorkoutChange(member, move.id, (enrollment) => addMove(enrollment, move), catalog);
}
