import type { Catalog } from '../catalog/catalog';
import { listUnique } from '../collections';
import {
  getEnrollmentState,
  getWorkoutSlotDate,
  isWorkoutCompleted,
  listProgramWorkouts,
} from './enrollment';
import { getLatestOpenedDate } from './horizon';
import type { Enrollment, Summary } from '../member/types';

/**
 * Her enrollment with the length and the workout days of its program as `catalog` publishes it. Workouts that
 * are done or past stay as they were planned, and a completed enrollment keeps its length.
 */
export function alignEnrollmentWithProgram(summary: Summary, catalog: Catalog): Enrollment {
  const { enrollment } = summary;
  const program = catalog.programs.find(enrollment.programId);
  if (!program) return enrollment;

  const openedDate = getLatestOpenedDate(summary);
  const weeks = getEnrollmentState(summary, openedDate) === 'completed' ? enrollment.weeks : program.weeks;
  const publishedIndexes = listProgramWorkouts(program)
    .filter(({ week }) => week <= weeks)
    .map(({ dayIndex }) => dayIndex);
  const plannedIndexes = enrollment.workoutDayIndexes ?? publishedIndexes;

  function isKept(dayIndex: number): boolean {
    if (isWorkoutCompleted(enrollment, dayIndex)) return true;
    const date = getWorkoutSlotDate(summary, dayIndex);
    const isPast = date !== null && date < openedDate;
    return (isPast ? plannedIndexes : publishedIndexes).includes(dayIndex);
  }

  const workoutDayIndexes = listUnique([...plannedIndexes, ...publishedIndexes])
    .filter(isKept)
    .sort((first, second) => first - second);
  return { ...enrollment, weeks, workoutDayIndexes, plannedWorkoutCount: workoutDayIndexes.length };
}
