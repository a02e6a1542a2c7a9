import type { Stamp } from '../actions/stamp';
import type { Catalog } from '../catalog/catalog';
import { listUnique } from '../collections';
import { getLaterDate } from '../dates';
import { listMainDayIndexes } from './daySessions';
import { getEnrollmentState, listEnrollments } from './enrollment';
import { getFirstReplannableDate, getLatestOpenedDate } from './horizon';
import { mergeEventChanges } from './planEvents';
import type { Enrollment } from './types';
import { getWorkoutDayDate } from './workoutDays';
import type { Summary } from '../member/types';
import { getEnrollmentWeeks } from '../pregnancy/stagePlan';

/**
 * Her enrollment with the length and the workout days that her settings and her program in `catalog` give. The days
 * before a new catalogue stay as they were planned, and a completed enrollment keeps its length.
 */
function alignEnrollmentWithProgram(summary: Summary, isNewCatalog: boolean, catalog: Catalog): Enrollment {
  const { enrollment } = summary;
  const program = catalog.programs.find(enrollment.programId);
  if (!program) return enrollment;

  const revisionDate = isNewCatalog ? getLatestOpenedDate(summary) : enrollment.revisionDate;
  const weeks =
    getEnrollmentState(summary, revisionDate) === 'completed'
      ? enrollment.weeks
      : getEnrollmentWeeks(program, summary);
  const derivedIndexes = listMainDayIndexes({ ...summary, enrollment: { ...enrollment, weeks } }, catalog);
  const storedIndexes = enrollment.workoutDayIndexes ?? derivedIndexes;
  // `compactPlanHistory` drops the settings of dates that cannot be replanned.
  const firstOpenDate = getLaterDate(revisionDate, getFirstReplannableDate(summary));

  function isKept(dayIndex: number): boolean {
    if (storedIndexes.includes(dayIndex) && derivedIndexes.includes(dayIndex)) return true;
    const date = getWorkoutDayDate(summary, dayIndex);
    const isFinal = date !== null && date < firstOpenDate;
    return (isFinal ? storedIndexes : derivedIndexes).includes(dayIndex);
  }

  const workoutDayIndexes = listUnique([...storedIndexes, ...derivedIndexes])
    .filter(isKept)
    .sort((first, second) => first - second);
  return { ...enrollment, weeks, revisionDate, workoutDayIndexes };
}

/** `summary` with `enrollment` as the current one, and without the settings and pauses made since its replacement. */
function getSummaryBeforeReplacement(summary: Summary, enrollment: Enrollment): Summary {
  const successor = listEnrollments(summary).find(({ stamp }) => stamp > enrollment.stamp);
  const isBeforeReplacement = ({ stamp }: { stamp: Stamp }) => !successor || stamp < successor.stamp;
  const planEvents = summary.planEvents.filter(isBeforeReplacement);
  return {
    ...summary,
    enrollment,
    planEvents,
    profile: { ...summary.profile, ...mergeEventChanges(planEvents) },
    pauseEvents: summary.pauseEvents.filter(isBeforeReplacement),
    periodEvents: summary.periodEvents.filter(isBeforeReplacement),
  };
}

/** Aligns her replaced enrollments too, since a change that she made during one can arrive after its replacement. */
export function alignEnrollments(summary: Summary, isNewCatalog: boolean, catalog: Catalog): Summary {
  return {
    ...summary,
    enrollment: alignEnrollmentWithProgram(summary, isNewCatalog, catalog),
    otherEnrollments: summary.otherEnrollments.map((enrollment) =>
      alignEnrollmentWithProgram(getSummaryBeforeReplacement(summary, enrollment), isNewCatalog, catalog),
    ),
  };
}
