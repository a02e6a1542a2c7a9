import type { ProgramDefinition } from './types';

export const gymPrograms: ProgramDefinition[] = [
  {
    id: 'gym-foundations',
    title: 'Gym foundations',
    description:
      'Twelve weeks to feel at home in the gym. The same few machines and dumbbell lifts come back every week, so you can watch the weight go up.',
    level: 'beginner',
    goals: ['buildMuscle'],
    pregnancyStatus: 'none',
    places: ['gym'],
    typicalMinutes: 30,
    initialMinutesRatio: 0.88,
    habitIds: [
      'morning-water',
      'protein-at-breakfast',
      'regular-bedtime',
      'daily-walk',
      'plan-tomorrows-meals',
    ],
    meditationThemes: { workoutDay: 'selfLove', restDay: 'sleep', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 8,
        workoutDays: [
          { day: 1, styles: ['strength', 'dumbbell'], bodyArea: 'fullBody' },
          { day: 3, styles: ['strength', 'dumbbell'], bodyArea: 'legs' },
          { day: 5, styles: ['strength', 'dumbbell'], bodyArea: 'back' },
        ],
      },
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['strength', 'dumbbell'], bodyArea: 'fullBody' },
          { day: 3, styles: ['strength', 'dumbbell'], bodyArea: 'legs' },
          { day: 5, styles: ['strength', 'dumbbell'], bodyArea: 'back' },
          { day: 6, styles: ['stretching', 'yoga'], bodyArea: 'fullBody' },
        ],
      },
    ],
  },
  {
    id: 'barbell-strength',
    title: 'Barbell strength',
    description:
      'Twelve weeks built on the squat, deadlift, bench press and row, with full rests and a little more on the bar as you earn it.',
    level: 'intermediate',
    goals: ['buildMuscle'],
    pregnancyStatus: 'none',
    places: ['gym'],
    typicalMinutes: 45,
    initialMinutesRatio: 0.88,
    habitIds: [
      'protein-at-breakfast',
      'regular-bedtime',
      'morning-water',
      'plan-tomorrows-meals',
      'daily-walk',
    ],
    meditationThemes: { workoutDay: 'selfLove', restDay: 'sleep', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['strength', 'dumbbell'], bodyArea: 'fullBody' },
          { day: 3, styles: ['strength', 'dumbbell'], bodyArea: 'legs' },
          { day: 5, styles: ['strength', 'dumbbell'], bodyArea: 'back' },
        ],
      },
      {
        weekCount: 8,
        workoutDays: [
          { day: 1, styles: ['strength', 'dumbbell'], bodyArea: 'legs' },
          { day: 2, styles: ['strength', 'dumbbell'], bodyArea: 'back' },
          { day: 4, styles: ['strength', 'dumbbell'], bodyArea: 'legs' },
          { day: 6, styles: ['strength', 'dumbbell'], bodyArea: 'back' },
        ],
      },
    ],
  },
  {
    id: 'heavy-lifting',
    title: 'Heavy lifting',
    description:
      'Twelve weeks of heavy barbell work for an experienced lifter, with pull-ups, front squats and hip thrusts around the main lifts.',
    level: 'advanced',
    goals: ['buildMuscle'],
    pregnancyStatus: 'none',
    places: ['gym'],
    typicalMinutes: 60,
    initialMinutesRatio: 0.88,
    habitIds: [
      'protein-at-breakfast',
      'regular-bedtime',
      'morning-water',
      'rest-break',
      'vegetables-at-lunch',
    ],
    meditationThemes: { workoutDay: 'selfLove', restDay: 'sleep', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 6,
        workoutDays: [
          { day: 1, styles: ['strength', 'dumbbell'], bodyArea: 'legs' },
          { day: 2, styles: ['strength', 'dumbbell'], bodyArea: 'back' },
          { day: 4, styles: ['strength', 'dumbbell'], bodyArea: 'legs' },
          { day: 6, styles: ['strength', 'dumbbell'], bodyArea: 'back' },
        ],
      },
      {
        weekCount: 6,
        workoutDays: [
          { day: 1, styles: ['strength', 'dumbbell'], bodyArea: 'legs' },
          { day: 2, styles: ['strength', 'dumbbell'], bodyArea: 'back' },
          { day: 4, styles: ['strength', 'dumbbell'], bodyArea: 'legs' },
          { day: 5, styles: ['strength', 'dumbbell'], bodyArea: 'back' },
          { day: 6, styles: ['stretching', 'yoga'], bodyArea: 'fullBody' },
        ],
      },
    ],
  },
];
