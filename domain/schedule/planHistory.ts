import { isNewerStamp } from '../actions/stamp';
import type { Catalog } from '../catalog/catalog';
import { addDays, type DateKey } from '../dates';
import { MAX_PLAN_EVENTS, MAX_REPLAN_DAYS } from '../limits';
import { getEnrollmentState, isProgramFinished, listEnrollments, parseItemDayIndex } from './enrollment';
import { getLatestOpenedDate } from './horizon';
import { carryCoachOverrides, deriveOverrides } from './overrides';
import { countEffectiveEvents, dropOverwrittenEvents, mergeEventChanges } from './planEvents';
import { isProgramSafe } from './suitability';
import type { Enrollment, IntensityChange } from './types';
import { getWorkoutRole } from './workoutItemId';
import type { Summary } from '../member/types';

/** Her latest easier or harder week since `enrollment` began, unless her coach or her status rules it out. */
function findIntensityChange(
  { planEvents, profile }: Summary,
  enrollment: Enrollment,
): IntensityChange | null {
  const { intensityChange } = mergeEventChanges(planEvents.filter(({ stamp }) => stamp >= enrollment.stamp));
  if (!intensityChange || enrollment.assignedByCoach) return null;
  return intensityChange.direction === 'harder' && profile.pregnancyStatus !== 'none'
    ? null
    : intensityChange;
}

function derivePlanFields(summary: Summary, enrollment: Enrollment, catalog: Catalog): Enrollment {
  return {
    ...enrollment,
    overrides: deriveOverrides(summary, enrollment, catalog),
    intensityChange: findIntensityChange(summary, enrollment),
  };
}

/**
 * `summary` with the profile and the enrollment that its first `eventCount` plan events give. The enrollment is
 * the latest that is safe for that profile, since a device that missed a change of status can start an unsafe one.
 */
export function getSummaryAfterEvents(summary: Summary, eventCount: number, catalog: Catalog): Summary {
  const planEvents = summary.planEvents.slice(0, eventCount);
  const { intensityChange, ...profileChanges } = mergeEventChanges(planEvents);
  const past = { ...summary, planEvents, profile: { ...summary.profile, ...profileChanges } };

  const nextEvent = summary.planEvents[eventCount];
  const enrollments = listEnrollments(summary);
  const started = enrollments.filter(({ stamp }) => !nextEvent || stamp < nextEvent.stamp);
  const latestSafe = started.findLast(({ programId }) => {
    const program = catalog.programs.find(programId);
    return !program || isProgramSafe(program, past.profile);
  });
  const enrollment = latestSafe ?? started.at(-1) ?? enrollments[0] ?? summary.enrollment;
  return {
    ...past,
    enrollment: derivePlanFields(past, enrollment, catalog),
    otherEnrollments: enrollments
      .filter((other) => other !== enrollment)
      .map((other) => derivePlanFields(past, other, catalog)),
  };
}

/** The date on which a later enrollment took the place of `enrollment`, if one has. */
function findReplacementDate(
  summary: Summary,
  enrollment: Enrollment,
  catalog: Catalog,
): DateKey | undefined {
  return listEnrollments(summary)
    .filter(({ stamp }) => stamp > enrollment.stamp)
    .map(({ createdDate }) => createdDate)
    .find((date) => {
      const eventCount = countEffectiveEvents(summary.planEvents, date);
      return getSummaryAfterEvents(summary, eventCount, catalog).enrollment.id !== enrollment.id;
    });
}

/** Once she chooses her days, a workout that she has done counts whether or not its day is still one of them. */
function deriveWorkoutCounts({ profile }: Summary, enrollment: Enrollment): Partial<Enrollment> {
  const { workoutDayIndexes, completedWorkouts, weeks } = enrollment;
  if (!workoutDayIndexes) return {};
  const unplannedDoneIndexes = (profile.trainingDays ? completedWorkouts : [])
    .filter((workout) => getWorkoutRole(workout) === 'main')
    .map(({ id }) => parseItemDayIndex(id))
    .filter((dayIndex) => dayIndex < weeks * 7 && !workoutDayIndexes.includes(dayIndex));
  return {
    unplannedDoneIndexes,
    plannedWorkoutCount: workoutDayIndexes.length + unplannedDoneIndexes.length,
  };
}

function deriveStatusFields(summary: Summary, enrollment: Enrollment, date: DateKey): Enrollment {
  return {
    ...enrollment,
    ...deriveWorkoutCounts(summary, enrollment),
    state: getEnrollmentState({ ...summary, enrollment }, date),
    adjustedByCoach:
      enrollment.carriedMoves.length > 0 || !isNewerStamp(enrollment.stamp, summary.latestCoachStamp),
  };
}

/** Selects her current enrollment, and recomputes the derived fields of every enrollment. */
export function deriveEnrollments(summary: Summary, catalog: Catalog): Summary {
  const current = getSummaryAfterEvents(
    carryCoachOverrides(summary, catalog),
    summary.planEvents.length,
    catalog,
  );
  const openedDate = getLatestOpenedDate(summary);
  return {
    ...summary,
    enrollment: deriveStatusFields(current, current.enrollment, openedDate),
    otherEnrollments: current.otherEnrollments.map((enrollment) => {
      const replacementDate = findReplacementDate(current, enrollment, catalog);
      // Switching on the program's last day counts as reaching its end. Leaving a pregnancy program earns no badge.
      const isPregnancyProgram = catalog.programs.find(enrollment.programId)?.pregnancyStatus === 'pregnant';
      return deriveStatusFields(
        current,
        enrollment,
        replacementDate ? addDays(replacementDate, isPregnancyProgram ? 0 : 1) : openedDate,
      );
    }),
  };
}

/** Drops the plan events and enrollments that no replannable date depends on, so that the summary stays small. */
export function compactPlanHistory(summary: Summary, catalog: Catalog): Summary {
  const { planEvents, otherEnrollments } = summary;
  const settledCount = Math.max(
    countEffectiveEvents(planEvents, addDays(getLatestOpenedDate(summary), -MAX_REPLAN_DAYS - 1)),
    planEvents.length - MAX_PLAN_EVENTS,
  );
  const settledStamp = getSummaryAfterEvents(summary, settledCount, catalog).enrollment.stamp;
  const expired = otherEnrollments.filter(
    ({ stamp }, index) => stamp < settledStamp || index < otherEnrollments.length - MAX_PLAN_EVENTS,
  );
  return {
    ...summary,
    planEvents: dropOverwrittenEvents(planEvents, settledCount),
    otherEnrollments: otherEnrollments.filter((enrollment) => !expired.includes(enrollment)),
    finishedProgramIds: [
      ...summary.finishedProgramIds,
      ...expired.filter(isProgramFinished).map(({ programId }) => programId),
    ],
  };
}
