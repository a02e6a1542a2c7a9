export const staffEdits = {
  form: {
    title: 'Level, minutes and days',
    help: 'Her plan changes from today, and she’ll see what you changed.',
    limits: 'Her workouts still go easy on: {{limits}}.',
    days: 'Her days',
    saved: 'Her plan is updated',
  },
  notice: {
    title: 'Your plan has changed',
    author: { trainer: '{{name}}, your coach, set:', nutritionist: '{{name}}, your nutritionist, set:' },
    fields: {
      level: '• Level: {{value}}',
      minutesPerDay: '• Minutes a day: {{value}}',
      trainingDays: '• Days: {{value}}',
      program: '• Program: {{value}}',
    },
    dismiss: 'Got it',
    message: 'Message {{name}}',
  },
  mealTags: {
    nutritionist: 'Nutritionist’s choice',
    trainer: 'Coach’s choice',
    coach: 'Coaching team’s choice',
  },
};
