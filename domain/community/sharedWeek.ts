import { addDays, getGraceDate, getLocalDate, listWeekDates, type DateKey } from '../dates';
import { getDigest, isActiveDay } from '../member/history';
import type { Summary } from '../member/types';
import { getCurrentStreak } from '../rewards/streak';
import { getLatestOpenedDate } from '../schedule/horizon';

/** Stored at `sharedWeeks/{userId}` while `profile.isWeekShared`, as of her latest action. */
export interface SharedWeek {
  /** The dates with a workout in the week of her latest opened date. */
  trainedDates: DateKey[];
  streak: number;
  /** The last date on which `streak` holds without further activity. It ignores pauses, so as not to reveal one. */
  streakValidThrough: DateKey;
  utcOffsetMinutes: number;
}

export function createSharedWeek(summary: Summary): SharedWeek {
  const openedDate = getLatestOpenedDate(summary);
  return {
    trainedDates: listWeekDates(openedDate).filter((date) => getDigest(summary, date).workoutCount > 0),
    streak: getCurrentStreak(summary, openedDate),
    streakValidThrough: isActiveDay(getDigest(summary, openedDate)) ? addDays(openedDate, 1) : openedDate,
    utcOffsetMinutes: summary.profile.utcOffsetMinutes,
  };
}

/** Her current week at `now`, in her own zone. `streak` is 0 once it has ended or is unknown. */
export function resolveSharedWeek(week: SharedWeek, now: number) {
  const localTime = { at: now, utcOffsetMinutes: week.utcOffsetMinutes };
  const today = getLocalDate(localTime);
  return {
    days: listWeekDates(today).map((date) => ({
      date,
      isToday: date === today,
      hasTrained: week.trainedDates.includes(date),
    })),
    streak: getGraceDate(localTime) <= week.streakValidThrough ? week.streak : 0,
  };
}
