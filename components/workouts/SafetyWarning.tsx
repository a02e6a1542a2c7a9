import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Notice } from '@/components/ui/feedback/Notice';
import { Tag } from '@/components/ui/display/Tag';
import type { Workout } from '@/domain/catalog/schema';
import { isWorkoutSafe } from '@/domain/schedule/suitability';
import { useDayProfile } from '@/hooks/member/useDayProfile';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

/** Warns a pregnant or postnatal member about a workout that her program would leave out. */
export function SafetyWarning({ workout, isCompact }: { workout: Workout; isCompact?: boolean }) {
  const profile = useDayProfile();
  const catalog = useMember((state) => state.catalog);
  const status = profile.pregnancyStatus;
  if (status === 'none' || isWorkoutSafe(workout, profile, catalog)) return null;

  const title = t(`safety.warningTag.${status}`);
  return isCompact ? (
    <Tag icon={TriangleAlert} accent="streak" label={title} />
  ) : (
    <Notice icon={TriangleAlert} accent="streak" title={title} message={t(`safety.warning.${status}`)} />
  );
}
