export const health = {
  title: 'Health sync',
  toggleHelp: 'Brings in workouts from your watch.',
  lastSync: 'Last synced {{time}}',
  off: 'Off. Turn it on in Settings.',
  failed: 'The last sync didn’t work.',
  syncNow: 'Sync now',
  denied: 'Daylily isn’t allowed to read your workouts.',
  nothingYet: 'No recent workouts have arrived. If you expected some, check the permission.',
  unavailable:
    'This phone has no health store. On Android, install or update Health Connect from Google Play.',
  path: {
    ios: 'To allow it, open Settings, then Privacy & Security, then Health, then Daylily, and turn on Workouts.',
    android:
      'To allow it, open Health Connect in your phone’s Settings, then App permissions, then Daylily, and turn on Exercise.',
  },
};
