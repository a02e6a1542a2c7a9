import type { Program } from '../catalog/schema';
import { rankByScore, sumBy } from '../collections';
import { addDays, countDaysBetween, type DateKey } from '../dates';
import { MAX_ENROLLMENT_WEEKS, MIN_MINUTES_PER_DAY } from '../limits';
import { GENTLE_PROGRAM_ID } from './gentlePlan';
import { getRecoveryTimings, MAX_OVERDUE_DAYS } from './stage';
import { getStageWeek, type StageWeek } from './stageWeeks';
import type { PlanProfile } from '../member/profile';
import type { Summary } from '../member/types';
import { countPausedDays, listPausedRanges } from '../schedule/pauses';
import type { DayProfile, SessionTemplate, WeekPosition } from '../schedule/types';

const WALK_MINUTES = [5, 10, 15, 20, 25, 30, 40, 45, 60];

/** Weekly minutes of walking. */
const AEROBIC_MINUTES = { beginnerStart: 60, experiencedStart: 105, weeklyIncrease: 15, goal: 150 };

/** The most of a day that its session takes, which leaves the rest for a walk. */
const STRENGTH_SHARE = 0.6;
const LIGHT_SHARE = 0.4;
const MIN_STRENGTH_MINUTES = 10;
const MIN_LIGHT_MINUTES = 5;

const TRANSITION_WEEKS = 4;

function roundToFive(minutes: number): number {
  return 5 * Math.round(minutes / 5);
}

function getUsableMinutes({ minutesRatio }: StageWeek, dayMinutes: number): number {
  return Math.min(dayMinutes, Math.max(MIN_MINUTES_PER_DAY, roundToFive(dayMinutes * minutesRatio)));
}

/** The session of her training day `index`, shortened to its share of `usableMinutes`. */
function findDaySession(
  { sessions }: StageWeek,
  index: number,
  usableMinutes: number,
): SessionTemplate | null {
  const session = sessions[index % sessions.length];
  if (!session) return null;
  const isLight = session.purpose === 'mobility' || session.purpose === 'recovery';
  const shareMinutes = isLight
    ? Math.max(MIN_LIGHT_MINUTES, roundToFive(usableMinutes * LIGHT_SHARE))
    : Math.max(MIN_STRENGTH_MINUTES, roundToFive(usableMinutes * STRENGTH_SHARE));
  return { ...session, minutes: Math.min(session.minutes, shareMinutes) };
}

function getAvailableWalkMinutes(stageWeek: StageWeek, index: number, dayMinutes: number): number {
  const usableMinutes = getUsableMinutes(stageWeek, dayMinutes);
  const sessionMinutes = findDaySession(stageWeek, index, usableMinutes)?.minutes ?? 0;
  return Math.min(stageWeek.maxWalkMinutes, usableMinutes - sessionMinutes);
}

function getWeeklyAerobicMinutes({ level }: DayProfile, programWeek: number): number {
  const { beginnerStart, experiencedStart, weeklyIncrease, goal } = AEROBIC_MINUTES;
  const startMinutes = level === 'beginner' ? beginnerStart : experiencedStart;
  return Math.min(goal, startMinutes + weeklyIncrease * (programWeek - 1));
}

/** Shares the week's aerobic minutes among her days, in proportion to the time that each has for a walk. */
function findDayWalk(
  stageWeek: StageWeek,
  profile: DayProfile,
  { week, index, count, weekMinutes }: WeekPosition,
): SessionTemplate | null {
  const availableMinutes = getAvailableWalkMinutes(stageWeek, index, profile.minutesPerDay);
  const weekAvailableMinutes = sumBy([...Array(count).keys()], (dayIndex) =>
    getAvailableWalkMinutes(stageWeek, dayIndex, weekMinutes / count),
  );
  const targetMinutes =
    availableMinutes * Math.min(1, getWeeklyAerobicMinutes(profile, week) / weekAvailableMinutes);
  const [minutes] = rankByScore(
    WALK_MINUTES.filter((length) => length <= availableMinutes),
    (length) => -Math.abs(length - targetMinutes),
  );
  if (!minutes) return null;
  return {
    purpose: 'cardio',
    styles: ['walking'],
    bodyArea: 'fullBody',
    minutes,
    workoutIds: [`walk-${minutes}`],
  };
}

/** The day's session and its walk, the main one first. Empty for a rest day, and null if she has no stage. */
export function listStageSessions(profile: DayProfile, position: WeekPosition): SessionTemplate[] | null {
  if (!profile.stage) return null;
  const stageWeek = getStageWeek(profile.stage, profile, position.week);
  // With one training day, the first two sessions alternate by week.
  const index = position.count === 1 ? (position.week - 1) % 2 : position.index;
  const session = findDaySession(stageWeek, index, getUsableMinutes(stageWeek, profile.minutesPerDay));
  const walk = findDayWalk(stageWeek, profile, { ...position, index });
  return [session, walk].filter((entry) => entry !== null);
}

/** The last date that her pregnancy or her recovery needs a plan for. Null if she gave no date. */
function findStageEndDate(profile: PlanProfile): DateKey | null {
  const { pregnancyStatus, dueDate, birthDate } = profile;
  if (pregnancyStatus === 'pregnant' && dueDate) return addDays(dueDate, MAX_OVERDUE_DAYS);
  if (pregnancyStatus !== 'postnatal' || !birthDate) return null;
  return addDays(birthDate, (getRecoveryTimings(profile).impactWeek + TRANSITION_WEEKS) * 7 - 1);
}

/** The program weeks up to the one that contains zero-based `lastDayIndex`. */
function countProgramWeeks(lastDayIndex: number): number {
  return Math.min(MAX_ENROLLMENT_WEEKS, Math.floor(lastDayIndex / 7) + 1);
}

/** A pause cannot delay a birth, so it shortens a pregnancy program as soon as it has an end date. */
export function getEnrollmentWeeks(program: Program, summary: Summary): number {
  if (program.id === GENTLE_PROGRAM_ID) return MAX_ENROLLMENT_WEEKS;
  const { profile } = summary;
  const { startDate } = summary.enrollment;
  const endDate = program.pregnancyStatus === profile.pregnancyStatus ? findStageEndDate(profile) : null;
  if (!endDate || endDate < startDate) return program.weeks;

  const dayCount = countDaysBetween(startDate, endDate);
  if (profile.pregnancyStatus === 'postnatal') return Math.max(countProgramWeeks(dayCount), program.weeks);
  const boundedPauses = listPausedRanges(summary).filter(({ end }) => Number.isFinite(end));
  return countProgramWeeks(dayCount - countPausedDays(boundedPauses, startDate, endDate));
}
