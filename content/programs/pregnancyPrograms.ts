import type { ProgramDefinition } from './types';

export const pregnancyPrograms: ProgramDefinition[] = [
  {
    id: 'moving-with-your-bump',
    title: 'Moving with your bump',
    description:
      'Gentle strength, walks and pelvic floor work that follow your trimester. Keep to a pace at which you can talk, and rest whenever you need to.',
    level: 'beginner',
    goals: ['stress', 'flexibility', 'endurance'],
    pregnancyStatus: 'pregnant',
    typicalMinutes: 15,
    initialMinutesRatio: 0.8,
    habitIds: ['morning-water', 'pelvic-floor', 'daily-walk', 'rest-break', 'fruit-snack', 'slow-breaths'],
    meditationThemes: { workoutDay: 'calm', restDay: 'sleep', lastDayOfWeek: 'selfLove' },
    phases: [
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['pregnancy'], bodyArea: 'fullBody' },
          { day: 3, styles: ['pregnancy', 'stretching'], bodyArea: 'back' },
          { day: 5, styles: ['pregnancy', 'barre'], bodyArea: 'legs' },
        ],
      },
      {
        weekCount: 8,
        workoutDays: [
          { day: 1, styles: ['pregnancy'], bodyArea: 'fullBody' },
          { day: 3, styles: ['pregnancy', 'stretching'], bodyArea: 'back' },
          { day: 5, styles: ['pregnancy', 'barre'], bodyArea: 'legs' },
          { day: 6, styles: ['meditation', 'stretching'], bodyArea: 'fullBody' },
        ],
      },
    ],
  },
  {
    id: 'strong-through-pregnancy',
    title: 'Strong through pregnancy',
    description:
      'For women who trained before pregnancy and want to keep their strength, with weights if you have them. There is no jumping and no lying on your back.',
    level: 'intermediate',
    goals: ['buildMuscle', 'endurance'],
    pregnancyStatus: 'pregnant',
    typicalMinutes: 25,
    initialMinutesRatio: 0.8,
    habitIds: ['morning-water', 'pelvic-floor', 'protein-at-breakfast', 'daily-walk', 'rest-break'],
    meditationThemes: { workoutDay: 'selfLove', restDay: 'sleep', lastDayOfWeek: 'calm' },
    phases: [
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['pregnancy', 'strength'], bodyArea: 'fullBody' },
          { day: 3, styles: ['pregnancy', 'dumbbell'], bodyArea: 'arms' },
          { day: 5, styles: ['pregnancy', 'barre'], bodyArea: 'legs' },
        ],
      },
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['pregnancy', 'strength'], bodyArea: 'fullBody' },
          { day: 3, styles: ['pregnancy', 'dumbbell'], bodyArea: 'arms' },
          { day: 5, styles: ['pregnancy', 'barre'], bodyArea: 'legs' },
          { day: 6, styles: ['pregnancy', 'stretching'], bodyArea: 'back' },
        ],
      },
    ],
  },
];
