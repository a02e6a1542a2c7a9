export const health = {
  store: { ios: 'Apple Health', android: 'Health Connect' },
  title: '{{store}} sync',
  toggleHelp:
    'Reads your workouts from {{store}}, your watch’s included. They’re uploaded to your account, where your coach and nutritionist see them.',
  lastSync: 'Last synced {{time}}',
  off: 'Off. Turn it on in Settings to upload your watch’s workouts, which your coach and nutritionist then see.',
  failed: 'The last sync didn’t work.',
  syncNow: 'Sync now',
  denied: 'Daylily isn’t allowed to read your workouts.',
  nothingYet: 'No recent workouts have arrived. If you expected some, check the permission.',
  unavailable: '{{store}} isn’t available on this phone.',
  unavailable_android: '{{store}} isn’t available on this phone. Install or update it from Google Play.',
  path: {
    ios: 'To allow it, open Settings, then Privacy & Security, then Health, then Daylily, and turn on Workouts.',
    android:
      'To allow it, open Health Connect in your phone’s Settings, then App permissions, then Daylily, and turn on Exercise.',
  },
};
