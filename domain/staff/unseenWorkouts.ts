import { listUnseenStaffEdits } from './edits';
import type { StaffEdit } from './types';
import { getStampLogicalTime } from '../actions/stamp';
import { addDays, getLocalDate, listDates, type DateKey } from '../dates';
import { MAX_REPLAN_DAYS } from '../limits';
import { getDigest } from '../member/history';
import { getWeekday } from '../member/trainingDays';
import type { Summary } from '../member/types';
import { mergeEventChanges } from '../schedule/planEvents';

/** The past dates whose workouts can still become optional on `today`. */
export function listRevisableDates(today: DateKey): DateKey[] {
  return listDates(addDays(today, -MAX_REPLAN_DAYS), addDays(today, -1));
}

/** True if the edit made `date` a training day, or gave it a second program's workout beside one that she did. */
function hasAddedWorkout(summary: Summary, { field, stamp }: StaffEdit, date: DateKey): boolean {
  const { utcOffsetMinutes } = summary.profile;
  if (date < getLocalDate({ at: getStampLogicalTime(stamp), utcOffsetMinutes })) return false;
  if (field === 'program') return getDigest(summary, date).plannedWorkoutDoneCount > 0;
  const { trainingDays } = mergeEventChanges(summary.planEvents.filter((event) => event.stamp < stamp));
  return field === 'trainingDays' && !(getWeekday(date) in (trainingDays ?? {}));
}

/** The dates before `today` with an open workout that an unseen staff edit added, as while her phone was offline. */
export function listUnseenWorkoutDates(summary: Summary, today: DateKey): DateKey[] {
  const edits = listUnseenStaffEdits(summary);
  return listRevisableDates(today).filter((date) => {
    const { plannedWorkoutCount, plannedWorkoutDoneCount } = getDigest(summary, date);
    return (
      plannedWorkoutCount > plannedWorkoutDoneCount &&
      edits.some((edit) => hasAddedWorkout(summary, edit, date))
    );
  });
}
