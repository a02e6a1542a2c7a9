import type { ProgramDefinition } from './types';

export const beginnerPrograms: ProgramDefinition[] = [
  {
    id: 'steady-start',
    title: 'Steady start',
    description:
      'Friendly workouts that grow a little longer each week. Toning, dance and low-impact cardio build a routine that you can keep.',
    level: 'beginner',
    goals: ['loseWeight', 'endurance'],
    pregnancyStatus: 'none',
    typicalMinutes: 20,
    initialMinutesRatio: 0.75,
    habitIds: [
      'morning-water',
      'daily-walk',
      'vegetables-at-lunch',
      'regular-bedtime',
      'protein-at-breakfast',
      'plan-tomorrows-meals',
    ],
    meditationThemes: { workoutDay: 'selfLove', restDay: 'calm', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 2,
        workoutDays: [
          { day: 1, styles: ['toning', 'strength'], bodyArea: 'fullBody' },
          { day: 3, styles: ['danceCardio', 'kickboxing'], bodyArea: 'fullBody' },
          { day: 5, styles: ['toning', 'barre'], bodyArea: 'legs' },
        ],
      },
      {
        weekCount: 3,
        workoutDays: [
          { day: 1, styles: ['toning', 'strength'], bodyArea: 'fullBody' },
          { day: 3, styles: ['danceCardio', 'kickboxing'], bodyArea: 'fullBody' },
          { day: 5, styles: ['sculpting', 'barre'], bodyArea: 'glutes' },
          { day: 6, styles: ['stretching', 'yoga'], bodyArea: 'fullBody' },
        ],
      },
      {
        weekCount: 3,
        workoutDays: [
          { day: 1, styles: ['strength', 'toning'], bodyArea: 'fullBody' },
          { day: 2, styles: ['kickboxing', 'danceCardio'], bodyArea: 'fullBody' },
          { day: 4, styles: ['toning', 'sculpting'], bodyArea: 'abs' },
          { day: 5, styles: ['hiit', 'danceCardio'], bodyArea: 'fullBody' },
          { day: 6, styles: ['stretching', 'yoga'], bodyArea: 'fullBody' },
        ],
      },
    ],
  },
  {
    id: 'first-strength',
    title: 'First strength',
    description:
      'Learn to squat, hinge, push and pull, with rest between the harder days. Weights are welcome but never required.',
    level: 'beginner',
    goals: ['buildMuscle'],
    pregnancyStatus: 'none',
    typicalMinutes: 20,
    initialMinutesRatio: 0.75,
    habitIds: [
      'morning-water',
      'protein-at-breakfast',
      'take-the-stairs',
      'regular-bedtime',
      'plan-tomorrows-meals',
    ],
    meditationThemes: { workoutDay: 'selfLove', restDay: 'sleep', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 3,
        workoutDays: [
          { day: 1, styles: ['strength', 'toning'], bodyArea: 'fullBody' },
          { day: 3, styles: ['toning', 'sculpting'], bodyArea: 'glutes' },
          { day: 5, styles: ['dumbbell', 'strength', 'toning'], bodyArea: 'arms' },
        ],
      },
      {
        weekCount: 3,
        workoutDays: [
          { day: 1, styles: ['dumbbell', 'strength'], bodyArea: 'fullBody' },
          { day: 3, styles: ['strength', 'sculpting'], bodyArea: 'legs' },
          { day: 5, styles: ['strength', 'dumbbell'], bodyArea: 'back' },
          { day: 6, styles: ['stretching', 'yoga'], bodyArea: 'fullBody' },
        ],
      },
      {
        weekCount: 2,
        workoutDays: [
          { day: 1, styles: ['dumbbell', 'strength'], bodyArea: 'fullBody' },
          { day: 3, styles: ['strength', 'sculpting'], bodyArea: 'legs' },
          { day: 4, styles: ['dumbbell', 'strength', 'toning'], bodyArea: 'arms' },
          { day: 6, styles: ['sculpting', 'toning'], bodyArea: 'glutes' },
        ],
      },
    ],
  },
  {
    id: 'everyday-energy',
    title: 'Everyday energy',
    description:
      'Six weeks of dance, boxing and low-impact intervals, so that stairs and long days take less out of you.',
    level: 'beginner',
    goals: ['endurance', 'loseWeight'],
    pregnancyStatus: 'none',
    typicalMinutes: 15,
    initialMinutesRatio: 0.75,
    habitIds: ['morning-water', 'take-the-stairs', 'walk-after-lunch', 'fruit-snack', 'morning-daylight'],
    meditationThemes: { workoutDay: 'creativity', restDay: 'calm', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 2,
        workoutDays: [
          { day: 1, styles: ['danceCardio', 'kickboxing'], bodyArea: 'fullBody' },
          { day: 3, styles: ['toning', 'strength'], bodyArea: 'fullBody' },
          { day: 5, styles: ['kickboxing', 'danceCardio'], bodyArea: 'fullBody' },
        ],
      },
      {
        weekCount: 2,
        workoutDays: [
          { day: 1, styles: ['danceCardio', 'kickboxing'], bodyArea: 'fullBody' },
          { day: 3, styles: ['toning', 'barre'], bodyArea: 'legs' },
          { day: 5, styles: ['hiit', 'kickboxing'], bodyArea: 'fullBody' },
          { day: 6, styles: ['stretching', 'yoga'], bodyArea: 'legs' },
        ],
      },
      {
        weekCount: 2,
        workoutDays: [
          { day: 1, styles: ['hiit', 'kickboxing'], bodyArea: 'fullBody' },
          { day: 3, styles: ['strength', 'toning'], bodyArea: 'fullBody' },
          { day: 4, styles: ['danceCardio', 'kickboxing'], bodyArea: 'fullBody' },
          { day: 6, styles: ['tabata', 'hiit'], bodyArea: 'fullBody' },
        ],
      },
    ],
  },
  {
    id: 'room-to-move',
    title: 'Room to move',
    description:
      'Stretching, yoga and a little barre for hips, backs and shoulders that spend the day at a desk.',
    level: 'beginner',
    goals: ['flexibility', 'stress'],
    pregnancyStatus: 'none',
    typicalMinutes: 15,
    initialMinutesRatio: 0.8,
    habitIds: ['desk-stretch', 'morning-water', 'daily-walk', 'slow-breaths', 'time-outside'],
    meditationThemes: { workoutDay: 'calm', restDay: 'selfLove', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 2,
        workoutDays: [
          { day: 1, styles: ['stretching', 'yoga'], bodyArea: 'fullBody' },
          { day: 3, styles: ['yoga', 'stretching'], bodyArea: 'back' },
          { day: 5, styles: ['stretching', 'yoga'], bodyArea: 'legs' },
        ],
      },
      {
        weekCount: 2,
        workoutDays: [
          { day: 1, styles: ['yoga', 'stretching'], bodyArea: 'fullBody' },
          { day: 3, styles: ['stretching', 'yoga'], bodyArea: 'back' },
          { day: 4, styles: ['barre', 'toning'], bodyArea: 'legs' },
          { day: 6, styles: ['stretching', 'yoga'], bodyArea: 'legs' },
        ],
      },
      {
        weekCount: 2,
        workoutDays: [
          { day: 1, styles: ['yoga', 'stretching'], bodyArea: 'fullBody' },
          { day: 2, styles: ['stretching', 'yoga'], bodyArea: 'back' },
          { day: 4, styles: ['barre', 'toning'], bodyArea: 'fullBody' },
          { day: 5, styles: ['yoga', 'stretching'], bodyArea: 'legs' },
          { day: 6, styles: ['stretching', 'meditation'], bodyArea: 'fullBody' },
        ],
      },
    ],
  },
  {
    id: 'a-calmer-month',
    title: 'A calmer month',
    description:
      'Four weeks of breath, easy yoga and the odd dance. A small daily pause for when life is full.',
    level: 'beginner',
    goals: ['stress', 'flexibility'],
    pregnancyStatus: 'none',
    typicalMinutes: 10,
    initialMinutesRatio: 0.8,
    habitIds: [
      'slow-breaths',
      'three-good-things',
      'screens-off',
      'time-outside',
      'regular-bedtime',
      'reach-out',
    ],
    meditationThemes: { workoutDay: 'calm', restDay: 'sleep', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 2,
        workoutDays: [
          { day: 1, styles: ['yoga', 'stretching'], bodyArea: 'fullBody' },
          { day: 3, styles: ['meditation', 'stretching'], bodyArea: 'fullBody' },
          { day: 5, styles: ['danceCardio', 'toning'], bodyArea: 'fullBody' },
        ],
      },
      {
        weekCount: 2,
        workoutDays: [
          { day: 1, styles: ['yoga', 'stretching'], bodyArea: 'fullBody' },
          { day: 3, styles: ['danceCardio', 'toning'], bodyArea: 'fullBody' },
          { day: 4, styles: ['meditation', 'stretching'], bodyArea: 'fullBody' },
          { day: 6, styles: ['stretching', 'yoga'], bodyArea: 'back' },
        ],
      },
    ],
  },
  {
    id: 'stronger-still',
    title: 'Stronger still',
    description:
      'Eight weeks for when squats, hinges and rows feel familiar. Add a round here and there, and feel the difference.',
    level: 'beginner',
    goals: ['buildMuscle'],
    pregnancyStatus: 'none',
    typicalMinutes: 20,
    initialMinutesRatio: 0.85,
    habitIds: [
      'protein-at-breakfast',
      'regular-bedtime',
      'morning-water',
      'daily-walk',
      'plan-tomorrows-meals',
    ],
    meditationThemes: { workoutDay: 'selfLove', restDay: 'sleep', lastDayOfWeek: 'gratitude' },
    phases: [
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['dumbbell', 'strength'], bodyArea: 'fullBody' },
          { day: 3, styles: ['strength', 'sculpting'], bodyArea: 'legs' },
          { day: 5, styles: ['dumbbell', 'strength'], bodyArea: 'back' },
        ],
      },
      {
        weekCount: 4,
        workoutDays: [
          { day: 1, styles: ['dumbbell', 'strength'], bodyArea: 'legs' },
          { day: 2, styles: ['strength', 'dumbbell'], bodyArea: 'back' },
          { day: 4, styles: ['sculpting', 'strength'], bodyArea: 'glutes' },
          { day: 6, styles: ['dumbbell', 'strength'], bodyArea: 'fullBody' },
        ],
      },
    ],
  },
];
