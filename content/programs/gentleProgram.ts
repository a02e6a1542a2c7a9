import { GENTLE_PROGRAM_ID } from '@/domain/pregnancy/gentlePlan';

import type { ProgramDefinition } from './types';

/** Its text, habits and meditations must suit a member whose pregnancy has ended in loss. */
export const gentleProgram: ProgramDefinition = {
  id: GENTLE_PROGRAM_ID,
  title: 'Gentle days',
  description:
    'Breathing, easy movement and short walks, for as long as you like. Do as much or as little as suits you.',
  level: 'beginner',
  goals: ['stress'],
  pregnancyStatus: 'none',
  typicalMinutes: 10,
  initialMinutesRatio: 0.8,
  habitIds: ['morning-water', 'rest-break', 'time-outside', 'slow-breaths', 'reach-out'],
  meditationThemes: { workoutDay: 'calm', restDay: 'sleep', lastDayOfWeek: 'calm' },
  phases: [
    {
      weekCount: 6,
      workoutDays: [
        { day: 1, styles: ['meditation'], bodyArea: 'fullBody' },
        { day: 3, styles: ['stretching'], bodyArea: 'back' },
        { day: 5, styles: ['meditation'], bodyArea: 'fullBody' },
      ],
    },
    {
      weekCount: 2,
      workoutDays: [
        { day: 1, styles: ['meditation'], bodyArea: 'fullBody' },
        { day: 3, styles: ['stretching'], bodyArea: 'back' },
        { day: 5, styles: ['meditation'], bodyArea: 'fullBody' },
        { day: 6, styles: ['stretching'], bodyArea: 'back' },
      ],
    },
  ],
};
