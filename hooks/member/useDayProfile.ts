import type { DateKey } from '@/domain/dates';
import { getDayProfile } from '@/domain/schedule/dayProfile';
import type { DayProfile } from '@/domain/schedule/types';

import { useMember } from './useMember';

/** Her profile as it applies on `date`, which defaults to today. */
export function useDayProfile(date?: DateKey): DayProfile {
  return useMember(({ summary, today }) => getDayProfile(summary, date ?? today));
}
