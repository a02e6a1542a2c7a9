import { getLoggedMinutes } from '@/domain/player/session';
import { isStyleHidden } from '@/domain/pregnancy/gentlePlan';
import { getDay } from '@/domain/schedule/dayPlan';

import { useUnfinishedWorkout } from './useUnfinishedWorkout';
import { useMember } from '../member/useMember';

/** The unfinished workout that she can resume or save, unless today's workout card has its Resume button. */
export function useResumeOffer() {
  const unfinished = useUnfinishedWorkout();
  const isHidden = useMember(({ summary }) => isStyleHidden(unfinished?.workout.style ?? null, summary));
  const hasOpenItem = useMember(({ member, today, catalog }) =>
    getDay(member, today, catalog).items.some(({ refId, done }) => refId === unfinished?.workout.id && !done),
  );
  if (!unfinished || isHidden) return null;

  const { session, workout } = unfinished;
  const isResumable = unfinished.isResumable && session.status !== 'finished';
  const isOffered = isResumable ? !hasOpenItem : getLoggedMinutes(session, workout) > 0;
  return isOffered ? { session, workout, isResumable } : null;
}
