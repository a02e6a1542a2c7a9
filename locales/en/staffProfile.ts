export const staffProfile = {
  title: 'Your profile',
  missing: 'Write your profile',
  bio: 'About you',
  bioHint: 'A few lines on who you are and how you can help. Up to 300 characters.',
  replyTimeLabel: 'You aim to reply within',
  replyTimes: { fewHours: 'a few hours', halfDay: '12 hours', day: 'a day' },
  preview: 'What your members see',
  saved: 'Your profile is saved',
  card: {
    source: 'Automatic introduction from Daylily',
    title: 'Meet {{name}}',
    bioSource: 'From {{name}}’s profile',
    topics: {
      trainer: 'Ask {{name}} about your workouts, your plan or whatever gets in the way.',
      nutritionist: 'Ask {{name}} about your meals, swaps or anything else to do with food.',
    },
    replyTime: 'Write at any hour. Expect a reply within {{replyTime}}.',
    cover: 'If a message waits 24 hours, others on the coaching team can answer it.',
  },
};
