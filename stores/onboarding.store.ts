import type { OnboardingAnswers } from '@/domain/member/profile';

import { createUserStore } from './createUserStore';

export interface OnboardingDraft {
  stepIndex: number;
  /** Only the answers that she has changed from their defaults. */
  answers: Partial<OnboardingAnswers>;
  /** True after "Finish later", when Today prompts her instead of opening onboarding. */
  isDeferred: boolean;
}

export const onboardingStore = createUserStore<OnboardingDraft>('onboarding', {
  stepIndex: 0,
  answers: {},
  isDeferred: false,
});
