import type { WorkoutStyle } from '@/domain/catalog/vocabulary';
import { isStyleHidden } from '@/domain/pregnancy/gentlePlan';
import { t } from '@/locales';

import { useMember } from './useMember';

/** The title of a workout or log, or a neutral one if its style is hidden from her. */
export function useDisplayTitle({ title, style }: { title: string; style: WorkoutStyle | null }): string {
  return useMember(({ summary }) =>
    isStyleHidden(style, summary) ? t('pregnancy.hiddenWorkoutTitle') : title,
  );
}
