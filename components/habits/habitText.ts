import type { Catalog } from '@/domain/catalog/catalog';
import { getHabitStage } from '@/domain/habits/insights';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

export function describeStrength(percent: number): string {
  return joinDetails(t(`habits.stage.${getHabitStage(percent)}`), t('habits.strength', { percent }));
}

export function getTwoMinuteVersion(habitId: string, catalog: Catalog): string {
  return catalog.habits.find(habitId)?.twoMinuteVersion ?? t('habits.ownTwoMinuteVersion');
}
