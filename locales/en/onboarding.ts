export const onboarding = {
  step: 'Step {{step}} of {{total}}',
  finishLater: 'Finish later',
  finish: 'Build my plan',
  steps: {
    goals: { title: 'What would you like to work on?', message: 'Choose as many as you like.' },
    level: { title: 'Where are you starting from?', message: 'You can change this at any time.' },
    routine: {
      title: 'What fits your day?',
      message: 'No workout we plan will be longer than the time you have.',
    },
    lifestyle: { title: 'A few last things', message: 'These shape your meals and keep your workouts safe.' },
  },
  goalDescriptions: {
    loseWeight: 'Steadily, with no crash diets',
    buildMuscle: 'Feel stronger in daily life',
    endurance: 'More energy and stamina',
    flexibility: 'Move more freely',
    stress: 'Unwind and sleep better',
  },
  levelDescriptions: {
    beginner: 'New to exercise, or coming back to it',
    intermediate: 'I work out most weeks',
    advanced: 'I train hard and know the moves',
  },
  level: 'Level',
  places: 'Where do you train?',
  minutes: 'Minutes a day',
  equipment: 'Equipment you can use (optional)',
  diet: 'What do you eat?',
  pregnancyStatus: 'Are you pregnant or postnatal?',
  postnatalCheck: 'I’ve had my postnatal check',
  postnatalCheckHelp: 'Until then, your workouts stay very gentle.',
  reminderTime: 'Reminder time',
  leaderboard: 'Show me on the leaderboard',
  leaderboardHelp:
    'Other members see your name and points. Women on your program also see whether you trained today.',
  leaderboardHelp_withPhotos:
    'Other members see your name, photo and points. Women on your program also see whether you trained today.',
  promptTitle: 'Your plan is four questions away',
  promptMessage: 'Finish setting up, and today’s workout, meals and habits will be waiting here.',
  promptAction: 'Finish setting up',
};
