import type { Profile } from '@/domain/member/profile';
import { t } from '@/locales';

export function describeLimits({ limits }: Pick<Profile, 'limits'>): string {
  return limits.map((limit) => t(`body.limits.${limit}`)).join(', ') || t('plan.noLimits');
}
