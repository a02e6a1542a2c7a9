import type { OnboardingAnswers } from '@/domain/member/profile';

/** Returns the answers of a beginner who trains at home, with `overrides` applied. */
export function buildOnboardingAnswers(overrides: Partial<OnboardingAnswers> = {}): OnboardingAnswers {
  return {
    displayName: 'Test Member',
    goals: ['buildMuscle'],
    level: 'beginner',
    places: ['home'],
    equipment: [],
    minutesPerDay: 20,
    diet: 'none',
    pregnancyStatus: 'none',
    hasHadPostnatalCheck: false,
    reminderTime: '08:00',
    leaderboardVisible: true,
    ...overrides,
  };
}
