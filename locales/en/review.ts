export const review = {
  title: 'Weekly review',
  listTitle: 'Weekly reviews',
  range: '{{from}} to {{to}}',
  readyTitle: 'Your week in review',
  readyMessage: 'See how last week went, with one idea for this one.',
  open: 'Open my review',
  emptyTitle: 'Your first review arrives on {{date}}',
  emptyMessage: 'It looks back on your workouts, minutes and habits.',
  winsTitle: 'What went well',
  wins: {
    guideline: 'You moved for {{count}} minutes, which meets the weekly guideline.',
    allWorkouts: 'You did every workout that was planned.',
    workouts_one: 'You made time for a workout.',
    workouts_other: 'You made time for {{count}} workouts.',
    habitsKept_one: '{{title}}: you kept to it just as you planned.',
    habitsKept_other: 'You kept to {{count}} habits just as you planned.',
    habit: '{{title}}: you kept to it on {{count}} days.',
    meditations_one: 'You took a quiet moment to meditate.',
    meditations_other: 'You meditated {{count}} times.',
    activeDays_one: 'You showed up for yourself on one day, and that counts.',
    activeDays_other: 'You showed up for yourself on {{count}} days.',
    rest: 'You paused when you needed to, and kept your place.',
    freshStart: 'You’re here now, and a new week has begun.',
  },
  plannedWorkouts: 'planned workouts',
  workouts_one: 'workout',
  workouts_other: 'workouts',
  workoutRatio: '{{done}} of {{planned}}',
  points_one: 'point',
  points_other: 'points',
  pointCount_one: '{{count}} point',
  pointCount_other: '{{count}} points',
  minuteCount_one: '{{count}} minute',
  minuteCount_other: '{{count}} minutes',
  minutes: '{{minutes}} of {{guideline}} minutes',
  guideline:
    'The World Health Organization suggests at least {{guideline}} minutes of moderate activity a week. Any amount helps.',
  pausedDays_one: 'Your plan was paused for {{count}} day of this week.',
  pausedDays_other: 'Your plan was paused for {{count}} days of this week.',
  awayDays_one: 'You were away for {{count}} day of this week.',
  awayDays_other: 'You were away for {{count}} days of this week.',
  lowEnergyDays_one: 'You kept {{count}} day gentle.',
  lowEnergyDays_other: 'You kept {{count}} days gentle.',
  changes: {
    minutes: {
      up: 'Up from {{previous}} min the week before',
      down: 'Down from {{previous}} min the week before',
      same: 'The same as the week before',
    },
    strength: {
      up: 'Strength up from {{previous}}%',
      down: 'Strength down from {{previous}}%',
      same: 'Strength unchanged',
    },
  },
  suggestionTitle: 'One idea for this week',
  suggestions: {
    shorterWorkouts: {
      message: 'You fitted in {{done}} of {{planned}} planned workouts. Shorter ones may be easier to start.',
      action: 'Plan for {{subject}} minutes a day',
    },
    longerWorkouts: {
      message:
        'You did every workout, for $t(review.minuteCount) in all. A little longer would take you closer to 150.',
      action: 'Plan for {{subject}} minutes a day',
    },
    dropHabit: {
      message: '“{{subject}}” rarely fitted your week. Setting it aside leaves room for the others.',
      action: 'Set it aside',
    },
    movementHabit: {
      message: 'You logged $t(review.minuteCount). “{{subject}}” adds movement without another workout.',
      action: 'Add this habit',
    },
    stressHabit: {
      message: 'There was no time to meditate last week. “{{subject}}” takes only a moment.',
      action: 'Add this habit',
    },
    nextHabit: {
      message: 'You logged $t(review.minuteCount). “{{subject}}” could be your next small step.',
      action: 'Add this habit',
    },
    nextProgram: {
      message: 'Your program has ended. A new one puts workouts back in your week.',
      action: 'Choose a program',
    },
    resumePlan: {
      message: 'Your plan was paused for most of that week. Pick it up as it is, whenever you’re ready.',
      action: 'Resume my plan',
    },
    easeBack: {
      message: 'You’re back after a pause. Your plan as it stands is enough for this week.',
    },
    lighterWeek: {
      message: 'That was a lighter week on purpose. Your plan as it stands is enough for this one.',
    },
    recovery: {
      message: 'There’s nothing to add this week. Do what feels comfortable, and rest when you need to.',
    },
    keepPlan: {
      message: 'Your days are full enough as they are. Another week the same is a good plan.',
    },
  },
  accepted: 'You’ve taken this week’s idea.',
};
