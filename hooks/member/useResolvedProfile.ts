import type { ResolvedAnswers } from '@/domain/member/defaultAnswers';
import type { Profile } from '@/domain/member/profile';
import { getCurrentTrainingDays } from '@/domain/schedule/programOverview';

import { useMember } from './useMember';

/** Her profile, with her program's weekdays as `trainingDays` if she has chosen none. */
export function useResolvedProfile(): Profile & ResolvedAnswers {
  return useMember(({ profile, summary, today, catalog }) => ({
    ...profile,
    trainingDays: getCurrentTrainingDays(summary, today, catalog),
  }));
}
