import { getCurrentStreak, getLongestStreak } from './streak';
import type { Catalog } from '../catalog/catalog';
import type { Badge } from '../catalog/schema';
import type { BadgeRule } from '../catalog/vocabulary';
import { findById, listUnique, sumBy } from '../collections';
import type { DateKey } from '../dates';
import { countComebacks } from '../habits/absences';
import { getHighestStrengths, toPercent } from '../habits/strength';
import type { Summary } from '../member/types';
import { countImprovements } from '../progression/strengthDigest';
import { isProgramFinished, listFinishedProgramIds } from '../schedule/enrollment';

const BADGE_MEASURES: Record<BadgeRule, (summary: Summary) => number> = {
  workouts: ({ history }) => sumBy(history, (digest) => digest.workoutCount),
  streak: getLongestStreak,
  minutes: ({ history }) => sumBy(history, (digest) => digest.workoutMinutes),
  variety: ({ history }) => listUnique(history.flatMap((digest) => digest.styles)).length,
  habitStrength: (summary) => toPercent(getHighestStrengths(summary, summary.scheduledThrough).peak),
  meditations: ({ history }) => sumBy(history, (digest) => digest.meditationCount),
  meals: ({ history }) => sumBy(history, (digest) => digest.mealCount),
  programs: (summary) =>
    listFinishedProgramIds(summary).length + Number(isProgramFinished(summary.enrollment)),
  comebacks: countComebacks,
  records: ({ strengthDigests }) => countImprovements(strengthDigests),
  sets: ({ strengthDigests }) => sumBy(Object.values(strengthDigests), (digest) => digest.setCount),
};

/** Each badge that she lacks, with her figure for its rule over her whole history. */
function listLockedBadges(summary: Summary, catalog: Catalog) {
  const lockedBadges = catalog.badges.list().filter((badge) => !findById(summary.badges, badge.id));
  return listUnique(lockedBadges.map((badge) => badge.rule)).flatMap((rule) => {
    const value = BADGE_MEASURES[rule](summary);
    return lockedBadges.filter((badge) => badge.rule === rule).map((badge) => ({ badge, value }));
  });
}

export function awardBadges(summary: Summary, catalog: Catalog, earnedAt: number): Summary {
  const newBadges = listLockedBadges(summary, catalog)
    .filter(({ badge, value }) => value >= badge.threshold)
    .map(({ badge }) => ({ id: badge.id, earnedAt, isAnnounced: false }));
  return newBadges.length > 0 ? { ...summary, badges: [...summary.badges, ...newBadges] } : summary;
}

/** Each locked badge with how far she is towards it now. A streak or a habit's strength can have fallen from its best. */
export function listBadgeProgress(summary: Summary, firstOpenDate: DateKey, catalog: Catalog) {
  const currentValues: Partial<Record<BadgeRule, number>> = {
    streak: getCurrentStreak(summary, firstOpenDate),
    habitStrength: toPercent(getHighestStrengths(summary, firstOpenDate).current),
  };
  return listLockedBadges(summary, catalog).map(({ badge, value }) => ({
    badge,
    value: Math.min(currentValues[badge.rule] ?? value, badge.threshold),
  }));
}

/** False for a comeback badge, which requires missed days, and for a record badge in pregnancy. */
export function isBadgeSuggested({ rule }: Badge, { profile }: Summary): boolean {
  if (rule === 'records') return profile.pregnancyStatus !== 'pregnant';
  return rule !== 'comebacks';
}
