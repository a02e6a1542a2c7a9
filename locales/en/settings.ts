export const settings = {
  title: 'Settings',
  signOut: 'Sign out',
  unsentTitle: 'Some changes haven’t synced',
  unsentMessage_zero: 'Everything has synced now.',
  unsentMessage_one:
    '{{count}} change is only on this phone. If you sign out now, it won’t reach your account until you sign in here again.',
  unsentMessage_other:
    '{{count}} changes are only on this phone. If you sign out now, they won’t reach your account until you sign in here again.',
  signOutAnyway: 'Sign out anyway',
  staySignedIn: 'Stay signed in',
};
