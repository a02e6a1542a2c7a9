import { getDayProfile } from '@/domain/schedule/dayProfile';
import type { DayProfile } from '@/domain/schedule/types';

import { useMember } from './useMember';

/** Her profile as it applies today. */
export function useDayProfile(): DayProfile {
  return useMember(({ summary, today }) => getDayProfile(summary, today));
}
