export const settings = {
  title: 'Settings',
  profile: 'Profile',
  plan: 'Your plan',
  topics: {
    goals: 'Goals',
    level: 'Level',
    days: 'Your days',
    routine: 'Time, place and equipment',
    diet: 'Diet',
    pregnancy: 'Pregnancy',
  },
  planHelp: 'Your plan updates from today. What you’ve already done stays.',
  weightLossOnHold: 'Lose weight (on hold for now)',
  watch: 'Watch',
  privacy: 'Privacy',
  units: 'Units',
  unitNames: { metric: 'kg and cm', imperial: 'lb and in' },
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  account: 'Account',
  membership: {
    title: 'Membership',
    purchase: 'Start a membership',
    restore: 'Restore a purchase',
    active: {
      label: 'Active',
      message: 'Your membership is active. Thank you for supporting Daylily.',
      restored: 'Your purchase is restored.',
    },
    inactive: {
      label: 'None',
      message: 'Everything in Daylily is open to you without one. A membership supports the app.',
      restored: 'The store has no purchase to restore.',
    },
  },
  deletion: {
    title: 'Delete account',
    warning: 'This can’t be undone.',
    effects: {
      access: 'You’re signed out everywhere, and you leave the leaderboard at once.',
      device: 'The copy of your data on this phone is removed now.',
      server: 'Your profile, logs, messages and points are erased within 30 days.',
      server_withPhotos: 'Your profile, logs, photos, messages and points are erased within 30 days.',
      email: 'Your email address is free for a new account within about {{purgeHours}} hours.',
    },
    confirm: 'Delete my account',
  },
  signOut: 'Sign out',
  unsentTitle: 'Some changes haven’t synced',
  unsentMessage_zero: 'Everything has synced now.',
  unsentMessage_one:
    '{{count}} change is only on this phone. If you sign out now, it won’t reach your account until you sign in here again.',
  unsentMessage_other:
    '{{count}} changes are only on this phone. If you sign out now, they won’t reach your account until you sign in here again.',
  unsentChatTitle_one: 'A message hasn’t been sent',
  unsentChatTitle_other: 'Some messages haven’t been sent',
  unsentChatMessage_one:
    '{{count}} message hasn’t been sent. It stays on this phone, and you can retry it when you sign in here again.',
  unsentChatMessage_other:
    '{{count}} messages haven’t been sent. They stay on this phone, and you can retry them when you sign in here again.',
  signOutAnyway: 'Sign out anyway',
  staySignedIn: 'Stay signed in',
};
