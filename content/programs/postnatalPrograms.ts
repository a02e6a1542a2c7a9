import type { ProgramDefinition } from './types';

export const postnatalPrograms: ProgramDefinition[] = [
  {
    id: 'gently-back',
    title: 'Gently back',
    description:
      'Short, kind sessions after birth, starting with breath, pelvic floor and posture. Begin when you feel ready.',
    level: 'beginner',
    goals: ['stress', 'flexibility', 'endurance'],
    pregnancyStatus: 'postnatal',
    typicalMinutes: 10,
    initialMinutesRatio: 0.8,
    habitIds: ['morning-water', 'pelvic-floor', 'rest-break', 'time-outside', 'fruit-snack', 'reach-out'],
    meditationThemes: { workoutDay: 'selfLove', restDay: 'sleep', lastDayOfWeek: 'calm' },
    phases: [
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['postnatal'], bodyArea: 'abs' },
          { day: 3, styles: ['postnatal', 'stretching'], bodyArea: 'back' },
          { day: 5, styles: ['postnatal', 'meditation'], bodyArea: 'fullBody' },
        ],
      },
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['postnatal'], bodyArea: 'fullBody' },
          { day: 3, styles: ['postnatal'], bodyArea: 'abs' },
          { day: 5, styles: ['postnatal', 'toning'], bodyArea: 'glutes' },
          { day: 6, styles: ['stretching', 'postnatal'], bodyArea: 'back' },
        ],
      },
    ],
  },
  {
    id: 'strength-after-birth',
    title: 'Strength after birth',
    description:
      'Rebuild from the middle outwards for all the lifting and carrying. It stays gentle until you have had your postnatal check.',
    level: 'intermediate',
    goals: ['buildMuscle', 'endurance'],
    pregnancyStatus: 'postnatal',
    typicalMinutes: 20,
    initialMinutesRatio: 0.7,
    habitIds: [
      'morning-water',
      'pelvic-floor',
      'protein-at-breakfast',
      'daily-walk',
      'rest-break',
      'reach-out',
    ],
    meditationThemes: { workoutDay: 'selfLove', restDay: 'sleep', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 3,
        workoutDays: [
          { day: 1, styles: ['postnatal'], bodyArea: 'abs' },
          { day: 3, styles: ['postnatal'], bodyArea: 'glutes' },
          { day: 5, styles: ['postnatal', 'stretching'], bodyArea: 'back' },
        ],
      },
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['postnatal'], bodyArea: 'fullBody' },
          { day: 3, styles: ['postnatal', 'barre'], bodyArea: 'glutes' },
          { day: 4, styles: ['danceCardio', 'postnatal'], bodyArea: 'fullBody' },
          { day: 6, styles: ['postnatal', 'toning'], bodyArea: 'arms' },
        ],
      },
      {
        weekCount: 3,
        workoutDays: [
          { day: 1, styles: ['postnatal', 'strength'], bodyArea: 'fullBody' },
          { day: 2, styles: ['danceCardio', 'postnatal'], bodyArea: 'fullBody' },
          { day: 4, styles: ['barre', 'postnatal'], bodyArea: 'legs' },
          { day: 5, styles: ['postnatal', 'dumbbell'], bodyArea: 'arms' },
          { day: 6, styles: ['stretching', 'yoga'], bodyArea: 'fullBody' },
        ],
      },
    ],
  },
];
