import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Tag } from '@/components/ui/display/Tag';
import { Notice } from '@/components/ui/feedback/Notice';
import type { Workout } from '@/domain/catalog/schema';
import type { DateKey } from '@/domain/dates';
import { isWorkoutSafe } from '@/domain/schedule/suitability';
import { useDayProfile } from '@/hooks/member/useDayProfile';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

interface SafetyWarningProps {
  workout: Workout;
  /** The date on which she would do it. Defaults to today. */
  date?: DateKey;
  isCompact?: boolean;
}

/** Warns a pregnant or postnatal member about a workout that her program would leave out. */
export function SafetyWarning({ workout, date, isCompact }: SafetyWarningProps) {
  const profile = useDayProfile(date);
  const catalog = useMember((state) => state.catalog);
  const status = profile.pregnancyStatus;
  if (status === 'none' || isWorkoutSafe(workout, profile, catalog)) return null;

  const suitsAnotherStage =
    workout.pregnancySafe || (status === 'postnatal' && workout.style === 'postnatal');
  const reason = suitsAnotherStage ? 'stage' : status;
  const title = t(`safety.warningTag.${reason}`);
  return isCompact ? (
    <Tag icon={TriangleAlert} accent="streak" label={title} />
  ) : (
    <Notice icon={TriangleAlert} accent="streak" title={title} message={t(`safety.warning.${reason}`)} />
  );
}
