import { DEFAULT_OPTIONAL_ANSWERS, type OnboardingAnswers } from './profile';
import { getDefaultTrainingDays, type TrainingDays } from './trainingDays';

/** Answers as a form shows them: every optional one has a value, and the training days are explicit. */
export type ResolvedAnswers = OnboardingAnswers &
  typeof DEFAULT_OPTIONAL_ANSWERS & { trainingDays: TrainingDays };

const DEFAULT_ANSWERS: OnboardingAnswers = {
  displayName: '',
  goals: [],
  level: 'beginner',
  places: ['home'],
  equipment: [],
  minutesPerDay: 20,
  diet: 'none',
  pregnancyStatus: 'none',
  hasHadPostnatalCheck: false,
  reminderTime: '07:30',
  leaderboardVisible: true,
};

/** Adds onboarding's defaults to `givenAnswers`. Those of `displayName` and `goals` are empty, and fail validation. */
export function applyDefaultAnswers(givenAnswers: Partial<OnboardingAnswers>): ResolvedAnswers {
  const answers = { ...DEFAULT_ANSWERS, ...DEFAULT_OPTIONAL_ANSWERS, ...givenAnswers };
  return { ...answers, trainingDays: answers.trainingDays ?? getDefaultTrainingDays(answers.level) };
}
