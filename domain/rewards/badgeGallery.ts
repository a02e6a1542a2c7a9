import { isBadgeSuggested, listBadgeProgress } from './badges';
import type { Catalog } from '../catalog/catalog';
import type { Badge } from '../catalog/schema';
import { rankByScore } from '../collections';
import type { DateKey } from '../dates';
import type { Summary } from '../member/types';

const NEAREST_BADGE_COUNT = 3;

export interface EarnedBadgeStatus {
  state: 'earned';
  badge: Badge;
  earnedAt: number;
}

export interface LockedBadgeStatus {
  state: 'locked';
  badge: Badge;
  /** Her current value for the badge's rule. */
  value: number;
  isSuggested: boolean;
}

export type BadgeStatus = EarnedBadgeStatus | LockedBadgeStatus;

/** Every badge is in exactly one of the three lists. */
export interface BadgeGallery {
  /** The suggested badges with the highest progress, at most one for each rule. */
  nearest: LockedBadgeStatus[];
  /** Latest first. */
  earned: EarnedBadgeStatus[];
  /** By descending progress, with those that are not suggested last. */
  remaining: LockedBadgeStatus[];
}

function rankByProgress(statuses: LockedBadgeStatus[]): LockedBadgeStatus[] {
  return rankByScore(statuses, ({ badge, value, isSuggested }) =>
    isSuggested ? value / badge.threshold : -1,
  );
}

function listEarnedStatuses(summary: Summary, catalog: Catalog): EarnedBadgeStatus[] {
  return rankByScore(summary.badges, ({ earnedAt }) => earnedAt).flatMap(
    ({ id, earnedAt }): EarnedBadgeStatus[] => {
      const badge = catalog.badges.find(id);
      return badge ? [{ state: 'earned', badge, earnedAt }] : [];
    },
  );
}

export function getBadgeGallery(summary: Summary, firstOpenDate: DateKey, catalog: Catalog): BadgeGallery {
  const locked = listBadgeProgress(summary, firstOpenDate, catalog).map(
    ({ badge, value }): LockedBadgeStatus => ({
      state: 'locked',
      badge,
      value,
      isSuggested: isBadgeSuggested(badge, summary),
    }),
  );
  const isLowestLockedTier = ({ rule, threshold }: Badge) =>
    !locked.some(({ badge }) => badge.rule === rule && badge.threshold < threshold);
  const nextTiers = locked.filter(({ badge, isSuggested }) => isSuggested && isLowestLockedTier(badge));
  const nearest = rankByProgress(nextTiers).slice(0, NEAREST_BADGE_COUNT);
  const remaining = locked.filter((status) => !nearest.includes(status));
  return {
    nearest,
    earned: listEarnedStatuses(summary, catalog),
    remaining: rankByProgress(sortByThreshold(remaining)),
  };
}

function sortByThreshold<Status extends BadgeStatus>(statuses: Status[]): Status[] {
  return rankByScore(statuses, ({ badge }) => -badge.threshold);
}

export function listBadgeStatuses({ nearest, earned, remaining }: BadgeGallery): BadgeStatus[] {
  return [...nearest, ...earned, ...remaining];
}

/** The badges of `rule`, by ascending threshold. */
export function listTiers(gallery: BadgeGallery, rule: Badge['rule']): BadgeStatus[] {
  return sortByThreshold(listBadgeStatuses(gallery).filter(({ badge }) => badge.rule === rule));
}
