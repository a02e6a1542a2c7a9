import type { ProgramDefinition } from './types';

export const intermediatePrograms: ProgramDefinition[] = [
  {
    id: 'find-your-stride',
    title: 'Find your stride',
    description:
      'Strength and cardio take turns for ten weeks. The pace builds gradually, so the routine outlasts the program.',
    level: 'intermediate',
    goals: ['loseWeight', 'endurance'],
    pregnancyStatus: 'none',
    typicalMinutes: 30,
    initialMinutesRatio: 0.7,
    habitIds: [
      'morning-water',
      'walk-after-lunch',
      'vegetables-at-lunch',
      'protein-at-breakfast',
      'plan-tomorrows-meals',
      'regular-bedtime',
    ],
    meditationThemes: { workoutDay: 'selfLove', restDay: 'calm', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 3,
        workoutDays: [
          { day: 1, styles: ['toning', 'sculpting'], bodyArea: 'fullBody' },
          { day: 2, styles: ['danceCardio', 'kickboxing'], bodyArea: 'fullBody' },
          { day: 4, styles: ['sculpting', 'strength'], bodyArea: 'legs' },
          { day: 6, styles: ['hiit', 'kickboxing'], bodyArea: 'fullBody' },
        ],
      },
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['dumbbell', 'strength'], bodyArea: 'fullBody' },
          { day: 2, styles: ['kickboxing', 'danceCardio'], bodyArea: 'fullBody' },
          { day: 4, styles: ['sculpting', 'barre'], bodyArea: 'glutes' },
          { day: 5, styles: ['hiit', 'tabata'], bodyArea: 'fullBody' },
          { day: 6, styles: ['stretching', 'yoga'], bodyArea: 'fullBody' },
        ],
      },
      {
        weekCount: 3,
        workoutDays: [
          { day: 1, styles: ['dumbbell', 'strength'], bodyArea: 'fullBody' },
          { day: 2, styles: ['tabata', 'hiit'], bodyArea: 'fullBody' },
          { day: 4, styles: ['sculpting', 'toning'], bodyArea: 'abs' },
          { day: 5, styles: ['hiit', 'kickboxing'], bodyArea: 'fullBody' },
          { day: 6, styles: ['yoga', 'stretching'], bodyArea: 'fullBody' },
        ],
      },
    ],
  },
  {
    id: 'stronger-by-the-week',
    title: 'Stronger by the week',
    description:
      'Lower-body, upper-body and full-body days, with time to recover between them. Uses weights if you have them.',
    level: 'intermediate',
    goals: ['buildMuscle'],
    pregnancyStatus: 'none',
    typicalMinutes: 30,
    initialMinutesRatio: 0.7,
    habitIds: [
      'morning-water',
      'protein-at-breakfast',
      'regular-bedtime',
      'plan-tomorrows-meals',
      'daily-walk',
    ],
    meditationThemes: { workoutDay: 'selfLove', restDay: 'sleep', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 3,
        workoutDays: [
          { day: 1, styles: ['dumbbell', 'strength'], bodyArea: 'fullBody' },
          { day: 3, styles: ['strength', 'sculpting'], bodyArea: 'legs' },
          { day: 5, styles: ['dumbbell', 'strength'], bodyArea: 'arms' },
        ],
      },
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['dumbbell', 'strength'], bodyArea: 'legs' },
          { day: 2, styles: ['dumbbell', 'strength'], bodyArea: 'arms' },
          { day: 4, styles: ['sculpting', 'strength'], bodyArea: 'glutes' },
          { day: 6, styles: ['strength', 'dumbbell'], bodyArea: 'fullBody' },
        ],
      },
      {
        weekCount: 3,
        workoutDays: [
          { day: 1, styles: ['dumbbell', 'strength'], bodyArea: 'legs' },
          { day: 2, styles: ['dumbbell', 'strength'], bodyArea: 'back' },
          { day: 4, styles: ['sculpting', 'strength'], bodyArea: 'glutes' },
          { day: 5, styles: ['sculpting', 'toning'], bodyArea: 'abs' },
          { day: 6, styles: ['strength', 'dumbbell'], bodyArea: 'arms' },
        ],
      },
    ],
  },
  {
    id: 'second-wind',
    title: 'Second wind',
    description: 'Longer rounds of dance, kickboxing and intervals, with strength work to support them.',
    level: 'intermediate',
    goals: ['endurance', 'loseWeight'],
    pregnancyStatus: 'none',
    typicalMinutes: 25,
    initialMinutesRatio: 0.75,
    habitIds: ['morning-water', 'take-the-stairs', 'fruit-snack', 'daily-walk', 'regular-bedtime'],
    meditationThemes: { workoutDay: 'creativity', restDay: 'sleep', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 3,
        workoutDays: [
          { day: 1, styles: ['danceCardio', 'kickboxing'], bodyArea: 'fullBody' },
          { day: 3, styles: ['strength', 'toning'], bodyArea: 'legs' },
          { day: 4, styles: ['kickboxing', 'danceCardio'], bodyArea: 'fullBody' },
          { day: 6, styles: ['yoga', 'stretching'], bodyArea: 'fullBody' },
        ],
      },
      {
        weekCount: 3,
        workoutDays: [
          { day: 1, styles: ['kickboxing', 'danceCardio'], bodyArea: 'fullBody' },
          { day: 3, styles: ['strength', 'toning'], bodyArea: 'fullBody' },
          { day: 4, styles: ['danceCardio', 'kickboxing'], bodyArea: 'fullBody' },
          { day: 6, styles: ['hiit', 'tabata'], bodyArea: 'fullBody' },
        ],
      },
      {
        weekCount: 2,
        workoutDays: [
          { day: 1, styles: ['hiit', 'tabata'], bodyArea: 'fullBody' },
          { day: 2, styles: ['danceCardio', 'kickboxing'], bodyArea: 'fullBody' },
          { day: 4, styles: ['strength', 'toning'], bodyArea: 'fullBody' },
          { day: 5, styles: ['tabata', 'kickboxing'], bodyArea: 'fullBody' },
          { day: 6, styles: ['stretching', 'yoga'], bodyArea: 'legs' },
        ],
      },
    ],
  },
  {
    id: 'bend-and-breathe',
    title: 'Bend and breathe',
    description: 'Flowing yoga, barre and long stretches that build range and the control to use it.',
    level: 'intermediate',
    goals: ['flexibility', 'stress'],
    pregnancyStatus: 'none',
    typicalMinutes: 30,
    initialMinutesRatio: 0.75,
    habitIds: ['desk-stretch', 'slow-breaths', 'time-outside', 'screens-off', 'morning-daylight'],
    meditationThemes: { workoutDay: 'calm', restDay: 'creativity', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 3,
        workoutDays: [
          { day: 1, styles: ['yoga', 'stretching'], bodyArea: 'fullBody' },
          { day: 3, styles: ['barre', 'toning'], bodyArea: 'legs' },
          { day: 5, styles: ['stretching', 'yoga'], bodyArea: 'legs' },
        ],
      },
      {
        weekCount: 3,
        workoutDays: [
          { day: 1, styles: ['yoga', 'stretching'], bodyArea: 'fullBody' },
          { day: 3, styles: ['barre', 'toning'], bodyArea: 'fullBody' },
          { day: 4, styles: ['stretching', 'yoga'], bodyArea: 'back' },
          { day: 6, styles: ['yoga', 'stretching'], bodyArea: 'legs' },
        ],
      },
      {
        weekCount: 2,
        workoutDays: [
          { day: 1, styles: ['yoga', 'stretching'], bodyArea: 'fullBody' },
          { day: 2, styles: ['barre', 'sculpting'], bodyArea: 'glutes' },
          { day: 4, styles: ['yoga', 'stretching'], bodyArea: 'abs' },
          { day: 5, styles: ['barre', 'toning'], bodyArea: 'fullBody' },
          { day: 6, styles: ['stretching', 'yoga'], bodyArea: 'legs' },
        ],
      },
    ],
  },
  {
    id: 'clear-head',
    title: 'Clear head',
    description:
      'Some days you need to punch the air, and some days to lie on the mat. These six weeks make room for both.',
    level: 'intermediate',
    goals: ['stress'],
    pregnancyStatus: 'none',
    typicalMinutes: 20,
    initialMinutesRatio: 0.8,
    habitIds: ['slow-breaths', 'rest-break', 'time-outside', 'screens-off', 'three-good-things', 'reach-out'],
    meditationThemes: { workoutDay: 'calm', restDay: 'sleep', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 3,
        workoutDays: [
          { day: 1, styles: ['yoga', 'stretching'], bodyArea: 'fullBody' },
          { day: 3, styles: ['kickboxing', 'danceCardio'], bodyArea: 'fullBody' },
          { day: 4, styles: ['meditation', 'stretching'], bodyArea: 'fullBody' },
          { day: 6, styles: ['danceCardio', 'barre'], bodyArea: 'fullBody' },
        ],
      },
      {
        weekCount: 3,
        workoutDays: [
          { day: 1, styles: ['yoga', 'stretching'], bodyArea: 'fullBody' },
          { day: 2, styles: ['kickboxing', 'danceCardio'], bodyArea: 'fullBody' },
          { day: 4, styles: ['toning', 'barre'], bodyArea: 'fullBody' },
          { day: 5, styles: ['danceCardio', 'kickboxing'], bodyArea: 'fullBody' },
          { day: 6, styles: ['meditation', 'stretching'], bodyArea: 'fullBody' },
        ],
      },
    ],
  },
  {
    id: 'built-to-last',
    title: 'Built to last',
    description:
      'Eight weeks of steady lifting for your legs, back and shoulders, with longer sessions from the start.',
    level: 'intermediate',
    goals: ['buildMuscle'],
    pregnancyStatus: 'none',
    typicalMinutes: 30,
    initialMinutesRatio: 0.85,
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
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['dumbbell', 'strength'], bodyArea: 'legs' },
          { day: 2, styles: ['dumbbell', 'strength'], bodyArea: 'back' },
          { day: 4, styles: ['strength', 'sculpting'], bodyArea: 'glutes' },
          { day: 6, styles: ['strength', 'dumbbell'], bodyArea: 'fullBody' },
        ],
      },
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['dumbbell', 'strength'], bodyArea: 'legs' },
          { day: 2, styles: ['dumbbell', 'strength'], bodyArea: 'back' },
          { day: 4, styles: ['strength', 'sculpting'], bodyArea: 'glutes' },
          { day: 5, styles: ['strength', 'dumbbell'], bodyArea: 'arms' },
          { day: 6, styles: ['yoga', 'stretching'], bodyArea: 'fullBody' },
        ],
      },
    ],
  },
  {
    id: 'further-each-week',
    title: 'Further each week',
    description:
      'Long holds and slow flows for hips, hamstrings and shoulders, with enough strength to keep the range that you gain.',
    level: 'intermediate',
    goals: ['flexibility'],
    pregnancyStatus: 'none',
    typicalMinutes: 30,
    initialMinutesRatio: 0.8,
    habitIds: ['desk-stretch', 'slow-breaths', 'daily-walk', 'morning-water', 'screens-off'],
    meditationThemes: { workoutDay: 'calm', restDay: 'selfLove', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 3,
        workoutDays: [
          { day: 1, styles: ['stretching', 'yoga'], bodyArea: 'legs' },
          { day: 3, styles: ['yoga', 'stretching'], bodyArea: 'fullBody' },
          { day: 5, styles: ['barre', 'toning'], bodyArea: 'fullBody' },
        ],
      },
      {
        weekCount: 3,
        workoutDays: [
          { day: 1, styles: ['stretching', 'yoga'], bodyArea: 'legs' },
          { day: 3, styles: ['yoga', 'stretching'], bodyArea: 'fullBody' },
          { day: 4, styles: ['barre', 'toning'], bodyArea: 'fullBody' },
          { day: 6, styles: ['yoga', 'stretching'], bodyArea: 'back' },
        ],
      },
    ],
  },
];
