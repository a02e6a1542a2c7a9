export const roster = {
  needsYou: 'Needs you',
  waitingSection: 'Waiting for a reply',
  alertSection: 'Worth a message',
  showMoreWaiting: 'Show more messages',
  caughtUp: 'You’re all caught up',
  caughtUpMessage: 'Waiting messages appear here, and so do members who could use a word from you.',
  dismiss: 'Dismiss {{name}}',
  alerts: {
    newMember: 'New member',
    inactive: 'Quiet for {{days}} days',
    missedWorkouts: 'Missed {{missedCount}} of {{plannedCount}} workouts',
    highEffort: 'Rated {{count}} in a row too hard',
  },
  milestones: {
    programs_one: 'Finished her first program',
    programs_other: 'Finished {{count}} programs',
    workouts: 'Reached {{count}} workouts',
    streak: 'Active {{count}} days in a row',
    meals: 'Logged {{count}} meals',
  },
  suggestions: {
    newMember: 'Hi {{name}}, welcome! It’s good to have you here. What would you most like my help with?',
    inactive:
      'Hi {{name}}, just checking in. How are things? If now’s a hard time, tell me and we’ll find something that fits.',
    missedWorkouts:
      'Hi {{name}}, how is the plan fitting your week? I can make the workouts shorter or move them to other days.',
    highEffort:
      'Hi {{name}}, your last few workouts sound tough. How are you feeling? I can ease things off a little.',
    milestone: {
      programs: 'Well done, {{name}}! You’ve finished your program. How do you feel?',
      workouts: 'Well done, {{name}}! That’s {{count}} workouts.',
      streak: 'Well done, {{name}}! You’ve shown up {{count}} days in a row.',
      meals: 'Well done, {{name}}! That’s {{count}} meals logged. Any favourites so far?',
    },
  },
  search: 'Search by name',
  sortLabel: 'Sort by',
  sorts: { name: 'Name', mostRecentlyActive: 'Last active', leastRecentlyActive: 'Quietest' },
  noMatches: 'Nobody by that name',
  noMatchesMessage: 'Try the first letters of her first name or surname.',
  lastActive: {
    never: 'No activity yet',
    today: 'Active today',
    yesterday: 'Active yesterday',
    daysAgo: 'Last active {{days}} days ago',
    onDate: 'Last active {{date}}',
  },
  inbox: {
    ownMember: 'Your member',
    otherMember: '{{name}}’s member',
    unassignedMember: 'Unassigned',
    topics: { trainer: 'Training', nutritionist: 'Nutrition' },
    preview: '{{name}}: {{preview}}',
    unknownSender: 'Another coach',
    failed_one: 'A message wasn’t sent.',
    failed_other: '{{count}} messages weren’t sent.',
  },
};
