import type { BadgeStatus, LockedBadgeStatus } from '@/domain/rewards/badgeGallery';
import { t } from '@/locales';
import { formatInstant } from '@/locales/format';

export function describeBadgeStatus(status: BadgeStatus): string {
  return status.state === 'earned'
    ? t('badges.earnedOn', { date: formatInstant(status.earnedAt, 'withYear') })
    : t('badges.progress', { value: status.value, threshold: status.badge.threshold });
}

export function getProgressHint({ badge, value, isSuggested }: LockedBadgeStatus): string {
  if (!isSuggested) return t('badges.hints.notSuggested');
  if (badge.rule === 'streak' || badge.rule === 'habitStrength') return t(`badges.hints.${badge.rule}`);
  return t('badges.hints.remaining', { remaining: badge.threshold - value });
}
