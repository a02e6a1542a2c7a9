import { Tag } from '@/components/ui/display/Tag';
import type { Workout } from '@/domain/catalog/schema';
import { shouldHidePerinatalContent } from '@/domain/pregnancy/gentlePlan';
import { isWorkoutSafe } from '@/domain/schedule/suitability';
import { useDayProfile } from '@/hooks/member/useDayProfile';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

/** Renders nothing if her stage rules `workout` out, or once she has left a pregnancy plan. */
export function PregnancySafeTag({ workout }: { workout: Workout }) {
  const profile = useDayProfile();
  const isShown = useMember(
    ({ summary, catalog }) =>
      workout.pregnancySafe &&
      isWorkoutSafe(workout, profile, catalog) &&
      !shouldHidePerinatalContent(summary),
  );
  return isShown ? <Tag accent="done" label={t('workouts.pregnancySafe')} /> : null;
}
