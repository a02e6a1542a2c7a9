import type { Catalog } from '../catalog/catalog';
import { rankByScore, sumBy } from '../collections';
import { addDays, countDaysBetween, getLocalDate, listDates, type DateKey } from '../dates';
import { ALERT_REASONS, type AlertDismissals, type AlertReason } from './alertReasons';
import { findLastExemptDate, getInactiveSinceDate, isInactiveOn, MIN_INACTIVE_DAYS } from './inactivity';
import type { Alert, MilestoneRule } from './types';
import type { Account, Specialty } from '../member/account';
import { getDigest } from '../member/history';
import type { Summary } from '../member/types';
import { isOnGentlePlan, isPlanEndCelebrated } from '../pregnancy/gentlePlan';
import { TOO_HARD_EFFORT } from '../schedule/effortOffer';
import { isPausedOn } from '../schedule/pauses';

export const HIGH_EFFORT_RATING_COUNT = 3;

const NEW_MEMBER_DAYS = 7;
const MILESTONE_DAYS = 7;
const WORKOUT_WINDOW_DAYS = 14;
const MIN_MISSED_WORKOUTS = 3;
/** A member who has been inactive for longer sorts last, so that dormant accounts do not fill the first pages. */
const MAX_RECENT_INACTIVE_DAYS = 28;

/** The badges that count as a milestone, in order of precedence. */
const MILESTONES: Record<Specialty, { rule: MilestoneRule; minThreshold: number }[]> = {
  trainer: [
    { rule: 'programs', minThreshold: 1 },
    { rule: 'workouts', minThreshold: 10 },
    { rule: 'streak', minThreshold: 7 },
  ],
  nutritionist: [{ rule: 'meals', minThreshold: 30 }],
};

export interface AlertContext {
  summary: Summary;
  catalog: Catalog;
  today: DateKey;
  firstOpenDate: DateKey;
  specialty: Specialty;
  dismissals: AlertDismissals;
}

function getMemberDate({ profile }: Summary, at: number): DateKey {
  return getLocalDate({ at, utcOffsetMinutes: profile.utcOffsetMinutes });
}

function isAfterDismissal(
  { summary, dismissals }: AlertContext,
  reason: AlertReason,
  date: DateKey,
): boolean {
  const dismissedAt = dismissals[reason];
  return dismissedAt === undefined || date > getMemberDate(summary, dismissedAt);
}

function listWindowDates(context: AlertContext, reason: AlertReason): DateKey[] {
  const dates = listDates(addDays(context.today, -WORKOUT_WINDOW_DAYS), context.today);
  return dates.filter((date) => isAfterDismissal(context, reason, date));
}

function findNewMemberAlert({ summary, today, dismissals }: AlertContext): Alert | null {
  const isNew = countDaysBetween(summary.joinedDate, today) < NEW_MEMBER_DAYS;
  return isNew && dismissals.newMember === undefined ? { reason: 'newMember' } : null;
}

function findInactiveAlert(context: AlertContext): Alert | null {
  const { summary, today } = context;
  if (!isInactiveOn(summary, today)) return null;
  const sinceDate = getInactiveSinceDate(summary, today);
  const raisedDate = addDays(sinceDate, MIN_INACTIVE_DAYS);
  return isAfterDismissal(context, 'inactive', raisedDate) ? { reason: 'inactive', sinceDate } : null;
}

/** Counts from her latest inactive or exempt date. Any logged workout offsets a planned one. */
function findMissedWorkoutsAlert(context: AlertContext): Alert | null {
  const { summary, firstOpenDate } = context;
  if (isOnGentlePlan(summary)) return null;
  const windowDates = listWindowDates(context, 'missedWorkouts');
  const lastExcludedIndex = windowDates.findLastIndex(
    (date) => isInactiveOn(summary, date) || findLastExemptDate(summary, date) === date,
  );
  const dates = windowDates.slice(lastExcludedIndex + 1);
  const closedDates = dates.filter((date) => date < firstOpenDate);

  const plannedCount = sumBy(closedDates, (date) => getDigest(summary, date).plannedWorkoutCount);
  const missedCount = plannedCount - sumBy(dates, (date) => getDigest(summary, date).workoutCount);
  const hasMissedMost = missedCount >= MIN_MISSED_WORKOUTS && missedCount > plannedCount / 2;
  return hasMissedMost ? { reason: 'missedWorkouts', missedCount, plannedCount } : null;
}

function findHighEffortAlert(context: AlertContext): Alert | null {
  const tooHardRatings = listWindowDates(context, 'highEffort')
    .flatMap((date) => getDigest(context.summary, date).efforts)
    .slice(-HIGH_EFFORT_RATING_COUNT)
    .filter((effort) => effort === TOO_HARD_EFFORT);
  return tooHardRatings.length === HIGH_EFFORT_RATING_COUNT ? { reason: 'highEffort' } : null;
}

function findMilestoneAlert({ summary, catalog, today, specialty, dismissals }: AlertContext): Alert | null {
  if (isInactiveOn(summary, today) || isOnGentlePlan(summary)) return null;
  const recentBadges = summary.badges
    .filter(({ earnedAt }) => earnedAt > (dismissals.milestone ?? 0))
    .filter(({ earnedAt }) => countDaysBetween(getMemberDate(summary, earnedAt), today) < MILESTONE_DAYS)
    .flatMap(({ id }) => catalog.badges.find(id) ?? [])
    .filter(({ rule }) => rule !== 'programs' || isPlanEndCelebrated(summary));
  const highestFirst = rankByScore(recentBadges, ({ threshold }) => threshold);

  for (const { rule, minThreshold } of MILESTONES[specialty]) {
    const badge = highestFirst.find((candidate) => candidate.rule === rule);
    if (badge && badge.threshold >= minThreshold)
      return { reason: 'milestone', rule, count: badge.threshold };
  }
  return null;
}

const ALERT_FINDERS: Record<Specialty, ((context: AlertContext) => Alert | null)[]> = {
  trainer: [
    findNewMemberAlert,
    findInactiveAlert,
    findMissedWorkoutsAlert,
    findHighEffortAlert,
    findMilestoneAlert,
  ],
  nutritionist: [findNewMemberAlert, findInactiveAlert, findMilestoneAlert],
};

export function listAlerts(context: AlertContext): Alert[] {
  if (isPausedOn(context.summary, context.today)) return [];
  return ALERT_FINDERS[context.specialty].flatMap((findAlert) => findAlert(context) ?? []);
}

export function getAlertPriority([firstAlert]: Alert[], today: DateKey): number | null {
  if (!firstAlert) return null;
  const isDormant =
    firstAlert.reason === 'inactive' &&
    countDaysBetween(firstAlert.sinceDate, today) > MAX_RECENT_INACTIVE_DAYS;
  return isDormant ? ALERT_REASONS.length : ALERT_REASONS.indexOf(firstAlert.reason);
}

export function recordAlertDismissals(
  { alertDismissals }: Account,
  specialty: Specialty,
  reasons: AlertReason[],
  now: number,
): Account['alertDismissals'] {
  const newDismissals = Object.fromEntries(reasons.map((reason) => [reason, now]));
  return { ...alertDismissals, [specialty]: { ...alertDismissals[specialty], ...newDismissals } };
}
