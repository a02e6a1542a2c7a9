import { addDays, type DateKey } from '@/domain/dates';
import type { GoalKind } from '@/domain/goal/schema';
import type { OnboardingAnswers } from '@/domain/member/profile';
import { getDefaultTrainingDays } from '@/domain/member/trainingDays';

import type { History, HistoryEnvironment } from './simulateHistory';
import { simulateShortHistory, type Behaviour } from './simulateShortHistory';
import { buildOnboardingAnswers } from '../backend/onboardingAnswers';

/** The shortest history that raises no `newMember` alert. */
const DEFAULT_DAY_COUNT = 7;

export interface RosterSample extends Behaviour {
  name: string;
  dayCount?: number;
  answers?: Partial<OnboardingAnswers>;
  goalKind?: GoalKind;
}

/** Members with no alert, who extend the member list past its first page. */
const ORDINARY_MEMBER_NAMES = [
  'Amara Diallo',
  'Beth Lawson',
  'Chloe Martin',
  'Elena Petrova',
  'Freya Lindqvist',
  'Isla Murray',
  'Keiko Tanaka',
  'Mariam Khalil',
  'Marta Kowalska',
  'Olivia Martin',
  'Siobhán O’Neill',
  'Wanjiru Kamau',
];

/** One member for each alert reason, a paused one, and others with none. */
export function listRosterSamples(today: DateKey): RosterSample[] {
  return [
    { name: 'Aisha Rahman', dayCount: 1, answers: { limits: ['knees'], avoidedAllergens: ['milk'] } },
    { name: 'Hannah Weiss', dayCount: 16, inactiveDayCount: 6, goalKind: 'workouts' },
    { name: 'Jade Thompson', dayCount: 12, missesWorkouts: true, answers: { minutesPerDay: 45 } },
    { name: 'Zoë Laurent', dayCount: 10, effort: 5, answers: { level: 'intermediate' } },
    { name: 'Grace Adeyemi', dayCount: 9, isActiveDaily: true, goalKind: 'waistCm' },
    { name: 'Lucía Romero', dayCount: 16, inactiveDayCount: 9, isPaused: true },
    { name: 'Tara Singh', answers: { pregnancyStatus: 'pregnant', dueDate: addDays(today, 18 * 7) } },
    { name: 'Ruth Campbell', answers: { diet: 'vegan', goals: ['stress'] }, goalKind: 'workouts' },
    ...ORDINARY_MEMBER_NAMES.map((name) => ({ name })),
  ];
}

export function simulateRosterSample(
  { name, answers, dayCount = DEFAULT_DAY_COUNT, ...options }: RosterSample,
  environment: HistoryEnvironment,
): History {
  const trainingDays = getDefaultTrainingDays('beginner');
  return simulateShortHistory({
    ...environment,
    ...options,
    answers: buildOnboardingAnswers({ displayName: name, trainingDays, ...answers }),
    dayCount,
    seed: dayCount,
  });
}
