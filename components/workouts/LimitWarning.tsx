import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { Tag } from '@/components/ui/display/Tag';
import { Notice } from '@/components/ui/feedback/Notice';
import { listViolatedLimits } from '@/domain/body/limits';
import { canAdaptWorkout, listWorkoutMoves } from '@/domain/body/replacement';
import type { Workout } from '@/domain/catalog/schema';
import type { BodyLimit } from '@/domain/catalog/vocabulary';
import { getDayProfile } from '@/domain/schedule/dayProfile';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

function describeViolatedLimits(limits: BodyLimit[]): string {
  const areas = limits.filter((limit) => limit !== 'noJumping').map((limit) => t(`body.areas.${limit}`));
  return joinDetails(
    limits.includes('noJumping') && t('body.hasJumping'),
    areas.length > 0 && t('body.loadsAreas', { areas: areas.join(', ') }),
  );
}

/** Marks a workout that her plan leaves out because of her limits. */
export function WorkoutLimitWarning({ workout, isCompact }: { workout: Workout; isCompact?: boolean }) {
  const violatedLimits = useMember(({ summary, today, catalog }) => {
    const profile = getDayProfile(summary, today);
    if (canAdaptWorkout(workout, profile, catalog)) return null;
    return listViolatedLimits(listWorkoutMoves(workout, catalog), profile.limits);
  });
  if (!violatedLimits) return null;

  const areMovesKnown = violatedLimits.length > 0;
  const title = areMovesKnown ? describeViolatedLimits(violatedLimits) : t('body.unknownMoves');
  const message = t(`body.warning.${areMovesKnown ? workout.format : 'unknownMoves'}`);
  return isCompact ? (
    <Tag icon={TriangleAlert} accent="streak" label={title} />
  ) : (
    <Notice icon={TriangleAlert} accent="streak" title={title} message={message} />
  );
}

/** Marks a move that her limits exclude. */
export function MoveLimitWarning({ moveId, isCentred }: { moveId: string; isCentred?: boolean }) {
  const violatedLimits = useMember(({ profile, catalog }) => {
    const move = catalog.moves.find(moveId);
    return move ? listViolatedLimits([move], profile.limits) : [];
  });
  if (violatedLimits.length === 0) return null;
  return (
    <View className={isCentred ? 'self-center' : 'self-start'}>
      <Tag icon={TriangleAlert} accent="streak" label={describeViolatedLimits(violatedLimits)} />
    </View>
  );
}
