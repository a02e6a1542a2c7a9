import type { DateKey } from '@/domain/dates';
import { findTopNotice, type DayNotice } from '@/domain/today/notices';

import { useMember } from './useMember';
import { useResumeOffer } from '../player/useResumeOffer';

export function useTopNotice(date: DateKey): DayNotice | undefined {
  const hasUnfinishedWorkout = useResumeOffer() !== null;
  return useMember((state) => findTopNotice({ ...state, date, hasUnfinishedWorkout }));
}
