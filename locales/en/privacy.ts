export const privacy = {
  title: 'Your data',
  summary: 'What’s stored, who sees it, and how to export it',
  intro:
    'Daylily uses your data to plan your days, show your progress and coach you. The app has no ads or trackers.',
  stored: {
    title: 'What’s stored',
    account: 'Your name, email, time zone and settings, and when you gave your consent.',
    answers: 'Your goals, level, diet and allergies, and whether you’re pregnant or postnatal.',
    activity: 'Your plan, workouts, sets, meals, meditations, habits and points.',
    progress:
      'The weight, measurements and notes that you log, and your height while you have a weight goal.',
    progress_withPhotos:
      'The weight, measurements, notes and photos that you add, and your height while you have a weight goal. A photo’s location is removed before it leaves your phone.',
    community: 'Your messages, connections, invitations, blocks and reports.',
    staffNotes:
      'Any notes that your coach and nutritionist keep about you. Only those two see them in the app, and they’re in your export.',
    health:
      'If you turn on sync, the type and times of your workouts in {{store}}. Nothing else is read from it.',
  },
  readers: {
    title: 'Who sees it',
    staff: {
      title: 'Your coach and nutritionist',
      text: 'Your answers, pregnancy included, your plan, and all that you log or sync, with your weight, measurements and notes. A new coach or nutritionist takes over the conversation, with its history.',
      text_withPhotos:
        'Your answers, pregnancy included, your plan, and all that you log or sync, with your weight, measurements and notes. Only your coach sees your progress photos. A new coach or nutritionist takes over the conversation, with its history.',
    },
    cover: {
      title: 'The coaching team',
      text: 'If a message to your coach or nutritionist waits 24 hours, others on the team can answer it. They see only that message and what follows. A former coach or nutritionist of yours never does.',
    },
    members: {
      title: 'Other members',
      text: 'Your name and points, unless you hide yourself. Women on your program also see whether you trained today. They aren’t told that you’re pregnant or postnatal unless you choose that. Your connections see your name and what you send them.',
      text_withPhotos:
        'Your name, profile photo and points, unless you hide yourself. Women on your program also see whether you trained today. They aren’t told that you’re pregnant or postnatal unless you choose that. Your connections see your name, your photo and what you send them.',
    },
    connections: {
      title: 'Connections you train with',
      text: 'The days you trained this week and your streak, if you turn on “Share my week”. If you send or accept an invitation, she sees the workout and whether you’re training, paused or done. She never sees your limits, replaced moves or warnings.',
    },
    operator: {
      title: 'The people who run Daylily',
      text: 'They review reports, and can reach what’s stored to keep the app running. It’s kept on Google’s Firebase servers.',
    },
  },
  choices: {
    title: 'Your choices',
    items: [
      'Hide yourself from other members in Settings.',
      'Export all your data from this screen once you have an account.',
      'Withdraw your consent at any time by deleting your account. Your data is erased within 30 days.',
    ],
  },
  policy: 'Privacy policy',
  terms: 'Terms of use',
  support: 'Contact support',
  supportSection: 'Data and support',
  linkFailedTitle: 'That didn’t open',
  linkFailedMessage: 'The address is {{address}}',
  export: 'Export my data',
  shareFailed: 'Your data couldn’t be shared',
  consent: {
    statement:
      'I’m 18 or over, I accept the terms of use, and I agree to Daylily storing my health data and showing it to my coach and nutritionist.',
    title: 'Before you carry on',
    message:
      'Daylily keeps health data, such as your workouts, your weight and whether you’re pregnant. We need your consent for that.',
    alternativesTitle: 'If you’d rather not',
  },
};
