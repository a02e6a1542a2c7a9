import { t } from '@/locales';
import type { watchActivities } from '@/locales/en';

export type WatchActivity = keyof typeof watchActivities;

export function getActivityTitle(activity: WatchActivity | undefined): string {
  return t(`watchActivities.${activity ?? 'other'}`);
}
