import type { ProgramDefinition } from './types';

export const advancedPrograms: ProgramDefinition[] = [
  {
    id: 'full-strength',
    title: 'Full strength',
    description:
      'Twelve weeks of demanding strength work, split between upper and lower body so that each can recover.',
    level: 'advanced',
    goals: ['buildMuscle'],
    pregnancyStatus: 'none',
    typicalMinutes: 45,
    initialMinutesRatio: 0.7,
    habitIds: [
      'morning-water',
      'protein-at-breakfast',
      'regular-bedtime',
      'plan-tomorrows-meals',
      'rest-break',
      'vegetables-at-lunch',
    ],
    meditationThemes: { workoutDay: 'selfLove', restDay: 'sleep', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['strength', 'dumbbell'], bodyArea: 'fullBody' },
          { day: 3, styles: ['dumbbell', 'strength'], bodyArea: 'legs' },
          { day: 4, styles: ['strength', 'dumbbell'], bodyArea: 'arms' },
          { day: 6, styles: ['sculpting', 'toning'], bodyArea: 'abs' },
        ],
      },
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['dumbbell', 'strength'], bodyArea: 'legs' },
          { day: 2, styles: ['dumbbell', 'strength'], bodyArea: 'arms' },
          { day: 4, styles: ['sculpting', 'toning'], bodyArea: 'abs' },
          { day: 5, styles: ['strength', 'dumbbell'], bodyArea: 'fullBody' },
          { day: 6, styles: ['stretching', 'yoga'], bodyArea: 'fullBody' },
        ],
      },
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['dumbbell', 'strength'], bodyArea: 'legs' },
          { day: 2, styles: ['dumbbell', 'strength'], bodyArea: 'back' },
          { day: 4, styles: ['sculpting', 'strength'], bodyArea: 'glutes' },
          { day: 5, styles: ['strength', 'dumbbell'], bodyArea: 'arms' },
          { day: 6, styles: ['sculpting', 'toning'], bodyArea: 'abs' },
        ],
      },
    ],
  },
  {
    id: 'go-the-distance',
    title: 'Go the distance',
    description:
      'Hard intervals and long rounds for an experienced exerciser, balanced by strength work and proper rest.',
    level: 'advanced',
    goals: ['endurance', 'loseWeight'],
    pregnancyStatus: 'none',
    typicalMinutes: 40,
    initialMinutesRatio: 0.7,
    habitIds: ['morning-water', 'fruit-snack', 'regular-bedtime', 'protein-at-breakfast', 'rest-break'],
    meditationThemes: { workoutDay: 'creativity', restDay: 'sleep', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['hiit', 'tabata'], bodyArea: 'fullBody' },
          { day: 3, styles: ['strength', 'dumbbell'], bodyArea: 'legs' },
          { day: 4, styles: ['kickboxing', 'danceCardio'], bodyArea: 'fullBody' },
          { day: 6, styles: ['danceCardio', 'kickboxing'], bodyArea: 'fullBody' },
        ],
      },
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['tabata', 'hiit'], bodyArea: 'fullBody' },
          { day: 2, styles: ['danceCardio', 'kickboxing'], bodyArea: 'fullBody' },
          { day: 4, styles: ['strength', 'dumbbell'], bodyArea: 'fullBody' },
          { day: 5, styles: ['kickboxing', 'hiit'], bodyArea: 'fullBody' },
          { day: 6, styles: ['stretching', 'yoga'], bodyArea: 'legs' },
        ],
      },
    ],
  },
  {
    id: 'power-and-pace',
    title: 'Power and pace',
    description:
      'Big strength circuits alternate with fast cardio. Ten varied weeks for when training is already part of your life.',
    level: 'advanced',
    goals: ['loseWeight', 'buildMuscle'],
    pregnancyStatus: 'none',
    typicalMinutes: 35,
    initialMinutesRatio: 0.75,
    habitIds: [
      'morning-water',
      'walk-after-lunch',
      'vegetables-at-lunch',
      'protein-at-breakfast',
      'plan-tomorrows-meals',
      'screens-off',
    ],
    meditationThemes: { workoutDay: 'selfLove', restDay: 'calm', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['strength', 'dumbbell'], bodyArea: 'fullBody' },
          { day: 2, styles: ['kickboxing', 'hiit'], bodyArea: 'fullBody' },
          { day: 4, styles: ['sculpting', 'barre'], bodyArea: 'glutes' },
          { day: 6, styles: ['hiit', 'tabata'], bodyArea: 'fullBody' },
        ],
      },
      {
        weekCount: 6,
        workoutDays: [
          { day: 1, styles: ['dumbbell', 'strength'], bodyArea: 'fullBody' },
          { day: 2, styles: ['tabata', 'hiit'], bodyArea: 'fullBody' },
          { day: 4, styles: ['toning', 'sculpting'], bodyArea: 'fullBody' },
          { day: 5, styles: ['hiit', 'kickboxing'], bodyArea: 'fullBody' },
          { day: 6, styles: ['yoga', 'stretching'], bodyArea: 'fullBody' },
        ],
      },
    ],
  },
  {
    id: 'strong-and-supple',
    title: 'Strong and supple',
    description: 'Strong yoga and exacting barre, softened by long stretches and quiet breathing.',
    level: 'advanced',
    goals: ['flexibility', 'stress'],
    pregnancyStatus: 'none',
    typicalMinutes: 35,
    initialMinutesRatio: 0.75,
    habitIds: ['slow-breaths', 'desk-stretch', 'morning-daylight', 'screens-off', 'three-good-things'],
    meditationThemes: { workoutDay: 'calm', restDay: 'sleep', lastDayOfWeek: 'creativity' },
    phases: [
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['yoga', 'stretching'], bodyArea: 'fullBody' },
          { day: 3, styles: ['barre', 'sculpting'], bodyArea: 'legs' },
          { day: 4, styles: ['stretching', 'yoga'], bodyArea: 'legs' },
          { day: 6, styles: ['yoga', 'stretching'], bodyArea: 'abs' },
        ],
      },
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['yoga', 'stretching'], bodyArea: 'fullBody' },
          { day: 2, styles: ['barre', 'sculpting'], bodyArea: 'fullBody' },
          { day: 4, styles: ['yoga', 'stretching'], bodyArea: 'legs' },
          { day: 5, styles: ['sculpting', 'barre'], bodyArea: 'abs' },
          { day: 6, styles: ['stretching', 'meditation'], bodyArea: 'fullBody' },
        ],
      },
    ],
  },
  {
    id: 'lift-for-life',
    title: 'Lift for life',
    description: 'Ten weeks of heavier lifts and longer rests, with as much pulling as pressing.',
    level: 'advanced',
    goals: ['buildMuscle'],
    pregnancyStatus: 'none',
    typicalMinutes: 45,
    initialMinutesRatio: 0.85,
    habitIds: [
      'protein-at-breakfast',
      'regular-bedtime',
      'rest-break',
      'morning-water',
      'plan-tomorrows-meals',
    ],
    meditationThemes: { workoutDay: 'selfLove', restDay: 'sleep', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 5,
        workoutDays: [
          { day: 1, styles: ['dumbbell', 'strength'], bodyArea: 'legs' },
          { day: 2, styles: ['dumbbell', 'strength'], bodyArea: 'back' },
          { day: 4, styles: ['strength', 'dumbbell'], bodyArea: 'glutes' },
          { day: 6, styles: ['strength', 'dumbbell'], bodyArea: 'fullBody' },
        ],
      },
      {
        weekCount: 5,
        workoutDays: [
          { day: 1, styles: ['dumbbell', 'strength'], bodyArea: 'legs' },
          { day: 2, styles: ['dumbbell', 'strength'], bodyArea: 'back' },
          { day: 4, styles: ['strength', 'dumbbell'], bodyArea: 'glutes' },
          { day: 5, styles: ['strength', 'dumbbell'], bodyArea: 'arms' },
          { day: 6, styles: ['yoga', 'stretching'], bodyArea: 'fullBody' },
        ],
      },
    ],
  },
  {
    id: 'staying-power',
    title: 'Staying power',
    description: 'Long, steady rounds of boxing and dance, sharpened by intervals and supported by strength.',
    level: 'advanced',
    goals: ['endurance'],
    pregnancyStatus: 'none',
    typicalMinutes: 40,
    initialMinutesRatio: 0.8,
    habitIds: ['morning-water', 'regular-bedtime', 'fruit-snack', 'daily-walk', 'rest-break'],
    meditationThemes: { workoutDay: 'creativity', restDay: 'sleep', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['kickboxing', 'danceCardio'], bodyArea: 'fullBody' },
          { day: 3, styles: ['strength', 'dumbbell'], bodyArea: 'fullBody' },
          { day: 4, styles: ['danceCardio', 'kickboxing'], bodyArea: 'fullBody' },
          { day: 6, styles: ['strength', 'toning'], bodyArea: 'fullBody' },
        ],
      },
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['kickboxing', 'danceCardio'], bodyArea: 'fullBody' },
          { day: 2, styles: ['strength', 'dumbbell'], bodyArea: 'fullBody' },
          { day: 4, styles: ['hiit', 'tabata'], bodyArea: 'fullBody' },
          { day: 5, styles: ['danceCardio', 'kickboxing'], bodyArea: 'fullBody' },
          { day: 6, styles: ['strength', 'toning'], bodyArea: 'fullBody' },
        ],
      },
    ],
  },
  {
    id: 'quiet-strength',
    title: 'Quiet strength',
    description:
      'Six weeks of deep yoga, slow breathing and a little boxing, for a busy mind in a capable body.',
    level: 'advanced',
    goals: ['stress', 'flexibility'],
    pregnancyStatus: 'none',
    typicalMinutes: 35,
    initialMinutesRatio: 0.8,
    habitIds: ['slow-breaths', 'screens-off', 'time-outside', 'three-good-things', 'regular-bedtime'],
    meditationThemes: { workoutDay: 'calm', restDay: 'sleep', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 3,
        workoutDays: [
          { day: 1, styles: ['yoga', 'stretching'], bodyArea: 'fullBody' },
          { day: 3, styles: ['kickboxing', 'danceCardio'], bodyArea: 'fullBody' },
          { day: 4, styles: ['meditation', 'stretching'], bodyArea: 'fullBody' },
          { day: 6, styles: ['barre', 'toning'], bodyArea: 'fullBody' },
        ],
      },
      {
        weekCount: 3,
        workoutDays: [
          { day: 1, styles: ['yoga', 'stretching'], bodyArea: 'fullBody' },
          { day: 2, styles: ['kickboxing', 'danceCardio'], bodyArea: 'fullBody' },
          { day: 4, styles: ['barre', 'toning'], bodyArea: 'fullBody' },
          { day: 5, styles: ['stretching', 'yoga'], bodyArea: 'legs' },
          { day: 6, styles: ['meditation', 'stretching'], bodyArea: 'fullBody' },
        ],
      },
    ],
  },
];
