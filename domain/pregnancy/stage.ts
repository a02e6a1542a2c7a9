import { getStampLogicalTime } from '../actions/stamp';
import {
  addDays,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  getLocalDate,
  MAX_UTC_OFFSET_MINUTES,
  type DateKey,
} from '../dates';
import { isOnGentlePlan } from './gentlePlan';
import type { LifeStage } from './types';
import type { PlanProfile } from '../member/profile';
import type { Summary } from '../member/types';
import { countEffectiveEvents } from '../schedule/planEvents';

/** A due date is this many days after the start of week 0. */
export const TERM_DAYS = 280;
/** How long after its due date a pregnancy can last. */
export const MAX_OVERDUE_DAYS = 14;

const SECOND_TRIMESTER_WEEK = 13;
const THIRD_TRIMESTER_WEEK = 28;

const POSTNATAL_REST_DAYS = 3;
/** The completed weeks after a birth at which the postnatal check is due, and before which there is no strength. */
export const POSTNATAL_CHECK_WEEK = 6;

/** The completed weeks after a birth from which each kind of exercise is allowed. */
const CAESAREAN_TIMINGS = { mobilityWeek: 6, impactWeek: 16 };
const VAGINAL_BIRTH_TIMINGS = { mobilityWeek: 3, impactWeek: 12 };

/** The least time between recording her check and the first impact or heavy lift. */
const MIN_STRENGTH_DAYS = 28;

/** An unknown kind of birth counts as a caesarean, unless she has recorded her check and no birth details. */
export function getRecoveryTimings({ birthDate, hadCaesarean, hasHadPostnatalCheck }: PlanProfile) {
  const hasOnlyCheck = birthDate === null && hasHadPostnatalCheck;
  return (hadCaesarean ?? !hasOnlyCheck) ? CAESAREAN_TIMINGS : VAGINAL_BIRTH_TIMINGS;
}

/** The date on which she last set `field`. */
function getFieldChangeDate({ planEvents, joinedDate }: Summary, field: keyof PlanProfile): DateKey {
  const event = planEvents.findLast(({ changes }) => field in changes);
  if (!event) return joinedDate;
  // An event migrated from format version 1 is dated `joinedDate`, so only its stamp has the time of the change.
  const earliestStampDate = getLocalDate({
    at: getStampLogicalTime(event.stamp),
    utcOffsetMinutes: -MAX_UTC_OFFSET_MINUTES,
  });
  return getLaterDate(event.date, earliestStampDate);
}

/** The latest date on which the birth can have been. */
function estimateBirthDate(summary: Summary): DateKey {
  const statusDate = getFieldChangeDate(summary, 'pregnancyStatus');
  if (!summary.profile.hasHadPostnatalCheck) return statusDate;
  const checkDate = getFieldChangeDate(summary, 'hasHadPostnatalCheck');
  return getEarlierDate(statusDate, addDays(checkDate, -POSTNATAL_CHECK_WEEK * 7));
}

/** The date of her latest birth. After her postnatal status ends, it is known until that plan event is compacted. */
export function findBirthDate(summary: Summary): DateKey | null {
  const { profile, planEvents } = summary;
  if (profile.pregnancyStatus === 'postnatal') return profile.birthDate ?? estimateBirthDate(summary);
  return planEvents.findLast(({ changes }) => changes.birthDate)?.changes.birthDate ?? null;
}

function toCompletedWeeks(dayCount: number): number {
  return Math.max(0, Math.floor(dayCount / 7));
}

export function getPregnancyStage(dueDate: DateKey | null, date: DateKey): LifeStage {
  if (dueDate === null) return { kind: 'thirdTrimester', week: THIRD_TRIMESTER_WEEK };
  const week = toCompletedWeeks(TERM_DAYS - countDaysBetween(date, dueDate));
  if (week >= THIRD_TRIMESTER_WEEK) return { kind: 'thirdTrimester', week };
  return { kind: week >= SECOND_TRIMESTER_WEEK ? 'secondTrimester' : 'firstTrimester', week };
}

/** True in the first days after a birth, which have no planned session. */
export function isPostnatalRestDay({ pregnancyStatus, birthDate }: PlanProfile, date: DateKey): boolean {
  return (
    pregnancyStatus === 'postnatal' &&
    birthDate !== null &&
    countDaysBetween(birthDate, date) < POSTNATAL_REST_DAYS
  );
}

function getPostnatalStage(summary: Summary, date: DateKey): LifeStage {
  const { birthDate, hasHadPostnatalCheck } = summary.profile;
  const { mobilityWeek, impactWeek } = getRecoveryTimings(summary.profile);
  const dayCount = countDaysBetween(birthDate ?? estimateBirthDate(summary), date);
  const week = toCompletedWeeks(dayCount);

  if (isPostnatalRestDay(summary.profile, date)) return { kind: 'postnatalRest', week };
  if (week < mobilityWeek) return { kind: 'postnatalEarly', week };
  if (week < POSTNATAL_CHECK_WEEK || !hasHadPostnatalCheck) return { kind: 'postnatalMobility', week };

  const daysSinceCheck = countDaysBetween(getFieldChangeDate(summary, 'hasHadPostnatalCheck'), date);
  const isImpactAllowed = week >= impactWeek && daysSinceCheck >= MIN_STRENGTH_DAYS;
  return { kind: isImpactAllowed ? 'postnatalTransition' : 'postnatalStrength', week };
}

/** Her stage on `date`. Null if she is neither pregnant, postnatal nor on the gentle plan. */
export function getLifeStage(summary: Summary, date: DateKey): LifeStage | null {
  switch (summary.profile.pregnancyStatus) {
    case 'pregnant':
      return getPregnancyStage(summary.profile.dueDate, date);
    case 'postnatal': {
      const planEvents = summary.planEvents.slice(0, countEffectiveEvents(summary.planEvents, date));
      return getPostnatalStage({ ...summary, planEvents }, date);
    }
    case 'none': {
      if (!isOnGentlePlan(summary)) return null;
      const week = toCompletedWeeks(countDaysBetween(summary.enrollment.startDate, date));
      return { kind: 'gentlePlan', week };
    }
  }
}
