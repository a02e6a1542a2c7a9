const NEWER_APP_MESSAGE =
  'Your app may be newer than our service, which can’t read this yet. What you did is safe on this phone, and we’ll keep trying.';

export const sync = {
  waiting_one: '{{count}} change is saved on this phone, waiting to sync',
  waiting_other: '{{count}} changes are saved on this phone, waiting to sync',
  offline: 'You’re offline. Anything you tick will sync later.',
  seeWhy: 'See why',
  problemsTitle: 'Your changes',
  deferred: {
    title_one: '{{count}} change can’t sync yet',
    title_other: '{{count}} changes can’t sync yet',
    clockAhead:
      'Your phone’s date was set ahead, so please check it. What you did is safe here, and will sync from {{syncDate}}. To have it count today, correct the date, discard it and do it again.',
    invalidAction: NEWER_APP_MESSAGE,
    unknownContent: NEWER_APP_MESSAGE,
    internalError:
      'Something went wrong on our side. What you did is safe on this phone, and we’ll keep trying.',
    limitReached:
      'You’ve reached the limit on how many of these can be stored. What you did is safe on this phone, and will sync once you’ve removed some others.',
    more: 'and {{count}} more',
    subjects: {
      profile: 'Your profile',
      progress: 'Progress entry',
      log: 'Workout log',
      goal: 'Your goal',
      plan: 'Your plan',
    },
    keep: 'Keep waiting',
    discardTitle_one: 'Discard this change? It can’t be brought back.',
    discardTitle_other: 'Discard these {{count}} changes? They can’t be brought back.',
    confirmDiscard: 'Yes, discard',
  },
  damaged: {
    title_one: '{{count}} change couldn’t be read',
    title_other: '{{count}} changes couldn’t be read',
    message:
      'Something was damaged in your phone’s storage before it could sync. Check your last few days and add anything that’s missing.',
    dismiss: 'Got it',
  },
  storageFull: {
    title: 'Your phone’s storage is full',
    message:
      'Everything that has synced is safe. Free up some space, so that Daylily can save what you do next.',
  },
  notSaved: 'That wasn’t saved',
  reasons: {
    invalidAction: 'Daylily couldn’t read that change. Update the app and try again.',
    internalError: 'Something went wrong on our side. Please try again later.',
    clockAhead: 'Your phone’s date is set ahead. Correct it and try again.',
    notOnboarded: 'Finish setting up your plan first.',
    futureDate: 'That day hasn’t come yet.',
    dateTooOld: 'You can tick or log up to 7 days back.',
    beforeJoining: 'That date is before you joined. Check your phone’s date.',
    dateNotPlannable: 'Choose a day in the next two weeks when you aren’t paused.',
    invalidPeriodDates: 'Choose a first and a last day between today and a year from now.',
    unknownContent: 'We can’t find that in the library.',
    retiredContent: 'It’s no longer in the library.',
    itemNotFound: 'Your plan has changed since, and it’s no longer on that day.',
    itemAlreadyDone: 'It’s already done, so it stays as it is.',
    unsafeWorkout: 'That workout isn’t suitable at that stage of pregnancy or recovery.',
    unsuitableProgram: 'That program doesn’t match the pregnancy or postnatal status on the profile.',
    unsuitableRecipe: 'That recipe doesn’t match the diet, allergies or pregnancy status on the profile.',
    oilyFishLimit:
      'That would be more than two servings of oily fish that week, the most advised in pregnancy.',
    goalOutOfBounds: 'That goal is too far or too fast. Choose a nearer target or a later date.',
    duplicateHabit: 'You already have a habit with this name.',
    tooManyHabits: 'You can keep up to 8 habits at once. Drop one to make room.',
    limitReached: 'You’ve reached the limit on how many of these can be stored.',
    storageFailed: 'Your phone couldn’t store it. Free up some space and try again.',
  },
};
